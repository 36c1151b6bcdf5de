import chevronIcon from '@iconify-icons/material-symbols/chevron-right';
import dropIcon from '@iconify-icons/material-symbols/filter-alt-off';
import type { Filter } from '@modules/city/filter/filter';
import { findLoosening, findNearbyWards } from '@modules/city/filter/ways-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { Group } from '@/components/group';
import { Icon } from '@/components/icon';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useLayout } from '@/hooks/use-layout';
import { useOpenStatus } from '@/hooks/use-open-status';
import { useWording } from '@/hooks/use-wording';

import { useChoiceNames } from '../hooks/use-choice-names';
import { usePlaceIndex } from '../hooks/use-filter';

interface NoMatchHelpProps {
  /** One that matches nothing. */
  readonly filter: Filter;
  readonly onChange: (filter: Filter) => void;
  /** Keeps the wards on one line that scrolls. */
  readonly compact?: boolean;
}

/** One-tap ways out of an empty result: the choice to drop, and the nearest wards with a match. */
export function NoMatchHelp({ filter, onChange, compact }: NoMatchHelpProps): ReactElement {
  const { t } = useTranslation('filter');
  const wording = useWording();
  const { gutter, cramped } = useLayout();
  const { summaryOf } = useChoiceNames();
  const index = usePlaceIndex();
  const statusOf = useOpenStatus();
  const loosening = findLoosening(index, filter, statusOf);
  const nearby = findNearbyWards(index, filter, statusOf);

  return (
    <View style={styles.help}>
      {loosening && (
        <Group>
          <Row
            leading={!cramped && <Icon color="action" glyph={dropIcon} />}
            onPress={() => onChange(loosening.filter)}
            subtitle={t('noMatch.gives', { count: loosening.count })}
            title={t('noMatch.drop', { names: summaryOf(loosening.dropped) })}
            titleColor="action"
            trailing={!cramped && <Icon color="muted" glyph={chevronIcon} />}
          />
        </Group>
      )}
      {nearby.length > 0 && (
        <View>
          <Text variant="caption">{t('noMatch.nearestWards')}</Text>
          <ChipRow
            aria-label={t('noMatch.nearestWards')}
            role="group"
            scrollInset={compact ? gutter : undefined}
          >
            {nearby.map(({ ward, count, distanceM }) => (
              <Chip
                key={ward.id}
                label={t('noMatch.ward', {
                  ward: wording.ward(ward),
                  count,
                  distance: wording.distance(distanceM),
                })}
                onPress={() => onChange({ ...filter, wardIds: [ward.id] })}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  help: { gap: 12 },
});

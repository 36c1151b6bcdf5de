import checkIcon from '@iconify-icons/material-symbols/check';
import { type Choice, choiceKey } from '@modules/city/filter/choices';
import { OPERATORS, SERVICE_IDS } from '@modules/city/filter/filter';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { Text } from '@/components/text';
import { SIZE, SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

import { useChoiceNames } from '../hooks/use-choice-names';
import { useCheckState } from '../hooks/use-draft';
import type { OptionListProps } from './option-list-props';

const SERVICES = SERVICE_IDS.map((id) => ({ group: 'services', id }) as const);
const FACTS: readonly Choice[] = [
  { group: 'openNow' },
  { group: 'hasPhone' },
  ...OPERATORS.map((id) => ({ group: 'operators', id }) as const),
];

/**
 * What a place must offer or be. On a phone each row stays one line high, so that the list below
 * does not move under the thumb as services come and go.
 */
export function Requirements({ draft, counts, onToggle }: OptionListProps): ReactElement {
  const { t } = useTranslation('filter');
  const { gutter, wide } = useLayout();
  const { nameOf } = useChoiceNames();
  const services = SERVICES.filter(
    ({ id }) => counts.serviceIds.includes(id) || draft.services.includes(id)
  );

  const chipsFor = (label: string, choices: readonly Choice[]): ReactElement => (
    <ChipRow aria-label={label} role="group" scrollInset={wide ? undefined : gutter}>
      {choices.map((choice) => (
        <OptionChip
          choice={choice}
          count={counts.of(choice)}
          key={choiceKey(choice)}
          name={nameOf(choice)}
          onToggle={onToggle}
        />
      ))}
    </ChipRow>
  );

  return (
    <View>
      <Text heading={2} variant="caption">
        {t('types.mustOffer')}
      </Text>
      <View style={styles.services}>
        {services.length > 0 ? (
          chipsFor(t('types.mustOffer'), services)
        ) : (
          <Text color="muted" variant="small">
            {t('types.noServices')}
          </Text>
        )}
      </View>
      {wide && (
        <Text heading={2} style={styles.also} variant="caption">
          {t('types.also')}
        </Text>
      )}
      {chipsFor(t('types.also'), FACTS)}
      {draft.openNow && (
        <Text color="muted" variant="small">
          {t('types.openNote')}
        </Text>
      )}
    </View>
  );
}

interface OptionChipProps extends Pick<OptionListProps, 'onToggle'> {
  readonly choice: Choice;
  readonly name: string;
  readonly count: number;
}

const OptionChip = memo(function OptionChip({
  choice,
  name,
  count,
  onToggle,
}: OptionChipProps): ReactElement {
  const { t } = useTranslation('filter');
  const checked = useCheckState(choice) === true;
  return (
    <Chip
      aria-label={t('option', { name, count })}
      icon={checked ? checkIcon : undefined}
      label={t('withFigure', { name, figure: count })}
      onPress={() => onToggle(choice)}
      role="checkbox"
      selected={checked}
    />
  );
});

const styles = StyleSheet.create({
  also: { marginTop: SPACE.md },
  services: { justifyContent: 'center', minHeight: SIZE.touch },
});

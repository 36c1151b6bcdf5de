import type { Place } from '@modules/city/model';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import { useCity } from '@/hooks/use-city';
import { useOrigin } from '@/hooks/use-position';
import { useWording } from '@/hooks/use-wording';

import { usePanelChoice } from '../hooks/use-panel-choice';
import { NearestList } from './nearest-list';
import { ShortcutRow } from './shortcut-row';

interface NearestHelpProps {
  /** The list of the filter's matches, shown while their chip is chosen. */
  readonly matches: ReactNode;
  readonly matchCount: number;
  readonly onPick: (place: Place) => void;
}

/** What the map's panel holds at rest. */
export function NearestHelp({ matches, matchCount, onPick }: NearestHelpProps): ReactElement {
  const { t } = useTranslation(['nearby', 'common']);
  const wording = useWording();
  const { wardAt } = useCity();
  const origin = useOrigin();
  const [choice] = usePanelChoice();
  const ward = origin && wardAt(origin.point);
  return (
    <>
      <View style={styles.header}>
        <Text heading={2} live variant="heading">
          {choice === 'matches' ? t('common:places', { count: matchCount }) : t('nearest')}
        </Text>
        {ward && (
          <Text variant="caption">
            {t(origin.source === 'chosen' ? 'startIn' : 'youAreIn', { ward: wording.ward(ward) })}
          </Text>
        )}
      </View>
      <ShortcutRow />
      {choice === 'matches' ? (
        matches
      ) : (
        <NearestList key={choice} onPick={onPick} shortcutId={choice} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'baseline',
    columnGap: SPACE.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingBottom: SPACE.xs,
    paddingHorizontal: SPACE.md,
  },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { SIZE, SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

import { SHORTCUT_IDS } from '../core/shortcuts';
import { usePanelChoice } from '../hooks/use-panel-choice';

const CHOICES = [...SHORTCUT_IDS, 'matches'] as const;
const ON_FIRST_LINE = 3;
const TWO_LINES_FROM_WIDTH = 320;

/** On two lines, so that all are in view on the narrowest phone. Only large text makes them scroll. */
export function ShortcutRow(): ReactElement {
  const { t } = useTranslation('nearby');
  const { width, textScale } = useLayout();
  const [chosen, choose] = usePanelChoice();
  const fits = Math.min(width, SIZE.sidePanel) / textScale >= TWO_LINES_FROM_WIDTH;
  const chips = CHOICES.map((id) => (
    <Chip
      grow={fits}
      key={id}
      label={t(`shortcut.${id}`)}
      onPress={() => choose(id)}
      role="radio"
      selected={id === chosen}
    />
  ));
  return (
    <View aria-label={t('show')} role="radiogroup" style={styles.inset}>
      {fits ? (
        <>
          <View style={styles.line}>{chips.slice(0, ON_FIRST_LINE)}</View>
          <View style={styles.line}>{chips.slice(ON_FIRST_LINE)}</View>
        </>
      ) : (
        <ChipRow scrollInset={SPACE.md}>{chips}</ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.md },
  line: { flexDirection: 'row', gap: 6 },
});

import matchesIcon from '@iconify-icons/material-symbols/tune';
import { CATEGORIES } from '@modules/city/categories';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';

import { SHORTCUT_IDS, SHORTCUTS } from '../core/shortcuts';
import { usePanelChoice } from '../hooks/use-panel-choice';

const CHOICES = [...SHORTCUT_IDS, 'matches'] as const;

/** Icons stand above their labels so that all six shortcuts are in view on the narrowest phone. */
export function ShortcutRow(): ReactElement {
  const { t } = useTranslation(['nearby', 'common']);
  const theme = useTheme();
  const { width, textScale } = useLayout();
  const [chosen, choose] = usePanelChoice();
  const tight = width < 360 && textScale === 1;
  return (
    <ScrollView
      contentContainerStyle={styles.grow}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <View aria-label={t('show')} role="radiogroup" style={[styles.row, styles.grow]}>
        {CHOICES.map((id) => {
          const selected = id === chosen;
          const shortcut = id === 'matches' ? null : SHORTCUTS[id];
          const color = selected ? 'surface' : 'text';
          const tinted = shortcut && !selected && theme.scheme === 'light';
          return (
            <Touchable
              aria-checked={selected}
              aria-label={id === 'emergency' ? t('common:emergencyRoom') : undefined}
              key={id}
              onPress={() => choose(id)}
              role="radio"
              style={[styles.chip, styles.grow, selected && { backgroundColor: theme.text }]}
            >
              <Icon
                color={color}
                glyph={shortcut?.icon ?? matchesIcon}
                tint={tinted ? CATEGORIES[shortcut.category].color : undefined}
              />
              <Text color={color} style={tight && styles.tight} variant="narrow">
                {t(`shortcut.${id}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', paddingHorizontal: SPACE.xs },
  chip: {
    alignItems: 'center',
    borderRadius: RADIUS.group,
    justifyContent: 'center',
    minHeight: SIZE.row,
    minWidth: SIZE.touch,
    paddingHorizontal: 2,
    paddingTop: SPACE.xs,
  },
  tight: { fontSize: 12 },
});

import insightIcon from '@iconify-icons/material-symbols/bar-chart';
import editsIcon from '@iconify-icons/material-symbols/edit-note';
import mapIcon from '@iconify-icons/material-symbols/map';
import settingsIcon from '@iconify-icons/material-symbols/settings';
import filterIcon from '@iconify-icons/material-symbols/tune';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useChoiceCount } from '@/features/filter/hooks/use-filter';
import { useTheme } from '@/hooks/use-theme';
import { useWording } from '@/hooks/use-wording';

const TABS = [
  { name: 'index', icon: mapIcon },
  { name: 'filter', icon: filterIcon },
  { name: 'insight', icon: insightIcon },
  { name: 'edits', icon: editsIcon },
  { name: 'settings', icon: settingsIcon },
] as const;

/** VoiceOver knows no tab role, and would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { number } = useWording();
  const filterChoices = useChoiceCount();
  return (
    <View
      aria-label={t('tabs.label')}
      role="navigation"
      style={[
        styles.bar,
        { backgroundColor: theme.surface, borderColor: theme.border, paddingBottom: insets.bottom },
      ]}
    >
      <View
        role="tablist"
        style={[styles.tabs, { paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        {TABS.map(({ name, icon }) => {
          const selected = state.routes[state.index].name === name;
          const color = selected ? 'action' : 'muted';
          const label = t(`tabs.${name}`);
          const count = name === 'filter' ? filterChoices : 0;
          return (
            <Touchable
              aria-label={count > 0 ? t('tabWithCount', { tab: label, count }) : label}
              aria-selected={selected}
              key={name}
              onPress={() => navigation.navigate(name)}
              role={TAB_ROLE}
              style={styles.tab}
            >
              <View style={[styles.iconPill, selected && { backgroundColor: theme.actionTint }]}>
                <Icon color={color} glyph={icon} />
                {count > 0 && (
                  <View
                    style={[
                      styles.badge,
                      { backgroundColor: theme.action, borderColor: theme.surface },
                    ]}
                  >
                    <Text
                      allowFontScaling={false}
                      color="onAction"
                      style={styles.fixedText}
                      variant="tiny"
                    >
                      {number(count)}
                    </Text>
                  </View>
                )}
              </View>
              <Text allowFontScaling={false} color={color} style={styles.fixedText} variant="tiny">
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tabs: { flexDirection: 'row', maxWidth: SIZE.page, width: '100%' },
  tab: { alignItems: 'center', flex: 1, gap: 2, paddingVertical: 6 },
  iconPill: { borderRadius: RADIUS.round, paddingHorizontal: 14, paddingVertical: 2 },
  badge: {
    alignItems: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    minWidth: 20,
    paddingHorizontal: SPACE.xs,
    position: 'absolute',
    right: 0,
    top: -4,
  },
  // Five labels share the width, so as in the platforms' own tab bars they do not grow.
  fixedText: { fontSize: 12, lineHeight: 17 },
});

import type { Glyph } from '@modules/city/glyph';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { type Tone, TONES } from './tones';

interface BadgeProps {
  readonly label: string;
  /** With none, the badge is grey. */
  readonly tone?: Tone;
  readonly icon?: Glyph;
}

const PLAIN = { color: 'muted', tint: 'sunken' } as const;

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const theme = useTheme();
  const { color, tint } = tone ? TONES[tone] : PLAIN;
  return (
    <View style={[styles.badge, { backgroundColor: theme[tint] }]}>
      {icon && <Icon color={color} glyph={icon} size={14} />}
      <Text color={color} style={styles.label} variant="tiny">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  label: { flexShrink: 1 },
});

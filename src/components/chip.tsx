import type { Glyph } from '@modules/city/glyph';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  readonly label: string;
  readonly icon?: Glyph;
  /** A category's colour for the icon, while the chip is not selected. */
  readonly iconTint?: string;
  readonly trailingIcon?: Glyph;
  readonly selected?: boolean;
  /** A checkbox for one of many, a radio for one of a set. */
  readonly role?: 'button' | 'checkbox' | 'radio';
  readonly 'aria-label'?: string;
  /** Shares out the width of its line, and so needs little padding of its own. */
  readonly grow?: boolean;
  readonly disabled?: boolean;
  /** With none, the chip is only a label. */
  readonly onPress?: () => void;
}

export function Chip({
  label,
  icon,
  iconTint,
  trailingIcon,
  selected = false,
  role = 'button',
  grow,
  onPress,
  ...rest
}: ChipProps): ReactElement {
  const theme = useTheme();
  const color = selected ? 'surface' : 'text';
  const pill = (
    <View
      style={[
        styles.pill,
        grow && styles.snug,
        selected
          ? { backgroundColor: theme.text, borderColor: theme.text }
          : { backgroundColor: theme.surface, borderColor: theme.border },
      ]}
    >
      {icon && <Icon color={color} glyph={icon} size={18} tint={selected ? undefined : iconTint} />}
      <Text color={color} style={styles.label} variant="label">
        {label}
      </Text>
      {trailingIcon && <Icon color={color} glyph={trailingIcon} size={18} />}
    </View>
  );
  if (!onPress) return <View style={styles.target}>{pill}</View>;
  return (
    <Touchable
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      role={role}
      style={[styles.target, grow && styles.grow]}
      {...rest}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The pill is smaller than what a thumb can hit.
  target: {
    borderRadius: RADIUS.round,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: SIZE.touch,
    paddingVertical: SPACE.xs,
  },
  pill: {
    alignItems: 'center',
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: 40,
    minWidth: SIZE.touch,
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
  },
  grow: { flexGrow: 1 },
  snug: { paddingHorizontal: SPACE.xs },
  label: { flexShrink: 1 },
});

import type { Glyph } from '@modules/city/glyph';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorRole, RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const LOOKS = {
  primary: { fill: 'action', edge: 'action', text: 'onAction' },
  secondary: { fill: 'surface', edge: 'border', text: 'text' },
  danger: { fill: 'urgent', edge: 'urgent', text: 'onColor' },
} satisfies Record<string, Record<'fill' | 'edge' | 'text', ColorRole>>;

interface ButtonProps extends TouchableProps {
  readonly label: string;
  readonly variant?: keyof typeof LOOKS;
  readonly icon?: Glyph;
  readonly busy?: boolean;
  /** Takes the free width of its row. */
  readonly grow?: boolean;
}

export function Button({
  label,
  variant = 'secondary',
  icon,
  busy,
  grow,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { fill, edge, text } = LOOKS[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        grow && styles.grow,
        { backgroundColor: theme[fill], borderColor: theme[edge] },
        style,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={theme[text]} />}
      {icon && !busy && <Icon color={text} glyph={icon} size={22} />}
      <Text color={text} style={styles.label} variant="strong">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACE.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: SIZE.row,
    minWidth: 88,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});

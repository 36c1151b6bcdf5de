import type { Glyph } from '@modules/city/glyph';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorRole, RADIUS, SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends TouchableProps {
  readonly icon: Glyph;
  /** Spoken, not shown. */
  readonly label: string;
  readonly color?: ColorRole;
  /** Draws the round surface that a control needs over the map or in a row. */
  readonly outlined?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  outlined,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const theme = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        outlined && { backgroundColor: theme.surface, borderColor: theme.border, borderWidth: 1 },
        style,
      ]}
      {...rest}
    >
      <Icon color={color} glyph={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.round,
    height: SIZE.touch,
    justifyContent: 'center',
    width: SIZE.touch,
  },
});

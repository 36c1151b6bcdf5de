import type { Glyph } from '@modules/city/glyph';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface TextButtonProps extends TouchableProps {
  readonly label: string;
  readonly icon?: Glyph;
  readonly color?: 'action' | 'danger';
}

/** A lesser action, with no box around it. */
export function TextButton({
  label,
  icon,
  color = 'action',
  style,
  ...rest
}: TextButtonProps): ReactElement {
  return (
    <Touchable style={[styles.button, style]} {...rest}>
      {icon && <Icon color={color} glyph={icon} size={18} />}
      <Text color={color} style={styles.label} variant="label">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.xs,
    maxWidth: '100%',
    minHeight: SIZE.touch,
    minWidth: SIZE.touch,
  },
  label: { flexShrink: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface FactRowProps extends Partial<Pick<TouchableProps, 'onPress' | 'role' | 'aria-label'>> {
  readonly label: string;
  readonly trailing?: ReactNode;
  /** The value: a string, or parts to stack. */
  readonly children: ReactNode;
}

const LABEL_WIDTH = 76;

/** A caption beside its value. */
export function FactRow({
  label,
  trailing,
  children,
  onPress,
  ...rest
}: FactRowProps): ReactElement {
  const { cramped, textScale } = useLayout();
  const content = (
    <>
      <View style={[styles.fill, !cramped && styles.sideBySide]}>
        <Text style={!cramped && { width: LABEL_WIDTH * textScale }} variant="caption">
          {label}
        </Text>
        <View style={[styles.value, !cramped && styles.fill]}>
          {typeof children === 'string' ? <Text selectable>{children}</Text> : children}
        </View>
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...rest}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.sm,
    minHeight: SIZE.row,
    paddingVertical: 12,
  },
  sideBySide: { alignItems: 'baseline', flexDirection: 'row', gap: SPACE.sm },
  fill: { flex: 1 },
  value: { gap: 2 },
});

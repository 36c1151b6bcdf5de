import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorRole, SIZE } from '@/constants/theme';

import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface RowProps extends Partial<TouchableProps> {
  readonly title: string;
  readonly subtitle?: string;
  readonly titleVariant?: 'strong' | 'body';
  readonly titleColor?: ColorRole;
  readonly leading?: ReactNode;
  /** Part of the row's own touch target, so never a control itself when the row has `onPress`. */
  readonly trailing?: ReactNode;
}

export function Row({
  title,
  subtitle,
  titleVariant = 'strong',
  titleColor,
  leading,
  trailing,
  onPress,
  style,
  ...rest
}: RowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text color={titleColor} variant={titleVariant}>
          {title}
        </Text>
        {subtitle ? (
          <Text color="muted" variant="small">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.row, style]} {...rest}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    minHeight: SIZE.row,
    paddingVertical: 10,
  },
  words: { flex: 1 },
});

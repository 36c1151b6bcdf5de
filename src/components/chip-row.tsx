import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

interface ChipRowProps {
  /** Keeps the chips on one line that scrolls, reaching this far into the gutter on each side. */
  readonly scrollInset?: number;
  readonly role?: 'group' | 'radiogroup';
  readonly 'aria-label'?: string;
  readonly children: ReactNode;
}

export function ChipRow({ scrollInset, children, ...rest }: ChipRowProps): ReactElement {
  if (scrollInset === undefined)
    return (
      <View style={[styles.row, styles.wrapping]} {...rest}>
        {children}
      </View>
    );
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroller, { marginHorizontal: -scrollInset }]}
    >
      <View style={[styles.row, { paddingHorizontal: scrollInset }]} {...rest}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACE.sm, flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
});

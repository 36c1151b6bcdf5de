import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/constants/theme';
import { SosButton } from '@/features/nearby/components/sos-button';

interface MapToolbarProps {
  /** How far down the screen it reaches. */
  readonly onReach: (top: number) => void;
}

export function MapToolbar({ onReach }: MapToolbarProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onReach(layout.height)}
      style={[styles.toolbar, { left, paddingTop: top + 12, right }]}
    >
      <View style={styles.search}>
        <SosButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACE.md, pointerEvents: 'box-none', position: 'absolute', top: 0 },
  search: {
    flexDirection: 'row',
    gap: SPACE.sm,
    justifyContent: 'flex-end',
    maxWidth: SIZE.sidePanel,
  },
});

import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useDeferredValue } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** In a browser, tabs that are out of sight stay in the page, where the keyboard would reach them. */
export function TabScene({ children }: PropsWithChildren): ReactElement {
  // Toggling `inert` restyles the whole subtree, so it is deferred until the switch has painted.
  const focused = useDeferredValue(useIsFocused());
  return (
    <View {...(Platform.OS === 'web' && { inert: !focused })} style={styles.scene}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
});

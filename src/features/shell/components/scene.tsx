import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useDeferredValue } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** On the web, unfocused screens stay in the DOM, so this removes them from the keyboard's tab order. */
export function Scene({ children }: PropsWithChildren): ReactElement {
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

import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** In a browser, tabs that are out of sight stay in the page, where the keyboard would reach them. */
export function TabScene({ children }: PropsWithChildren): ReactElement {
  const focused = useIsFocused();
  return (
    <View {...(Platform.OS === 'web' && { inert: !focused })} style={styles.scene}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
});

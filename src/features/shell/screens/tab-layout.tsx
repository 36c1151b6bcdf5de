import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/use-theme';

import { TabBar } from '../components/tab-bar';
import { TabScene } from '../components/tab-scene';

export function TabLayout(): ReactElement {
  const theme = useTheme();
  return (
    <Tabs
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: theme.ground } }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}

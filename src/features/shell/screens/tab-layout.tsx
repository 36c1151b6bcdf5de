import { Tabs } from 'expo-router/js-tabs';
import { type ReactElement, useEffect, useState } from 'react';

import { Deferred } from '@/components/deferred';
import { useTheme } from '@/hooks/use-theme';

import { Scene } from '../components/scene';
import { TabBar } from '../components/tab-bar';

/** Filter is the slowest tab to mount, so it mounts in the background this long after launch. */
const FILTER_PRELOAD_DELAY_MS = 2000;

export function TabLayout(): ReactElement {
  const theme = useTheme();
  const [preloadFilter, setPreloadFilter] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setPreloadFilter(true), FILTER_PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Tabs
      // A first visit paints the tab switch before it mounts the tab. Deferring Map would delay launch.
      screenLayout={({ children, route }) => (
        <Scene>{route.name === 'index' ? children : <Deferred>{children}</Deferred>}</Scene>
      )}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: theme.ground } }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="filter" options={{ lazy: !preloadFilter }} />
    </Tabs>
  );
}

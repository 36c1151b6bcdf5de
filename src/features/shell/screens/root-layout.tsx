import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { AutomaticUpdates } from '@/features/city/components/automatic-updates';
import { CityGate } from '@/features/city/components/city-gate';
import { CityProvider } from '@/features/city/components/city-provider';
import { SosHelp } from '@/features/nearby/components/sos-help';
import { WelcomeScreen } from '@/features/welcome/screens/welcome-screen';
import { useSetting } from '@/hooks/use-settings';
import { useTheme } from '@/hooks/use-theme';
import { perServices } from '@/services/per-services';
import { useServices } from '@/services/services-context';

import { Presentation } from '../components/presentation';
import { Scene } from '../components/scene';
import { ToastHost } from '../components/toast-host';
import { usePositionWhileOpen } from '../hooks/use-position-while-open';

void SplashScreen.preventAutoHideAsync();

/** Puts the tabs behind a screen that was opened from a link, so that Back leads to the map. */
export const ROUTER_SETTINGS = { anchor: '(tabs)' };

// On the web, `card` sets `display: none` on covered screens, and Back then repeats their layout.
const STACK_PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

// With no connection a request must fail at once, where by default it would wait for one.
const queryClientOf = perServices(
  () =>
    new QueryClient({
      defaultOptions: {
        queries: { networkMode: 'always', refetchOnWindowFocus: false },
        mutations: { networkMode: 'always' },
      },
    })
);

function Screens(): ReactElement {
  const theme = useTheme();
  const [welcomed] = useSetting('welcomed');
  if (!welcomed) return <WelcomeScreen />;
  return (
    <CityGate help={<SosHelp />}>
      <Stack
        screenLayout={({ children }) => <Scene>{children}</Scene>}
        screenOptions={{
          headerShown: false,
          presentation: STACK_PRESENTATION,
          contentStyle: { backgroundColor: theme.ground },
        }}
      />
      <AutomaticUpdates />
    </CityGate>
  );
}

export function RootLayout(): ReactElement {
  usePositionWhileOpen();
  return (
    <QueryClientProvider client={queryClientOf(useServices())}>
      <CityProvider>
        <Presentation>
          <Screens />
          <ToastHost />
        </Presentation>
      </CityProvider>
    </QueryClientProvider>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import { useStore } from 'zustand';

import { CityContext } from '@/hooks/use-city';
import { useServices } from '@/services/services-context';

import { cityStoreOf } from '../storage/city-store';

export function CityProvider({ children }: PropsWithChildren): ReactElement {
  const city = useStore(cityStoreOf(useServices()), ({ state }) =>
    state.status === 'open' ? state.city : null
  );
  return <CityContext value={city}>{children}</CityContext>;
}

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';

interface AppRootProps {
  readonly services: Services;
}

const routes = require.context('../../app');

export function AppRoot({ services }: AppRootProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}

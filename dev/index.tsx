import '@expo/metro-runtime';

import { createHttpRouteService } from '@modules/routing/http-route-service';
import { createSavedStreets } from '@modules/routing/saved-streets';
import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { BACKEND_URL } from '@/constants/config';
import { AppRoot } from '@/features/shell/app-root';
import { Presentation } from '@/features/shell/components/presentation';
import { deviceServices } from '@/services/device/device-services';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';

import { SimulationControl } from './simulation-control';
import { simulatedPosition } from './stand-ins/simulated-position';
import { simulatedSignal } from './stand-ins/simulated-signal';
import { createSimulation } from './stand-ins/simulation';

// dev/start.ts writes the files in ./city.
const simulation = createSimulation(require('./city/points.json'));
const signal = simulatedSignal(simulation, deviceServices);

const services: Services = {
  ...deviceServices,
  ...signal,
  position: simulatedPosition(simulation, deviceServices.position),
  bundledCity: {
    ...require('./city/city.json'),
    datasetAsset: require('./city/dataset.db'),
    overviewTilesAsset: require('./city/overview.tiles'),
  },
  routes: createHttpRouteService(BACKEND_URL, signal.fetch),
  openSavedStreets: createSavedStreets,
};

registerRootComponent(() => (
  <SafeAreaProvider>
    <AppRoot services={services} />
    <ServicesContext value={services}>
      <Presentation>
        <SimulationControl simulation={simulation} />
      </Presentation>
    </ServicesContext>
  </SafeAreaProvider>
));

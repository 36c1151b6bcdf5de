import { createHttpRouteService } from '@modules/routing/http-route-service';
import { createSavedStreets } from '@modules/routing/saved-streets';
import { registerRootComponent } from 'expo';

import { BACKEND_URL } from '@/constants/config';
import { cityStoreOf } from '@/features/city/storage/city-store';
import { AppRoot } from '@/features/shell/app-root';
import { deviceServices } from '@/services/device/device-services';
import type { Services } from '@/services/services';

const services: Services = {
  ...deviceServices,
  // The build scripts copy the city that DATA_DIR names into assets/city.
  bundledCity: {
    ...require('./assets/city/city.json'),
    datasetAsset: require('./assets/city/dataset.db'),
    overviewTilesAsset: require('./assets/city/overview.tiles'),
  },
  routes: createHttpRouteService(BACKEND_URL, deviceServices.fetch),
  openSavedStreets: createSavedStreets,
};

// Starts opening the database in parallel with React's first render.
cityStoreOf(services);

registerRootComponent(() => <AppRoot services={services} />);

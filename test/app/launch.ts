import { editActionsOf } from '@/features/city/hooks/use-edits';
import { runUpdate, type UpdateTrigger } from '@/features/city/net/run-update';
import { cityStoreOf, opened } from '@/features/city/storage/city-store';
import { savedStateOf } from '@/hooks/saved-state';
import type { Services } from '@/services/services';

import { type Dataset, datasetIn } from '../revise-dataset';
import { createServices } from './services';

export const TOWN = datasetIn(process.env.TOWN_DIR!);

/** The services of an app release that ships this dataset. */
export function shipping({ manifest, bytes }: Dataset, cityId?: string): Partial<Services> {
  const { bundledCity } = createServices();
  const profile = { ...bundledCity.profile, id: cityId ?? bundledCity.profile.id };
  return { bundledCity: { ...bundledCity, manifest, profile }, readAsset: async () => bytes };
}

/** Starts the app with no screens, and waits until the city has opened or failed to. */
export async function launch(overrides: Partial<Services> = {}) {
  const services = createServices(overrides);
  savedStateOf(services);
  const store = cityStoreOf(services);
  await new Promise((resolve) => store.subscribe(resolve));
  return {
    ...editActionsOf(services),
    services,
    store,
    shown: () => opened(store.getState()),
    update: (trigger: UpdateTrigger = 'check') => runUpdate(services, trigger, () => {}),
  };
}

export type Phone = Awaited<ReturnType<typeof launch>>;

export function relaunch({ services }: Phone, overrides: Partial<Services> = {}) {
  return launch({ ...services, ...overrides });
}

/** All that a phone holds, in a form that is quick to compare. */
export async function contentsOf({ shown, services }: Phone) {
  const { city, edits } = shown();
  const data = new TextEncoder().encode(JSON.stringify([city.places, city.wards, city.bounds]));
  return {
    version: city.meta.version,
    data: await services.sha256(data),
    streets: await services.sha256(new Uint8Array(await city.readStreetGraph())),
    edits,
  };
}

import type { CityData, LonLat, Place, Ward } from '@modules/city/model';
import type { CityProfile } from '@modules/city/profile';
import { createContext, use } from 'react';

import { useServices } from '@/services/services-context';

/** The open dataset. Its places have the resident's own edits laid over them. */
export interface City extends CityData {
  readonly placeById: ReadonlyMap<string, Place>;
  readonly wardById: ReadonlyMap<string, Ward>;
  readonly wardAt: (point: LonLat) => Ward | null;
  readonly readStreetGraph: () => Promise<Uint8Array>;
}

/** Null while the database opens, and when it cannot. */
export const CityContext = createContext<City | null>(null);

export function useCity(): City {
  const city = use(CityContext);
  if (!city) throw new Error('The city is not open.');
  return city;
}

/** The open dataset's profile, which an update may have changed, else the one that the app ships. */
export function useProfile(): CityProfile {
  const { bundledCity } = useServices();
  return (use(CityContext) ?? bundledCity).profile;
}

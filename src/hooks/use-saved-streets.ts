import type { SavedStreets } from '@modules/city/route';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services/services-context';

import { useCity } from './use-city';

/** Routing on this device. The street graph is read once for each dataset. */
export function useSavedStreets(): UseQueryResult<SavedStreets> {
  const { openSavedStreets } = useServices();
  const city = useCity();
  return useQuery({
    queryKey: ['saved-streets', city.meta.version],
    queryFn: async () => openSavedStreets(await city.readStreetGraph(), city.places),
    staleTime: Infinity,
    retry: 1,
  });
}

import type { Place } from '@modules/city/model';
import { skipToken, useQuery } from '@tanstack/react-query';

import { useCity } from '@/hooks/use-city';
import { useOrigin } from '@/hooks/use-position';
import { useSavedStreets } from '@/hooks/use-saved-streets';

import { rankNearest, type Trip } from '../core/rank-nearest';

/** The search runs again when the user has moved into another cell of about 30 m. */
const CELLS_PER_DEGREE = 3500;

/** The way to the nearest of some places. Undefined with no origin, and while it is worked out. */
export function useTrips(places: readonly Place[], limit: number): readonly Trip[] | undefined {
  const { version } = useCity().meta;
  const from = useOrigin()?.point;
  const streets = useSavedStreets();
  const ids = places.map((place) => place.id).join();

  const { data } = useQuery({
    queryKey: [
      'trips',
      ids,
      limit,
      version,
      streets.status,
      from?.map((degrees) => Math.round(degrees * CELLS_PER_DEGREE)),
    ],
    queryFn:
      from && !streets.isPending ? () => rankNearest(streets.data, from, places, limit) : skipToken,
    // The list holds still while the user moves, but never shows one shortcut's rows under another.
    placeholderData: (previous, query) => (query?.queryKey[1] === ids ? previous : undefined),
    staleTime: Infinity,
    gcTime: 60_000,
    retry: false,
    throwOnError: true,
  });
  return from ? data : undefined;
}

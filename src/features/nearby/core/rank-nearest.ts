import { haversineM, pointOf } from '@modules/city/geometry';
import type { LonLat, Place } from '@modules/city/model';
import type { SavedStreets } from '@modules/city/route';

export interface Trip {
  readonly placeId: string;
  readonly distanceM: number;
  /** Null when no road was found, and the distance is a straight line. */
  readonly durationS: number | null;
}

/** The nearest places by road, or in a straight line where there are no streets to search. */
export function rankNearest(
  streets: SavedStreets | undefined,
  from: LonLat,
  places: readonly Place[],
  limit: number
): Trip[] {
  const targets = places.map(pointOf);
  const reached = streets?.nearest({ from, targets, travel: 'drive', limit }) ?? [];
  if (reached.length > 0)
    return reached.map(({ index, ...trip }) => ({ ...trip, placeId: places[index].id }));
  return places
    .map((place, index) => ({
      placeId: place.id,
      distanceM: haversineM(from, targets[index]),
      durationS: null,
    }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .slice(0, limit);
}

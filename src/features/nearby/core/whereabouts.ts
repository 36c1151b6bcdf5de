import { haversineM, pointOf } from '@modules/city/geometry';
import type { CityData, Locality, LonLat, Place } from '@modules/city/model';

export interface Nearby<T> {
  readonly thing: T;
  readonly distanceM: number;
}

/** Kinds that a dispatcher is likely to know by name. */
const WELL_KNOWN = new Set([
  'hospital',
  'health_post',
  'police',
  'fire_station',
  'school',
  'college',
  'university',
  'temple',
  'monastery',
  'church',
  'mosque',
  'ward_office',
  'bus_station',
  'fuel',
  'airport',
  'railway_station',
  'museum',
]);

/** Any other place must be this many times nearer to be named instead. */
const LITTLE_KNOWN_HANDICAP = 4;
const NEAR_WITHIN_M = 2000;

function nearestOf<T extends Locality>(
  things: readonly T[],
  point: LonLat,
  handicap: (thing: T) => number
): Nearby<T> | null {
  let best: Nearby<T> | null = null;
  let bestScore = Infinity;
  for (const thing of things) {
    const distanceM = haversineM(point, pointOf(thing));
    const score = distanceM * handicap(thing);
    if (thing.name === '' || distanceM > NEAR_WITHIN_M || score >= bestScore) continue;
    best = { thing, distanceM };
    bestScore = score;
  }
  return best;
}

export function nearestLocality({ localities }: CityData, point: LonLat): Locality | undefined {
  return nearestOf(localities, point, () => 1)?.thing;
}

export function nearestLandmark({ places }: CityData, point: LonLat): Nearby<Place> | null {
  return nearestOf(places, point, (place) =>
    WELL_KNOWN.has(place.subtype) ? 1 : LITTLE_KNOWN_HANDICAP
  );
}

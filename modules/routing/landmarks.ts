import Flatbush from 'flatbush';

import { haversineM, METRES_PER_DEGREE, pointOf, RADIANS_PER_DEGREE } from '../city/geometry';
import type { LonLat, Named, Place } from '../city/model';

export type LandmarkFinder = (point: LonLat) => Named | null;

/** A shopfront has to stand at the corner to be of use. */
const SIGHT_M = 50;
/** Kinds that everyone knows, and can see from down the street. */
const PROMINENT_KINDS = new Set([
  'hospital',
  'police',
  'fire_station',
  'school',
  'college',
  'university',
  'fuel',
  'bus_station',
]);
const PROMINENT_SIGHT_M = 100;

function sightM({ category, subtype }: Place): number {
  return category === 'religious' || PROMINENT_KINDS.has(subtype) ? PROMINENT_SIGHT_M : SIGHT_M;
}

/** Returns a lookup from a turn to the named place that marks it best. */
export function createLandmarkFinder(places: readonly Place[]): LandmarkFinder {
  const named = places.filter((place) => place.name !== '');
  if (named.length === 0) return () => null;
  const index = new Flatbush(named.length);
  for (const { lon, lat } of named) index.add(lon, lat);
  index.finish();

  return (point) => {
    const [lon, lat] = point;
    const latReach = PROMINENT_SIGHT_M / METRES_PER_DEGREE;
    const lonReach = latReach / Math.cos(lat * RADIANS_PER_DEGREE);
    let best: Place | null = null;
    let leastShareOfSight = 1;
    for (const i of index.search(lon - lonReach, lat - latReach, lon + lonReach, lat + latReach)) {
      const shareOfSight = haversineM(point, pointOf(named[i])) / sightM(named[i]);
      if (shareOfSight >= leastShareOfSight) continue;
      best = named[i];
      leastShareOfSight = shareOfSight;
    }
    return best && { name: best.name, localName: best.localName };
  };
}

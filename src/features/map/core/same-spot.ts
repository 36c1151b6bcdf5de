import { haversineM, METRES_PER_DEGREE, pointOf } from '@modules/city/geometry';
import type { Place } from '@modules/city/model';

/** Markers closer than this overlap even at the closest zoom. */
const SAME_SPOT_M = 12;

export function onSameSpot(a: Place, b: Place): boolean {
  // Latitude alone rules out nearly every place, and costs far less.
  return (
    Math.abs(a.lat - b.lat) * METRES_PER_DEGREE <= SAME_SPOT_M &&
    haversineM(pointOf(a), pointOf(b)) <= SAME_SPOT_M
  );
}

import type { LonLat } from '@modules/city/model';
import { toWorld } from '@modules/city/tile-grid';

import type { PlacePoints } from './place-points';

/** Steps of about a metre across the world. */
const DISTANCE_STEPS = 2 ** 25;

/**
 * The matches nearest first, or with no origin the most urgent kinds first. Those that `comesLast`
 * picks follow all the others.
 */
export function orderMatches(
  { xs, ys, ranks }: PlacePoints,
  matches: ArrayLike<number>,
  origin: LonLat | undefined,
  comesLast?: (place: number) => boolean
): Float64Array {
  const [x, y] = toWorld(origin ?? [0, 0]);
  // Each key ends in its place's index, so the sort is of plain numbers and calls nothing back.
  const keys = new Float64Array(matches.length);
  for (let i = 0; i < keys.length; i++) {
    const place = matches[i];
    const order = origin
      ? Math.round(Math.hypot(xs[place] - x, ys[place] - y) * DISTANCE_STEPS)
      : ranks[place];
    keys[i] = (comesLast?.(place) ? order + DISTANCE_STEPS : order) * xs.length + place;
  }
  return keys.sort().map((key) => key % xs.length);
}

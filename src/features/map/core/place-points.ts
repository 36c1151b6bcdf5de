import { kindOf } from '@modules/city/kind-of';
import type { Place } from '@modules/city/model';
import { toWorld } from '@modules/city/tile-grid';

import type { Points } from './grouping';

/** What clustering and sorting need of each place, in the order of the city's places. */
export interface PlacePoints extends Points {
  readonly ranks: Uint8Array;
}

const projected = new WeakMap<readonly Place[], PlacePoints>();

function project(places: readonly Place[]): PlacePoints {
  const xs = new Float64Array(places.length);
  const ys = new Float64Array(places.length);
  const ranks = new Uint8Array(places.length);
  places.forEach((place, index) => {
    const point = toWorld([place.lon, place.lat]);
    xs[index] = point[0];
    ys[index] = point[1];
    ranks[index] = kindOf(place.subtype).rank;
  });
  return { xs, ys, ranks };
}

/** Worked out once for each list of places. */
export function pointsOf(places: readonly Place[]): PlacePoints {
  const points = projected.get(places) ?? project(places);
  projected.set(places, points);
  return points;
}

import { kindOf } from '@modules/city/kind-of';
import type { Place } from '@modules/city/model';
import { oncePer } from '@modules/city/once-per';
import { toWorld } from '@modules/city/tile-grid';

import type { Points } from './grouping';

/** What clustering and sorting need of each place, in the order of the city's places. */
export interface PlacePoints extends Points {
  readonly ranks: Uint8Array;
}

export const pointsOf = oncePer((places: readonly Place[]): PlacePoints => {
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
});

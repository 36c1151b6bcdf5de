import { inPolygon, pointOf } from '@modules/city/geometry';
import type { CityData, Locality, LonLat, Ward } from '@modules/city/model';

import type { City } from '@/hooks/use-city';

/** Somewhere to start from that has a name: a locality, or else the middle of a ward. */
export interface StartArea {
  readonly locality: Locality | null;
  readonly ward: Ward | null;
  readonly point: LonLat;
}

export function startAreasOf({ localities, wards, wardAt, bounds }: City): StartArea[] {
  return [
    ...[...localities]
      .sort((a, b) => (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1))
      .map((locality) => {
        const point = pointOf(locality);
        return { locality, ward: wardAt(point), point };
      }),
    ...wards.map((ward) => ({ locality: null, ward, point: ward.labelPoint })),
  ].filter(({ ward, point }) => ward !== null || inPolygon(point, bounds.polygon));
}

/** The median of the places, which lies in town where the middle of the city's box may not. */
export function busiestPoint({ places }: CityData): LonLat {
  const median = (axis: 'lon' | 'lat'): number =>
    Float64Array.from(places, (place) => place[axis]).sort()[places.length >> 1];
  return [median('lon'), median('lat')];
}

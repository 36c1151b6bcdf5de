import { inPolygon, pointOf } from '@modules/city/geometry';
import type { CityData, Locality, LonLat, Ward } from '@modules/city/model';
import { plainSpelling } from '@modules/city/search/spelling';

import type { City } from '@/hooks/use-city';

/** Somewhere to start from that has a name: a locality, or else the middle of a ward. */
export interface StartArea {
  readonly locality: Locality | null;
  readonly ward: Ward | null;
  readonly point: LonLat;
}

export function startAreasOf({ localities, wards, wardAt, bounds }: City): StartArea[] {
  // A locality is often mapped twice, and two rows that read the same would only puzzle.
  const byName = new Map<string, StartArea>();
  for (const locality of localities) {
    const point = pointOf(locality);
    const ward = wardAt(point);
    if (ward || inPolygon(point, bounds.polygon))
      byName.set(`${plainSpelling(locality.name)}\n${ward?.id}`, { locality, ward, point });
  }
  return [
    ...[...byName].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, area]) => area),
    ...wards.map((ward) => ({ locality: null, ward, point: ward.labelPoint })),
  ];
}

/** The median of the places, which lies in town where the middle of the city's box may not. */
export function busiestPoint({ places }: CityData): LonLat {
  const median = (axis: 'lon' | 'lat'): number =>
    Float64Array.from(places, (place) => place[axis]).sort()[places.length >> 1];
  return [median('lon'), median('lat')];
}

import { haversineM } from '@modules/city/geometry';
import type { LonLat } from '@modules/city/model';
import type { RoadRoute } from '@modules/city/route';

export interface RouteResult extends RoadRoute {
  readonly mode: 'road' | 'straight';
}

/** What stands in for a route that cannot be had. It has no honest duration, and none is shown. */
export function straightRoute(from: LonLat, to: LonLat): RouteResult {
  return {
    mode: 'straight',
    distanceM: haversineM(from, to),
    durationS: 0,
    geometry: { type: 'LineString', coordinates: [from, to] },
    steps: [],
  };
}

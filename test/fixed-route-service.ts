import type { RoadRoute, RouteService } from '@modules/city/route';

import { MAIN_HOSPITAL, TOWN_CENTRE } from '../dev/practice-town/landmarks';

const FIXED_ROUTE: RoadRoute = {
  distanceM: 4240,
  durationS: 660,
  geometry: {
    type: 'LineString',
    coordinates: [TOWN_CENTRE, [TOWN_CENTRE[0], MAIN_HOSPITAL.point[1]], MAIN_HOSPITAL.point],
  },
  steps: [],
};

/** Stands in for the backend's `/route`, with one line for every request. */
export const fixedRouteService: RouteService = { route: async () => FIXED_ROUTE };

import * as v from 'valibot';

import { MANEUVERS, type RoadRoute, type RouteService } from '../city/route';

/** Someone in a hurry is better served by the straight line than by a longer wait. */
export const ROUTE_TIMEOUT_MS = 8000;

const amount = v.pipe(v.number(), v.minValue(0));
const named = v.nullable(v.object({ name: v.string(), localName: v.nullable(v.string()) }));

const roadRoute: v.GenericSchema<unknown, RoadRoute> = v.object({
  distanceM: amount,
  durationS: amount,
  geometry: v.object({
    type: v.literal('LineString'),
    coordinates: v.pipe(v.array(v.tuple([v.number(), v.number()])), v.minLength(2)),
  }),
  // A line with no steps is still a route worth drawing.
  steps: v.optional(
    v.array(
      v.object({
        maneuver: v.picklist(MANEUVERS),
        street: named,
        landmark: named,
        bearingDeg: v.number(),
        exit: v.nullable(amount),
        distanceM: amount,
        durationS: amount,
        pointIndex: v.pipe(amount, v.integer()),
      })
    ),
    []
  ),
});

type Fetch = (
  url: string,
  init: { signal: AbortSignal }
) => Promise<Pick<Response, 'status' | 'json'>>;

/** Asks the backend's `/route`. Only the two positions and the way of travelling are sent. */
export function createHttpRouteService(backendUrl: string, fetch: Fetch): RouteService {
  const endpoint = `${backendUrl.replace(/\/$/, '')}/route`;
  return {
    async route({ from, to, travel }, signal) {
      // React Native has neither `AbortSignal.timeout` nor `AbortSignal.any`.
      const request = new AbortController();
      const abort = (): void => request.abort();
      const timer = setTimeout(abort, ROUTE_TIMEOUT_MS);
      signal?.addEventListener('abort', abort);
      if (signal?.aborted) abort();
      try {
        const reply = await fetch(
          `${endpoint}?fromLon=${from[0]}&fromLat=${from[1]}&toLon=${to[0]}&toLat=${to[1]}&travel=${travel}`,
          { signal: request.signal }
        );
        if (reply.status !== 200) throw new Error(`The route service answered ${reply.status}.`);
        return v.parse(roadRoute, await reply.json());
      } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abort);
      }
    },
  };
}

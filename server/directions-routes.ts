import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { type RouteService, type Travel, TRAVEL_MODES } from '@modules/city/route';
import { RouteError } from '@modules/routing/route-error';

interface Options {
  readonly service: RouteService;
  readonly routesPerMinute: number;
}

interface RouteQuery {
  readonly fromLon: number;
  readonly fromLat: number;
  readonly toLon: number;
  readonly toLat: number;
  readonly travel: Travel;
}

const LONGITUDE = { type: 'number', minimum: -180, maximum: 180 };
const LATITUDE = { type: 'number', minimum: -90, maximum: 90 };
const ROUTE_QUERY = {
  type: 'object',
  required: ['fromLon', 'fromLat', 'toLon', 'toLat'],
  properties: {
    fromLon: LONGITUDE,
    fromLat: LATITUDE,
    toLon: LONGITUDE,
    toLat: LATITUDE,
    // A pattern, unlike an enum, is quoted in the refusal.
    travel: { type: 'string', pattern: `^(${TRAVEL_MODES.join('|')})$`, default: 'drive' },
  },
};

export async function directionsRoutes(
  app: FastifyInstance,
  { service, routesPerMinute }: Options
): Promise<void> {
  await app.register(rateLimit, { max: routesPerMinute, timeWindow: '1 minute' });

  app.get<{ Querystring: RouteQuery }>(
    '/route',
    { schema: { querystring: ROUTE_QUERY } },
    async ({ query }, reply) => {
      // The address says where someone is, so no cache on the way may keep it.
      reply.header('cache-control', 'no-store');
      try {
        return await service.route({
          from: [query.fromLon, query.fromLat],
          to: [query.toLon, query.toLat],
          travel: query.travel,
        });
      } catch (error) {
        if (error instanceof RouteError) reply.code(422);
        throw error;
      }
    }
  );
}

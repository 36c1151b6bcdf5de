import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';

import type { ServerConfig } from './config';
import { datasetRoutes } from './dataset-routes';
import { directionsRoutes } from './directions-routes';
import { watchPublishedStreets } from './published-streets';
import { tileRoutes } from './tile-routes';
import { webRoutes } from './web-routes';

const REQUEST_TIMEOUT_MS = 30_000;
/** Up to this size, one call to gzip costs less than setting up a stream. */
const LONG_ROUTE_BYTES = 65_536;

export async function createServer(
  { dataDir, webDir, routesPerMinute, trustedProxies }: ServerConfig,
  logStream: { write(line: string): void } = process.stderr
): Promise<FastifyInstance> {
  const app = Fastify({
    trustProxy: trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    logger: {
      // Below this level Fastify quotes addresses, and a route's or a tile's says where someone is.
      level: 'error',
      serializers: { req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
      stream: logStream,
    },
  });

  const streets = await watchPublishedStreets(dataDir, (err) =>
    app.log.error({ err }, 'The new dataset cannot be read, so routes stay on the old streets.')
  );
  app.addHook('onClose', async () => streets.close());

  // Everything here is public and needs no cookie, so a web app on any origin may read it.
  await app.register(cors, { origin: '*', methods: ['GET', 'HEAD'] });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: LONG_ROUTE_BYTES,
  });
  await app.register(datasetRoutes, { dataDir });
  await app.register(tileRoutes, { dataDir });
  await app.register(directionsRoutes, { service: streets, routesPerMinute });
  if (webDir) await app.register(webRoutes, { webDir });
  return app;
}

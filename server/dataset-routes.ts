import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { datasetFile, MANIFEST_FILE } from '@modules/published/file-names';

interface Options {
  readonly dataDir: string;
}

/** Serves the manifest and the datasets, and nothing else that lies in the folder. */
export async function datasetRoutes(app: FastifyInstance, { dataDir }: Options): Promise<void> {
  await app.register(fastifyStatic, { root: dataDir, serve: false });

  app.get(`/${MANIFEST_FILE}`, (_, reply) =>
    reply.header('cache-control', 'no-store').sendFile(MANIFEST_FILE, { cacheControl: false })
  );
  // Each version has a name of its own.
  app.get<{ Params: { version: string } }>(
    `/${datasetFile(':version(^[\\d.]+)')}`,
    ({ params }, reply) =>
      reply.sendFile(datasetFile(params.version), { maxAge: '1y', immutable: true })
  );
}

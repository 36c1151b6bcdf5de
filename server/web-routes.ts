import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

interface Options {
  readonly webDir: string;
}

const PAGE = 'index.html';
/** Expo puts a hash of the content in the name of each bundle and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

export async function webRoutes(app: FastifyInstance, { webDir }: Options): Promise<void> {
  if (!existsSync(join(webDir, PAGE))) {
    throw new Error(`WEB_DIR (${webDir}) holds no ${PAGE}. Run \`npm run build:web\` first.`);
  }
  await app.register(fastifyStatic, {
    root: webDir,
    preCompressed: true,
    setHeaders(reply, path) {
      const isHashed = HASHED_NAME.test(basename(path));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  // A deep link opens the app. A missing script, tile or dataset must not come back as a page.
  app.setNotFoundHandler(({ method, headers }, reply) =>
    method === 'GET' && headers.accept?.includes('text/html')
      ? reply.code(200).sendFile(PAGE)
      : reply.code(404).send({ statusCode: 404, error: 'Not Found', message: 'No such file.' })
  );
}

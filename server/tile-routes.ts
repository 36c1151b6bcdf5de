import type { FastifyInstance } from 'fastify';

import type { BBox } from '@modules/city/model';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, type Tile, touchesBBox } from '@modules/city/tile-grid';
import { TILES_FOLDER } from '@modules/published/file-names';
import { readPublished, readPublishedManifest } from '@modules/published/read-published';
import { encodeBlankTile } from '@modules/tiles/palette-png';
import { openTileSource, type TileSource } from '@modules/tiles/tile-source';

interface Options {
  readonly dataDir: string;
}

interface CityTiles {
  readonly bbox: BBox;
  readonly source: TileSource;
}

/** A wide screen at the lowest zoom looks about this far past the city. */
const NEAR_DEGREES = 2;

const indexSchema = { type: 'integer', minimum: 0, maximum: 2 ** MAX_TILE_ZOOM - 1 };
const paramsSchema = {
  type: 'object',
  properties: {
    z: { type: 'integer', minimum: MIN_TILE_ZOOM, maximum: MAX_TILE_ZOOM },
    x: indexSchema,
    y: indexSchema,
  },
};

function surroundingsOf([west, south, east, north]: BBox): BBox {
  return [west - NEAR_DEGREES, south - NEAR_DEGREES, east + NEAR_DEGREES, north + NEAR_DEGREES];
}

/** Only the city's own tiles are drawn and kept, so no caller can fill the disk or the workers. */
export async function tileRoutes(app: FastifyInstance, { dataDir }: Options): Promise<void> {
  const blank = encodeBlankTile();
  let latest: { readonly sha256: string; readonly tiles: Promise<CityTiles> } | null = null;

  async function open(): Promise<CityTiles> {
    const { manifest, city } = await readPublished(dataDir);
    const source = await openTileSource(dataDir, manifest.version, {
      lowPriority: true,
      warn: (text) => app.log.error(text),
    });
    return { bbox: city.bounds.bbox, source };
  }

  async function close(): Promise<void> {
    await latest?.tiles
      .then(({ source }) => source.close())
      .catch((err: unknown) => app.log.error({ err }, 'The tile workers did not close.'));
  }

  async function publishedTiles(): Promise<CityTiles> {
    const { sha256 } = await readPublishedManifest(dataDir);
    if (latest?.sha256 !== sha256) {
      void close();
      const tiles = open().catch((error: unknown) => {
        // The folder may be half copied, so the next request tries again.
        latest = null;
        throw error;
      });
      latest = { sha256, tiles };
    }
    return latest.tiles;
  }

  app.addHook('onClose', close);

  app.get<{ Params: Tile }>(
    `/${TILES_FOLDER}/:z/:x/:y.png`,
    { schema: { params: paramsSchema } },
    async ({ params: tile }, reply) => {
      const { bbox, source } = await publishedTiles();
      if (!touchesBBox(tile, surroundingsOf(bbox))) {
        return reply.code(404).send(new Error('This tile is far from the city.'));
      }
      const png = touchesBBox(tile, bbox) ? await source.png(tile) : blank;
      return reply.type('image/png').header('cache-control', 'public, max-age=3600').send(png);
    }
  );
}

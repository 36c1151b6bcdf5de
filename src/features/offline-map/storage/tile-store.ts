import type { BBox } from '@modules/city/model';
import {
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  type Tile,
  tileKey,
  tilesAtZoom,
} from '@modules/city/tile-grid';

import { connectionStoreOf } from '@/hooks/use-connection';
import { perServices } from '@/services/per-services';

import { fetchTile, tileUrl } from '../net/fetch-tile';
import { tileCacheOf } from './tile-cache';

/** How long a surface is kept waiting for the network before it gets a lower zoom. */
const PATIENCE_MS = 250;

/** Draw `uri` at `scale` times the tile's size, `column` tiles to the left and `row` tiles up. */
export interface TileImage {
  readonly uri: string;
  /** 1 for the tile itself; 2, 4, 8… for a lower zoom that stands in for it. */
  readonly scale: number;
  readonly column: number;
  readonly row: number;
}

/** The tile rules for every map surface. Neither function rejects. */
export interface TileStore {
  /** For Leaflet: the saved tile, else the server's, else a lower zoom, else null for grey. */
  readonly tileImage: (tile: Tile) => Promise<TileImage | null>;
  /** For react-native-maps, which only reads the folder: saves the tiles that a view lacks. */
  readonly saveView: (view: BBox, zoom: number) => Promise<void>;
}

export const tileStoreOf = perServices((services): TileStore => {
  const { files, announce, report } = tileCacheOf(services);
  const requests = new Map<string, Promise<string | null>>();

  const read = (tile: Tile): Promise<string | null> => files.read(tileKey(tile)).catch(report);
  const isSaved = async (tile: Tile): Promise<boolean> =>
    Boolean(await files.sizeOf(tileKey(tile)).catch(report));

  async function fetchAndKeep(tile: Tile): Promise<string> {
    await files.write(tileKey(tile), await fetchTile(services, tile)).catch(report);
    // With no room to keep it, the tile is shown straight from the server.
    return (await read(tile)) ?? tileUrl(tile);
  }

  async function request(tile: Tile): Promise<string | null> {
    if (!connectionStoreOf(services).getState().online) return null;
    const key = tileKey(tile);
    const pending =
      requests.get(key) ??
      fetchAndKeep(tile)
        .catch(report)
        .finally(() => requests.delete(key));
    requests.set(key, pending);
    return pending;
  }

  function requestBriefly(tile: Tile): Promise<string | null> {
    return new Promise((resolve) => {
      let late = false;
      const timer = setTimeout(() => {
        late = true;
        resolve(null);
      }, PATIENCE_MS);
      void request(tile).then((uri) => {
        clearTimeout(timer);
        resolve(uri);
        if (uri && late) announce();
      });
    });
  }

  async function lowerZoomImage({ z, x, y }: Tile): Promise<TileImage | null> {
    for (let steps = 1; z - steps >= MIN_TILE_ZOOM; steps++) {
      const uri = await read({ z: z - steps, x: x >> steps, y: y >> steps });
      const scale = 2 ** steps;
      if (uri) return { uri, scale, column: x % scale, row: y % scale };
    }
    return null;
  }

  return {
    async tileImage(tile) {
      const uri = (await read(tile)) ?? (await requestBriefly(tile));
      return uri ? { uri, scale: 1, column: 0, row: 0 } : lowerZoomImage(tile);
    },
    async saveView(view, zoom) {
      // Between two zooms, each platform chooses for itself which one to draw.
      const zooms = [Math.floor(zoom), Math.ceil(zoom)].map((z) =>
        Math.min(MAX_TILE_ZOOM, Math.max(MIN_TILE_ZOOM, z))
      );
      const tiles = [...new Set(zooms)].flatMap((z) => tilesAtZoom(view, z));
      await Promise.all(
        tiles.map(async (tile) => {
          if (await isSaved(tile)) return;
          await request(tile);
          if (await isSaved(tile)) announce();
        })
      );
    },
  };
});

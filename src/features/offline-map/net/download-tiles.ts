import { type Tile, tileKey } from '@modules/city/tile-grid';

import type { Services } from '@/services/services';

import type { SavedTiles } from '../core/tile-region';
import { workThrough } from '../core/work-through';
import { tileCacheOf } from '../storage/tile-cache';
import { fetchTile } from './fetch-tile';

/** Of a browser's six connections, two stay free for routes and the map in view. */
const LANES = 4;
const RETRY_DELAYS_MS = [500, 2000];
/** Left free, so that edits, settings and an update can still be saved. */
export const RESERVE_BYTES = 30e6;
const TILES_PER_SPACE_CHECK = 50;

export class NoRoomError extends Error {}

async function fetchPatiently(
  services: Services,
  tile: Tile,
  signal: AbortSignal
): Promise<Uint8Array> {
  for (let attempt = 0; ; attempt++) {
    try {
      return await fetchTile(services, tile, signal);
    } catch (error) {
      if (signal.aborted || attempt === RETRY_DELAYS_MS.length) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAYS_MS[attempt]));
      if (signal.aborted) throw error;
    }
  }
}

/** The files themselves say what is left to fetch, so a download may be cut at any point. */
export async function downloadTiles(
  services: Services,
  tiles: readonly Tile[],
  signal: AbortSignal,
  onProgress: (saved: SavedTiles) => void
): Promise<void> {
  const { files } = tileCacheOf(services);
  let [tileCount, bytes, fetchCount] = [0, 0, 0];

  const refuse = (cause: unknown): never => {
    throw new NoRoomError('The map cannot be saved on this device.', { cause });
  };

  async function fetchAndSave(tile: Tile): Promise<number> {
    if (fetchCount++ % TILES_PER_SPACE_CHECK === 0) {
      const free = await files.freeBytes().catch(refuse);
      if (free < RESERVE_BYTES) refuse(`Only ${free} bytes are free.`);
    }
    const png = await fetchPatiently(services, tile, signal);
    await files.write(tileKey(tile), png).catch(refuse);
    return png.length;
  }

  async function ensureSaved(tile: Tile): Promise<void> {
    const savedSize = await files.sizeOf(tileKey(tile)).catch(refuse);
    if (signal.aborted) return;
    const size = savedSize || (await fetchAndSave(tile));
    tileCount += 1;
    bytes += size;
    onProgress({ tileCount, bytes });
  }

  await workThrough(tiles, ensureSaved, { lanes: LANES, signal });
}

import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';

import { Piscina } from 'piscina';

import { type Tile, tileKey } from '../city/tile-grid';
import { basemapFile } from '../published/file-names';

const CACHE_FOLDER = '.tile-cache';
/** Each worker holds the whole base map. */
const MAX_WORKERS = 4;
const WORKER_IDLE_MS = 300_000;
const LOW_PRIORITY_NICENESS = 10;

interface SourceOptions {
  readonly warn?: (message: string) => void;
  /** On a busy or single core, the rest of the program runs first. */
  readonly lowPriority?: boolean;
}

export interface TileSource {
  png(tile: Tile): Promise<Uint8Array>;
  /** Waits for the tiles that are being drawn. */
  close(): Promise<void>;
}

/** A reader never sees half a file, even when two programs write it at once. */
export async function writeWhole(path: string, bytes: Uint8Array): Promise<void> {
  const draft = `${path}.${randomUUID()}.part`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(draft, bytes);
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}

/** Changes when the tiles would look different: with the base map, or with the renderer. */
async function editionOf(basemapPath: string): Promise<string> {
  const code = (await readdir(__dirname)).filter((name) => name.endsWith('.ts')).sort();
  const hash = createHash('sha256');
  for (const path of [basemapPath, ...code.map((name) => join(__dirname, name))]) {
    hash.update(await readFile(path));
  }
  return hash.digest('hex').slice(0, 16);
}

async function removeOtherEditions(cacheDir: string, edition: string): Promise<void> {
  if (!existsSync(cacheDir)) return;
  for (const name of await readdir(cacheDir)) {
    if (name !== edition) await rm(join(cacheDir, name), { recursive: true, force: true });
  }
}

/** Draws one version's tiles in workers, and keeps them on disk where the folder allows it. */
export async function openTileSource(
  publishedDir: string,
  version: string,
  { warn = console.warn, lowPriority = false }: SourceOptions = {}
): Promise<TileSource> {
  const basemapPath = join(publishedDir, basemapFile(version));
  if (!existsSync(basemapPath)) {
    throw new Error(`${basemapPath} is missing, so no tiles can be drawn. Run "steward build".`);
  }
  const edition = await editionOf(basemapPath);
  const cacheDir = join(publishedDir, CACHE_FOLDER);
  let hasWarned = false;
  // A tile's path says where someone is looking, so the warning gives only the cause.
  const onCacheError = ({ code }: NodeJS.ErrnoException): void => {
    if (!hasWarned) warn(`Tiles cannot be kept in ${cacheDir} (${code}), so each is drawn anew.`);
    hasWarned = true;
  };
  await removeOtherEditions(cacheDir, edition).catch(onCacheError);

  const workers = new Piscina<Tile, Uint8Array>({
    filename: join(__dirname, 'render-worker.ts'),
    execArgv: ['--require', require.resolve('tsx/cjs')],
    workerData: { basemapPath },
    minThreads: 0,
    maxThreads: Math.min(MAX_WORKERS, availableParallelism()),
    idleTimeout: WORKER_IDLE_MS,
    niceIncrement: lowPriority ? LOW_PRIORITY_NICENESS : 0,
    // A worker that waits on atomics never runs the finalizers that free each tile's pixels.
    atomics: 'disabled',
  });
  const underWay = new Map<string, Promise<Uint8Array>>();

  async function readOrDraw(tile: Tile, path: string): Promise<Uint8Array> {
    if (existsSync(path)) return readFile(path);
    const png = await workers.run(tile);
    await writeWhole(path, png).catch(onCacheError);
    return png;
  }

  return {
    png(tile) {
      const path = join(cacheDir, edition, `${tileKey(tile)}.png`);
      const png = underWay.get(path) ?? readOrDraw(tile, path).finally(() => underWay.delete(path));
      underWay.set(path, png);
      return png;
    },
    async close() {
      await Promise.allSettled(underWay.values());
      await workers.destroy();
    },
  };
}

/** Keeps every worker busy, with only a few tiles in memory. */
export function drawInOrder(
  source: TileSource,
  tiles: readonly Tile[]
): AsyncIterable<{ tile: Tile; png: Uint8Array }> {
  return Readable.from(tiles).map(async (tile: Tile) => ({ tile, png: await source.png(tile) }), {
    concurrency: MAX_WORKERS * 4,
  });
}

import { pointOf } from '../city/geometry';
import type { CityData } from '../city/model';
import { cityTiles, MAX_TILE_ZOOM, type Tile, tileAt, tileKey } from '../city/tile-grid';
import { packTiles } from '../city/tile-pack';
import { readPublished } from '../published/read-published';
import { drawInOrder, openTileSource, type TileSource, writeWhole } from './tile-source';

/** Leaves room under 8 MB for the pack's own index. */
const MAX_TILE_BYTES = 7_500_000;
/** Each one is a file to write at first launch. */
const MAX_TILES = 400;
/** The lowest zoom that shows every street and names the main ones. */
const STREETS_ZOOM = 14;
const SAMPLE_SIZE = 100;

/** The whole city down to its streets, then the closer tiles that hold the most places. */
function byWorth(tiles: readonly Tile[], { places }: CityData): Tile[] {
  const counts = new Map<string, number>();
  for (const place of places) {
    for (let z = STREETS_ZOOM + 1; z <= MAX_TILE_ZOOM; z++) {
      const key = tileKey(tileAt(pointOf(place), z));
      counts.set(key, (counts.get(key) ?? 0) + 1);
    }
  }
  const placesIn = (tile: Tile): number => counts.get(tileKey(tile)) ?? 0;
  return [
    ...tiles.filter((tile) => tile.z <= STREETS_ZOOM),
    ...tiles.filter((tile) => placesIn(tile) > 0).sort((a, b) => placesIn(b) - placesIn(a)),
  ];
}

async function estimateBytes(source: TileSource, tiles: readonly Tile[]): Promise<number> {
  const sample = tiles.filter((_, i) => i % Math.ceil(tiles.length / SAMPLE_SIZE) === 0);
  let bytes = 0;
  for await (const { png } of drawInOrder(source, sample)) {
    bytes += (png.length * tiles.length) / sample.length;
  }
  return Math.round(bytes);
}

async function packOverview(source: TileSource, city: CityData): Promise<Uint8Array> {
  const all = cityTiles(city.bounds.bbox);
  const tiles: Record<string, Uint8Array> = {};
  let bytes = 0;
  for await (const { tile, png } of drawInOrder(source, byWorth(all, city).slice(0, MAX_TILES))) {
    if (bytes + png.length > MAX_TILE_BYTES) break;
    tiles[tileKey(tile)] = png;
    bytes += png.length;
  }
  const rest = all.filter((tile) => !(tileKey(tile) in tiles));
  return packTiles({ tiles, fullSetBytes: bytes + (await estimateBytes(source, rest)) });
}

/** Writes the pack of tiles that ships inside the app. The disk cache makes a second run quick. */
export async function writeOverviewTiles(publishedDir: string, outFile: string): Promise<void> {
  const { manifest, city } = await readPublished(publishedDir);
  const source = await openTileSource(publishedDir, manifest.version);
  try {
    await writeWhole(outFile, await packOverview(source, city));
  } finally {
    await source.close();
  }
}

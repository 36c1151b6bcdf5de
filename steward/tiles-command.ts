import { join } from 'node:path';

import { Presets, SingleBar } from 'cli-progress';
import { Command } from 'commander';

import { cityTiles, MAX_TILE_ZOOM, MIN_TILE_ZOOM, tileKey } from '@modules/city/tile-grid';
import { TILES_FOLDER } from '@modules/published/file-names';
import { readPublished } from '@modules/published/read-published';
import { drawInOrder, openTileSource, writeWhole } from '@modules/tiles/tile-source';

async function writeTiles(publishedDir: string): Promise<void> {
  const { manifest, city } = await readPublished(publishedDir);
  const tiles = cityTiles(city.bounds.bbox);
  const folder = join(publishedDir, TILES_FOLDER);
  const source = await openTileSource(publishedDir, manifest.version);
  const bar = new SingleBar(
    { format: 'Drawing {bar} {value} of {total} tiles', noTTYOutput: true },
    Presets.shades_classic
  );
  let bytes = 0;
  bar.start(tiles.length, 0);
  try {
    for await (const { tile, png } of drawInOrder(source, tiles)) {
      await writeWhole(join(folder, `${tileKey(tile)}.png`), png);
      bytes += png.length;
      bar.increment();
    }
  } finally {
    bar.stop();
    await source.close();
  }
  console.log(`Wrote ${tiles.length} tiles, ${(bytes / 1e6).toFixed(1)} MB, to ${folder}.`);
}

export const tilesCommand = new Command('tiles')
  .description(`draw zooms ${MIN_TILE_ZOOM}–${MAX_TILE_ZOOM} of the map, for any static host`)
  .argument('<dir>', 'a folder that "steward build" wrote')
  .action(writeTiles);

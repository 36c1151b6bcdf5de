import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { drawTown } from './draw-town';
import { encodeOsmPbf } from './osm-pbf';
import { TOWN_PROFILE } from './town-profile';

/** Gives ten times Pokhara's places, wards and length of streets. */
export const TENFOLD_SCALE = 32;

const SOURCE_DATE = new Date('2026-01-15T00:00:00Z');

/**
 * Writes a city folder for `steward build`: `profile.json` and `sources/`. The bytes are the same
 * on every run. `scale` is the number of valleys, each as large as the practice town.
 */
export async function writePracticeTown(
  dir: string,
  { scale = 1 }: { readonly scale?: number } = {}
): Promise<void> {
  if (!Number.isInteger(scale) || scale < 1) {
    throw new RangeError(`The town's scale must be a whole number from 1 up, not ${scale}.`);
  }
  const extract = encodeOsmPbf(drawTown(scale), SOURCE_DATE);
  await mkdir(join(dir, 'sources'), { recursive: true });
  await writeFile(join(dir, 'sources', 'practice-town.osm.pbf'), extract);
  await writeFile(join(dir, 'profile.json'), `${JSON.stringify(TOWN_PROFILE, null, 2)}\n`);
}

import { existsSync } from 'node:fs';
import path from 'node:path';

import { readPublished } from '@modules/published/read-published';

import { type CityName, ensureCity } from '../dev/ensure-city';

export const SHARED_DIR = path.resolve(__dirname, '../../shared');
export const HAS_POKHARA = existsSync(path.join(SHARED_DIR, 'pokhara'));

// What the tests expect of Pokhara holds for these files, not for an extract dropped in for dev.
process.env.CITY_SOURCES = HAS_POKHARA ? path.join(SHARED_DIR, 'pokhara') : 'none';

/** A published city with its folders and contents. Tests share it, so they must not change it. */
export async function testCity(name: CityName) {
  const folders = await ensureCity(name);
  return { ...folders, ...(await readPublished(folders.publishedDir)) };
}

import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { ROOT, runScript } from '../scripts/processes';
import { cachedBuild } from './cached-build';
import { TENFOLD_SCALE, writePracticeTown } from './practice-town/write-town';

/** `tenfold` is the practice town grown to ten times Pokhara's size. */
export type CityName = 'practice-town' | 'pokhara' | 'monaco' | 'tenfold';

export interface CityFolders {
  readonly profileDir: string;
  readonly sourcesDir: string;
  readonly publishedDir: string;
}

function holdsSources(dir: string): boolean {
  return existsSync(dir) && readdirSync(dir).some((file) => /\.(pbf|geojson)$/i.test(file));
}

/** The first folder that holds Pokhara's sources, or null. `CITY_SOURCES=none` looks in none. */
export function findPokharaSources(): string | null {
  const named = process.env.CITY_SOURCES;
  if (named === 'none') return null;
  if (named && !holdsSources(named))
    throw new Error(`CITY_SOURCES names ${named}, which holds no .osm.pbf or .geojson file.`);
  if (named) return path.resolve(named);
  return (
    ['cities/pokhara/sources', '../shared/pokhara']
      .map((dir) => path.resolve(ROOT, dir))
      .find(holdsSources) ?? null
  );
}

async function inputsOf(name: CityName): Promise<Omit<CityFolders, 'publishedDir'>> {
  if (name === 'pokhara') {
    const sourcesDir = findPokharaSources();
    if (!sourcesDir) throw new Error('There are no sources for Pokhara.');
    return { profileDir: path.join(ROOT, 'cities/pokhara'), sourcesDir };
  }
  if (name === 'monaco') {
    return {
      profileDir: path.join(ROOT, 'cities/monaco'),
      sourcesDir: path.resolve(ROOT, '../shared/extracts'),
    };
  }
  const profileDir = await cachedBuild(
    `${name}-profile`,
    ['dev/practice-town', 'modules/city'],
    (dir) => writePracticeTown(dir, name === 'tenfold' ? { scale: TENFOLD_SCALE } : {})
  );
  return { profileDir, sourcesDir: path.join(profileDir, 'sources') };
}

/** Publishes a city with the steward's own command, unless nothing has changed since last time. */
export async function ensureCity(name: CityName): Promise<CityFolders> {
  const { profileDir, sourcesDir } = await inputsOf(name);
  const publishedDir = await cachedBuild(
    name,
    ['steward', 'modules', profileDir, sourcesDir],
    (dir) =>
      runScript('steward/main.ts', ['build', profileDir, '--sources', sourcesDir, '--out', dir])
  );
  return { profileDir, sourcesDir, publishedDir };
}

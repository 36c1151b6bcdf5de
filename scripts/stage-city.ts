import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { readPublished } from '@modules/published/read-published';
import { writeOverviewTiles } from '@modules/tiles/overview';

import { ROOT } from './processes';

export const RELEASE_CITY_DIR = path.join(ROOT, 'assets/city');

/** Puts a published city where an entry point imports it from. */
export async function stageCity(publishedDir: string, assetDir: string): Promise<void> {
  const { manifest, city } = await readPublished(publishedDir);
  console.log(
    `Bundling ${city.profile.name.en}, dataset ${manifest.version}, and its overview map.`
  );
  await mkdir(assetDir, { recursive: true });
  await copyFile(path.join(publishedDir, manifest.url), path.join(assetDir, 'dataset.db'));
  await writeOverviewTiles(publishedDir, path.join(assetDir, 'overview.tiles'));
  await writeFile(
    path.join(assetDir, 'city.json'),
    JSON.stringify({ manifest, profile: city.profile })
  );
}

/** A release bundles the city that DATA_DIR names, and never picks one by itself. */
export async function stageReleaseCity(): Promise<void> {
  const dataDir = process.env.DATA_DIR;
  if (!dataDir) {
    throw new Error(
      'Set DATA_DIR to the published folder to bundle. "npm run steward -- build" makes one.'
    );
  }
  await stageCity(path.resolve(dataDir), RELEASE_CITY_DIR);
}

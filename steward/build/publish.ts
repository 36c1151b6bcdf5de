import { chmod, mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { FORMAT_VERSION, MAX_DATASET_BYTES } from '@modules/city/dataset-version';
import type { Manifest } from '@modules/city/manifest';
import type { CityData } from '@modules/city/model';
import { basemapFile, datasetFile, MANIFEST_FILE } from '@modules/published/file-names';
import { sha256Of } from '@modules/published/read-published';

import { writeDataset } from './write-dataset';

export interface Release {
  readonly city: CityData;
  readonly streetGraph: Uint8Array;
  readonly basemap: Uint8Array;
}

const VERSIONED_FILE = /^(?:dataset|basemap)-([\d.]+)\.(?:db|bin)$/;

/** The version before stays, for phones that are in the middle of downloading it. */
async function removeOldVersions(dir: string, kept: readonly (string | null)[]): Promise<void> {
  for (const file of await readdir(dir)) {
    const version = VERSIONED_FILE.exec(file)?.[1];
    if (version && !kept.includes(version)) await rm(join(dir, file));
  }
}

/** Writes the files aside and moves them in, the manifest last, so a release is whole or absent. */
export async function publish(
  dir: string,
  { city, streetGraph, basemap }: Release,
  previousVersion: string | null
): Promise<Manifest> {
  const { version, publishedAt, placeCount } = city.meta;
  const url = datasetFile(version);
  await mkdir(dir, { recursive: true });
  const draft = await mkdtemp(join(dir, '.draft-'));
  try {
    writeDataset(join(draft, url), city, streetGraph);
    // SQLite makes a file that only its owner can read, and a web server is often another user.
    await chmod(join(draft, url), 0o644);
    const dataset = await readFile(join(draft, url));
    if (dataset.length > MAX_DATASET_BYTES) {
      throw new Error(`The dataset is over the ${MAX_DATASET_BYTES / 1e6} MB that phones accept.`);
    }
    const manifest: Manifest = {
      version,
      publishedAt,
      placeCount,
      url,
      sha256: sha256Of(dataset),
      bytes: dataset.length,
      formatVersion: FORMAT_VERSION,
    };
    await writeFile(join(draft, basemapFile(version)), basemap);
    await writeFile(join(draft, MANIFEST_FILE), `${JSON.stringify(manifest, null, 2)}\n`);
    for (const file of [url, basemapFile(version), MANIFEST_FILE])
      await rename(join(draft, file), join(dir, file));
    await removeOldVersions(dir, [version, previousVersion]);
    return manifest;
  } finally {
    await rm(draft, { recursive: true });
  }
}

import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import { type Query, readCityData, readStreetGraph } from '../city/dataset-reader';
import { FORMAT_VERSION } from '../city/dataset-version';
import { type Manifest, MAX_MANIFEST_CHARS, readManifest } from '../city/manifest';
import type { CityData } from '../city/model';
import { MANIFEST_FILE } from './file-names';

export interface Published {
  readonly manifest: Manifest;
  readonly city: CityData;
  readonly streetGraph: Uint8Array;
}

export function sha256Of(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export async function readPublishedManifest(dir: string): Promise<Manifest> {
  const path = join(dir, MANIFEST_FILE);
  if (!existsSync(path)) {
    throw new Error(`${dir} has no ${MANIFEST_FILE}. Give a folder that "steward build" wrote.`);
  }
  if ((await stat(path)).size > MAX_MANIFEST_CHARS) {
    throw new Error(`${path} is over the limit of ${MAX_MANIFEST_CHARS} bytes.`);
  }
  try {
    return readManifest(await readFile(path, 'utf8'));
  } catch (cause) {
    throw new Error(`${path}: ${(cause as Error).message}`, { cause });
  }
}

// This SQLite locks a file, even to read it, by making a folder beside it. Reading a private copy
// lets several programs read at once, and lets the published folder be read-only.
async function readDataset(path: string): Promise<Omit<Published, 'manifest'>> {
  const scratch = await mkdtemp(join(tmpdir(), 'najik-'));
  let database: Database | undefined;
  try {
    await copyFile(path, join(scratch, 'dataset.db'));
    database = new Database(join(scratch, 'dataset.db'), { readOnly: true });
    const all = database.all.bind(database);
    const query: Query = async (sql) => all(sql);
    return { city: await readCityData(query), streetGraph: await readStreetGraph(query) };
  } finally {
    database?.close();
    await rm(scratch, { recursive: true });
  }
}

/** Reads the folder that `steward build` wrote, and checks the dataset against its manifest. */
export async function readPublished(dir: string): Promise<Published> {
  const manifest = await readPublishedManifest(dir);
  const path = join(dir, manifest.url);
  if (manifest.formatVersion !== FORMAT_VERSION) {
    throw new Error(
      `${path} has format ${manifest.formatVersion}, and this Najik reads format ${FORMAT_VERSION}.`
    );
  }
  if (!existsSync(path)) throw new Error(`${path} is missing, though the manifest names it.`);
  const hasSize = (await stat(path)).size === manifest.bytes;
  if (!hasSize || sha256Of(await readFile(path)) !== manifest.sha256) {
    throw new Error(`${path} is damaged: it does not match the manifest's size and checksum.`);
  }
  return { manifest, ...(await readDataset(path)) };
}

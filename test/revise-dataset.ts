import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { nextVersion } from '@modules/city/dataset-version';
import type { Manifest } from '@modules/city/manifest';
import { datasetFile, MANIFEST_FILE } from '@modules/published/file-names';
import { Database } from 'node-sqlite3-wasm';

export interface Dataset {
  manifest: Manifest;
  bytes: Uint8Array<ArrayBuffer>;
}

export function datasetIn(publishedDir: string): Dataset {
  const manifest = JSON.parse(readFileSync(join(publishedDir, MANIFEST_FILE), 'utf8'));
  return { manifest, bytes: new Uint8Array(readFileSync(join(publishedDir, manifest.url))) };
}

/** Other bytes, under a manifest whose size and checksum agree with them. */
export function withBytes({ manifest }: Dataset, bytes: Uint8Array<ArrayBuffer>): Dataset {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return { manifest: { ...manifest, sha256, bytes: bytes.length }, bytes };
}

/** The next version of a dataset, changed by SQL: far quicker than a build. */
export function reviseDataset(dataset: Dataset, sql = ''): Dataset {
  const folder = mkdtempSync(join(tmpdir(), 'najik-'));
  const file = join(folder, 'dataset.db');
  writeFileSync(file, dataset.bytes);
  const database = new Database(file);
  database.exec(sql);
  const version = nextVersion(new Date(0), dataset.manifest.version);
  const placeCount = Number(database.get('SELECT count(*) AS count FROM places')!.count);
  database.run('UPDATE dataset_meta SET version = ?, placeCount = ?', [version, placeCount]);
  database.close();
  const bytes = new Uint8Array(readFileSync(file));
  rmSync(folder, { recursive: true });
  const manifest = { ...dataset.manifest, version, placeCount, url: datasetFile(version) };
  return withBytes({ manifest, bytes }, bytes);
}

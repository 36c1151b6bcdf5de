import { readCityData, readDatasetHeader } from '@modules/city/dataset-reader';
import { DATASET_SCHEMA, DATASET_TABLES } from '@modules/city/dataset-schema';
import { FORMAT_VERSION } from '@modules/city/dataset-version';
import { type Edits, settleEdits } from '@modules/city/edits';
import type { Manifest } from '@modules/city/manifest';
import type { CityData } from '@modules/city/model';

import type { Database } from '@/services/databases';
import type { Services } from '@/services/services';

import { byId } from '../core/by-id';
import { blaming, UpdateError } from '../core/update-error';
import { readEdits, writeEdits } from './edit-table';

export const INCOMING_FILE = 'incoming.db';

export interface DatasetFile {
  readonly manifest: Manifest;
  readonly bytes: Uint8Array<ArrayBuffer>;
}

export interface StoredCity {
  readonly data: CityData;
  readonly edits: Edits;
}

// The tables are made anew, so that a release with another dataset format needs no migration.
const REPLACE_SQL = [
  ...DATASET_TABLES.map((table) => `DROP TABLE IF EXISTS main.${table};`),
  DATASET_SCHEMA,
  ...DATASET_TABLES.map((table) => `INSERT INTO main.${table} SELECT * FROM incoming.${table};`),
  'DELETE FROM installed_dataset;',
].join('\n');

function check<T>(what: string, found: T, expected: T): void {
  if (found !== expected) {
    throw new UpdateError('damaged', `The dataset's ${what} is ${found}, not ${expected}.`);
  }
}

async function readChecked(file: Database, manifest: Manifest, cityId: string): Promise<CityData> {
  const header = await readDatasetHeader(file.query);
  check('format', header.formatVersion, FORMAT_VERSION);
  check('city', header.cityId, cityId);
  check('version', header.version, manifest.version);
  check('place count', header.placeCount, manifest.placeCount);
  return readCityData(file.query);
}

/**
 * Checks a dataset in a temporary file, then swaps it in and settles the edits in one transaction.
 * A failure or a kill before that commits leaves the database as it was.
 */
export function installDataset(
  { databases, sha256, bundledCity }: Services,
  database: Database,
  { manifest, bytes }: DatasetFile
): Promise<StoredCity> {
  const cityId = bundledCity.profile.id;

  async function stageAndSwap(): Promise<StoredCity> {
    await databases.write(INCOMING_FILE, bytes);
    const incoming = await databases.open(INCOMING_FILE);
    const data = await blaming('damaged', () => readChecked(incoming, manifest, cityId)).finally(
      incoming.close
    );
    const before = await readEdits(database);
    const edits = settleEdits(before, byId(data.places));

    await database.query('ATTACH ? AS incoming', [incoming.path]);
    await database
      .transaction(async () => {
        await database.exec(REPLACE_SQL);
        await database.query('INSERT INTO installed_dataset VALUES (?, ?)', [
          cityId,
          FORMAT_VERSION,
        ]);
        await writeEdits(database, before, edits);
      })
      .finally(() => database.exec('DETACH incoming'));
    return { data, edits };
  }

  return blaming('storage', async () => {
    check('size', bytes.length, manifest.bytes);
    check('checksum', await sha256(bytes), manifest.sha256);
    // An update that was killed leaves its file behind.
    await databases.remove(INCOMING_FILE);
    return stageAndSwap().finally(() => databases.remove(INCOMING_FILE));
  });
}

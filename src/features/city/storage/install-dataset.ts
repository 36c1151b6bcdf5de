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
import { inTransaction } from './transaction';

const INCOMING_FILE = 'incoming.db';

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

interface CheckedDataset {
  readonly data: CityData;
  /** The query that `data` was read with. */
  readonly citySql: string;
}

function check<T>(what: string, found: T, expected: T): void {
  if (found !== expected) {
    throw new UpdateError('damaged', `The dataset's ${what} is ${found}, not ${expected}.`);
  }
}

async function readChecked(
  file: Database,
  manifest: Manifest,
  cityId: string
): Promise<CheckedDataset> {
  const header = await readDatasetHeader(file.query);
  check('format', header.formatVersion, FORMAT_VERSION);
  check('city', header.cityId, cityId);
  check('version', header.version, manifest.version);
  check('place count', header.placeCount, manifest.placeCount);
  let citySql = '';
  const data = await readCityData((sql) => {
    citySql = sql;
    return file.query(sql);
  });
  return { data, citySql };
}

/**
 * Checks a dataset in a temporary file, then swaps it in and settles the edits in one transaction.
 * A failure or a kill before that commits leaves the database as it was.
 */
export function installDataset(
  { databases, sha256, bundledCity }: Services,
  reader: Database,
  { manifest, bytes }: DatasetFile
): Promise<StoredCity> {
  const cityId = bundledCity.profile.id;

  async function stageAndSwap(): Promise<StoredCity> {
    await databases.write(INCOMING_FILE, bytes);
    const incoming = await databases.open(INCOMING_FILE);
    const { data, citySql } = await blaming('damaged', () =>
      readChecked(incoming, manifest, cityId)
    ).finally(incoming.close);
    const before = await readEdits(reader);
    const edits = settleEdits(before, byId(data.places));

    await inTransaction(databases, async (database) => {
      await database.query('ATTACH ? AS incoming', [incoming.path]);
      await database.exec(REPLACE_SQL);
      // Packing the city is most of SQLite's work at launch, so it is done here, once.
      await database.exec(
        `DROP TABLE IF EXISTS main.packed_city; CREATE TABLE packed_city AS ${citySql}`
      );
      await database.query('INSERT INTO installed_dataset VALUES (?, ?, ?)', [
        cityId,
        FORMAT_VERSION,
        citySql,
      ]);
      await writeEdits(database, before, edits);
    });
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

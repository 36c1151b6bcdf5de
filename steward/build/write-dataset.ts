import { DATASET_SCHEMA, DATASET_TABLES, type DatasetTable } from '@modules/city/dataset-schema';
import { FORMAT_VERSION } from '@modules/city/dataset-version';
import type { CityData } from '@modules/city/model';
import { Database, type JSValue } from 'node-sqlite3-wasm';

function columnValue(value: unknown): JSValue {
  const isJson = typeof value === 'object' && value !== null && !(value instanceof Uint8Array);
  return isJson ? JSON.stringify(value) : (value as JSValue);
}

function insertRows(database: Database, table: DatasetTable, rows: readonly object[]): void {
  const columns = database.all(`PRAGMA table_info(${table})`).map(({ name }) => name as string);
  const insert = database.prepare(`INSERT INTO ${table} VALUES (${columns.map(() => '?').join()})`);
  try {
    for (const row of rows)
      insert.run(columns.map((column) => columnValue(Reflect.get(row, column))));
  } finally {
    insert.finalize();
  }
}

/** Writes a new SQLite file. */
export function writeDataset(path: string, city: CityData, streetGraph: Uint8Array): void {
  const rows: Record<DatasetTable, readonly object[]> = {
    dataset_meta: [{ ...city.meta, formatVersion: FORMAT_VERSION, profile: city.profile }],
    city_bounds: [city.bounds],
    wards: city.wards,
    localities: city.localities,
    places: city.places,
    street_graph: [{ bytes: streetGraph }],
  };
  const database = new Database(path);
  try {
    // A browser copies the dataset page by page at first launch, which is slow with small pages.
    database.exec(`PRAGMA page_size = 32768; BEGIN; ${DATASET_SCHEMA}`);
    for (const table of DATASET_TABLES) insertRows(database, table, rows[table]);
    database.exec('COMMIT');
  } finally {
    database.close();
  }
}

import type { Database, DatabaseService } from '@/services/databases';

import { inTransaction } from './transaction';

/**
 * The app's own tables. Step N takes a database from schema version N to N + 1: add a step, and
 * never change one that has shipped. The dataset's tables need none, as an install rebuilds them.
 */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE installed_dataset (
     cityId TEXT NOT NULL,
     formatVersion INTEGER NOT NULL,
     citySql TEXT NOT NULL
   );
   CREATE TABLE local_edits (
     position INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     placeId TEXT NOT NULL,
     field TEXT NOT NULL,
     oldValue TEXT NOT NULL,
     newValue TEXT NOT NULL,
     createdAt TEXT NOT NULL,
     status TEXT NOT NULL,
     datasetVersion TEXT NOT NULL,
     place TEXT NOT NULL
   );`,
];

export async function migrate(
  databases: DatabaseService,
  reader: Database,
  steps: readonly string[]
): Promise<void> {
  const [row] = await reader.query('PRAGMA user_version');
  const version = Number(row.user_version);
  if (version === steps.length) return;
  if (version > steps.length) {
    throw new Error('A newer version of Najik saved this data. Update the app to open it.');
  }
  await inTransaction(databases, async (database) => {
    for (const step of steps.slice(version)) await database.exec(step);
    await database.exec(`PRAGMA user_version = ${steps.length}`);
  });
}

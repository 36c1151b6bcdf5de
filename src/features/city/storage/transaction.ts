import type { Database, DatabaseService } from '@/services/databases';

export const DATABASE_FILE = 'najik.db';

// The dataset is read and written whole, and in a browser each page is a slow call. A file takes
// its page size from its first write.
const BEGIN_SQL = 'PRAGMA page_size = 65536; BEGIN';

/** Each write has a connection of its own, so that one that fails cannot spoil the next. */
export async function inTransaction(
  databases: DatabaseService,
  work: (database: Database) => Promise<void>
): Promise<void> {
  const database = await databases.open(DATABASE_FILE);
  try {
    await database.exec(BEGIN_SQL);
    await work(database);
    await database.exec('COMMIT');
  } catch (error) {
    await database.abandon();
    throw error;
  }
  await database.close();
}

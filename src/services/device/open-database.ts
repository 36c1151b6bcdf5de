import type { Row } from '@modules/city/dataset-reader';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '../databases';

export async function openDatabase(name: string): Promise<Database> {
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  return {
    path: database.databasePath,
    exec: (sql) => database.execAsync(sql),
    query: (sql, values = []) => database.getAllAsync<Row>(sql, values),
    close: () => database.closeAsync(),
    abandon: () => database.closeAsync(),
  };
}

import { createHash } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Database as Sqlite } from 'node-sqlite3-wasm';

import type { Database, DatabaseService } from '@/services/databases';

const folders: string[] = [];

afterAll(() => {
  for (const folder of folders) rmSync(folder, { recursive: true, force: true });
});

/** An empty folder that goes when the test file ends. */
export function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'najik-'));
  folders.push(folder);
  return folder;
}

/** Is called before each statement. */
type OnSql = (sql: string, sqlite: Sqlite) => void;

function connect(path: string, onSql?: OnSql): Database {
  const sqlite = new Sqlite(path);
  return {
    path,
    async exec(sql) {
      onSql?.(sql, sqlite);
      sqlite.exec(sql);
    },
    async query(sql, values) {
      onSql?.(sql, sqlite);
      return sqlite.all(sql, values);
    },
    abandon: async () => sqlite.close(),
    close: async () => sqlite.close(),
  };
}

/** Real SQLite files in a folder. The same folder a second time is the app started again. */
export function createDatabases(folder = temporaryFolder(), onSql?: OnSql): DatabaseService {
  return {
    claim: async () => {},
    open: async (name) => connect(join(folder, name), onSql),
    write: async (name, bytes) => writeFileSync(join(folder, name), bytes, { flag: 'wx' }),
    remove: async (name) => rmSync(join(folder, name), { force: true }),
    restart: null,
  };
}

export async function sha256(bytes: Uint8Array): Promise<string> {
  return createHash('sha256').update(bytes).digest('hex');
}

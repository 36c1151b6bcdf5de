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

function connect(path: string): Database {
  const sqlite = new Sqlite(path);
  return {
    path,
    exec: async (sql) => sqlite.exec(sql),
    query: async (sql, values) => sqlite.all(sql, values),
    async transaction(work) {
      sqlite.exec('BEGIN');
      try {
        await work();
        sqlite.exec('COMMIT');
      } finally {
        if (sqlite.inTransaction) sqlite.exec('ROLLBACK');
      }
    },
    close: async () => sqlite.close(),
  };
}

/** Real SQLite files in a folder. The same folder a second time is the app started again. */
export function createDatabases(folder = temporaryFolder()): DatabaseService {
  return {
    claim: async () => {},
    open: async (name) => connect(join(folder, name)),
    write: async (name, bytes) => writeFileSync(join(folder, name), bytes, { flag: 'wx' }),
    remove: async (name) => rmSync(join(folder, name), { force: true }),
    restart: null,
  };
}

export async function sha256(bytes: Uint8Array): Promise<string> {
  return createHash('sha256').update(bytes).digest('hex');
}

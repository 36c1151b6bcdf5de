import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';

import type { Database, DatabaseService } from '../databases';
import { openDatabase } from './open-database';

const LOCK = 'najik.databases';
const RELOADED = 'najik.reloaded';

/** Chromium lets the busy worker of a closed tab run on for two seconds. */
const WORKER_EXIT_MS = 2500;

/** A closed tab frees the lock before its worker frees the files, so one failure earns a reload. */
async function openOrReload(name: string): Promise<Database> {
  try {
    const database = await openDatabase(name);
    sessionStorage.removeItem(RELOADED);
    return database;
  } catch (error) {
    const filesHeld = String(error).includes('NoModificationAllowedError');
    if (!filesHeld || sessionStorage.getItem(RELOADED)) throw error;
    sessionStorage.setItem(RELOADED, 'yes');
    return new Promise(() => setTimeout(() => window.location.reload(), WORKER_EXIT_MS));
  }
}

export const databases: DatabaseService = {
  // SQLite's worker stays broken once it has met files that another tab holds, so it must not
  // start before the lock is ours. The browser frees the lock when the tab closes.
  claim: (onWait) =>
    new Promise((resolve, reject) => {
      const hold = (): Promise<never> => {
        resolve();
        return new Promise(() => {});
      };
      navigator.locks
        .request(LOCK, { ifAvailable: true }, (lock) => {
          if (lock) return hold();
          onWait();
          return navigator.locks.request(LOCK, hold);
        })
        .catch(reject);
      // Without this, a browser that runs short of space may delete the edits.
      void navigator.storage.persist();
    }),

  // On a full disk the browser throws straight through SQLite, which leaves the connection half
  // way through a write: to roll back or close it then is unsafe. So it is left as a kill would
  // leave it. Files have no locks here, and the next connection undoes the write from the journal.
  open: async (name) => ({ ...(await openOrReload(name)), abandon: async () => {} }),

  async write(name, bytes) {
    const sourceDatabase = await deserializeDatabaseAsync(bytes);
    const destDatabase = await openDatabaseAsync(name, { useNewConnection: true });
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
    await destDatabase.closeAsync();
    await sourceDatabase.closeAsync();
  },

  async remove(name) {
    await deleteDatabaseAsync(name);
    // A write that was cut short leaves its journal, in one of only six file slots.
    await deleteDatabaseAsync(`${name}-journal`);
  },

  restart: () => window.location.reload(),
};

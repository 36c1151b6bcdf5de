import { File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import type { DatabaseService } from '../databases';
import { openDatabase } from './open-database';

const SLICE_BYTES = 512 * 1024;

/** expo-sqlite gives a bare path, and expo-file-system takes only URIs. */
function fileOf(name: string): File {
  return new File(`file://${encodeURI(defaultDatabaseDirectory)}`, name);
}

export const databases: DatabaseService = {
  // A phone runs one copy of an app.
  claim: () => Promise.resolve(),
  open: openDatabase,

  async write(name, bytes) {
    const file = fileOf(name);
    file.create({ intermediates: true });
    // A handle throws when the disk is full. On iOS, `file.write` with `append` would crash.
    const handle = file.open();
    try {
      for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
        // Writing blocks the JavaScript thread, so taps get a turn between slices.
        handle.writeBytes(bytes.slice(start, start + SLICE_BYTES));
        await new Promise((resolve) => setTimeout(resolve));
      }
    } finally {
      handle.close();
    }
  },

  async remove(name) {
    const file = fileOf(name);
    if (file.exists) file.delete();
  },

  restart: null,
};

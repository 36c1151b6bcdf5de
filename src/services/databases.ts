import type { Row } from '@modules/city/dataset-reader';

export type SqlValue = string | number | null;

/** One connection to one SQLite file. */
export interface Database {
  /** What `ATTACH` takes to reach this file from another connection. */
  readonly path: string;
  /** Runs any number of statements. */
  readonly exec: (sql: string) => Promise<void>;
  /** Runs one statement. */
  readonly query: (sql: string, values?: SqlValue[]) => Promise<readonly Row[]>;
  readonly close: () => Promise<void>;
  /** Gives the connection up after a failed write. Its open transaction never commits. */
  readonly abandon: () => Promise<void>;
}

export interface DatabaseService {
  /** Resolves once no other copy of the app holds the files. Calls `onWait` if one does. */
  claim(onWait: () => void): Promise<void>;
  /** A new connection each time. Creates the file if there is none. */
  open(name: string): Promise<Database>;
  /** Saves the bytes of a SQLite file under a name that is not in use. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing if there is no such file. */
  remove(name: string): Promise<void>;
  /** Set where SQLite cannot recover from a failed start until the app itself starts again. */
  readonly restart: (() => void) | null;
}

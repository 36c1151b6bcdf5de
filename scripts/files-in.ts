import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

/** Every file at or below a path, in name order. */
export async function filesIn(start: string): Promise<string[]> {
  if ((await stat(start)).isFile()) return [start];
  const entries = await readdir(start, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => !entry.isDirectory())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

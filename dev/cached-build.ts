import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { lock } from 'proper-lockfile';

import { filesIn } from '../scripts/files-in';
import { ROOT } from '../scripts/processes';

const CACHE_DIR = path.join(ROOT, 'dist/dev');

/** A country's extract is too large to read at every start, so its size and date stand for it. */
const READ_UP_TO_BYTES = 10_000_000;

async function fingerprint(inputs: readonly string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const input of inputs) {
    for (const file of await filesIn(path.resolve(ROOT, input))) {
      if (file.includes('__tests__')) continue;
      const { size, mtimeMs } = await stat(file);
      hash.update(path.basename(file));
      hash.update(size > READ_UP_TO_BYTES ? `${size} ${mtimeMs}` : await readFile(file));
    }
  }
  return hash.digest('hex');
}

/** Runs the work while no other process runs work of the same name. Test workers share builds. */
export async function exclusively<T>(name: string, work: () => Promise<T>): Promise<T> {
  await mkdir(CACHE_DIR, { recursive: true });
  const release = await lock(path.join(CACHE_DIR, name), {
    realpath: false,
    stale: 60_000,
    retries: { retries: 6000, factor: 1, minTimeout: 200 },
  });
  try {
    return await work();
  } finally {
    await release();
  }
}

/** Returns a folder under dist/dev, which is built again only when its inputs have changed. */
export function cachedBuild(
  name: string,
  inputs: readonly string[],
  build: (dir: string) => Promise<void>
): Promise<string> {
  const dir = path.join(CACHE_DIR, name);
  const stampFile = `${dir}.stamp`;
  return exclusively(name, async () => {
    const stamp = await fingerprint(inputs);
    if (existsSync(dir) && existsSync(stampFile) && (await readFile(stampFile, 'utf8')) === stamp)
      return dir;
    await rm(stampFile, { force: true });
    await rm(dir, { recursive: true, force: true });
    await build(dir);
    await writeFile(stampFile, stamp);
    return dir;
  });
}

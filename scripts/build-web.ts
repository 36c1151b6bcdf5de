import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { generateSW } from 'workbox-build';

import { filesIn } from './files-in';
import { ROOT, runMain } from './processes';
import { exportRelease } from './release-export';
import { RELEASE_CITY_DIR } from './stage-city';

const COMPRESSIBLE = /\.(js|css|html|wasm|ttf|db)$/;

async function writeServiceWorker(dir: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: dir,
    globPatterns: ['**/*'],
    // The app unpacks the overview tiles into its own cache. Workbox's default would also leave
    // out the fonts and SQLite, whose paths hold "node_modules".
    globIgnores: ['**/*.tiles', 'metadata.json'],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(route\b|tiles\/|manifest\.json|dataset-)/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
    swDest: path.join(dir, 'service-worker.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

/** The server sends these copies to browsers that accept them. */
async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const brotli = await promisify(brotliCompress)(bytes, {
    params: { [constants.BROTLI_PARAM_QUALITY]: 9 },
  });
  await writeFile(`${file}.br`, brotli);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

runMain(async () => {
  const { values } = parseArgs({ options: { out: { type: 'string', default: 'dist/web' } } });
  const outDir = path.resolve(ROOT, values.out);
  // Gradle and Xcode bundle whichever city is staged, and the tests build the practice town.
  await exportRelease(['web'], outDir).finally(() =>
    rm(RELEASE_CITY_DIR, { recursive: true, force: true })
  );
  await writeServiceWorker(outDir);
  await Promise.all(
    (await filesIn(outDir)).filter((file) => COMPRESSIBLE.test(file)).map(compress)
  );
});

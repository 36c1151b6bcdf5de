import path from 'node:path';

import { runScript } from '../scripts/processes';
import { cachedBuild, exclusively } from './cached-build';

const APP_SOURCES = [
  'src',
  'modules',
  'public',
  'scripts',
  'index.tsx',
  'app.config.ts',
  'package-lock.json',
];

/** The production web app for a published city, built again only after a change. */
export function ensureWebBuild(publishedDir: string): Promise<string> {
  const inputs = [...APP_SOURCES, path.join(publishedDir, 'manifest.json')];
  return cachedBuild(`${path.basename(publishedDir)}-web`, inputs, (dir) =>
    // Every build stages its city in the same folder.
    exclusively('staging', () =>
      runScript('scripts/build-web.ts', ['--out', dir], {
        DATA_DIR: publishedDir,
        EXPO_PUBLIC_BACKEND_URL: '',
        EXPO_PUBLIC_TILE_URL: '',
      })
    )
  );
}

import { readFile, rm } from 'node:fs/promises';

import { filesIn } from './files-in';
import { runExpo } from './processes';
import { stageReleaseCity } from './stage-city';
import { unshippableSources } from './unshippable-sources';

/** Exports a release, and fails if its source maps show that dev or test code went into it. */
export async function exportRelease(
  platforms: readonly string[],
  outDir: string,
  flags: readonly string[] = []
): Promise<void> {
  await stageReleaseCity();
  await runExpo([
    'export',
    ...platforms.flatMap((name) => ['--platform', name]),
    '--output-dir',
    outDir,
    '--source-maps',
    'external',
    ...flags,
  ]);

  const maps = (await filesIn(outDir)).filter((file) => file.endsWith('.map'));
  if (maps.length === 0) throw new Error('The export has no source maps to check.');
  const sources: string[] = [];
  for (const map of maps) {
    sources.push(...JSON.parse(await readFile(map, 'utf8')).sources);
    await rm(map);
  }
  const strays = unshippableSources(sources);
  if (strays.length > 0)
    throw new Error(`Dev or test code is in the release: ${strays.join(', ')}`);
  console.log(`None of the ${sources.length} bundled modules is from dev/ or test/.`);
}

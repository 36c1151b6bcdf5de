import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { Platform } from 'react-native';

import { temporaryFolder } from '../../../../test/app/databases';
import { hostOf } from '../../../../test/app/dataset-host';
import { launch, relaunch, shipping } from '../../../../test/app/launch';
import { CITY_FACTS } from '../../../../test/city-facts';
import { datasetIn } from '../../../../test/revise-dataset';

const SOURCES = resolve('../shared/pokhara');
const POLICE_FILE = 'police-2023-06-17.geojson';
const BUILDS_MS = 600_000;

// The two builds are slow, and nothing here differs by platform.
const once = existsSync(SOURCES) && Platform.OS === 'ios' ? it : it.skip;

once(
  'keeps edits when Pokhara gains the 2023 police file',
  async () => {
    const [sourcesDir, outDir] = [temporaryFolder(), temporaryFolder()];
    const publishWith = (files: string[]) => {
      for (const file of files) symlinkSync(join(SOURCES, file), join(sourcesDir, file));
      const build = ['build', 'cities/pokhara', '--sources', sourcesDir, '--out', outDir];
      execFileSync(process.execPath, ['--import', 'tsx', 'steward/main.ts', ...build], {
        stdio: 'pipe',
      });
      return datasetIn(outDir);
    };
    const older = publishWith(readdirSync(SOURCES).filter((file) => file !== POLICE_FILE));
    const newer = publishWith([POLICE_FILE]);

    const { hospitalId, sparePhone } = CITY_FACTS.pokhara;
    const phone = await launch({ ...shipping(older, 'pokhara'), fetch: hostOf(newer) });
    const posts = phone.shown().city.places.filter(({ subtype }) => subtype === 'police');
    await phone.save(hospitalId, { phones: [sparePhone] });
    for (const { id } of posts) await phone.save(id, { note: 'Staffed at night' });
    const { edits } = phone.shown();
    expect(posts.length).toBeGreaterThan(10);

    const added = newer.manifest.placeCount - older.manifest.placeCount;
    expect(added).toBeGreaterThan(0);
    expect(await phone.update()).toMatchObject({ summary: { places: { added, removed: 0 } } });

    const { city, edits: kept } = (await relaunch(phone)).shown();
    expect(city.meta.version).toBe(newer.manifest.version);
    expect(kept).toEqual(edits);
    expect(city.placeById.get(hospitalId)?.phones).toEqual([sparePhone]);
    for (const { id } of posts) expect(city.placeById.get(id)?.note).toBe('Staffed at night');
  },
  BUILDS_MS
);

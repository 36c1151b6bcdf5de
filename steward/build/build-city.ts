import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { nextVersion } from '@modules/city/dataset-version';
import type { Manifest } from '@modules/city/manifest';
import type { CityData } from '@modules/city/model';
import { MANIFEST_FILE } from '@modules/published/file-names';
import { readPublished } from '@modules/published/read-published';
import { buildStreetGraph } from '@modules/routing/build-graph';
import { packBasemap } from '@modules/tiles/basemap';

import { readProfile } from '../read-profile';
import { assignWards, importCity } from './import-city';
import { publish } from './publish';

export interface BuildOptions {
  readonly cityDir: string;
  readonly sourcesDir?: string;
  readonly outDir?: string;
}

export async function buildCity({ cityDir, sourcesDir, outDir }: BuildOptions): Promise<Manifest> {
  const profile = await readProfile(cityDir);
  const dir = outDir ?? join('dist/published', profile.id);
  const previous = existsSync(join(dir, MANIFEST_FILE)) ? await readPublished(dir) : null;
  const previousVersion = previous?.manifest.version ?? null;
  const now = new Date();
  const version = nextVersion(now, previousVersion);

  const { streets, mapFeatures, sources, ...imported } = await importCity(
    sourcesDir ?? join(cityDir, 'sources'),
    profile,
    version
  );
  const places = assignWards(imported.places, imported.wards);
  const meta = { version, publishedAt: now.toISOString(), placeCount: places.length, sources };
  const city: CityData = { ...imported, places, profile, meta };
  return publish(
    dir,
    {
      city,
      streetGraph: buildStreetGraph(streets, profile),
      basemap: packBasemap(mapFeatures, city),
    },
    previousVersion
  );
}

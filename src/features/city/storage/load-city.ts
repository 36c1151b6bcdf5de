import { readCityData } from '@modules/city/dataset-reader';
import { compareVersions, FORMAT_VERSION } from '@modules/city/dataset-version';

import type { Database } from '@/services/databases';
import type { BundledCity, Services } from '@/services/services';

import { readEdits } from './edit-table';
import { installDataset, type StoredCity } from './install-dataset';
import { migrate, MIGRATIONS } from './migrations';

async function needsBundled(database: Database, bundled: BundledCity): Promise<boolean> {
  const [installed] = await database.query(
    'SELECT version FROM installed_dataset WHERE cityId = ? AND formatVersion = ?',
    [bundled.profile.id, FORMAT_VERSION]
  );
  return !installed || compareVersions(bundled.manifest.version, String(installed.version)) > 0;
}

/** Installs the bundled dataset first, unless the database holds this city in one as new. */
export async function loadCity(services: Services, database: Database): Promise<StoredCity> {
  const { bundledCity } = services;
  await migrate(database, MIGRATIONS);
  if (await needsBundled(database, bundledCity)) {
    const bytes = await services.readAsset(bundledCity.datasetAsset);
    return installDataset(services, database, { manifest: bundledCity.manifest, bytes });
  }
  const [data, edits] = await Promise.all([readCityData(database.query), readEdits(database)]);
  return { data, edits };
}

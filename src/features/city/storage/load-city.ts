import { readCityData } from '@modules/city/dataset-reader';
import { FORMAT_VERSION } from '@modules/city/dataset-version';

import type { Database } from '@/services/databases';
import type { Services } from '@/services/services';

import { readEdits } from './edit-table';
import { type DatasetFile, installDataset, type StoredCity } from './install-dataset';
import { migrate, MIGRATIONS } from './migrations';

export async function readBundled({ bundledCity, readAsset }: Services): Promise<DatasetFile> {
  return { manifest: bundledCity.manifest, bytes: await readAsset(bundledCity.datasetAsset) };
}

/** Installs the bundled dataset first, unless the database holds this city in this format. */
export async function loadCity(services: Services, database: Database): Promise<StoredCity> {
  await migrate(database, MIGRATIONS);
  const usable = await database.query(
    'SELECT 1 FROM installed_dataset WHERE cityId = ? AND formatVersion = ?',
    [services.bundledCity.profile.id, FORMAT_VERSION]
  );
  if (usable.length === 0) return installDataset(services, database, await readBundled(services));
  const [data, edits] = await Promise.all([readCityData(database.query), readEdits(database)]);
  return { data, edits };
}

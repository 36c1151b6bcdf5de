import { type Query, readCityData } from '@modules/city/dataset-reader';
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
export async function loadCity(services: Services, reader: Database): Promise<StoredCity> {
  await migrate(services.databases, reader, MIGRATIONS);
  const [installed] = await reader.query(
    'SELECT citySql FROM installed_dataset WHERE cityId = ? AND formatVersion = ?',
    [services.bundledCity.profile.id, FORMAT_VERSION]
  );
  if (!installed) return installDataset(services, reader, await readBundled(services));

  // The stored answer serves only the query that made it, which a later release may change.
  const packed: Query = (sql) =>
    reader.query(sql === installed.citySql ? 'SELECT * FROM packed_city' : sql);
  const [data, edits] = await Promise.all([readCityData(packed), readEdits(reader)]);
  return { data, edits };
}

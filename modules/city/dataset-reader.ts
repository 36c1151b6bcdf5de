import type { CityData, DatasetMeta, Place } from './model';

export type Row = Readonly<Record<string, unknown>>;

/** Runs one SELECT: `getAllAsync` in the app, `all` in Node. */
export type Query = (sql: string) => Promise<readonly Row[]>;

export interface DatasetHeader extends Pick<DatasetMeta, 'version' | 'placeCount'> {
  readonly formatVersion: number;
  readonly cityId: string;
}

const HEADER_SQL = `
SELECT json_object(
  'formatVersion', formatVersion, 'version', version, 'cityId', json_extract(profile, '$.id'),
  'placeCount', (SELECT count(*) FROM places)
) AS json FROM dataset_meta`;

// Handing rows over one by one is the slow part of SQLite in a browser, and this runs at every
// launch. So SQLite packs the whole city into one JSON text, with each place as a bare array.
const CITY_SQL = `
SELECT json_object(
  'meta', json_object(
    'version', version, 'publishedAt', publishedAt, 'placeCount', placeCount,
    'sources', json(sources)),
  'profile', json(profile),
  'bounds', (SELECT json_object('polygon', json(polygon), 'bbox', json(bbox)) FROM city_bounds),
  'wards', (SELECT json_group_array(json_object(
    'id', id, 'name', name, 'localName', localName, 'number', number, 'polygon', json(polygon),
    'labelPoint', json(labelPoint), 'localities', json(localities),
    'neighbourIds', json(neighbourIds))) FROM wards),
  'localities', (SELECT json_group_array(json_object(
    'name', name, 'localName', localName, 'lon', lon, 'lat', lat)) FROM localities),
  'places', (SELECT json_group_array(json_array(
    id, name, localName, json(otherNames), category, subtype, lat, lon, wardId, json(services),
    json(phones), json(unreadablePhones), openingHours, website, emergency, emergencyScope,
    lastVerified, source, note, operatorType, beds, address, speciality)) FROM places)
) AS json FROM dataset_meta`;

/** The columns of `places`, in the order that `CITY_SQL` lists them. */
type PackedPlace = readonly never[];
type PackedCity = Omit<CityData, 'places'> & { readonly places: readonly PackedPlace[] };

function unpackPlace(row: PackedPlace, datasetVersion: string): Place {
  return {
    id: row[0],
    name: row[1],
    localName: row[2],
    otherNames: row[3],
    category: row[4],
    subtype: row[5],
    lat: row[6],
    lon: row[7],
    wardId: row[8],
    services: row[9],
    phones: row[10],
    unreadablePhones: row[11],
    openingHours: row[12],
    website: row[13],
    emergency: row[14] === 1,
    emergencyScope: row[15],
    lastVerified: row[16],
    source: row[17],
    note: row[18],
    operatorType: row[19],
    beds: row[20],
    address: row[21],
    speciality: row[22],
    datasetVersion,
  };
}

async function onlyRow(query: Query, sql: string): Promise<Row> {
  const [row] = await query(sql);
  if (!row) throw new Error('The database holds no dataset.');
  return row;
}

async function queryJson<T>(query: Query, sql: string): Promise<T> {
  return JSON.parse((await onlyRow(query, sql)).json as string);
}

/** What to check a download against its manifest with. `placeCount` counts the rows. */
export function readDatasetHeader(query: Query): Promise<DatasetHeader> {
  return queryJson(query, HEADER_SQL);
}

export async function readCityData(query: Query): Promise<CityData> {
  const city = await queryJson<PackedCity>(query, CITY_SQL);
  return { ...city, places: city.places.map((row) => unpackPlace(row, city.meta.version)) };
}

export async function readStreetGraph(query: Query): Promise<Uint8Array> {
  return (await onlyRow(query, 'SELECT bytes FROM street_graph')).bytes as Uint8Array;
}

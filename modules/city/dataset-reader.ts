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
// launch. So SQLite packs the whole city into one row of JSON, with each place as a bare array.
const CITY_SQL = `
SELECT
  json_object(
    'version', version, 'publishedAt', publishedAt, 'placeCount', placeCount,
    'sources', json(sources)) AS meta,
  profile,
  (SELECT json_object('polygon', json(polygon), 'bbox', json(bbox)) FROM city_bounds) AS bounds,
  (SELECT json_group_array(json_object(
    'id', id, 'name', name, 'localName', localName, 'number', number, 'polygon', json(polygon),
    'labelPoint', json(labelPoint), 'localities', json(localities),
    'neighbourIds', json(neighbourIds))) FROM wards) AS wards,
  (SELECT json_group_array(json_object(
    'name', name, 'localName', localName, 'lon', lon, 'lat', lat)) FROM localities) AS localities,
  (SELECT json_group_array(json_array(
    id, name, localName, json(otherNames), category, subtype, lat, lon, wardId, json(services),
    json(phones), json(unreadablePhones), openingHours, website, emergency, emergencyScope,
    lastVerified, source, note, operatorType, beds, address, speciality)) FROM places) AS places
FROM dataset_meta`;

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

/** What to check a download against its manifest with. `placeCount` counts the rows. */
export async function readDatasetHeader(query: Query): Promise<DatasetHeader> {
  return JSON.parse((await onlyRow(query, HEADER_SQL)).json as string);
}

export async function readCityData(query: Query): Promise<CityData> {
  const columns = Object.entries(await onlyRow(query, CITY_SQL));
  const city = Object.fromEntries(
    columns.map(([name, json]) => [name, JSON.parse(json as string)])
  ) as PackedCity;
  return { ...city, places: city.places.map((row) => unpackPlace(row, city.meta.version)) };
}

export async function readStreetGraph(query: Query): Promise<Uint8Array> {
  return (await onlyRow(query, 'SELECT bytes FROM street_graph')).bytes as Uint8Array;
}

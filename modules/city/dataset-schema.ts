/** An update replaces every row of these, and touches nothing else in the app's database. */
export const DATASET_TABLES = [
  'dataset_meta',
  'city_bounds',
  'wards',
  'localities',
  'places',
  'street_graph',
] as const;
export type DatasetTable = (typeof DATASET_TABLES)[number];

/** Columns are named after the model's fields. Lists and shapes are JSON text. */
export const DATASET_SCHEMA = `
CREATE TABLE dataset_meta (
  formatVersion INTEGER NOT NULL,
  version TEXT NOT NULL,
  publishedAt TEXT NOT NULL,
  placeCount INTEGER NOT NULL,
  sources TEXT NOT NULL,
  profile TEXT NOT NULL
);
CREATE TABLE city_bounds (
  polygon TEXT NOT NULL,
  bbox TEXT NOT NULL
);
CREATE TABLE wards (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  localName TEXT,
  number INTEGER,
  polygon TEXT NOT NULL,
  labelPoint TEXT NOT NULL,
  localities TEXT NOT NULL,
  neighbourIds TEXT NOT NULL
);
CREATE TABLE localities (
  name TEXT NOT NULL,
  localName TEXT,
  lon REAL NOT NULL,
  lat REAL NOT NULL
);
CREATE TABLE places (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  localName TEXT,
  otherNames TEXT NOT NULL,
  category TEXT NOT NULL,
  subtype TEXT NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  wardId TEXT,
  services TEXT NOT NULL,
  phones TEXT NOT NULL,
  unreadablePhones TEXT NOT NULL,
  openingHours TEXT,
  website TEXT,
  emergency INTEGER NOT NULL,
  emergencyScope TEXT NOT NULL,
  lastVerified TEXT,
  source TEXT,
  note TEXT,
  operatorType TEXT,
  beds INTEGER,
  address TEXT,
  speciality TEXT
);
CREATE TABLE street_graph (
  bytes BLOB NOT NULL
);
`;

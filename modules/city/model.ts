import type { MultiPolygon } from 'geojson';

import type { CityProfile } from './profile';

export type LonLat = [lon: number, lat: number];
export type BBox = [minLon: number, minLat: number, maxLon: number, maxLat: number];
export type Tags = Readonly<Record<string, string>>;

export const LANGUAGES = ['en', 'ne'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Translated<T = string> = Readonly<Record<Language, T>>;

/** In the order that screens list them: the most urgent first. */
export const CATEGORY_IDS = [
  'health',
  'emergency',
  'education',
  'finance',
  'religious',
  'government',
  'transport',
  'other',
] as const;
export type CategoryId = (typeof CATEGORY_IDS)[number];

export type OperatorType = 'government' | 'private' | 'community';

/** Whose emergencies a hospital can take. `specialist` (eye, psychiatry…) is no emergency room. */
export const EMERGENCY_SCOPES = ['general', 'maternity', 'children', 'specialist'] as const;
export type EmergencyScope = (typeof EMERGENCY_SCOPES)[number];

export interface Named {
  /** In Latin script where the data has that, else in any script. Empty when there is none. */
  readonly name: string;
  /** In the city's own script, when that differs from `name`. */
  readonly localName: string | null;
}

export interface Place extends Named {
  /** OSM type and id, such as `node/123`. */
  readonly id: string;
  readonly otherNames: readonly string[];
  readonly category: CategoryId;
  /** The id of a row in `kinds.ts`. */
  readonly subtype: string;
  readonly lat: number;
  readonly lon: number;
  readonly wardId: string | null;
  /** Ids from `services.ts`, or free text. */
  readonly services: readonly string[];
  /** Dialable numbers only: E.164, or one of the city's short codes. */
  readonly phones: readonly string[];
  /** What stood in a phone tag and is no number. Shown as text, never dialled. */
  readonly unreadablePhones: readonly string[];
  /** As it was typed. */
  readonly openingHours: string | null;
  readonly website: string | null;
  /** False may mean unknown. */
  readonly emergency: boolean;
  readonly emergencyScope: EmergencyScope;
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`: the precision that the source gave. */
  readonly lastVerified: string | null;
  readonly source: string | null;
  readonly note: string | null;
  readonly operatorType: OperatorType | null;
  readonly beds: number | null;
  readonly address: string | null;
  readonly speciality: string | null;
  readonly datasetVersion: string;
}

export interface Ward extends Named {
  readonly id: string;
  /** Null in cities whose wards have only names. */
  readonly number: number | null;
  readonly polygon: MultiPolygon;
  /** A point well inside the polygon. */
  readonly labelPoint: LonLat;
  /** Localities inside the ward, best known first; its main streets where it has none. */
  readonly localities: readonly Named[];
  /** Wards that share a border with this one. */
  readonly neighbourIds: readonly string[];
}

export interface Locality extends Named {
  readonly lon: number;
  readonly lat: number;
}

export interface CityBounds {
  readonly polygon: MultiPolygon;
  readonly bbox: BBox;
}

export interface DatasetMeta {
  readonly version: string;
  readonly publishedAt: string;
  readonly placeCount: number;
  /** The files that the dataset was built from, each with its own date (`YYYY-MM-DD`). */
  readonly sources: readonly {
    readonly file: string;
    readonly date: string;
    readonly placeCount: number;
  }[];
}

/** Everything in a dataset but the street graph, which is read only when a route is wanted. */
export interface CityData {
  readonly meta: DatasetMeta;
  readonly profile: CityProfile;
  readonly bounds: CityBounds;
  /** In number order, or by name where wards have no numbers. */
  readonly wards: readonly Ward[];
  readonly localities: readonly Locality[];
  readonly places: readonly Place[];
}

export const EDITABLE_FIELDS = [
  'phones',
  'openingHours',
  'services',
  'website',
  'emergency',
  'note',
] as const;
export type EditableField = (typeof EDITABLE_FIELDS)[number];
export type EditableValues = Pick<Place, EditableField>;
export type FieldValue = EditableValues[EditableField];

export interface LocalEdit {
  readonly id: string;
  readonly placeId: string;
  readonly field: EditableField;
  /** The published value that the resident corrected. */
  readonly oldValue: FieldValue;
  readonly newValue: FieldValue;
  readonly createdAt: string;
  readonly status: 'pending' | 'exported' | 'superseded';
  readonly datasetVersion: string;
  /** Kept with the edit, so that it can be shown and exported after its place is removed. */
  readonly place: Pick<Place, 'name' | 'localName' | 'subtype' | 'lon' | 'lat'>;
}

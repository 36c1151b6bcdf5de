import type { FeatureCollection, Point } from 'geojson';
import * as v from 'valibot';

import { describeFieldError, readField } from './edit-fields';
import type { LocalEdit } from './model';
import { parseJson } from './parse-json';
import type { PhoneProfile } from './phones';

export const MAX_EXPORT_BYTES = 10_000_000;
export const MAX_EXPORT_EDITS = 10_000;

/** `node/123` from OpenStreetMap, or `added/lakeside-ambulance` from a steward. */
export const PLACE_ID = /^[a-z]{1,20}\/[\w.-]{1,80}$/;

/** The properties of an exported feature. None of them is about the resident. */
export interface ExportedEdit extends Omit<LocalEdit, 'status' | 'place'> {
  readonly placeName: string;
}

export interface ExportReading {
  readonly edits: readonly ExportedEdit[];
  /** Why each of the other edits breaks the form's rules. */
  readonly refusals: readonly string[];
}

export function writeEditExport(edits: readonly LocalEdit[]): string {
  const collection: FeatureCollection<Point, ExportedEdit> = {
    type: 'FeatureCollection',
    features: edits.map((edit) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [edit.place.lon, edit.place.lat] },
      properties: {
        id: edit.id,
        placeId: edit.placeId,
        placeName: edit.place.name,
        field: edit.field,
        oldValue: edit.oldValue,
        newValue: edit.newValue,
        createdAt: edit.createdAt,
        datasetVersion: edit.datasetVersion,
      },
    })),
  };
  return JSON.stringify(collection, null, 2);
}

// Wider than the form's limits, since an old value is whatever the dataset held.
const text = v.pipe(v.string(), v.maxLength(2000));
const list = v.pipe(v.array(text), v.maxLength(100));

const stamps = {
  id: v.pipe(v.string(), v.regex(/^\w[\w-]{0,63}$/)),
  placeId: v.pipe(v.string(), v.regex(PLACE_ID)),
  placeName: text,
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  datasetVersion: text,
};

const featureSchema = v.object({
  properties: v.variant('field', [
    v.object({
      field: v.picklist(['phones', 'services']),
      oldValue: list,
      newValue: list,
      ...stamps,
    }),
    v.object({
      field: v.picklist(['openingHours', 'website', 'note']),
      oldValue: v.nullable(text),
      newValue: v.nullable(text),
      ...stamps,
    }),
    v.object({
      field: v.literal('emergency'),
      oldValue: v.boolean(),
      newValue: v.boolean(),
      ...stamps,
    }),
  ]),
});

const collectionSchema = v.object(
  {
    type: v.literal('FeatureCollection', 'must be FeatureCollection'),
    features: v.pipe(
      v.array(v.unknown(), 'must be a list'),
      v.maxLength(MAX_EXPORT_EDITS, `is over the limit of ${MAX_EXPORT_EDITS} edits`)
    ),
  },
  'must be a GeoJSON object'
);

/** The edit, or why it is refused. */
function readEdit(feature: unknown, profile: PhoneProfile): ExportedEdit | string {
  const parsed = v.safeParse(featureSchema, feature, { abortEarly: true });
  if (!parsed.success) {
    return `${v.getDotPath(parsed.issues[0]) ?? 'properties'} is missing or not valid`;
  }
  const edit = parsed.output.properties;
  const reading = readField(edit.field, edit.newValue ?? '', profile);
  return reading.error
    ? `${edit.field} of ${edit.placeId}: ${describeFieldError(reading.error)}`
    : { ...edit, newValue: reading.value };
}

/** Throws when the text is no export at all. One bad edit does not cost a resident the others. */
export function readEditExport(json: string, profile: PhoneProfile): ExportReading {
  const { features } = parseJson(collectionSchema, json, 'The export');
  const edits: ExportedEdit[] = [];
  const refusals: string[] = [];
  features.forEach((feature, index) => {
    const edit = readEdit(feature, profile);
    if (typeof edit === 'string') refusals.push(`edit ${index + 1}: ${edit}`);
    else edits.push(edit);
  });
  return { edits, refusals };
}

import {
  EDITABLE_FIELDS,
  type EditableField,
  type EditableValues,
  type FieldValue,
  type LocalEdit,
  type Place,
} from './model';

/** Oldest first. Each rule returns a new list, and keeps the objects of edits that it leaves be. */
export type Edits = readonly LocalEdit[];

export interface EditStamps {
  readonly newId: () => string;
  readonly now: () => Date;
}

/** The first phone is the one that a call button dials, so only services have no order. */
export function sameValue(field: EditableField, a: FieldValue, b: FieldValue): boolean {
  const text = (value: FieldValue): string =>
    JSON.stringify(field === 'services' && Array.isArray(value) ? [...value].sort() : value);
  return text(a) === text(b);
}

/** A live edit shows in place of the published value. A field has at most one. */
export function isLive(edit: LocalEdit): boolean {
  return edit.status !== 'superseded';
}

function supersede(edits: Edits, matches: (edit: LocalEdit) => boolean): Edits {
  return edits.map((edit) =>
    isLive(edit) && matches(edit) ? { ...edit, status: 'superseded' } : edit
  );
}

function withEdit(place: Place, { field, newValue }: LocalEdit): Place {
  // A resident's list of phones replaces all that stood there, the unreadable text too.
  return { ...place, [field]: newValue, ...(field === 'phones' && { unreadablePhones: [] }) };
}

/** The places as the resident sees them. With no live edit, it is the same array. */
export function overlayEdits(places: readonly Place[], edits: Edits): readonly Place[] {
  const byPlace = new Map<string, Edits>();
  for (const edit of edits.filter(isLive)) {
    byPlace.set(edit.placeId, [...(byPlace.get(edit.placeId) ?? []), edit]);
  }
  if (byPlace.size === 0) return places;
  return places.map((place) => byPlace.get(place.id)?.reduce(withEdit, place) ?? place);
}

/** Clears the field's whole chain, so that the published value returns. */
export function revertField(edits: Edits, placeId: string, field: EditableField): Edits {
  return edits.filter((edit) => edit.placeId !== placeId || edit.field !== field);
}

/** Adds an edit for each value that differs from the one shown. The published value is a revert. */
export function editPlace(
  edits: Edits,
  published: Place,
  values: Partial<EditableValues>,
  { newId, now }: EditStamps
): Edits {
  const { id: placeId, name, localName, subtype, lon, lat, datasetVersion } = published;
  const [shown] = overlayEdits([published], edits);
  const createdAt = now().toISOString();
  return EDITABLE_FIELDS.reduce((result, field): Edits => {
    const oldValue = published[field];
    const newValue = values[field];
    if (newValue === undefined || sameValue(field, newValue, shown[field])) return result;
    if (sameValue(field, newValue, oldValue)) return revertField(result, placeId, field);
    return [
      ...supersede(result, (edit) => edit.placeId === placeId && edit.field === field),
      {
        id: newId(),
        placeId,
        field,
        oldValue,
        newValue,
        createdAt,
        status: 'pending',
        datasetVersion,
        place: { name, localName, subtype, lon, lat },
      },
    ];
  }, edits);
}

/** An edit that was superseded while the share sheet stood open stays superseded. */
export function markExported(edits: Edits, ids: readonly string[]): Edits {
  const exported = new Set(ids);
  return edits.map((edit) =>
    edit.status === 'pending' && exported.has(edit.id) ? { ...edit, status: 'exported' } : edit
  );
}

/** After an update: supersedes each edit whose value is now the published one, and drops none. */
export function settleEdits(edits: Edits, publishedById: ReadonlyMap<string, Place>): Edits {
  return supersede(
    edits,
    (edit) => standingOf(edit, publishedById.get(edit.placeId)) === 'published'
  );
}

/** What the dataset holds for an edit's field: its old value, its new one, a third, or no place. */
export type EditStanding = 'unpublished' | 'published' | 'conflict' | 'placeRemoved';

export function standingOf(edit: LocalEdit, published: Place | undefined): EditStanding {
  if (!published) return 'placeRemoved';
  const { field, oldValue, newValue } = edit;
  if (sameValue(field, published[field], newValue)) return 'published';
  return sameValue(field, published[field], oldValue) ? 'unpublished' : 'conflict';
}

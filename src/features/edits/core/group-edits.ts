import type { Edits } from '@modules/city/edits';
import { EDITABLE_FIELDS, type EditableField, type LocalEdit } from '@modules/city/model';

/** The latest edit of each field, by place. The place edited last comes first. */
export function groupEdits(edits: Edits): Edits[] {
  const byPlace = new Map<string, Partial<Record<EditableField, LocalEdit>>>();
  for (const edit of [...edits].reverse()) {
    byPlace.set(edit.placeId, { [edit.field]: edit, ...byPlace.get(edit.placeId) });
  }
  return [...byPlace.values()].map((latest) =>
    EDITABLE_FIELDS.flatMap((field) => latest[field] ?? [])
  );
}

import type { ExportedEdit } from '@modules/city/edit-export';
import { tidyText } from '@modules/city/edit-fields';
import type { Place } from '@modules/city/model';
import type { PhoneProfile } from '@modules/city/phones';

import { readCell, respellCell, writeCell } from '../corrections/cells';
import { groupBy, latestAccepted, targetOf } from '../corrections/corrections-file';
import { isWaiting, type SheetRow } from '../corrections/sheet';

type Draft = { -readonly [Key in keyof SheetRow]: SheetRow[Key] };

export interface MergeContext {
  readonly profile: PhoneProfile;
  /** Null when there is no published dataset to compare with. */
  readonly publishedById: ReadonlyMap<string, Place> | null;
}

function sortedBy<Item>(items: Iterable<Item>, keyOf: (item: Item) => string): Item[] {
  const byKey = new Map([...items].map((item) => [keyOf(item), item]));
  return [...byKey].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, item]) => item);
}

/** Merges edits of one field of one place into that target's rows, and returns the new rows. */
function mergeTarget(
  saved: readonly Draft[],
  edits: readonly ExportedEdit[],
  { profile, publishedById }: MergeContext
): Draft[] {
  const { placeId, field } = edits[0];
  const spell = (text: string): string => respellCell(field, text, profile);
  const keyOf = (row: Pick<Draft, 'oldValue' | 'newValue'>): string =>
    `${spell(row.oldValue)}\n${spell(row.newValue)}`;
  const place = publishedById?.get(placeId);
  const [accepted] = latestAccepted(saved, profile);
  const current = spell(
    accepted?.newValue ?? (place ? writeCell(field, place[field], profile) : '')
  );

  // Known by id too, so that a resend stays known after the steward has mended its value.
  const knownIds = new Set(saved.flatMap(({ editIds }) => editIds.split(' ')));
  const open = saved.filter((row) => isWaiting(row) || row.status === 'rejected');
  const byKey = new Map(open.map((row) => [keyOf(row), row]));
  const added: Draft[] = [];
  for (const edit of edits.filter(({ id }) => !knownIds.has(id))) {
    const oldValue = spell(writeCell(field, edit.oldValue, profile));
    const newValue = spell(writeCell(field, edit.newValue, profile));
    const key = keyOf({ oldValue, newValue });
    const row: Draft | undefined = newValue === current ? accepted : byKey.get(key);
    if (row) {
      row.editIds = `${row.editIds} ${edit.id}`;
      if (edit.createdAt > row.editedAt) row.editedAt = edit.createdAt;
    } else if (newValue !== current) {
      const draft: Draft = {
        placeId,
        placeName: place?.name ?? tidyText(edit.placeName),
        field,
        oldValue,
        newValue,
        status: 'pending',
        conflict: '',
        editedAt: edit.createdAt,
        editIds: edit.id,
        ownCells: [],
      };
      byKey.set(key, draft);
      added.push(draft);
    }
  }

  const rows = [...saved, ...added];
  const proposals = new Set(rows.filter(isWaiting).map(({ newValue }) => spell(newValue)));
  const findConflict = (row: Draft): string => {
    if (publishedById && !place) return 'The place is not in the published dataset';
    if (current && row.oldValue && spell(row.oldValue) !== current) {
      return `Made against an older value; it is now ${current}`;
    }
    if (typeof readCell(field, row.newValue, profile) === 'string') return 'The value is unclear';
    return proposals.size > 1 ? 'Residents disagree' : '';
  };
  for (const row of rows) {
    row.editIds = [...new Set(row.editIds.split(' '))].sort().join(' ').trim();
    if (row.status !== 'pending') continue;
    row.conflict = findConflict(row);
    if (row.conflict) row.status = 'conflict';
  }
  return added;
}

/**
 * Adds residents' edits to the rows as pending or as conflicts, and accepts none. Neither the
 * order of the edits nor a resend changes the result.
 */
export function mergeEdits(
  rows: readonly SheetRow[],
  edits: readonly ExportedEdit[],
  context: MergeContext
): SheetRow[] {
  const drafts = rows.map((row): Draft => ({ ...row }));
  const savedByTarget = groupBy(drafts, targetOf);
  const ordered = sortedBy(edits, (edit) => `${targetOf(edit)} ${JSON.stringify(edit)}`);
  const added = [...groupBy(ordered, targetOf)].flatMap(([target, own]) =>
    mergeTarget(savedByTarget.get(target) ?? [], own, context)
  );
  return [...drafts, ...added];
}

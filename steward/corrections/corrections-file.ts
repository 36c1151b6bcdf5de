import type { PhoneProfile } from '@modules/city/phones';

import { type Change, readCell } from './cells';
import { isWaiting, readSheet, refuseFaults, sheetPath, type SheetRow } from './sheet';

export interface Correction {
  readonly row: SheetRow;
  /** Null while the row waits for the steward. */
  readonly change: Change | null;
  /** The values that the steward has already seen and corrected, where the file records them. */
  readonly corrected: readonly Change[];
}

/** Rows about one field of one place compete with each other. */
export function targetOf({ placeId, field }: Pick<SheetRow, 'placeId' | 'field'>): string {
  return `${placeId} ${field}`;
}

export function groupBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

/**
 * The accepted rows of one target that no other has corrected in turn, one for each value. The
 * order of the rows plays no part, so a steward may sort the file.
 */
export function latestAccepted(rows: readonly SheetRow[], profile: PhoneProfile): SheetRow[] {
  const accepted = rows.filter(({ status }) => status === 'accepted');
  if (accepted.length < 2) return accepted;
  const meaning = (text: string): string => JSON.stringify(readCell(rows[0].field, text, profile));
  const corrected = new Set(accepted.map(({ oldValue }) => oldValue && meaning(oldValue)));
  const byValue = [...groupBy(accepted, ({ newValue }) => meaning(newValue))];
  const latest = byValue.filter(([value]) => !corrected.has(value));
  return (latest.length > 0 ? latest : byValue).map(([, [row]]) => row);
}

/** The correction in force for each target, and the rows that wait. Throws with every fault. */
export function toCorrections(
  sheetRows: readonly SheetRow[],
  profile: PhoneProfile,
  path: string
): Correction[] {
  const faults: string[] = [];
  const corrections = sheetRows
    .filter(isWaiting)
    .map((row): Correction => ({ row, change: null, corrected: [] }));
  for (const [target, rows] of groupBy(sheetRows, targetOf)) {
    const [row, rival] = latestAccepted(rows, profile);
    if (!row) continue;
    const change = readCell(row.field, row.newValue, profile);
    if (rival) {
      faults.push(
        `rows ${row.number} and ${rival.number} are both accepted for ${target}. Mark one as replaced`
      );
    } else if (typeof change === 'string') {
      faults.push(`row ${row.number}: ${row.field} "${row.newValue.slice(0, 40)}": ${change}`);
    } else {
      const corrected = rows
        .filter(({ status }) => status === 'accepted' || status === 'replaced')
        .map(({ oldValue }) => readCell(row.field, oldValue, profile))
        .filter((old) => typeof old !== 'string');
      corrections.push({ row, change, corrected });
    }
  }
  refuseFaults(path, faults);
  return corrections;
}

/** A city with no corrections file has no corrections. */
export async function readCorrectionsFile(
  cityDir: string,
  profile: PhoneProfile
): Promise<Correction[]> {
  const path = sheetPath(cityDir);
  return toCorrections((await readSheet(path)).rows, profile, path);
}

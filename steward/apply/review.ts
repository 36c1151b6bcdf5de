import { groupBy, targetOf } from '../corrections/corrections-file';
import { isWaiting, type SheetRow } from '../corrections/sheet';

/** Null leaves the row waiting. */
export type Verdict = 'accepted' | 'rejected' | null;

export function describeRow(row: SheetRow): string {
  const reports = row.editIds.split(' ').length;
  return [
    `${row.placeName || 'Unnamed place'} (${row.placeId}): ${row.field}`,
    `  old  ${row.oldValue}`,
    `  new  ${row.newValue}`,
    ...(reports > 1 ? [`  ${reports} edits agree`] : []),
    ...(row.status === 'conflict' ? [`  conflict: ${row.conflict}`] : []),
  ].join('\n');
}

/** What becomes of a row when another of the same target is accepted. */
function giveWay(row: SheetRow, accepted: SheetRow): SheetRow {
  if (row.status === 'accepted' || (isWaiting(row) && row.newValue === accepted.newValue)) {
    return { ...row, status: 'replaced', conflict: '' };
  }
  return row;
}

/** Asks for a verdict on each waiting row of these targets. */
export async function reviewRows(
  rows: readonly SheetRow[],
  targets: ReadonlySet<string>,
  judge: (row: SheetRow) => Promise<Verdict>
): Promise<SheetRow[]> {
  const result = [...rows];
  for (const [target, indexes] of groupBy([...rows.keys()], (index) => targetOf(rows[index]))) {
    if (!targets.has(target)) continue;
    for (const index of indexes) {
      const status = isWaiting(result[index]) ? await judge(result[index]) : null;
      if (!status) continue;
      const judged = { ...result[index], status, conflict: '' };
      if (status === 'accepted') {
        for (const other of indexes) result[other] = giveWay(result[other], judged);
      }
      result[index] = judged;
    }
  }
  return result;
}

import type { Edits } from '@modules/city/edits';
import type { LocalEdit } from '@modules/city/model';

import type { Database } from '@/services/databases';

const COLUMNS = 'id, placeId, field, oldValue, newValue, createdAt, status, datasetVersion, place';

// Only the status of a stored edit ever changes.
const SAVE_SQL = `INSERT INTO local_edits (${COLUMNS}) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET status = excluded.status`;

/** In the order they were made, whatever the clock said at the time. */
export async function readEdits(database: Database): Promise<Edits> {
  const rows = await database.query(`SELECT ${COLUMNS} FROM local_edits ORDER BY position`);
  return rows.map(
    (row) =>
      ({
        ...row,
        oldValue: JSON.parse(row.oldValue as string),
        newValue: JSON.parse(row.newValue as string),
        place: JSON.parse(row.place as string),
      }) as LocalEdit
  );
}

/** Stores what differs between the two lists. Call it inside a transaction. */
export async function writeEdits(database: Database, before: Edits, after: Edits): Promise<void> {
  const keptIds = new Set(after.map((edit) => edit.id));
  for (const { id } of before) {
    if (!keptIds.has(id)) await database.query('DELETE FROM local_edits WHERE id = ?', [id]);
  }
  const stored = new Set(before);
  for (const edit of after) {
    if (stored.has(edit)) continue;
    await database.query(SAVE_SQL, [
      edit.id,
      edit.placeId,
      edit.field,
      JSON.stringify(edit.oldValue),
      JSON.stringify(edit.newValue),
      edit.createdAt,
      edit.status,
      edit.datasetVersion,
      JSON.stringify(edit.place),
    ]);
  }
}

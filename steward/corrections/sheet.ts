import { existsSync } from 'node:fs';
import { readFile, rename, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { PLACE_ID } from '@modules/city/edit-export';
import { tidyText } from '@modules/city/edit-fields';

import { MAX_CSV_ROWS, readCsv, writeCsv } from '../csv';
import { CORRECTION_FIELDS, type CorrectionField, findKeyword } from './cells';

export const MAX_SHEET_BYTES = 20_000_000;
const MAX_FAULTS_SHOWN = 20;

const COLUMNS = [
  'placeId',
  'placeName',
  'field',
  'oldValue',
  'newValue',
  'status',
  'conflict',
  'editedAt',
  'editIds',
] as const;
type Column = (typeof COLUMNS)[number];
const REQUIRED_COLUMNS: readonly Column[] = ['placeId', 'field', 'newValue', 'status'];

const STATUSES = ['accepted', 'pending', 'conflict', 'rejected', 'replaced'] as const;

export interface SheetRow extends Readonly<Record<Column, string>> {
  readonly field: CorrectionField;
  readonly status: (typeof STATUSES)[number];
  /** As a spreadsheet numbers it. A row that is not yet saved has none. */
  readonly number?: number;
  readonly ownCells: readonly string[];
}

/** The corrections file as text, with the steward's own title and columns, which are kept. */
export interface Sheet {
  readonly titleRows: readonly (readonly string[])[];
  readonly ownColumns: readonly string[];
  readonly rows: readonly SheetRow[];
}

const EMPTY_SHEET: Sheet = { titleRows: [], ownColumns: ['comment'], rows: [] };

export function sheetPath(cityDir: string): string {
  return join(cityDir, 'corrections.csv');
}

export function isWaiting({ status }: SheetRow): boolean {
  return status === 'pending' || status === 'conflict';
}

export function refuseFaults(path: string, faults: readonly string[]): void {
  if (faults.length === 0) return;
  const lines = faults.slice(0, MAX_FAULTS_SHOWN);
  if (faults.length > lines.length) lines.push(`and ${faults.length - lines.length} more`);
  throw new Error([`${path} is not valid:`, ...lines].join('\n  '));
}

/** The row, or why it is refused. A row with no status is pending, so it is never published. */
function readRow(cells: Record<Column, string>, ownCells: string[]): SheetRow | string {
  const placeId = cells.placeId.replace(/^\w+/, (type) => type.toLowerCase());
  const field = findKeyword(CORRECTION_FIELDS, cells.field);
  const status = findKeyword(STATUSES, cells.status || 'pending');
  if (!PLACE_ID.test(placeId)) {
    return `placeId "${cells.placeId}" is not like node/123 or added/lakeside-ambulance`;
  }
  if (!field) return `field "${cells.field}" is not one of ${CORRECTION_FIELDS.join(', ')}`;
  if (!status) return `status "${cells.status}" is not one of ${STATUSES.join(', ')}`;
  return { ...cells, placeId, field, status, ownCells };
}

export function parseSheet(bytes: Buffer, path: string): Sheet {
  const table = readCsv(bytes, path, REQUIRED_COLUMNS, (name) => findKeyword(COLUMNS, name));
  const { header, titleRows } = table;
  const indexes = COLUMNS.map((column) => header.indexOf(column));
  const isOwn = (_: string, index: number): boolean => !indexes.includes(index);
  const rows: SheetRow[] = [];
  const faults = COLUMNS.filter((column, i) => header.lastIndexOf(column) !== indexes[i]).map(
    (column) => `two columns are named ${column}`
  );
  for (const { number, cells } of table.rows) {
    const named = COLUMNS.map((column, i) => [column, tidyText(cells[indexes[i]] ?? '')]);
    const row = readRow(Object.fromEntries(named), cells.filter(isOwn));
    if (typeof row === 'string') faults.push(`row ${number}: ${row}`);
    else rows.push({ ...row, number });
  }
  refuseFaults(path, faults);
  return { titleRows, ownColumns: header.filter(isOwn), rows };
}

export async function readSheet(path: string): Promise<Sheet> {
  if (!existsSync(path)) return EMPTY_SHEET;
  if ((await stat(path)).size > MAX_SHEET_BYTES) {
    throw new Error(`${path} is over the limit of ${MAX_SHEET_BYTES / 1e6} MB.`);
  }
  return parseSheet(await readFile(path), path);
}

/** Whole or not at all, and never a file that `readSheet` would refuse for its size. */
export async function writeSheet(path: string, sheet: Sheet): Promise<void> {
  const text = writeCsv([
    ...sheet.titleRows,
    [...COLUMNS, ...sheet.ownColumns],
    ...sheet.rows.map((row) => [
      ...COLUMNS.map((column) => row[column]),
      ...row.ownCells,
      ...sheet.ownColumns.slice(row.ownCells.length).map(() => ''),
    ]),
  ]);
  if (sheet.rows.length > MAX_CSV_ROWS || Buffer.byteLength(text) > MAX_SHEET_BYTES) {
    throw new Error(`${path} would pass its size limit, so it was left as it is.`);
  }
  await writeFile(`${path}.tmp`, text, { flush: true });
  await rename(`${path}.tmp`, path);
}

import { isUtf8 } from 'node:buffer';

import Papa from 'papaparse';

export type CsvCell = string | number | boolean | null;

/** Without it, Excel reads UTF-8 as the system's code page and garbles Devanagari. */
const BYTE_ORDER_MARK = '\uFEFF';
const DELIMITERS = [',', ';', '\t', '|'];
/** Text that a spreadsheet would run as a formula or, like `24/7`, turn into a date. */
const NEEDS_APOSTROPHE = /^(?:\s*[=+\-@＝＋－＠]|[\t\r\n']|\d{1,2}[/-]\d{1,2}$)/;
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

/** Text that a spreadsheet would not keep as text gets a leading apostrophe. */
export function writeCsv(rows: readonly (readonly CsvCell[])[]): string {
  const text = Papa.unparse([...rows], { escapeFormulae: NEEDS_APOSTROPHE, newline: '\n' });
  return `${BYTE_ORDER_MARK}${text}\n`;
}

/** Excel saves "Unicode text" as UTF-16, and plain "CSV" in the Windows code page. */
function decode(bytes: Buffer): string {
  if (WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4))) {
    throw new Error('it is a spreadsheet workbook. Save it as "CSV UTF-8".');
  }
  const mark = bytes.toString('hex', 0, 2);
  if (mark === 'fffe') return new TextDecoder('utf-16le').decode(bytes);
  if (mark === 'feff') return new TextDecoder('utf-16be').decode(bytes);
  return new TextDecoder(isUtf8(bytes) ? 'utf-8' : 'windows-1252').decode(bytes);
}

export interface CsvTable {
  readonly header: readonly string[];
  /** Numbered as a spreadsheet numbers them. Empty rows are left out. */
  readonly rows: readonly { readonly number: number; readonly cells: readonly string[] }[];
}

/**
 * Reads a table as Excel and LibreOffice save it. The header row decides the delimiter, and any
 * title rows above it are skipped. Null when no row is the header.
 */
export function readCsv(
  bytes: Buffer,
  isHeader: (cells: readonly string[]) => boolean
): CsvTable | null {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  for (const delimiter of DELIMITERS) {
    const { data, errors } = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      transform: (cell) => cell.trim().replace(/^'/, ''),
    });
    const start = data.findIndex(isHeader);
    if (start < 0) continue;
    if (errors.length > 0) {
      throw new Error(`row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed.`);
    }
    const rows = data.map((cells, index) => ({ number: index + 1, cells })).slice(start + 1);
    return { header: data[start], rows: rows.filter(({ cells }) => cells.some(Boolean)) };
  }
  return null;
}

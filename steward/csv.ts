import Papa from 'papaparse';

export type CsvCell = string | number | boolean | null;

/** Without it, Excel reads UTF-8 as the system's code page and garbles Devanagari. */
const BYTE_ORDER_MARK = '\uFEFF';
const DELIMITERS = [',', ';', '\t', '|'];
/** Text that a spreadsheet would run as a formula or, like `24/7`, turn into a date. */
const NEEDS_APOSTROPHE = /^(?:\s*[=+\-@＝＋－＠]|[\t\r\n']|\d{1,2}[/-]\d{1,2}$)/;
const MAX_TITLE_ROWS = 20;
export const MAX_CSV_ROWS = 100_000;
const MAX_LINE_LENGTH = 1_000_000;
const OVERLONG_LINE = new RegExp(`^.{${MAX_LINE_LENGTH + 1}}`, 'm');

/** Text that a spreadsheet would not keep as text gets a leading apostrophe. */
export function writeCsv(rows: readonly (readonly CsvCell[])[]): string {
  const text = Papa.unparse([...rows], { escapeFormulae: NEEDS_APOSTROPHE, newline: '\n' });
  return `${BYTE_ORDER_MARK}${text}\n`;
}

function decodeUtf8(bytes: Buffer, path: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Error(`${path} is not UTF-8 text. Save it as "CSV UTF-8".`, { cause });
  }
}

function readText(cell: string): string {
  return cell.trim().replace(/^'/, '');
}

export interface CsvTable {
  readonly titleRows: readonly (readonly string[])[];
  readonly header: readonly string[];
  /** Numbered as a spreadsheet numbers them. Empty rows and repeats of the header are left out. */
  readonly rows: readonly { readonly number: number; readonly cells: readonly string[] }[];
}

/**
 * Reads a table as Excel and LibreOffice save it. The first row that names every required column
 * is the header, and decides the delimiter.
 */
export function readCsv(
  bytes: Buffer,
  path: string,
  required: readonly string[],
  columnOf: (name: string) => string | undefined
): CsvTable {
  const text = decodeUtf8(bytes, path).replace(/\r\n?/g, '\n');
  if (!text.trim()) throw new Error(`${path} is empty. Restore it, or delete it.`);
  if (OVERLONG_LINE.test(text))
    throw new Error(`${path} has a line over the limit of ${MAX_LINE_LENGTH} characters.`);
  const isHeader = (cells: readonly string[]): boolean => {
    const columns = cells.map(columnOf);
    return required.every((column) => columns.includes(column));
  };

  for (const delimiter of DELIMITERS) {
    const options = { delimiter, newline: '\n', transform: readText } as const;
    const top = Papa.parse<string[]>(text, { ...options, preview: MAX_TITLE_ROWS + 1 }).data;
    const start = top.findIndex(isHeader);
    if (start < 0) continue;

    const rows: CsvTable['rows'][number][] = [];
    let number = 0;
    Papa.parse<string[]>(text, {
      ...options,
      fastMode: false,
      step: ({ data: cells, errors }) => {
        number++;
        if (errors.length > 0)
          throw new Error(`${path}: row ${number} has a stray quotation mark.`);
        if (number > start && cells.some(Boolean) && !isHeader(cells)) rows.push({ number, cells });
        if (rows.length > MAX_CSV_ROWS)
          throw new Error(`${path} is over the limit of ${MAX_CSV_ROWS} rows.`);
      },
    });
    return {
      titleRows: top.slice(0, start).filter((cells) => !cells[0].startsWith('sep=')),
      header: top[start].map((name) => columnOf(name) ?? name),
      rows,
    };
  }
  throw new Error(`${path} has no header row with the columns ${required.join(', ')}.`);
}

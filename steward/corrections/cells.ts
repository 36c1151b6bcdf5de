import { toAsciiDigits } from '@modules/city/digits';
import {
  describeFieldError,
  type FieldInputs,
  readField,
  tidyText,
} from '@modules/city/edit-fields';
import { readHours } from '@modules/city/hours';
import { KINDS } from '@modules/city/kinds';
import {
  type EditableField,
  EMERGENCY_SCOPES,
  type FieldValue,
  type Place,
} from '@modules/city/model';
import { formatPhone, type PhoneProfile } from '@modules/city/phones';
import { readWebsite } from '@modules/city/websites';

/** What one cell says about a place. */
export type Change = Partial<Place> & { readonly hidden?: boolean };

/** Gives the change, or why the text is refused. */
type CellReader = (text: string, profile: PhoneProfile) => Change | string;

/** Clears a field. An empty cell does not, since it may only have been forgotten. */
export const NONE = '(none)';

const YES = /^(?:yes|y|true|1)$/i;
const NO = /^(?:no|n|false|0)$/i;
const POSITION = /^(-?\d{1,2}[.,]\d+)[,; ]+(-?\d{1,3}[.,]\d+)$/;
const SCIENTIFIC_NUMBER = /^\d[.,]\d+e\+?\d+$/i;
const SPREADSHEET_DATE = /^(?:\d{1,2}[-. ]+[a-z]{3}|[a-z]{3}-\d{1,2}|\d+([/.-])\d+\1\d+)$/i;
const FORMULA_ERROR = /^(?:#(?:NAME\?|N\/A|(?:REF|VALUE|NUM|NULL|DIV\/0)!)|Err:\d{3})$/;
/** What Excel's plain "CSV" leaves of a word in a script that its code page lacks. */
const LOST_WORD = /(?:^| )\?{3,}/;
const RETYPE = 'Format the column as text and type it again';

/** Makes `Opening hours`, `opening_hours` and `openingHours` the same word. */
export function keyword(text: string): string {
  return text.toLowerCase().replace(/[\s_-]/g, '');
}

export function findKeyword<Word extends string>(
  words: readonly Word[],
  text: string
): Word | undefined {
  const wanted = keyword(text);
  return words.find((word) => keyword(word) === wanted);
}

function readEditable<F extends EditableField>(
  field: F,
  input: FieldInputs[F],
  profile: PhoneProfile,
  key: keyof Place = field
): Change | string {
  const { value, error } = readField(field, input, profile);
  return error ? describeFieldError(error) : { [key]: value };
}

function readYesNo(key: 'emergency' | 'hidden', text: string): Change | string {
  return YES.test(text) || NO.test(text) ? { [key]: YES.test(text) } : 'write yes or no';
}

const CELL_READERS = {
  phones: (text, profile) =>
    SCIENTIFIC_NUMBER.test(text)
      ? `the spreadsheet has rounded the number. ${RETYPE}`
      : readEditable('phones', [text], profile),
  openingHours: (text, profile) =>
    SPREADSHEET_DATE.test(text) && !readHours(text)
      ? `the spreadsheet has turned the hours into a date. ${RETYPE}`
      : readEditable('openingHours', text, profile),
  services: (text, profile) => readEditable('services', [text], profile),
  website: (text, profile) => readEditable('website', readWebsite(text) ?? text, profile),
  emergency: (text) => readYesNo('emergency', text),
  note: (text, profile) => readEditable('note', text, profile),
  name: (text, profile) => (text ? readEditable('note', text, profile, 'name') : { name: '' }),
  localName: (text, profile) => readEditable('note', text, profile, 'localName'),
  address: (text, profile) => readEditable('note', text, profile, 'address'),
  kind: (text) => {
    const kind = KINDS.find(({ id, label }) => findKeyword([id, label.en, label.ne], text));
    if (kind) return { subtype: kind.id, category: kind.category };
    return `write one of ${KINDS.map(({ id }) => id).join(', ')}`;
  },
  position: (text) => {
    const match = POSITION.exec(toAsciiDigits(text));
    if (!match) return 'write the latitude, then the longitude, such as 28.2096, 83.9856';
    const [lat, lon] = match.slice(1).map((part) => Number(part.replace(',', '.')));
    return { lat, lon };
  },
  emergencyScope: (text) => {
    const emergencyScope = findKeyword(EMERGENCY_SCOPES, text);
    return emergencyScope ? { emergencyScope } : `write one of ${EMERGENCY_SCOPES.join(', ')}`;
  },
  hidden: (text) => readYesNo('hidden', text),
} satisfies Record<string, CellReader>;

export type CorrectionField = keyof typeof CELL_READERS;
export const CORRECTION_FIELDS = Object.keys(CELL_READERS) as CorrectionField[];

/** The change that a cell asks for, or why it is refused. */
export function readCell(
  field: CorrectionField,
  text: string,
  profile: PhoneProfile
): Change | string {
  if (!text) return `it is empty. Write ${NONE} to clear the field`;
  if (FORMULA_ERROR.test(text)) return `the spreadsheet took it for a formula. ${RETYPE}`;
  if (LOST_WORD.test(text)) return 'its letters were lost. Type it again and save as "CSV UTF-8"';
  const read: CellReader = CELL_READERS[field];
  return read(text.toLowerCase() === NONE ? '' : text, profile);
}

/** Equal values give equal text, so cells written here can be compared as text. */
export function writeCell(field: EditableField, value: FieldValue, profile: PhoneProfile): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (value === null || typeof value === 'string') return tidyText(value ?? '') || NONE;
  const entries =
    field === 'phones' ? value.map((phone) => formatPhone(phone, profile)) : [...value].sort();
  return tidyText(entries.join('; ')) || NONE;
}

/** Respells a cell as `writeCell` would. Text that cannot be read stays as it is. */
export function respellCell(field: EditableField, text: string, profile: PhoneProfile): string {
  const change = readCell(field, text, profile);
  return typeof change === 'string' ? text : writeCell(field, change[field] ?? null, profile);
}

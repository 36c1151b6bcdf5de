import type { EditableField, EditableValues } from './model';
import { type PhoneProfile, readPhones } from './phones';
import { SERVICES } from './services';
import { readWebsite } from './websites';

export const MAX_PHONES = 10;
export const MAX_SERVICES = 10;
export const MAX_SERVICE_LENGTH = 40;
/** Of the opening hours, the website and the note. */
export const MAX_TEXT_LENGTH = 255;

/** Each field as a person enters it. */
export interface FieldInputs {
  readonly phones: readonly string[];
  readonly openingHours: string;
  readonly services: readonly string[];
  readonly website: string;
  readonly emergency: boolean;
  readonly note: string;
}

/** The app and the steward's tools each put these into their own words. */
export type FieldError =
  | { readonly code: 'notAPhone'; readonly text: string }
  | { readonly code: 'noScheme' | 'notAWebsite' }
  | { readonly code: 'tooMany' | 'tooLong'; readonly limit: number };

export type FieldReading<Value> =
  | { readonly value: Value; readonly error?: undefined }
  | { readonly value?: undefined; readonly error: FieldError };

/** With control characters and direction overrides, which could disguise what a steward reviews. */
const BLANKS = /[\s\p{Cc}\u202A-\u202E\u2066-\u2069]+/gu;
const HTTP_SCHEME = /^https?:\/\//i;

export function tidyText(text: string): string {
  return text.replace(BLANKS, ' ').trim();
}

/** Counts an emoji as one character, as `length` does not. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

function readText(input: string): FieldReading<string | null> {
  const text = tidyText(input);
  return countCharacters(text) > MAX_TEXT_LENGTH
    ? { error: { code: 'tooLong', limit: MAX_TEXT_LENGTH } }
    : { value: text || null };
}

function readPhoneList(input: readonly string[], profile: PhoneProfile): FieldReading<string[]> {
  const value = new Set<string>();
  for (const entry of new Set(input)) {
    const { phones, unreadable } = readPhones(entry, profile);
    if (unreadable.length > 0) return { error: { code: 'notAPhone', text: unreadable[0] } };
    phones.forEach((phone) => value.add(phone));
    if (value.size > MAX_PHONES) return { error: { code: 'tooMany', limit: MAX_PHONES } };
  }
  return { value: [...value] };
}

/** A typed "X-ray" becomes the listed service, so that filters find it. */
function toServiceId(text: string): string {
  const listed = SERVICES.find(({ id, label }) =>
    [id, ...Object.values(label)].some((name) => name.toLowerCase() === text.toLowerCase())
  );
  return listed?.id ?? text;
}

function readServices(input: readonly string[]): FieldReading<string[]> {
  const byName = new Map<string, string>();
  for (const text of input.join(';').split(/[;,]/).map(tidyText).filter(Boolean)) {
    if (countCharacters(text) > MAX_SERVICE_LENGTH) {
      return { error: { code: 'tooLong', limit: MAX_SERVICE_LENGTH } };
    }
    const service = toServiceId(text);
    if (!byName.has(service.toLowerCase())) byName.set(service.toLowerCase(), service);
    if (byName.size > MAX_SERVICES) return { error: { code: 'tooMany', limit: MAX_SERVICES } };
  }
  return { value: [...byName.values()] };
}

function readTypedWebsite(input: string): FieldReading<string | null> {
  const text = readText(input);
  if (!text.value) return text;
  if (!HTTP_SCHEME.test(text.value)) return { error: { code: 'noScheme' } };
  const website = readWebsite(text.value);
  return website ? readText(website) : { error: { code: 'notAWebsite' } };
}

const READERS: {
  readonly [F in EditableField]: (
    input: FieldInputs[F],
    profile: PhoneProfile
  ) => FieldReading<EditableValues[F]>;
} = {
  phones: readPhoneList,
  openingHours: readText,
  services: readServices,
  website: readTypedWebsite,
  emergency: (value) => ({ value }),
  note: readText,
};

/** The value to store for what was entered, or why it is refused. */
export function readField<F extends EditableField>(
  field: F,
  input: FieldInputs[F],
  profile: PhoneProfile
): FieldReading<EditableValues[F]> {
  return READERS[field](input, profile);
}

/** For the steward, whose tools speak English. */
export function describeFieldError(error: FieldError): string {
  switch (error.code) {
    case 'notAPhone':
      return `"${tidyText(error.text).slice(0, 40)}" is not a phone number of this country`;
    case 'noScheme':
      return 'a website must start with http:// or https://';
    case 'notAWebsite':
      return 'it is not a web address';
    case 'tooMany':
      return `it has more than ${error.limit} entries`;
    case 'tooLong':
      return `it has a text of more than ${error.limit} characters`;
  }
}

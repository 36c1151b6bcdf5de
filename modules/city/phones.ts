import {
  type CountryCode,
  getCountryCallingCode,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';

import { toAsciiDigits } from './digits';
import type { CityProfile } from './profile';

export type PhoneProfile = Pick<CityProfile, 'country' | 'areaCode' | 'emergencyLines'>;

export interface PhoneReading {
  /** E.164 numbers and the city's short codes, each once. */
  readonly phones: string[];
  /** The parts that are no number of the city's country. */
  readonly unreadable: string[];
}

const MAX_TEXT_LENGTH = 1000;
const SEPARATOR = /([,;/|&\n]|\bor\b|\band\b)/i;
const NUMBER_TEXT = /^\(?\+?[\d\s().:–-]+$/;
const NOT_DIALLED = /[^\d+]/g;
const WRITTEN_AREA_CODE = /^(?:\+\d{1,3}[ (-]+0?|\(?0)(\d{1,3})[ ):-]/;
const SUFFIX = /^\d{1,4}$/;
const INVISIBLE = /\p{Cf}/gu;
const SPACES = /\s+/;
/** An office's lines are numbered close together. */
const MAX_LINE_GAP = 20;

function countryPrefix(profile: PhoneProfile): string {
  return `+${getCountryCallingCode(profile.country as CountryCode)}`;
}

function parseValid(digits: string, profile: PhoneProfile): PhoneNumber | null {
  const number = parsePhoneNumberFromString(digits, profile.country as CountryCode);
  return number?.country === profile.country && number.isValid() ? number : null;
}

/** A bare local number is in the area of the landline before it, or else in the city's. */
function areaCodeAfter(previous: PhoneNumber, profile: PhoneProfile): string {
  if (!profile.areaCode || !previous.getType()?.startsWith('FIXED_LINE')) return profile.areaCode;
  return previous.formatInternational().split(' ')[1];
}

/** Even a faulty number passes its area code on: to put the city's in its place would be a guess. */
function writtenAreaCode(text: string): string | undefined {
  return WRITTEN_AREA_CODE.exec(text)?.[1];
}

function readNumber(text: string, areaCode: string, profile: PhoneProfile): PhoneNumber | null {
  if (!NUMBER_TEXT.test(text)) return null;
  const digits = text.replace(NOT_DIALLED, '');
  const whole = parseValid(digits, profile);
  if (whole) return whole;

  const prefix = countryPrefix(profile);
  const local = digits.startsWith(prefix) ? digits.slice(prefix.length) : digits;
  if (local.startsWith('+') || local.startsWith('0')) return null;
  return parseValid(prefix + areaCode + local, profile);
}

/** Spaces stand both inside one number and between two. Every word must belong to a number. */
function readSpacedNumbers(text: string, areaCode: string, profile: PhoneProfile): PhoneNumber[] {
  const single = readNumber(text, areaCode, profile);
  if (single) return [single];

  const numbers: PhoneNumber[] = [];
  let pending = '';
  for (const word of text.split(SPACES)) {
    pending += word;
    const last = numbers.at(-1);
    const number = readNumber(pending, last ? areaCodeAfter(last, profile) : areaCode, profile);
    if (!number) continue;
    numbers.push(number);
    pending = '';
  }
  return pending ? [] : numbers;
}

/** In `061-467356/57`, the 57 replaces the last digits. */
function readSuffix(text: string, previous: PhoneNumber, profile: PhoneProfile): PhoneNumber[] {
  const gap = Math.abs(Number(text) - Number(previous.number.slice(-text.length)));
  if (readShortCode(text, profile) && gap > MAX_LINE_GAP) return [];
  const number = parseValid(previous.number.slice(0, -text.length) + text, profile);
  return number ? [number] : [];
}

/** Mappers write `+977 100` too, which would not connect. */
function readShortCode(text: string, profile: PhoneProfile): string | null {
  const code = text.replace(`${countryPrefix(profile)} `, '');
  return profile.emergencyLines.some((line) => line.number === code) ? code : null;
}

/**
 * Reads one or more numbers as people write them. The text is split first, because libphonenumber
 * takes the second number of `061 538595, 538598` for an extension.
 */
export function readPhones(raw: string, profile: PhoneProfile): PhoneReading {
  if (raw.length > MAX_TEXT_LENGTH) return { phones: [], unreadable: [raw] };

  const phones = new Set<string>();
  const unreadable: string[] = [];
  const pieces = raw.split(SEPARATOR);
  let previous: PhoneNumber | undefined;
  let { areaCode } = profile;
  for (let i = 0; i < pieces.length; i += 2) {
    const text = toAsciiDigits(pieces[i]).replace(INVISIBLE, '').trim();
    if (!text) continue;
    const numbers: PhoneNumber[] =
      previous && pieces[i - 1] === '/' && SUFFIX.test(text)
        ? readSuffix(text, previous, profile)
        : readSpacedNumbers(text, areaCode, profile);
    previous = numbers.at(-1);
    areaCode = previous ? areaCodeAfter(previous, profile) : (writtenAreaCode(text) ?? areaCode);

    const shortCode = readShortCode(text, profile);
    if (previous) numbers.forEach(({ number }) => phones.add(number));
    else if (shortCode) phones.add(shortCode);
    else unreadable.push(pieces[i].trim());
  }
  return { phones: [...phones], unreadable };
}

/** A stored number as residents write it, such as `061-520066`. Short codes stay as they are. */
export function formatPhone(phone: string, profile: Pick<CityProfile, 'country'>): string {
  if (!phone.startsWith('+')) return phone;
  const number = parsePhoneNumberFromString(phone);
  if (!number) return phone;
  return number.country === profile.country
    ? number.formatNational()
    : number.formatInternational();
}

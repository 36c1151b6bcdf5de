import { toAsciiDigits } from './digits';

export type SunEvent = 'sunrise' | 'sunset';

export interface ClockTime {
  /** After midnight. */
  readonly minutes: number;
  /** Whether am or pm was written. */
  readonly hasMeridiem: boolean;
}

export interface WrittenSpan {
  readonly from: ClockTime | SunEvent;
  readonly to: ClockTime | SunEvent;
}

export type HoursToken =
  | { readonly type: 'days'; readonly days: readonly number[] }
  | { readonly type: 'span'; readonly span: WrittenSpan }
  | { readonly type: 'closed' | 'semicolon' };

export const DAY_MINUTES = 1440;
export const NOON_MINUTES = 720;
/** Stands beside the weekdays, which run from 0 for Sunday to 6. */
export const PUBLIC_HOLIDAY = 7;
export const EVERY_DAY: readonly number[] = [0, 1, 2, 3, 4, 5, 6];

const DAY_PREFIXES = ['su', 'mo', 'tu', 'we', 'th', 'fr', 'sa'];
const DAY =
  '((?:sun|mon|tues|wednes|thurs|fri|satur)days?|sun?|mon?|tu(?:es?)?|wed?|th(?:u|urs?)?|fri?|sat?)(?![a-z])';
const TIME = '(?:(sunrise|sunset)|(\\d{1,2})(?:[:.h](\\d\\d)|h)?(?!\\d)(?: ?([ap])\\.?m\\b\\.?)?)';
const UNTIL = '[-–—]|to|till|until';

const ALL_DAY: WrittenSpan = {
  from: { minutes: 0, hasMeridiem: false },
  to: { minutes: DAY_MINUTES, hasMeridiem: false },
};

function readTime([sun, hour, minute, meridiem]: readonly (string | undefined)[]):
  ClockTime | SunEvent | null {
  if (sun) return sun as SunEvent;
  const written = Number(hour) * 60 + Number(minute ?? 0);
  if (Number(minute ?? 0) > 59 || written > DAY_MINUTES) return null;
  if (!meridiem) return { minutes: written, hasMeridiem: false };
  if (Number(hour) > 12) return meridiem === 'p' ? { minutes: written, hasMeridiem: true } : null;
  const minutes = (written % NOON_MINUTES) + (meridiem === 'p' ? NOON_MINUTES : 0);
  return { minutes, hasMeridiem: true };
}

function readSpan(match: RegExpExecArray): HoursToken[] | null {
  const from = readTime(match.slice(1, 5));
  const to = readTime(match.slice(5, 9));
  return from && to ? [{ type: 'span', span: { from, to } }] : null;
}

function readDays([, firstName, lastName = firstName]: RegExpExecArray): HoursToken[] {
  const first = DAY_PREFIXES.indexOf(firstName.slice(0, 2));
  const last = DAY_PREFIXES.indexOf(lastName.slice(0, 2));
  const length = ((last - first + 7) % 7) + 1;
  return [{ type: 'days', days: Array.from({ length }, (_, i) => (first + i) % 7) }];
}

const READERS: readonly (readonly [RegExp, (match: RegExpExecArray) => HoursToken[] | null])[] = [
  [/^24 ?(?:[/x] ?7|hours?|hrs?|h)(?![\w-])/, () => [{ type: 'span', span: ALL_DAY }]],
  [new RegExp(`^${TIME} ?(?:${UNTIL}) ?${TIME}`), readSpan],
  [new RegExp(`^${DAY}(?: ?(?:${UNTIL}) ?(?!\\1)${DAY})?(?! ?: ?[a-z])`), readDays],
  [/^(?:daily|every ?day)\b/, () => [{ type: 'days', days: EVERY_DAY }]],
  [/^(?:ph|public holidays?)\b/, () => [{ type: 'days', days: [PUBLIC_HOLIDAY] }]],
  [/^(?:closed|off)\b/, () => [{ type: 'closed' }]],
  [/^;/, () => [{ type: 'semicolon' }]],
  [/^(?:[ ,:.&]|(?:and|open|from|morning|afternoon|evening|counter)\b)/, () => []],
];

/** Null when any part of the text is not understood, since that part may change the meaning. */
export function tokenizeHours(text: string): HoursToken[] | null {
  const tokens: HoursToken[] = [];
  let rest = toAsciiDigits(text).toLowerCase().replace(/\s+/g, ' ');
  while (rest) {
    const reader = READERS.find(([pattern]) => pattern.test(rest));
    const match = reader?.[0].exec(rest);
    const read = match && reader?.[1](match);
    if (!match || !read) return null;
    tokens.push(...read);
    rest = rest.slice(match[0].length);
  }
  return tokens;
}

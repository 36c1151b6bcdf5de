import {
  type ClockTime,
  DAY_MINUTES,
  EVERY_DAY,
  type HoursToken,
  NOON_MINUTES,
  PUBLIC_HOLIDAY,
  type SunEvent,
  tokenizeHours,
  type WrittenSpan,
} from './hours-tokens';

/** In minutes after midnight. A span that runs into the next day ends after minute 1440. */
export interface Span {
  readonly from: number | SunEvent;
  readonly to: number | SunEvent;
}

export interface Hours {
  /** The spans of each weekday, Sunday first. */
  readonly week: readonly (readonly Span[])[];
  readonly closedOnHolidays: boolean;
}

interface Rule {
  readonly days: number[];
  readonly spans: Span[];
  closed: boolean;
  /** After a semicolon, OSM's syntax replaces what earlier rules said of these days. */
  readonly replaces: boolean;
}

const MAX_TEXT_LENGTH = 255;
const ONE_AM = 60;
const FOUR_AM = 240;
const ONE_PM = 780;
/** Only for putting spans in order. The open status uses the real sun. */
const ROUGH_SUN_MINUTES = { sunrise: 360, sunset: 1080 };

function roughMinutes(time: number | SunEvent): number {
  return typeof time === 'number' ? time : ROUGH_SUN_MINUTES[time];
}

/** True of a bare 1:00 to 12:59, which people write for the afternoon too. */
function isAmbiguous(time: ClockTime | SunEvent): boolean {
  if (typeof time === 'string') return false;
  return !time.hasMeridiem && time.minutes >= ONE_AM && time.minutes < ONE_PM;
}

function shows24HourClock(token: HoursToken): boolean {
  if (token.type !== 'span') return false;
  return [token.span.from, token.span.to].some(
    (time) => typeof time !== 'string' && !time.hasMeridiem && !isAmbiguous(time)
  );
}

/** Null when the span could well mean other hours on a 12-hour clock. */
function resolveSpan(written: WrittenSpan, uses24HourClock: boolean): Span | null {
  const from = typeof written.from === 'string' ? written.from : written.from.minutes;
  const to = typeof written.to === 'string' ? written.to : written.to.minutes || DAY_MINUTES;
  const start = roughMinutes(from);
  const end = roughMinutes(to);

  if (start < end) {
    if (isAmbiguous(written.to) && !uses24HourClock) return null;
    const couldStartAfterNoon = isAmbiguous(written.from) && start + NOON_MINUTES < end;
    return couldStartAfterNoon && (!uses24HourClock || start < FOUR_AM) ? null : { from, to };
  }

  // A bank's 10:00-05:00 closes at five in the afternoon. A bar's 18:00-02:00 cannot.
  if (typeof to === 'string' || start === end || start === DAY_MINUTES) return null;
  const couldEndSameDay = end + NOON_MINUTES > start;
  if (couldEndSameDay && (isAmbiguous(written.to) || end >= FOUR_AM)) return null;
  return { from, to: to + DAY_MINUTES };
}

/** Days come before their times, unless the text starts with times and ends with days. */
function groupRules(tokens: readonly HoursToken[]): Rule[] | null {
  const uses24HourClock = tokens.some(shows24HourClock);
  const leader = tokens[0]?.type === 'span' && tokens.at(-1)?.type === 'days' ? 'span' : 'days';
  const rules: Rule[] = [];
  let previous: HoursToken['type'] = 'semicolon';
  for (const token of tokens) {
    const replaces = previous === 'semicolon';
    const startsRule = replaces || (token.type === leader && previous !== leader);
    previous = token.type;
    if (token.type === 'semicolon') continue;
    if (startsRule) rules.push({ days: [], spans: [], closed: false, replaces });

    const rule = rules[rules.length - 1];
    if (token.type === 'days') rule.days.push(...token.days);
    else if (token.type === 'span') {
      const span = resolveSpan(token.span, uses24HourClock);
      if (!span) return null;
      rule.spans.push(span);
    } else rule.closed = true;
  }
  return rules;
}

function inOrder(spans: readonly Span[]): boolean {
  return spans.every(
    (span, i) => i === 0 || roughMinutes(spans[i - 1].to) <= roughMinutes(span.from)
  );
}

function layOutWeek(rules: readonly Rule[]): Span[][] | null {
  const week: Span[][] = EVERY_DAY.map(() => []);
  for (const rule of rules) {
    if (rule.closed === rule.spans.length > 0 || !inOrder(rule.spans)) return null;
    const days = rule.days.length ? rule.days.filter((day) => day !== PUBLIC_HOLIDAY) : EVERY_DAY;
    // `Su-Fr 10:00-16:00, Fr 10:00-15:00` makes an exception of a day that it has already named.
    const isException = days.every((day) => week[day].length > 0);
    for (const day of days) {
      const joined = [...week[day], ...rule.spans];
      if (rule.closed || rule.replaces) week[day] = rule.spans;
      else if (inOrder(joined)) week[day] = joined;
      else if (isException) week[day] = rule.spans;
      else return null;
    }
  }
  const kept = new Set(week.flat());
  const losesRule = rules.some(
    ({ days, spans }) => !days.includes(PUBLIC_HOLIDAY) && spans.some((span) => !kept.has(span))
  );
  return kept.size === 0 || losesRule ? null : week;
}

/** `Sa-Su` and `Su-Mo`, with no other day named, are how people write the whole week backwards. */
function isBackwardsWeek(tokens: readonly HoursToken[]): boolean {
  const named = tokens.filter((token) => token.type === 'days');
  return named.length === 1 && named[0].days.length === 2;
}

/** In `10:00-16:00 Mo-Fr, Sa closed`, nothing says where the open days end. */
function closesItsOpenDays([first, second]: readonly Rule[]): boolean {
  return first.days.length === 0 && second?.closed && !second.replaces && second.days.length > 2;
}

/** Reads OSM's syntax and everyday spellings. No status beats a wrong one, so doubt gives null. */
export function readHours(text: string): Hours | null {
  const tokens = text.length <= MAX_TEXT_LENGTH ? tokenizeHours(text) : null;
  if (!tokens || isBackwardsWeek(tokens)) return null;
  const rules = groupRules(tokens);
  const week = rules && layOutWeek(rules);
  if (!week || closesItsOpenDays(rules)) return null;
  const closedOnHolidays = rules.some(
    ({ closed, days }) => closed && days.includes(PUBLIC_HOLIDAY)
  );
  return { week, closedOnHolidays };
}

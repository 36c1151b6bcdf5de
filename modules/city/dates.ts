import type { Tags } from './model';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
/** Stops short of 2060, where the years of Nepal's own calendar stand in the data. */
const YEAR = '(20[0-5]\\d)';
const MONTH = `(${MONTHS.join('|')})[a-z]{0,6}`;

const YEAR_FIRST_DATE = new RegExp(`\\b${YEAR}(?:[-/.]\\d{1,2}){0,2}(?!\\d)`);
const YEAR_LAST_DATE = new RegExp(`\\b(\\d{1,2})[-/.](\\d{1,2})[-/.]${YEAR}\\b`);
const WORDED_DATE = new RegExp(
  `\\b(?:(\\d{1,2})[ -])?${MONTH}(?:[ .-]{1,2}(\\d{1,2}))?[ ,-]{1,3}${YEAR}\\b`,
  'i'
);
const FIELD_VISIT = /field|survey|visit/i;

/** `parts` is `[year, month?, day?]`. Returns null if they are not a valid calendar date. */
function formatIsoDate(parts: readonly string[]): string | null {
  const text = parts.map((part) => part.padStart(2, '0')).join('-');
  const date = new Date(text);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(text) ? text : null;
}

/** Returns only the year when the order of day and month is ambiguous, as in `01/02/2019`. */
function findNumericDate(text: string): string | null {
  const yearLast = YEAR_LAST_DATE.exec(text);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    if (Number(first) > MONTHS.length) return formatIsoDate([year, second, first]);
    if (Number(second) > MONTHS.length) return formatIsoDate([year, first, second]);
    return year;
  }
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  return yearFirst && formatIsoDate(yearFirst[0].split(/[-/.]/));
}

function findDate(text: string): string | null {
  const worded = WORDED_DATE.exec(text);
  if (!worded) return findNumericDate(text);
  const [, dayBefore, monthName, day = dayBefore, year] = worded;
  const month = String(MONTHS.indexOf(monthName.toLowerCase()) + 1);
  return formatIsoDate(day ? [year, month, day] : [year, month]);
}

/** When someone last checked the place on the ground. The date of aerial imagery is not that. */
export function readVerifiedDate(tags: Tags): string | null {
  const visits = (tags.source ?? '').split(';').filter((source) => FIELD_VISIT.test(source));
  const dates = [tags.check_date, tags['survey:date'], ...visits].flatMap(
    (text) => (text && findDate(text)) || []
  );
  return dates.sort().at(-1) ?? null;
}

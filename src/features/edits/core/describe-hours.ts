import type { Hours, Span } from '@modules/city/hours';
import { DAY_MINUTES } from '@modules/city/hours-tokens';
import type { TFunction } from 'i18next';

export interface HoursLine {
  readonly text: string;
  /** For a chip: empty on closed days, and with no days where it holds for all. */
  readonly brief: string;
}

/** Nepali names the part of the day where English has am and pm. Each starts at the hour given. */
const PERIODS = [
  [20, 'night'],
  [17, 'evening'],
  [12, 'afternoon'],
  [4, 'morning'],
] as const;

/** One line for each run of days with the same hours, such as "Sun–Thu 10 am – 4 pm". */
export function describeHours(
  hours: Hours,
  t: TFunction<'edits'>,
  digits: (text: string) => string
): HoursLine[] {
  const describeTime = (time: Span['from']): string => {
    if (typeof time === 'string') return t(`hours.${time}`);
    if (time % DAY_MINUTES === 0) return t('hours.midnight');
    const hour = Math.floor(time / 60) % 24;
    const minutes = time % 60 ? `:${String(time % 60).padStart(2, '0')}` : '';
    const period = PERIODS.find(([start]) => hour >= start)?.[1] ?? 'smallHours';
    return t(`hours.${period}`, { time: digits(`${hour % 12 || 12}${minutes}`) });
  };
  const describeSpan = ({ from, to }: Span): string =>
    from === 0 && to === DAY_MINUTES
      ? t('hours.allDay')
      : `${describeTime(from)} – ${describeTime(to)}`;

  const names = t('hours.days').split(' ');
  const week = hours.week.map((spans) => spans.map(describeSpan).join(', '));
  const lines: HoursLine[] = [];
  let first = 0;
  week.forEach((times, last) => {
    if (times === week[last + 1]) return;
    const range = first === last ? names[first] : `${names[first]}–${names[last]}`;
    const daily = last - first === 6;
    const text = `${daily ? t('hours.daily') : range} ${times || t('hours.closed')}`;
    lines.push({ text, brief: daily || !times ? times : text });
    first = last + 1;
  });
  if (hours.closedOnHolidays) lines.push({ text: t('hours.closedOnHolidays'), brief: '' });
  return lines;
}

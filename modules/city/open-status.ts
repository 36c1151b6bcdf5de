import { getTimes } from 'suncalc';

import { type Hours, readHours, type Span } from './hours';
import { DAY_MINUTES } from './hours-tokens';
import type { Place } from './model';
import { isEmergencyRoom } from './services';

export type OpenStatus = 'open' | 'closed' | 'unknown';

interface CityClock {
  readonly now: Date;
  /** 0 is Sunday. */
  readonly day: number;
  readonly minutes: number;
}

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const NUMBERS = /\d+/g;
const MINUTE_MS = 60_000;

function readClock(timeZone: string, now: Date): CityClock {
  const text = now.toLocaleString('en-US', {
    timeZone,
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });
  const [hour, minute] = (text.match(NUMBERS) ?? []).map(Number);
  const day = WEEKDAYS.findIndex((name) => text.includes(name));
  return { now, day, minutes: (hour % 24) * 60 + minute };
}

/** NaN for a sunrise or sunset on a day that has none. */
function minutesOf(time: Span['from'], clock: CityClock, place: Place): number {
  if (typeof time === 'number') return time;
  const eventMs = getTimes(clock.now, place.lat, place.lon)[time]?.getTime() ?? NaN;
  const minutes = clock.minutes + (eventMs - clock.now.getTime()) / MINUTE_MS;
  return (minutes + 2 * DAY_MINUTES) % DAY_MINUTES;
}

function statusOf(hours: Hours | null, clock: CityClock, place: Place): OpenStatus {
  if (!hours) return 'unknown';
  const covers = (day: number, minutes: number): boolean =>
    hours.week[day].some(
      ({ from, to }) =>
        minutesOf(from, clock, place) <= minutes && minutes < minutesOf(to, clock, place)
    );
  const yesterday = (clock.day + 6) % 7;
  return covers(clock.day, clock.minutes) || covers(yesterday, clock.minutes + DAY_MINUTES)
    ? 'open'
    : 'closed';
}

/** Outlives each reader, since a new one is made every minute and a city has few distinct texts. */
const hoursByText = new Map<string, Hours | null>();

function rememberedHours(text: string): Hours | null {
  if (!hoursByText.has(text)) hoursByText.set(text, readHours(text));
  return hoursByText.get(text) ?? null;
}

/** Says whether places are open at one moment, by the city's clock and not the phone's. */
export function createOpenStatusReader(timeZone: string, now: Date): (place: Place) => OpenStatus {
  const statusByText = new Map<string, OpenStatus>();
  let clock: CityClock | undefined;
  return (place) => {
    const text = place.openingHours;
    if (!text) return 'unknown';
    let status = statusByText.get(text);
    if (!status) {
      clock ??= readClock(timeZone, now);
      status = statusOf(rememberedHours(text), clock, place);
      statusByText.set(text, status);
    }
    // Places that take emergencies often list only their office or outpatient hours.
    return status === 'closed' && (place.emergency || isEmergencyRoom(place)) ? 'unknown' : status;
  };
}

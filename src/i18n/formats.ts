import type { Language } from '@modules/city/model';
import type { TFunction } from 'i18next';

import { formatNumber, localDigits } from './digits';

export type Units = 'metric' | 'imperial';

export interface Formats {
  readonly number: (value: number) => string;
  /** Changes only the script of the digits in a text. */
  readonly digits: (text: string) => string;
  /** Kilometres or miles, to one decimal. */
  readonly distance: (metres: number) => string;
  /** As `distance`, but in metres or feet when it is short. */
  readonly shortDistance: (metres: number) => string;
  readonly duration: (seconds: number) => string;
  /** Takes a timestamp, or a date at any precision: `2018`, `2018-07`, `2018-07-23`. */
  readonly date: (iso: string) => string;
  readonly megabytes: (bytes: number) => string;
}

const UNIT_SIZES = {
  metric: { long: 'km', longM: 1000, short: 'm', shortM: 1 },
  imperial: { long: 'mi', longM: 1609.344, short: 'ft', shortM: 0.3048 },
} as const;

/** A timestamp falls on the device's own day. A plain date has no time zone to shift by. */
function dateParts(iso: string): number[] {
  if (!iso.includes('T')) return iso.split('-').map(Number);
  const time = new Date(iso);
  return [time.getFullYear(), time.getMonth() + 1, time.getDate()];
}

export function createFormats(t: TFunction, language: Language, units: Units): Formats {
  const { long, longM, short, shortM } = UNIT_SIZES[units];
  const months = t('months').split(' ');
  const distance = (metres: number): string =>
    t(`unit.${long}`, { value: formatNumber(Math.max(0.1, metres / longM), language, 1) });

  return {
    number: (value) => formatNumber(value, language),
    digits: (text) => localDigits(text, language),
    distance,
    shortDistance(metres) {
      const value = Math.max(10, Math.round(metres / shortM / 10) * 10);
      return value < 1000 ? t(`unit.${short}`, { value }) : distance(metres);
    },
    duration(seconds) {
      const minutes = Math.max(1, Math.round(seconds / 60));
      if (minutes < 60) return t('unit.min', { minutes });
      return t('unit.hoursMin', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
    },
    date(iso) {
      const [year, month, day] = dateParts(iso);
      return localDigits([day, months[month - 1], year].filter(Boolean).join(' '), language);
    },
    megabytes: (bytes) =>
      t('unit.mb', { value: formatNumber(bytes / 1e6, language, bytes < 1e7 ? 1 : 0) }),
  };
}

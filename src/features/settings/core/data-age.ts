import type { DatasetMeta } from '@modules/city/model';

const YEAR_MS = 365.25 * 24 * 60 * 60 * 1000;

interface DataAge {
  /** `YYYY-MM`. */
  readonly month: string;
  readonly wholeYears: number;
}

/**
 * The age of the source that gave the most places. A small new file, or a fresh build of old
 * files, must not make the data look new.
 */
export function dataAge(sources: DatasetMeta['sources'], now: Date): DataAge {
  const { date } = sources.reduce((most, source) =>
    source.placeCount > most.placeCount ? source : most
  );
  const wholeYears = Math.max(0, Math.floor((now.getTime() - Date.parse(date)) / YEAR_MS));
  return { month: date.slice(0, 7), wholeYears };
}

/** Such as `2018–2023`, or one year alone. */
export function sourceYears(sources: DatasetMeta['sources']): string {
  const years = sources.map(({ date }) => date.slice(0, 4)).sort();
  return [...new Set([years.at(0), years.at(-1)])].join('–');
}

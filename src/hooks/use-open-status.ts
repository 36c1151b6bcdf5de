import type { Place } from '@modules/city/model';
import { createOpenStatusReader, type OpenStatus } from '@modules/city/open-status';
import { useSyncExternalStore } from 'react';

import { perServices } from '@/services/per-services';
import { useServices } from '@/services/services-context';

import { useCity } from './use-city';

type StatusReader = (place: Place) => OpenStatus;

const MINUTE_MS = 60_000;
const CLOCK_CHECK_MS = 15_000;

/** One reader serves every row until the minute changes. */
const readerOf = perServices(({ now }) => {
  let latest: { readonly key: string; readonly read: StatusReader } | null = null;
  return (timeZone: string): StatusReader => {
    const time = now();
    const key = `${timeZone} ${Math.floor(time.getTime() / MINUTE_MS)}`;
    if (latest?.key !== key) latest = { key, read: createOpenStatusReader(timeZone, time) };
    return latest.read;
  };
});

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CLOCK_CHECK_MS);
  return () => clearInterval(timer);
}

/** Whether a place is open now. The function is a new one each minute. */
export function useOpenStatus(): StatusReader {
  const readerFor = readerOf(useServices());
  const { timeZone } = useCity().profile;
  return useSyncExternalStore(watchClock, () => readerFor(timeZone));
}

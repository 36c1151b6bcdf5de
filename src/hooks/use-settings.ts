import type { Language } from '@modules/city/model';
import { useStore } from 'zustand';

import type { Units } from '@/i18n/formats';
import { perServices } from '@/services/per-services';
import { useServices } from '@/services/services-context';

import { createSavedStore } from './saved-state';

export interface Settings {
  /** The first-launch screen has been answered. */
  readonly welcomed: boolean;
  /** Null follows the device. */
  readonly language: Language | null;
  readonly units: Units;
  readonly wifiOnly: boolean;
  readonly routeOnPhone: boolean;
}

const FIRST_SETTINGS: Settings = {
  welcomed: false,
  language: null,
  units: 'metric',
  wifiOnly: true,
  routeOnPhone: false,
};

export const settingsStoreOf = perServices((services) =>
  createSavedStore(services, 'settings', FIRST_SETTINGS)
);

export function useSetting<K extends keyof Settings>(
  key: K
): [Settings[K], (value: Settings[K]) => void] {
  const store = settingsStoreOf(useServices());
  return [
    useStore(store, (settings) => settings[key]),
    (value) => store.setState({ [key]: value }),
  ];
}

import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { perServices } from '@/services/per-services';
import type { Services } from '@/services/services';

interface SavedState {
  /** Null until they have been read. */
  readonly entries: Map<string, string | null> | null;
  /** The latest read or write that failed. The root layout shows it. */
  readonly failure: { readonly cause: unknown } | null;
}

/** All saved values are read in one go at launch, so that no screen first draws with defaults. */
export const savedStateOf = perServices(({ keyValue }) => {
  const store = createStore<SavedState>(() => ({ entries: null, failure: null }));
  keyValue.readAll().then(
    (entries) => store.setState({ entries }),
    (cause: unknown) => store.setState({ entries: new Map(), failure: { cause } })
  );
  return store;
});

/** A store of plain data that survives a restart. Call it below the root layout. */
export function createSavedStore<T extends object>(
  services: Services,
  name: string,
  initial: T
): StoreApi<T> {
  const saved = savedStateOf(services);
  const write = (key: string, value: string): void => {
    services.keyValue
      .write(key, value)
      .catch((cause: unknown) => saved.setState({ failure: { cause } }));
  };
  const storage: StateStorage = {
    getItem: (key) => saved.getState().entries?.get(key) ?? null,
    setItem: write,
    removeItem: (key) => write(key, 'null'),
  };
  return createStore<T>()(
    persist(() => initial, {
      name: `najik.${name}`,
      version: 1,
      storage: createJSONStorage(() => storage),
    })
  );
}

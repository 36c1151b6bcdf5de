import { Keyboard } from 'react-native';
import { createStore, useStore } from 'zustand';

import { useFilter } from '@/features/filter/hooks/use-filter';
import { useFilterActions } from '@/features/filter/hooks/use-filter-actions';
import { perServices } from '@/services/per-services';
import { useServices } from '@/services/services-context';

import { useFinder } from './use-finder';

export interface SearchActions {
  /** Opens the results. */
  readonly type: (text: string) => void;
  /** Closes the results, and leaves the filter as it is. */
  readonly close: () => void;
  /** Closes the results, and takes the query out of the filter. */
  readonly cancel: () => void;
  /** Has the map fit and list what was found. With nothing found, the results stay to say why. */
  readonly submit: () => void;
}

/**
 * The text being typed, or null while the results are closed. It is kept apart from the filter, so
 * that a keystroke neither redraws the map nor writes to storage.
 */
const typedStoreOf = perServices(() => createStore<string | null>(() => null));

export function useIsSearching(): boolean {
  return useStore(typedStoreOf(useServices()), (typed) => typed !== null);
}

export function useSearchText(): string {
  const { query } = useFilter();
  return useStore(typedStoreOf(useServices())) ?? query;
}

export function useSearchActions(): SearchActions {
  const store = typedStoreOf(useServices());
  const filter = useFilter();
  const find = useFinder();
  const { apply, setQuery } = useFilterActions();

  const close = (): void => {
    Keyboard.dismiss();
    store.setState(null);
  };
  const cancel = (): void => {
    if (filter.query !== '') setQuery('');
    close();
  };

  return {
    type: (text) => store.setState(text),
    close,
    cancel,
    submit: () => {
      const { query, shown } = find(store.getState() ?? filter.query);
      if (query === '') cancel();
      if (shown.length === 0) return;
      apply({ ...filter, query });
      close();
    },
  };
}

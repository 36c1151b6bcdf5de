import { pruneFilter } from '@modules/city/filter/prune';
import { useStore } from 'zustand';

import { useServices } from '@/services/services-context';

import { filterStoreOf, type NamedFilter } from '../storage/filter-store';
import { usePlaceIndex } from './use-filter';

export interface NamedFilters {
  /** Newest first. */
  readonly all: readonly NamedFilter[];
  readonly isTaken: (name: string) => boolean;
  /** Replaces one of the same name. */
  readonly save: (named: NamedFilter) => void;
  readonly remove: (name: string) => void;
}

export function useNamedFilters(): NamedFilters {
  const store = filterStoreOf(useServices());
  const index = usePlaceIndex();
  const kept = useStore(store, (state) => state.named);
  const otherThan = (name: string): NamedFilter[] =>
    kept.filter((each) => each.name.toLowerCase() !== name.toLowerCase());

  return {
    all: kept.map(({ name, filter }) => ({ name, filter: pruneFilter(index, filter) })),
    isTaken: (name) => otherThan(name).length < kept.length,
    save: (named) => store.setState({ named: [named, ...otherThan(named.name)] }),
    remove: (name) => store.setState({ named: otherThan(name) }),
  };
}

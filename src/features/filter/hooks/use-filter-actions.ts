import {
  type Choice,
  chosenKindsIn,
  narrowTo,
  toggleChoice,
  withKinds,
  withoutChoice,
} from '@modules/city/filter/choices';
import type { Filter } from '@modules/city/filter/filter';
import { pruneFilter } from '@modules/city/filter/prune';
import type { CategoryId } from '@modules/city/model';

import { useServices } from '@/services/services-context';

import { filterSessionOf, filterStoreOf } from '../storage/filter-store';
import { usePlaceIndex } from './use-filter';

/** Each changes the applied filter, and the Filter tab's draft starts again from that. */
export interface FilterActions {
  /** Leaves the map where it is. */
  readonly change: (filter: Filter) => void;
  /** Has the map fit the result and list it. */
  readonly apply: (filter: Filter) => void;
  /** Applies the part of the matches that one bar or ward of a chart stands for. */
  readonly narrow: (choice: Choice) => void;
  readonly removeChoice: (choice: Choice) => void;
  readonly setQuery: (query: string) => void;
  /** A category with any kind ticked goes off. */
  readonly toggleCategory: (id: CategoryId) => void;
}

export function useFilterActions(): FilterActions {
  const services = useServices();
  const index = usePlaceIndex();
  const store = filterStoreOf(services);
  const session = filterSessionOf(services);

  const current = (): Filter => pruneFilter(index, store.getState().applied);
  const change = (applied: Filter): void => {
    store.setState({ applied });
    session.setState({ draft: null });
  };
  const apply = (filter: Filter): void => {
    change(filter);
    session.setState(({ applyCount }) => ({ applyCount: applyCount + 1 }));
  };

  return {
    change,
    apply,
    narrow: (choice) => apply(narrowTo(index, current(), choice)),
    removeChoice: (choice) => change(withoutChoice(current(), choice)),
    setQuery: (query) => change({ ...current(), query }),
    toggleCategory: (id) => {
      const filter = current();
      change(
        chosenKindsIn(index, filter, id).length > 0
          ? withKinds(index, filter, id, [])
          : toggleChoice(index, filter, { group: 'categories', id })
      );
    },
  };
}

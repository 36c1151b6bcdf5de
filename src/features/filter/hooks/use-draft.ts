import type { Filter } from '@modules/city/filter/filter';
import { pruneFilter } from '@modules/city/filter/prune';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import type { Services } from '@/services/services';
import { useServices } from '@/services/services-context';

import { filterSessionOf, filterStoreOf } from '../storage/filter-store';
import { usePlaceIndex } from './use-filter';

function draftOf(services: Services): Filter {
  return filterSessionOf(services).getState().draft ?? filterStoreOf(services).getState().applied;
}

/** The filter that the Filter tab shows. Out of sight, the tab does not follow typing on Map. */
export function useDraft(): Filter {
  const services = useServices();
  const index = usePlaceIndex();
  const focused = useIsFocused();
  const subscribe = (onChange: () => void): (() => void) => {
    const stores = focused ? [filterSessionOf(services), filterStoreOf(services)] : [];
    const stops = stores.map((store) => store.subscribe(onChange));
    return () => stops.forEach((stop) => stop());
  };
  const draft = useSyncExternalStore(subscribe, () => draftOf(services));
  return pruneFilter(index, draft);
}

/** The function outlives each draft, so a row that holds it need not draw again. */
export function useEditDraft(): (edit: (draft: Filter) => Filter) => void {
  const services = useServices();
  const index = usePlaceIndex();
  return (edit) =>
    filterSessionOf(services).setState({ draft: edit(pruneFilter(index, draftOf(services))) });
}

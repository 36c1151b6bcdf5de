import { type CheckState, type Choice, getCheckState } from '@modules/city/filter/choices';
import type { Filter } from '@modules/city/filter/filter';
import { pruneFilter } from '@modules/city/filter/prune';
import memoizeOne from 'memoize-one';
import { useSyncExternalStore } from 'react';

import { useFocusedValue } from '@/hooks/use-focused-value';
import { useServices } from '@/services/services-context';

import { filterSessionOf, filterStoreOf } from '../storage/filter-store';
import { usePlaceIndex } from './use-filter';

// `useSyncExternalStore` requires a snapshot with a stable identity.
const pruneDraft = memoizeOne(pruneFilter);

/** Returns a getter for the current draft, for event handlers. */
export function useGetDraft(): () => Filter {
  const services = useServices();
  const index = usePlaceIndex();
  return () => {
    const { draft } = filterSessionOf(services).getState();
    return pruneDraft(index, draft ?? filterStoreOf(services).getState().applied);
  };
}

function useDraftSelector<T>(select: (draft: Filter) => T): T {
  const services = useServices();
  const getDraft = useGetDraft();
  const subscribe = (onChange: () => void): (() => void) => {
    const unsubscribeSession = filterSessionOf(services).subscribe(onChange);
    const unsubscribeStore = filterStoreOf(services).subscribe(onChange);
    return () => {
      unsubscribeSession();
      unsubscribeStore();
    };
  };
  return useSyncExternalStore(subscribe, () => select(getDraft()));
}

/** The draft to render. It is deferred, so it can be one render behind `useGetDraft`. */
export function useDraft(): Filter {
  return useFocusedValue(useDraftSelector((draft) => draft));
}

/** Not deferred, so that a toggled checkbox paints before the counts are recomputed. */
export function useCheckState(choice: Choice): CheckState {
  const index = usePlaceIndex();
  return useDraftSelector((draft) => getCheckState(index, draft, choice));
}

/** The returned function keeps its identity across drafts, so memoized rows do not re-render. */
export function useEditDraft(): (edit: (draft: Filter) => Filter) => void {
  const services = useServices();
  const getDraft = useGetDraft();
  return (edit) => filterSessionOf(services).setState({ draft: edit(getDraft()) });
}

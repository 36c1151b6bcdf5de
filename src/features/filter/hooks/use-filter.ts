import type { Filter } from '@modules/city/filter/filter';
import { findMatches } from '@modules/city/filter/matches';
import { type PlaceIndex, placeIndexOf } from '@modules/city/filter/place-index';
import { pruneFilter } from '@modules/city/filter/prune';
import type { StatusReader } from '@modules/city/filter/traits';
import { choicesOf } from '@modules/city/filter/choices';
import memoizeOne from 'memoize-one';
import { use } from 'react';
import { useStore } from 'zustand';

import { CityContext, useCity } from '@/hooks/use-city';
import { useOpenStatus } from '@/hooks/use-open-status';
import { useServices } from '@/services/services-context';

import { filterSessionOf, filterStoreOf } from '../storage/filter-store';

// Every screen asks the same question, so they share one answer.
const sharedFilter = memoizeOne(pruneFilter);
const sharedMatches = memoizeOne(findMatches);

/** Stands in where hours play no part, so that the matches stay the same array as minutes pass. */
const ANY_TIME: StatusReader = () => 'unknown';

export function usePlaceIndex(): PlaceIndex {
  return placeIndexOf(useCity());
}

/** The applied filter, less any ward or kind that the open dataset lacks. */
export function useFilter(): Filter {
  const index = usePlaceIndex();
  return useStore(filterStoreOf(useServices()), ({ applied }) => sharedFilter(index, applied));
}

/** The matches of `filter`, as ascending indexes into the open city's places. */
export function useMatches(filter: Filter): Uint32Array {
  const statusOf = useOpenStatus();
  return sharedMatches(usePlaceIndex(), filter, filter.openNow ? statusOf : ANY_TIME);
}

/** How many choices the applied filter holds. Zero until the city is open. */
export function useChoiceCount(): number {
  const city = use(CityContext);
  return useStore(filterStoreOf(useServices()), ({ applied }) =>
    city ? choicesOf(sharedFilter(placeIndexOf(city), applied)).length : 0
  );
}

/** Zero at launch. It rises with Apply, a link, a saved filter and a tap on a chart. */
export function useApplyCount(): number {
  return useStore(filterSessionOf(useServices()), (session) => session.applyCount);
}

import { searchPlaces, type SearchResults } from '@modules/city/search/search-places';

import { useFilter, usePlaceIndex } from '@/features/filter/hooks/use-filter';
import { useOpenStatus } from '@/hooks/use-open-status';

export interface Findings extends SearchResults {
  /** The spelling that the places were found by: as typed, or the near one. */
  readonly query: string;
}

/** Searches under the applied filter, with the given text in place of the filter's own query. */
export function useFinder(): (text: string) => Findings {
  const index = usePlaceIndex();
  const filter = useFilter();
  const statusOf = useOpenStatus();
  return (text) => {
    const results = searchPlaces(index, { ...filter, query: text }, statusOf);
    return { ...results, query: results.nearQuery ?? text.trim() };
  };
}

import type { Filter } from '../filter/filter';
import { findMatches } from '../filter/matches';
import type { PlaceIndex } from '../filter/place-index';
import type { StatusReader } from '../filter/traits';
import { matchQuery } from './match-query';
import { findNearQuery } from './near-query';
import { rankFound } from './rank';

/** Places are indices into `index.places`, best first. */
export interface SearchResults {
  readonly shown: readonly number[];
  /** Found by the query, and kept out by the rest of the filter. */
  readonly hidden: readonly number[];
  /** Set when nothing matches as typed. The places are then those of this spelling. */
  readonly nearQuery: string | null;
}

const NOTHING: SearchResults = { shown: [], hidden: [], nearQuery: null };

export function searchPlaces(
  index: PlaceIndex,
  filter: Filter,
  statusOf: StatusReader
): SearchResults {
  if (!filter.query.trim()) return NOTHING;
  const exact = matchQuery(index, filter.query);
  const nearQuery = exact.found.includes(1) ? null : findNearQuery(index, exact.words);
  const query = nearQuery ?? filter.query;
  const ranked = rankFound(index, matchQuery(index, query));
  if (ranked.length === 0) return NOTHING;

  const matches = findMatches(index, { ...filter, query }, statusOf);
  if (matches.length === ranked.length) return { shown: ranked, hidden: [], nearQuery };
  const passing = new Set(matches);
  return {
    shown: ranked.filter((place) => passing.has(place)),
    hidden: ranked.filter((place) => !passing.has(place)),
    nearQuery,
  };
}

import { CATEGORY_IDS } from '../model';
import { type Filter, MAX_QUERY_CHARS, OPERATORS, SERVICE_IDS } from './filter';
import { kindsIn, type PlaceIndex } from './place-index';

/** A filter from storage or a link, of which nothing is known for sure. */
export type UncheckedFilter = { readonly [Group in keyof Filter]?: unknown };

function knownIds<Id extends string>(value: unknown, known: readonly Id[]): Id[] {
  return Array.isArray(value) ? known.filter((id) => value.includes(id)) : [];
}

/** Keeps the choices that this dataset still has, once each and in the order that lists show. */
export function pruneFilter(index: PlaceIndex, filter: UncheckedFilter | null): Filter {
  const categories = knownIds(filter?.categories, CATEGORY_IDS).filter(
    (id) => kindsIn(index, id).length > 0
  );
  const otherKinds = index.kindIds.filter(
    (_, slot) => index.kindTotals[slot] > 0 && !categories.includes(index.kindCategories[slot])
  );
  return {
    categories,
    subtypes: knownIds(filter?.subtypes, otherKinds),
    wardIds: knownIds(filter?.wardIds, index.wardIds),
    query: typeof filter?.query === 'string' ? filter.query.slice(0, MAX_QUERY_CHARS) : '',
    services: knownIds(filter?.services, SERVICE_IDS),
    hasPhone: filter?.hasPhone === true,
    openNow: filter?.openNow === true,
    operators: knownIds(filter?.operators, OPERATORS),
  };
}

import { matchQuery } from '../search/match-query';
import type { Filter } from './filter';
import type { PlaceIndex } from './place-index';
import { MAY_BE_OPEN_BIT, operatorBit, PHONE_BIT, serviceBit } from './traits';

/** A filter as lookup tables and bit masks, for the loops that run over every place. */
export interface Sieve {
  /** 1 for each slot that passes. */
  readonly kinds: Uint8Array;
  readonly wards: Uint8Array;
  /** Traits that a place needs all of. */
  readonly needed: number;
  /** Traits that a place needs one of, unless there are none. */
  readonly operators: number;
  /** 1 for each place that the query finds. Null with no query. */
  readonly found: Uint8Array | null;
}

export function sieveOf(index: PlaceIndex, filter: Filter): Sieve {
  const anyKind = filter.categories.length + filter.subtypes.length === 0;
  const kinds = new Uint8Array(index.kindIds.length).map((_, slot) =>
    Number(
      anyKind ||
        filter.categories.includes(index.kindCategories[slot]) ||
        filter.subtypes.includes(index.kindIds[slot])
    )
  );
  const wards = new Uint8Array(index.wardIds.length).map((_, slot) =>
    Number(filter.wardIds.length === 0 || filter.wardIds.includes(index.wardIds[slot]))
  );
  return {
    kinds,
    wards,
    needed:
      filter.services.reduce((bits, id) => bits | serviceBit(id), 0) |
      (filter.hasPhone ? PHONE_BIT : 0) |
      (filter.openNow ? MAY_BE_OPEN_BIT : 0),
    operators: filter.operators.reduce((bits, id) => bits | operatorBit(id), 0),
    found: filter.query.trim() ? matchQuery(index, filter.query).found : null,
  };
}

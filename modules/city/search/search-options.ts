import { CATEGORIES } from '../categories';
import { UNASSIGNED } from '../filter/filter';
import { categoryOfKind, type PlaceIndex } from '../filter/place-index';
import type { Named, Ward } from '../model';
import { phrasesOf } from './search-index';
import { searchList } from './word-list';

export interface FoundWard {
  readonly id: string;
  /** Null for "Unassigned". */
  readonly ward: Ward | null;
  /** Those that the query found come first. */
  readonly localities: readonly Named[];
}

/** What people put before a ward's number. */
const WARD_WORDS = 'ward wada no number वडा नं नम्बर';

function spellingsOf({ name, localName }: Named): string {
  return `${name} ${localName ?? ''}`;
}

/** The kinds that this city has, by their own words or their category's. */
export function searchKinds(index: PlaceIndex, query: string): readonly string[] {
  const textOf = (id: string): string =>
    [...phrasesOf(id), ...Object.values(CATEGORIES[categoryOfKind(index, id)].label)].join(' ');
  const present = index.kindIds.filter((_, slot) => index.kindTotals[slot] > 0);
  return searchList(present, textOf, query);
}

/** Wards by number in either script, by name or by locality, and then "Unassigned". */
export function searchWards(
  wards: readonly Ward[],
  query: string,
  unassignedLabel: string
): FoundWard[] {
  const textOf = (ward: Ward | null): string => {
    if (!ward) return unassignedLabel;
    // A numbered ward's name adds nothing, and in OSM some hold another ward's number.
    const title = ward.number === null ? spellingsOf(ward) : `${WARD_WORDS} ${ward.number}`;
    return [title, ...ward.localities.map(spellingsOf)].join(' ');
  };
  return searchList([...wards, null], textOf, query).map((ward) => {
    const all = ward?.localities ?? [];
    const localities = [...new Set([...searchList(all, spellingsOf, query), ...all])];
    return { id: ward?.id ?? UNASSIGNED, ward, localities };
  });
}

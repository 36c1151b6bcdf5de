import { UNASSIGNED } from '@modules/city/filter/filter';
import type { PlaceIndex } from '@modules/city/filter/place-index';
import { CATEGORY_IDS, type CategoryId, type Ward } from '@modules/city/model';

export interface Tally<Id extends string = string> {
  readonly id: Id;
  readonly count: number;
}

/** Each list of tallies is largest first, and holds no zero. */
export interface Figures {
  readonly total: number;
  readonly withPhone: number;
  readonly categories: readonly Tally<CategoryId>[];
  readonly kinds: readonly Tally[];
  /** Places in no ward count as one more ward, `UNASSIGNED`. */
  readonly topWards: readonly Tally[];
  readonly otherWards: readonly Tally[];
  /** How many real wards have a match. */
  readonly wardCount: number;
  /** Wards that the filter looks in and finds nothing. */
  readonly emptyWards: readonly Ward[];
}

const TOP_WARDS = 15;

export function sumOf(tallies: readonly Tally[]): number {
  return tallies.reduce((sum, { count }) => sum + count, 0);
}

function ranked<Id extends string>(ids: readonly Id[], counts: Uint32Array): Tally<Id>[] {
  return ids
    .map((id, slot) => ({ id, count: counts[slot] }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
}

/** `matches` are indices into `index.places`. With no chosen ward, the filter looks in all. */
export function figuresOf(
  index: PlaceIndex,
  matches: Uint32Array,
  chosenWardIds: readonly string[]
): Figures {
  const byKind = new Uint32Array(index.kindIds.length);
  const byWard = new Uint32Array(index.wardIds.length);
  let withPhone = 0;
  for (let i = 0; i < matches.length; i++) {
    const place = matches[i];
    byKind[index.kindSlots[place]]++;
    byWard[index.wardSlots[place]]++;
    if (index.places[place].phones.length > 0) withPhone++;
  }
  const byCategory = new Uint32Array(CATEGORY_IDS.length);
  byKind.forEach((count, slot) => {
    byCategory[CATEGORY_IDS.indexOf(index.kindCategories[slot])] += count;
  });

  const wards = ranked(index.wardIds, byWard);
  return {
    total: matches.length,
    withPhone,
    categories: ranked(CATEGORY_IDS, byCategory),
    kinds: ranked(index.kindIds, byKind),
    topWards: wards.slice(0, TOP_WARDS),
    otherWards: wards.slice(TOP_WARDS),
    wardCount: wards.filter(({ id }) => id !== UNASSIGNED).length,
    emptyWards: index.wards.filter(
      ({ id }, slot) =>
        byWard[slot] === 0 && (chosenWardIds.length === 0 || chosenWardIds.includes(id))
    ),
  };
}

/** A whole percentage that says 0 only of none, and 100 only of all. */
export function percentOf(part: number, whole: number): number {
  if (part === 0) return 0;
  if (part === whole) return 100;
  return Math.min(99, Math.max(1, Math.round((part / whole) * 100)));
}

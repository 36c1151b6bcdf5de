import { kindOf } from '../kind-of';
import { KINDS } from '../kinds';
import type { CategoryId, CityData, Place, Ward } from '../model';
import { oncePer } from '../once-per';
import { UNASSIGNED } from './filter';

/** A city's places as columns of small numbers, each a slot in `kindIds` or `wardIds`. */
export interface PlaceIndex {
  readonly places: readonly Place[];
  readonly wards: readonly Ward[];
  /** The table of kinds in its order, then any that only a newer dataset knows. */
  readonly kindIds: readonly string[];
  readonly kindCategories: readonly CategoryId[];
  readonly kindTotals: readonly number[];
  /** The wards in their order, then `UNASSIGNED`. */
  readonly wardIds: readonly string[];
  readonly kindSlots: Uint16Array;
  readonly wardSlots: Uint16Array;
}

function slotsOf(ids: readonly string[]): Map<string | null, number> {
  return new Map(ids.map((id, slot) => [id, slot]));
}

/** One pass, since launch waits for it. Services, hours and names are indexed when first asked. */
export const placeIndexOf = oncePer(
  ({ places, wards }: Pick<CityData, 'places' | 'wards'>): PlaceIndex => {
    const kindIds = KINDS.map((kind) => kind.id);
    const kindCategories = KINDS.map((kind) => kind.category);
    const kindTotals = KINDS.map(() => 0);
    const wardIds = [...wards.map((ward) => ward.id), UNASSIGNED];
    const slotOfKind = slotsOf(kindIds);
    const slotOfWard = slotsOf(wardIds);
    const kindSlots = new Uint16Array(places.length);
    const wardSlots = new Uint16Array(places.length);

    for (let i = 0; i < places.length; i++) {
      const place = places[i];
      let kind = slotOfKind.get(place.subtype);
      if (kind === undefined) {
        kind = kindIds.push(place.subtype) - 1;
        kindCategories.push(place.category);
        kindTotals.push(0);
        slotOfKind.set(place.subtype, kind);
      }
      kindTotals[kind]++;
      kindSlots[i] = kind;
      wardSlots[i] = slotOfWard.get(place.wardId) ?? wards.length;
    }
    return { places, wards, kindIds, kindCategories, kindTotals, wardIds, kindSlots, wardSlots };
  }
);

/** The kinds of a category that this city has. */
export function kindsIn(index: PlaceIndex, category: CategoryId): string[] {
  return index.kindIds.filter(
    (_, slot) => index.kindCategories[slot] === category && index.kindTotals[slot] > 0
  );
}

export function categoryOfKind(index: PlaceIndex, kindId: string): CategoryId {
  return index.kindCategories[index.kindIds.indexOf(kindId)] ?? kindOf(kindId).category;
}

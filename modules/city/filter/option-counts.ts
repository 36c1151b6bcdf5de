import { type Choice, choiceKey } from './choices';
import { type Filter, OPERATORS, SERVICE_IDS } from './filter';
import type { PlaceIndex } from './place-index';
import { sieveOf } from './sieve';
import {
  MAY_BE_OPEN_BIT,
  operatorBit,
  PHONE_BIT,
  serviceBit,
  type StatusReader,
  traitsAt,
} from './traits';

export interface OptionCounts {
  readonly total: number;
  /**
   * The places that an option matches under the other groups' choices. Each service is a group of
   * its own, as they are ANDed, so its count is what ticking it would leave.
   */
  readonly of: (option: Choice) => number;
  /** The services that some place of the chosen kinds offers, anywhere in the city. */
  readonly serviceIds: readonly string[];
}

/** Counts every option in one pass: a place that fails just one OR group counts in that group. */
export function countOptions(
  index: PlaceIndex,
  filter: Filter,
  statusOf: StatusReader
): OptionCounts {
  const { kindSlots, wardSlots } = index;
  const { kinds, wards, needed, operators, found } = sieveOf(index, filter);
  const traits = traitsAt(index, statusOf);
  const byKind = new Uint32Array(kinds.length);
  const byWard = new Uint32Array(wards.length);
  const byTraits = new Map<number, number>();
  let offered = 0;

  for (let i = 0, placeCount = traits.length; i < placeCount; i++) {
    const bits = traits[i];
    const kindPasses = kinds[kindSlots[i]] === 1;
    if (kindPasses) offered |= bits;
    if ((bits & needed) !== needed || (found !== null && found[i] === 0)) continue;
    const wardPasses = wards[wardSlots[i]] === 1;
    if (kindPasses && wardPasses) byTraits.set(bits, (byTraits.get(bits) ?? 0) + 1);
    if (operators !== 0 && (bits & operators) === 0) continue;
    if (wardPasses) byKind[kindSlots[i]]++;
    if (kindPasses) byWard[wardSlots[i]]++;
  }

  const counts = new Map<string, number>();
  const add = (option: Choice, count: number): void => {
    const key = choiceKey(option);
    counts.set(key, (counts.get(key) ?? 0) + count);
  };
  const countWith = (allOf: number, oneOf: number = operators): number => {
    let sum = 0;
    byTraits.forEach((count, bits) => {
      if ((bits & allOf) === allOf && (oneOf === 0 || bits & oneOf)) sum += count;
    });
    return sum;
  };

  index.kindIds.forEach((id, slot) => {
    add({ group: 'subtypes', id }, byKind[slot]);
    add({ group: 'categories', id: index.kindCategories[slot] }, byKind[slot]);
  });
  index.wardIds.forEach((id, slot) => add({ group: 'wardIds', id }, byWard[slot]));
  for (const id of SERVICE_IDS) add({ group: 'services', id }, countWith(serviceBit(id)));
  for (const id of OPERATORS) add({ group: 'operators', id }, countWith(0, operatorBit(id)));
  add({ group: 'hasPhone' }, countWith(PHONE_BIT));
  add({ group: 'openNow' }, countWith(MAY_BE_OPEN_BIT));

  return {
    total: countWith(0),
    of: (option) => counts.get(choiceKey(option)) ?? 0,
    serviceIds: SERVICE_IDS.filter((id) => offered & serviceBit(id)),
  };
}

import type { Filter } from './filter';
import type { PlaceIndex } from './place-index';
import { sieveOf } from './sieve';
import { type StatusReader, timelessTraitsOf, traitsAt } from './traits';

/** The places that pass a filter, as rising indices into `index.places`. */
export function findMatches(
  index: PlaceIndex,
  filter: Filter,
  statusOf: StatusReader
): Uint32Array {
  const { kindSlots, wardSlots } = index;
  const { kinds, wards, needed, operators, found } = sieveOf(index, filter);
  let traits: Int32Array | null = null;
  if (needed | operators)
    traits = filter.openNow ? traitsAt(index, statusOf) : timelessTraitsOf(index);

  const placeCount = kindSlots.length;
  const matches = new Uint32Array(placeCount);
  let count = 0;
  for (let i = 0; i < placeCount; i++) {
    if (kinds[kindSlots[i]] === 0 || wards[wardSlots[i]] === 0) continue;
    if (found !== null && found[i] === 0) continue;
    if (traits !== null) {
      if ((traits[i] & needed) !== needed) continue;
      if (operators !== 0 && (traits[i] & operators) === 0) continue;
    }
    matches[count++] = i;
  }
  return matches.subarray(0, count);
}

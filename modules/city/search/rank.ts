import type { PlaceIndex } from '../filter/place-index';
import { kindOf } from '../kind-of';
import { CATEGORY_IDS } from '../model';
import type { QueryMatch } from './match-query';
import { searchIndexOf } from './search-index';
import { FIT } from './word-list';

/** Each criterion is one digit of a number in this base, the weightiest first. */
const BASE = 8;

/**
 * The places that a query found, best first:
 * 1. of a kind that the query names, so that "school" lists schools above a School Road Clinic;
 * 2. found by name or by the start of a kind's phrase, and not by the "home" in "nursing home";
 * 3. of the more critical kind, and then category;
 * 4. with a name that starts as typed, holds the word, or only sounds like it.
 */
export function rankFound(index: PlaceIndex, { words, found, nameFits }: QueryMatch): number[] {
  const { kindSlots, places } = index;
  const typed = ` ${words.join(' ')}`;
  const { kindPhrases } = searchIndexOf(index);
  const tiers = kindPhrases.map((phrases) => {
    if (phrases.some((phrase) => `${typed} `.includes(phrase))) return 0;
    return phrases.some((phrase) => phrase.startsWith(typed)) ? 1 : 2;
  });
  const urgencies = index.kindIds.map(
    (id, slot) => kindOf(id).rank * BASE + CATEGORY_IDS.indexOf(index.kindCategories[slot])
  );

  // Each key ends in its place's index, so the sort is of plain numbers and calls nothing back.
  const placeCount = found.length;
  const keys = new Float64Array(placeCount);
  let count = 0;
  for (let i = found.indexOf(1); i >= 0; i = found.indexOf(1, i + 1)) {
    let fit = 0;
    for (let word = 0; word < nameFits.length && fit === 0; word++) fit = nameFits[word][i];
    const kind = kindSlots[i];
    const tier = fit > 0 && tiers[kind] === 2 ? 1 : tiers[kind];
    const misfit = (FIT.firstWord - fit) * 2 + (places[i].emergency ? 0 : 1);
    keys[count++] = ((tier * BASE * BASE + urgencies[kind]) * BASE + misfit) * placeCount + i;
  }
  keys.subarray(0, count).sort();
  const ranked: number[] = [];
  for (let k = 0; k < count; k++) ranked.push(keys[k] % placeCount);
  return ranked;
}

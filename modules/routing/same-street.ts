import type { Named } from '../city/model';

const WORD_FOR_ROAD =
  /\b(road|rd|street|st|(raj ?)?marga?|highway|path|sadak|bato)\b|(राज)?मार्ग|रोड|सडक|बाटो/g;

/** Each consonant, and below it the first letter of its usual Latin spelling. */
const DEVANAGARI = 'कखगघङचछजझञटठडढणतथदधनंपफबभमरृलवशषस';
const IN_LATIN = 'kkggnccjjnttddnttddnnppbbmrrlbsss';

/** Spellings of one name differ in their vowels, their doubled letters and their word for "road". */
function skeletonOf(name: string): string {
  return (
    name
      .toLowerCase()
      .replace(WORD_FOR_ROAD, '')
      // A capital keeps the letter of "Lane A" from being dropped as a vowel.
      .replace(/ [a-z]$/, (letter) => letter.toUpperCase())
      .replace(/[\u0900-\u0963]/g, (letter) => IN_LATIN[DEVANAGARI.indexOf(letter)] ?? '')
      .replace(/[aeiouyhà-ÿ\s.,;:'’()-]/g, '')
      .replace(/[vw]/g, 'b')
      .replace(/f/g, 'p')
      .replace(/z/g, 'j')
      .replace(/([a-z])\1+/g, '$1')
  );
}

const knownSkeletons = new WeakMap<Named, readonly string[]>();

/** Of the whole name, then of each part: some have a locality or a second name after a comma. */
function skeletonsOf(street: Named): readonly string[] {
  const skeletons =
    knownSkeletons.get(street) ?? [street.name, ...street.name.split(/[,;]/)].map(skeletonOf);
  knownSkeletons.set(street, skeletons);
  return skeletons;
}

function isPartOf(short: Named, long: Named): boolean {
  return skeletonsOf(long).includes(skeletonsOf(short)[0]);
}

/** True for "Aadarsha Marg" and "आदर्श मार्ग", and for two streets with no name. */
export function isSameStreet(a: Named | null, b: Named | null): boolean {
  if (a === b || !a || !b) return a === b;
  return (a.localName ?? a.name) === (b.localName ?? b.name) || isPartOf(a, b) || isPartOf(b, a);
}

import type { PlaceIndex } from '../filter/place-index';
import { namesOf, searchIndexOf } from './search-index';
import { wordsOf } from './spelling';
import { fitWord } from './word-list';

export interface QueryMatch {
  readonly query: string;
  readonly words: readonly string[];
  /** 1 for each place in whose names or kind every typed word starts a word. */
  readonly found: Uint8Array;
  /** For each typed word, how it fits each place's names. */
  readonly nameFits: readonly Uint8Array[];
}

/** The map, the counts and the result list all ask about the same keystroke. */
const latestMatches = new WeakMap<PlaceIndex, QueryMatch>();

function match(index: PlaceIndex, query: string): QueryMatch {
  const { places, kindSlots } = index;
  const words = wordsOf(query);
  const found = new Uint8Array(places.length).fill(1);
  if (words.length === 0) {
    // Punctuation alone makes no word, so it is looked for as it stands.
    for (let i = 0; i < places.length; i++) if (!namesOf(places[i]).includes(query)) found[i] = 0;
  }

  const { names, kindWords } = searchIndexOf(index);
  const nameFits = words.map((word) => {
    const inNames = fitWord(names, word);
    const inKinds = fitWord(kindWords, word);
    for (let i = 0, placeCount = found.length; i < placeCount; i++) {
      if (found[i] === 1 && inNames[i] === 0 && inKinds[kindSlots[i]] === 0) found[i] = 0;
    }
    return inNames;
  });
  return { query, words, found, nameFits };
}

export function matchQuery(index: PlaceIndex, typed: string): QueryMatch {
  const query = typed.trim();
  let latest = latestMatches.get(index);
  if (latest?.query !== query) latestMatches.set(index, (latest = match(index, query)));
  return latest;
}

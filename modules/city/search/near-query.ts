import { distance } from 'fastest-levenshtein';

import type { PlaceIndex } from '../filter/place-index';
import { searchIndexOf } from './search-index';
import { fitWord, type WordList } from './word-list';

const ONE_SLIP_FROM_CHARS = 4;
const TWO_SLIPS_FROM_CHARS = 6;

/** How often each word with this first letter occurs. People seldom get that letter wrong. */
function wordsStartingWith(letter: string, lists: readonly WordList[]): Map<string, number> {
  const uses = new Map<string, number>();
  const needle = ` ${letter}`;
  for (const { text } of lists.map((list) => list.plain)) {
    for (let at = text.indexOf(needle); at >= 0; at = text.indexOf(needle, at + 1)) {
      const word = text.slice(at + 1, text.indexOf(' ', at + 1)).trimEnd();
      uses.set(word, (uses.get(word) ?? 0) + 1);
    }
  }
  return uses;
}

function nearestWord(typed: string, lists: readonly WordList[]): string {
  if (typed.length < ONE_SLIP_FROM_CHARS) return typed;
  const allowed = typed.length < TWO_SLIPS_FROM_CHARS ? 1 : 2;
  let best = { word: typed, slips: allowed, uses: 0 };
  wordsStartingWith(typed[0], lists).forEach((uses, word) => {
    if (word.length < typed.length - allowed) return;
    let slips = word.length > typed.length + allowed ? Infinity : distance(typed, word);
    // The word may be only half typed.
    if (word.length > typed.length)
      slips = Math.min(slips, distance(typed, word.slice(0, typed.length)));
    if (slips < best.slips || (slips === best.slips && uses > best.uses))
      best = { word, slips, uses };
  });
  return best.word;
}

/** The typed words, with each that finds nothing swapped for the closest that does. */
export function findNearQuery(index: PlaceIndex, words: readonly string[]): string | null {
  const { names, kindWords } = searchIndexOf(index);
  const lists = [names, kindWords];
  const near = words.map((word) =>
    lists.some((list) => fitWord(list, word).some(Boolean)) ? word : nearestWord(word, lists)
  );
  return near.some((word, i) => word !== words[i]) ? near.join(' ') : null;
}

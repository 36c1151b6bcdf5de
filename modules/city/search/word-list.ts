import { plainSpelling, soundSpelling, wordsOf } from './spelling';

/**
 * Many short texts as the lines of one string, with a space before every word. The engine's own
 * `indexOf` then does the searching, which is quick even where JavaScript is interpreted.
 */
interface Lines {
  readonly text: string;
  /** Where each line ends. */
  readonly ends: Uint32Array;
}

export interface WordList {
  readonly plain: Lines;
  readonly sounds: Lines;
}

/** How well a typed word fits an entry. Zero is not at all. */
export const FIT = { bySound: 1, laterWord: 2, firstWord: 3 } as const;

/** Shorter words sound like too much: "f" would find every pharmacy. */
const SOUND_FROM_CHARS = 4;
const LINE_BREAKS = /\n/g;

function linesOf(text: string, count: number): Lines {
  const ends = new Uint32Array(count);
  for (let i = 0, end = -1; i < count; i++) ends[i] = end = text.indexOf('\n', end + 1);
  return { text, ends };
}

export function createWordList(entries: readonly string[]): WordList {
  const plain = plainSpelling(
    entries.map((entry) => ` ${entry.replace(LINE_BREAKS, ' ')}\n`).join('')
  );
  return {
    plain: linesOf(plain, entries.length),
    sounds: linesOf(soundSpelling(plain), entries.length),
  };
}

function mark({ text, ends }: Lines, needle: string, fits: Uint8Array, bySound: boolean): void {
  let line = 0;
  for (let at = text.indexOf(needle); at >= 0; at = text.indexOf(needle, ends[line])) {
    while (ends[line] < at) line++;
    if (bySound) fits[line] = FIT.bySound;
    else fits[line] = at === 0 || text[at - 1] === '\n' ? FIT.firstWord : FIT.laterWord;
  }
}

/** Each entry's `FIT` for a word from `wordsOf`, taken as the start of one of the entry's words. */
export function fitWord({ plain, sounds }: WordList, word: string): Uint8Array {
  const fits = new Uint8Array(plain.ends.length);
  if (word.length >= SOUND_FROM_CHARS) mark(sounds, soundSpelling(` ${word}`), fits, true);
  mark(plain, ` ${word}`, fits, false);
  return fits;
}

/** Searches a short list, such as the kinds or the wards, by the rules that find places. */
export function searchList<T>(
  items: readonly T[],
  textOf: (item: T) => string,
  query: string
): readonly T[] {
  const words = wordsOf(query);
  if (words.length === 0) return items;
  const list = createWordList(items.map(textOf));
  const fits = words.map((word) => fitWord(list, word));
  return items.filter((_, i) => fits.every((fit) => fit[i] > 0));
}

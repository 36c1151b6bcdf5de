import { phrasesOf } from '@modules/city/search/search-index';
import { wordsOf } from '@modules/city/search/spelling';
import { createWordList, fitWord } from '@modules/city/search/word-list';

const LINES = [
  { id: 'ambulance', kind: 'ambulance' },
  { id: 'police', kind: 'police' },
  { id: 'fire', kind: 'fire_station' },
];

/** Fewer would offer the police to everyone who starts to type "Pokhara". */
const FROM_CHARS = 3;

/** Only the first word of a phrase tells: "fire" asks for help, and "station" does not. */
const TELLING_WORDS = createWordList(
  LINES.map(({ kind }) =>
    phrasesOf(kind)
      .map((phrase) => wordsOf(phrase)[0])
      .join(' ')
  )
);

/** The ids of the emergency lines that any word of a query names, in any language. */
export function linesAskedFor(query: string): string[] {
  const fits = wordsOf(query)
    .filter((word) => word.length >= FROM_CHARS)
    .map((word) => fitWord(TELLING_WORDS, word));
  return LINES.filter((_, line) => fits.some((fit) => fit[line] > 0)).map(({ id }) => id);
}

import type { PlaceIndex } from '../filter/place-index';
import { kindOf } from '../kind-of';
import { LANGUAGES, type Place } from '../model';
import { oncePer } from '../once-per';
import { wordsOf } from './spelling';
import { createWordList, type WordList } from './word-list';

export interface SearchIndex {
  /** An entry for each place. */
  readonly names: WordList;
  /** An entry for each kind's slot. */
  readonly kindWords: WordList;
  /** The same, phrase by phrase, each with a space on both sides. */
  readonly kindPhrases: readonly (readonly string[])[];
}

function pluralOf(label: string): string {
  if (label.endsWith('s')) return label;
  if (label.endsWith('y')) return `${label.slice(0, -1)}ies`;
  return label.endsWith('ch') ? `${label}es` : `${label}s`;
}

/** What people call a kind, in every language. */
export function phrasesOf(kindId: string): string[] {
  const { label, words } = kindOf(kindId);
  return [
    ...LANGUAGES.flatMap((language) => [label[language], ...words[language]]),
    pluralOf(label.en),
  ];
}

export function namesOf(place: Place): string {
  return `${place.name} ${place.localName ?? ''} ${place.otherNames.join(' ')}`;
}

/** Built on first use. A search box can call it on focus, so that the first key need not wait. */
export const searchIndexOf = oncePer(({ places, kindIds }: PlaceIndex): SearchIndex => {
  const phrases = kindIds.map(phrasesOf);
  return {
    names: createWordList(places.map(namesOf)),
    kindWords: createWordList(phrases.map((ofKind) => ofKind.join(' '))),
    kindPhrases: phrases.map((ofKind) => ofKind.map((phrase) => ` ${wordsOf(phrase).join(' ')} `)),
  };
});

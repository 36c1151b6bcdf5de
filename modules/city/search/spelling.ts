import { toAsciiDigits } from '../digits';

/** Latin accents, the nukta, and the invisible joiners that Devanagari keyboards leave behind. */
const MARKS = /[\u0300-\u036f]|\u093c|[\u200b-\u200d]/g;
const LIGATURES = /[œæßø]/g;
const SPELLED_OUT: Readonly<Record<string, string>> = { œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o' };
const PUNCTUATION = /[-.,;:!?/|()[\]{}"'`«»।॥\u2010-\u201f]|[^\S\n ]/g;
/** Each is a word of its own, so that `<b>` or `%` finds only names that hold it. */
const SYMBOLS = /[%_<>&+#@*=$^~\\]/g;
const SPACES = /\s+/;

/** Spellings that stand for one sound, in romanised Nepali and in Devanagari. */
const SAME_SOUNDS: Readonly<Record<string, string>> = {
  ph: 'f',
  sh: 's',
  chh: 'ch',
  aa: 'a',
  ee: 'i',
  oo: 'u',
  owk: 'ok',
  ' v': ' b',
  v: 'w',
  'ी': 'ि',
  'ू': 'ु',
  ई: 'इ',
  श: 'स',
  ष: 'स',
  व: 'ब',
  ण: 'न',
  ञ: 'न',
  'ँ': 'ं',
  ङ्: 'ं',
};
const SOUNDS = new RegExp(Object.keys(SAME_SOUNDS).join('|'), 'g');

/** Lower case, with no accents and with spaces between words. Line breaks stay. */
export function plainSpelling(text: string): string {
  return toAsciiDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(MARKS, '')
    .replace(LIGATURES, (letter) => SPELLED_OUT[letter])
    .replace(PUNCTUATION, ' ')
    .replace(SYMBOLS, ' $& ');
}

/** Makes Phewa and Fewa one word. Takes a plain spelling with a space before each word. */
export function soundSpelling(plain: string): string {
  return plain.replace(SOUNDS, (spelling) => SAME_SOUNDS[spelling]);
}

export function wordsOf(text: string): string[] {
  return plainSpelling(text).split(SPACES).filter(Boolean);
}

import type { Named, Tags } from '../city/model';
import type { GraphSections } from './graph-format';

/** Mappers' notes to one another, which are no names. */
const PLACEHOLDER = /^(fixme|unnamed|no ?name)$/i;

function lineOf(tags: Tags, languages: readonly string[]): string {
  const name = tags['name:en'] ?? tags.name ?? '';
  const localName = tags[`name:${languages[0]}`];
  if (name === '' || PLACEHOLDER.test(name)) return '';
  return [name, localName ?? ''].map((text) => text.replace(/\s+/g, ' ')).join('\t');
}

export function writeStreetNames(
  edgeTags: readonly Tags[],
  languages: readonly string[]
): Pick<GraphSections, 'edgeName' | 'names'> {
  const lineNumbers = new Map([['', 0]]);
  const edgeName = Uint32Array.from(edgeTags, (tags) => {
    const line = lineOf(tags, languages);
    const number = lineNumbers.get(line) ?? lineNumbers.size;
    lineNumbers.set(line, number);
    return number;
  });
  return { edgeName, names: new TextEncoder().encode(Array.from(lineNumbers.keys()).join('\n')) };
}

export function readStreetNames(section: Uint8Array): (Named | null)[] {
  return new TextDecoder()
    .decode(section)
    .split('\n')
    .map((line) => {
      const [name, localName] = line.split('\t');
      return name ? { name, localName: localName || null } : null;
    });
}

const WORD_FOR_ROAD =
  /\b(r[ao]*d|street|st|(raj ?)?marga?|highway|path|sadak|bato)\b|मार्ग|रोड|सडक/g;

/** Romanised names differ mostly in their vowels, their doubled letters and their word for "road". */
function skeletonOf(name: string): string {
  return name
    .toLowerCase()
    .replace(WORD_FOR_ROAD, '')
    .replace(/[aeiouyhà-ÿ\s.,;:'’()-]/g, '')
    .replace(/[vw]/g, 'b')
    .replace(/([a-z])\1+/g, '$1');
}

/** True for "Aadarsha Marg" and "Adarsha Marga", and for two streets with no name. */
export function isSameStreet(a: Named | null, b: Named | null): boolean {
  if (a === b || !a || !b) return a === b;
  return (
    skeletonOf(a.name) === skeletonOf(b.name) || (a.localName ?? a.name) === (b.localName ?? b.name)
  );
}

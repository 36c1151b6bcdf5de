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

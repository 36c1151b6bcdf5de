import type { Named } from '../city/model';
import type { GraphSections } from './graph-format';

export function writeStreetNames(
  edgeNames: readonly Named[]
): Pick<GraphSections, 'edgeName' | 'names'> {
  const lineNumbers = new Map([['', 0]]);
  const edgeName = Uint32Array.from(edgeNames, ({ name, localName }) => {
    const line = localName ? `${name}\t${localName}` : name;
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

import type { Position } from 'geojson';

/** Joins lines that run on from one another, as OSM cuts one street or coast into many ways. */
export function joinLines(lines: readonly Position[][]): Position[][] {
  const byStart = new Map(lines.map((line) => [String(line[0]), line]));
  const ends = new Set(lines.map((line) => String(line.at(-1))));
  const heads = lines.filter((line) => !ends.has(String(line[0])));
  const unused = new Set(lines);
  const chains: Position[][] = [];
  // What is left after the heads are rings and branches, which may start anywhere.
  for (const first of [...heads, ...lines]) {
    const chain = [first[0]];
    let line: Position[] | undefined = first;
    while (line && unused.delete(line)) {
      for (const point of line.slice(1)) chain.push(point);
      line = byStart.get(String(line.at(-1)));
    }
    if (chain.length > 1) chains.push(chain);
  }
  return chains;
}

import type { Translated } from '@modules/city/model';

import type { Chance } from './chance';
import { streetNames } from './names';
import { MAIN_ROADS } from './plan';
import { curveThrough, headingAt, type Point, QUARTER_TURN } from './plane';
import { isFootpath, type Street, STREET_STEP_M, StreetMap, type StreetPoint } from './street-map';
import type { Terrain } from './terrain';
import { blockM, type Ground, type Trace, traceStreet } from './trace-street';

/** Distances in blocks, which are short in town and long in the country. */
interface Round {
  readonly gapBlocks: number;
  readonly lengthBlocks: readonly [min: number, max: number];
}

/** A few long streets first and short ones last, which is how a town fills in. */
const ROUNDS: readonly Round[] = [
  { gapBlocks: 4, lengthBlocks: [6, 14] },
  { gapBlocks: 3, lengthBlocks: [4, 9] },
  { gapBlocks: 1.5, lengthBlocks: [2, 6] },
  { gapBlocks: 1.2, lengthBlocks: [1, 4] },
  { gapBlocks: 1, lengthBlocks: [0.7, 3] },
];

/** Lays the plan's roads, then lets every street put out side streets, round after round. */
export function growStreets(terrain: Terrain, chance: Chance): StreetMap {
  const map = new StreetMap();
  const ground = { map, terrain, chance };
  const names = streetNames(chance).reverse();
  layMainRoads(ground);
  for (const { drive, walks } of terrain.parks) {
    map.lay({ highway: 'residential', name: names.pop(), points: drive });
    for (const points of walks) map.lay({ highway: 'footway', points });
  }
  for (const { gapBlocks, lengthBlocks } of ROUNDS) {
    const starts = map.streets.flatMap((street) => turnings(street, gapBlocks, ground));
    for (const start of chance.shuffled(starts)) {
      const trace = traceStreet(start, chance.range(...lengthBlocks), ground);
      if (trace.points.length >= 4) map.lay(sideStreet(trace, start.street, names, ground));
    }
  }
  return map;
}

function layMainRoads({ map, terrain, chance }: Ground): void {
  const bends = chance.field(520);
  for (const { highway, name, guides } of MAIN_ROADS) {
    const swayM = highway === 'trunk' || highway === 'primary' ? 55 : 120;
    const sway = (point: Point): number =>
      swayM * bends(point) * (1.1 - terrain.density(point)) ** 2;
    map.lay({ highway, name, isMain: true, points: curveThrough(guides, STREET_STEP_M, sway) });
  }
}

/** Where side streets may leave a street, and on what heading. */
function turnings(street: Street, gapBlocks: number, { terrain, chance }: Ground): StreetPoint[] {
  const { points } = street;
  const stepsFrom = (point: Point, gaps: number): number =>
    Math.ceil((gaps * gapBlocks * blockM(terrain.density(point))) / STREET_STEP_M);
  const starts: StreetPoint[] = [];
  let i = stepsFrom(points[0], chance.range(0.3, 1));
  while (i < points.length) {
    const point = points[i];
    const density = terrain.density(point);
    // A path that reaches the town leaves the land there to streets.
    const demand = isFootpath(street) || street.highway === 'track' ? -3 * density : density;
    const likelihood = terrain.isWooded(point) ? 0.26 : Math.min(0.92, 0.52 + demand);
    const along = headingAt(points, i) + chance.range(-0.3, 0.3) * (1.2 - density);
    for (const turn of [QUARTER_TURN, -QUARTER_TURN]) {
      if (chance.happens(likelihood)) starts.push({ point, heading: along + turn, street });
    }
    i += stepsFrom(point, chance.range(0.75, 1.3));
  }
  return starts;
}

function sideStreet(
  trace: Trace,
  parent: Street,
  unusedNames: Translated[],
  ground: Ground
): Street {
  const { points, joins } = trace;
  const { terrain, chance } = ground;
  const highway = classify(trace, parent, ground);
  if (highway !== 'residential') return { highway, points };
  const density = terrain.density(middleOf(points));
  const name = chance.happens(0.3 + density) ? unusedNames.pop() : undefined;
  // Only between two main roads, so that a car can always get in and out.
  const isOneWay = parent.isMain && joins?.isMain && density > 0.8 && chance.happens(0.25);
  return { highway, name, isOneWay, points };
}

/** Paths lead only to paths, and tracks to nothing better, so that no street is cut off. */
function classify({ points, joins }: Trace, parent: Street, { terrain, chance }: Ground): string {
  const isInTown = terrain.density(middleOf(points)) > 0.16;
  if (isFootpath(parent)) return isInTown ? 'footway' : 'path';
  if (parent.highway === 'track') return chance.pick(['track', 'path']);
  if (terrain.isWooded(middleOf(points))) return chance.pick(['track', 'path', 'path']);
  if (!isInTown) {
    const isLane = parent.isMain || joins !== undefined || points.length > 30;
    return isLane ? 'unclassified' : chance.pick(['track', 'track', 'path']);
  }
  const isAlley = !parent.isMain && points.length < 6 && chance.happens(0.35);
  return isAlley ? chance.pick(['service', 'living_street', 'footway']) : 'residential';
}

function middleOf(points: readonly Point[]): Point {
  return points[Math.floor(points.length / 2)];
}

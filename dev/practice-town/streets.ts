import type { Translated } from '@modules/city/model';

import type { Chance } from './chance';
import { streetNames } from './names';
import { MAIN_ROADS, ROUNDABOUTS } from './plan';
import {
  advance,
  curveThrough,
  distanceM,
  headingAt,
  headingTo,
  type Point,
  QUARTER_TURN,
} from './plane';
import { PointGrid } from './point-grid';
import type { Terrain } from './terrain';

export interface Street {
  readonly highway: string;
  readonly name?: Translated;
  /** 0 for a main road, 1 for a street off one, and so on. */
  readonly depth: number;
  readonly oneWay?: boolean;
  /** Streets meet where they hold the same point. */
  readonly points: readonly Point[];
}

interface StreetPoint {
  readonly point: Point;
  readonly heading: number;
  readonly street: Street;
}

export interface StreetMap {
  readonly streets: readonly Street[];
  readonly grid: PointGrid<StreetPoint>;
}

interface Trace {
  readonly points: Point[];
  /** The street that it ends on, unless it is a dead end. */
  readonly joins?: Street;
}

export const STREET_STEP_M = 20;
/** More than a step, so that no street can cross another without meeting it. */
const JOIN_M = 27;
const MAX_DEPTH = 7;

export function isFootpath({ highway }: Street): boolean {
  return highway === 'path' || highway === 'footway';
}

/**
 * Lays the main roads, then lets each street put out side streets, round after round. A street
 * runs until it meets another, comes alongside one, or peters out, so blocks fill as in a real town.
 */
export function growStreets(terrain: Terrain, chance: Chance): StreetMap {
  const streets: Street[] = [];
  const grid = new PointGrid<StreetPoint>();
  const lay = (street: Street): void => {
    streets.push(street);
    street.points.forEach((point, i) =>
      grid.add({ point, heading: headingAt(street.points, i), street })
    );
  };

  const bends = chance.field(520);
  for (const { highway, name, guides } of MAIN_ROADS) {
    const swayM = highway === 'trunk' || highway === 'primary' ? 55 : 120;
    const sway = (point: Point): number =>
      swayM * bends(point) * (1.1 - terrain.density(point)) ** 2;
    lay({ highway, name, depth: 0, points: curveThrough(guides, STREET_STEP_M, sway) });
  }

  const names = streetNames(chance).reverse();
  for (let depth = 1; depth <= MAX_DEPTH; depth++) {
    const parents = streets.filter((street) => street.depth === depth - 1);
    const starts = parents.flatMap((parent) => turnings(parent, terrain, chance));
    for (const start of chance.shuffled(starts)) {
      const trace = traceStreet(start, grid, terrain, chance);
      if (trace.points.length < (trace.joins ? 3 : 4)) continue;
      const middle = trace.points[trace.points.length >> 1];
      const highway = classify(trace, start.street, middle, terrain, chance);
      const isTownStreet = highway === 'residential';
      const isNamed = isTownStreet && chance.happens(0.3 + terrain.density(middle));
      // Only between two main roads, so that a car can always get in and out.
      const oneWay =
        isTownStreet &&
        depth === 1 &&
        trace.joins?.depth === 0 &&
        terrain.density(middle) > 0.85 &&
        chance.happens(0.5);
      lay({
        highway,
        name: isNamed ? names.pop() : undefined,
        depth,
        oneWay,
        points: trace.points,
      });
    }
  }
  return { streets, grid };
}

/** The usual gap between parallel streets. */
function blockM(density: number): number {
  return 62 / (0.17 + 0.83 * density);
}

function turnings(street: Street, terrain: Terrain, chance: Chance): StreetPoint[] {
  const starts: StreetPoint[] = [];
  let i = chance.integer(2, 4);
  while (i < street.points.length) {
    const point = street.points[i];
    const density = terrain.density(point);
    const likelihood =
      (terrain.isWooded(point) ? 0.3 : 0.75) / (1 + 0.5 * street.depth) + 1.6 * density;
    const along = headingAt(street.points, i) + chance.range(-0.3, 0.3) * (1.25 - density);
    for (const turn of [QUARTER_TURN, -QUARTER_TURN]) {
      if (chance.happens(Math.min(0.88, likelihood)))
        starts.push({ point, heading: along + turn, street });
    }
    i += Math.round((blockM(density) * chance.range(0.75, 1.4)) / STREET_STEP_M);
  }
  return starts;
}

function traceStreet(
  start: StreetPoint,
  grid: PointGrid<StreetPoint>,
  terrain: Terrain,
  chance: Chance
): Trace {
  const points = [start.point];
  const lengthM =
    blockM(terrain.density(start.point)) * chance.range(1, start.street.depth === 0 ? 7 : 5);
  let { heading, point } = start;
  let bend = 0;
  while (points.length * STREET_STEP_M < lengthM) {
    const density = terrain.density(point);
    bend = 0.7 * bend + chance.range(-1, 1) * (0.025 + 0.17 * (1 - density) ** 3);
    // Town streets run straight, and kink where they once went round a field.
    const kink = chance.happens(0.07) ? chance.range(-0.4, 0.4) : 0;
    heading += bend + kink + 0.06 * (start.heading - heading);
    const next = advance(point, heading, STREET_STEP_M);
    const isAtRoundabout = ROUNDABOUTS.some(
      (centre) => distanceM(centre, next) < 3 * STREET_STEP_M
    );
    if (isAtRoundabout || !terrain.isBuildable(next)) break;

    const isLeaving = points.length === 1;
    const near = grid
      .within(next, 0.58 * blockM(density))
      .filter(({ street }) => !(isLeaving && street === start.street));
    const [met] = near
      .filter((other) => distanceM(other.point, next) < JOIN_M)
      .sort((a, b) => distanceM(a.point, next) - distanceM(b.point, next));
    if (met) {
      if (isLeaving || isParallel(met.heading, heading)) break;
      return { points: steerTo([...points, next], heading, met.point), joins: met.street };
    }
    if (near.some((other) => other.street !== start.street && isAlongside(other, next, heading)))
      break;
    points.push((point = next));
  }
  return { points };
}

function isParallel(heading: number, other: number): boolean {
  return Math.abs(Math.cos(heading - other)) > 0.82;
}

function isAlongside(other: StreetPoint, point: Point, heading: number): boolean {
  return isParallel(other.heading, heading) && !isParallel(headingTo(point, other.point), heading);
}

/** Eases the last few points sideways, so that the street reaches its junction with no hook. */
function steerTo(points: readonly Point[], heading: number, junction: Point): Point[] {
  const last = points.length - 1;
  const missM =
    distanceM(points[last], junction) * Math.sin(headingTo(points[last], junction) - heading);
  const first = Math.max(0, last - 5);
  const eased = points.map((point, i) =>
    i <= first
      ? point
      : advance(point, heading + QUARTER_TURN, (missM * (i - first)) / (last + 1 - first))
  );
  return [...eased, junction];
}

function classify(
  trace: Trace,
  parent: Street,
  middle: Point,
  terrain: Terrain,
  chance: Chance
): string {
  const isInTown = terrain.density(middle) > 0.16;
  if (isFootpath(parent)) return isInTown ? 'footway' : 'path';
  if (terrain.isWooded(middle)) return chance.happens(0.7) ? 'path' : 'track';
  if (!isInTown) {
    const isLane = parent.highway !== 'track' && (parent.depth === 0 || trace.joins !== undefined);
    return isLane ? 'unclassified' : chance.pick(['track', 'track', 'path']);
  }
  const isAlley = parent.depth > 0 && trace.points.length < 6 && chance.happens(0.35);
  return isAlley ? chance.pick(['service', 'living_street', 'footway']) : 'residential';
}

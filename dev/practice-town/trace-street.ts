import type { Chance } from './chance';
import { ROUNDABOUTS } from './plan';
import { advance, distanceM, headingTo, nearestTo, type Point, QUARTER_TURN } from './plane';
import { type Street, STREET_STEP_M, type StreetMap, type StreetPoint } from './street-map';
import type { Terrain } from './terrain';

export interface Ground {
  readonly map: StreetMap;
  readonly terrain: Terrain;
  readonly chance: Chance;
}

export interface Trace {
  readonly points: Point[];
  /** The street that it ends on, unless it is a dead end. */
  readonly joins?: Street;
}

/** More than a step, so that no street can cross another without meeting it. */
const JOIN_M = 27;
/** How far past its end a street goes on, if that takes it to another street. */
const REACH_BLOCKS = 1.3;

/** The usual gap between parallel streets. */
export function blockM(density: number): number {
  return 62 / (0.24 + 0.76 * density);
}

/** Runs a street out from `start` until it meets another, comes alongside one, or peters out. */
export function traceStreet(
  start: StreetPoint,
  blocks: number,
  { map, terrain, chance }: Ground
): Trace {
  const points = [start.point];
  let deadEndSteps = Math.round((blocks * blockM(terrain.density(start.point))) / STREET_STEP_M);
  let { heading, point } = start;
  let bend = 0;
  for (;;) {
    const density = terrain.density(point);
    if ((points.length - deadEndSteps) * STREET_STEP_M > REACH_BLOCKS * blockM(density)) break;
    // Country lanes wind. Town streets run straight, and kink where they once went round a field.
    bend = 0.7 * bend + chance.range(-1, 1) * (0.022 + 0.19 * (1 - density) ** 3);
    const kink = chance.happens(0.06) ? chance.range(-0.35, 0.35) : 0;
    heading += bend + kink + 0.06 * (start.heading - heading);
    const next = advance(point, heading, STREET_STEP_M);
    if (isAtRoundabout(next) || !terrain.isBuildable(next)) break;

    const isLeaving = points.length === 1;
    const touched = map
      .within(next, JOIN_M)
      .filter(({ street }) => !isLeaving || street !== start.street);
    if (touched.length > 0) {
      const met = nearestTo(next, touched);
      if (isLeaving || isParallel(met.heading, heading)) break;
      return { points: steerTo([...points, next], heading, met.point), joins: met.street };
    }
    const isCrowded =
      points.length < deadEndSteps &&
      map
        .within(next, 0.58 * blockM(density))
        .some((other) => other.street !== start.street && isAlongside(other, next, heading));
    if (isCrowded && points.length <= 2) break;
    if (isCrowded) deadEndSteps = points.length;
    points.push(next);
    point = next;
  }
  return { points: points.slice(0, deadEndSteps) };
}

function isAtRoundabout(point: Point): boolean {
  return ROUNDABOUTS.some((centre) => distanceM(centre, point) < 3 * STREET_STEP_M);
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

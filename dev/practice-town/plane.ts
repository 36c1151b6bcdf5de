import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@modules/city/geometry';
import type { LonLat } from '@modules/city/model';

/** Metres east and north of the town's main crossroads. */
export type Point = [x: number, y: number];

/** High in the mountains of western Nepal, so that the town lies over no real one. */
const ORIGIN: LonLat = [82.75, 29.45];
const METRES_PER_DEGREE_EAST = METRES_PER_DEGREE * Math.cos(ORIGIN[1] * RADIANS_PER_DEGREE);

export const QUARTER_TURN = Math.PI / 2;

export function toLonLat([x, y]: Point): LonLat {
  return [
    Math.round((ORIGIN[0] + x / METRES_PER_DEGREE_EAST) * 1e6) / 1e6,
    Math.round((ORIGIN[1] + y / METRES_PER_DEGREE) * 1e6) / 1e6,
  ];
}

export function distanceM(a: Point, b: Point): number {
  const dx = a[0] - b[0];
  const dy = a[1] - b[1];
  return Math.sqrt(dx * dx + dy * dy);
}

export function nearestTo<T extends { readonly point: Point }>(
  point: Point,
  items: readonly T[]
): T {
  return items.reduce((a, b) => (distanceM(b.point, point) < distanceM(a.point, point) ? b : a));
}

/** Radians anticlockwise from east, like every heading here. */
export function headingTo(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

export function headingAt(line: readonly Point[], index: number): number {
  return headingTo(line[Math.max(0, index - 1)], line[Math.min(line.length - 1, index + 1)]);
}

export function advance(from: Point, heading: number, lengthM: number): Point {
  return [from[0] + Math.cos(heading) * lengthM, from[1] + Math.sin(heading) * lengthM];
}

export function between(a: Point, b: Point, share: number): Point {
  return [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share];
}

/** Chaikin's corner cutting. The ends stay, so lines that met still meet. */
export function roundCorners(line: readonly Point[]): Point[] {
  const cuts = line.slice(1).flatMap((to, i) => [0.25, 0.75].map((t) => between(line[i], to, t)));
  return [line[0], ...cuts.slice(1, -1), line[line.length - 1]];
}

/**
 * A smooth line with a point about every `stepM`, which holds the guides themselves.
 * Between guides it strays sideways by `swayM`.
 */
export function curveThrough(
  guides: readonly Point[],
  stepM: number,
  swayM: (point: Point) => number = () => 0
): Point[] {
  const spans = guides.slice(1).flatMap((to, i) => {
    const from = guides[i];
    const spanM = distanceM(from, to);
    const pullOut = advance(from, headingAt(guides, i), spanM / 3);
    const pullIn = advance(to, headingAt(guides, i + 1), -spanM / 3);
    const count = Math.ceil((4 * spanM) / stepM);
    const fine = Array.from({ length: count + 1 }, (_, step) => {
      const t = step / count;
      const middle = between(pullOut, pullIn, t);
      const early = between(between(from, pullOut, t), middle, t);
      const point = between(early, between(middle, between(pullIn, to, t), t), t);
      const sidewaysM = swayM(point) * Math.sin(Math.PI * t) ** 2;
      return advance(point, headingTo(from, to) + QUARTER_TURN, sidewaysM);
    });
    return [...spacedEvenly(fine, stepM).slice(1, -1), to];
  });
  return [guides[0], ...spans];
}

/** The same line, with its points at equal gaps of at most `stepM`. */
export function spacedEvenly(line: readonly Point[], stepM: number): Point[] {
  let lengthM = 0;
  const marksM = line.map((point, i) => (lengthM += distanceM(line[Math.max(0, i - 1)], point)));
  const count = Math.ceil(lengthM / stepM);
  let i = 1;
  const inner = Array.from({ length: count - 1 }, (_, step) => {
    const markM = (lengthM * (step + 1)) / count;
    while (marksM[i] < markM) i++;
    return between(line[i - 1], line[i], (markM - marksM[i - 1]) / (marksM[i] - marksM[i - 1]));
  });
  return [line[0], ...inner, line[line.length - 1]];
}

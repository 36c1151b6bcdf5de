import type { LonLat } from '../city/model';
import { JOINED, STOPPING, UNITS_PER_CELL, UNITS_PER_DEGREE } from './graph-format';
import type { StreetGraph, TravelLayer } from './street-graph';

/** Where a point meets the road. */
export interface RoadPoint {
  readonly edge: number;
  /** How much of the edge's length lies before it, from 0 to 1. */
  readonly share: number;
  /** How many of the edge's points lie before it. */
  readonly pointsBefore: number;
  readonly x: number;
  readonly y: number;
  /** From the point to the road. */
  readonly gapM: number;
}

/** Hill villages inside a city can be an hour's walk from the nearest motor road. */
export const MAX_SNAP_M = 5000;
/** Most doors are beside a road, so the first look is a small one. */
const LOOK_RADII_M = [25, 75, 250, 1000, MAX_SNAP_M];

/** How much of an arc of the point's edge lies before the point. */
export function shareAlong(point: RoadPoint, arc: number): number {
  return arc & 1 ? 1 - point.share : point.share;
}

/** `move` indexes the graph's moves, and `part` is how far along that move the point lies. */
function roadPointAt(
  graph: StreetGraph,
  edge: number,
  move: number,
  part: number
): Omit<RoadPoint, 'gapM'> {
  const { moves, firstMove, metresPerX, metresPerY } = graph;
  const tail = graph.arcHead[edge * 2 + 1];
  let x = graph.junctionX[tail];
  let y = graph.junctionY[tail];
  let beforeM = 0;
  let totalM = 0;
  for (let i = firstMove[edge], end = firstMove[edge + 1]; i < end; i += 2) {
    const eastM = moves[i] * metresPerX;
    const northM = moves[i + 1] * metresPerY;
    const lengthM = Math.sqrt(eastM * eastM + northM * northM);
    totalM += lengthM;
    if (i > move) continue;
    const taken = i < move ? 1 : part;
    beforeM += lengthM * taken;
    x += moves[i] * taken;
    y += moves[i + 1] * taken;
  }
  return { edge, share: beforeM / totalM, pointsBefore: (move - firstMove[edge]) / 2 + 1, x, y };
}

/** The nearest point at which a trip can start or end, or null with none within `MAX_SNAP_M`. */
export function snapToRoad(
  graph: StreetGraph,
  { arcs }: TravelLayer,
  point: LonLat
): RoadPoint | null {
  const { index, moves, firstMove, edgeFlags, arcHead, junctionX, junctionY } = graph;
  const { metresPerX, metresPerY } = graph;
  const x = point[0] * UNITS_PER_DEGREE - graph.extent[0];
  const y = point[1] * UNITS_PER_DEGREE - graph.extent[1];
  if (!index || !Number.isFinite(x + y)) return null;

  for (const radiusM of LOOK_RADII_M) {
    const edges = index.search(
      (x - radiusM / metresPerX) / UNITS_PER_CELL,
      (y - radiusM / metresPerY) / UNITS_PER_CELL,
      (x + radiusM / metresPerX) / UNITS_PER_CELL,
      (y + radiusM / metresPerY) / UNITS_PER_CELL
    );
    let leastM2 = radiusM * radiusM;
    let nearest: [edge: number, move: number, part: number] | null = null;
    for (const edge of edges) {
      if (arcs[edge * 2] < JOINED && arcs[edge * 2 + 1] < JOINED) continue;
      if (!(edgeFlags[edge] & STOPPING)) continue;
      // Metres from the point to the start of each move in turn.
      let startX = (junctionX[arcHead[edge * 2 + 1]] - x) * metresPerX;
      let startY = (junctionY[arcHead[edge * 2 + 1]] - y) * metresPerY;
      for (let move = firstMove[edge], end = firstMove[edge + 1]; move < end; move += 2) {
        const eastM = moves[move] * metresPerX;
        const northM = moves[move + 1] * metresPerY;
        const foot = -(startX * eastM + startY * northM) / (eastM * eastM + northM * northM);
        const part = foot < 0 ? 0 : foot > 1 ? 1 : foot;
        const gapX = startX + eastM * part;
        const gapY = startY + northM * part;
        const gapM2 = gapX * gapX + gapY * gapY;
        if (gapM2 < leastM2) {
          leastM2 = gapM2;
          nearest = [edge, move, part];
        }
        startX += eastM;
        startY += northM;
      }
    }
    if (nearest) return { ...roadPointAt(graph, ...nearest), gapM: Math.sqrt(leastM2) };
  }
  return null;
}

import { Delaunay } from 'd3-delaunay';
import FlatQueue from 'flatqueue';

import type { Chance } from './chance';
import { distanceM, type Point, roundCorners } from './plane';
import type { Region } from './region';

/** A line that ward borders like to follow. To cross it costs as much as a walk of `detourM`. */
export interface Divide {
  readonly points: readonly Point[];
  readonly detourM: number;
}

export interface Border {
  /** The numbers of the wards on its two sides. */
  readonly sides: readonly [number, number];
  readonly points: readonly Point[];
}

/** The ward number of the land beyond the city limits. */
export const NO_WARD = 0;

/** Triangles that cover the region. Edge `e` is of triangle `e / 3`, and starts at `corners[e]`. */
interface Mesh {
  readonly points: readonly Point[];
  readonly detoursM: readonly number[];
  readonly corners: Uint32Array;
  /** The same edge as the neighbouring triangle has it, or -1 on the hull. */
  readonly twins: Int32Array;
}

const OPEN_LAND_STEP_M = 130;
const MAX_DIVIDE_EDGE_M = 30;

/**
 * Spreads a ward from each seat, numbered from 1, until they fill the city. Wards share their
 * borders, so they tile it exactly, and tend to stop at the river and at roads.
 */
export function drawBorders(
  seats: readonly Point[],
  divides: readonly Divide[],
  region: Region,
  chance: Chance
): Border[] {
  const mesh = triangulate(seats, divides, region, chance);
  const wards = spreadWards(mesh, seats.length, region);
  trimSpikes(mesh, wards);
  return traceBorders(mesh, wards);
}

function triangleOf(edge: number): number {
  return Math.floor(edge / 3);
}

function edgesOf(triangle: number): number[] {
  return [3 * triangle, 3 * triangle + 1, 3 * triangle + 2];
}

/** The seats are the mesh's first points. */
function triangulate(
  seats: readonly Point[],
  divides: readonly Divide[],
  { box }: Region,
  chance: Chance
): Mesh {
  const openLand: Point[] = [];
  for (let x = box[0]; x < box[2]; x += OPEN_LAND_STEP_M) {
    for (let y = box[1]; y < box[3]; y += OPEN_LAND_STEP_M) {
      openLand.push([x + chance.range(0, OPEN_LAND_STEP_M), y + chance.range(0, OPEN_LAND_STEP_M)]);
    }
  }
  const groups = [{ points: [...seats, ...openLand], detourM: 0 }, ...divides];
  const points = groups.flatMap((group) => group.points);
  const detoursM = groups.flatMap((group) => group.points.map(() => group.detourM));
  const { triangles, halfedges } = Delaunay.from(points);
  return { points, detoursM, corners: triangles, twins: halfedges };
}

/** Dijkstra from all seats at once. Returns each triangle's ward. */
function spreadWards(
  { points, detoursM, corners, twins }: Mesh,
  seatCount: number,
  region: Region
): Uint16Array {
  const centreOf = (triangle: number): Point => {
    const [a, b, c] = edgesOf(triangle).map((edge) => points[corners[edge]]);
    return [(a[0] + b[0] + c[0]) / 3, (a[1] + b[1] + c[1]) / 3];
  };
  const wards = new Uint16Array(corners.length / 3);
  const costsM = new Float64Array(wards.length).fill(Infinity);
  const queue = new FlatQueue<number>();
  const claim = (triangle: number, ward: number, costM: number): void => {
    wards[triangle] = ward;
    costsM[triangle] = costM;
    queue.push(triangle, costM);
  };
  corners.forEach((corner, edge) => {
    if (corner < seatCount) claim(triangleOf(edge), corner + 1, 0);
  });
  for (let triangle = queue.pop(); triangle !== undefined; triangle = queue.pop()) {
    const from = centreOf(triangle);
    for (const edge of edgesOf(triangle)) {
      const neighbour = triangleOf(twins[edge]);
      if (neighbour < 0 || costsM[neighbour] <= costsM[triangle]) continue;
      const [a, b] = [corners[edge], corners[twins[edge]]];
      const isDivide = distanceM(points[a], points[b]) < MAX_DIVIDE_EDGE_M;
      const to = centreOf(neighbour);
      const costM =
        costsM[triangle] +
        distanceM(from, to) +
        (isDivide ? Math.min(detoursM[a], detoursM[b]) : 0);
      if (costM < costsM[neighbour] && region.insideM(to) > 0)
        claim(neighbour, wards[triangle], costM);
    }
  }
  return wards;
}

/** Hands a triangle to a ward that holds two of its sides. Each move shortens a border, so it ends. */
function trimSpikes({ twins }: Mesh, wards: Uint16Array): void {
  const pending = Array.from(wards.keys());
  for (let triangle = pending.pop(); triangle !== undefined; triangle = pending.pop()) {
    const neighbours = edgesOf(triangle).map((edge) => triangleOf(twins[edge]));
    if (neighbours.includes(-1)) continue;
    const [a, b, c] = neighbours.map((neighbour) => wards[neighbour]);
    if (a !== b && b !== c && a !== c) continue;
    const commonest = b === c ? b : a;
    if (commonest === wards[triangle]) continue;
    wards[triangle] = commonest;
    pending.push(...neighbours);
  }
}

/** Joins the edges between two wards into lines, which end where three wards meet. */
function traceBorders({ points, corners, twins }: Mesh, wards: Uint16Array): Border[] {
  const sidesOf = (edge: number): [number, number] => [
    wards[triangleOf(edge)],
    wards[triangleOf(twins[edge])],
  ];
  const edgesFrom = new Map<number, number[]>();
  twins.forEach((twin, edge) => {
    if (twin < 0 || wards[triangleOf(edge)] === wards[triangleOf(twin)]) return;
    edgesFrom.set(corners[edge], [...(edgesFrom.get(corners[edge]) ?? []), edge]);
  });
  const onwardFrom = (edge: number): number[] =>
    (edgesFrom.get(corners[twins[edge]]) ?? []).filter((other) => other !== twins[edge]);

  return [...edgesFrom.values()]
    .filter((edges) => edges.length > 2)
    .flat()
    .filter((edge) => sidesOf(edge)[0] > sidesOf(edge)[1])
    .map((first) => {
      const line = [points[corners[first]]];
      for (let onward = [first]; onward.length === 1; onward = onwardFrom(onward[0])) {
        line.push(points[corners[twins[onward[0]]]]);
      }
      return { sides: sidesOf(first), points: roundCorners(line) };
    });
}

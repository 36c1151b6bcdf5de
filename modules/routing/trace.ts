import type { LonLat } from '../city/model';
import { TICKS_PER_S, UNITS_PER_DEGREE } from './graph-format';
import { type RoadPoint, shareAlong } from './snap';
import { edgeTicks, type StreetGraph, type TravelLayer } from './street-graph';
import { TURN_TICKS } from './turns';

/** The part of a route that lies on one arc. */
export interface Leg {
  readonly arc: number;
  /** Where it starts in the route's line. */
  readonly pointIndex: number;
  readonly distanceM: number;
  /** With the turn onto it. */
  readonly durationS: number;
}

export interface Trace {
  /** At least two points. */
  readonly line: LonLat[];
  readonly legs: readonly Leg[];
}

function edgeLine(graph: StreetGraph, edge: number): LonLat[] {
  const { moves, firstMove, extent } = graph;
  const unitsPerDegree = UNITS_PER_DEGREE;
  const tail = graph.arcHead[edge * 2 + 1];
  let x = graph.junctionX[tail] + extent[0];
  let y = graph.junctionY[tail] + extent[1];
  const line: LonLat[] = [[x / unitsPerDegree, y / unitsPerDegree]];
  for (let move = firstMove[edge], end = firstMove[edge + 1]; move < end; move += 2) {
    x += moves[move];
    y += moves[move + 1];
    line.push([x / unitsPerDegree, y / unitsPerDegree]);
  }
  return line;
}

function positionOf({ extent }: StreetGraph, { x, y }: RoadPoint): LonLat {
  return [
    Math.round(x + extent[0]) / UNITS_PER_DEGREE,
    Math.round(y + extent[1]) / UNITS_PER_DEGREE,
  ];
}

/** Draws and measures a path, cutting its first and last arcs at the trip's ends. */
export function tracePath(
  graph: StreetGraph,
  layer: TravelLayer,
  arcs: readonly number[],
  from: RoadPoint,
  to: RoadPoint
): Trace {
  const { arcBearing, edgeLengthDm } = graph;
  const line = [positionOf(graph, from)];
  const extend = (point: LonLat): void => {
    const last = line[line.length - 1];
    if (point[0] !== last[0] || point[1] !== last[1]) line.push(point);
  };

  const legs = arcs.map((arc, i): Leg => {
    const isFirst = i === 0;
    const isLast = i === arcs.length - 1;
    const pointIndex = line.length - 1;
    const points = edgeLine(graph, arc >> 1);
    const start = isFirst ? from.pointsBefore : undefined;
    const end = isLast ? to.pointsBefore : undefined;
    (arc & 1 ? points.slice(end, start).reverse() : points.slice(start, end)).forEach(extend);

    const share = (isLast ? shareAlong(to, arc) : 1) - (isFirst ? shareAlong(from, arc) : 0);
    const turn = isFirst ? 0 : TURN_TICKS[(arcBearing[arc] - arcBearing[arcs[i - 1] ^ 1]) & 255];
    return {
      arc,
      pointIndex,
      distanceM: (share * edgeLengthDm[arc >> 1]) / 10,
      durationS: (share * edgeTicks(graph, layer, arc >> 1) + turn) / TICKS_PER_S,
    };
  });

  extend(positionOf(graph, to));
  if (line.length === 1) line.push(line[0]);
  return { line, legs };
}

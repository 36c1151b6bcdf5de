import Flatbush from 'flatbush';

import { bboxOf, haversineM } from '../../city/geometry';
import type { LonLat } from '../../city/model';
import { bearingAlong } from '../bearings';
import {
  BEARINGS_PER_TURN,
  type GraphSections,
  UNITS_PER_CELL,
  UNITS_PER_DEGREE,
} from '../graph-format';
import type { Edge, Topology } from './topology';

type Shapes = Pick<
  GraphSections,
  | 'extent'
  | 'junctionX'
  | 'junctionY'
  | 'arcBearing'
  | 'edgeLengthDm'
  | 'firstMove'
  | 'moves'
  | 'edgeIndex'
>;

/** What the index's 16-bit cells can span. */
const MAX_SPAN_DEGREES = 10;
const MAX_MOVE_UNITS = 127;

function toUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

function* pointsOf(edges: readonly Edge[]): Generator<LonLat> {
  for (const { way, first } of edges) if (first === 0) yield* way.points;
}

function extentOf(edges: readonly Edge[]): Int32Array {
  if (edges.length === 0) return new Int32Array(4);
  const box = bboxOf(pointsOf(edges));
  if (Math.max(box[2] - box[0], box[3] - box[1]) > MAX_SPAN_DEGREES) {
    throw new Error(`The streets span more than ${MAX_SPAN_DEGREES}°, which is no single city.`);
  }
  return Int32Array.from(box, toUnits);
}

/** A move too long for a byte becomes several along the same line. */
function addMove(moves: number[], east: number, north: number): void {
  const parts = Math.ceil(Math.max(Math.abs(east), Math.abs(north)) / MAX_MOVE_UNITS);
  for (let part = 0; part < parts; part++) {
    moves.push(
      Math.round((east * (part + 1)) / parts) - Math.round((east * part) / parts),
      Math.round((north * (part + 1)) / parts) - Math.round((north * part) / parts)
    );
  }
}

/** Where everything lies: the sections that are drawn, measured and searched by position. */
export function buildShapes({ edges, arcHead, junctionByNodeId }: Topology): Shapes {
  const extent = extentOf(edges);
  const junctionX = new Uint32Array(junctionByNodeId.size);
  const junctionY = new Uint32Array(junctionByNodeId.size);
  const arcBearing = new Uint8Array(arcHead.length);
  const edgeLengthDm = new Uint32Array(edges.length);
  const firstMove = new Uint32Array(edges.length + 1);
  const moves: number[] = [];
  const index = edges.length > 0 ? new Flatbush(edges.length, undefined, Uint16Array) : null;

  const startArc = (arc: number, line: readonly LonLat[]): void => {
    junctionX[arcHead[arc ^ 1]] = toUnits(line[0][0]) - extent[0];
    junctionY[arcHead[arc ^ 1]] = toUnits(line[0][1]) - extent[1];
    arcBearing[arc] = Math.round((bearingAlong(line, 0) / 360) * BEARINGS_PER_TURN);
  };

  edges.forEach(({ way, first, last }, edge) => {
    const line = way.points
      .slice(first, last + 1)
      .map(([lon, lat]): LonLat => [
        toUnits(lon) / UNITS_PER_DEGREE,
        toUnits(lat) / UNITS_PER_DEGREE,
      ]);
    let lengthM = 0;
    for (let i = 1; i < line.length; i++) {
      lengthM += haversineM(line[i - 1], line[i]);
      addMove(moves, toUnits(line[i][0] - line[i - 1][0]), toUnits(line[i][1] - line[i - 1][1]));
    }
    edgeLengthDm[edge] = Math.ceil(lengthM * 10);
    firstMove[edge + 1] = moves.length;

    const [west, south, east, north] = bboxOf(line).map(
      (degrees, side) => (toUnits(degrees) - extent[side % 2]) / UNITS_PER_CELL
    );
    index?.add(Math.floor(west), Math.floor(south), Math.ceil(east), Math.ceil(north));
    startArc(edge * 2, line);
    startArc(edge * 2 + 1, line.reverse());
  });
  index?.finish();

  return {
    extent,
    junctionX,
    junctionY,
    arcBearing,
    edgeLengthDm,
    firstMove,
    moves: Int8Array.from(moves),
    edgeIndex: index ? new Uint8Array(index.data) : new Uint8Array(),
  };
}

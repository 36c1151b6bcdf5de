import Flatbush from 'flatbush';

import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../city/geometry';
import type { Travel } from '../city/route';
import { decodeGraph, type GraphSections, UNITS_PER_DEGREE, unreadableGraph } from './graph-format';
import { type Bans, readBans, type TurnRules } from './turns';

const METRES_PER_Y = METRES_PER_DEGREE / UNITS_PER_DEGREE;

/** The streets as one way of travelling meets them. */
export interface TravelLayer extends TurnRules {
  readonly arcs: Uint8Array;
  readonly msPerM: Uint16Array;
  readonly fastestMsPerM: number;
}

export interface StreetGraph extends GraphSections {
  readonly layers: Readonly<Record<Travel, TravelLayer>>;
  readonly index: Flatbush | null;
  /** Taken where it is least, so that a straight line is never longer than a road. */
  readonly metresPerX: number;
  readonly metresPerY: number;
}

const NO_BANS: Bans = new Map();

function openIndex({ buffer, byteOffset }: Uint8Array): Flatbush {
  try {
    return Flatbush.from(buffer, byteOffset);
  } catch (cause) {
    throw unreadableGraph('its index is damaged', cause);
  }
}

export function openGraph(bytes: Uint8Array): StreetGraph {
  const sections = decodeGraph(bytes);
  const { edgeIndex, extent, fastestMsPerM } = sections;
  const farthestLat = Math.max(Math.abs(extent[1]), Math.abs(extent[3])) / UNITS_PER_DEGREE;
  return {
    ...sections,
    layers: {
      drive: {
        arcs: sections.driveArcs,
        junctions: sections.driveJunctions,
        msPerM: sections.driveMsPerM,
        fastestMsPerM: fastestMsPerM[0],
        bans: readBans(sections.bans),
      },
      walk: {
        arcs: sections.walkArcs,
        junctions: sections.walkJunctions,
        msPerM: sections.walkMsPerM,
        fastestMsPerM: fastestMsPerM[1],
        bans: NO_BANS,
      },
    },
    index: edgeIndex.length > 0 ? openIndex(edgeIndex) : null,
    metresPerX: METRES_PER_Y * Math.cos(farthestLat * RADIANS_PER_DEGREE),
    metresPerY: METRES_PER_Y,
  };
}

export function edgeTicks(graph: StreetGraph, layer: TravelLayer, edge: number): number {
  return graph.edgeLengthDm[edge] * layer.msPerM[edge];
}

export function exitsOf(
  graph: Pick<GraphSections, 'firstExit' | 'exits'>,
  junction: number
): Uint32Array {
  return graph.exits.subarray(graph.firstExit[junction], graph.firstExit[junction + 1]);
}

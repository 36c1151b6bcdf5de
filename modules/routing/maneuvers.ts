import type { Maneuver } from '../city/route';
import { signedDeg } from './bearings';
import { BEARINGS_PER_TURN } from './graph-format';
import type { StreetGraph, TravelLayer } from './street-graph';

const STRAIGHT_DEG = 30;
const SLIGHT_DEG = 55;
const SQUARE_DEG = 130;
/** A road that is not at least this much further from straight ahead makes a fork. */
const FORK_DEG = 20;

export function turnDeg({ arcBearing }: StreetGraph, from: number, to: number): number {
  return signedDeg(((arcBearing[to] - arcBearing[from ^ 1]) * 360) / BEARINGS_PER_TURN - 180);
}

export function maneuverOf(angleDeg: number): Maneuver {
  const size = Math.abs(angleDeg);
  const side = angleDeg < 0 ? 'left' : 'right';
  if (size < STRAIGHT_DEG) return 'straight';
  if (size < SLIGHT_DEG) return `slight-${side}`;
  return size < SQUARE_DEG ? side : `sharp-${side}`;
}

/** What to tell someone between two arcs, or null where they would go the right way untold. */
export function maneuverAt(
  graph: StreetGraph,
  layer: TravelLayer,
  from: number,
  to: number
): Maneuver | null {
  if (to === (from ^ 1)) return 'u-turn';
  // A road's driving pace stands for its size, to a walker too: a footpath has the slowest.
  const { firstExit, exits, driveMsPerM: pace } = graph;
  const junction = graph.arcHead[from];
  const angleDeg = turnDeg(graph, from, to);
  const size = Math.abs(angleDeg);
  const fromPace = pace[from >> 1];
  const toPace = pace[to >> 1];

  for (let slot = firstExit[junction]; slot < firstExit[junction + 1]; slot++) {
    const other = exits[slot];
    if (other === to || other === (from ^ 1)) continue;
    const otherDeg = turnDeg(graph, from, other);
    const otherPace = pace[other >> 1];

    if (size >= SLIGHT_DEG) {
      // A one-way street that may not be entered still makes a corner into a junction.
      const isRoad = layer.arcs[other] || layer.arcs[other ^ 1];
      const isLaneOffBend =
        toPace === fromPace && otherPace > toPace && Math.abs(otherDeg) >= STRAIGHT_DEG;
      if (isRoad && !isLaneOffBend) return maneuverOf(angleDeg);
    } else if (layer.arcs[other]) {
      const isFork = otherPace <= toPace && Math.abs(otherDeg) < size + FORK_DEG;
      const leavesMainRoad = toPace > fromPace && toPace > otherPace;
      if (!isFork && !leavesMainRoad) continue;
      if (Math.abs(otherDeg) >= SLIGHT_DEG) return maneuverOf(angleDeg);
      return angleDeg < otherDeg ? 'slight-left' : 'slight-right';
    }
  }
  return null;
}

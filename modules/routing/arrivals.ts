import { TICKS_PER_S } from './graph-format';
import { type RoadPoint, shareAlong } from './snap';
import { edgeTicks, type StreetGraph, type TravelLayer } from './street-graph';
import { NO_ARC } from './turns';

export interface Path {
  /** Into the search's targets. */
  readonly target: number;
  /** From the origin's edge to the target's. The first and the last are travelled in part. */
  readonly arcs: readonly number[];
  readonly distanceM: number;
  readonly durationS: number;
}

/** The soonest that one search has come to each of its targets. */
export interface Arrivals {
  /** Notes the targets along an arc that is entered at `startTicks` from the arc `before`. */
  pass(arc: number, before: number, startTicks: number): void;
  pathTo(target: number, cameFrom: Int32Array): Path;
}

export function trackArrivals(
  graph: StreetGraph,
  layer: TravelLayer,
  origin: RoadPoint,
  targets: readonly RoadPoint[],
  onSooner: (target: number, ticks: number) => void
): Arrivals {
  const targetsByEdge = new Map<number, number[]>();
  targets.forEach(({ edge }, target) => {
    targetsByEdge.set(edge, [...(targetsByEdge.get(edge) ?? []), target]);
  });
  const soonest = targets.map(() => ({ ticks: Infinity, arc: NO_ARC, before: NO_ARC }));

  return {
    pass(arc, before, startTicks) {
      const startShare = before === NO_ARC ? shareAlong(origin, arc) : 0;
      for (const target of targetsByEdge.get(arc >> 1) ?? []) {
        const share = shareAlong(targets[target], arc) - startShare;
        const ticks = startTicks + share * edgeTicks(graph, layer, arc >> 1);
        if (share >= 0 && ticks < soonest[target].ticks) {
          soonest[target] = { ticks, arc, before };
          onSooner(target, Math.round(ticks));
        }
      }
    },

    pathTo(target, cameFrom) {
      const { ticks, arc, before } = soonest[target];
      const { edgeLengthDm } = graph;
      const arcs = [arc];
      let lengthDm = edgeLengthDm[arc >> 1] * shareAlong(targets[target], arc);
      for (let back = before; back >= 0; back = cameFrom[back]) {
        arcs.push(back);
        lengthDm += edgeLengthDm[back >> 1];
      }
      arcs.reverse();
      lengthDm -= edgeLengthDm[origin.edge] * shareAlong(origin, arcs[0]);
      return { target, arcs, distanceM: lengthDm / 10, durationS: ticks / TICKS_PER_S };
    },
  };
}

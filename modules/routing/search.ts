import FlatQueue from 'flatqueue';

import { bboxOf } from '../city/geometry';
import { type Path, trackArrivals } from './arrivals';
import { NO_CHOICE, THROUGH, TICKS_PER_S } from './graph-format';
import { markSideStreets } from './side-streets';
import { type RoadPoint, shareAlong } from './snap';
import { edgeTicks, type StreetGraph, type TravelLayer } from './street-graph';
import { mayTurn, NO_ARC, TURN_TICKS, U_TURN_TICKS } from './turns';

/** The quickest paths to the `limit` targets that are reached soonest, soonest first. */
export type Search = (
  layer: TravelLayer,
  origin: RoadPoint,
  targets: readonly RoadPoint[],
  limit: number
) => Path[];

/** About 59 hours. Times are 32-bit whole ticks, which an interpreter handles fastest. */
const NEVER = 0x7fffffff;
/** An edge's mark, above the 1 of a side street that this search may use. */
const HOLDS_TARGET = 2;

/** Returns the least time that can remain from a junction to the box around the targets. */
function createEstimate(
  { junctionX, junctionY, metresPerX, metresPerY }: StreetGraph,
  { fastestMsPerM }: TravelLayer,
  targets: readonly RoadPoint[]
): (junction: number) => number {
  const [west, south, east, north] = bboxOf(targets.map(({ x, y }) => [x, y]));
  const ticksPerM = (fastestMsPerM / 1000) * TICKS_PER_S;
  return (junction) => {
    const x = junctionX[junction];
    const y = junctionY[junction];
    const eastM = x < west ? (west - x) * metresPerX : x > east ? (x - east) * metresPerX : 0;
    const northM = y < south ? (south - y) * metresPerY : y > north ? (y - north) * metresPerY : 0;
    return (Math.sqrt(eastM * eastM + northM * northM) * ticksPerM) | 0;
  };
}

/**
 * A* over arcs, not junctions, so that turns can cost time and be forbidden. Its working arrays
 * are made once and serve every search.
 */
export function createSearch(graph: StreetGraph): Search {
  const { arcHead, arcBearing, firstExit, exits, edgeLengthDm } = graph;
  const arcTicks = new Int32Array(arcHead.length);
  const cameFrom = new Int32Array(arcHead.length);
  const settled = new Uint8Array(arcHead.length);
  const junctionTicks = new Int32Array(graph.junctionX.length);
  const marks = new Uint8Array(edgeLengthDm.length);
  /** Holds arcs, and `~index` for a target. */
  const queue = new FlatQueue<number>();
  /** Arcs with only one way on are followed at once, which spares most of the queue's work. */
  const following: number[] = [];
  // A bundler turns each use of an import into a call, which the loop below would feel.
  const [turnTicks, uTurnTicks, through, noChoice] = [TURN_TICKS, U_TURN_TICKS, THROUGH, NO_CHOICE];

  return (layer, origin, targets, limit) => {
    const { arcs, junctions, msPerM } = layer;
    arcTicks.fill(NEVER);
    junctionTicks.fill(NEVER);
    settled.fill(0);
    queue.clear();
    markSideStreets(graph, layer, [origin, ...targets], marks.fill(0));
    for (const { edge } of targets) marks[edge] = HOLDS_TARGET;

    const arrivals = trackArrivals(graph, layer, origin, targets, (target, ticks) =>
      queue.push(~target, ticks)
    );
    for (const arc of [origin.edge * 2, origin.edge * 2 + 1]) {
      if (!arcs[arc]) continue;
      arcTicks[arc] = (1 - shareAlong(origin, arc)) * edgeTicks(graph, layer, origin.edge);
      cameFrom[arc] = NO_ARC;
      queue.push(arc, arcTicks[arc]);
      arrivals.pass(arc, NO_ARC, 0);
    }

    const estimate = createEstimate(graph, layer, targets);
    const paths = new Map<number, Path>();
    let missing = Math.min(limit, targets.length);
    let followingCount = 0;
    while (missing > 0) {
      const isOutOfTurn = followingCount > 0;
      const arc = isOutOfTurn ? following[--followingCount] : queue.pop();
      if (arc === undefined) break;
      if (arc < 0) {
        if (paths.has(~arc)) continue;
        paths.set(~arc, arrivals.pathTo(~arc, cameFrom));
        missing--;
        continue;
      }
      if (!isOutOfTurn) {
        if (settled[arc] !== 0) continue;
        settled[arc] = 1;
      }

      const junction = arcHead[arc];
      const hasRules = junctions[junction] !== 0;
      const reachedTicks = arcTicks[arc];
      const back = arc ^ 1;
      for (let slot = firstExit[junction], end = firstExit[junction + 1]; slot < end; slot++) {
        const next = exits[slot];
        const head = arcHead[next];
        // Turning back gains nothing, unless a turn was forbidden back there.
        if (next === back && junctions[head] === 0) continue;
        const edge = next >> 1;
        const grade = arcs[next];
        const mark = marks[edge];
        if (grade < through && (mark === 0 || grade === 0)) continue;
        if (hasRules && !mayTurn(layer, junction, arc, next, cameFrom)) continue;

        const startTicks = reachedTicks + turnTicks[(arcBearing[next] - arcBearing[back]) & 255];
        if (mark === HOLDS_TARGET) arrivals.pass(next, arc, startTicks);
        const endTicks = startTicks + edgeLengthDm[edge] * msPerM[edge];
        const lateTicks = endTicks - junctionTicks[head];
        // Whoever got there a whole U-turn sooner is ahead on every way out.
        if (lateTicks > uTurnTicks && junctions[head] === 0) continue;
        const knownTicks = arcTicks[next];
        if (endTicks < knownTicks && settled[next] === 0) {
          if (lateTicks < 0) junctionTicks[head] = endTicks;
          arcTicks[next] = endTicks;
          cameFrom[next] = arc;
          if (grade === noChoice && knownTicks === NEVER) following[followingCount++] = next;
          else queue.push(next, endTicks + estimate(head));
        }
      }
    }
    return Array.from(paths.values());
  };
}

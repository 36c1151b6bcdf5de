import FlatQueue from 'flatqueue';

import { bboxOf } from '../city/geometry';
import { NO_CHOICE, THROUGH } from './graph-format';
import { type RoadPoint, shareAlong } from './snap';
import {
  edgeSeconds,
  METRES_PER_Y,
  SECONDS_PER_DM_MS,
  type StreetGraph,
  type TravelLayer,
} from './street-graph';
import { mayTurn, NO_ARC, TURN_SECONDS, U_TURN_S } from './turns';

export interface Path {
  /** Into the search's targets. */
  readonly target: number;
  /** From the origin's edge to the target's. The first and the last are travelled in part. */
  readonly arcs: readonly number[];
  readonly distanceM: number;
  readonly durationS: number;
}

/** The quickest paths to the `limit` targets that are reached soonest, soonest first. */
export type Search = (
  layer: TravelLayer,
  origin: RoadPoint,
  targets: readonly RoadPoint[],
  limit: number
) => Path[];

/** Of an edge in one search: a side street that leads to the origin or a target. */
const WANTED = 1;
const HOLDS_TARGET = 2;

/** Marks the side streets that join each point to the through roads. The search skips the rest. */
function markSideStreets(
  { arcHead, firstExit, exits }: StreetGraph,
  { arcs, junctions }: TravelLayer,
  points: readonly RoadPoint[],
  marks: Uint8Array
): void {
  const waiting = points.map(({ edge }) => edge);
  for (let i = 0; i < waiting.length; i++) {
    const edge = waiting[i];
    if (marks[edge] !== 0) continue;
    marks[edge] = WANTED;
    for (let arc = edge * 2; arc <= edge * 2 + 1; arc++) {
      const junction = arcHead[arc];
      const waitingBefore = waiting.length;
      let isOnThroughRoad = false;
      for (let slot = firstExit[junction]; slot < firstExit[junction + 1]; slot++) {
        if (arcs[exits[slot]] >= THROUGH) isOnThroughRoad = true;
        if (arcs[exits[slot]] | arcs[exits[slot] ^ 1]) waiting.push(exits[slot] >> 1);
      }
      // A barrier or a forbidden turn may keep a trip off the through road, so there the way goes on.
      if (isOnThroughRoad && junctions[junction] === 0) waiting.length = waitingBefore;
    }
  }
}

function lengthM(
  { edgeLengthDm }: StreetGraph,
  arcs: readonly number[],
  from: RoadPoint,
  to: RoadPoint
): number {
  const wholeDm = arcs.reduce((sum, arc) => sum + edgeLengthDm[arc >> 1], 0);
  const beforeDm = edgeLengthDm[from.edge] * shareAlong(from, arcs[0]);
  const afterDm = edgeLengthDm[to.edge] * (1 - shareAlong(to, arcs[arcs.length - 1]));
  return Math.max(0, wholeDm - beforeDm - afterDm) / 10;
}

/**
 * A* over arcs, not junctions, so that turns can cost time and be forbidden. It heads for the box
 * around the targets. Its working arrays are made once and serve every search.
 */
export function createSearch(graph: StreetGraph): Search {
  const arcCount = graph.arcHead.length;
  const working = {
    arcS: new Float64Array(arcCount),
    cameFrom: new Int32Array(arcCount),
    settled: new Uint8Array(arcCount),
    junctionS: new Float64Array(graph.junctionX.length),
    marks: new Uint8Array(graph.edgeLengthDm.length),
    /** Holds arcs, and `~index` for a target. */
    queue: new FlatQueue<number>(),
  };

  return (layer, origin, targets, limit) => {
    const { arcHead, arcBearing, firstExit, exits, edgeLengthDm, junctionX, junctionY } = graph;
    const { arcs, junctions, msPerM } = layer;
    const { arcS, cameFrom, settled, junctionS, marks, queue } = working;
    arcS.fill(Infinity);
    junctionS.fill(Infinity);
    settled.fill(0);
    marks.fill(0);
    queue.clear();

    markSideStreets(graph, layer, [origin, ...targets], marks);
    const targetsByEdge = new Map<number, number[]>();
    targets.forEach(({ edge }, target) => {
      marks[edge] |= HOLDS_TARGET;
      targetsByEdge.set(edge, [...(targetsByEdge.get(edge) ?? []), target]);
    });
    const arrivals = targets.map(() => ({ seconds: Infinity, arc: NO_ARC, before: NO_ARC }));
    /** `startS` is the time at the arc's start, and `fromShare` where on it the trip joins it. */
    const passTargets = (arc: number, before: number, startS: number, fromShare: number): void => {
      for (const target of targetsByEdge.get(arc >> 1) ?? []) {
        const share = shareAlong(targets[target], arc) - fromShare;
        const seconds = startS + share * edgeSeconds(graph, layer, arc >> 1);
        if (share < 0 || !(seconds < arrivals[target].seconds)) continue;
        arrivals[target] = { seconds, arc, before };
        working.queue.push(~target, seconds);
      }
    };

    for (const arc of [origin.edge * 2, origin.edge * 2 + 1]) {
      if (!arcs[arc]) continue;
      arcS[arc] = (1 - shareAlong(origin, arc)) * edgeSeconds(graph, layer, origin.edge);
      cameFrom[arc] = NO_ARC;
      queue.push(arc, arcS[arc]);
      passTargets(arc, NO_ARC, 0, shareAlong(origin, arc));
    }

    const [west, south, east, north] = bboxOf(targets.map(({ x, y }) => [x, y]));
    const secondsPerX = (graph.metresPerX * layer.fastestMsPerM) / 1000;
    const secondsPerY = (METRES_PER_Y * layer.fastestMsPerM) / 1000;
    // A bundler turns each use of an import into a call, which the loop below would feel.
    const [turnSeconds, uTurnS, secondsPerDmMs] = [TURN_SECONDS, U_TURN_S, SECONDS_PER_DM_MS];
    const [through, noChoice, holdsTarget] = [THROUGH, NO_CHOICE, HOLDS_TARGET];
    /** Arcs with only one way on are followed at once, which spares most of the queue's work. */
    const following: number[] = [];
    let followingCount = 0;
    const paths = new Map<number, Path>();
    let missing = Math.min(limit, targets.length);

    while (missing > 0) {
      const isEarly = followingCount > 0;
      const arc = isEarly ? following[--followingCount] : queue.pop();
      if (arc === undefined) break;
      if (arc < 0) {
        const target = ~arc;
        if (paths.has(target)) continue;
        const arrival = arrivals[target];
        const taken = [arrival.arc];
        for (let back = arrival.before; back >= 0; back = cameFrom[back]) taken.push(back);
        const distanceM = lengthM(graph, taken.reverse(), origin, targets[target]);
        paths.set(target, { target, arcs: taken, distanceM, durationS: arrival.seconds });
        missing--;
        continue;
      }
      if (settled[arc] !== 0) continue;
      if (!isEarly) settled[arc] = 1;

      const junction = arcHead[arc];
      const hasRules = junctions[junction] !== 0;
      const reachedS = arcS[arc];
      const backBearing = arcBearing[arc ^ 1];
      for (let slot = firstExit[junction], end = firstExit[junction + 1]; slot < end; slot++) {
        const next = exits[slot];
        const edge = next >> 1;
        const grade = arcs[next];
        const mark = marks[edge];
        if (grade < through && (mark === 0 || grade === 0)) continue;
        const head = arcHead[next];
        // Turning back gains nothing, unless a turn was forbidden back there.
        if (next === (arc ^ 1) && junctions[head] === 0) continue;
        if (hasRules && !mayTurn(layer, junction, arc, next, cameFrom)) continue;
        const startS = reachedS + turnSeconds[(arcBearing[next] - backBearing) & 255];
        if (mark >= holdsTarget) passTargets(next, arc, startS, 0);

        const endS = startS + edgeLengthDm[edge] * msPerM[edge] * secondsPerDmMs;
        const soonestS = junctionS[head];
        // Whoever got there a whole U-turn sooner is ahead on every way out.
        if (endS > soonestS + uTurnS && junctions[head] === 0) continue;
        const knownS = arcS[next];
        if (!(endS < knownS) || settled[next] !== 0) continue;
        if (endS < soonestS) junctionS[head] = endS;
        arcS[next] = endS;
        cameFrom[next] = arc;
        if (grade === noChoice && knownS === Infinity) {
          following[followingCount++] = next;
          continue;
        }

        const x = junctionX[head];
        const y = junctionY[head];
        const eastS = (x < west ? west - x : x > east ? x - east : 0) * secondsPerX;
        const northS = (y < south ? south - y : y > north ? y - north : 0) * secondsPerY;
        queue.push(next, endS + Math.sqrt(eastS * eastS + northS * northS));
      }
    }
    return Array.from(paths.values());
  };
}

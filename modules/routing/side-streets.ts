import { THROUGH } from './graph-format';
import type { RoadPoint } from './snap';
import type { StreetGraph, TravelLayer } from './street-graph';

/** Marks with 1 the edges that join each point to the through roads. */
export function markSideStreets(
  { arcHead, firstExit, exits }: StreetGraph,
  { arcs, junctions }: TravelLayer,
  points: readonly RoadPoint[],
  marks: Uint8Array
): void {
  const waiting = points.map(({ edge }) => edge);
  for (let i = 0; i < waiting.length; i++) {
    const edge = waiting[i];
    if (marks[edge] !== 0) continue;
    marks[edge] = 1;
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

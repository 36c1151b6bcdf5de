import { mayTurn, type TurnRules } from '../turns';
import type { Topology } from './topology';

// Sets of arcs are one byte an arc: 1 for a member.

/**
 * The largest set of the given arcs in which each can be reached from every other. Trips start and
 * end only there, so nobody is put on an island, or on a one-way street that leaves the map.
 */
export function largestConnected(
  { arcHead, firstExit, exits }: Topology,
  rules: TurnRules,
  arcs: Uint8Array
): Uint8Array {
  // Kosaraju's algorithm: finish arcs depth first, then flood backwards from the last finished.
  const finished: number[] = [];
  const unseen = arcs.slice();
  const nextSlot = arcHead.map((junction) => firstExit[junction]);
  for (let root = 0; root < arcs.length; root++) {
    if (!unseen[root]) continue;
    unseen[root] = 0;
    const trail = [root];
    while (trail.length > 0) {
      const arc = trail[trail.length - 1];
      if (nextSlot[arc] === firstExit[arcHead[arc] + 1]) {
        finished.push(arc);
        trail.pop();
        continue;
      }
      const next = exits[nextSlot[arc]++];
      if (!unseen[next] || !mayTurn(rules, arcHead[arc], arc, next)) continue;
      unseen[next] = 0;
      trail.push(next);
    }
  }

  let largest: number[] = [];
  const unplaced = arcs.slice();
  for (const root of finished.reverse()) {
    if (!unplaced[root]) continue;
    unplaced[root] = 0;
    const members = [root];
    for (const arc of members) {
      const junction = arcHead[arc ^ 1];
      for (let slot = firstExit[junction]; slot < firstExit[junction + 1]; slot++) {
        const before = exits[slot] ^ 1;
        if (!unplaced[before] || !mayTurn(rules, junction, before, arc)) continue;
        unplaced[before] = 0;
        members.push(before);
      }
    }
    if (members.length > largest.length) largest = members;
  }

  const connected = new Uint8Array(arcs.length);
  for (const arc of largest) connected[arc] = 1;
  return connected;
}

/** The exits of a junction whose edges have one of the given arcs, in either direction. */
export function roadsAt(
  { firstExit, exits }: Topology,
  arcs: Uint8Array,
  junction: number
): number[] {
  const roads: number[] = [];
  for (let slot = firstExit[junction]; slot < firstExit[junction + 1]; slot++) {
    if (arcs[exits[slot]] || arcs[exits[slot] ^ 1]) roads.push(exits[slot]);
  }
  return roads;
}

/** Peels away dead ends, and the streets that lead only to dead ends. */
export function withoutDeadEnds(
  topology: Topology,
  { junctions }: TurnRules,
  arcs: Uint8Array
): Uint8Array {
  const kept = arcs.slice();
  const waiting = Array.from(junctions.keys());
  for (const junction of waiting) {
    const roads = roadsAt(topology, kept, junction);
    if (roads.length !== 1) continue;
    const mouth = topology.arcHead[roads[0]];
    // Beside a forbidden turn, a dead end may be the nearest place to turn round.
    if (junctions[mouth] !== 0) continue;
    kept[roads[0]] = kept[roads[0] ^ 1] = 0;
    waiting.push(mouth);
  }
  return kept;
}

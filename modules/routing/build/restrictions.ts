import type { TurnRestriction } from '../../city/extract';
import { exitsOf } from '../street-graph';
import { restrictionOf } from '../street-rules';
import type { Topology } from './topology';

/** The arcs along a chain of ways from one junction, or null where the chain is broken. */
function followWays(
  { arcHead }: Topology,
  start: number,
  ways: readonly (readonly number[])[]
): number[] | null {
  const run: number[] = [];
  let junction = start;
  for (const along of ways) {
    const against = along.map((arc) => arc ^ 1).reverse();
    const arcs = [along, against].find(([first]) => arcHead[first ^ 1] === junction);
    if (!arcs) return null;
    run.push(...arcs);
    junction = arcHead[arcs[arcs.length - 1]];
  }
  return run;
}

/** The runs of arcs that cars may not take. A restriction whose members do not meet is skipped. */
export function bannedRuns(
  topology: Topology,
  restrictions: readonly TurnRestriction[]
): number[][] {
  const { edges, arcHead, junctionByNodeId } = topology;
  const arcsByViaWay = new Map<number, number[]>(
    restrictions.flatMap(({ viaWayIds }) => viaWayIds.map((id) => [id, []]))
  );
  edges.forEach(({ way }, edge) => arcsByViaWay.get(way.id)?.push(edge * 2));

  const exitsAlong = (junction: number, wayId: number): number[] =>
    Array.from(exitsOf(topology, junction)).filter((arc) => edges[arc >> 1].way.id === wayId);

  /** Each run from the restriction's first way up to its last turn. */
  const approachesOf = ({ fromWayId, viaNodeId, viaWayIds }: TurnRestriction): number[][] => {
    const viaWays = viaWayIds.map((id) => arcsByViaWay.get(id) ?? []);
    if (viaWays.some((arcs) => arcs.length === 0)) return [];
    const starts =
      viaNodeId === null
        ? viaWays
            .slice(0, 1)
            .flatMap((arcs) => [arcHead[arcs[0] ^ 1], arcHead[arcs[arcs.length - 1]]])
        : [junctionByNodeId.get(viaNodeId)].filter((junction) => junction !== undefined);
    return starts.flatMap((start) => {
      const via = followWays(topology, start, viaWays);
      return via ? exitsAlong(start, fromWayId).map((exit) => [exit ^ 1, ...via]) : [];
    });
  };

  return restrictions.flatMap((restriction) => {
    const rule = restrictionOf(restriction.tags);
    if (rule === null) return [];
    return approachesOf(restriction).flatMap((approach) => {
      const last = approach[approach.length - 1];
      const turnsBack = approach.length === 1 && restriction.fromWayId === restriction.toWayId;
      const named = turnsBack ? [last ^ 1] : exitsAlong(arcHead[last], restriction.toWayId);
      if (rule === 'no' || named.length === 0) return named.map((arc) => [...approach, arc]);
      return approach.flatMap((arc, i) => {
        const allowed = arc === last ? named : [approach[i + 1]];
        return Array.from(exitsOf(topology, arcHead[arc]))
          .filter((exit) => !allowed.includes(exit))
          .map((exit) => [...approach.slice(0, i + 1), exit]);
      });
    });
  });
}

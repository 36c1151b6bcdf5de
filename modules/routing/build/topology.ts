import type { StreetNetwork, StreetWay } from '../../city/extract';
import { TRAVEL_MODES } from '../../city/route';
import type { GraphSections } from '../graph-format';
import { nodeBlocks } from '../street-rules';

/** The stretch of a way between two junctions, as indexes into its points. */
export interface Edge {
  readonly way: StreetWay;
  readonly first: number;
  readonly last: number;
}

export interface Topology extends Pick<GraphSections, 'arcHead' | 'firstExit' | 'exits'> {
  readonly edges: readonly Edge[];
  readonly junctionByNodeId: ReadonlyMap<number, number>;
}

function findJunctionNodes(
  ways: readonly StreetWay[],
  nodeTags: StreetNetwork['nodeTags']
): Set<number> {
  // Sorting finds the shared ids in a fraction of the memory that counting them in a map takes.
  const ids = new Float64Array(ways.reduce((sum, way) => sum + way.nodeIds.length, 0));
  let filled = 0;
  for (const { nodeIds } of ways) {
    ids.set(nodeIds, filled);
    filled += nodeIds.length;
  }
  const junctions = new Set(ids.sort().filter((id, i) => id === ids[i - 1]));
  for (const [id, tags] of nodeTags) {
    if (TRAVEL_MODES.some((travel) => nodeBlocks(tags, travel))) junctions.add(id);
  }
  return junctions;
}

/** Cuts ways into edges wherever they meet, end, or pass a barrier. */
export function buildTopology(
  ways: readonly StreetWay[],
  nodeTags: StreetNetwork['nodeTags']
): Topology {
  const junctionNodes = findJunctionNodes(ways, nodeTags);
  const edges: Edge[] = [];
  for (const way of ways) {
    for (let first = 0, last = 1; last < way.nodeIds.length; last++) {
      if (last < way.nodeIds.length - 1 && !junctionNodes.has(way.nodeIds[last])) continue;
      edges.push({ way, first, last });
      first = last;
    }
  }

  const junctionByNodeId = new Map<number, number>();
  const junctionOf = (nodeId: number): number => {
    const junction = junctionByNodeId.get(nodeId) ?? junctionByNodeId.size;
    junctionByNodeId.set(nodeId, junction);
    return junction;
  };
  const arcHead = new Uint32Array(edges.length * 2);
  edges.forEach(({ way, first, last }, edge) => {
    arcHead[edge * 2 + 1] = junctionOf(way.nodeIds[first]);
    arcHead[edge * 2] = junctionOf(way.nodeIds[last]);
  });

  const firstExit = new Uint32Array(junctionByNodeId.size + 1);
  for (const junction of arcHead) firstExit[junction + 1]++;
  for (let i = 1; i < firstExit.length; i++) firstExit[i] += firstExit[i - 1];
  const exits = new Uint32Array(arcHead.length);
  const nextSlot = firstExit.slice();
  for (let arc = 0; arc < arcHead.length; arc++) exits[nextSlot[arcHead[arc ^ 1]]++] = arc;

  return { edges, junctionByNodeId, arcHead, firstExit, exits };
}

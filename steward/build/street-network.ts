import type { StreetNetwork, StreetWay } from '@modules/city/extract';
import type { LonLat, Tags } from '@modules/city/model';
import { isStreet, isStreetNode } from '@modules/routing/build-graph';

import { pointsOf } from '../sources/shapes';
import type { SourceFeature } from '../sources/source';

/** GeoJSON has no node ids, so its streets meet one another, and an extract's, by position. */
function createNodeNumbering(streets: readonly SourceFeature[]): (point: LonLat) => number {
  const ids = new Map<string, number>();
  for (const { shapes, nodeIds = [] } of streets) {
    nodeIds.forEach((stretch, i) =>
      pointsOf(shapes[i]).forEach((point, j) => ids.set(String(point), stretch[j]))
    );
  }
  return (point) => {
    const id = ids.get(String(point)) ?? -1 - ids.size;
    ids.set(String(point), id);
    return id;
  };
}

export function readStreetNetwork(features: readonly SourceFeature[]): StreetNetwork {
  const streets = features.filter(({ id, tags }) => isStreet(tags) && !id.startsWith('relation/'));
  // Made only when a street lacks node ids, as it is costly.
  let numbering: ((point: LonLat) => number) | undefined;
  const nodeAt = (point: LonLat): number => (numbering ??= createNodeNumbering(streets))(point);

  const ways: StreetWay[] = [];
  for (const { id, tags, shapes, nodeIds } of streets) {
    const wayId = id.startsWith('way/') ? Number(id.slice('way/'.length)) : -1 - ways.length;
    shapes.forEach((shape, i) => {
      if (shape.type === 'Point') return;
      const points = pointsOf(shape) as LonLat[];
      ways.push({ id: wayId, tags, points, nodeIds: nodeIds?.[i] ?? points.map(nodeAt) });
    });
  }

  const nodeTags = new Map<number, Tags>();
  for (const { tags, shapes, nodeIds } of features) {
    if (shapes[0]?.type !== 'Point' || !isStreetNode(tags)) continue;
    const nodeId = nodeIds?.[0][0] ?? numbering?.(shapes[0].coordinates as LonLat);
    if (nodeId !== undefined) nodeTags.set(nodeId, tags);
  }
  return { ways, nodeTags, restrictions: features.flatMap((feature) => feature.restriction ?? []) };
}

import { haversineM } from '../city/geometry';
import type { NearestRequest, ReachedTarget } from '../city/route';
import type { Search } from './search';
import { type RoadPoint, snapToRoad } from './snap';
import type { StreetGraph } from './street-graph';

/** How many targets beyond the limit are tried first. The emergency rooms of a city all fit. */
const SPARE_TARGETS = 64;

/**
 * Finding the road beside each of a thousand targets would cost more than the search. So the
 * nearest in a straight line go first, and the rest join only if they could still beat those.
 */
export function findNearest(
  graph: StreetGraph,
  search: Search,
  { from, targets, travel, limit }: NearestRequest
): ReachedTarget[] {
  const layer = graph.layers[travel];
  const origin = snapToRoad(graph, layer, from);
  if (!origin || limit < 1) return [];

  const straightM = Float64Array.from(targets, (target) => haversineM(from, target));
  const indexes: number[] = [];
  const roadPoints: RoadPoint[] = [];
  /** Returns whether any target lay in the ring. */
  const admit = (beyondM: number, withinM: number): boolean => {
    const countBefore = indexes.length;
    straightM.forEach((metres, index) => {
      const roadPoint =
        metres > beyondM && metres <= withinM && snapToRoad(graph, layer, targets[index]);
      if (!roadPoint) return;
      indexes.push(index);
      roadPoints.push(roadPoint);
    });
    return indexes.length > countBefore;
  };

  const firstRingM = straightM.slice().sort()[limit + SPARE_TARGETS] ?? Infinity;
  admit(-1, firstRingM);
  let paths = search(layer, origin, roadPoints, limit);
  const slowestS = paths[limit - 1]?.durationS ?? Infinity;
  if (admit(firstRingM, origin.gapM + (slowestS * 1000) / layer.fastestMsPerM)) {
    paths = search(layer, origin, roadPoints, limit);
  }
  return paths.map(({ target, distanceM, durationS }) => ({
    index: indexes[target],
    distanceM: Math.round(distanceM),
    durationS: Math.round(durationS),
  }));
}

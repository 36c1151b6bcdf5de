import { toWorld } from '@modules/city/tile-grid';

import { worldSize } from './camera';
import { createGrouping, type Points, type Reach } from './grouping';
import type { PlacePoints } from './place-points';
import type { MapView } from './scene';

/** Indexes of the places that share a marker. It stands where the first of them does. */
export type Cluster = readonly number[];

export const CLUSTER_FROM = 50;

// In screen points. Clusters are wider than they are tall, and so is the room between them.
const URGENT_REACH: Reach = { x: 74, y: 44 };
const QUIET_REACH: Reach = { x: 124, y: 92 };
const CLOSE_REACH: Reach = { x: 80, y: 54 };
const AROUND_CLUSTER: Reach = { x: 78, y: 38 };
const AROUND_SINGLE: Reach = { x: 58, y: 34 };
const URGENT_APART_FROM_ZOOM = 15;
const CLOSE_FROM_ZOOM = 17;
/** Markers this far beyond the edge are drawn too, so that a short pan finds them there. */
const OVERSCAN = 64;

/**
 * Hospitals, police and fire cluster only with each other, and only while the map is far out. The
 * other places gather in the room between them. The view plays no part, so a pan changes nothing.
 */
function clusterAt(points: PlacePoints, shown: ArrayLike<number>, zoom: number): Cluster[] {
  const scaled = ({ x, y }: Reach, times = 1): Reach => ({
    x: (x * times) / worldSize(zoom),
    y: (y * times) / worldSize(zoom),
  });
  const apart = zoom >= URGENT_APART_FROM_ZOOM;
  const reach = zoom >= CLOSE_FROM_ZOOM ? CLOSE_REACH : QUIET_REACH;
  const urgentPlaces: number[] = [];
  const quietPlaces: number[] = [];
  for (let i = 0; i < shown.length; i++)
    (points.ranks[shown[i]] === 0 ? urgentPlaces : quietPlaces).push(shown[i]);

  const urgent = createGrouping(points, scaled(URGENT_REACH), urgentPlaces.length);
  const taken = createGrouping(
    points,
    scaled(apart ? AROUND_SINGLE : AROUND_CLUSTER),
    urgentPlaces.length
  );
  urgentPlaces.forEach((place) => {
    const group = apart ? undefined : urgent.near(place);
    if (group) return void group.push(place);
    urgent.open([place]);
    taken.open([place]);
  });

  const quiet = createGrouping(points, scaled(reach), quietPlaces.length);
  const covered: number[] = [];
  quietPlaces.forEach((place) => {
    const group = quiet.near(place);
    if (group) group.push(place);
    else if (taken.near(place)) covered.push(place);
    else quiet.open([place]);
  });

  // A marker on one of these would lie under an urgent one, so they look further for a group.
  const wider = createGrouping(points, scaled(reach, 1.5), quiet.groups.length + covered.length);
  quiet.groups.forEach(wider.open);
  covered.forEach((place) => {
    const group = wider.near(place);
    if (group) group.push(place);
    else wider.open([place]);
  });

  return [...wider.groups, ...urgent.groups];
}

function createViewTest(
  { xs, ys }: Points,
  view: MapView,
  margin: number
): (place: number) => boolean {
  const [x, y] = toWorld(view.center);
  const halfWidth = (view.width / 2 + margin) / worldSize(view.zoom);
  const halfHeight = (view.height / 2 + margin) / worldSize(view.zoom);
  const [left, right, top, bottom] = [x - halfWidth, x + halfWidth, y - halfHeight, y + halfHeight];
  return (place) =>
    xs[place] >= left && xs[place] <= right && ys[place] >= top && ys[place] <= bottom;
}

/** Returns the markers for a view of the `shown` places. Each zoom is clustered once, on demand. */
export function createClusterer(
  points: PlacePoints,
  shown: ArrayLike<number>
): (view: MapView) => Cluster[] {
  const byZoom: Cluster[][] = [];
  return (view) => {
    const inView = createViewTest(points, view, 0);
    const drawn = createViewTest(points, view, OVERSCAN);
    const singles: Cluster[] = [];
    let countInView = 0;
    for (let i = 0; i < shown.length && countInView < CLUSTER_FROM; i++) {
      if (!drawn(shown[i])) continue;
      singles.push([shown[i]]);
      if (inView(shown[i])) countInView++;
    }
    if (countInView < CLUSTER_FROM) return singles;

    // A native map reports a zoom a hair short of the one that it was given.
    const zoom = Math.floor(view.zoom + 0.1);
    byZoom[zoom] ??= clusterAt(points, shown, zoom);
    return byZoom[zoom].filter((cluster) => drawn(cluster[0]));
  };
}

import { toWorld } from '@modules/city/tile-grid';

import { worldSize } from './camera';
import { createGrouping, type Grouping, type Points, type Reach } from './grouping';
import type { PlacePoints } from './place-points';
import type { MapView } from './scene';

/** Indexes of the places that share a marker. It stands where the first of them does. */
export type Cluster = readonly number[];

export const CLUSTER_FROM = 50;

// In screen points. Clusters are wider than they are tall, and so is the room between them.
const URGENT_REACH: Reach = { x: 88, y: 48 };
const QUIET_REACH: Reach = { x: 124, y: 92 };
const CLOSE_REACH: Reach = { x: 80, y: 54 };
const AROUND_CLUSTER: Reach = { x: 88, y: 42 };
const AROUND_SINGLE: Reach = { x: 62, y: 38 };
const BETWEEN_SINGLES: Reach = { x: 32, y: 32 };
/** A place under another marker looks this much further for a cluster before it leads one. */
const COVERED_REACH_TIMES = 1.5;
const MOST_ALONE = 3;
const FEATURED_FROM_ZOOM = 13;
const URGENT_APART_FROM_ZOOM = 15;
const CLOSE_FROM_ZOOM = 17;
/** Markers this far beyond the edge are drawn too, so that a short pan finds them there. */
const OVERSCAN = 64;

/**
 * The first featured places stand alone if they can. Hospitals, police and fire come next: they
 * cluster only with each other, and only while the map is far out. The other places gather in the
 * room that is left. The view plays no part, so a pan changes nothing.
 */
function clusterAt(
  points: PlacePoints,
  shown: ArrayLike<number>,
  featured: readonly number[],
  zoom: number
): Cluster[] {
  const grouping = ({ x, y }: Reach, capacity: number, times = 1): Grouping =>
    createGrouping(
      points,
      { x: (x * times) / worldSize(zoom), y: (y * times) / worldSize(zoom) },
      capacity
    );

  /** Adds clusters of these places, with leaders that keep clear of the markers already placed. */
  function gather(
    places: readonly number[],
    reach: Reach,
    placed: number[][],
    clearance: Reach
  ): number[][] {
    const taken = grouping(clearance, placed.length);
    placed.forEach(taken.open);
    const { groups, near, open } = grouping(reach, places.length);
    const covered = places.filter((place) => {
      const group = near(place);
      if (group) group.push(place);
      else if (taken.near(place)) return true;
      else open([place]);
      return false;
    });

    const wider = grouping(reach, groups.length + covered.length, COVERED_REACH_TIMES);
    groups.forEach(wider.open);
    covered.forEach((place) => {
      const group = wider.near(place);
      if (group) group.push(place);
      else wider.open([place]);
    });
    return wider.groups.concat(placed);
  }

  const alone = grouping(BETWEEN_SINGLES, featured.length);
  const isAlone = new Uint8Array(points.ranks.length);
  for (const place of zoom >= FEATURED_FROM_ZOOM ? featured.slice(0, MOST_ALONE) : []) {
    if (alone.near(place)) continue;
    alone.open([place]);
    isAlone[place] = 1;
  }

  const urgent: number[] = [];
  const quiet: number[] = [];
  for (let i = 0; i < shown.length; i++) {
    const place = shown[i];
    if (!isAlone[place]) (points.ranks[place] === 0 ? urgent : quiet).push(place);
  }

  if (zoom < URGENT_APART_FROM_ZOOM) {
    const placed = gather(urgent, URGENT_REACH, alone.groups, AROUND_SINGLE);
    return gather(quiet, QUIET_REACH, placed, AROUND_CLUSTER);
  }
  const singles = [...alone.groups, ...urgent.map((place) => [place])];
  return gather(quiet, zoom < CLOSE_FROM_ZOOM ? QUIET_REACH : CLOSE_REACH, singles, AROUND_SINGLE);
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

/** Returns the markers for a view of the places. Each zoom is clustered once, on demand. */
export function createClusterer(
  points: PlacePoints,
  matches: Uint32Array,
  featured: readonly number[] = []
): (view: MapView) => Cluster[] {
  const extras = featured.filter((place) => !matches.includes(place));
  const shown = new Uint32Array(matches.length + extras.length);
  shown.set(matches);
  shown.set(extras, matches.length);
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
    byZoom[zoom] ??= clusterAt(points, shown, featured, zoom);
    return byZoom[zoom].filter((cluster) => drawn(cluster[0]));
  };
}

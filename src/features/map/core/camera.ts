import { bboxOf, RADIANS_PER_DEGREE } from '@modules/city/geometry';
import type { BBox, LonLat } from '@modules/city/model';
import { TILE_POINTS, toWorld } from '@modules/city/tile-grid';
import type { Position } from 'geojson';

import type { Camera, MapView } from './scene';

export const MIN_ZOOM = 9;
export const MAX_ZOOM = 18;
/** Where side streets have names, and a phone shows about twenty minutes' walk. */
export const STREET_ZOOM = 15;

/** What controls and panels cover, from each edge of the map. */
export interface MapInsets {
  readonly top: number;
  readonly bottom: number;
  readonly left: number;
}

/** What should be in sight. */
export interface MapFocus {
  /** With none, the map stays where it is. */
  readonly points: readonly Position[];
  /** The closest that the map comes, and so the zoom for a single point. */
  readonly maxZoom?: number;
  /** The map comes this close even if some points are then out of sight. */
  readonly minZoom?: number;
  /** Keeps the zoom, and moves the map only if the points are out of sight. */
  readonly gentle?: boolean;
  /** The user did not ask for it, so it gives way if they have moved the map themselves. */
  readonly unasked?: boolean;
}

const FIT_MARGIN = 28;
const FIT_MAX_ZOOM = 16;
export const ZOOM_STEP = 0.25;

function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

export function worldSize(zoom: number): number {
  return TILE_POINTS * 2 ** zoom;
}

function fromWorld(x: number, y: number): LonLat {
  return [(x - 0.5) * 360, Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE];
}

/** The point that lies this many screen points from the camera's centre. */
export function offsetFrom({ center, zoom }: Camera, right: number, down: number): LonLat {
  const [x, y] = toWorld(center);
  return fromWorld(x + right / worldSize(zoom), y + down / worldSize(zoom));
}

export function screenDistance(from: Position, to: Position, zoom: number): number {
  const [fromX, fromY] = toWorld(from);
  const [toX, toY] = toWorld(to);
  return Math.hypot(toX - fromX, toY - fromY) * worldSize(zoom);
}

export function cornersOf(bbox: BBox): Position[] {
  return [bbox.slice(0, 2), bbox.slice(2)];
}

export function bboxOfView(view: MapView): BBox {
  return [
    ...offsetFrom(view, -view.width / 2, view.height / 2),
    ...offsetFrom(view, view.width / 2, -view.height / 2),
  ];
}

export function overlapOf(a: BBox, b: BBox): BBox {
  return [Math.max(a[0], b[0]), Math.max(a[1], b[1]), Math.min(a[2], b[2]), Math.min(a[3], b[3])];
}

/** The point in the middle of what the insets leave open. */
export function openCenter(camera: Camera, { top, bottom, left }: MapInsets): LonLat {
  return offsetFrom(camera, left / 2, (top - bottom) / 2);
}

/** The margins take at most a quarter of `length`, which is short on a small phone. */
function subtractMargins(length: number): number {
  return Math.max(FIT_MARGIN, length - 2 * FIT_MARGIN, length * 0.75);
}

/** The camera that shows the focus in the part of the map that nothing covers. */
export function cameraFor(focus: MapFocus, view: MapView, insets: MapInsets): Camera {
  const unmoved = { center: view.center, zoom: view.zoom };
  if (focus.points.length === 0) return unmoved;

  const [west, south, east, north] = bboxOf(focus.points);
  const [left, top] = toWorld([west, north]);
  const [right, bottom] = toWorld([east, south]);
  const width = subtractMargins(view.width - insets.left);
  const height = subtractMargins(view.height - insets.top - insets.bottom);
  let x = (left + right) / 2;
  let y = (top + bottom) / 2;
  let { zoom } = view;

  if (focus.gentle) {
    const [nowX, nowY] = toWorld(openCenter(view, insets));
    const slackX = width / 2 / worldSize(zoom);
    const slackY = height / 2 / worldSize(zoom);
    x = clamp(nowX, x - slackX, x + slackX);
    y = clamp(nowY, y - slackY, y + slackY);
    if (x === nowX && y === nowY) return unmoved;
  } else {
    const fit = Math.log2(Math.min(width / (right - left), height / (bottom - top)) / worldSize(0));
    const stepped = Math.floor(fit / ZOOM_STEP) * ZOOM_STEP;
    const { minZoom = MIN_ZOOM, maxZoom = FIT_MAX_ZOOM } = focus;
    zoom = clamp(clamp(stepped, minZoom, maxZoom), MIN_ZOOM, MAX_ZOOM);
  }

  const middle = { center: fromWorld(x, y), zoom };
  return { center: offsetFrom(middle, -insets.left / 2, (insets.bottom - insets.top) / 2), zoom };
}

/** Surfaces round a camera to their own pixels, so a small difference is no move. */
export function sameCamera(a: Camera, b: Camera): boolean {
  return Math.abs(a.zoom - b.zoom) < 0.1 && screenDistance(a.center, b.center, a.zoom) < 4;
}

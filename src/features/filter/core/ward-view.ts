import { inPolygon } from '@modules/city/geometry';
import type { Position } from 'geojson';

import type { WardDrawing, WardShape } from './ward-drawing';

/** The part of a drawing that is on screen. */
export interface WardView {
  readonly width: number;
  readonly height: number;
  /** Points of the screen to a unit of the drawing. */
  readonly scale: number;
  /** The top left corner, in the drawing. */
  readonly left: number;
  readonly top: number;
}

export interface WardLabel {
  readonly shape: WardShape;
  readonly text: string;
  readonly x: number;
  readonly y: number;
}

export const LABEL_HEIGHT = 16;
const LABEL_INK_HEIGHT = 12;
const LABEL_CHAR_WIDTH = 7;
/** How far up or down a label may move to clear another, as long names often must. */
const LABEL_NUDGES = [0, -6, 6, -12, 12, -18, 18];
const MARGIN = 8;
/** A tap this close to a ward's middle picks it even from outside the city. */
const REACH = 32;
const MIN_TAPPABLE_SIZE = 24;
const MIN_LABELLED_SIZE = 18;
const ZOOMED_SIZE = 52;

/** The whole city, or one ward at a thumb's size with what lies around it. */
export function viewOf(
  { box: [minX, minY, maxX, maxY] }: WardDrawing,
  width: number,
  height: number,
  zoomedOn?: WardShape
): WardView {
  const scale = zoomedOn
    ? ZOOMED_SIZE / zoomedOn.size
    : Math.min((width - 2 * MARGIN) / (maxX - minX), (height - 2 * MARGIN) / (maxY - minY));
  const [x, y] = zoomedOn?.middle ?? [(minX + maxX) / 2, (minY + maxY) / 2];
  return { width, height, scale, left: x - width / 2 / scale, top: y - height / 2 / scale };
}

function middleOnScreen({ left, top, scale }: WardView, { middle }: WardShape): Position {
  return [(middle[0] - left) * scale, (middle[1] - top) * scale];
}

export function isTappable(view: WardView, shape: WardShape): boolean {
  return shape.size * view.scale >= MIN_TAPPABLE_SIZE;
}

export function shapeAt(
  { shapes }: WardDrawing,
  view: WardView,
  [x, y]: Position
): WardShape | undefined {
  const point = [view.left + x / view.scale, view.top + y / view.scale];
  const gapTo = ({ middle }: WardShape): number =>
    Math.hypot(middle[0] - point[0], middle[1] - point[1]) * view.scale;
  const nearest = shapes.reduce((a, b) => (gapTo(b) < gapTo(a) ? b : a));
  // A narrow ward's label overhangs its borders, and the label is what people aim at.
  if (isTappable(view, nearest) && gapTo(nearest) <= MIN_TAPPABLE_SIZE / 2) return nearest;
  const under = shapes.find((shape) => inPolygon(point, shape.polygon));
  return under ?? (gapTo(nearest) <= REACH ? nearest : undefined);
}

/** Labels for the wards that have room for one. */
export function placeLabels(
  { shapes }: WardDrawing,
  view: WardView,
  textOf: (shape: WardShape) => string
): WardLabel[] {
  const halfWidthOf = (text: string): number => (text.length * LABEL_CHAR_WIDTH) / 2;
  const labels: WardLabel[] = [];
  for (const shape of shapes) {
    const [middleX, middleY] = middleOnScreen(view, shape);
    const inView =
      Math.min(middleX, middleY, view.width - middleX, view.height - middleY) >= MARGIN;
    if (!inView || shape.size * view.scale < MIN_LABELLED_SIZE) continue;
    const text = textOf(shape);
    const half = halfWidthOf(text);
    const x = Math.max(half, Math.min(view.width - half, middleX));
    const fits = (y: number): boolean =>
      inPolygon([shape.middle[0], view.top + y / view.scale], shape.polygon) &&
      labels.every(
        (other) =>
          Math.abs(other.y - y) >= LABEL_INK_HEIGHT ||
          Math.abs(other.x - x) >= half + halfWidthOf(other.text)
      );
    const y = LABEL_NUDGES.map((nudge) => middleY + nudge).find(fits);
    if (y !== undefined) labels.push({ shape, text, x, y });
  }
  return labels;
}

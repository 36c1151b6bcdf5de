import type { SKRSContext2D } from '@napi-rs/canvas';

import { type Tile, TILE_POINTS } from '../city/tile-grid';
import { pointsPerUnit, type Shape } from './basemap';
import {
  atZoom,
  CASING_WIDTH,
  type Color,
  COLORS,
  type LineStyle,
  MIN_CASED_WIDTH,
  ROADS,
  TERRAIN,
} from './style';

/** Points closer together than this add nothing that shows. */
const MIN_STEP = 0.4;
const TUNNEL_DASH = [4, 3];
/** Half the widest line: a shape this many points outside a tile may still show in it. */
export const BLEED = 12;
const FAR_EDGE = TILE_POINTS + BLEED;

/** One bit for each side of the tile that a point lies beyond. */
function sidesBeyond(x: number, y: number): number {
  return (x < -BLEED ? 1 : x > FAR_EDGE ? 2 : 0) | (y < -BLEED ? 4 : y > FAR_EDGE ? 8 : 0);
}

/** Draws a tile's terrain and roads on a context that is scaled to points. */
export function drawShapes(context: SKRSContext2D, shapes: readonly Shape[], tile: Tile): void {
  const scale = pointsPerUnit(tile.z);
  const [left, top] = [tile.x * TILE_POINTS, tile.y * TILE_POINTS];

  function trace({ parts }: Shape, whole = false): void {
    context.beginPath();
    for (const part of parts) {
      let lastX = part[0] * scale - left;
      let lastY = part[1] * scale - top;
      context.moveTo(lastX, lastY);
      for (let i = 2; i < part.length; i += 2) {
        const x = part[i] * scale - left;
        const y = part[i + 1] * scale - top;
        if (i < part.length - 2) {
          const nextSides = sidesBeyond(part[i + 2] * scale - left, part[i + 3] * scale - top);
          const isUnseen = !whole && sidesBeyond(lastX, lastY) & sidesBeyond(x, y) & nextSides;
          if (isUnseen || Math.abs(x - lastX) + Math.abs(y - lastY) < MIN_STEP) continue;
        }
        context.lineTo((lastX = x), (lastY = y));
      }
    }
  }

  function fill(areas: readonly Shape[], color: Color): void {
    context.fillStyle = COLORS[color];
    for (const area of areas) {
      trace(area);
      context.fill('evenodd');
    }
  }

  function stroke(from: readonly Shape[], style: LineStyle, extraWidth = 0): void {
    const width = atZoom(style.widths, tile.z);
    if (width === 0) return;
    context.strokeStyle = COLORS[style.color];
    context.lineWidth = width + extraWidth;
    context.lineCap = style.dash || style.layer === 'runway' ? 'butt' : 'round';
    context.setLineDash(style.dash ?? []);
    for (const line of from.filter(({ layer }) => layer === style.layer)) {
      // Dashes meet across tiles only when each tile measures the whole line.
      trace(line, Boolean(style.dash));
      context.stroke();
    }
  }

  const surface = shapes.filter((shape) => !shape.tunnel);
  const tunnels = shapes.filter((shape) => shape.tunnel);

  for (const style of TERRAIN) {
    if ('widths' in style) stroke(surface, style);
    else if (tile.z >= style.minZoom) {
      fill(
        surface.filter(({ layer }) => layer === style.layer),
        style.color
      );
    }
  }
  for (const road of ROADS) {
    const narrowing = -atZoom(road.widths, tile.z) / 2;
    stroke(tunnels, { ...road, color: 'casing', dash: TUNNEL_DASH }, narrowing);
  }
  // All casings go under all roads, so that junctions are open.
  for (const { casing, ...road } of ROADS) {
    if (atZoom(road.widths, tile.z) < MIN_CASED_WIDTH) continue;
    stroke(surface, { ...road, color: casing }, CASING_WIDTH * 2);
  }
  for (const road of ROADS) stroke(surface, road);
}

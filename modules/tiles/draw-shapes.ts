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

/** Draws a tile's terrain and roads on a context that is scaled to points. */
export function drawShapes(context: SKRSContext2D, shapes: readonly Shape[], tile: Tile): void {
  const scale = pointsPerUnit(tile.z);

  function trace({ parts }: Shape): void {
    context.beginPath();
    for (const part of parts) {
      let [lastX, lastY] = [Infinity, Infinity];
      for (let i = 0; i < part.length; i += 2) {
        const x = part[i] * scale - tile.x * TILE_POINTS;
        const y = part[i + 1] * scale - tile.y * TILE_POINTS;
        if (i < part.length - 2 && Math.abs(x - lastX) + Math.abs(y - lastY) < MIN_STEP) continue;
        if (i === 0) context.moveTo(x, y);
        else context.lineTo(x, y);
        lastX = x;
        lastY = y;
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
      trace(line);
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

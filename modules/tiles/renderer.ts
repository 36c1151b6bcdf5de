import { createCanvas } from '@napi-rs/canvas';
import Flatbush from 'flatbush';

import { type Tile, TILE_PIXELS, TILE_POINTS } from '../city/tile-grid';
import { pointsPerUnit, type Shape } from './basemap';
import { BLEED, drawShapes } from './draw-shapes';
import { type Label, layOutLabels } from './labels';
import { drawLettering } from './lettering';
import { encodeBlankTile, encodeTile } from './palette-png';
import { COLORS } from './style';

function indexShapes(shapes: readonly Shape[]): Flatbush {
  const index = new Flatbush(shapes.length);
  for (const { parts } of shapes) {
    let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const part of parts) {
      for (let i = 0; i < part.length; i += 2) {
        left = Math.min(left, part[i]);
        right = Math.max(right, part[i]);
        top = Math.min(top, part[i + 1]);
        bottom = Math.max(bottom, part[i + 1]);
      }
    }
    index.add(left, top, right, bottom);
  }
  index.finish();
  return index;
}

/** Returns a function that draws one tile as a PNG. Both block, so they belong in a worker. */
export function createRenderer(shapes: readonly Shape[]): (tile: Tile) => Uint8Array {
  if (shapes.length === 0) return encodeBlankTile;
  const index = indexShapes(shapes);
  const named = shapes.filter((shape) => shape.names);
  const labelsByZoom: Label[][] = [];
  const context = createCanvas(TILE_PIXELS, TILE_PIXELS).getContext('2d');

  return (tile) => {
    const [left, top] = [tile.x * TILE_POINTS, tile.y * TILE_POINTS];
    context.reset();
    context.scale(TILE_PIXELS / TILE_POINTS, TILE_PIXELS / TILE_POINTS);
    context.lineJoin = 'round';
    context.fillStyle = COLORS.ground;
    context.fillRect(0, 0, TILE_POINTS, TILE_POINTS);

    const scale = pointsPerUnit(tile.z);
    const inView = index
      .search(
        (left - BLEED) / scale,
        (top - BLEED) / scale,
        (left + TILE_POINTS + BLEED) / scale,
        (top + TILE_POINTS + BLEED) / scale
      )
      .map((i) => shapes[i]);
    drawShapes(context, inView, tile);

    labelsByZoom[tile.z] ??= layOutLabels(named, tile.z);
    for (const label of labelsByZoom[tile.z]) {
      const [x, y] = [label.x - left, label.y - top];
      const reach = label.lettering.width / 2 + label.lettering.height;
      if (Math.min(x, y) < -reach || Math.max(x, y) > TILE_POINTS + reach) continue;
      context.save();
      context.translate(x, y);
      context.rotate(label.angle);
      drawLettering(context, label.lettering);
      context.restore();
    }
    return encodeTile(context.getImageData(0, 0, TILE_PIXELS, TILE_PIXELS));
  };
}

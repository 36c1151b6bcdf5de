import type { Position } from 'geojson';

import { RADIANS_PER_DEGREE } from './geometry';
import type { BBox } from './model';

export const MIN_TILE_ZOOM = 10;
export const MAX_TILE_ZOOM = 16;
/** A tile's side on a screen. */
export const TILE_POINTS = 256;
/** A tile's side as an image: two pixels a point, so that names are sharp on phones. */
export const TILE_PIXELS = 512;

export interface Tile {
  readonly z: number;
  readonly x: number;
  readonly y: number;
}

/** Web Mercator, from 0 to 1 eastwards and southwards. */
export function toWorld([lon, lat]: Position): [x: number, y: number] {
  return [lon / 360 + 0.5, 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)];
}

export function tileKey({ z, x, y }: Tile): string {
  return `${z}/${x}/${y}`;
}

export function tileAt(point: Position, z: number): Tile {
  const [x, y] = toWorld(point);
  return { z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) };
}

function cornerTiles([west, south, east, north]: BBox, z: number): [first: Tile, last: Tile] {
  return [tileAt([west, north], z), tileAt([east, south], z)];
}

export function touchesBBox({ z, x, y }: Tile, bbox: BBox): boolean {
  const [first, last] = cornerTiles(bbox, z);
  return x >= first.x && x <= last.x && y >= first.y && y <= last.y;
}

export function tilesAtZoom(bbox: BBox, z: number): Tile[] {
  const [first, last] = cornerTiles(bbox, z);
  const tiles: Tile[] = [];
  for (let x = first.x; x <= last.x; x++) {
    for (let y = first.y; y <= last.y; y++) tiles.push({ z, x, y });
  }
  return tiles;
}

/** A city's whole set, the lowest zoom first. */
export function cityTiles(bbox: BBox): Tile[] {
  const zoomCount = MAX_TILE_ZOOM - MIN_TILE_ZOOM + 1;
  return Array.from({ length: zoomCount }, (_, i) => tilesAtZoom(bbox, MIN_TILE_ZOOM + i)).flat();
}

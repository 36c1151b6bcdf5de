import { encode } from 'fast-png';

import { TILE_PIXELS } from '../city/tile-grid';
import { type Color, COLORS } from './style';

/** Edges that need shades between their two colours to look smooth, and how many. */
const BLENDS: readonly [Color, Color, number][] = [
  ['name', 'halo', 5],
  ['waterName', 'halo', 3],
  ['water', 'ground', 2],
  ['highwayCasing', 'highway', 1],
  ['highwayCasing', 'ground', 1],
];

function rgbOf(color: Color): number[] {
  return [...Buffer.from(COLORS[color].slice(1), 'hex')];
}

// One palette for all tiles: one chosen for each would shift flat colours and show the seams.
const PALETTE = [
  ...(Object.keys(COLORS) as Color[]).map(rgbOf),
  ...BLENDS.flatMap(([from, to, count]) =>
    Array.from({ length: count }, (_, step) =>
      rgbOf(from).map((value, i) =>
        Math.round(value + ((rgbOf(to)[i] - value) * (step + 1)) / (count + 1))
      )
    )
  ),
];

/** One more than the palette index of each RGB value met so far. */
const nearestByRgb = new Uint8Array(2 ** 24);

function nearestIndex(red: number, green: number, blue: number): number {
  const distances = PALETTE.map(([r, g, b]) => {
    const [dr, dg, db] = [r - red, g - green, b - blue];
    // A wrong hue shows more than a wrong shade: a grey edge must not turn green.
    return dr ** 2 + dg ** 2 + db ** 2 + 4 * ((dr - dg) ** 2 + (dg - db) ** 2);
  });
  return distances.indexOf(Math.min(...distances));
}

function encodeIndexed(data: Uint8Array): Uint8Array {
  const size = { width: TILE_PIXELS, height: TILE_PIXELS };
  return encode({ ...size, data, channels: 1, palette: PALETTE }, { zlib: { level: 7 } });
}

export function encodeTile(rgba: Uint8ClampedArray): Uint8Array {
  const indices = new Uint8Array(TILE_PIXELS ** 2);
  for (let i = 0, at = 0; i < indices.length; i++, at += 4) {
    const rgb = (rgba[at] << 16) | (rgba[at + 1] << 8) | rgba[at + 2];
    nearestByRgb[rgb] ||= nearestIndex(rgba[at], rgba[at + 1], rgba[at + 2]) + 1;
    indices[i] = nearestByRgb[rgb] - 1;
  }
  return encodeIndexed(indices);
}

/** Bare ground, the palette's first colour. */
export function encodeBlankTile(): Uint8Array {
  return encodeIndexed(new Uint8Array(TILE_PIXELS ** 2));
}

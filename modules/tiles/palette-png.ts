import { crc32, deflateSync } from 'node:zlib';

import type { ImageData } from '@napi-rs/canvas';

import { TILE_PIXELS } from '../city/tile-grid';
import { type Color, COLORS } from './style';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
const INDEXED_COLOR = 3;
/** Each row starts with its filter, which stays 0 for none. */
const ROW_BYTES = TILE_PIXELS + 1;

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

function chunk(type: string, data: Uint8Array): Buffer {
  const bytes = Buffer.alloc(data.length + 12);
  bytes.writeUInt32BE(data.length);
  bytes.write(type, 4);
  bytes.set(data, 8);
  bytes.writeUInt32BE(crc32(bytes.subarray(4, -4)), bytes.length - 4);
  return bytes;
}

/** Neither sharp nor the canvas takes a given palette, so the chunks are put together here. */
function encodeIndexed(rows: Uint8Array): Uint8Array {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(TILE_PIXELS, 0);
  header.writeUInt32BE(TILE_PIXELS, 4);
  header.set([BIT_DEPTH, INDEXED_COLOR], 8);
  return Buffer.concat([
    PNG_SIGNATURE,
    chunk('IHDR', header),
    chunk('PLTE', Buffer.from(PALETTE.flat())),
    chunk('IDAT', deflateSync(rows, { level: 8 })),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

export function encodeTile({ data, width, height }: ImageData): Uint8Array {
  const rows = new Uint8Array(ROW_BYTES * height);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 1; x <= width; x++, at += 4) {
      const rgb = (data[at] << 16) | (data[at + 1] << 8) | data[at + 2];
      nearestByRgb[rgb] ||= nearestIndex(data[at], data[at + 1], data[at + 2]) + 1;
      rows[y * ROW_BYTES + x] = nearestByRgb[rgb] - 1;
    }
  }
  return encodeIndexed(rows);
}

/** Bare ground, the palette's first colour. */
export function encodeBlankTile(): Uint8Array {
  return encodeIndexed(new Uint8Array(ROW_BYTES * TILE_PIXELS));
}

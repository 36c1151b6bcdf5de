import { bboxOf } from '@modules/city/geometry';
import type { BBox, LonLat, Ward } from '@modules/city/model';
import { oncePer } from '@modules/city/once-per';
import { toWorld } from '@modules/city/tile-grid';
import type { MultiPolygon, Position } from 'geojson';
import polylabel from 'polylabel';
import simplify from 'simplify-js';

import { type Corner, evenOut, extentOf } from './even-sizes';

/** A ward on a flat sheet whose y runs down. */
export interface WardShape {
  readonly ward: Ward;
  readonly polygon: MultiPolygon;
  /** As SVG path data. */
  readonly path: string;
  /** The point furthest from its border. */
  readonly middle: Position;
  /** The side of a square as large as its largest part. */
  readonly size: number;
}

export interface WardDrawing {
  readonly shapes: readonly WardShape[];
  readonly box: BBox;
}

/** Makes a unit of the sheet at most a metre, so that paths can hold whole numbers. */
const WORLD_UNITS = 40_000_000;
/** How far an outline may stray from the border, as a share of the ward's size. */
const TOLERANCE = { toScale: 1 / 80, even: 1 / 20 };
/** The width of a drawing that is not to scale, over its height. */
const EVEN_ASPECT = 1.18;

type Outline = Corner[][][];

/** Simplified outlines. Neighbours hold the very same corners, so their borders never part. */
function outlinesOf(wards: readonly Ward[], tolerance: number): Outline[] {
  const [originX, originY] = toWorld(wards[0]?.labelPoint ?? [0, 0]);
  const corners = new Map<number, Corner>();
  const cornerAt = (position: Position): Corner => {
    const world = toWorld(position);
    const x = Math.round((world[0] - originX) * WORLD_UNITS);
    const y = Math.round((world[1] - originY) * WORLD_UNITS);
    const key = x * WORLD_UNITS + y;
    let corner = corners.get(key);
    if (!corner) corners.set(key, (corner = { x, y }));
    return corner;
  };

  const kept = new Set<Corner>();
  const firstNeighbours = new Map<Corner, Corner[]>();
  const trace = (positions: Position[]): Corner[] => {
    const ring = positions.map(cornerAt);
    for (const corner of simplify(ring, Math.sqrt(extentOf(ring).area) * tolerance))
      kept.add(corner);
    // Where borders meet, a corner has other neighbours in each ward.
    for (let i = 1; i < ring.length; i++) {
      const neighbours = [ring[i - 1], ring[i + 1] ?? ring[1]];
      const first = firstNeighbours.get(ring[i]);
      if (!first) firstNeighbours.set(ring[i], neighbours);
      else if (!neighbours.every((corner) => first.includes(corner))) kept.add(ring[i]);
    }
    return ring;
  };
  return wards
    .map((ward) => ward.polygon.coordinates.map((part) => part.map(trace)))
    .map((parts) =>
      parts.map((part) => part.map((ring) => ring.filter((corner) => kept.has(corner))))
    );
}

function largestPart(outline: Outline): Corner[][] {
  return outline.reduce((a, b) => (extentOf(b[0]).area > extentOf(a[0]).area ? b : a));
}

function draw(wards: readonly Ward[], outlines: readonly Outline[]): WardDrawing {
  const positionsOf = (part: Corner[][]): LonLat[][] =>
    part.map((ring) => ring.map(({ x, y }) => [Math.round(x), Math.round(y)]));
  const shapes = outlines.map((outline, i): WardShape => {
    const coordinates = outline.map(positionsOf);
    const largest = largestPart(outline);
    const size = Math.max(1, Math.sqrt(extentOf(largest[0]).area));
    return {
      ward: wards[i],
      polygon: { type: 'MultiPolygon', coordinates },
      path: coordinates.flatMap((part) => part.map((ring) => `M${ring.join(' ')}Z`)).join(''),
      middle: polylabel(positionsOf(largest), size / 20),
      size,
    };
  });
  return { shapes, box: bboxOf(shapes.flatMap((shape) => shape.polygon.coordinates.flat(2))) };
}

export const drawWardsToScale = oncePer((wards: readonly Ward[]) =>
  draw(wards, outlinesOf(wards, TOLERANCE.toScale))
);

/** All about one size and among their true neighbours, so that none is harder to tap. */
export const drawWardsEvenly = oncePer((wards: readonly Ward[]) => {
  const outlines = outlinesOf(wards, TOLERANCE.even);
  const rings = outlines.map((outline) => largestPart(outline)[0]);
  const corners = [...new Set(outlines.flat(3))];
  evenOut(rings, corners);
  const [minX, minY, maxX, maxY] = bboxOf(corners.map(({ x, y }) => [x, y]));
  for (const corner of corners) corner.x *= (EVEN_ASPECT * (maxY - minY)) / (maxX - minX);
  return draw(wards, outlines);
});

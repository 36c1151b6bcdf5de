import { contours } from 'd3-contour';

import { bboxOf, inBBox, inPolygon } from '@modules/city/geometry';
import type { Tags } from '@modules/city/model';

import type { Chance } from './chance';
import { nameTags } from './names';
import { layOutParks, type Park } from './parks';
import { LAKE, RIVER, RIVER_WIDTH_M, SETTLEMENTS, VALLEY_HEIGHT_M, VALLEY_WIDTH_M } from './plan';
import {
  advance,
  curveThrough,
  distanceM,
  headingAt,
  type Point,
  QUARTER_TURN,
  spacedEvenly,
} from './plane';
import { PointGrid } from './point-grid';

export interface Area {
  readonly tags: Tags;
  /** Closed rings: the outline, then any holes. */
  readonly rings: readonly Point[][];
}

type Field = (point: Point) => number;

export interface Terrain {
  readonly river: readonly Point[];
  readonly parks: readonly Park[];
  readonly areas: readonly Area[];
  /** From 0 in open country to 1 in the bazaar. */
  readonly density: Field;
  readonly isWooded: (point: Point) => boolean;
  readonly isOverRiver: (point: Point) => boolean;
  readonly isNearLake: (point: Point, radiusM: number) => boolean;
  /** False in and beside water and parks. */
  readonly isBuildable: (point: Point) => boolean;
}

const PEAK_DENSITY: Readonly<Record<string, number>> = {
  suburb: 0.92,
  neighbourhood: 0.6,
  village: 0.5,
};
const CELL_M = 50;
const COLUMNS = VALLEY_WIDTH_M / CELL_M;
const ROWS = VALLEY_HEIGHT_M / CELL_M;
const EDGE_STEP_M = 20;

export function shapeTerrain(chance: Chance): Terrain {
  const ripple = chance.field(330);
  const river = curveThrough(RIVER.guides, EDGE_STEP_M, (point) => 35 * ripple(point));
  const lakeShore = curveThrough(LAKE.guides, EDGE_STEP_M, (point) => 45 * ripple(point));
  const water: Area[] = [
    { tags: { natural: 'water', water: 'lake', ...nameTags(LAKE.name) }, rings: [lakeShore] },
    { tags: { natural: 'water', water: 'river' }, rings: [riverBanks(river, ripple)] },
  ];
  const parks = layOutParks(chance);
  const lawns = parks.map(({ name, outline }) => ({
    tags: { leisure: 'park', opening_hours: '05:00-19:00', ...nameTags(name) },
    rings: [outline],
  }));
  const isNearRiver = nearnessTest(river);
  const enclosures = [lakeShore, ...parks.map(({ outline }) => outline)].map(enclosureTest);
  const isBuildable = (point: Point): boolean =>
    Math.abs(point[0]) < VALLEY_WIDTH_M / 2 - CELL_M &&
    Math.abs(point[1]) < VALLEY_HEIGHT_M / 2 - CELL_M &&
    !isNearRiver(point, RIVER_WIDTH_M + 10) &&
    !enclosures.some((encloses) => encloses(point));

  const densities = sample(densityField(chance));
  const relief = sample(reliefField(chance));
  const fringe = fringeField(chance);
  const land = sample((point) => (isBuildable(point) ? fringe(point) : -0.3));
  const woods = relief.map((height, i) => Math.min(land[i], height - 2.2 * densities[i] - 0.14));
  const fields = relief.map((height, i) => Math.min(land[i], 0.04 - height, 0.2 - densities[i]));
  return {
    river,
    parks,
    areas: [
      ...areasAboveZero(fields, { landuse: 'farmland' }),
      ...areasAboveZero(woods, { natural: 'wood' }),
      ...lawns,
      ...water,
    ],
    density: (point) => densities[cellIndex(point)],
    isWooded: (point) => woods[cellIndex(point)] > 0,
    isOverRiver: (point) => isNearRiver(point, RIVER_WIDTH_M),
    isNearLake: nearnessTest(lakeShore),
    isBuildable,
  };
}

function densityField(chance: Chance): Field {
  const patchiness = chance.field(800);
  const peaks = Object.entries(SETTLEMENTS).flatMap(([place, sites]) =>
    sites.map(({ point, radiusM }) => ({ point, radiusM, peak: PEAK_DENSITY[place] }))
  );
  return (point) => {
    const stretch = 1 + 0.25 * patchiness(point);
    let emptiness = 1;
    for (const site of peaks) {
      if (Math.abs(point[0] - site.point[0]) > 4 * site.radiusM) continue;
      const reach = (stretch * distanceM(point, site.point)) / site.radiusM;
      if (reach < 3) emptiness *= 1 - site.peak * Math.exp(-reach * reach);
    }
    return 1 - emptiness;
  };
}

/** Above zero on the hills, which rise towards the rim and behind the lake. */
function reliefField(chance: Chance): Field {
  const [hills, spurs, gullies] = [2600, 900, 300].map((sizeM) => chance.field(sizeM));
  return (point) => {
    const rim = distanceM([point[0], point[1] * 1.3], [1300, -500]) / 4200 - 0.75;
    return (
      Math.min(0.7 * rim, 0.28) + 0.36 * hills(point) + 0.26 * spurs(point) + 0.08 * gullies(point)
    );
  };
}

/** Falls below zero along a ragged line near the valley's edge, so that no wood ends square. */
function fringeField(chance: Chance): Field {
  const rag = chance.field(1100);
  return (point) =>
    0.75 +
    0.25 * rag(point) -
    ((2 * point[0]) / VALLEY_WIDTH_M) ** 4 -
    ((2 * point[1]) / VALLEY_HEIGHT_M) ** 4;
}

function riverBanks(river: readonly Point[], ripple: Field): Point[] {
  const [left, right] = [QUARTER_TURN, -QUARTER_TURN].map((turn) =>
    river.map((point, i) =>
      advance(point, headingAt(river, i) + turn, (RIVER_WIDTH_M / 2) * (1 + 0.35 * ripple(point)))
    )
  );
  return [...left, ...right.reverse(), left[0]];
}

function nearnessTest(line: readonly Point[]): (point: Point, radiusM: number) => boolean {
  const grid = new PointGrid();
  for (const point of line) grid.add({ point });
  return (point, radiusM) => grid.within(point, radiusM).length > 0;
}

/** True inside the ring, and within a house's width of it. */
function enclosureTest(ring: Point[]): (point: Point) => boolean {
  const marginM = 18;
  const isNear = nearnessTest(spacedEvenly(ring, marginM / 2));
  const box = bboxOf(ring.flatMap(([x, y]) => [-marginM, marginM].map((m) => [x + m, y + m])));
  return (point) =>
    inBBox(point, box) &&
    (isNear(point, marginM) || inPolygon(point, { type: 'MultiPolygon', coordinates: [[ring]] }));
}

function cellIndex([x, y]: Point): number {
  const column = Math.floor((x + VALLEY_WIDTH_M / 2) / CELL_M);
  const row = Math.floor((y + VALLEY_HEIGHT_M / 2) / CELL_M);
  return Math.min(row, ROWS - 1) * COLUMNS + Math.min(column, COLUMNS - 1);
}

function fromCells([column, row]: readonly number[]): Point {
  return [column * CELL_M - VALLEY_WIDTH_M / 2, row * CELL_M - VALLEY_HEIGHT_M / 2];
}

function sample(field: Field): number[] {
  return Array.from({ length: COLUMNS * ROWS }, (_, i) =>
    field(fromCells([(i % COLUMNS) + 0.5, Math.floor(i / COLUMNS) + 0.5]))
  );
}

function areasAboveZero(values: number[], tags: Tags): Area[] {
  const isSizeable = (ring: readonly unknown[]): boolean => ring.length > 12;
  return contours()
    .size([COLUMNS, ROWS])
    .contour(values, 0)
    .coordinates.filter(([outline]) => isSizeable(outline))
    .map((rings) => ({ tags, rings: rings.filter(isSizeable).map((ring) => ring.map(fromCells)) }));
}

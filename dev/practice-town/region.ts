import type { BBox } from '@modules/city/model';

import type { Chance } from './chance';
import { VALLEY_HEIGHT_M, VALLEY_WIDTH_M } from './plan';
import type { Point } from './plane';

/** Moves a point of the plan to where one valley has it. */
export type Placement = (point: Point) => Point;

export interface Region {
  readonly valleys: readonly Placement[];
  /** In metres. */
  readonly box: BBox;
  /** Roughly how far a point is inside the city limits; negative outside them. */
  readonly insideM: (point: Point) => number;
}

const RIM_M = 950;
const CORNER_RADIUS_M = 3000;

/** Lays valleys side by side. Each mirrors its neighbours, so that their roads and rivers meet. */
export function layOutRegion(valleyCount: number, chance: Chance): Region {
  let rows = Math.floor(Math.sqrt(valleyCount));
  while (valleyCount % rows !== 0) rows--;
  const columns = valleyCount / rows;
  const valleys = Array.from({ length: valleyCount }, (_, i): Placement => {
    const [column, row] = [i % columns, Math.floor(i / columns)];
    return (point) => [
      column * VALLEY_WIDTH_M + (column % 2 === 0 ? point[0] : -point[0]),
      row * VALLEY_HEIGHT_M + (row % 2 === 0 ? point[1] : -point[1]),
    ];
  });
  const [west, south] = [-VALLEY_WIDTH_M / 2, -VALLEY_HEIGHT_M / 2];
  const [east, north] = [west + columns * VALLEY_WIDTH_M, south + rows * VALLEY_HEIGHT_M];
  const [lobes, notches] = [chance.field(3400), chance.field(1200)];
  const insideM = (point: Point): number => {
    const [x, y] = point;
    const pastX = Math.max(0, RIM_M + CORNER_RADIUS_M - Math.min(x - west, east - x));
    const pastY = Math.max(0, RIM_M + CORNER_RADIUS_M - Math.min(y - south, north - y));
    return CORNER_RADIUS_M - Math.hypot(pastX, pastY) + 520 * lobes(point) + 180 * notches(point);
  };
  return { valleys, box: [west, south, east, north], insideM };
}

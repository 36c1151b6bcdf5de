import { distanceM, type Point } from './plane';

const CELL_M = 50;
const CELLS_PER_COLUMN = 4096;

/** Finds what is near a point. Unlike Flatbush, it takes new items between searches. */
export class PointGrid<T extends { readonly point: Point }> {
  private readonly cells = new Map<number, T[]>();

  add(item: T): void {
    const key = cellOf(item.point[0]) * CELLS_PER_COLUMN + cellOf(item.point[1]);
    const cell = this.cells.get(key);
    if (cell) cell.push(item);
    else this.cells.set(key, [item]);
  }

  within(point: Point, radiusM: number): T[] {
    const found: T[] = [];
    for (let x = cellOf(point[0] - radiusM); x <= cellOf(point[0] + radiusM); x++) {
      for (let y = cellOf(point[1] - radiusM); y <= cellOf(point[1] + radiusM); y++) {
        const cell = this.cells.get(x * CELLS_PER_COLUMN + y);
        if (!cell) continue;
        for (const item of cell) if (distanceM(item.point, point) < radiusM) found.push(item);
      }
    }
    return found;
  }
}

function cellOf(metres: number): number {
  return Math.floor(metres / CELL_M);
}

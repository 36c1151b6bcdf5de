/** Points on the Mercator plane, from 0 to 1. */
export interface Points {
  readonly xs: Float64Array;
  readonly ys: Float64Array;
}

/** Half the width and half the height of an ellipse, in the points' units. */
export interface Reach {
  readonly x: number;
  readonly y: number;
}

/** Groups of points, each led by its first member. Leaders are found by place through a grid. */
export interface Grouping {
  readonly groups: number[][];
  /** The group whose leader is nearest to the point and within reach of it. */
  readonly near: (point: number) => number[] | undefined;
  readonly open: (group: number[]) => void;
}

const ROW_STRIDE = 7919;

/** `capacity` is the most groups that will be opened. */
export function createGrouping({ xs, ys }: Points, reach: Reach, capacity: number): Grouping {
  const groups: number[][] = [];
  // A cell is two reaches across, so a point's reach touches four cells at most. Cells share
  // buckets, each a linked list of group numbers that count from 1.
  const cellsPerX = 0.5 / reach.x;
  const cellsPerY = 0.5 / reach.y;
  const mask = 2 ** Math.ceil(Math.log2(2 * capacity + 1)) - 1;
  const buckets = new Int32Array(mask + 1);
  const next = new Int32Array(capacity + 1);
  const leaderXs = new Float64Array(capacity + 1);
  const leaderYs = new Float64Array(capacity + 1);

  return {
    groups,
    near(point) {
      const x = xs[point] * cellsPerX;
      const y = ys[point] * cellsPerY;
      const firstCell = ((x - 0.5) | 0) + ((y - 0.5) & mask) * ROW_STRIDE;
      let nearest = 0;
      let leastSquare = 0.25;
      for (let corner = 0; corner < 4; corner++) {
        const cell = firstCell + (corner & 1) + (corner >> 1) * ROW_STRIDE;
        for (let group = buckets[cell & mask]; group > 0; group = next[group]) {
          const dx = leaderXs[group] - x;
          const dy = leaderYs[group] - y;
          const square = dx * dx + dy * dy;
          if (square >= leastSquare) continue;
          leastSquare = square;
          nearest = group;
        }
      }
      return nearest > 0 ? groups[nearest - 1] : undefined;
    },
    open(members) {
      const group = groups.push(members);
      const x = (leaderXs[group] = xs[members[0]] * cellsPerX);
      const y = (leaderYs[group] = ys[members[0]] * cellsPerY);
      const bucket = ((x | 0) + (y & mask) * ROW_STRIDE) & mask;
      next[group] = buckets[bucket];
      buckets[bucket] = group;
    },
  };
}

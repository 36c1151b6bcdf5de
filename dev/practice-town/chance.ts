import { randomLcg } from 'd3-random';
import { createNoise2D } from 'simplex-noise';

import type { Point } from './plane';

/** Seeded chance: one seed always gives the same draws. */
export class Chance {
  private readonly next: () => number;

  constructor(seed: number) {
    this.next = randomLcg(seed);
  }

  happens(probability: number): boolean {
    return this.next() < probability;
  }

  range(min: number, max: number): number {
    return min + (max - min) * this.next();
  }

  /** Both ends included. */
  integer(min: number, max: number): number {
    return Math.floor(this.range(min, max + 1));
  }

  pick<T>(items: readonly T[]): T {
    return items[this.integer(0, items.length - 1)];
  }

  shuffled<T>(items: readonly T[]): T[] {
    const drawn = items.map((item) => ({ item, order: this.next() }));
    return drawn.sort((a, b) => a.order - b.order).map(({ item }) => item);
  }

  /** A smooth field between -1 and 1, whose bumps are about `sizeM` across. */
  field(sizeM: number): (point: Point) => number {
    const noise = createNoise2D(this.next);
    return (point) => noise(point[0] / sizeM, point[1] / sizeM);
  }
}

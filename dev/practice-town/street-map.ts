import type { Translated } from '@modules/city/model';

import { headingAt, type Point } from './plane';
import { PointGrid } from './point-grid';

export interface Street {
  readonly highway: string;
  readonly name?: Translated;
  /** One of the plan's roads, as opposed to a street that grew from them. */
  readonly isMain?: boolean;
  readonly isOneWay?: boolean;
  /** One about every `STREET_STEP_M`. Streets meet where they hold the same point. */
  readonly points: readonly Point[];
}

export interface StreetPoint {
  readonly point: Point;
  readonly heading: number;
  readonly street: Street;
}

export const STREET_STEP_M = 20;

export function isFootpath({ highway }: Street): boolean {
  return highway === 'path' || highway === 'footway';
}

/** The streets laid so far. */
export class StreetMap {
  readonly streets: Street[] = [];
  private readonly grid = new PointGrid<StreetPoint>();

  lay(street: Street): void {
    this.streets.push(street);
    street.points.forEach((point, i) =>
      this.grid.add({ point, heading: headingAt(street.points, i), street })
    );
  }

  within(point: Point, radiusM: number): StreetPoint[] {
    return this.grid.within(point, radiusM);
  }
}

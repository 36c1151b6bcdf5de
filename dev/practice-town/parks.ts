import type { Translated } from '@modules/city/model';

import type { Chance } from './chance';
import { PARKS } from './plan';
import {
  advance,
  between,
  curveThrough,
  type Point,
  QUARTER_TURN,
  roundCorners,
  spacedEvenly,
} from './plane';
import { STREET_STEP_M } from './street-map';

export interface Park {
  readonly name: Translated;
  readonly outline: Point[];
  /** The street around it. */
  readonly drive: readonly Point[];
  /** The footways across it. */
  readonly walks: readonly Point[][];
}

const VERGE_M = 12;

export function layOutParks(chance: Chance): Park[] {
  return PARKS.map(({ name, point: centre, radiusM }) => {
    const tilt = chance.range(0.4, 1.2);
    const corners = [0, 1, 2, 3].map((quarter) =>
      advance(
        centre,
        tilt + quarter * QUARTER_TURN + chance.range(-0.3, 0.3),
        radiusM * chance.range(0.9, 1.3)
      )
    );
    const sides = corners.flatMap((corner, i) =>
      [0.15, 0.5, 0.85].map((share) => between(corner, corners[(i + 1) % 4], share))
    );
    const drive = spacedEvenly(
      roundCorners([...sides.slice(1), sides[0], sides[1]]),
      STREET_STEP_M
    );
    const gate = (share: number): Point => drive[Math.floor(share * drive.length)];
    const crossing = advance(centre, chance.range(-Math.PI, Math.PI), radiusM / 4);
    return {
      name,
      outline: drive.map((point) => between(point, centre, VERGE_M / radiusM)),
      drive,
      walks: [0.1, 0.35].map((share) =>
        curveThrough([gate(share), crossing, gate(share + 0.5)], STREET_STEP_M)
      ),
    };
  });
}

import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../city/geometry';
import type { LonLat } from '../city/model';

/** Far enough to see past the kink with which mappers often join one road to another. */
const SIGHT_M = 15;

/** The heading of a line from one of its points, clockwise from north. */
export function bearingAlong(line: readonly LonLat[], start: number, step: 1 | -1 = 1): number {
  const from = line[start];
  const eastScale = Math.cos(from[1] * RADIANS_PER_DEGREE);
  let east = 0;
  let north = 0;
  for (let i = start + step; i >= 0 && i < line.length; i += step) {
    east = (line[i][0] - from[0]) * eastScale;
    north = line[i][1] - from[1];
    if (Math.hypot(east, north) * METRES_PER_DEGREE >= SIGHT_M) break;
  }
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Brings any angle into -180 to 180. A turn to the right is positive. */
export function signedDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.round(angleDeg / 360);
}

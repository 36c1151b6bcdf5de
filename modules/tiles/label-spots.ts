import type { Position } from 'geojson';
import polylabel from 'polylabel';

const STEP = 6;
/** How far a street may bend away from its name, which is set straight to keep Devanagari joined. */
const MAX_BEND = 5;
/** An area is named once it is this wide somewhere. */
const MIN_AREA_WIDTH = 14;

/** Where a name could stand, in points from the world's north-west corner. */
export interface Spot {
  readonly x: number;
  readonly y: number;
  /** Clockwise in radians, and never upside down. */
  readonly angle: number;
}

export function spotsInArea(rings: Position[][]): Spot[] {
  const pole = polylabel(rings as [number, number][][], 1);
  return pole.distance * 2 < MIN_AREA_WIDTH ? [] : [{ x: pole[0], y: pole[1], angle: 0 }];
}

function evenSteps(line: readonly Position[]): Position[] {
  const steps: Position[] = [];
  let along = 0;
  for (let i = 1; i < line.length; i++) {
    const [x, y] = line[i - 1];
    const [dx, dy] = [line[i][0] - x, line[i][1] - y];
    const length = Math.hypot(dx, dy);
    for (; along < length; along += STEP) {
      steps.push([x + (dx * along) / length, y + (dy * along) / length]);
    }
    along -= length;
  }
  return steps;
}

/** Stretches that are straight for `width` points, the nearest to the line's middle first. */
export function spotsAlongLine(line: readonly Position[], width: number): Spot[] {
  const steps = evenSteps(line);
  const span = Math.ceil(width / STEP);
  const spots: (Spot & { fromMiddle: number })[] = [];
  for (let i = 0; i + span < steps.length; i++) {
    const [x, y] = steps[i];
    const [dx, dy] = [steps[i + span][0] - x, steps[i + span][1] - y];
    const chord = Math.hypot(dx, dy);
    const bends = steps.slice(i, i + span).map((p) => ((p[1] - y) * dx - (p[0] - x) * dy) / chord);
    const [least, most] = [Math.min(...bends), Math.max(...bends)];
    if (chord < width * 0.9 || most - least > MAX_BEND * 2) continue;
    const shift = (least + most) / 2 / chord;
    spots.push({
      x: x + dx / 2 - dy * shift,
      y: y + dy / 2 + dx * shift,
      angle: Math.atan(dy / dx),
      // A straighter stretch is worth a little distance.
      fromMiddle: Math.abs(i + (span - steps.length) / 2) + (most - least) * 4,
    });
  }
  return spots.sort((a, b) => a.fromMiddle - b.fromMiddle);
}

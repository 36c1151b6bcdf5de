export interface Corner {
  x: number;
  y: number;
}

interface Extent extends Corner {
  readonly area: number;
}

const ROUNDS = 16;
/** The share of its error that a ring makes up in one round. More would fold borders over. */
const STEP = 0.4;
const TENSION = 0.2;

/** The area and the centre of a closed ring. */
export function extentOf(ring: readonly Corner[]): Extent {
  let twiceArea = 0;
  let x = 0;
  let y = 0;
  for (let i = 1; i < ring.length; i++) {
    const a = ring[i - 1];
    const b = ring[i];
    const cross = a.x * b.y - b.x * a.y;
    twiceArea += cross;
    x += (a.x + b.x) * cross;
    y += (a.y + b.y) * cross;
  }
  return { area: Math.abs(twiceArea) / 2, x: x / (3 * twiceArea), y: y / (3 * twiceArea) };
}

/** Pulls a border taut like a soap film, since a compact shape is easier to hit than a spiky one. */
function tighten(ring: readonly Corner[]): void {
  const count = ring.length - 1;
  for (let i = 1; i <= count; i++) {
    const before = ring[i - 1];
    const after = ring[(i + 1) % count];
    ring[i].x += TENSION * ((before.x + after.x) / 2 - ring[i].x);
    ring[i].y += TENSION * ((before.y + after.y) / 2 - ring[i].y);
  }
}

/**
 * Moves the corners until the rings are about equal in area, with every border kept: the
 * rubber-sheet cartogram of Dougenik, Chrisman and Niemeyer. A small ring pushes all corners away,
 * and a large one draws them in.
 */
export function evenOut(rings: readonly (readonly Corner[])[], corners: readonly Corner[]): void {
  for (let round = 0; round < ROUNDS; round++) {
    rings.forEach(tighten);
    const extents = rings.map(extentOf).filter(({ area }) => area > 0);
    const meanArea = extents.reduce((sum, { area }) => sum + area, 0) / extents.length;
    const forces = extents.map(({ x, y, area }) => {
      const radius = Math.sqrt(area / Math.PI);
      return {
        x,
        y,
        radius,
        push: STEP * Math.min(radius, Math.sqrt(meanArea / Math.PI) - radius),
      };
    });
    for (const corner of corners) {
      const { x, y } = corner;
      for (let i = 0; i < forces.length; i++) {
        const force = forces[i];
        const dx = (x - force.x) / force.radius;
        const dy = (y - force.y) / force.radius;
        const squared = dx * dx + dy * dy;
        const share = squared > 1 ? 1 / squared : 4 * Math.sqrt(squared) - 3 * squared;
        corner.x += dx * share * force.push;
        corner.y += dy * share * force.push;
      }
    }
  }
}

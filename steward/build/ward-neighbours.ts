import Flatbush from 'flatbush';
import type { MultiPolygon, Position } from 'geojson';

// In degrees. Borders drawn apart from each other share no points, so they are matched by
// nearness: about 10 m apart, for about 100 m. Wards that touch at a corner fall short of that.
const STEP = 0.0001;
const MIN_SHARED_STEPS = 10;

function* pointsAlong({ coordinates }: MultiPolygon): Generator<Position> {
  for (const ring of coordinates.flat()) {
    let ahead = 0;
    for (let i = 1; i < ring.length; i++) {
      const [[x1, y1], [x2, y2]] = [ring[i - 1], ring[i]];
      const length = Math.hypot(x2 - x1, y2 - y1);
      for (; ahead < length; ahead += STEP) {
        yield [x1 + ((x2 - x1) * ahead) / length, y1 + ((y2 - y1) * ahead) / length];
      }
      ahead -= length;
    }
  }
}

/** For each polygon, the indexes of those that share a border with it, in order. */
export function findNeighbours(polygons: readonly MultiPolygon[]): number[][] {
  const samples = polygons.flatMap((polygon, owner) =>
    Array.from(pointsAlong(polygon), ([x, y]) => ({ x, y, owner }))
  );
  const index = new Flatbush(samples.length);
  for (const { x, y } of samples) index.add(x, y);
  index.finish();

  const shared = polygons.map(() => new Uint32Array(polygons.length));
  for (const { x, y, owner } of samples) {
    const near = index.search(x - STEP, y - STEP, x + STEP, y + STEP);
    for (const other of new Set(near.map((i) => samples[i].owner))) shared[owner][other]++;
  }
  return shared.map((steps, own) =>
    [...steps.keys()].filter(
      (other) => other !== own && Math.min(steps[other], shared[other][own]) >= MIN_SHARED_STEPS
    )
  );
}

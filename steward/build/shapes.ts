import type { MapFeature } from '@modules/city/extract';
import type { LonLat } from '@modules/city/model';
import type { MultiPolygon, Position } from 'geojson';

type Shape = MapFeature['geometry'];

export function positionsOf(shape: Shape): Position[] {
  if (shape.type === 'Point') return [shape.coordinates];
  return shape.type === 'LineString' ? shape.coordinates : shape.coordinates.flat(2);
}

/** To OSM's own precision, about a centimetre. */
export function rounded([lon, lat]: Position): LonLat {
  return [Math.round(lon * 1e7) / 1e7, Math.round(lat * 1e7) / 1e7];
}

/** The centre of mass of the outer rings. Null when they have no area. */
function centroidOf({ coordinates }: MultiPolygon): Position | null {
  // Measured from a corner, since a building's area in degrees is lost beside its coordinates.
  const [originX, originY] = coordinates[0][0][0];
  let area = 0;
  let momentX = 0;
  let momentY = 0;
  for (const [outline] of coordinates) {
    const ring = outline.map(([x, y]) => [x - originX, y - originY]);
    const crosses = ring.slice(1).map(([x, y], i) => ring[i][0] * y - x * ring[i][1]);
    const winding = Math.sign(crosses.reduce((sum, cross) => sum + cross, 0));
    crosses.forEach((cross, i) => {
      area += winding * cross;
      momentX += winding * cross * (ring[i][0] + ring[i + 1][0]);
      momentY += winding * cross * (ring[i][1] + ring[i + 1][1]);
    });
  }
  return area > 0 ? [originX + momentX / (3 * area), originY + momentY / (3 * area)] : null;
}

/** The one point that stands for a shape. */
export function centreOf(shape: Shape): LonLat {
  const positions = positionsOf(shape);
  return rounded(
    (shape.type === 'MultiPolygon' && centroidOf(shape)) || positions[positions.length >> 1]
  );
}

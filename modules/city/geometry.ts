import type { MultiPolygon, Position } from 'geojson';

import type { BBox, LonLat, Ward } from './model';

export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function pointOf(thing: { readonly lon: number; readonly lat: number }): LonLat {
  return [thing.lon, thing.lat];
}

export function haversineM(from: Position, to: Position): number {
  const sinLat = Math.sin(((to[1] - from[1]) * RADIANS_PER_DEGREE) / 2);
  const sinLon = Math.sin(((to[0] - from[0]) * RADIANS_PER_DEGREE) / 2);
  const cosLats = Math.cos(from[1] * RADIANS_PER_DEGREE) * Math.cos(to[1] * RADIANS_PER_DEGREE);
  const chord = Math.sqrt(sinLat * sinLat + cosLats * sinLon * sinLon);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, chord));
}

export function bboxOf(points: Iterable<Position>): BBox {
  const box: BBox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    if (point[0] < box[0]) box[0] = point[0];
    if (point[1] < box[1]) box[1] = point[1];
    if (point[0] > box[2]) box[2] = point[0];
    if (point[1] > box[3]) box[3] = point[1];
  }
  return box;
}

export function inBBox(point: Position, box: BBox): boolean {
  return point[0] >= box[0] && point[0] <= box[2] && point[1] >= box[1] && point[1] <= box[3];
}

/** Even-odd rule over every ring, which leaves holes out with no special case. */
export function inPolygon([lon, lat]: Position, { coordinates }: MultiPolygon): boolean {
  let inside = false;
  for (const rings of coordinates) {
    for (const ring of rings) {
      for (let i = 1; i < ring.length; i++) {
        const a = ring[i - 1];
        const b = ring[i];
        if (a[1] > lat === b[1] > lat) continue;
        if (lon < a[0] + ((lat - a[1]) * (b[0] - a[0])) / (b[1] - a[1])) inside = !inside;
      }
    }
  }
  return inside;
}

/** Returns a lookup from a point to the ward that holds it. */
export function createWardFinder<W extends Pick<Ward, 'polygon'>>(
  wards: readonly W[]
): (point: Position) => W | null {
  const boxes = wards.map((ward) => bboxOf(ward.polygon.coordinates.flat(2)));
  return (point) =>
    wards.find((ward, i) => inBBox(point, boxes[i]) && inPolygon(point, ward.polygon)) ?? null;
}

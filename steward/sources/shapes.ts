import type { Position } from 'geojson';

import type { LonLat, Tags } from '@modules/city/model';

import type { Shape } from './source';

/** OSM's own precision, about a centimetre. */
export function roundPoint([lon, lat]: Position): LonLat {
  return [Math.round(lon * 1e7) / 1e7, Math.round(lat * 1e7) / 1e7];
}

export function isRing(points: readonly Position[]): boolean {
  const last = points[points.length - 1];
  return points.length > 3 && points[0][0] === last[0] && points[0][1] === last[1];
}

/** A roundabout or an island's coast closes on itself and is still a line. */
function staysLine(tags: Tags): boolean {
  if (tags.natural === 'coastline') return true;
  if (tags.area) return tags.area === 'no';
  return Boolean(tags.highway ?? tags.railway) && !tags.building && !tags.amenity;
}

/** Exporters disagree on which closed ways are areas, so the tags decide here for all of them. */
export function wayShape(points: Position[], tags: Tags): Shape {
  return isRing(points) && !staysLine(tags)
    ? { type: 'MultiPolygon', coordinates: [[points]] }
    : { type: 'LineString', coordinates: points };
}

export function pointsOf(shape: Shape): Position[] {
  if (shape.type === 'Point') return [shape.coordinates];
  if (shape.type === 'LineString') return shape.coordinates;
  // Nearly every area is one ring, and `flat` is slow.
  const isOneRing = shape.coordinates.length === 1 && shape.coordinates[0].length === 1;
  return isOneRing ? shape.coordinates[0][0] : shape.coordinates.flat(2);
}

type Mass = readonly [lon: number, lat: number, weight: number];

function segmentMasses(line: readonly Position[]): Mass[] {
  return line.slice(1).map(([lon, lat], i) => {
    const [lastLon, lastLat] = line[i];
    return [(lon + lastLon) / 2, (lat + lastLat) / 2, Math.hypot(lon - lastLon, lat - lastLat)];
  });
}

function totalWeight(masses: readonly Mass[]): number {
  return masses.reduce((sum, mass) => sum + mass[2], 0);
}

/** A fan of triangles, whose weights add up to the ring's area, or to minus that for a hole. */
function triangleMasses(ring: readonly Position[], isHole: boolean): Mass[] {
  const [x0, y0] = ring[0];
  const fan = ring.slice(1).map(([x2, y2], i): Mass => {
    const [x1, y1] = ring[i];
    return [(x0 + x1 + x2) / 3, (y0 + y1 + y2) / 3, (x1 - x0) * (y2 - y0) - (x2 - x0) * (y1 - y0)];
  });
  const sign = Math.sign(totalWeight(fan)) * (isHole ? -1 : 1);
  return fan.map(([lon, lat, weight]) => [lon, lat, weight * sign]);
}

function massesOf(shape: Shape): Mass[] {
  if (shape.type === 'Point') return [[shape.coordinates[0], shape.coordinates[1], 1]];
  if (shape.type === 'LineString') return segmentMasses(shape.coordinates);
  return shape.coordinates.flatMap((rings) =>
    rings.flatMap((ring, i) => triangleMasses(ring, i > 0))
  );
}

/** The centre of mass, which is where a GIS puts a building or a campus. */
export function centroidOf(shapes: readonly Shape[]): LonLat {
  const masses = shapes.flatMap(massesOf);
  const total = totalWeight(masses);
  if (total <= 0) return roundPoint(pointsOf(shapes[0])[0]);
  return roundPoint(
    [0, 1].map((axis) => masses.reduce((sum, mass) => sum + mass[axis] * mass[2], 0) / total)
  );
}

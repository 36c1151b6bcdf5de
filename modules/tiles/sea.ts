import type { MultiPolygon, Position } from 'geojson';

import { bboxOf, inBBox, inPolygon } from '../city/geometry';
import type { BBox } from '../city/model';
import { joinLines } from './join-lines';

/** A loose end of coast is led straight out through the side of the city that it is nearest to. */
function exitSide([lon, lat]: Position, [west, south, east, north]: BBox): number {
  const distances = [lon - west, lat - south, east - lon, north - lat];
  return distances.indexOf(Math.min(...distances));
}

/** Corner `i` follows side `i`, going anticlockwise from the west side. */
function cornersOf([west, south, east, north]: BBox): Position[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
}

function closeAround(coast: Position[], city: BBox, frame: BBox): Position[] {
  const [start, end] = [coast[0], coast[coast.length - 1]];
  if (String(start) === String(end)) return coast;
  const onFrame = (point: Position, side: number): Position =>
    side % 2 === 0 ? [frame[side], point[1]] : [point[0], frame[side]];
  const [from, to] = [exitSide(end, city), exitSide(start, city)];
  const ring = [...coast, onFrame(end, from)];
  for (let side = from; side !== to; side = (side + 1) % 4) ring.push(cornersOf(frame)[side]);
  return [...ring, onFrame(start, to), start];
}

/** OSM maps no sea, only coastlines with the water on their right. Null for an inland city. */
export function seaOf(coastlines: readonly Position[][], city: BBox): MultiPolygon | null {
  const coasts = joinLines(coastlines).sort((a, b) => b.length - a.length);
  const isInCity = (point: Position): boolean => inBBox(point, city);
  const mainCoast = coasts.find((coast) => coast.some(isInCity));
  if (!mainCoast) return null;

  const [west, south, east, north] = bboxOf([...coasts.flat(), ...cornersOf(city)]);
  const frame: BBox = [west - 1, south - 1, east + 1, north + 1];
  const rings = coasts.map((coast) => closeAround(coast, city, frame));
  const sea: MultiPolygon = { type: 'MultiPolygon', coordinates: [rings] };

  // By the even-odd rule the rings now hold either all of the sea or all of the land.
  const at = Math.max(1, mainCoast.findIndex(isInCity));
  const [[lon, lat], next] = [mainCoast[at - 1], mainCoast[at]];
  const [dLon, dLat] = [next[0] - lon, next[1] - lat];
  const offshore = [lon + dLon / 2 + dLat / 1000, lat + dLat / 2 - dLon / 1000];
  if (!inPolygon(offshore, sea)) rings.push([...cornersOf(frame), cornersOf(frame)[0]]);
  return sea;
}

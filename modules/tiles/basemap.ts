import { gunzipSync, gzipSync } from 'node:zlib';

import type { Position } from 'geojson';

import type { MapFeature } from '../city/extract';
import type { BBox, CityData, Tags } from '../city/model';
import { TILE_POINTS, toWorld } from '../city/tile-grid';
import { isCoastline, type Layer, layerOf } from './layers';
import { seaOf } from './sea';

/** The world's width in the base map's whole-number units. One is a quarter pixel at zoom 16. */
const WORLD_UNITS = 2 ** 27;

const OTHER_SCRIPT = /[^\p{Script=Latin}\P{Letter}]/u;

export interface Shape {
  readonly layer: Layer;
  /** Rings, lines or one point, each as `x, y, x, y…` in world units. */
  readonly parts: readonly number[][];
  /** The name in Latin script and in the city's own, as far as the data has them. */
  readonly names?: readonly string[];
  readonly tunnel?: true;
}

export interface Basemap {
  readonly bbox: BBox;
  readonly shapes: readonly Shape[];
}

export function pointsPerUnit(z: number): number {
  return (TILE_POINTS * 2 ** z) / WORLD_UNITS;
}

function project(points: readonly Position[]): number[] {
  const part: number[] = [];
  for (const point of points) {
    const [x, y] = toWorld(point);
    part.push(Math.round(x * WORLD_UNITS), Math.round(y * WORLD_UNITS));
  }
  return part;
}

function namesOf(tags: Tags, localLanguage: string): string[] | undefined {
  const names = [tags['name:en'], tags.name, tags[`name:${localLanguage}`]].filter(Boolean);
  const latin = names.find((name) => !OTHER_SCRIPT.test(name));
  const local = names.findLast((name) => OTHER_SCRIPT.test(name));
  return names.length > 0 ? [latin, local].filter((name) => name !== undefined) : undefined;
}

function linesOf({ geometry }: MapFeature): Position[][] {
  if (geometry.type === 'MultiPolygon') return geometry.coordinates.flat();
  return [geometry.type === 'Point' ? [geometry.coordinates] : geometry.coordinates];
}

function shapeOf(feature: MapFeature, localLanguage: string): Shape | null {
  const { tags, geometry } = feature;
  // A closed way comes as an area even when it is a line: a roundabout, a path around a pond.
  const mayBeLine = geometry.type === 'MultiPolygon' && tags.area !== 'yes';
  const layer = layerOf(tags, geometry.type) ?? (mayBeLine && layerOf(tags, 'LineString'));
  if (!layer) return null;
  return {
    layer,
    parts: linesOf(feature).map(project),
    names: layer === 'building' ? undefined : namesOf(tags, localLanguage),
    tunnel: ['yes', 'culvert'].includes(tags.tunnel) || undefined,
  };
}

/** All that tiles are drawn from, as one file. */
export function packBasemap(
  features: readonly MapFeature[],
  { bounds, profile }: Pick<CityData, 'bounds' | 'profile'>
): Uint8Array {
  const coastlines = features.filter(({ tags }) => isCoastline(tags)).flatMap(linesOf);
  const sea = seaOf(coastlines, bounds.bbox);
  const shapes = features
    .concat(sea ? { tags: { natural: 'water' }, geometry: sea } : [])
    .flatMap((feature) => shapeOf(feature, profile.languages[0]) ?? []);
  return gzipSync(JSON.stringify({ bbox: bounds.bbox, shapes } satisfies Basemap), { level: 1 });
}

export function unpackBasemap(bytes: Uint8Array): Basemap {
  return JSON.parse(gunzipSync(bytes).toString());
}

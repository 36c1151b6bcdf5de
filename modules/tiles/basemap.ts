import { gunzipSync, gzipSync } from 'node:zlib';

import type { Position } from 'geojson';

import type { MapFeature } from '../city/extract';
import type { BBox, CityData, Tags } from '../city/model';
import { toWorld } from '../city/tile-grid';
import { type Layer, layerOf } from './layers';

/** The world's width in the base map's whole-number units. One is a quarter pixel at zoom 16. */
export const WORLD_UNITS = 2 ** 27;

export interface Shape {
  readonly layer: Layer;
  /** Rings, lines or one point, each as `x, y, x, y…` in world units. */
  readonly parts: readonly number[][];
  /** The name in Latin script and in the city's own, as far as the data has them. */
  readonly names?: readonly string[];
  readonly level?: 'tunnel' | 'bridge';
}

export interface Basemap {
  readonly bbox: BBox;
  readonly shapes: readonly Shape[];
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
  return names.length > 0 ? [...new Set(names)] : undefined;
}

function shapeOf({ tags, geometry }: MapFeature, localLanguage: string): Shape | null {
  // A closed way comes as an area even when it is a line: a roundabout, an island's coast.
  const mayBeLine = geometry.type === 'MultiPolygon' && tags.area !== 'yes';
  const layer = layerOf(tags, geometry.type) ?? (mayBeLine && layerOf(tags, 'LineString'));
  if (!layer) return null;
  const lines =
    geometry.type === 'MultiPolygon'
      ? geometry.coordinates.flat()
      : [geometry.type === 'Point' ? [geometry.coordinates] : geometry.coordinates];
  return {
    layer,
    parts: lines.map(project),
    names: layer === 'building' ? undefined : namesOf(tags, localLanguage),
    level: (['tunnel', 'bridge'] as const).find((key) => (tags[key] ?? 'no') !== 'no'),
  };
}

/** All that tiles are drawn from, as one file. */
export function packBasemap(
  features: readonly MapFeature[],
  { bounds, profile }: Pick<CityData, 'bounds' | 'profile'>
): Uint8Array {
  const shapes = features.flatMap((feature) => shapeOf(feature, profile.languages[0]) ?? []);
  return gzipSync(JSON.stringify({ bbox: bounds.bbox, shapes } satisfies Basemap), { level: 1 });
}

export function unpackBasemap(bytes: Uint8Array): Basemap {
  return JSON.parse(gunzipSync(bytes).toString());
}

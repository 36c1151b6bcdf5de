import type { Position } from 'geojson';

import type { MapFeature } from '../city/extract';
import type { CityData, Tags } from '../city/model';
import { readNames } from '../city/names';
import type { CityProfile } from '../city/profile';
import { TILE_POINTS, toWorld } from '../city/tile-grid';
import { isCoastline, type Layer, layerOf } from './layers';
import { seaOf } from './sea';

/** The world's width in the base map's whole-number units. One is a quarter pixel at zoom 16. */
const WORLD_UNITS = 2 ** 27;

export interface Shape {
  readonly layer: Layer;
  /** Rings, lines or one point, each as `x, y, x, y…` in world units. */
  readonly parts: readonly number[][];
  /** The name in Latin script and in the city's own, as far as the data has them. */
  readonly names?: readonly string[];
  readonly tunnel?: true;
}

type Traits = Omit<Shape, 'parts'>;

export function pointsPerUnit(z: number): number {
  return (TILE_POINTS * 2 ** z) / WORLD_UNITS;
}

function namesOf(tags: Tags, { name: city, languages }: CityProfile): string[] | undefined {
  // The map spells the city as the app does, whatever accents the data gave it.
  const isCity =
    tags.place === 'city' && city.en.localeCompare(tags.name, 'en', { sensitivity: 'base' }) === 0;
  const { name, localName } = readNames(
    isCity ? { name: city.en, 'name:ne': city.ne } : tags,
    languages
  );
  return name ? [name, localName].filter((line) => line !== null) : undefined;
}

function linesOf({ geometry }: MapFeature): Position[][] {
  if (geometry.type === 'MultiPolygon') return geometry.coordinates.flat();
  return [geometry.type === 'Point' ? [geometry.coordinates] : geometry.coordinates];
}

function traitsOf({ tags, geometry }: MapFeature, profile: CityProfile): Traits | null {
  // A closed way comes as an area even when it is a line: a roundabout, a path around a pond.
  const mayBeLine = geometry.type === 'MultiPolygon' && tags.area !== 'yes';
  const layer = layerOf(tags, geometry.type) ?? (mayBeLine && layerOf(tags, 'LineString'));
  if (!layer) return null;
  return {
    layer,
    names: layer === 'building' ? undefined : namesOf(tags, profile),
    tunnel: ['yes', 'culvert'].includes(tags.tunnel) || undefined,
  };
}

/**
 * All that tiles are drawn from, as one file: the count of numbers, the numbers (32 bits each),
 * then a JSON list of traits. A shape is its traits' index, its count of parts, and each part's
 * length and coordinates.
 */
export function packBasemap(
  features: readonly MapFeature[],
  { bounds, profile }: Pick<CityData, 'bounds' | 'profile'>
): Uint8Array {
  const coastlines = features.filter(({ tags }) => isCoastline(tags)).flatMap(linesOf);
  const sea = seaOf(coastlines, bounds.bbox);
  const traitIndexes = new Map<string, number>();
  const numbers = [0];
  for (const feature of features.concat(sea ? { tags: { natural: 'water' }, geometry: sea } : [])) {
    const traits = traitsOf(feature, profile);
    if (!traits) continue;
    const json = JSON.stringify(traits);
    const traitIndex = traitIndexes.get(json) ?? traitIndexes.size;
    traitIndexes.set(json, traitIndex);
    const lines = linesOf(feature);
    numbers.push(traitIndex, lines.length);
    for (const line of lines) {
      numbers.push(line.length * 2);
      for (const point of line) {
        const [x, y] = toWorld(point);
        numbers.push(Math.round(x * WORLD_UNITS), Math.round(y * WORLD_UNITS));
      }
    }
  }
  numbers[0] = numbers.length;
  const traitList = `[${[...traitIndexes.keys()].join()}]`;
  return Buffer.concat([Buffer.from(new Int32Array(numbers).buffer), Buffer.from(traitList)]);
}

export function unpackBasemap(bytes: Buffer): Shape[] {
  const count = bytes.readInt32LE();
  const traits: Traits[] = JSON.parse(bytes.toString('utf8', count * 4));
  const shapes: Shape[] = [];
  let at = 1;
  const next = (): number => bytes.readInt32LE(4 * at++);
  const nextList = <T>(nextItem: () => T): T[] => new Array(next()).fill(0).map(nextItem);
  while (at < count) {
    const { layer, names, tunnel } = traits[next()];
    shapes.push({ layer, names, tunnel, parts: nextList(() => nextList(next)) });
  }
  return shapes;
}

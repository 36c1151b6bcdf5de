import type { Feature, Geometry, Position } from 'geojson';

import type { LonLat, Tags } from '@modules/city/model';

import { readId, readTags } from './geojson-dialects';
import { scanGeojson } from './geojson-file';
import { isRing, roundPoint, wayShape } from './shapes';
import {
  type BoundarySearch,
  type FeatureRequest,
  isBoundary,
  type Shape,
  type Source,
  SourceError,
  type Tagged,
} from './source';

function readPoint(position: Position): LonLat {
  const [lon, lat] = position;
  if (![lon, lat].every(Number.isFinite) || Math.abs(lon) > 180 || Math.abs(lat) > 90) {
    const found = JSON.stringify(position).slice(0, 60);
    throw new RangeError(`${found} is not a longitude and a latitude. Export as EPSG:4326`);
  }
  return roundPoint(position);
}

function readArea(polygons: Position[][][], tags: Tags, isWay: boolean): Shape[] {
  const coordinates = polygons
    .filter((rings) => rings.length > 0)
    .map((rings) => rings.map((ring) => ring.map(readPoint)));
  const rings = coordinates.flat();
  if (!rings.every(isRing)) throw new RangeError('a ring of its polygon does not close');
  if (rings.length === 0) return [];
  if (isWay && rings.length === 1) return [wayShape(rings[0], tags)];
  return [{ type: 'MultiPolygon', coordinates }];
}

function readShapes(geometry: Geometry | null, tags: Tags, isWay: boolean): Shape[] {
  const read = (part: Geometry): Shape[] => readShapes(part, tags, isWay);
  switch (geometry?.type) {
    case undefined:
      return [];
    case 'Point':
      return [{ type: 'Point', coordinates: readPoint(geometry.coordinates) }];
    case 'MultiPoint':
      return geometry.coordinates.flatMap((coordinates) => read({ type: 'Point', coordinates }));
    case 'LineString': {
      const points = geometry.coordinates.map(readPoint);
      return points.length > 1 ? [wayShape(points, tags)] : [];
    }
    case 'MultiLineString':
      return geometry.coordinates.flatMap((line) =>
        read({ type: 'LineString', coordinates: line })
      );
    case 'Polygon':
      return readArea([geometry.coordinates], tags, isWay);
    case 'MultiPolygon':
      return readArea(geometry.coordinates, tags, isWay);
    case 'GeometryCollection':
      return geometry.geometries.flatMap(read);
    default:
      throw new RangeError(`"${(geometry as Geometry).type}" is not a type of geometry`);
  }
}

export async function openGeojsonSource(path: string, boundaryId: string): Promise<Source> {
  function shapesOf(feature: Feature, { id, tags }: Tagged, number: number): Shape[] {
    try {
      return readShapes(feature.geometry, tags, !id.startsWith('relation/'));
    } catch (cause) {
      const fault = cause instanceof RangeError ? cause.message : 'its coordinates are malformed';
      throw new SourceError(path, `has a bad shape in feature ${number}: ${fault}.`, { cause });
    }
  }

  async function readFeatures({ wants, needsId, onFeature }: FeatureRequest): Promise<void> {
    await scanGeojson(path, 'features', (feature, number) => {
      const tags = readTags(feature);
      const ownId = readId(feature, tags);
      if (!ownId && needsId(tags)) throw new SourceError(path, describeMissingId(tags, number));
      const id = ownId ?? `${path}#${number}`;
      onFeature({ id, tags, shapes: wants(tags) ? shapesOf(feature, { id, tags }, number) : [] });
    });
  }

  const candidates: Tagged[] = [];
  let polygon: BoundarySearch['polygon'] = null;
  const { timestamp } = await scanGeojson(path, 'checking', (feature, number) => {
    const tags = readTags(feature);
    const id = readId(feature, tags);
    if (id && (id === boundaryId || (isBoundary(tags) && tags.name))) candidates.push({ id, tags });
    if (id !== boundaryId) return;
    const shapes = shapesOf(feature, { id, tags }, number);
    polygon = shapes.find((shape) => shape.type === 'MultiPolygon') ?? polygon;
  });

  const ownDate = timestamp ? new Date(timestamp) : null;
  if (ownDate && (!/^\d{4}-\d\d-\d\d/.test(String(timestamp)) || Number.isNaN(ownDate.getTime()))) {
    throw new SourceError(path, `has the timestamp "${timestamp}". Write it like 2024-06-17.`);
  }
  return { path, ownDate, findBoundary: async () => ({ polygon, candidates }), readFeatures };
}

function describeMissingId(tags: Tags, number: number): string {
  return [
    `has no OSM id on feature ${number}${tags.name ? ` (${tags.name})` : ''}.`,
    'Corrections and edits find their place by its id. Export the file with ids:',
    '  osmium:          osmium export -a type,id city.osm.pbf -o city.geojson',
    '  Overpass Turbo:  Export, then GeoJSON',
    '  QGIS:            keep the field @id, full_id, or osm_id with osm_type',
    'For a place that is not in OSM, give it an id of your own, such as "local/1".',
  ].join('\n');
}

import type { MapFeature } from '@modules/city/extract';
import type { Tags } from '@modules/city/model';
import type { Feature, Geometry } from 'geojson';

// Overpass Turbo, osmium and QGIS each put an object's id and tags in their own places.

const OSM_TYPES: Readonly<Record<string, string>> = { n: 'node', w: 'way', r: 'relation' };
const FULL_ID = /^[a-z]+\/[\w-]+$/;
const SHORT_ID = /^([nwr])(\d+)$/;
/** GDAL packs the tags that have no column as `"key"=>"value"`. */
const PACKED_TAG = /"((?:[^"\\]|\\.)*)"=>"((?:[^"\\]|\\.)*)"/g;

export function tagsOf({ properties }: Feature): Tags {
  const tags: Record<string, string> = {};
  const { tags: nested, other_tags: packed, ...flat } = properties ?? {};
  for (const [key, value] of Object.entries({ ...flat, ...nested })) {
    const text = typeof value === 'object' ? '' : String(value).trim();
    if (text !== '') tags[key] = text;
  }
  for (const [, key, value] of String(packed ?? '').matchAll(PACKED_TAG)) {
    tags[key] = value.replace(/\\(.)/g, '$1');
  }
  return tags;
}

export function idOf(feature: Feature, tags: Tags): string | null {
  for (const candidate of [tags['@id'], String(feature.id), tags.full_id, tags.id]) {
    if (candidate && FULL_ID.test(candidate)) return candidate;
    const short = SHORT_ID.exec(candidate ?? '');
    if (short) return `${OSM_TYPES[short[1]]}/${short[2]}`;
  }
  const type = [tags['@type'], tags.osm_type, tags.type].find((name) =>
    Object.values(OSM_TYPES).includes(name)
  );
  const number = tags['@id'] ?? tags.osm_id ?? tags.id;
  if (type && number) return `${type}/${number}`;
  if (tags.osm_way_id) return `way/${tags.osm_way_id}`;
  if (!tags.osm_id) return null;
  // GDAL gives a bare number, and tells the type by the layer's geometry.
  const byGeometry: Readonly<Record<string, string>> = { Point: 'node', LineString: 'way' };
  return `${byGeometry[feature.geometry.type] ?? 'relation'}/${tags.osm_id}`;
}

/** A geometry as the shapes that the importer knows. */
export function shapesOf(geometry: Geometry | null): MapFeature['geometry'][] {
  switch (geometry?.type) {
    case 'Point':
    case 'LineString':
    case 'MultiPolygon':
      return [geometry];
    case 'Polygon':
      return [{ type: 'MultiPolygon', coordinates: [geometry.coordinates] }];
    case 'MultiPoint':
      return geometry.coordinates.map((coordinates) => ({ type: 'Point', coordinates }));
    case 'MultiLineString':
      return geometry.coordinates.map((coordinates) => ({ type: 'LineString', coordinates }));
    case 'GeometryCollection':
      return geometry.geometries.flatMap(shapesOf);
    default:
      return [];
  }
}

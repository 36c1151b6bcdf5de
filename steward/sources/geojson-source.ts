import { readFile } from 'node:fs/promises';

import type { StreetWay } from '@modules/city/extract';
import { inBBox } from '@modules/city/geometry';
import type { BBox, LonLat, Tags } from '@modules/city/model';
import { parseJson } from '@modules/city/parse-json';
import { isStreet, isStreetNode } from '@modules/routing/build-graph';
import type { Feature, Position } from 'geojson';
import * as v from 'valibot';

import { kindFor } from '../build/kind-for';
import { positionsOf } from '../build/shapes';
import { idOf, shapesOf, tagsOf } from './geojson-feature';
import {
  isAdministrative,
  type SourceContent,
  type SourceFeature,
  type SourceReader,
} from './source';

/** JSON is read whole. A country belongs in an `.osm.pbf`, which is streamed. */
const MAX_GEOJSON_BYTES = 300_000_000;

const collection = v.object({
  type: v.literal('FeatureCollection'),
  timestamp: v.optional(v.string()),
  features: v.array(
    v.custom<Feature>((feature) => typeof feature === 'object' && feature !== null)
  ),
});

function isLonLat([lon, lat]: Position): boolean {
  return (
    Number.isFinite(lon) && Number.isFinite(lat) && Math.abs(lon) <= 180 && Math.abs(lat) <= 90
  );
}

function readFeature(feature: Feature, index: number, path: string): SourceFeature[] {
  const shapes = shapesOf(feature.geometry);
  if (shapes.length === 0) return [];
  if (!shapes.flatMap(positionsOf).every(isLonLat)) {
    throw new Error(
      `feature ${index + 1} is not in longitude and latitude. Export it in EPSG:4326 (WGS 84).`
    );
  }
  const tags = tagsOf(feature);
  const id = idOf(feature, tags);
  if (!id && kindFor(tags)) {
    throw new Error(
      `its places have no OSM ids, which edits and corrections need (first: feature ${index + 1}). ` +
        'Export with "osmium export -a type,id" or from Overpass Turbo, or keep the osm_id or full_id field in QGIS.'
    );
  }
  return shapes.map((geometry) => ({ id: id ?? `${path}#${index}`, tags, geometry }));
}

function within(
  features: readonly SourceFeature[],
  box: BBox,
  isWanted: (tags: Tags) => boolean
): SourceContent {
  // GeoJSON has no node ids, so streets meet where they share a position.
  const nodeIds = new Map<string, number>();
  const nodeIdOf = ([lon, lat]: Position): number => {
    const key = `${lon} ${lat}`;
    const id = nodeIds.get(key) ?? nodeIds.size;
    nodeIds.set(key, id);
    return id;
  };

  const inside = features.filter(({ geometry }) =>
    positionsOf(geometry).some((point) => inBBox(point, box))
  );
  const ways: StreetWay[] = [];
  const nodeTags = new Map<number, Tags>();
  for (const { tags, geometry } of inside) {
    if (geometry.type === 'Point' && isStreetNode(tags))
      nodeTags.set(nodeIdOf(geometry.coordinates), tags);
    if (geometry.type !== 'LineString' || !isStreet(tags)) continue;
    ways.push({
      id: ways.length,
      tags,
      nodeIds: geometry.coordinates.map(nodeIdOf),
      points: geometry.coordinates as LonLat[],
    });
  }
  return {
    features: inside.filter(({ tags }) => isWanted(tags)),
    streets: { ways, nodeTags, restrictions: [] },
  };
}

export async function openGeoJson(path: string, bytes: number): Promise<SourceReader> {
  if (bytes > MAX_GEOJSON_BYTES)
    throw new Error(
      `it is over the limit of ${MAX_GEOJSON_BYTES / 1e6} MB. Use an .osm.pbf for a large area.`
    );
  const file = parseJson(collection, await readFile(path, 'utf8'), 'its GeoJSON');
  const features = file.features.flatMap((feature, index) => readFeature(feature, index, path));
  const ownDate = file.timestamp ? new Date(file.timestamp) : null;
  if (ownDate && Number.isNaN(ownDate.getTime()))
    throw new Error(`its timestamp, "${file.timestamp}", is no date.`);

  return {
    ownDate,
    areas: features.filter(
      ({ tags, geometry }) => isAdministrative(tags) && geometry.type === 'MultiPolygon'
    ),
    async readArea(id) {
      const geometry = features.find((feature) => feature.id === id)?.geometry;
      return geometry?.type === 'MultiPolygon' ? geometry : null;
    },
    readWithin: async (box, isWanted) => within(features, box, isWanted),
  };
}

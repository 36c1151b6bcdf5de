import type { StreetWay } from '@modules/city/extract';
import { inBBox } from '@modules/city/geometry';
import type { BBox, LonLat, Tags } from '@modules/city/model';
import { isStreet, isStreetNode } from '@modules/routing/build-graph';

import { createPbfScanner, type OsmRelation, type OsmWay, type PbfScanner } from './pbf-scanner';
import {
  memberIds,
  relationGeometry,
  streetStretches,
  turnRestrictions,
  wayGeometry,
} from './pbf-shapes';
import {
  isAdministrative,
  type SourceContent,
  type SourceFeature,
  type SourceReader,
} from './source';

// A country's file is read in several passes, each of which keeps only what the city needs.

function isAreaRelation({ tags }: OsmRelation): boolean {
  return tags?.type === 'multipolygon' || tags?.type === 'boundary';
}

/** Adds the points of these ways that are not in `points` yet. */
async function completePoints(
  file: PbfScanner,
  ways: Iterable<OsmWay>,
  points: Map<number, LonLat>
): Promise<void> {
  const missing = new Set<number>();
  for (const { refs } of ways) {
    for (const id of refs) if (!points.has(id)) missing.add(id);
  }
  if (missing.size === 0) return;
  await file.scan('node', ({ id, lon, lat }) => {
    if (missing.has(id)) points.set(id, [lon, lat]);
  });
}

async function readMemberWays(
  file: PbfScanner,
  relations: readonly OsmRelation[]
): Promise<Map<number, OsmWay>> {
  const ids = new Set(relations.flatMap((relation) => memberIds(relation, 'way')));
  const ways = new Map<number, OsmWay>();
  await file.scan('way', (way) => {
    if (ids.has(way.id)) ways.set(way.id, way);
  });
  return ways;
}

async function readWithin(
  file: PbfScanner,
  box: BBox,
  isWanted: (tags: Tags) => boolean
): Promise<SourceContent> {
  const features: SourceFeature[] = [];
  const add = (id: string, tags: Tags = {}, geometry: SourceFeature['geometry'] | null): void => {
    if (geometry) features.push({ id, tags, geometry });
  };

  const points = new Map<number, LonLat>();
  const nodeTags = new Map<number, Tags>();
  await file.scan('node', ({ id, lon, lat, tags }) => {
    const point: LonLat = [lon, lat];
    if (!inBBox(point, box)) return;
    points.set(id, point);
    if (tags && isStreetNode(tags)) nodeTags.set(id, tags);
    if (tags && isWanted(tags)) add(`node/${id}`, tags, { type: 'Point', coordinates: point });
  });

  const streets: StreetWay[] = [];
  const wayIdsInBox = new Set<number>();
  const waysOverTheEdge: OsmWay[] = [];
  const isKnown = (id: number): boolean => points.has(id);
  await file.scan('way', (way) => {
    if (!way.refs.some(isKnown)) return;
    wayIdsInBox.add(way.id);
    if (way.tags && isStreet(way.tags)) streets.push(...streetStretches(way, points));
    if (!way.tags || !isWanted(way.tags)) return;
    if (way.refs.every(isKnown)) add(`way/${way.id}`, way.tags, wayGeometry(way, points));
    else waysOverTheEdge.push(way);
  });

  const relations: OsmRelation[] = [];
  await file.scan('relation', (relation) => {
    if (memberIds(relation, 'way').some((id) => wayIdsInBox.has(id))) relations.push(relation);
  });
  const areas = relations.filter(
    (relation) => isAreaRelation(relation) && isWanted(relation.tags ?? {})
  );
  const members = await readMemberWays(file, areas);
  await completePoints(file, [...waysOverTheEdge, ...members.values()], points);
  for (const way of waysOverTheEdge) add(`way/${way.id}`, way.tags, wayGeometry(way, points));
  for (const area of areas)
    add(`relation/${area.id}`, area.tags, relationGeometry(area, members, points));

  const restrictions = relations
    .filter(({ tags }) => tags?.type === 'restriction')
    .flatMap(turnRestrictions);
  return { features, streets: { ways: streets, nodeTags, restrictions } };
}

export async function openPbf(path: string, bytes: number): Promise<SourceReader> {
  const file = createPbfScanner(path, bytes);
  const relations = new Map<string, OsmRelation>();
  await file.scan('relation', (relation) => {
    if (relation.tags && isAdministrative(relation.tags))
      relations.set(`relation/${relation.id}`, relation);
  });

  return {
    ownDate: file.date(),
    areas: Array.from(relations, ([id, { tags = {} }]) => ({ id, tags })),
    async readArea(id) {
      const relation = relations.get(id);
      if (!relation) return null;
      const ways = await readMemberWays(file, [relation]);
      const points = new Map<number, LonLat>();
      await completePoints(file, ways.values(), points);
      return relationGeometry(relation, ways, points);
    },
    readWithin: (box, isWanted) => readWithin(file, box, isWanted),
  };
}

import type { MapFeature, StreetWay, TurnRestriction } from '@modules/city/extract';
import type { LonLat, Tags } from '@modules/city/model';
import type { MultiPolygon, Position } from 'geojson';
import osm2geojson from 'osm2geojson-lite';

import type { OsmRelation, OsmWay } from './pbf-scanner';

export type Points = ReadonlyMap<number, LonLat>;

function isClosed(ring: readonly Position[]): boolean {
  const last = ring[ring.length - 1];
  return ring.length > 3 && ring[0][0] === last[0] && ring[0][1] === last[1];
}

/** A closed way is an area, unless it is something that runs in a loop. */
function isLoop(tags: Tags): boolean {
  if (tags.area) return tags.area === 'no';
  if (tags.building || tags.amenity) return false;
  const flows = tags.waterway && tags.waterway !== 'riverbank';
  return Boolean(tags.highway || flows || tags.natural === 'coastline');
}

/** Null for a way of which an extract cut all but a point. */
export function wayGeometry(
  { refs, tags = {} }: OsmWay,
  points: Points
): MapFeature['geometry'] | null {
  const line = refs.map((id) => points.get(id)).filter((point) => point !== undefined);
  if (line.length < 2) return null;
  if (isClosed(line) && !isLoop(tags)) return { type: 'MultiPolygon', coordinates: [[line]] };
  return { type: 'LineString', coordinates: line };
}

export function memberIds({ members }: OsmRelation, type: 'node' | 'way', role?: string): number[] {
  return members
    .filter((member) => member.type === type && (!role || member.role === role))
    .map(({ ref }) => ref);
}

/** Null unless every member is in the file and every ring closes. */
export function relationGeometry(
  relation: OsmRelation,
  ways: ReadonlyMap<number, OsmWay>,
  points: Points
): MultiPolygon | null {
  const members = [];
  for (const { type, ref, role } of relation.members) {
    if (type !== 'way') continue;
    const line = ways.get(ref)?.refs.map((id) => points.get(id));
    if (!line?.every((point) => point !== undefined)) return null;
    members.push({
      type,
      ref,
      role: role || 'outer',
      geometry: line.map(([lon, lat]) => ({ lon, lat })),
    });
  }
  const element = { type: 'relation', id: relation.id, tags: { type: 'multipolygon' }, members };
  const coordinates = osm2geojson(
    { elements: [element] },
    { completeFeature: true }
  ).features.flatMap(({ geometry }) => {
    if (geometry?.type === 'Polygon') return [geometry.coordinates];
    return geometry?.type === 'MultiPolygon' ? geometry.coordinates : [];
  });
  return coordinates.length > 0 && coordinates.flat().every(isClosed)
    ? { type: 'MultiPolygon', coordinates }
    : null;
}

/** The stretches of a street whose points are known. One that leaves the city and returns has two. */
export function streetStretches({ id, refs, tags = {} }: OsmWay, points: Points): StreetWay[] {
  const stretches = [{ id, tags, nodeIds: [] as number[], points: [] as LonLat[] }];
  for (const nodeId of refs) {
    const point = points.get(nodeId);
    const stretch = stretches[stretches.length - 1];
    if (point) {
      stretch.nodeIds.push(nodeId);
      stretch.points.push(point);
    } else if (stretch.points.length > 0) {
      stretches.push({ id, tags, nodeIds: [], points: [] });
    }
  }
  return stretches.filter((stretch) => stretch.points.length > 1);
}

export function turnRestrictions(relation: OsmRelation): TurnRestriction[] {
  const via = {
    tags: relation.tags ?? {},
    viaNodeId: memberIds(relation, 'node', 'via').at(0) ?? null,
    viaWayIds: memberIds(relation, 'way', 'via'),
  };
  return memberIds(relation, 'way', 'from').flatMap((fromWayId) =>
    memberIds(relation, 'way', 'to').map((toWayId) => ({ ...via, fromWayId, toWayId }))
  );
}

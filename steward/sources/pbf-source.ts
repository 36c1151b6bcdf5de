import type { TurnRestriction } from '@modules/city/extract';
import { inBBox } from '@modules/city/geometry';
import type { LonLat, Tags } from '@modules/city/model';

import { OsmGeometry, type Stretch } from './osm-geometry';
import { openPbfFile, type OsmRelation, type PbfFile } from './pbf-file';
import { wayShape } from './shapes';
import {
  type BoundarySearch,
  type FeatureRequest,
  isBoundary,
  type Shape,
  type Source,
  type SourceFeature,
  type Tagged,
} from './source';

type Members = OsmRelation['members'];

function waysIn(members: Members): Members {
  return members.filter((member) => member.type === 'way');
}

function refsOf(members: Members): number[] {
  return members.map((member) => member.ref);
}

async function findBoundary(file: PbfFile, boundaryId: string): Promise<BoundarySearch> {
  const candidates: Tagged[] = [];
  let outline: Members = [];
  await file.scan('relation', ({ id: number, tags = {}, members }) => {
    const id = `relation/${number}`;
    if (id === boundaryId) outline = waysIn(members);
    if (id === boundaryId || (isBoundary(tags) && tags.name)) candidates.push({ id, tags });
  });
  const [type, number] = boundaryId.split('/');
  await file.pick('way', type === 'way' ? [Number(number)] : [], ({ id, tags = {} }) => {
    outline = [{ type: 'way', ref: id, role: 'outer' }];
    candidates.push({ id: boundaryId, tags });
  });

  const geometry = new OsmGeometry();
  await geometry.complete(file, refsOf(outline));
  return { polygon: geometry.areaOf(outline), candidates };
}

function readRestriction(tags: Tags, members: Members): TurnRestriction | undefined {
  const refs = (role: string, type: string): number[] =>
    refsOf(members.filter((member) => member.role === role && member.type === type));
  const [[fromWayId], [toWayId]] = [refs('from', 'way'), refs('to', 'way')];
  const [viaNodeId = null] = refs('via', 'node');
  const viaWayIds = refs('via', 'way');
  const isWhole = fromWayId && toWayId && (viaNodeId !== null || viaWayIds.length > 0);
  return isWhole ? { tags, fromWayId, viaNodeId, viaWayIds, toWayId } : undefined;
}

function wayFeature(id: number, tags: Tags, stretches: readonly Stretch[]): SourceFeature {
  return {
    id: `way/${id}`,
    tags,
    shapes: stretches.map(({ points }) => wayShape(points, tags)),
    nodeIds: stretches.map(({ refs }) => refs),
  };
}

/** A boundary that does not close comes as lines, so that the report can tell whose it is. */
function relationShapes(geometry: OsmGeometry, tags: Tags, outline: Members): Shape[] {
  const area = geometry.areaOf(outline);
  if (area) return [area];
  if (!isBoundary(tags)) return [];
  return outline
    .flatMap((member) => geometry.stretchesOf(member.ref))
    .map(({ points }) => ({ type: 'LineString', coordinates: points }));
}

/** Keeps the nodes in the area, the ways that use those, and the relations that use the ways. */
async function readFeatures(file: PbfFile, request: FeatureRequest): Promise<void> {
  const { area, wants, onFeature } = request;
  const geometry = new OsmGeometry();

  await file.scan('node', ({ id, lon, lat, tags }) => {
    const coordinates: LonLat = [lon, lat];
    if (!inBBox(coordinates, area)) return;
    geometry.nodes.add(id, lon, lat);
    if (!tags) return;
    onFeature({
      id: `node/${id}`,
      tags,
      shapes: [{ type: 'Point', coordinates }],
      nodeIds: [[id]],
    });
  });

  const ways = new Map<number, Tags>();
  await file.scan('way', ({ id, refs, tags }) => {
    if (refs.length < 2 || !refs.some((ref) => geometry.nodes.get(ref))) return;
    geometry.wayRefs.set(id, refs);
    if (tags && wants(tags)) ways.set(id, tags);
    else if (tags) onFeature(wayFeature(id, tags, []));
  });

  const areas: (Tagged & { outline: Members })[] = [];
  await file.scan('relation', ({ id: number, members, tags = {} }) => {
    const [id, outline] = [`relation/${number}`, waysIn(members)];
    if (!outline.some((member) => geometry.wayRefs.has(member.ref))) return;
    const isArea = tags.type === 'multipolygon' || tags.type === 'boundary' || isBoundary(tags);
    const isTurn = tags.type?.startsWith('restriction');
    if (isArea && wants(tags)) areas.push({ id, tags, outline });
    else if (isTurn)
      onFeature({ id, tags, shapes: [], restriction: readRestriction(tags, members) });
    else onFeature({ id, tags, shapes: [] });
  });

  await geometry.complete(file, [
    ...ways.keys(),
    ...areas.flatMap(({ outline }) => refsOf(outline)),
  ]);
  // Shapes are made last: the less that is held during the scans, the less garbage V8 lets pile up.
  for (const [id, tags] of ways) onFeature(wayFeature(id, tags, geometry.stretchesOf(id)));
  for (const { id, tags, outline } of areas) {
    onFeature({ id, tags, shapes: relationShapes(geometry, tags, outline) });
  }
}

export async function openPbfSource(path: string, boundaryId: string): Promise<Source> {
  const file = await openPbfFile(path);
  return {
    path,
    ownDate: file.ownDate,
    findBoundary: () => findBoundary(file, boundaryId),
    readFeatures: (request) => readFeatures(file, request),
  };
}

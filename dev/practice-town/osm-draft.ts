import type { Tags } from '@modules/city/model';

import type { OsmData, OsmNode, OsmRelation, OsmWay } from './osm-pbf';
import { type Point, toLonLat } from './plane';

/** Lower ids are for places and boundaries, so that theirs don't move when a street does. */
const FIRST_FREE_ID = 1_000_000;

/** Collects the town as OSM elements, and hands out their ids. */
export class OsmDraft {
  /** x, y, x, y…: a large city has millions of nodes, too many to keep an object for each. */
  private readonly coordinates: number[] = [];
  private readonly sharedNodeIds = new Map<number, number>();
  private readonly taggedNodes: OsmNode[] = [];
  private readonly ways: OsmWay[] = [];
  private readonly relations: OsmRelation[] = [];

  /** Tagged nodes are numbered from 1. */
  addNode(point: Point, tags: Tags): void {
    const [lon, lat] = toLonLat(point);
    this.taggedNodes.push({ id: this.taggedNodes.length + 1, lon, lat, tags });
  }

  /** The one node that all lines through this point share. */
  sharedNode(point: Point): number {
    const key = Math.round(point[0] * 10) * 1e7 + Math.round(point[1] * 10);
    const id = this.sharedNodeIds.get(key) ?? this.plainNode(point);
    this.sharedNodeIds.set(key, id);
    return id;
  }

  addLine(points: readonly Point[], tags?: Tags): number {
    return this.addWay(
      points.map((point) => this.sharedNode(point)),
      tags
    );
  }

  /** Takes closed rings: an outline, then any holes. */
  addArea(rings: readonly (readonly Point[])[], tags: Tags): void {
    const members = rings.map((ring, i) => {
      const nodeIds = ring.slice(1).map((point) => this.plainNode(point));
      const ref = this.addWay(nodeIds.concat(nodeIds[0]), rings.length === 1 ? tags : undefined);
      return { type: 'way' as const, ref, role: i === 0 ? 'outer' : 'inner' };
    });
    if (rings.length > 1) this.addRelation(members, { type: 'multipolygon', ...tags });
  }

  addRelation(
    members: OsmRelation['members'],
    tags: Tags,
    id: number = FIRST_FREE_ID + this.relations.length
  ): void {
    this.relations.push({ id, members, tags });
  }

  /** In order of id, as in a downloaded extract. */
  elements(): OsmData {
    const relations = [...this.relations].sort((a, b) => a.id - b.id);
    return { nodes: this.nodes(), ways: this.ways, relations };
  }

  private plainNode(point: Point): number {
    return FIRST_FREE_ID + this.coordinates.push(point[0], point[1]) / 2 - 1;
  }

  private addWay(nodeIds: readonly number[], tags?: Tags): number {
    return this.ways.push({ id: this.ways.length + 1, nodeIds, tags });
  }

  private *nodes(): Generator<OsmNode> {
    yield* this.taggedNodes;
    for (let i = 0; i < this.coordinates.length; i += 2) {
      const [lon, lat] = toLonLat([this.coordinates[i], this.coordinates[i + 1]]);
      yield { id: FIRST_FREE_ID + i / 2, lon, lat };
    }
  }
}

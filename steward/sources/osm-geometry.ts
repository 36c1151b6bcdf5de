import type { MultiPolygon } from 'geojson';
import osm2geojson from 'osm2geojson-lite';

import type { LonLat } from '@modules/city/model';

import { NodeStore } from './node-store';
import type { OsmRelation, PbfFile } from './pbf-file';
import { isRing } from './shapes';

export interface Stretch {
  readonly refs: readonly number[];
  readonly points: LonLat[];
}

/** The nodes and ways held in memory, from which shapes are put together. */
export class OsmGeometry {
  readonly nodes = new NodeStore();
  readonly wayRefs = new Map<number, readonly number[]>();

  /** Fetches whatever these ways still lack: a lake or a ward may reach beyond the area read. */
  async complete(file: PbfFile, wayIds: readonly number[]): Promise<void> {
    const missingWays = wayIds.filter((id) => !this.wayRefs.has(id));
    await file.pick('way', missingWays, (way) => this.wayRefs.set(way.id, way.refs));
    const missingNodes = wayIds.flatMap(
      (id) => this.wayRefs.get(id)?.filter((ref) => !this.nodes.get(ref)) ?? []
    );
    await file.pick('node', missingNodes, (node) => this.nodes.add(node.id, node.lon, node.lat));
  }

  /** Null when a node is missing. */
  private lineOf(refs: readonly number[]): LonLat[] | null {
    const points = refs.map((ref) => this.nodes.get(ref));
    return points.includes(undefined) ? null : (points as LonLat[]);
  }

  /** The unbroken stretches of a way, of which an extract may lack some nodes. */
  stretchesOf(wayId: number): Stretch[] {
    const all = this.wayRefs.get(wayId) ?? [];
    const whole = this.lineOf(all);
    if (whole?.length) return [{ refs: all, points: whole }];

    const stretches = [{ refs: [] as number[], points: [] as LonLat[] }];
    for (const ref of all) {
      const point = this.nodes.get(ref);
      if (point) {
        stretches[stretches.length - 1].refs.push(ref);
        stretches[stretches.length - 1].points.push(point);
      } else {
        stretches.push({ refs: [], points: [] });
      }
    }
    return stretches.filter(({ refs }) => refs.length > 1);
  }

  /** Null unless every member is whole and every ring closes. */
  areaOf(members: OsmRelation['members']): MultiPolygon | null {
    const looseEnds = new Set<number>();
    const outlines = [];
    for (const member of members) {
      const refs = this.wayRefs.get(member.ref);
      const line = refs && this.lineOf(refs);
      if (!line) return null;
      for (const end of [refs[0], refs[refs.length - 1]]) {
        if (!looseEnds.delete(end)) looseEnds.add(end);
      }
      const geometry = line.map(([lon, lat]) => ({ lon, lat }));
      outlines.push({ ...member, role: member.role === 'inner' ? 'inner' : 'outer', geometry });
    }
    if (outlines.length === 0 || looseEnds.size > 0) return null;

    const relation = { type: 'relation', id: 1, tags: { type: 'multipolygon' }, members: outlines };
    const { features } = osm2geojson({ elements: [relation] }, { completeFeature: true });
    const coordinates = features.flatMap(({ geometry }) => {
      if (geometry.type === 'Polygon') return [geometry.coordinates];
      return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
    });
    const isClosed = coordinates.length > 0 && coordinates.flat().every(isRing);
    return isClosed ? { type: 'MultiPolygon', coordinates } : null;
  }
}

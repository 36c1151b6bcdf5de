import type { LineString, MultiPolygon, Point } from 'geojson';

import type { LonLat, Tags } from './model';

// What the importer cuts out of the sources for the street graph and the base map.

/** A `highway=*` way, or the stretch of one that lies in or near the city. */
export interface StreetWay {
  readonly id: number;
  readonly tags: Tags;
  /** One id for each point. Ways meet where they share an id. */
  readonly nodeIds: readonly number[];
  readonly points: readonly LonLat[];
}

/** A `type=restriction` relation. It turns at a node, or passes along some ways. */
export interface TurnRestriction {
  readonly tags: Tags;
  readonly fromWayId: number;
  readonly viaNodeId: number | null;
  readonly viaWayIds: readonly number[];
  readonly toWayId: number;
}

export interface StreetNetwork {
  readonly ways: readonly StreetWay[];
  /** The tags of street nodes that have a `barrier` or an access tag, by node id. */
  readonly nodeTags: ReadonlyMap<number, Tags>;
  readonly restrictions: readonly TurnRestriction[];
}

/** Anything that the base map may draw. Areas, closed ways included, are multipolygons. */
export interface MapFeature {
  readonly tags: Tags;
  readonly geometry: Point | LineString | MultiPolygon;
}

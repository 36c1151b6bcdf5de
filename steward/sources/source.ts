import type { MapFeature, StreetNetwork } from '@modules/city/extract';
import type { BBox, Tags } from '@modules/city/model';
import type { MultiPolygon } from 'geojson';

export interface SourceFeature extends MapFeature {
  /** OSM type and id, such as `way/123`. */
  readonly id: string;
}

/** An administrative area, as a candidate for the city's boundary. */
export interface AreaListing {
  readonly id: string;
  readonly tags: Tags;
}

export interface SourceContent {
  readonly features: readonly SourceFeature[];
  readonly streets: StreetNetwork;
}

/** One `.osm.pbf` or GeoJSON file. */
export interface SourceReader {
  /** The date that the file states. */
  readonly ownDate: Date | null;
  readonly areas: readonly AreaListing[];
  /** The shape of one of `areas`. Null when the file holds only a part of it. */
  readArea(id: string): Promise<MultiPolygon | null>;
  /** The streets in the box, and whatever else touches it and is wanted. */
  readWithin(box: BBox, isWanted: (tags: Tags) => boolean): Promise<SourceContent>;
}

export function isAdministrative(tags: Tags): boolean {
  return tags.boundary === 'administrative';
}

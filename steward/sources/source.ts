import type { MultiPolygon } from 'geojson';

import type { MapFeature, TurnRestriction } from '@modules/city/extract';
import type { BBox, Tags } from '@modules/city/model';

export type Shape = MapFeature['geometry'];

export interface Tagged {
  /** OSM type and id, such as `way/123`. */
  readonly id: string;
  readonly tags: Tags;
}

/** One map object, the same whichever kind of file it came from. */
export interface SourceFeature extends Tagged {
  /** Several when the edge of an extract cuts a line into pieces. */
  readonly shapes: readonly Shape[];
  /** For each shape, the id of each of its points. GeoJSON has none. */
  readonly nodeIds?: readonly (readonly number[])[];
  readonly restriction?: TurnRestriction;
}

export interface BoundarySearch {
  /** Null when the file lacks the boundary, or some of its outline. */
  readonly polygon: MultiPolygon | null;
  /** The boundary that was asked for, and every other that has a name. */
  readonly candidates: readonly Tagged[];
}

export interface FeatureRequest {
  readonly area: BBox;
  /** Whether an object is worth giving a shape. The others may arrive with none. */
  readonly wants: (tags: Tags) => boolean;
  /** Whether an object is of no use without a lasting id. */
  readonly needsId: (tags: Tags) => boolean;
  /** Called for at least every tagged object that touches the area. */
  readonly onFeature: (feature: SourceFeature) => void;
}

/** A file that may hold a whole country, so it is streamed anew for each question. */
export interface Source {
  readonly path: string;
  /** The date that the file gives for its data, if it gives one. */
  readonly ownDate: Date | null;
  findBoundary(): Promise<BoundarySearch>;
  readFeatures(request: FeatureRequest): Promise<void>;
}

export interface DatedSource extends Source {
  /** Its own date, else the file's. */
  readonly date: Date;
}

export interface DatedFeature extends SourceFeature {
  readonly source: DatedSource;
}

export function isBoundary(tags: Tags): boolean {
  return tags.boundary === 'administrative';
}

export class SourceError extends Error {
  constructor(path: string, fault: string, options?: ErrorOptions) {
    super(`${path} ${fault}`, options);
  }
}

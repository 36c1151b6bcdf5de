import type { LineString } from 'geojson';

import type { LonLat, Named } from './model';

// What the app knows of routing. The entry hands in the implementations from modules/routing.

export const TRAVEL_MODES = ['drive', 'walk'] as const;
export type Travel = (typeof TRAVEL_MODES)[number];

export const MANEUVERS = [
  'depart',
  'straight',
  'slight-left',
  'left',
  'sharp-left',
  'slight-right',
  'right',
  'sharp-right',
  'u-turn',
  'roundabout',
  'arrive',
] as const;
export type Maneuver = (typeof MANEUVERS)[number];

/** Language-neutral: the app puts it into words. */
export interface RouteStep {
  readonly maneuver: Maneuver;
  /** The street that the step goes along, if it has a name. */
  readonly street: Named | null;
  /** A place at the turn, given where the street has no name. */
  readonly landmark: Named | null;
  /** The heading after the turn, clockwise from north. */
  readonly bearingDeg: number;
  /** Which exit to take from a roundabout. */
  readonly exit: number | null;
  /** From this turn to the next. */
  readonly distanceM: number;
  readonly durationS: number;
  /** Where the turn is, as an index into the route's coordinates. */
  readonly pointIndex: number;
}

export interface RouteRequest {
  readonly from: LonLat;
  readonly to: LonLat;
  readonly travel: Travel;
}

/** Along roads only: it starts and ends where the request's points meet the road. */
export interface RoadRoute {
  readonly distanceM: number;
  readonly durationS: number;
  readonly geometry: LineString;
  readonly steps: readonly RouteStep[];
}

export interface RouteService {
  /** Rejects when there is no route, or when the service cannot be reached in time. */
  route(request: RouteRequest, signal?: AbortSignal): Promise<RoadRoute>;
}

export interface NearestRequest {
  readonly from: LonLat;
  readonly targets: readonly LonLat[];
  readonly travel: Travel;
  readonly limit: number;
}

export interface ReachedTarget {
  /** Into the request's `targets`. */
  readonly index: number;
  readonly distanceM: number;
  readonly durationS: number;
}

/** Routing on the streets saved with the dataset. It sends nothing. */
export interface SavedStreets extends RouteService {
  /** The nearest targets by road, nearest first, from one search. */
  nearest(request: NearestRequest): readonly ReachedTarget[];
}

import type { Translated } from './model';

export interface EmergencyLine {
  /** `police`, `fire` and `ambulance` are the lines that search and the shortcuts offer. */
  readonly id: string;
  /** Dialled as it stands: a short code, or E.164. */
  readonly number: string;
  readonly label: Translated;
}

/** Everything that is particular to one city: `cities/<city>/profile.json`. */
export interface CityProfile {
  readonly id: string;
  readonly name: Translated;
  /** The OSM object that bounds the city, such as `relation/6104486`. */
  readonly boundaryId: string;
  readonly wardAdminLevel: number;
  /** ISO 3166-1 alpha-2. */
  readonly country: string;
  /** Given to bare local numbers. Empty in a country with no area codes. */
  readonly areaCode: string;
  readonly timeZone: string;
  /** The languages whose `name:<language>` tags are imported; the first is the local one. */
  readonly languages: readonly string[];
  readonly emergencyLines: readonly EmergencyLine[];
  /** Driving speed by OSM `highway` value. */
  readonly driveSpeedsKmh: Readonly<Record<string, number>>;
  readonly walkSpeedKmh: number;
  /** Whom the app credits for the data, beside OpenStreetMap. */
  readonly credits: readonly string[];
  /** True for a town that does not exist, so that the app can say so. */
  readonly fictional: boolean;
}

import type { Manifest } from '@modules/city/manifest';
import type { LonLat, Place } from '@modules/city/model';
import type { CityProfile } from '@modules/city/profile';
import type { RouteService, SavedStreets } from '@modules/city/route';

import type { DatabaseService } from './databases';
import type { TileFiles } from './tile-files';

/** The city that this build ships with. The profile is here so that SOS needs no database. */
export interface BundledCity {
  readonly manifest: Manifest;
  readonly profile: CityProfile;
  /** Asset modules, for expo-asset. */
  readonly datasetAsset: number;
  readonly overviewTilesAsset: number;
}

export interface KeyValueService {
  readAll(): Promise<Map<string, string | null>>;
  write(key: string, value: string): Promise<void>;
}

export type PositionPermission = 'unasked' | 'granted' | 'denied';

export interface PositionReading {
  readonly point: LonLat;
  readonly accuracyM: number;
}

export interface PositionService {
  permission(): Promise<PositionPermission>;
  requestPermission(): Promise<PositionPermission>;
  /** Reports until the returned function is called. */
  watch(
    onReading: (reading: PositionReading) => void,
    onError: (error: unknown) => void
  ): () => void;
}

export interface Connection {
  readonly online: boolean;
  /** Null where the device cannot tell, as in most browsers. */
  readonly wifi: boolean | null;
}

export interface NetworkService {
  connection(): Promise<Connection>;
  watch(onChange: (connection: Connection) => void): () => void;
}

export interface LinkService {
  dial(phone: string): Promise<void>;
  openWebsite(url: string): Promise<void>;
  openDeviceMaps(point: LonLat, label: string): Promise<void>;
  /** Null in a browser, which has no way to open its settings. */
  readonly openSettings: (() => Promise<void>) | null;
}

export interface SharedFile {
  readonly name: string;
  readonly mimeType: string;
  readonly text: string;
}

export interface SharingService {
  /** A browser with no share sheet copies the text. */
  shareText(text: string): Promise<'shared' | 'copied' | 'cancelled'>;
  /** A browser with no share sheet downloads the file. A phone never reports a cancel. */
  shareFile(file: SharedFile): Promise<'shared' | 'downloaded' | 'cancelled'>;
}

/** All that the app needs from outside itself. An entry point builds these and hands them in. */
export interface Services {
  readonly bundledCity: BundledCity;
  readonly keyValue: KeyValueService;
  readonly databases: DatabaseService;
  /** The bytes of a file that ships with the app. */
  readonly readAsset: (asset: number) => Promise<Uint8Array<ArrayBuffer>>;
  readonly sha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
  readonly openTileFiles: (cityId: string) => TileFiles;
  readonly position: PositionService;
  readonly network: NetworkService;
  readonly links: LinkService;
  readonly sharing: SharingService;
  /** The backend's `/route`. */
  readonly routes: RouteService;
  readonly openSavedStreets: (graph: Uint8Array, places: readonly Place[]) => SavedStreets;
  /** Every request goes through this. Its replies can be streamed on phones too. */
  readonly fetch: typeof fetch;
  /** The PNG of a part of a marker, for react-native-maps. */
  readonly markerImage: (name: string) => number | { readonly uri: string } | undefined;
  readonly now: () => Date;
  readonly newId: () => string;
}

import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createSavedStreets } from '@modules/routing/saved-streets';

import type {
  KeyValueService,
  PositionPermission,
  PositionReading,
  Services,
} from '@/services/services';

import { TOWN_CENTRE } from '../../dev/practice-town/landmarks';
import { TOWN_PROFILE } from '../../dev/practice-town/town-profile';
import { fixedRouteService } from '../fixed-route-service';
import { createDatabases, sha256 } from './databases';
import { createTileFiles } from './tile-files';

const DATASET_ASSET = 1;

/** Takes the first state of each saved store, by its name. */
export function createKeyValue(
  states: Record<string, object> = { settings: { welcomed: true } }
): KeyValueService {
  const entries = new Map(
    Object.entries(states).map(([name, state]) => [
      `najik.${name}`,
      JSON.stringify({ version: 1, state }),
    ])
  );
  return {
    readAll: async () => new Map(entries),
    write: async (key, value) => void entries.set(key, value),
  };
}

export function createPosition(permission: PositionPermission = 'granted', point = TOWN_CENTRE) {
  let report: ((reading: PositionReading) => void) | undefined;
  return {
    permission: async () => permission,
    requestPermission: async () => (permission = permission === 'denied' ? 'denied' : 'granted'),
    watch(onReading: (reading: PositionReading) => void) {
      report = onReading;
      report({ point, accuracyM: 10 });
      return () => (report = undefined);
    },
    moveTo: (to: PositionReading['point'], accuracyM = 10) => report?.({ point: to, accuracyM }),
  };
}

/** A phone in the middle of the practice town, past first launch, whose backend only routes. */
export function createServices(overrides: Partial<Services> = {}): Services {
  const townDir = process.env.TOWN_DIR!;
  const manifest = JSON.parse(readFileSync(join(townDir, 'manifest.json'), 'utf8'));
  return {
    bundledCity: {
      manifest,
      profile: TOWN_PROFILE,
      datasetAsset: DATASET_ASSET,
      overviewTilesAsset: 2,
    },
    keyValue: createKeyValue(),
    databases: createDatabases(),
    readAsset: async (asset) =>
      new Uint8Array(asset === DATASET_ASSET ? readFileSync(join(townDir, manifest.url)) : []),
    sha256,
    openTileFiles: () => createTileFiles(),
    position: createPosition(),
    network: { connection: async () => ({ online: true, wifi: true }), watch: () => () => {} },
    links: {
      dial: jest.fn(async () => {}),
      openWebsite: jest.fn(async () => {}),
      openDeviceMaps: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
    },
    sharing: { shareText: jest.fn(async () => 'shared'), shareFile: jest.fn(async () => 'shared') },
    routes: fixedRouteService,
    openSavedStreets: createSavedStreets,
    fetch: jest.fn(() => Promise.reject(new TypeError('Network request failed'))),
    markerImage: (name) => ({ uri: name }),
    now: () => new Date('2027-01-07T06:00:00Z'),
    newId: randomUUID,
    ...overrides,
  };
}

import type { Tags } from '../city/model';
import type { CityProfile } from '../city/profile';
import type { Travel } from '../city/route';

// What OSM's tags mean for a car and for a walker.

export type Speeds = Pick<CityProfile, 'driveSpeedsKmh' | 'walkSpeedKmh'>;

export interface Passage {
  readonly forward: boolean;
  readonly backward: boolean;
  /** Open only to trips that start or end there. */
  readonly localOnly: boolean;
  readonly speedKmh: number;
}

/** The roads that cars may use, with the speed for any that the city's profile leaves out. */
const ROAD_SPEEDS_KMH = new Map([
  ['motorway', 80],
  ['trunk', 40],
  ['primary', 35],
  ['secondary', 30],
  ['tertiary', 25],
  ['unclassified', 20],
  ['residential', 18],
  ['road', 15],
  ['service', 12],
  ['living_street', 10],
  ['track', 8],
]);
const PATHS = new Set([
  'footway',
  'path',
  'pedestrian',
  'steps',
  'corridor',
  'cycleway',
  'bridleway',
]);

/** For a path that a tag opens to cars. */
const CRAWL_KMH = 8;
const STAIRS_SLOWDOWN = 2;
const KMH_PER_MPH = 1.609;

/** The most specific key first: it overrules those after it. */
const ACCESS_KEYS: Readonly<Record<Travel, readonly string[]>> = {
  drive: ['motorcar', 'motor_vehicle', 'vehicle', 'access'],
  walk: ['foot', 'access'],
};

type Access = 'open' | 'local' | 'closed';

/** The most generous first: of `agricultural;destination`, the second is what counts. */
const ACCESS_VALUES: readonly (readonly [Access, readonly string[]])[] = [
  ['open', ['yes', 'designated', 'permissive', 'official', 'public']],
  ['local', ['destination', 'customers', 'delivery', 'residents']],
  [
    'closed',
    ['no', 'private', 'permit', 'military', 'emergency', 'agricultural', 'forestry', 'psv', 'bus'],
  ],
];

const BARRIERS_CARS_PASS = new Set([
  'gate',
  'lift_gate',
  'swing_gate',
  'sliding_gate',
  'toll_booth',
  'border_control',
  'cattle_grid',
  'height_restrictor',
  'entrance',
  'kerb',
  'no',
]);
const BARRIERS_NOBODY_PASSES = new Set(['wall', 'fence', 'hedge', 'retaining_wall']);

function roadClassOf(tags: Tags): string {
  return (tags.highway ?? '').replace(/_link$/, '');
}

/** Whether the street graph wants this way. */
export function isStreet(tags: Tags): boolean {
  return PATHS.has(tags.highway) || ROAD_SPEEDS_KMH.has(roadClassOf(tags));
}

/** Whether the street graph wants this node's tags. */
export function isStreetNode(tags: Tags): boolean {
  return 'barrier' in tags;
}

export function isRoundabout(tags: Tags): boolean {
  return tags.junction === 'roundabout' || tags.junction === 'circular';
}

/** No door opens onto a tunnel or a motorway, however near it passes. */
export function allowsStopping(tags: Tags): boolean {
  return tags.tunnel !== 'yes' && roadClassOf(tags) !== 'motorway';
}

function listOf(value: string | undefined): string[] {
  return value === undefined ? [] : value.split(';').map((part) => part.trim());
}

function accessOf(tags: Tags, travel: Travel, openByDefault: boolean): Access {
  for (const key of ACCESS_KEYS[travel]) {
    // A plain `access=yes` lets no car onto a footpath or through a bollard.
    if (!(key in tags) || (key === 'access' && !openByDefault)) continue;
    const given = listOf(tags[key]);
    const match = ACCESS_VALUES.find(([, values]) => given.some((one) => values.includes(one)));
    if (match) return match[0];
  }
  return openByDefault ? 'open' : 'closed';
}

function directionOf(oneway: string | undefined): Pick<Passage, 'forward' | 'backward'> {
  // A reversible road changes direction by the hour, so neither direction is safe to send anyone.
  return {
    forward: !['-1', 'reverse', 'reversible'].includes(oneway ?? ''),
    backward: !['yes', 'true', '1', 'reversible'].includes(oneway ?? ''),
  };
}

function onewayOf(tags: Tags, travel: Travel): string | undefined {
  if (travel === 'walk') return tags['oneway:foot'];
  const implied = isRoundabout(tags) || tags.highway === 'motorway' ? 'yes' : undefined;
  return tags['oneway:motorcar'] ?? tags['oneway:motor_vehicle'] ?? tags.oneway ?? implied;
}

function speedKmhOf(tags: Tags, travel: Travel, speeds: Speeds): number {
  if (travel === 'walk') {
    return speeds.walkSpeedKmh / (tags.highway === 'steps' ? STAIRS_SLOWDOWN : 1);
  }
  const roadClass = roadClassOf(tags);
  const usualKmh =
    speeds.driveSpeedsKmh[tags.highway] ??
    speeds.driveSpeedsKmh[roadClass] ??
    ROAD_SPEEDS_KMH.get(roadClass) ??
    CRAWL_KMH;
  const limitKmh = parseFloat(tags.maxspeed) * (tags.maxspeed?.endsWith('mph') ? KMH_PER_MPH : 1);
  return limitKmh >= 1 ? Math.min(usualKmh, limitKmh) : usualKmh;
}

/** How a way may be travelled, or null where it may not. */
export function passageOf(tags: Tags, travel: Travel, speeds: Speeds): Passage | null {
  const openByDefault =
    travel === 'drive'
      ? !PATHS.has(tags.highway)
      : roadClassOf(tags) !== 'motorway' && tags.motorroad !== 'yes';
  const access = accessOf(tags, travel, openByDefault);
  if (access === 'closed' || (travel === 'drive' && tags.highway === 'steps')) return null;
  return {
    ...directionOf(onewayOf(tags, travel)),
    localOnly: access === 'local',
    speedKmh: speedKmhOf(tags, travel, speeds),
  };
}

export function nodeBlocks(tags: Tags, travel: Travel): boolean {
  if (!isStreetNode(tags)) return false;
  const passable =
    travel === 'drive'
      ? BARRIERS_CARS_PASS.has(tags.barrier)
      : !BARRIERS_NOBODY_PASSES.has(tags.barrier);
  return accessOf(tags, travel, passable) === 'closed';
}

/** Whether a restriction forbids its turn to cars, makes it the only one, or leaves cars alone. */
export function restrictionOf(tags: Tags): 'no' | 'only' | null {
  if (listOf(tags.except).some((vehicle) => ACCESS_KEYS.drive.includes(vehicle))) return null;
  const rule =
    tags['restriction:motorcar'] ?? tags['restriction:motor_vehicle'] ?? tags.restriction ?? '';
  if (rule.startsWith('only_')) return 'only';
  return rule.startsWith('no_') && !rule.endsWith('_on_red') ? 'no' : null;
}

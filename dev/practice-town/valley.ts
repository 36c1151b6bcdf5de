import type { Translated } from '@modules/city/model';

import { outlineOf, raiseBuildings } from './buildings';
import type { Chance } from './chance';
import { growStreets } from './grow-streets';
import { nameTags } from './names';
import type { OsmDraft } from './osm-draft';
import { NO_RIGHT_TURN, RIVER, SETTLEMENTS } from './plan';
import type { Point } from './plane';
import type { Placement } from './region';
import { isFootpath, type Street } from './street-map';
import { restrictedArm, streetWays } from './street-ways';
import { shapeTerrain, type Terrain } from './terrain';
import type { Divide } from './wards';

/** A building that a car can reach, in which a place may stand. */
export interface Premises {
  readonly point: Point;
  readonly street: Street;
  readonly density: number;
  readonly isByLake: boolean;
}

export interface Settlement {
  readonly place: string;
  readonly name: Translated;
  readonly point: Point;
}

interface Valley {
  readonly premises: readonly Premises[];
  readonly settlements: readonly Settlement[];
  readonly divides: readonly Divide[];
}

const BUILDING_TAGS = { building: 'yes' };

/** Draws one valley's land, streets and buildings, and returns what wards and places build on. */
export function drawValley(draft: OsmDraft, put: Placement, chance: Chance): Valley {
  const terrain = shapeTerrain(chance);
  const map = growStreets(terrain, chance);
  const buildings = raiseBuildings(map, terrain, chance);

  const river = terrain.river.map(put);
  for (const { rings, tags } of terrain.areas)
    draft.addArea(
      rings.map((ring) => ring.map(put)),
      tags
    );
  draft.addLine(river, { waterway: 'river', ...nameTags(RIVER.name) });
  drawStreets(draft, put, map.streets, terrain);
  for (const building of buildings) draft.addArea([outlineOf(building).map(put)], BUILDING_TAGS);

  const throughStreets = map.streets.filter(({ name, points }) => name && points.length > 10);
  return {
    premises: buildings
      .filter(({ street }) => !isFootpath(street) && street.highway !== 'track')
      .map(({ point, street }) => ({
        point: put(point),
        street,
        density: terrain.density(point),
        isByLake: terrain.isNearLake(point, 60),
      })),
    settlements: Object.entries(SETTLEMENTS).flatMap(([place, sites]) =>
      sites.map(({ name, point }) => ({ place, name, point: put(point) }))
    ),
    divides: [
      { points: river, detourM: 20_000 },
      ...throughStreets.map(({ points, isMain }) => ({
        points: points.map(put),
        detourM: isMain ? 900 : chance.range(150, 400),
      })),
    ],
  };
}

function drawStreets(
  draft: OsmDraft,
  put: Placement,
  streets: readonly Street[],
  terrain: Terrain
): void {
  const ways = streetWays(streets, terrain);
  const wayIds = ways.map(({ points, tags }) => draft.addLine(points.map(put), tags));
  const armId = (towards: Point): number => wayIds[ways.indexOf(restrictedArm(ways, towards))];
  draft.addRelation(
    [
      { type: 'way', ref: armId(NO_RIGHT_TURN.from), role: 'from' },
      { type: 'node', ref: draft.sharedNode(put(NO_RIGHT_TURN.via)), role: 'via' },
      { type: 'way', ref: armId(NO_RIGHT_TURN.to), role: 'to' },
    ],
    { type: 'restriction', restriction: 'no_right_turn' }
  );
}

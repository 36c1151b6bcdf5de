import type { Chance } from './chance';
import { ROUNDABOUTS } from './plan';
import { advance, between, distanceM, headingTo, type Point, QUARTER_TURN } from './plane';
import { PointGrid } from './point-grid';
import { type Street, STREET_STEP_M, type StreetMap } from './street-map';
import type { Terrain } from './terrain';

export interface Building {
  readonly point: Point;
  /** The heading of its front, which is that of its street. */
  readonly heading: number;
  readonly widthM: number;
  readonly depthM: number;
  readonly street: Street;
}

/** Lines both sides of every street: wall to wall in the bazaar, a farm here and there outside. */
export function raiseBuildings(map: StreetMap, terrain: Terrain, chance: Chance): Building[] {
  const buildings: Building[] = [];
  const standing = new PointGrid<Building>();
  const hamlets = chance.field(260);
  for (const street of map.streets) {
    for (let i = 1; i < street.points.length; i++) {
      const [from, to] = [street.points[i - 1], street.points[i]];
      if (terrain.isWooded(from)) continue;
      const density = terrain.density(from);
      const occupancy = density + (street.isMain ? 0.12 : 0) + 0.24 * hamlets(from) - 0.04;
      const heading = headingTo(from, to);
      for (const turn of [QUARTER_TURN, -QUARTER_TURN]) {
        const plots = chance.happens(0.25) ? 1 : 2;
        for (let plot = 0; plot < plots; plot++) {
          if (!chance.happens(occupancy)) continue;
          const widthM = (distanceM(from, to) / plots) * chance.range(0.7, 0.94);
          const depthM = chance.range(8, 11 + 6 * density);
          const yardM = chance.range(0.5, 2 + 9 * (1 - density));
          const gate = between(from, to, (plot + 0.5) / plots);
          const point = advance(gate, heading + turn, vergeM(street) + yardM + depthM / 2);
          const building = { point, heading, widthM, depthM, street };
          if (!terrain.isBuildable(point) || blocksStreet(building, map)) continue;
          if (standing.within(point, 24).some((other) => overlap(building, other))) continue;
          buildings.push(building);
          standing.add(building);
        }
      }
    }
  }
  return buildings;
}

export function outlineOf({ point, heading, widthM, depthM }: Building): Point[] {
  const corner = (along: number, across: number): Point =>
    advance(advance(point, heading, along * widthM), heading + QUARTER_TURN, across * depthM);
  const first = corner(-0.5, -0.5);
  return [first, corner(0.5, -0.5), corner(0.5, 0.5), corner(-0.5, 0.5), first];
}

/** From the middle of the street to the edge of its plots. */
function vergeM(street: Street): number {
  return street.isMain ? 8 : 4.5;
}

function blocksStreet(building: Building, map: StreetMap): boolean {
  if (ROUNDABOUTS.some((centre) => distanceM(centre, building.point) < 2 * STREET_STEP_M))
    return true;
  return map.within(building.point, 26).some(({ point, heading, street }) =>
    overlap(building, {
      point,
      heading,
      widthM: STREET_STEP_M,
      depthM: 1.6 * vergeM(street),
      street,
    })
  );
}

/** Two rectangles overlap unless a side of one separates them. */
function overlap(a: Building, b: Building): boolean {
  return !sideSeparates(a, b) && !sideSeparates(b, a);
}

function sideSeparates(a: Building, b: Building): boolean {
  const [dx, dy] = [b.point[0] - a.point[0], b.point[1] - a.point[1]];
  const alongM = Math.abs(dx * Math.cos(a.heading) + dy * Math.sin(a.heading));
  const acrossM = Math.abs(dy * Math.cos(a.heading) - dx * Math.sin(a.heading));
  const cos = Math.abs(Math.cos(a.heading - b.heading));
  const sin = Math.sqrt(1 - cos * cos);
  return (
    2 * alongM > a.widthM + b.widthM * cos + b.depthM * sin ||
    2 * acrossM > a.depthM + b.widthM * sin + b.depthM * cos
  );
}

import type { Tags } from '@modules/city/model';

import { nameTags } from './names';
import { NO_RIGHT_TURN, ROUNDABOUTS } from './plan';
import { advance, distanceM, headingTo, type Point } from './plane';
import type { Street } from './street-map';
import type { Terrain } from './terrain';

export interface Line {
  readonly tags: Tags;
  readonly points: readonly Point[];
}

/** Cuts streets into ways as a mapper would: at bridges, roundabouts and the restricted turn. */
export function streetWays(streets: readonly Street[], terrain: Terrain): Line[] {
  return [
    ...streets.flatMap((street) =>
      street.isMain ? cutMainRoad(street, terrain) : { tags: tagsOf(street), points: street.points }
    ),
    ...ROUNDABOUTS.map((centre) => roundabout(centre, streets)),
  ];
}

/** The main road that ends at the restricted junction and leads most nearly to `towards`. */
export function restrictedArm(ways: readonly Line[], towards: Point): Line {
  const ends = ({ points }: Line): Point[] => [points[0], points[points.length - 1]];
  const gapM = (way: Line): number => Math.min(...ends(way).map((end) => distanceM(end, towards)));
  return ways
    .filter((way) => ends(way).includes(NO_RIGHT_TURN.via))
    .sort((a, b) => gapM(a) - gapM(b))[0];
}

function tagsOf({ highway, name, isOneWay }: Street): Tags {
  return { highway, ...(name && nameTags(name)), ...(isOneWay && { oneway: 'yes' }) };
}

function cutMainRoad(road: Street, terrain: Terrain): Line[] {
  const stretches: { isBridge: boolean; points: Point[] }[] = [];
  road.points.slice(1).forEach((to, i) => {
    const from = road.points[i];
    if (ROUNDABOUTS.includes(from) || ROUNDABOUTS.includes(to)) return;
    const isBridge = terrain.isOverRiver(from) || terrain.isOverRiver(to);
    const last = stretches.at(-1);
    const carriesOn = last?.isBridge === isBridge && last.points.at(-1) === from;
    if (carriesOn && from !== NO_RIGHT_TURN.via) last.points.push(to);
    else stretches.push({ isBridge, points: [from, to] });
  });
  return stretches.map(({ isBridge, points }) => ({
    tags: { ...tagsOf(road), ...(isBridge && { bridge: 'yes', layer: '1' }) },
    points,
  }));
}

/** A ring through the last point of each arm. It runs clockwise, since Nepal drives on the left. */
function roundabout(centre: Point, streets: readonly Street[]): Line {
  const arms = streets
    .flatMap(({ points }) =>
      points.filter((_, i) => points[i - 1] === centre || points[i + 1] === centre)
    )
    .sort((a, b) => headingTo(centre, b) - headingTo(centre, a));
  const ring = arms.flatMap((arm, i) => {
    const heading = headingTo(centre, arm);
    const nextHeading = headingTo(centre, arms[(i + 1) % arms.length]);
    const sweep = (heading - nextHeading + 2 * Math.PI) % (2 * Math.PI);
    const steps = Math.ceil(sweep / 0.35);
    return Array.from({ length: steps }, (_, step) =>
      step === 0 ? arm : advance(centre, heading - (sweep * step) / steps, distanceM(centre, arm))
    );
  });
  return { tags: { highway: 'primary', junction: 'roundabout' }, points: [...ring, ring[0]] };
}

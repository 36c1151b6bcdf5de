import { bboxOf, inBBox } from '@modules/city/geometry';
import type { Tags } from '@modules/city/model';

import { Chance } from './chance';
import { SPOTS } from './landmarks';
import { joinNames, nameTags } from './names';
import { OsmDraft } from './osm-draft';
import type { OsmData } from './osm-pbf';
import { openPlaces, wardName } from './places';
import { distanceM, nearestTo } from './plane';
import { layOutRegion } from './region';
import { TOWN_PROFILE } from './town-profile';
import { drawValley, type Premises } from './valley';
import { type Border, drawBorders, NO_WARD } from './wards';

const SEED = 2082;
const FIRST_VALLEY_WARDS = 20;
/** Fewer than the first has, to keep Pokhara's number of places in a ward. */
const FURTHER_VALLEY_WARDS = 10;
/** The drawn city limits stray from the planned ones by less than this. */
const LIMITS_MARGIN_M = 200;

/** The whole town, or a city of several such valleys, as OSM elements. */
export function drawTown(valleyCount: number): OsmData {
  const chance = new Chance(SEED);
  const draft = new OsmDraft();
  const region = layOutRegion(valleyCount, chance);
  const valleys = region.valleys.map((put) => drawValley(draft, put, chance));
  const premises = valleys.flatMap((valley) => valley.premises);
  const settlements = valleys.flatMap((valley) => valley.settlements);
  const divides = valleys.flatMap((valley) => valley.divides);

  const inCity = premises.filter(({ point }) => region.insideM(point) > LIMITS_MARGIN_M);
  const wardCount = FIRST_VALLEY_WARDS + FURTHER_VALLEY_WARDS * (valleyCount - 1);
  const wardSeats = chooseSeats(inCity, wardCount, chance);
  const borders = drawBorders(
    wardSeats.map(({ point }) => point),
    divides,
    region,
    chance
  );
  addBoundaries(draft, borders, wardCount);

  const box = bboxOf(borders.flatMap(({ points }) => points));
  const beyondLimits = premises.filter(
    ({ point }) => inBBox(point, box) && region.insideM(point) < -LIMITS_MARGIN_M
  );
  const places = openPlaces({ inCity, beyondLimits, wardSeats, settlements }, valleyCount, chance);
  for (const { point, tags } of places) draft.addNode(point, tags);
  for (const { point, place, name } of settlements)
    draft.addNode(point, { place, ...nameTags(name) });
  draft.addNode([0, 0], { place: 'city', ...nameTags(TOWN_PROFILE.name) });
  return draft.elements();
}

/** Spreads the ward offices out, more closely where more people live. Ward 1 is the centre. */
function chooseSeats(premises: readonly Premises[], count: number, chance: Chance): Premises[] {
  const seats = [nearestTo([-300, 400], premises)];
  while (seats.length < count) {
    const candidates = Array.from({ length: 40 }, () => {
      const seat = chance.pick(premises);
      const gapM = distanceM(seat.point, nearestTo(seat.point, seats).point);
      return { seat, merit: gapM * (0.3 + seat.density ** 3) };
    });
    seats.push(candidates.reduce((a, b) => (b.merit > a.merit ? b : a)).seat);
  }
  return seats.sort((a, b) => distanceM(a.point, SPOTS.centre) - distanceM(b.point, SPOTS.centre));
}

/** The city is relation 1, as its profile says, and ward N is relation 100 + N. */
function addBoundaries(draft: OsmDraft, borders: readonly Border[], wardCount: number): void {
  const ways = borders.map(({ sides, points }) => ({ sides, ref: draft.addLine(points) }));
  const addBoundary = (id: number, side: number, tags: Tags): void => {
    const members = ways
      .filter(({ sides }) => sides.includes(side))
      .map(({ ref }) => ({ type: 'way' as const, ref, role: 'outer' }));
    draft.addRelation(members, { type: 'boundary', boundary: 'administrative', ...tags }, id);
  };
  addBoundary(1, NO_WARD, { admin_level: '7', ...nameTags(TOWN_PROFILE.name) });
  for (let ward = 1; ward <= wardCount; ward++) {
    addBoundary(100 + ward, ward, {
      admin_level: String(TOWN_PROFILE.wardAdminLevel),
      ward: String(ward),
      ...nameTags(joinNames(TOWN_PROFILE.name, wardName(ward))),
    });
  }
}

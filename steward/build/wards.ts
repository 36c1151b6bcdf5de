import { toAsciiDigits } from '@modules/city/digits';
import { createWardFinder, inPolygon, pointOf } from '@modules/city/geometry';
import type { CityBounds, Locality, LonLat, Named, Tags, Ward } from '@modules/city/model';
import type { CityProfile } from '@modules/city/profile';
import type { MultiPolygon } from 'geojson';
import polylabel from 'polylabel';

import { isAdministrative, type SourceFeature } from '../sources/source';
import { distinctNames } from './localities';
import { namesOf, otherNamesOf } from './names';
import { positionsOf, rounded } from './shapes';

interface Area {
  readonly id: string;
  readonly tags: Tags;
  readonly polygon: MultiPolygon;
  readonly labelPoint: LonLat;
}

const LABEL_PRECISION_DEG = 0.0001;
const NUMBER = /[0-9०-९]+/g;

function labelPointOf({ coordinates }: MultiPolygon): LonLat {
  const poles = coordinates.map((rings) => polylabel(rings as LonLat[][], LABEL_PRECISION_DEG));
  return rounded(poles.sort((a, b) => b.distance - a.distance)[0]);
}

/** The `ward` or `ref` tag, else the last number in the name. */
function wardNumber(tags: Tags, name: string): number | null {
  const digits = [tags.ward, tags.ref, name]
    .map((text) => text?.match(NUMBER)?.at(-1))
    .find(Boolean);
  return digits ? Number(toAsciiDigits(digits)) : null;
}

function areasOfLevel(
  features: readonly SourceFeature[],
  bounds: CityBounds,
  profile: CityProfile
): Area[] {
  const areas = features
    .flatMap(({ id, tags, geometry }) =>
      isAdministrative(tags) && geometry.type === 'MultiPolygon' && id !== profile.boundaryId
        ? [{ id, tags, polygon: geometry, labelPoint: labelPointOf(geometry) }]
        : []
    )
    .filter(({ labelPoint }) => inPolygon(labelPoint, bounds.polygon));
  const atLevel = (level: string): Area[] => areas.filter(({ tags }) => tags.admin_level === level);

  const wards = atLevel(String(profile.wardAdminLevel));
  if (wards.length > 0) return wards;
  const candidates = [...new Set(areas.map(({ tags }) => tags.admin_level))].map(
    (level) => `\n  ${level}: ${atLevel(level).length}, such as ${atLevel(level)[0].tags.name}`
  );
  const help =
    candidates.length > 0
      ? `Set wardAdminLevel to one of these:${candidates.join('')}`
      : 'They hold no smaller area inside it at any level.';
  throw new Error(
    `The sources hold no ward at admin_level=${profile.wardAdminLevel} in the city. ${help}`
  );
}

/** Wards that share a border share its points. Two shared points tell a border from a corner. */
function neighboursOf(areas: readonly Area[]): (area: Area) => string[] {
  const keysOf = (area: Area): Set<string> => new Set(positionsOf(area.polygon).map(String));
  const idsByPoint = new Map<string, string[]>();
  for (const area of areas) {
    for (const key of keysOf(area)) idsByPoint.set(key, [...(idsByPoint.get(key) ?? []), area.id]);
  }
  return (area) => {
    const touches = [...keysOf(area)]
      .flatMap((key) => idsByPoint.get(key) ?? [])
      .filter((id) => id !== area.id);
    return [...new Set(touches)].filter((id) => touches.indexOf(id) !== touches.lastIndexOf(id));
  };
}

export function readWards(
  features: readonly SourceFeature[],
  bounds: CityBounds,
  profile: CityProfile,
  landmarks: { readonly localities: readonly Locality[]; readonly mainStreets: readonly Locality[] }
): Ward[] {
  const areas = areasOfLevel(features, bounds, profile);
  const neighbourIdsOf = neighboursOf(areas);
  const areaAt = createWardFinder(areas);
  const [localitiesIn, streetsIn] = [landmarks.localities, landmarks.mainStreets].map((things) => {
    const homes = things.map((thing) => areaAt(pointOf(thing)));
    return (area: Area): Named[] => things.filter((_, index) => homes[index] === area);
  });

  return areas
    .map((area): Ward => {
      const { id, tags, polygon, labelPoint } = area;
      const names = namesOf(tags, profile.languages);
      // A ward's other name is often the village that it was, which is how people still know it.
      const formerNames = otherNamesOf(tags, [], names)
        .filter((name) => !name.match(NUMBER))
        .map((name) => ({ name, localName: null }));
      const localities = distinctNames([...localitiesIn(area), ...formerNames]);
      return {
        id,
        ...names,
        number: wardNumber(tags, names.name),
        polygon,
        labelPoint,
        localities: localities.length > 0 ? localities : distinctNames(streetsIn(area)).slice(0, 4),
        neighbourIds: neighbourIdsOf(area),
      };
    })
    .sort(
      (a, b) => (a.number ?? Infinity) - (b.number ?? Infinity) || a.name.localeCompare(b.name)
    );
}

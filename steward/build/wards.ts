import type { MultiPolygon } from 'geojson';
import polylabel from 'polylabel';

import { toAsciiDigits } from '@modules/city/digits';
import { createWardFinder, inPolygon } from '@modules/city/geometry';
import type { CityBounds, Locality, LonLat, Tags, Ward } from '@modules/city/model';
import { readNames } from '@modules/city/names';
import type { CityProfile } from '@modules/city/profile';

import { centroidOf, pointsOf, roundPoint } from '../sources/shapes';
import { type DatedFeature, isBoundary } from '../sources/source';
import { findNeighbours } from './ward-neighbours';
import { wardSubtitles } from './ward-subtitles';
import { countOf } from './wording';

const LABEL_PRECISION_DEG = 0.0001;

type Division = Omit<Ward, 'localities' | 'neighbourIds'>;

export function isWard(tags: Tags, profile: CityProfile): boolean {
  return isBoundary(tags) && Number(tags.admin_level) === profile.wardAdminLevel;
}

function readNumber(tags: Tags, name: string): number | null {
  const tagged = [tags.ward, tags.ref].map((text) =>
    /^\d+$/.exec(toAsciiDigits(text ?? '').trim())
  );
  const digits = tagged.find(Boolean)?.[0] ?? toAsciiDigits(name).match(/\d+/g)?.at(-1);
  return digits ? Number(digits) : null;
}

function labelPointOf({ coordinates }: MultiPolygon): LonLat {
  const poles = coordinates.map((rings) => polylabel(rings as LonLat[][], LABEL_PRECISION_DEG));
  return roundPoint(poles.reduce((best, pole) => (pole.distance > best.distance ? pole : best)));
}

function overlap(a: Division, b: Division): boolean {
  return inPolygon(a.labelPoint, b.polygon) || inPolygon(b.labelPoint, a.polygon);
}

/** Wards get redrawn under new ids, and a relation's outline is often tagged like the relation. */
function supersedes(a: DatedFeature, b: DatedFeature): boolean {
  if (a.source !== b.source) return a.source.date > b.source.date;
  return a.id.startsWith('relation/') && b.id.startsWith('way/');
}

/** The boundaries that close, lie inside the city, and have not been replaced by others. */
function divisionsIn(
  boundaries: readonly DatedFeature[],
  city: CityBounds,
  profile: CityProfile
): Division[] {
  const found = boundaries.flatMap((feature) => {
    const { id, tags, shapes } = feature;
    const [polygon] = shapes;
    if (polygon?.type !== 'MultiPolygon') return [];
    const labelPoint = labelPointOf(polygon);
    const names = readNames(tags, profile.languages);
    const number = readNumber(tags, names.name);
    if (!inPolygon(labelPoint, city.polygon) || (!names.name && number === null)) return [];
    return { feature, division: { id, ...names, number, polygon, labelPoint } };
  });
  return found
    .filter(
      (old) =>
        !found.some(
          ({ feature, division }) =>
            supersedes(feature, old.feature) && overlap(division, old.division)
        )
    )
    .map(({ division }) => division);
}

function describeLevels(
  boundaries: readonly DatedFeature[],
  city: CityBounds,
  profile: CityProfile
): string[] {
  const levels = [...new Set(boundaries.map(({ tags }) => Number(tags.admin_level) || 0))];
  return levels
    .sort((a, b) => a - b)
    .flatMap((level) => {
      const atLevel = boundaries.filter(({ tags }) => Number(tags.admin_level) === level);
      const names = divisionsIn(atLevel, city, profile).map((division) => division.name);
      const examples = names.slice(0, 3).join(', ');
      return names.length > 0
        ? `  admin_level ${level}: ${countOf(names.length, 'area')}, such as ${examples}`
        : [];
    });
}

function findDivisions(
  features: readonly DatedFeature[],
  city: CityBounds,
  profile: CityProfile
): Division[] {
  const boundaries = features.filter(({ tags }) => isBoundary(tags));
  const isPart = ({ id }: { id: string }): boolean => id !== profile.boundaryId;
  const found = divisionsIn(
    boundaries.filter(({ tags }) => isWard(tags, profile)),
    city,
    profile
  );
  if (found.some(isPart)) return found.filter(isPart);

  const levels = describeLevels(boundaries.filter(isPart), city, profile);
  // A town with no divisions at all is its own one ward.
  if (levels.length === 0 && found.length > 0) return found;
  throw new Error(
    [
      `The sources hold no wards at admin_level ${profile.wardAdminLevel} inside the city.`,
      levels.length > 0
        ? 'Candidates for wardAdminLevel in profile.json:'
        : "Add a file that has them. If the city has none, set wardAdminLevel to the city's own level.",
      ...levels,
    ].join('\n')
  );
}

/** In number order, or by name where wards have no numbers. */
export function readWards(
  features: readonly DatedFeature[],
  city: CityBounds,
  localities: readonly Locality[],
  profile: CityProfile
): Ward[] {
  const wards = findDivisions(features, city, profile).sort(
    (a, b) => (a.number ?? Infinity) - (b.number ?? Infinity) || a.name.localeCompare(b.name, 'en')
  );
  const neighbours = findNeighbours(wards.map((ward) => ward.polygon));
  const subtitles = wardSubtitles(wards, localities, features, profile.languages);
  return wards.map((ward, i) => ({
    ...ward,
    localities: subtitles[i],
    neighbourIds: neighbours[i].map((other) => wards[other].id),
  }));
}

/** Wards of this city whose outline has a gap, so that their places are left unassigned. */
export function findOpenWards(
  features: readonly DatedFeature[],
  city: CityBounds,
  wards: readonly Ward[],
  profile: CityProfile
): string[] {
  // An extract also cuts through former wards, whose land others now hold, and through the next
  // town's, which run along the city's outline.
  const findWard = createWardFinder(wards);
  const cityOutline = new Set(pointsOf(city.polygon).map(String));
  return features
    .filter(({ id, tags }) => isWard(tags, profile) && id.startsWith('relation/'))
    .filter(({ shapes }) => shapes[0].type === 'LineString' && !findWard(centroidOf(shapes)))
    .filter(({ shapes }) => {
      const own = shapes.flatMap(pointsOf).filter((point) => !cityOutline.has(String(point)));
      return own.filter((point) => inPolygon(point, city.polygon)).length > own.length / 2;
    })
    .map(({ id, tags }) => `${readNames(tags, profile.languages).name} (${id})`);
}

import type { MultiPolygon } from 'geojson';
import polylabel from 'polylabel';

import { toAsciiDigits } from '@modules/city/digits';
import { inPolygon } from '@modules/city/geometry';
import type { CityBounds, Locality, LonLat, Tags, Ward } from '@modules/city/model';
import { readNames } from '@modules/city/names';
import type { CityProfile } from '@modules/city/profile';

import { pointsOf, roundPoint } from '../sources/shapes';
import { isBoundary, type SourceFeature } from '../sources/source';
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
  const poles = coordinates.map((rings) => polylabel(rings, LABEL_PRECISION_DEG));
  return roundPoint(poles.reduce((best, pole) => (pole.distance > best.distance ? pole : best)));
}

/** The boundaries that close and lie inside the city. Its neighbours' wards do not. */
function divisionsIn(
  boundaries: readonly SourceFeature[],
  city: CityBounds,
  profile: CityProfile
): Division[] {
  return boundaries.flatMap(({ id, tags, shapes: [polygon] }) => {
    if (polygon?.type !== 'MultiPolygon') return [];
    const labelPoint = labelPointOf(polygon);
    if (!inPolygon(labelPoint, city.polygon)) return [];
    const names = readNames(tags, profile.languages);
    const number = readNumber(tags, names.name);
    // A closed way with neither is only the outline of a relation, tagged like it.
    return names.name || number !== null ? { id, ...names, number, polygon, labelPoint } : [];
  });
}

function describeLevels(
  features: readonly SourceFeature[],
  city: CityBounds,
  profile: CityProfile
): string {
  const boundaries = features.filter(
    ({ id, tags }) => isBoundary(tags) && id !== profile.boundaryId
  );
  const levels = [...new Set(boundaries.map(({ tags }) => Number(tags.admin_level) || 0))];
  const lines = levels
    .sort((a, b) => a - b)
    .flatMap((level) => {
      const atLevel = boundaries.filter(({ tags }) => Number(tags.admin_level) === level);
      const names = divisionsIn(atLevel, city, profile).map((division) => division.name);
      const examples = names.slice(0, 3).join(', ');
      return names.length > 0
        ? `  admin_level ${level}: ${countOf(names.length, 'area')}, such as ${examples}`
        : [];
    });
  return lines.length > 0
    ? ['Candidates for wardAdminLevel in profile.json:', ...lines].join('\n')
    : 'They hold no boundaries inside the city at any level. Add a file that has its wards.';
}

/** In number order, or by name where wards have no numbers. */
export function readWards(
  features: readonly SourceFeature[],
  city: CityBounds,
  localities: readonly Locality[],
  profile: CityProfile
): Ward[] {
  const boundaries = features.filter(({ tags }) => isWard(tags, profile));
  const found = divisionsIn(boundaries, city, profile);
  if (found.length === 0) {
    const fault = `The sources hold no wards at admin_level ${profile.wardAdminLevel} inside the city.`;
    throw new Error(`${fault}\n${describeLevels(features, city, profile)}`);
  }

  const wards = found.sort(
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
  features: readonly SourceFeature[],
  city: CityBounds,
  profile: CityProfile
): string[] {
  const cityOutline = new Set(pointsOf(city.polygon).map(String));
  return features
    .filter(({ id, tags }) => isWard(tags, profile) && id.startsWith('relation/'))
    .filter(({ shapes }) => shapes[0].type === 'LineString')
    .filter(({ shapes }) => {
      // A neighbour's ward, cut off by the extract's edge, runs along the city's own outline.
      const own = shapes.flatMap(pointsOf).filter((point) => !cityOutline.has(String(point)));
      return own.filter((point) => inPolygon(point, city.polygon)).length > own.length / 2;
    })
    .map(({ id, tags }) => `${readNames(tags, profile.languages).name} (${id})`);
}

import { bboxOf } from '@modules/city/geometry';
import type { CityBounds } from '@modules/city/model';
import { readNames } from '@modules/city/names';
import type { CityProfile } from '@modules/city/profile';

import type { Source, Tagged } from '../sources/source';
import { shortList } from './wording';

const MAX_CANDIDATES = 25;

/** A country has thousands, so those named like the city come first, then the largest. */
function describeCandidates(candidates: readonly Tagged[], profile: CityProfile): string[] {
  const cityName = profile.name.en.toLowerCase();
  const rows = candidates.map(({ id, tags }) => {
    const { name } = readNames(tags, profile.languages);
    const level = Number(tags.admin_level) || Infinity;
    const line = `${id}  admin_level ${tags.admin_level ?? '?'}  ${name}`;
    return { line, level, isLike: name.toLowerCase().includes(cityName) };
  });
  rows.sort((a, b) => Number(b.isLike) - Number(a.isLike) || a.level - b.level);
  return shortList([...new Set(rows.map((row) => row.line))], MAX_CANDIDATES);
}

/** The city's outline, from the newest source that has all of it. */
export async function findBounds(
  sources: readonly Source[],
  profile: CityProfile
): Promise<CityBounds> {
  let candidates: Tagged[] = [];
  for (const source of sources.toReversed()) {
    const { polygon, candidates: found } = await source.findBoundary();
    if (polygon) return { polygon, bbox: bboxOf(polygon.coordinates.flat(2)) };
    candidates = candidates.concat(found);
  }

  const others = candidates.filter(({ id }) => id !== profile.boundaryId);
  const fault =
    others.length < candidates.length
      ? 'does not close in the sources. Use an extract that holds the whole city.'
      : 'is in none of the sources.';
  const advice =
    others.length > 0
      ? 'Candidates for boundaryId in profile.json:'
      : 'They hold no other boundary with an OSM id. Add a file that has the city and its wards.';
  throw new Error(
    [
      `The city's boundary, ${profile.boundaryId}, ${fault}`,
      advice,
      ...describeCandidates(others, profile),
    ].join('\n')
  );
}

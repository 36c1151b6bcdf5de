import { bboxOf } from '@modules/city/geometry';
import type { CityBounds } from '@modules/city/model';
import type { CityProfile } from '@modules/city/profile';

import type { Source } from '../sources/open-sources';
import type { AreaListing } from '../sources/source';
import { positionsOf } from './shapes';

const CANDIDATES_LISTED = 25;

/** Those named like the city come first, then the larger ones. */
function listCandidates(areas: readonly AreaListing[], cityName: string): string {
  const isNamesake = ({ tags }: AreaListing): number =>
    Number(`${tags.name} ${tags['name:en']}`.toLowerCase().includes(cityName.toLowerCase()));
  const lines = [...areas]
    .sort(
      (a, b) =>
        isNamesake(b) - isNamesake(a) || Number(a.tags.admin_level) - Number(b.tags.admin_level)
    )
    .map(
      ({ id, tags }) =>
        `\n  ${id}  admin_level=${tags.admin_level ?? '?'}  ${tags['name:en'] ?? tags.name ?? ''}`
    );
  const more =
    lines.length > CANDIDATES_LISTED ? `\n  and ${lines.length - CANDIDATES_LISTED} more` : '';
  return lines.slice(0, CANDIDATES_LISTED).join('') + more;
}

/** The city's boundary, from the newest source that holds all of it. */
export async function readCityBounds(
  sources: readonly Source[],
  { boundaryId, name }: CityProfile
): Promise<CityBounds> {
  for (const source of [...sources].reverse()) {
    const polygon = await source.readArea(boundaryId);
    if (polygon) return { polygon, bbox: bboxOf(positionsOf(polygon)) };
  }
  const areas = sources.flatMap((source) => source.areas);
  if (areas.some(({ id }) => id === boundaryId)) {
    throw new Error(
      `The boundary ${boundaryId} does not close in these sources. Use an extract that holds all of it.`
    );
  }
  const help =
    areas.length > 0
      ? `Set boundaryId to one of these:${listCandidates(areas, name.en)}`
      : 'They hold no boundary at all.';
  throw new Error(`The sources do not hold the boundary ${boundaryId}. ${help}`);
}

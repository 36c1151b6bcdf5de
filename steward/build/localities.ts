import { inBBox, pointOf } from '@modules/city/geometry';
import type { BBox, Locality, Tags } from '@modules/city/model';
import { readNames } from '@modules/city/names';

import { centroidOf } from '../sources/shapes';
import type { SourceFeature } from '../sources/source';

/** Values of `place`, best known first. */
const LOCALITY_RANKS = [
  'town',
  'suburb',
  'quarter',
  'village',
  'neighbourhood',
  'hamlet',
  'locality',
];

export function isLocality(tags: Tags): boolean {
  return LOCALITY_RANKS.includes(tags.place);
}

/** Best known first. */
export function readLocalities(
  features: readonly SourceFeature[],
  bbox: BBox,
  languages: readonly string[]
): Locality[] {
  return features
    .filter(({ tags }) => isLocality(tags))
    .sort((a, b) => LOCALITY_RANKS.indexOf(a.tags.place) - LOCALITY_RANKS.indexOf(b.tags.place))
    .map(({ tags, shapes }) => {
      const [lon, lat] = centroidOf(shapes);
      return { ...readNames(tags, languages), lon, lat };
    })
    .filter((locality) => locality.name && inBBox(pointOf(locality), bbox));
}

import type { StreetWay } from '@modules/city/extract';
import type { Locality, Named } from '@modules/city/model';

import type { SourceFeature } from '../sources/source';
import { namesOf } from './names';
import { centreOf } from './shapes';

/** Values of the `place` tag, the better known first. */
const LOCALITY_TYPES = [
  'town',
  'suburb',
  'quarter',
  'neighbourhood',
  'village',
  'hamlet',
  'locality',
  'square',
];
const MAIN_ROADS = ['trunk', 'primary', 'secondary', 'tertiary', 'unclassified', 'residential'];

export function isLocality(tags: SourceFeature['tags']): boolean {
  return LOCALITY_TYPES.includes(tags.place);
}

export function readLocalities(
  features: readonly SourceFeature[],
  languages: readonly string[]
): Locality[] {
  return features
    .filter(({ tags }) => isLocality(tags))
    .sort((a, b) => LOCALITY_TYPES.indexOf(a.tags.place) - LOCALITY_TYPES.indexOf(b.tags.place))
    .map(({ tags, geometry }) => {
      const [lon, lat] = centreOf(geometry);
      return { ...namesOf(tags, languages), lon, lat };
    })
    .filter(({ name }) => name !== '');
}

/** Named streets at their midpoints, the main ones first. They describe a ward with no locality. */
export function readMainStreets(
  ways: readonly StreetWay[],
  languages: readonly string[]
): Locality[] {
  return MAIN_ROADS.flatMap((highway) =>
    ways.filter(({ tags }) => tags.highway === highway && tags.name)
  ).map(({ tags, points }) => {
    const [lon, lat] = points[points.length >> 1];
    return { ...namesOf(tags, languages), lon, lat };
  });
}

export function distinctNames(things: readonly Named[]): Named[] {
  const byName = new Map<string, Named>();
  for (const { name, localName } of things) {
    if (!byName.has(name.toLowerCase())) byName.set(name.toLowerCase(), { name, localName });
  }
  return [...byName.values()];
}

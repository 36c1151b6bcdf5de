import { type Filter, OPERATORS, SERVICE_IDS, UNASSIGNED } from '@modules/city/filter/filter';
import type { StatusReader } from '@modules/city/filter/traits';
import { CATEGORY_IDS, type CityData, type Place } from '@modules/city/model';
import { oncePer } from '@modules/city/once-per';
import { namesOf, phrasesOf } from '@modules/city/search/search-index';
import { soundSpelling, wordsOf } from '@modules/city/search/spelling';
import { offers } from '@modules/city/services';
import fc from 'fast-check';

const wordsOfPlace = oncePer((place: Place) =>
  wordsOf([namesOf(place), ...phrasesOf(place.subtype)].join(' '))
);

const startsAs = (word: string, typed: string) =>
  word.startsWith(typed) ||
  (typed.length >= 4 && soundSpelling(` ${word}`).startsWith(soundSpelling(` ${typed}`)));

/** The filter's rules written as plainly as they can be, with no index. */
export function referenceMatches(
  places: readonly Place[],
  filter: Filter,
  statusOf: StatusReader
): Place[] {
  const { categories, subtypes, wardIds, services, operators } = filter;
  const typedWords = wordsOf(filter.query);
  return places.filter(
    (place) =>
      (categories.length + subtypes.length === 0 ||
        categories.includes(place.category) ||
        subtypes.includes(place.subtype)) &&
      (wardIds.length === 0 || wardIds.includes(place.wardId ?? UNASSIGNED)) &&
      (operators.length === 0 || operators.some((operator) => operator === place.operatorType)) &&
      services.every((service) => offers(place, service)) &&
      (!filter.hasPhone || place.phones.length > 0) &&
      (!filter.openNow || statusOf(place) !== 'closed') &&
      typedWords.every((typed) => wordsOfPlace(place).some((word) => startsAs(word, typed)))
  );
}

/** Filters with most groups left empty, as people's are, so that many of them match something. */
export function anyFilter({ places, wards }: CityData): fc.Arbitrary<Filter> {
  const seldom = <T>(usual: T, arbitrary: fc.Arbitrary<T>, weight = 3) =>
    fc.oneof({ arbitrary: fc.constant(usual), weight }, { arbitrary, weight: 1 });
  const someOf = <T>(ids: readonly T[], maxLength: number) =>
    fc.shuffledSubarray([...new Set(ids)], { minLength: 1, maxLength });
  const query = fc
    .tuple(fc.nat(places.length - 1), fc.integer({ min: 1, max: 12 }))
    .map(([i, length]) => wordsOfPlace(places[i]).join(' ').slice(0, length).trim());

  return fc.record({
    categories: seldom([], someOf(CATEGORY_IDS, 3), 1),
    subtypes: seldom(
      [],
      someOf(
        places.map((place) => place.subtype),
        4
      ),
      1
    ),
    wardIds: seldom([], someOf([...wards.map((ward) => ward.id), UNASSIGNED], 5), 1),
    query: seldom('', query),
    services: seldom([], someOf(SERVICE_IDS, 2)),
    hasPhone: seldom<boolean>(false, fc.constant(true)),
    openNow: seldom<boolean>(false, fc.constant(true)),
    operators: seldom([], someOf(OPERATORS, 2)),
  });
}

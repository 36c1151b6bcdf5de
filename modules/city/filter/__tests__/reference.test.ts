import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { HAS_POKHARA, testCity } from '../../../../test/cities';
import { anyFilter, referenceMatches } from '../../../../test/reference-filter';
import { CATEGORY_IDS } from '../../model';
import { createOpenStatusReader } from '../../open-status';
import { type Choice, narrowTo, withoutChoice } from '../choices';
import { type Filter, NO_FILTER, OPERATORS, SERVICE_IDS } from '../filter';
import { findMatches } from '../matches';
import { countOptions } from '../option-counts';
import { placeIndexOf } from '../place-index';
import { findLoosening, findNearbyWards } from '../ways-out';

const CITIES = HAS_POKHARA ? (['practice-town', 'pokhara'] as const) : (['practice-town'] as const);
const EVENING = new Date('2026-03-03T13:30:00Z');

describe.each(CITIES)('beside a plain reference filter, on %s', async (name) => {
  const { city } = await testCity(name);
  const index = placeIndexOf(city);
  const statusOf = createOpenStatusReader(city.profile.timeZone, EVENING);
  const expected = (filter: Filter, places = city.places) =>
    referenceMatches(places, filter, statusOf);
  const forFilters = (numRuns: number, check: (filter: Filter) => void) =>
    fc.assert(fc.property(anyFilter(city), check), { seed: 3, numRuns });

  test('the matches and the live count agree', () =>
    forFilters(200, (filter) => {
      const ids = expected(filter).map((place) => place.id);
      expect(Array.from(findMatches(index, filter, statusOf), (i) => city.places[i].id)).toEqual(
        ids
      );
      expect(countOptions(index, filter, statusOf).total).toBe(ids.length);
    }));

  test('each option counts its places under the choices of the other groups', () =>
    forFilters(50, (filter) => {
      const counts = countOptions(index, filter, statusOf);
      const check = (ownGroup: Partial<Filter>, options: Choice[]) => {
        const underOthers = expected({ ...filter, ...ownGroup });
        const alone = ({ group, id }: Choice) => ({ ...NO_FILTER, [group]: id ? [id] : true });
        expect(options.map(counts.of)).toEqual(
          options.map((option) => expected(alone(option), underOthers).length)
        );
      };
      check({ categories: [], subtypes: [] }, [
        ...CATEGORY_IDS.map((id): Choice => ({ group: 'categories', id })),
        ...index.kindIds.map((id): Choice => ({ group: 'subtypes', id })),
      ]);
      check(
        { wardIds: [] },
        index.wardIds.map((id) => ({ group: 'wardIds', id }))
      );
      check(
        { operators: [] },
        OPERATORS.map((id) => ({ group: 'operators', id }))
      );
      check(
        {},
        SERVICE_IDS.map((id) => ({ group: 'services', id }))
      );
      check({}, [{ group: 'hasPhone' }, { group: 'openNow' }]);
    }));

  test('the services on offer are those that exist among the chosen kinds', () =>
    forFilters(30, (filter) => {
      const kinds = { ...NO_FILTER, categories: filter.categories, subtypes: filter.subtypes };
      expect(countOptions(index, filter, statusOf).serviceIds).toEqual(
        SERVICE_IDS.filter((id) => expected({ ...kinds, services: [id] }).length > 0)
      );
    }));

  test('narrowing to a bar keeps exactly the places of that bar', () =>
    forFilters(60, (filter) => {
      const matches = expected(filter);
      fc.pre(matches.length > 0);
      const [{ category, subtype }] = matches;
      expect(expected(narrowTo(index, filter, { group: 'categories', id: category }))).toHaveLength(
        matches.filter((place) => place.category === category).length
      );
      expect(expected(narrowTo(index, filter, { group: 'subtypes', id: subtype }))).toHaveLength(
        matches.filter((place) => place.subtype === subtype).length
      );
    }));

  test('every empty result has a way out, which gives as many places as it says', () =>
    forFilters(60, (filter) => {
      fc.pre(expected(filter).length === 0);
      const { dropped, count } = findLoosening(index, filter, statusOf)!;
      expect(count).toBeGreaterThan(0);
      expect(expected(dropped.reduce(withoutChoice, filter))).toHaveLength(count);

      const nearby = findNearbyWards(index, filter, statusOf);
      for (const { ward, count } of nearby)
        expect(expected({ ...filter, wardIds: [ward.id] })).toHaveLength(count);
      const distances = nearby.map(({ distanceM }) => distanceM);
      expect(distances).toEqual([...distances].sort((a, b) => a - b));
    }));
});

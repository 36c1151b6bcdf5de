import { expect, test } from 'vitest';

import { testCity } from '../../../../test/cities';
import { type Choice, getCheckState, toggleChoice } from '../choices';
import { NO_FILTER, UNASSIGNED } from '../filter';
import { findMatches } from '../matches';
import { kindsIn, placeIndexOf } from '../place-index';
import { pruneFilter } from '../prune';
import { findLoosening } from '../ways-out';

const { city } = await testCity('practice-town');
const index = placeIndexOf(city);
const health: Choice = { group: 'categories', id: 'health' };
const hospital: Choice = { group: 'subtypes', id: 'hospital' };
const after = (...taps: Choice[]) =>
  taps.reduce((filter, choice) => toggleChoice(index, filter, choice), NO_FILTER);

test('unticking one kind of a whole category keeps the others', () => {
  expect(after(health, hospital)).toMatchObject({
    categories: [],
    subtypes: kindsIn(index, 'health').filter((id) => id !== 'hospital'),
  });
});

test('a kind is checked when its category is', () => {
  expect(getCheckState(index, after(health), hospital)).toBe(true);
});

test('a category is mixed when only some of its kinds are checked', () => {
  expect(getCheckState(index, after(hospital), health)).toBe('mixed');
});

test('the last kind, or the box of a partly ticked category, ticks the whole category', () => {
  expect(after(health, hospital, hospital)).toEqual(after(health));
  expect(after(hospital, health)).toEqual(after(health));
  expect(after(hospital, health, health)).toEqual(NO_FILTER);
});

test('a saved filter loses only the ward and the kind that a new dataset lacks', () => {
  const [gone, ...wards] = city.wards;
  const places = city.places.filter((place) => place.subtype !== 'clinic');
  const saved = {
    ...NO_FILTER,
    subtypes: ['hospital', 'clinic'],
    wardIds: [gone.id, wards[0].id, UNASSIGNED],
    services: ['icu'],
  };
  expect(pruneFilter(placeIndexOf({ places, wards }), saved)).toEqual({
    ...saved,
    subtypes: ['hospital'],
    wardIds: [wards[0].id, UNASSIGNED],
  });
});

test('a damaged saved filter reads as no filter', () => {
  expect(pruneFilter(index, null)).toEqual(NO_FILTER);
  expect(pruneFilter(index, { subtypes: 'hospital', query: 7, openNow: 'no' })).toEqual(NO_FILTER);
});

test('a kind that only a newer dataset knows is found through its category', () => {
  const places = [{ ...city.places[0], category: 'health' as const, subtype: 'hospice' }];
  const newer = placeIndexOf({ places, wards: city.wards });
  expect(findMatches(newer, after(health), () => 'unknown')).toHaveLength(1);
});

test('the choice to drop is the one in the way, and not the kind that was asked for', () => {
  const icu: Choice = { group: 'services', id: 'icu' };
  const filter = after({ group: 'subtypes', id: 'pharmacy' }, icu, { group: 'hasPhone' });
  expect(findLoosening(index, filter, () => 'unknown')?.dropped).toEqual([icu]);
});

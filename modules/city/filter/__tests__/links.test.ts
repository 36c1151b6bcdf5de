import fc from 'fast-check';
import { expect, test } from 'vitest';

import { testCity } from '../../../../test/cities';
import { anyFilter } from '../../../../test/reference-filter';
import { MAX_QUERY_CHARS, NO_FILTER } from '../filter';
import { LINK_PARAMS, readFilterLink, writeFilterLink } from '../links';
import { placeIndexOf } from '../place-index';
import { pruneFilter } from '../prune';

const { city } = await testCity('practice-town');
const index = placeIndexOf(city);
const read = (link: string, within = index) =>
  readFilterLink(within, Object.fromEntries(new URLSearchParams(link)));
const filter = {
  ...NO_FILTER,
  subtypes: ['hospital', 'clinic'],
  wardIds: [8, 9].map((number) => city.wards.find((ward) => ward.number === number)!.id),
};

test('a link names kinds by id and wards by number', () => {
  expect(writeFilterLink(index, filter)).toBe('subtypes=hospital,clinic&wards=8,9');
});

test.each([
  'subtypes=hospital,clinic&wards=8,9',
  'subtypes=Clinic,+HOSPITAL,&wards=09;8;8&utm_source=chat',
  'subtypes=hospital%2Cclinic&wards=८,९',
])('reads %s', (link) => {
  expect(read(link)).toEqual({ filter, unknown: [] });
});

test('what the city lacks is left out and named', () => {
  expect(read('subtypes=hospital,clinic,zoo&wards=8,9,99')).toEqual({
    filter,
    unknown: ['zoo', '99'],
  });
});

test('a link about something else is no filter', () => {
  expect(read('id=node/1&wards=')).toBeNull();
});

test('wards with no number go by name, or by id where two share one', () => {
  const wards = ['Sainte-Dévote', 'La Colle', 'La Colle'].map((name, i) => ({
    ...city.wards[i],
    name,
    number: null,
  }));
  const named = placeIndexOf({ places: city.places, wards });
  const two = { ...NO_FILTER, wardIds: [wards[0].id, wards[2].id] };
  const link = writeFilterLink(named, two);
  expect(decodeURIComponent(link)).toBe(`wards=sainte-devote,${wards[2].id}`);
  expect(read(link, named)?.filter).toEqual(two);
});

test('any filter comes back from its link', () => {
  const anyQuery = fc.string({ unit: 'grapheme' }).map((text) => `a&b=${text}#`);
  fc.assert(
    fc.property(anyFilter(city), anyQuery, (some, query) => {
      const sent = pruneFilter(index, { ...some, query });
      expect(read(writeFilterLink(index, sent))).toEqual({ filter: sent, unknown: [] });
    }),
    { seed: 3 }
  );
});

test('junk gives only choices that the city has', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('__proto__', 'constructor', '8,,', '-1', '%', '\ud800', '8'.repeat(100_000))
  );
  const params = fc.dictionary(
    fc.constantFrom(...LINK_PARAMS),
    fc.oneof(text, fc.array(text, { maxLength: 2 }))
  );
  fc.assert(
    fc.property(params, (junk) => {
      const result = readFilterLink(index, junk)?.filter ?? NO_FILTER;
      expect(pruneFilter(index, result)).toEqual(result);
      expect(result.query.length).toBeLessThanOrEqual(MAX_QUERY_CHARS);
    }),
    { seed: 3 }
  );
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { HAS_POKHARA, testCity } from '../../../../test/cities';
import { type Filter, NO_FILTER } from '../../filter/filter';
import { type PlaceIndex, placeIndexOf } from '../../filter/place-index';
import { kindOf } from '../../kind-of';
import { searchKinds, searchWards } from '../search-options';
import { searchPlaces } from '../search-places';

function search(index: PlaceIndex, query: string, rest: Partial<Filter> = {}) {
  const results = searchPlaces(index, { ...NO_FILTER, ...rest, query }, () => 'unknown');
  const placesAt = (indices: readonly number[]) => indices.map((i) => index.places[i]);
  return { ...results, shown: placesAt(results.shown), hidden: placesAt(results.hidden) };
}

describe('on a few names', async () => {
  const { city } = await testCity('practice-town');
  const places = Object.entries({
    "Hôtel de l'Hermitage": 'hotel',
    'Église du Sacré-Cœur': 'church',
    'Hospital Road Chemist': 'pharmacy',
    'Fewa Care': 'hospital',
    'School Lane Clinic': 'clinic',
    'Fewa Academy': 'school',
    '100% <b>Momo</b>': 'restaurant',
  }).map(([name, subtype]) => ({
    ...city.places[0],
    name,
    subtype,
    category: kindOf(subtype).category,
    localName: null,
    otherNames: [],
  }));
  const index = placeIndexOf({ places, wards: [] });

  test.each([
    ['EGLISE sacre coeur', ['Église du Sacré-Cœur']],
    ['hérmit', ["Hôtel de l'Hermitage"]],
    ['l’hermitage', ["Hôtel de l'Hermitage"]],
    ['hospital', ['Fewa Care', 'Hospital Road Chemist']],
    ['pharmacies', ['Hospital Road Chemist']],
    ['school', ['Fewa Academy', 'School Lane Clinic']],
    ['phewa', ['Fewa Care', 'Fewa Academy']],
    ['ewa', []],
    ['momo', ['100% <b>Momo</b>']],
    ['%', ['100% <b>Momo</b>']],
    ['<b>', ['100% <b>Momo</b>']],
    ["'", ["Hôtel de l'Hermitage"]],
    ['_', []],
    ['.*', []],
  ])('%s finds %j', (query, names) => {
    const { shown, nearQuery } = search(index, query);
    expect(shown.map((place) => place.name)).toEqual(names);
    expect(nearQuery).toBeNull();
  });

  test('matches that the filter hides are kept apart', () => {
    expect(search(index, 'fewa', { categories: ['education'] })).toMatchObject({
      shown: [{ name: 'Fewa Academy' }],
      hidden: [{ name: 'Fewa Care' }],
    });
  });

  test.each([
    ['fewa acadmey', 'fewa academy'],
    ['hospitl', 'hospital'],
    ['hermat', 'hermitage'],
    ['hzzzzzz', null],
  ])('the near match for %s is %s', (query, nearQuery) => {
    expect(search(index, query).nearQuery).toBe(nearQuery);
  });

  test('a place is found by its own name, whatever that holds', () => {
    const anyName = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(anyName, fc.constantFrom(' ', '\n', '\u2003'), (text, space) => {
        const name = `${text}${space}x`;
        const pair = placeIndexOf({ places: [{ ...places[0], name }, places[3]], wards: [] });
        expect(search(pair, name).shown).toEqual([pair.places[0]]);
      }),
      { seed: 3 }
    );
  });

  test('kinds are found by their words in either language', () => {
    expect(searchKinds(placeIndexOf(city), 'chemist')).toEqual(['pharmacy']);
    expect(searchKinds(placeIndexOf(city), 'दमकल')).toEqual(['fire_station']);
  });

  test.each(['6', '६', 'Ward no. 6', 'वडा नं ६'])('%s finds ward 6', (query) => {
    expect(searchWards(city.wards, query, 'Unassigned')).toMatchObject([{ ward: { number: 6 } }]);
  });
});

const pokhara = HAS_POKHARA ? placeIndexOf((await testCity('pokhara')).city) : null;

describe.skipIf(!pokhara)('on Pokhara', () => {
  const found = (query: string) => search(pokhara!, query).shown;

  test.each(['hospital', 'अस्पताल', 'हस्पिटल'])('%s lists every hospital first', (query) => {
    const hospitals = pokhara!.places.filter((place) => place.subtype === 'hospital');
    expect(new Set(found(query).slice(0, hospitals.length))).toEqual(new Set(hospitals));
  });

  test('critical kinds rank first', () => {
    const names = found('gandaki')
      .slice(0, 3)
      .map((place) => place.name);
    expect(names).toContainEqual(expect.stringContaining('Gandaki Medical College'));
  });

  test('other names, local names and other spellings are found', () => {
    expect(found('manipal teaching')[0].id).toBe('way/204127848');
    expect(found('गण्डकी').map((place) => place.id)).toContain('way/239083427');
    expect(found('phewa city')[0].name).toContain('Fewa City Hospital');
  });

  test('a slip is offered as a near match', () => {
    const { shown, nearQuery } = search(pokhara!, 'hospitl');
    expect([nearQuery, shown[0].subtype]).toEqual(['hospital', 'hospital']);
  });

  test.each(['%', '_', "'", '<b>'])('%s is plain text', (query) => {
    const holdingIt = pokhara!.places.filter((place) =>
      [place.name, place.localName, ...place.otherNames].some((name) => name?.includes(query))
    );
    expect(new Set(found(query))).toEqual(new Set(holdingIt));
  });

  test('Baidam is in ward 6', () => {
    const wards = searchWards(pokhara!.wards, 'baidam', 'Unassigned');
    expect(wards.find(({ ward }) => ward?.number === 6)?.localities[0].name).toContain('Baidam');
  });
});

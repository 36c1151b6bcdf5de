import { expect, test } from 'vitest';

import {
  at,
  boundary,
  box,
  buildWith,
  createHamlet,
  FEATURES,
  geojson,
  pbf,
  point,
  polygon,
} from './hamlet';

const [CITY] = FEATURES;
const PLACES = FEATURES.slice(3);
const ward = (id, corners, name, tags = {}) =>
  polygon(`relation/${id}`, [box(...corners)], { ...boundary(9, name), ...tags });
const buildWards = (...wards) =>
  createHamlet().build({ 'a.geojson': geojson([CITY, ...wards, ...PLACES]) });

test("a ward's number is its tag, else the last number in its name", async () => {
  const { city } = await buildWards(
    ward(2, [0, 0, 5, 10], 'Sector 4 Ward 12'),
    ward(3, [5, 0, 10, 10], 'Ward 2', { ward: '7' }),
    ward(4, [10, 0, 15, 10], 'वडा नं ३', { ref: 'NP-33' }),
    ward(5, [15, 0, 20, 10], 'Lakeside')
  );
  expect(city.wards.map(({ number }) => number)).toEqual([3, 7, 12, null]);
});

test('wards are neighbours along a border, even one drawn twice, and not at a corner', async () => {
  const { city } = await buildWards(
    ward(2, [0, 0, 10, 5], 'Ward 1'),
    ward(3, [10.05, 1, 20, 5], 'Ward 2'),
    ward(4, [10, 5, 20, 10], 'Ward 3')
  );
  expect(city.wards.map(({ neighbourIds }) => neighbourIds)).toEqual([
    ['relation/3'],
    ['relation/2', 'relation/4'],
    ['relation/3'],
  ]);
});

test("the next town's wards are left out", async () => {
  const { city } = await buildWith(ward(8, [20, 0, 30, 10], 'Elsewhere Ward 1'));
  expect(city.wards.map(({ id }) => id)).toEqual(['relation/2', 'relation/3']);
});

test('a ward is known by its localities, best known first, or else by its streets', async () => {
  const { city } = await buildWith(
    point('node/20', at(1, 1), { place: 'hamlet', name: 'Tallo Tol' }),
    point('node/21', at(2, 8), { place: 'suburb', name: 'Baidam', 'name:ne': 'बैदाम' }),
    point('node/22', at(3, 8), { place: 'locality', name: 'baidam' })
  );
  expect(city.wards.map(({ localities }) => localities)).toEqual([
    [
      { name: 'Baidam', localName: 'बैदाम' },
      { name: 'Tallo Tol', localName: null },
    ],
    [{ name: 'Main Road', localName: null }],
  ]);
});

test('a ward with a gap is reported, and its places are unassigned', async () => {
  const extract = pbf([CITY, ward(3, [10, 1, 19, 9], 'Ward 2'), ...FEATURES.slice(2)], ({ ways }) =>
    ways[1].nodeIds.pop()
  );
  const { result, place } = await createHamlet().build({ 'a.osm.pbf': extract });
  expect(place('node/1').wardId).toBeNull();
  expect(result.problems[0].lines).toEqual([
    expect.stringContaining('Ward 2 (relation/3) has a gap'),
  ]);
});

const SOURCES = [
  ['a.osm.pbf', pbf(FEATURES)],
  ['a.geojson', geojson(FEATURES)],
];

test.each(SOURCES)('a wrong boundary id lists the candidates in %s', async (name, content) => {
  await expect(
    createHamlet({ boundaryId: 'relation/404' }).build({ [name]: content })
  ).rejects.toThrow(
    /relation\/404, is in none.*\n.*\n {2}relation\/1 {2}admin_level 7 {2}Hamlet\n/
  );
});

test.each(SOURCES)('a wrong ward level lists the levels in %s', async (name, content) => {
  await expect(createHamlet({ wardAdminLevel: 10 }).build({ [name]: content })).rejects.toThrow(
    /no wards at admin_level 10.*admin_level 9: 2 areas, such as Hamlet Ward/s
  );
});

test("the city's own level is a wrong ward level", async () => {
  await expect(createHamlet({ wardAdminLevel: 7 }).build()).rejects.toThrow(
    'admin_level 9: 2 areas'
  );
});

test("an extract that lacks part of the city's outline is refused", async () => {
  const extract = pbf(FEATURES, ({ nodes }) => nodes.shift());
  await expect(createHamlet().build({ 'a.osm.pbf': extract })).rejects.toThrow('does not close');
});

test('a town with no divisions is its own one ward', async () => {
  const files = { 'a.geojson': geojson([CITY, ...PLACES]) };
  const { place } = await createHamlet({ wardAdminLevel: 7 }).build(files);
  expect(place('node/1').wardId).toBe('relation/1');
});

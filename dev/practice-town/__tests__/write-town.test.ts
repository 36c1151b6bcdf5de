import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Flatbush from 'flatbush';
import { parsePhoneNumberWithError } from 'libphonenumber-js/max';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { haversineM, inPolygon, pointOf } from '@modules/city/geometry';

import { ACROSS_RIVER, SPARE_PHONE, TOWN_CENTRE } from '../landmarks';
import { writePracticeTown } from '../write-town';
import { readElements } from './read-elements';

const RESERVED_FOR_FICTION = /^\+612(5550|7010)\d{4}$/;

let root;
let town;

async function writeAndRead(name, options) {
  await writePracticeTown(join(root, name), options);
  const file = join(root, name, 'sources/practice-town.osm.pbf');
  const { elements } = await readElements(file);
  const nodes = elements.filter(({ type }) => type === 'node');
  const points = new Map(nodes.map((node) => [node.id, pointOf(node)]));
  return {
    bytes: await readFile(file),
    profile: JSON.parse(await readFile(join(root, name, 'profile.json'), 'utf8')),
    places: nodes.filter(({ tags }) => tags && !tags.place),
    tagged: (key) => elements.filter(({ tags }) => tags?.[key]),
    pointsOf: (way) => way.refs.map((id) => points.get(id)),
  };
}

function countNetworks(ways) {
  const parents = new Map();
  const rootOf = (id) => {
    while (parents.has(id)) id = parents.get(id);
    return id;
  };
  for (const { refs } of ways) {
    const first = rootOf(refs[0]);
    for (const id of refs) if (rootOf(id) !== first) parents.set(rootOf(id), first);
  }
  return new Set(ways.map(({ refs }) => rootOf(refs[0]))).size;
}

beforeAll(async () => {
  root = await mkdtemp(join(tmpdir(), 'najik-town-'));
  town = await writeAndRead('town');
});
afterAll(() => rm(root, { recursive: true }));

test('a second run writes the same bytes', async () => {
  expect((await writeAndRead('again')).bytes.equals(town.bytes)).toBe(true);
});

test('every phone number is valid and reserved for fiction', () => {
  const { country, areaCode, emergencyLines } = town.profile;
  const ofPlaces = ['phone', 'contact:phone']
    .flatMap((key) => town.tagged(key).flatMap(({ tags }) => tags[key].split(/[;,] ?/)))
    .map((typed) => (/^[+0]/.test(typed) ? typed : `0${areaCode}${typed}`));
  const phones = [...ofPlaces, ...emergencyLines.map(({ number }) => number), SPARE_PHONE].map(
    (typed) => parsePhoneNumberWithError(typed, country)
  );

  expect(phones.length).toBeGreaterThan(900);
  expect(phones.filter((phone) => !phone.isValid())).toEqual([]);
  expect(phones.filter(({ number }) => !RESERVED_FOR_FICTION.test(number))).toEqual([]);
  expect(phones.filter(({ number }) => number === SPARE_PHONE)).toHaveLength(1);
});

test('every website is on a reserved domain', () => {
  const domains = town
    .tagged('website')
    .map(({ tags }) => tags.website.split('.').slice(-2).join('.'));
  expect(new Set(domains)).toEqual(new Set(['example.org']));
});

test('places stand beside a street, and the landmarks on one', () => {
  const streetPoints = town.tagged('highway').flatMap(town.pointsOf);
  const index = new Flatbush(streetPoints.length);
  for (const point of streetPoints) index.add(...point);
  index.finish();
  const gapM = (point) => haversineM(point, streetPoints[index.neighbors(...point, 1)[0]]);

  expect(Math.max(...town.places.map(pointOf).map(gapM))).toBeLessThan(45);
  expect([TOWN_CENTRE, ACROSS_RIVER].map(gapM)).toEqual([expect.closeTo(0), expect.closeTo(0)]);
});

test('nothing but bridges stands in the water', () => {
  const rings = town.tagged('water').map((way) => [town.pointsOf(way)]);
  const isWet = (point) => inPolygon(point, { type: 'MultiPolygon', coordinates: rings });
  const crossings = town.tagged('highway').filter((way) => town.pointsOf(way).some(isWet));

  expect(town.places.map(pointOf).filter(isWet)).toEqual([]);
  expect(crossings.map(({ tags }) => [tags.highway, tags.bridge])).toEqual([
    ['trunk', 'yes'],
    ['primary', 'yes'],
    ['secondary', 'yes'],
    ['footway', 'yes'],
  ]);
});

test('the streets are one network, with one-ways, roundabouts and a turn restriction', () => {
  const streets = town.tagged('highway');
  const [from, via, to] = town.tagged('restriction')[0].members;
  const endingAtVia = streets.filter(({ refs }) => [refs[0], refs.at(-1)].includes(via.ref));

  expect(countNetworks(streets)).toBe(1);
  expect(town.tagged('oneway').length).toBeGreaterThan(2);
  expect(town.tagged('junction')).toHaveLength(2);
  expect(endingAtVia.filter(({ id }) => id === from.ref || id === to.ref)).toHaveLength(2);
});

test('a larger scale adds valleys whose roads meet', async () => {
  const city = await writeAndRead('city', { scale: 2 });

  expect(city.places.length / town.places.length).toBeCloseTo(2, 1);
  expect(city.tagged('ward')).toHaveLength(30);
  expect(countNetworks(city.tagged('highway'))).toBe(1);
});

test.each([0, 1.5, NaN])('a scale of %d is refused', async (scale) => {
  await expect(writePracticeTown(root, { scale })).rejects.toThrow('a whole number from 1 up');
});

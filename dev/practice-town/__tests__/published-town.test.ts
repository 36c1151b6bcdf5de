import { beforeAll, expect, test } from 'vitest';

import { haversineM, inBBox, inPolygon, pointOf } from '@modules/city/geometry';
import { KINDS } from '@modules/city/kinds';
import { isEmergencyRoom, SERVICES } from '@modules/city/services';
import { createSavedStreets } from '@modules/routing/saved-streets';

import { testCity } from '../../../test/cities';
import { Chance } from '../chance';
import { ACROSS_RIVER, MAIN_HOSPITAL, OUTSIDE_TOWN, TOWN_CENTRE } from '../landmarks';

let city;
let streets;

beforeAll(async () => {
  const town = await testCity('practice-town');
  city = town.city;
  streets = createSavedStreets(town.streetGraph, city.places);
});

const count = (matches) => city.places.filter(matches).length;

test('it has about 1,500 places, of every kind and with every service', () => {
  const idsOf = (rows) => new Set(rows.map(({ id }) => id));

  expect(Math.abs(city.places.length - 1500)).toBeLessThan(50);
  expect(new Set(city.places.map(({ subtype }) => subtype))).toEqual(idsOf(KINDS));
  expect(new Set(city.places.flatMap(({ services }) => services))).toEqual(idsOf(SERVICES));
});

test('it has the gaps of real data, but no unreadable phone', () => {
  const spots = new Set(city.places.map((place) => pointOf(place).join()));
  const hospitals = city.places.filter(({ subtype }) => subtype === 'hospital');

  expect(count(({ name }) => name === '')).toBeGreaterThan(10);
  expect(count(({ openingHours }) => openingHours === null)).toBeGreaterThan(100);
  expect(count(({ wardId }) => wardId === null)).toBe(6);
  expect(city.places.length - spots.size).toBeGreaterThan(10);
  expect(new Set(hospitals.map(({ wardId }) => wardId)).size).toBeLessThan(15);
  expect(city.places.flatMap(({ unreadablePhones }) => unreadablePhones)).toEqual([]);
});

test('twenty wards, each with its own office, tile the town', () => {
  const chance = new Chance(1);
  const [west, south, east, north] = city.bounds.bbox;
  for (let i = 0; i < 3000; i++) {
    const point = [chance.range(west, east), chance.range(south, north)];
    const holders = city.wards.filter(({ polygon }) => inPolygon(point, polygon));
    expect(holders).toHaveLength(inPolygon(point, city.bounds.polygon) ? 1 : 0);
  }

  expect(city.wards).toHaveLength(20);
  for (const { id, number } of city.wards) {
    expect(city.places.find(({ name }) => name === `Ward ${number} Office`).wardId).toBe(id);
  }
});

test('the main hospital and the points in and out of town are as the landmarks say', () => {
  const { id, name, localName, phone, point } = MAIN_HOSPITAL;
  const hospital = city.places.find((place) => place.id === id);

  expect(hospital).toMatchObject({ name, localName, phones: [phone], emergency: true });
  expect(Object.keys(hospital).filter((field) => hospital[field] === null)).toEqual([]);
  expect(haversineM(pointOf(hospital), point)).toBeLessThan(0.1);
  expect(inPolygon(TOWN_CENTRE, city.bounds.polygon)).toBe(true);
  expect(inBBox(OUTSIDE_TOWN, city.bounds.bbox)).toBe(false);
});

test('across the river, the nearest emergency room by road is not the nearest by air', () => {
  const rooms = city.places.filter(isEmergencyRoom);
  const targets = rooms.map(pointOf);
  const byRoad = (from, travel) =>
    rooms[streets.nearest({ from, targets, travel, limit: 1 })[0].index];
  const airM = targets.map((target) => haversineM(ACROSS_RIVER, target));

  expect(rooms[airM.indexOf(Math.min(...airM))].id).toBe(MAIN_HOSPITAL.id);
  for (const travel of ['drive', 'walk']) {
    expect(byRoad(ACROSS_RIVER, travel).name).toBe('Paribazaar Teaching Hospital');
    expect(byRoad(TOWN_CENTRE, travel).id).toBe(MAIN_HOSPITAL.id);
  }
});

test('a car can reach every place from the centre', () => {
  const targets = city.places.map(pointOf);
  const reached = streets.nearest({
    from: TOWN_CENTRE,
    targets,
    travel: 'drive',
    limit: targets.length,
  });
  expect(reached).toHaveLength(targets.length);
});

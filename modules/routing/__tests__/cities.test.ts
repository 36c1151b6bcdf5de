import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import { ACROSS_RIVER, MAIN_HOSPITAL, TOWN_CENTRE } from '../../../dev/practice-town/landmarks';
import { HAS_POKHARA, SHARED_DIR, testCity } from '../../../test/cities';
import { haversineM, pointOf } from '../../city/geometry';
import { isEmergencyRoom } from '../../city/services';
import { createSavedStreets } from '../saved-streets';

async function openCity(name) {
  const { city, streetGraph } = await testCity(name);
  const streets = createSavedStreets(streetGraph, city.places);
  const rooms = city.places.filter(isEmergencyRoom);
  const roomsFrom = (from) =>
    streets
      .nearest({ from, targets: rooms.map(pointOf), travel: 'drive', limit: rooms.length })
      .map((reached) => ({ ...reached, name: rooms[reached.index].name }));
  return { streets, streetGraph, roomsFrom, points: city.places.map(pointOf) };
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

describe.each(HAS_POKHARA ? ['practice-town', 'pokhara'] : ['practice-town'])('in %s', (name) => {
  let streets, points;
  beforeAll(async () => void ({ streets, points } = await openCity(name)));

  it.each(['drive', 'walk'])(
    'the line and the steps of a %s add up to its length',
    async (travel) => {
      for (let i = 0; i < 100; i++) {
        const [from, to] = [points[i * 13], points[points.length - 1 - i * 7]];
        const { distanceM, durationS, geometry, steps } = await streets.route({ from, to, travel });
        const line = geometry.coordinates;
        const lineM = sum(line.slice(1).map((point, before) => haversineM(line[before], point)));
        expect(Math.abs(lineM - distanceM)).toBeLessThan(3 + distanceM * 0.005);
        for (const [key, total] of Object.entries({ distanceM, durationS })) {
          expect(Math.abs(sum(steps.map((step) => step[key])) - total)).toBeLessThan(steps.length);
        }
        expect(streets.nearest({ from, targets: [to], travel, limit: 1 })).toEqual([
          { index: 0, distanceM, durationS },
        ]);
      }
    }
  );

  it('the first few of all places are those of the whole ranking', () => {
    for (let i = 0; i < 10; i++) {
      const times = (limit) =>
        streets
          .nearest({ from: points[i * 131], targets: points.slice(0, 600), travel: 'drive', limit })
          .map((reached) => reached.durationS);
      expect(times(10)).toEqual(times(600).slice(0, 10));
    }
  });
});

it('the practice town’s river decides which emergency room is nearest', async () => {
  const { roomsFrom } = await openCity('practice-town');
  expect(roomsFrom(TOWN_CENTRE)[0].name).toBe(MAIN_HOSPITAL.name);
  expect(roomsFrom(ACROSS_RIVER)[0].name).not.toBe(MAIN_HOSPITAL.name);
});

describe.skipIf(!HAS_POKHARA)('Pokhara', () => {
  let pokhara;
  beforeAll(async () => void (pokhara = await openCity('pokhara')));

  it('fits in 3 MB', () => expect(pokhara.streetGraph.length).toBeLessThan(3e6));

  it.each([
    ['drive', 0.15, 0.9],
    ['walk', 0.05, 0.95],
  ])('a %s is within %f of Valhalla’s length on %f of trips', async (travel, margin, share) => {
    const { trips } = JSON.parse(readFileSync(join(SHARED_DIR, 'reference/trips.json'), 'utf8'));
    let close = 0;
    for (const trip of trips) {
      const { distanceM } = await pokhara.streets.route({ ...trip, travel });
      const expectedM = trip[`${travel}M`];
      if (Math.abs(distanceM - expectedM) <= Math.max(150, expectedM * margin)) close++;
    }
    expect(close / trips.length).toBeGreaterThanOrEqual(share);
  });

  it('sends nobody across the lake', () => {
    const [nearest] = pokhara.roomsFrom([83.950632, 28.198404]);
    expect(nearest.name).toMatch(/Namaste Hospital/);
    expect(Math.abs(nearest.distanceM - 4900)).toBeLessThan(250);
  });

  it('sends nobody across the gorge', () => {
    const rooms = pokhara.roomsFrom([83.955492, 28.2903]);
    expect(rooms[0].name).not.toMatch(/Hemja/);
    expect(rooms.find((room) => /Hemja/.test(room.name)).distanceM).toBeGreaterThan(3 * 2500);
  });
});

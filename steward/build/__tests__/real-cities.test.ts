import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { inPolygon } from '@modules/city/geometry';
import { isEmergencyRoom } from '@modules/city/services';

import { HAS_POKHARA, SHARED_DIR, testCity } from '../../../test/cities';
import { readProfile } from '../../read-profile';
import { findProblems } from '../find-problems';
import { createHamlet } from './hamlet';

const shared = (path) => readFileSync(join(SHARED_DIR, path));

describe.skipIf(!HAS_POKHARA)('on real data', () => {
  test("Pokhara's counts by ward equal those of GEOS", async () => {
    const { places, wards } = (await testCity('pokhara')).city;
    const { counts } = JSON.parse(shared('reference/ward-counts.json').toString());
    for (const [tag, expected] of Object.entries(counts)) {
      const found = places.filter((place) => `amenity=${place.subtype}` === tag);
      const countIn = (wardId) => found.filter((place) => place.wardId === wardId).length;
      const byWard = wards.map(({ id, number }) => [number, countIn(id)]).filter(([, n]) => n > 0);
      expect(
        { total: found.length, unassigned: countIn(null), byWard: Object.fromEntries(byWard) },
        tag
      ).toEqual(expected);
    }
  });

  test('Pokhara has every place, ward and emergency room', async () => {
    const { places, wards } = (await testCity('pokhara')).city;
    // The sources hold 4,638 objects in the box and 4,479 in a ward, but two have no tags at all.
    expect(places).toHaveLength(4636);
    expect(places.filter((place) => place.wardId)).toHaveLength(4477);
    expect(places.filter(isEmergencyRoom)).toHaveLength(28);
    expect(wards.map((ward) => ward.number)).toEqual(Array.from({ length: 33 }, (_, i) => i + 1));
    expect(wards[5].localities.map(({ name }) => name)).toContain('Baidam');
    for (const ward of wards) {
      expect(ward.localities).not.toHaveLength(0);
      expect(ward.neighbourIds).not.toHaveLength(0);
      expect(inPolygon(ward.labelPoint, ward.polygon)).toBe(true);
    }
  });

  test("Fewa City Hospital's wrong area code is reported", async () => {
    const [noNumber] = findProblems((await testCity('pokhara')).city.places);
    expect(noNumber.lines.join()).toContain('Fewa City Hospital');
  });

  test('Monaco builds from its profile, with named wards and none of its neighbours', async () => {
    const { city, result } = await createHamlet(await readProfile('cities/monaco')).build({
      'monaco.osm.pbf': shared('extracts/monaco-2016-03-05.osm.pbf'),
    });
    expect(city.wards.map((ward) => ward.number)).toEqual(Array(9).fill(null));
    expect(city.wards[0].name).toBe('Fontvieille');
    expect(city.places.map((place) => place.name)).toContain('Musée Océanographique');
    expect(city.meta.sources).toMatchObject([{ date: '2016-03-05' }]);
    expect(result.problems[0].lines).toEqual([]);
  });

  test('the raw 2016 extract builds with the newer boundaries', async () => {
    const { city, result } = await createHamlet(await readProfile('cities/pokhara')).build({
      'raw.osm.pbf': shared('extracts/pokhara-2016-06-04.osm.pbf'),
      'wards.geojson': shared('pokhara/boundaries-2018-07-12.geojson'),
    });
    expect(city.wards).toHaveLength(33);
    expect(city.places.find(({ id }) => id === 'way/204127848').subtype).toBe('hospital');
    expect(result.problems[0].lines).toEqual([]);
  });
});

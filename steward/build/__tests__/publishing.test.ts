import { spawnSync } from 'node:child_process';
import { readdirSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { compareVersions } from '@modules/city/dataset-version';
import { readPublished } from '@modules/published/read-published';

import { placesAsCsv, placesAsGeojson } from '../../export-places';
import { publish } from '../publish';
import { formatReport } from '../report';
import { at, buildWith, createHamlet, FEATURES, geojson, point } from './hamlet';

const many = (count, amenity, firstId) =>
  Array.from({ length: count }, (_, i) =>
    point(`node/${firstId + i}`, at(1 + i / 10, 1), { amenity })
  );
const sources = (...features) => ({ 'a.geojson': geojson([...FEATURES, ...features]) });

test('the published folder reads back as it was built', async () => {
  const { city, manifest, result } = await createHamlet().build();
  expect(city).toEqual(result.city);
  expect(manifest).toMatchObject({ version: city.meta.version, placeCount: 3 });
});

test('each build is newer, and only the one before it stays beside it', async () => {
  const { build, outDir } = createHamlet();
  const [, second, third] = [await build(), await build(), await build()].map((b) => b.manifest);
  expect(compareVersions(third.version, second.version)).toBe(1);
  expect(readdirSync(outDir).filter((file) => !file.startsWith('basemap'))).toEqual([
    second.url,
    third.url,
    'manifest.json',
  ]);
});

test('a write that fails leaves the published folder as it was', async () => {
  const { build, outDir } = createHamlet();
  const { city, streetGraph, manifest } = await build();
  const files = readdirSync(outDir);
  const places = [...city.places, city.places[0]];
  const broken = { ...city, places, meta: { ...city.meta, version: '9999' } };
  await expect(
    publish(outDir, { city: broken, streetGraph, basemap: streetGraph }, null)
  ).rejects.toThrow('UNIQUE');
  expect(readdirSync(outDir)).toEqual(files);
  expect((await readPublished(outDir)).manifest).toEqual(manifest);
});

test('a damaged dataset is named, and a new build mends it', async () => {
  const { build, outDir } = createHamlet();
  const { url } = (await build()).manifest;
  truncateSync(join(outDir, url), 5000);
  await expect(readPublished(outDir)).rejects.toThrow(`${url} is damaged`);
  expect(formatReport((await build()).result, 5)).toContain('Not compared');
});

test("another city's folder is not published over", async () => {
  const { outDir } = (await createHamlet().build()).result;
  await expect(createHamlet({ id: 'other' }).build(undefined, { outDir })).rejects.toThrow(
    'holds Hamlet'
  );
});

describe('a drastic loss is refused until it is allowed', () => {
  const [restaurants, pharmacies] = [many(100, 'restaurant', 100), many(9, 'pharmacy', 300)];
  test.each([
    ['All places: from 112 to 12', pharmacies],
    ['Pharmacy: from 10 to 1', restaurants],
  ])('%s', async (loss, kept) => {
    const { build, outDir } = createHamlet();
    const { manifest } = await build(sources(...restaurants, ...pharmacies));
    await expect(build(sources(...kept))).rejects.toThrow(loss);
    expect((await readPublished(outDir)).manifest).toEqual(manifest);
    const allowed = await build(sources(...kept), { allowLoss: true });
    expect(allowed.manifest.placeCount).toBe(3 + kept.length);
  });
});

test('the report says what changed and what needs a person', async () => {
  const { build } = createHamlet();
  await build(sources(point('node/9', at(1, 1), { amenity: 'bank', name: 'Old Bank' })));
  const { result } = await build(
    sources(
      point('node/1', at(15, 5), {
        amenity: 'pharmacy',
        name: 'Sita Medical',
        opening_hours: '7-8',
      }),
      point('node/2', at(15.1, 5), { amenity: 'pharmacy', name: 'sita medical.' }),
      point('node/3', at(5, 5), {
        amenity: 'hospital',
        name: 'City',
        emergency: 'yes',
        phone: '12ab',
      })
    )
  );
  const report = formatReport(result, 1).replace(/\s+/g, ' ');
  for (const line of [
    '5 places: 5 in 2 wards, 0 unassigned',
    'Added: 2 sita medical. (node/2) and 1 more',
    'Changed: 1 Sita Medical (node/1)',
    'Removed: 1 Old Bank (node/9)',
    'Emergency rooms with no usable number: 1 City (node/3): 12ab',
    'Unreadable phones: 1 City (node/3): 12ab',
    'Unreadable hours: 1 Sita Medical (node/1): 7-8',
    'Likely duplicates: 1 Sita Medical (node/1): also node/2',
  ]) {
    expect(report).toContain(line);
  }
});

test('a place that a correction moves takes its new ward', async () => {
  const { build, cityDir } = createHamlet();
  writeFileSync(
    join(cityDir, 'corrections.csv'),
    'placeId,field,newValue,status\nnode/1,position,28.005 84.005,accepted\n'
  );
  expect((await build()).place('node/1').wardId).toBe('relation/2');
});

test('hostile text stays text in the dataset and in both exports', async () => {
  const [name, note] = ['=HYPERLINK("http://example.org")', "<b>'); DROP TABLE places; --"];
  const { city } = await buildWith(point('local/1', at(1, 1), { amenity: 'clinic', name, note }));
  expect(JSON.parse(placesAsGeojson(city)).features[0].properties).toMatchObject({ name, note });
  const [row] = Papa.parse(placesAsCsv(city), { header: true }).data;
  expect(row).toMatchObject({ name: `'${name}`, note, wardNumber: '1' });
});

test('the command line builds, exports, and fails with a plain message', async () => {
  const steward = (...args) =>
    spawnSync(process.execPath, ['--import', 'tsx', 'steward/main.ts', ...args], {
      encoding: 'utf8',
    });
  const { build, cityDir, outDir } = createHamlet();
  await build();
  expect(steward('build', cityDir, '--out', outDir).stdout).toContain('No place has changed.');
  expect(JSON.parse(steward('export', outDir).stdout).features[0]).toMatchObject({
    geometry: { type: 'Point', coordinates: at(15, 5) },
    properties: { id: 'node/1', subtype: 'pharmacy', phones: ['+97761520066'], wardNumber: 2 },
  });
  expect(steward('export', cityDir)).toMatchObject({
    status: 1,
    stderr: `${cityDir} has no manifest.json. Give a folder that "steward build" wrote.\n`,
  });
});

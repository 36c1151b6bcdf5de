import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createSavedStreets } from '@modules/routing/saved-streets';

import { encodeOsmPbf } from '../../../dev/practice-town/osm-pbf';
import { readProfile } from '../../read-profile';
import { importCity } from '../import-city';
import {
  at,
  BOUNDARIES,
  box,
  createHamlet,
  FEATURES,
  geojson,
  line,
  pbf,
  point,
  polygon,
} from './hamlet';

const build = (files) => createHamlet().build(files);
const contents = ({ city }) => ({
  wards: city.wards,
  places: city.places.map((place) => ({ ...place, datasetVersion: '' })),
});
const multi = ({ type, coordinates }) => ({ type: `Multi${type}`, coordinates: [coordinates] });
const areasAsMulti = (geometry) => (geometry.type === 'Polygon' ? multi(geometry) : geometry);

const DIALECTS = {
  'Overpass Turbo': (type, id, tags, geometry) => ({
    id: `${type}/${id}`,
    properties: { '@id': `${type}/${id}`, '@relations': [{ role: 'label' }], ...tags },
    geometry,
  }),
  'osmium export -a type,id, which writes a closed way twice': (type, id, tags, geometry) => {
    const properties = { '@type': type, '@id': id, ...tags };
    const area = { properties, geometry: areasAsMulti(geometry) };
    if (type !== 'way' || geometry.type !== 'Polygon') return area;
    return [area, line(undefined, geometry.coordinates[0], properties)];
  },
  'osmium export -u type_id': (type, id, properties, geometry) => ({
    id: geometry.type === 'Polygon' ? `a${id * 2 + Number(type === 'relation')}` : type[0] + id,
    properties,
    geometry: areasAsMulti(geometry),
  }),
  'QGIS with QuickOSM': (type, id, tags, geometry) => ({
    id: 7,
    properties: { full_id: type[0] + id, osm_id: id, osm_type: type, note: null, ...tags },
    geometry: multi(geometry),
  }),
  "QGIS's OSM driver": (type, id, { name = null, ...tags }, geometry) => ({
    properties: {
      [type === 'way' && geometry.type === 'Polygon' ? 'osm_way_id' : 'osm_id']: String(id),
      name,
      other_tags: Object.entries(tags)
        .map((pair) => pair.map((text) => JSON.stringify(text)).join('=>'))
        .join(),
    },
    geometry: areasAsMulti(geometry),
  }),
};

describe('the same places and wards come from an extract and from', () => {
  test.each(Object.keys(DIALECTS))('%s', async (name) => {
    const features = FEATURES.flatMap(({ id, properties, geometry }) => {
      const [type, number] = id.split('/');
      return DIALECTS[name](type, Number(number), properties, geometry);
    });
    const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:OGC:1.3:CRS84' } };
    const fromText = await build({ 'CITY.GeoJSON': `\uFEFF${geojson(features, { crs })}\r\n` });
    expect(fromText.city.places).toHaveLength(3);
    expect(contents(fromText)).toEqual(contents(await build({ 'city.osm.pbf': pbf(FEATURES) })));
  });
});

describe('an object in two files', () => {
  const withNewer = (feature, header: object = { timestamp: '2023-06-17' }, name = 'a.geojson') =>
    build({ [name]: geojson([feature], header), 'z.osm.pbf': pbf(FEATURES) });
  const renamed = point('node/1', at(15, 5), { amenity: 'pharmacy', name: 'Gita Medical' });

  test('is taken from the newer, whatever the files are called', async () => {
    const { place, city } = await withNewer(renamed);
    expect(place('node/1')).toMatchObject({ name: 'Gita Medical', phones: [] });
    expect(city.meta.sources).toEqual([
      { file: 'z.osm.pbf', date: '2020-01-01', placeCount: 2 },
      { file: 'a.geojson', date: '2023-06-17', placeCount: 1 },
    ]);
  });

  test('goes by the file date where a file has no date of its own', async () => {
    expect((await withNewer(renamed, {})).place('node/1').name).toBe('Gita Medical');
  });

  test.each([
    ['has closed', point('node/1', at(15, 5), { 'disused:amenity': 'pharmacy' })],
    ['has left the city', point('node/1', at(900, 5), { amenity: 'pharmacy' })],
  ])('is gone when the newer says that it %s', async (_, feature) => {
    expect((await withNewer(feature)).place('node/1')).toBeUndefined();
  });
});

describe('streets', () => {
  const lane = FEATURES.at(-1);
  test.each([
    ['an extract', { 'a.osm.pbf': pbf(FEATURES) }],
    ['GeoJSON', { 'a.geojson': geojson(FEATURES) }],
    ['both', { 'a.osm.pbf': pbf(FEATURES.slice(0, -1)), 'b.geojson': geojson([lane]) }],
  ])('from %s meet at their junction', async (_, files) => {
    const { streetGraph, city } = await build(files);
    const trip = { from: at(1, 5), to: at(10, 9), travel: 'drive' };
    const { distanceM } = await createSavedStreets(streetGraph, city.places).route(trip);
    expect(distanceM).toBeCloseTo(9 * 98.2 + 4 * 111.2, -1);
  });

  test('may be missing, which the report says', async () => {
    const { result } = await build({ 'a.geojson': geojson(FEATURES.slice(0, -2)) });
    expect(result.problems[0].lines).toEqual([expect.stringContaining('no streets')]);
  });

  test('near the city are kept with their gates and turn bans, and far ones are not', async () => {
    const hamlet = createHamlet();
    const features = [
      point('node/7', at(10, 9), { barrier: 'bollard' }),
      point('node/8', at(10, 5), { highway: 'traffic_signals' }),
      ...FEATURES,
      line('way/4', [at(25, 5), at(30, 5)], { highway: 'primary' }),
      line('way/5', [at(500, 5), at(510, 5)], { highway: 'primary' }),
      polygon('relation/20', [box(18, 8, 400, 400), box(300, 300, 301, 301)], {
        type: 'multipolygon',
        natural: 'water',
      }),
    ];
    const tags = { type: 'restriction', restriction: 'no_left_turn' };
    const members = [
      { type: 'way', ref: 2, role: 'from' },
      { type: 'node', ref: 8, role: 'via' },
      { type: 'way', ref: 3, role: 'to' },
    ];
    await hamlet.build({
      'a.osm.pbf': pbf(features, (data) => data.relations.push({ id: 30, members, tags })),
    });

    const profile = await readProfile(hamlet.cityDir);
    const { streets, mapFeatures } = await importCity(hamlet.sourcesDir, profile, '1');
    expect(streets.ways.map((way) => way.id)).toEqual([2, 3, 4]);
    expect([...streets.nodeTags.keys()]).toEqual([7]);
    expect(streets.restrictions).toEqual([
      { tags, fromWayId: 2, viaNodeId: 8, viaWayIds: [], toWayId: 3 },
    ]);
    const lake = mapFeatures.find((feature) => feature.tags.natural === 'water');
    expect(lake.geometry.coordinates[0].map((ring) => ring.length)).toEqual([5, 5]);
  });
});

describe('a bad source is named, with the cause', () => {
  const [extract, text] = [pbf(FEATURES), geojson(FEATURES)];
  const clinic = (id, position) =>
    geojson([...BOUNDARIES, point(id, position, { amenity: 'clinic' })]);
  const mercator = { crs: { properties: { name: 'urn:ogc:def:crs:EPSG::3857' } } };

  test.each([
    ['a.osm.pbf', 'is empty', ''],
    ['a.osm.pbf', 'is empty: it has a header', encodeOsmPbf({})],
    ['a.osm.pbf', 'is cut short', extract.subarray(0, -20)],
    ['a.osm.pbf', 'is not an OSM PBF file: it is a web page', '<!DOCTYPE html><p>Log in'],
    ['a.osm.pbf', 'is not an OSM PBF file: it is XML', '<?xml version="1.0"?><osm/>'],
    ['a.osm.pbf', 'is not an OSM PBF file: it is GeoJSON', text],
    ['a.geojson', 'is not GeoJSON: it is an OSM PBF file', extract],
    ['a.geojson', 'is not GeoJSON: it is a compressed archive', gzipSync(text)],
    ['a.geojson', 'is not GeoJSON: it is UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['a.geojson', 'is not UTF-8', Buffer.from(text.replace('Zonal', 'Hôpital'), 'latin1')],
    ['a.geojson', 'is empty: it holds no features', geojson([])],
    ['a.geojson', 'is cut short', text.slice(0, -40)],
    ['a.geojson', 'is JSON, but not a GeoJSON FeatureCollection', '{"name":"najik"}'],
    ['a.geojson', 'is raw Overpass JSON', '{"elements":[{"type":"node"}]}'],
    ['a.geojson', 'has coordinates in urn:ogc:def:crs:EPSG::3857', geojson(FEATURES, mercator)],
    ['a.geojson', 'has the timestamp "01/02/2024"', geojson(FEATURES, { timestamp: '01/02/2024' })],
    ['a.geojson', 'has a bad shape in feature 4', clinic('node/1', [9350837, 3248973])],
    ['a.geojson', 'has no OSM id on feature 4', clinic(undefined, at(1, 1))],
    ['a.geojson', 'has no OSM id', clinic(4, at(1, 1))],
  ])('%s %s', async (name, fault, content) => {
    await expect(build({ [name]: content })).rejects.toThrow(`${name} ${fault}`);
  });

  test('a file with no ids is told how to export them', async () => {
    const files = { 'a.geojson': clinic(undefined, at(1, 1)) };
    await expect(build(files)).rejects.toThrow('osmium export -a type,id');
  });

  test('a folder that is missing, has no sources, or has no places', async () => {
    const hamlet = createHamlet();
    await expect(hamlet.build({}, { sourcesDir: 'nowhere' })).rejects.toThrow(
      'nowhere does not exist'
    );
    await expect(hamlet.build({ 'a.txt': 'x' })).rejects.toThrow('holds no .osm.pbf or .geojson');
    await expect(hamlet.build({ 'a.geojson': geojson(BOUNDARIES) })).rejects.toThrow('no places');
  });

  test('an extract that is cut anywhere never builds', async () => {
    const hamlet = createHamlet();
    const isRefused = (length) =>
      expect(hamlet.build({ 'a.osm.pbf': extract.subarray(0, length) })).rejects.toThrow(
        /a\.osm\.pbf is|is in none of the sources/
      );
    const lengths = fc.nat(extract.length - 1);
    await fc.assert(
      fc.asyncProperty(lengths, async (length) => void (await isRefused(length))),
      { seed: 1, numRuns: 60 }
    );
  });
});

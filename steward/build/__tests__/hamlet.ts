import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { readPublished } from '@modules/published/read-published';

import { encodeOsmPbf } from '../../../dev/practice-town/osm-pbf';
import { buildCity } from '../build-city';

// A city small enough to check by eye: 20 by 10 units of about 100 m, with ward 1 as its west half.

export const at = (x, y) => [(84_000 + x) / 1000, (28_000 + y) / 1000];
export const box = (x1, y1, x2, y2) => [at(x1, y1), at(x2, y1), at(x2, y2), at(x1, y2), at(x1, y1)];

const feature = (type) => (id, coordinates, properties) => ({
  type: 'Feature',
  id,
  properties,
  geometry: { type, coordinates },
});
export const [point, line, polygon] = ['Point', 'LineString', 'Polygon'].map(feature);

export function geojson(features, header: object = { timestamp: '2020-01-01T00:00:00Z' }) {
  return JSON.stringify({ type: 'FeatureCollection', ...header, features });
}

export const boundary = (level, name) => ({
  type: 'boundary',
  boundary: 'administrative',
  admin_level: String(level),
  name,
});

export const BOUNDARIES = [
  polygon('relation/1', [box(0, 0, 20, 10)], boundary(7, 'Hamlet')),
  polygon('relation/3', [box(10, 0, 20, 10)], boundary(9, 'Hamlet Ward No. 2')),
  polygon('relation/2', [box(0, 0, 10, 10)], boundary(9, 'Hamlet Ward No. 1')),
];

export const FEATURES = [
  ...BOUNDARIES,
  point('node/1', at(15, 5), { amenity: 'pharmacy', name: 'Sita "Medical"', phone: '061-520066' }),
  polygon('way/1', [box(2, 2, 4, 4)], {
    amenity: 'hospital',
    name: 'Zonal',
    'capacity:beds': '50',
  }),
  polygon('relation/9', [box(12, 1, 14, 3)], { type: 'multipolygon', amenity: 'school' }),
  line('way/2', [at(1, 5), at(10, 5), at(19, 5)], { highway: 'primary', name: 'Main Road' }),
  line('way/3', [at(10, 5), at(10, 9)], { highway: 'residential' }),
];

/** Features as an extract. Points that coincide become one node, and each ring a way. */
export function pbf(features, change = (_data) => {}) {
  const data = { nodes: [], ways: [], relations: [] };
  const nodeAt = ([lon, lat]) => {
    const known = data.nodes.find((node) => node.lon === lon && node.lat === lat);
    return (
      known?.id ?? data.nodes[data.nodes.push({ id: 1000 + data.nodes.length, lon, lat }) - 1].id
    );
  };
  const addWay = (id, points, tags?) => data.ways.push({ id, nodeIds: points.map(nodeAt), tags });
  for (const { id: fullId, properties: tags, geometry } of features) {
    const [type, id] = [fullId.split('/')[0], Number(fullId.split('/')[1])];
    const { coordinates } = geometry;
    if (type === 'node') data.nodes.push({ id, lon: coordinates[0], lat: coordinates[1], tags });
    if (type === 'way')
      addWay(id, geometry.type === 'Polygon' ? coordinates[0] : coordinates, tags);
    if (type !== 'relation') continue;
    const members = coordinates.map((ring, i) => {
      addWay(1000 + data.ways.length, ring);
      return { type: 'way', ref: data.ways.at(-1).id, role: i ? 'inner' : 'outer' };
    });
    data.relations.push({ id, members, tags });
  }
  change(data);
  return encodeOsmPbf(data, new Date('2020-01-01'));
}

/** A profile folder that is removed after the test. Each `build` replaces its source files. */
export function createHamlet(profile = {}) {
  const cityDir = mkdtempSync(join(tmpdir(), 'najik-hamlet-'));
  onTestFinished(() => rmSync(cityDir, { recursive: true }));
  const [sourcesDir, outDir] = [join(cityDir, 'sources'), join(cityDir, 'published')];
  const pokhara = JSON.parse(readFileSync('cities/pokhara/profile.json', 'utf8'));
  const own = { id: 'hamlet', name: { en: 'Hamlet' }, boundaryId: 'relation/1' };
  writeFileSync(join(cityDir, 'profile.json'), JSON.stringify({ ...pokhara, ...own, ...profile }));

  async function build(files: object = { 'all.geojson': geojson(FEATURES) }, options = {}) {
    rmSync(sourcesDir, { recursive: true, force: true });
    mkdirSync(sourcesDir);
    for (const [name, content] of Object.entries(files))
      writeFileSync(join(sourcesDir, name), content);
    const result = await buildCity({ cityDir, outDir, ...options });
    const published = await readPublished(result.outDir);
    const place = (id) => published.city.places.find((candidate) => candidate.id === id);
    return { ...published, result, place };
  }
  return { cityDir, sourcesDir, outDir, build };
}

/** Builds the hamlet with some more features. */
export function buildWith(...features) {
  return createHamlet().build({ 'all.geojson': geojson([...FEATURES, ...features]) });
}

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { encodeOsmPbf } from '../osm-pbf';
import { readElements } from './read-elements';

async function readBack(bytes) {
  const dir = await mkdtemp(join(tmpdir(), 'najik-pbf-'));
  onTestFinished(() => rm(dir, { recursive: true }));
  await writeFile(join(dir, 'test.osm.pbf'), bytes);
  return readElements(join(dir, 'test.osm.pbf'));
}

test('nodes, ways, relations and the date read back as written', async () => {
  const beyond32Bits = 9_000_000_001;
  const tags = { name: 'Juneli Tal', 'name:ne': 'जुनेली ताल' };
  const way = { id: 7, nodeIds: [beyond32Bits, 3], tags: { highway: 'path' } };
  const members = [
    { type: 'way', ref: 7, role: 'outer' },
    { type: 'node', ref: 3, role: '' },
    { type: 'relation', ref: 12, role: 'subarea' },
  ];
  const nodes = [
    { id: 3, lon: -70.1234567, lat: -33.7654321 },
    { id: beyond32Bits, lon: 179.9999999, lat: 29.45, tags },
  ];
  const date = new Date('2024-05-06T07:08:09Z');

  const { header, elements } = await readBack(
    encodeOsmPbf({ nodes, ways: [way], relations: [{ id: 9, members, tags }] }, date)
  );

  expect(header.osmosis_replication_timestamp).toBe(date.getTime() / 1000);
  expect(elements).toMatchObject([
    ...nodes.map((node) => ({
      ...node,
      lon: expect.closeTo(node.lon, 7),
      lat: expect.closeTo(node.lat, 7),
    })),
    { type: 'way', id: 7, refs: way.nodeIds, tags: way.tags },
    { type: 'relation', id: 9, members, tags },
  ]);
});

test('elements keep their order and tags across blocks', async () => {
  const nodes = Array.from({ length: 17_000 }, (_, i) => ({
    id: i + 1,
    lon: 0,
    lat: 0,
    tags: { ref: `${i}` },
  }));

  const { elements } = await readBack(encodeOsmPbf({ nodes }));

  expect(elements.map(({ id, tags }) => [id, tags.ref])).toEqual(
    nodes.map(({ id, tags }) => [id, tags.ref])
  );
});

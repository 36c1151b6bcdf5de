import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';

import { cityTiles, tileAt, tileKey } from '@modules/city/tile-grid';
import { basemapFile } from '@modules/published/file-names';
import { readPublishedManifest } from '@modules/published/read-published';
import { packBasemap } from '@modules/tiles/basemap';

import { TOWN_CENTRE } from '../../dev/practice-town/landmarks';
import { runScript } from '../../scripts/processes';
import { testCity } from '../../test/cities';
import { readConfig } from '../config';
import { createServer } from '../create-server';

const CENTRE = tileAt(TOWN_CENTRE, 15);
const urlOf = (tile) => `/tiles/${tileKey(tile)}.png`;
const isBlank = async (png) => (await sharp(png).stats()).entropy === 0;
const pngsIn = async (dir) =>
  (await readdir(dir, { recursive: true })).filter((name) => name.endsWith('.png'));

async function serveTown() {
  const town = await testCity('practice-town');
  const dir = await mkdtemp(join(tmpdir(), 'najik-tiles-'));
  await cp(town.publishedDir, dir, {
    recursive: true,
    filter: (path) => !path.includes('.tile-cache'),
  });
  const log = [];
  const app = await createServer(readConfig({ DATA_DIR: dir }), {
    write: (line) => log.push(line),
  });
  onTestFinished(async () => {
    await app.close();
    await rm(dir, { recursive: true });
  });
  return { town, dir, app, log };
}

it('draws a tile once, and answers a route while it does', async () => {
  const { app, dir } = await serveTown();
  const [lon, lat] = TOWN_CENTRE;
  const tile = app.inject(urlOf(CENTRE)).then((reply) => reply);
  const route = app.inject(`/route?fromLon=${lon}&fromLat=${lat}&toLon=${lon + 0.01}&toLat=${lat}`);
  expect((await Promise.race([tile, route])).json()).toHaveProperty('distanceM');

  const { headers, rawPayload } = await tile;
  expect(headers['content-type']).toBe('image/png');
  expect(await sharp(rawPayload).metadata()).toMatchObject({ width: 512, height: 512 });
  expect(await isBlank(rawPayload)).toBe(false);

  const [cached] = await pngsIn(dir);
  await writeFile(join(dir, cached), 'from the disk');
  expect((await app.inject(urlOf(CENTRE))).body).toBe('from the disk');
});

it('gives a blank tile near the city, refuses other coordinates, and keeps neither', async () => {
  const { app, dir } = await serveTown();
  expect(await isBlank((await app.inject(urlOf({ ...CENTRE, x: CENTRE.x + 60 }))).rawPayload)).toBe(
    true
  );
  for (const [key, status, cause] of [
    ['9/1/1', 400, 'z must be >= 10'],
    ['17/1/1', 400, 'z must be <= 16'],
    ['15/-1/1', 400, 'x must be >= 0'],
    ['15/1/1.5', 400, 'y must be integer'],
    ['15/99999999999/1', 400, 'x must be <= 65535'],
    ['15/..%2F../1', 400, 'x must be integer'],
    ['15/1/1', 404, 'far from the city'],
  ]) {
    const reply = await app.inject(`/tiles/${key}.png`);
    expect([reply.statusCode, reply.json().message]).toEqual([
      status,
      expect.stringContaining(cause),
    ]);
  }
  expect(await pngsIn(dir)).toEqual([]);
});

it('draws from a newly published base map without a restart', async () => {
  const { app, dir, town } = await serveTown();
  expect(await isBlank((await app.inject(urlOf(CENTRE))).rawPayload)).toBe(false);

  await runScript('steward/main.ts', [
    'build',
    town.profileDir,
    '--sources',
    town.sourcesDir,
    '--out',
    dir,
  ]);
  const { version } = await readPublishedManifest(dir);
  await writeFile(join(dir, basemapFile(version)), packBasemap([], town.city));

  expect(await isBlank((await app.inject(urlOf(CENTRE))).rawPayload)).toBe(true);
  expect(await pngsIn(dir)).toHaveLength(1);
});

it('still serves tiles that it cannot keep, and logs no coordinates', async () => {
  const { app, dir, log } = await serveTown();
  await writeFile(join(dir, '.tile-cache'), 'a file where the folder should be');
  expect((await app.inject(urlOf(CENTRE))).statusCode).toBe(200);
  expect(log).toEqual([expect.stringContaining('Tiles cannot be kept')]);
  expect(log[0]).not.toContain(tileKey(CENTRE));
});

it('serves the same tiles that "steward tiles" writes for a static host', async () => {
  const { app, dir, town } = await serveTown();
  const { rawPayload } = await app.inject(urlOf(CENTRE));
  await runScript('steward/main.ts', ['tiles', dir]);
  expect(await pngsIn(join(dir, 'tiles'))).toHaveLength(cityTiles(town.city.bounds.bbox).length);
  expect(rawPayload.equals(await readFile(join(dir, urlOf(CENTRE))))).toBe(true);
});

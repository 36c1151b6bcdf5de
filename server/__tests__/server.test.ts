import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gunzipSync } from 'node:zlib';

import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { sha256Of } from '@modules/published/read-published';
import { createHttpRouteService } from '@modules/routing/http-route-service';
import { createSavedStreets } from '@modules/routing/saved-streets';

import { ACROSS_RIVER, OUTSIDE_TOWN, TOWN_CENTRE } from '../../dev/practice-town/landmarks';
import { startBackend } from '../../dev/start-backend';
import { runScript } from '../../scripts/processes';
import { testCity } from '../../test/cities';
import { readConfig } from '../config';
import { createServer } from '../create-server';

const BUNDLE = 'entry-0123456789abcdef0123456789abcdef.js';
const [[fromLon, fromLat], [toLon, toLat]] = [TOWN_CENTRE, ACROSS_RIVER];
const routeUrl = (changes?) =>
  `/route?${new URLSearchParams({ fromLon, fromLat, toLon, toLat, ...changes })}`;

let town, scratch, app;

beforeAll(async () => {
  town = await testCity('practice-town');
  scratch = await mkdtemp(join(tmpdir(), 'najik-server-'));
  const webDir = join(scratch, 'web');
  await mkdir(webDir);
  await writeFile(join(webDir, 'index.html'), '<p>Najik</p>');
  await writeFile(join(webDir, BUNDLE), 'start()');
  await writeFile(join(webDir, `${BUNDLE}.br`), brotliCompressSync('start()'));
  app = await createServer(readConfig({ DATA_DIR: town.publishedDir, WEB_DIR: webDir }));
});

afterAll(async () => {
  await app?.close();
  await rm(scratch, { recursive: true });
});

async function serveWith(settings) {
  const log = [];
  const config = readConfig({ DATA_DIR: town.publishedDir, ...settings });
  const server = await createServer(config, { write: (line) => log.push(line) });
  onTestFinished(() => server.close());
  return { server, log };
}

describe('/route', () => {
  it('gives the app the route that the phone would work out', async () => {
    const backend = await startBackend({ DATA_DIR: town.publishedDir });
    onTestFinished(backend.stop);
    const onPhone = createSavedStreets(town.streetGraph, town.city.places);
    for (const travel of ['drive', 'walk']) {
      const trip = { from: TOWN_CENTRE, to: ACROSS_RIVER, travel };
      const served = await createHttpRouteService(backend.url, fetch).route(trip);
      expect(served).toEqual(await onPhone.route(trip));
    }
  });

  it('drives by default, for any origin, and is never cached', async () => {
    const reply = await app.inject(routeUrl());
    expect(reply.body).toBe((await app.inject(routeUrl({ travel: 'drive' }))).body);
    expect(reply.headers).toMatchObject({
      'access-control-allow-origin': '*',
      'cache-control': 'no-store',
    });
  });

  it.each([
    ['/route', 400, /fromLon/],
    [routeUrl({ toLon: '' }), 400, /toLon must be number/],
    [routeUrl({ toLon: '83,9' }), 400, /toLon must be number/],
    [routeUrl({ fromLat: 91 }), 400, /fromLat must be <= 90/],
    [routeUrl({ travel: 'fly' }), 400, /travel .*drive\|walk/],
    [routeUrl({ fromLon: OUTSIDE_TOWN[0] }), 422, /start is more than 5 km/],
    [routeUrl({ toLon: toLat, toLat: toLon }), 422, /destination is more than 5 km/],
  ])('refuses %s with %i and the cause', async (url, status, cause) => {
    const reply = await app.inject(url);
    expect([reply.statusCode, reply.json().message]).toEqual([
      status,
      expect.stringMatching(cause),
    ]);
  });

  it('limits each client behind a proxy, and believes no other sender’s header', async () => {
    const { server } = await serveWith({ ROUTES_PER_MINUTE: '1' });
    const ask = (remoteAddress, client) =>
      server.inject({ url: routeUrl(), remoteAddress, headers: { 'x-forwarded-for': client } });
    expect((await ask('127.0.0.1', '192.0.2.1')).statusCode).toBe(200);
    expect((await ask('127.0.0.1', '192.0.2.2')).statusCode).toBe(200);
    expect(await ask('127.0.0.1', '192.0.2.1')).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': expect.anything() },
    });
    expect((await ask('192.0.2.1', '192.0.2.3')).statusCode).toBe(429);
    const manifest = await server.inject({ url: '/manifest.json', remoteAddress: '192.0.2.1' });
    expect(manifest.statusCode).toBe(200);
  });

  it('logs a failure, and never a position', async () => {
    const { server, log } = await serveWith({});
    server.addHook('preHandler', async ({ query }) => {
      if (query.travel === 'walk') throw new Error('Out of order');
    });
    const urls = [{}, { travel: 'walk' }, { travel: 'fly' }, { toLon: 0 }].map(routeUrl);
    for (const url of [...urls, `/mistyped${routeUrl()}`]) await server.inject(url);
    expect(log).toEqual([expect.stringContaining('Out of order')]);
    expect(log[0]).not.toContain(String(fromLat));
  });
});

describe('the published folder', () => {
  it('gives a manifest that is never cached, and the dataset that it names, compressed', async () => {
    const reply = await app.inject('/manifest.json');
    expect([reply.json(), reply.headers['cache-control']]).toEqual([town.manifest, 'no-store']);
    const url = `/${town.manifest.url}`;
    const dataset = await app.inject({ url, headers: { 'accept-encoding': 'gzip' } });
    expect(sha256Of(gunzipSync(dataset.rawPayload))).toBe(town.manifest.sha256);
    expect(dataset.headers['cache-control']).toContain('immutable');
  });

  it('is followed with no restart, past a damaged manifest', async () => {
    const dataDir = join(scratch, 'published');
    await cp(town.publishedDir, dataDir, { recursive: true });
    const { server, log } = await serveWith({ DATA_DIR: dataDir });
    const walkS = async () => (await server.inject(routeUrl({ travel: 'walk' }))).json().durationS;
    const beforeS = await walkS();

    await writeFile(join(dataDir, 'manifest.json'), '{"version":');
    await vi.waitFor(() => expect(log.join()).toContain('cannot be read'), 30_000);
    expect(await walkS()).toBe(beforeS);
    await writeFile(join(dataDir, 'manifest.json'), JSON.stringify(town.manifest));

    const profile = JSON.parse(await readFile(join(town.profileDir, 'profile.json'), 'utf8'));
    await writeFile(join(scratch, 'profile.json'), JSON.stringify({ ...profile, walkSpeedKmh: 2 }));
    const folders = ['--sources', town.sourcesDir, '--out', dataDir];
    await runScript('steward/main.ts', ['build', scratch, ...folders]);
    await expect.poll(walkS, { timeout: 30_000 }).toBeGreaterThan(beforeS * 1.5);
    const { url } = (await server.inject('/manifest.json')).json();
    expect(url).not.toBe(town.manifest.url);
    expect((await server.inject(`/${url}`)).statusCode).toBe(200);
  });
});

describe('the web app', () => {
  it.each(['/', '/place?id=node%2F1'])('opens at %s', async (url) => {
    expect(await app.inject({ url, headers: { accept: 'text/html' } })).toMatchObject({
      statusCode: 200,
      body: '<p>Najik</p>',
      headers: { 'cache-control': 'no-cache' },
    });
  });

  it('sends a bundle as the build compressed it, to be kept', async () => {
    const reply = await app.inject({
      url: `/${BUNDLE}`,
      headers: { 'accept-encoding': 'br, gzip' },
    });
    expect(reply.rawPayload).toEqual(brotliCompressSync('start()'));
    expect(reply.headers['cache-control']).toContain('immutable');
  });

  it.each(['/gone.js', '/dataset-1.db'])('gives no page in place of %s', async (url) => {
    expect((await app.inject(url)).statusCode).toBe(404);
  });
});

describe('settings', () => {
  it('listen on loopback unless told otherwise', () => {
    expect(readConfig({ DATA_DIR: 'city', HOST: '' }).host).toBe('127.0.0.1');
  });

  it.each([
    [{ DATA_DIR: '' }, /DATA_DIR must name a folder/],
    [{ DATA_DIR: 'nowhere' }, /nowhere has no manifest.json/],
    [{ WEB_DIR: 'nowhere' }, /WEB_DIR .* holds no index.html/],
    [{ PORT: 'eighty' }, /PORT must be a whole number/],
    [{ ROUTES_PER_MINUTE: '0' }, /ROUTES_PER_MINUTE must be a whole number from 1/],
  ])('%o is refused', async (settings, cause) => {
    await expect(serveWith(settings)).rejects.toThrow(cause);
  });
});

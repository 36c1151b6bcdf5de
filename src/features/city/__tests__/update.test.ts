import { cpSync, readdirSync } from 'node:fs';

import { FORMAT_VERSION, MAX_DATASET_BYTES } from '@modules/city/dataset-version';
import { type Manifest, MAX_MANIFEST_CHARS } from '@modules/city/manifest';

import { MAIN_HOSPITAL, SPARE_PHONE } from '../../../../dev/practice-town/landmarks';
import { createDatabases, temporaryFolder } from '../../../../test/app/databases';
import { hostOf } from '../../../../test/app/dataset-host';
import { contentsOf, launch, type Phone, relaunch, TOWN } from '../../../../test/app/launch';
import { reviseDataset, withBytes } from '../../../../test/revise-dataset';
import { runUpdate } from '../net/run-update';
import { DATABASE_FILE } from '../storage/transaction';

const { id } = MAIN_HOSPITAL;
const NEXT = reviseDataset(
  TOWN,
  `UPDATE places SET phones = '["${SPARE_PHONE}"]' WHERE id = '${id}';
   UPDATE wards SET name = 'Renamed';
   UPDATE street_graph SET bytes = zeroblob(length(bytes) + 500000)`
);
const HALF = NEXT.bytes.length / 2;
const [HEAD, TAIL] = [NEXT.bytes.slice(0, HALF), NEXT.bytes.slice(HALF)];
const PORTAL = { body: ['<!doctype html><title>Sign in to this Wi-Fi</title>'] };
const FOREVER_MS = 1e9;

const claiming = (changes: Partial<Manifest>) =>
  hostOf({ ...NEXT, manifest: { ...NEXT.manifest, ...changes } });
const holding = (sql: string) => hostOf(reviseDataset(TOWN, sql));

async function expectHarmlessFailure(phone: Phone, fault: string) {
  await phone.save(id, { phones: [SPARE_PHONE], note: 'Use the side gate' });
  const before = await contentsOf(phone);
  await Promise.all([
    expect(phone.update()).rejects.toMatchObject({ fault }),
    jest.advanceTimersByTimeAsync(15_000),
  ]);
  expect(await contentsOf(phone)).toEqual(before);
  expect(await contentsOf(await relaunch(phone))).toEqual(before);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('replaces places, wards and streets, and leaves no temporary file', async () => {
  const folder = temporaryFolder();
  const phone = await launch({ fetch: hostOf(NEXT), databases: createDatabases(folder) });
  await phone.update();
  const { city } = phone.shown();
  expect(city.meta.version).toBe(NEXT.manifest.version);
  expect(city.placeById.get(id)?.phones).toEqual([SPARE_PHONE]);
  expect(city.wards[0].name).toBe('Renamed');
  expect((await city.readStreetGraph()).some(Boolean)).toBe(false);
  expect(await contentsOf(await relaunch(phone))).toEqual(await contentsOf(phone));
  expect(readdirSync(folder)).toEqual([DATABASE_FILE]);
});

it('finishes a slow download that keeps arriving, and reports its progress', async () => {
  const dataset = { delayMs: 14_000, body: [14_000, HEAD, 14_000, TAIL] };
  const { services } = await launch({ fetch: hostOf(NEXT, { dataset }) });
  const shares: number[] = [];
  const update = runUpdate(services, 'check', (share) => shares.push(share));
  await jest.advanceTimersByTimeAsync(42_000);
  expect(await update).toMatchObject({ type: 'installed' });
  expect(shares).toEqual([0, 0.5, 1]);
});

it.each([
  ['the same version', { version: TOWN.manifest.version }, 'current'],
  ['an older version', { version: '1.0' }, 'current'],
  ['a newer format', { formatVersion: FORMAT_VERSION + 1 }, 'needsNewerApp'],
])('does not download %s', async (_, changes, type) => {
  const fetch = claiming(changes);
  expect(await (await launch({ fetch })).update()).toEqual({ type });
  expect(fetch).toHaveBeenCalledTimes(1);
});

describe('keeps the old data and every edit after', () => {
  it.each([
    ['no connection', () => Promise.reject(new TypeError('Network request failed'))],
    ['a silent server', hostOf(NEXT, { manifest: { delayMs: FOREVER_MS, body: [] } })],
    ['a download that stalls', hostOf(NEXT, { dataset: { body: [HEAD, FOREVER_MS] } })],
    ['a dropped download', hostOf(NEXT, { dataset: { body: [HEAD, new Error('Reset')] } })],
    ['a 500 for the manifest', hostOf(NEXT, { manifest: { status: 500, body: ['Oops'] } })],
    ['a 500 for the dataset', hostOf(NEXT, { dataset: { status: 500, body: ['Oops'] } })],
  ])('%s', async (_, fetch) => expectHarmlessFailure(await launch({ fetch }), 'connection'));

  it.each([
    ["a captive portal's page for the manifest", hostOf(NEXT, { manifest: PORTAL })],
    ["a captive portal's page for the dataset", hostOf(NEXT, { dataset: PORTAL })],
    [
      'a manifest that goes on past its limit',
      hostOf(NEXT, { manifest: { body: [' '.repeat(MAX_MANIFEST_CHARS + 1), FOREVER_MS] } }),
    ],
    ['a dataset said to be past the limit', claiming({ bytes: MAX_DATASET_BYTES + 1 })],
    [
      'a dataset that goes on past its size',
      hostOf(NEXT, { dataset: { body: [NEXT.bytes, 'x', FOREVER_MS] } }),
    ],
    ['a cut file', hostOf(NEXT, { dataset: { body: [HEAD] } })],
    ['a corrupt file', hostOf(NEXT, { dataset: { body: [NEXT.bytes.slice(0, -1), 'x'] } })],
    ['a file cut before it was published', hostOf(withBytes(NEXT, HEAD))],
    ['a file that is no database', hostOf(withBytes(NEXT, TAIL))],
    ['a wrong place count', claiming({ placeCount: NEXT.manifest.placeCount + 1 })],
    ['a file of another version', claiming({ version: '9999' })],
    ['a file of another format', holding('UPDATE dataset_meta SET formatVersion = 99')],
    ["another city's file", holding(`UPDATE dataset_meta SET profile = '{"id":"other"}'`)],
    ['a place that cannot be read', holding(`UPDATE places SET phones = '[' WHERE id = '${id}'`)],
  ])('%s', async (_, fetch) => expectHarmlessFailure(await launch({ fetch }), 'damaged'));

  it('a disk too full for the temporary file', async () => {
    const folder = temporaryFolder();
    const databases = createDatabases(folder);
    const phone = await launch({ fetch: hostOf(NEXT), databases });
    const { write } = databases;
    databases.write = (name) => write(name, HEAD).then(() => Promise.reject(new Error('ENOSPC')));
    await expectHarmlessFailure(phone, 'storage');
    expect(readdirSync(folder)).toEqual([DATABASE_FILE]);
  });

  it('a disk that fills in the transaction, and updates once there is room', async () => {
    let maxPages = 1e6;
    const databases = createDatabases(temporaryFolder(), (sql, sqlite) => {
      if (sql.startsWith('ATTACH')) sqlite.exec(`PRAGMA max_page_count = ${maxPages}`);
    });
    const phone = await launch({ fetch: hostOf(NEXT), databases });
    maxPages = 1;
    await expectHarmlessFailure(phone, 'storage');
    maxPages = 1e6;
    expect(await phone.update()).toMatchObject({ type: 'installed' });
  });
});

it('is wholly old or wholly new after a kill at any statement, and updates again', async () => {
  const folder = temporaryFolder();
  const onSql = jest.fn();
  const phone = await launch({ fetch: hostOf(NEXT), databases: createDatabases(folder, onSql) });
  await phone.save(id, { phones: [SPARE_PHONE], note: 'Use the side gate' });
  const before = await contentsOf(phone);

  const disks: string[] = [];
  const kill = () => {
    disks.push(temporaryFolder());
    // The system frees the locks of a process that it kills.
    cpSync(folder, disks.at(-1)!, { recursive: true, filter: (path) => !path.endsWith('.lock') });
  };
  onSql.mockImplementation((sql, sqlite) => {
    // This build of SQLite never replays a journal, so its cache must hold the whole transaction.
    // The browser tests kill one that has already written to the file.
    if (sql.startsWith('ATTACH')) sqlite.exec('PRAGMA cache_size = -100000');
    kill();
  });
  await phone.update();
  onSql.mockReset();
  kill();
  const after = await contentsOf(phone);

  const found = [];
  for (const disk of disks) {
    const revived = await relaunch(phone, { databases: createDatabases(disk) });
    found.push(await contentsOf(revived));
    await revived.update();
    expect(await contentsOf(revived)).toEqual(after);
  }
  expect(found).toEqual([...disks.slice(1).map(() => before), after]);
});

import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { MAX_EXPORT_BYTES, writeEditExport } from '@modules/city/edit-export';
import type { Place } from '@modules/city/model';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';

import pokhara from '../../../cities/pokhara/profile.json';
import { testCity } from '../../../test/cities';
import { sampleEdit } from '../../../test/sample-edit';
import type { SheetRow } from '../../corrections/sheet';
import { mergeEdits } from '../merge-edits';
import { reviewRows, type Verdict } from '../review';

const hospital = { name: 'Lake Hospital', phones: ['100'] } as unknown as Place;
const context = { profile: pokhara, publishedById: new Map([['node/1', hospital]]) };

const edit = (id: string, from: string, to: string, placeId = 'node/1') => ({
  ...sampleEdit({ id, placeId, oldValue: [from], newValue: [to] }),
  placeName: '',
});
const merge = (rows: SheetRow[], ...edits: ReturnType<typeof edit>[]) =>
  mergeEdits(rows, edits, context);
const judge = (rows: SheetRow[], verdict: Verdict) =>
  reviewRows(rows, new Set(['node/1 phones']), async () => verdict);

it('joins residents who agree in one pending row', () => {
  expect(merge([], edit('b', '100', '101'), edit('a', '100', '101'))).toMatchObject([
    { placeName: 'Lake Hospital', newValue: '101', status: 'pending', editIds: 'a b' },
  ]);
});

it('holds residents who disagree as conflicts, also across runs', () => {
  const conflict = { status: 'conflict', conflict: 'Residents disagree' };
  const first = merge([], edit('a', '100', '101'));
  expect(merge(first, edit('b', '100', '102'))).toMatchObject([conflict, conflict]);
});

it('holds an edit of an older value or of a missing place, and skips a published one', () => {
  expect(merge([], edit('a', '103', '101'))[0].conflict).toMatch(/older value; it is now 100/);
  expect(merge([], edit('a', '100', '101', 'node/9'))[0].conflict).toMatch(/not in the published/);
  expect(merge([], edit('a', '103', '100'))).toEqual([]);
});

it('does not bring back an edit that the steward rejected or mended', async () => {
  const [rejected] = await judge(merge([], edit('a', '100', '101')), 'rejected');
  const mended: SheetRow = { ...rejected, status: 'accepted', newValue: '102' };
  for (const row of [rejected, mended])
    expect(merge([row], edit('a', '100', '101'))).toEqual([row]);
});

it('replaces an accepted row when a later edit is accepted', async () => {
  const first = await judge(merge([], edit('a', '100', '101')), 'accepted');
  const second = merge(first, edit('b', '101', '100'));
  expect(second).toMatchObject([{ status: 'accepted' }, { status: 'pending' }]);
  expect(await judge(second, 'accepted')).toMatchObject([
    { status: 'replaced' },
    { status: 'accepted' },
  ]);
});

it('gives the same rows in any order, and after resends', () => {
  const code = fc.constantFrom('100', '101', '102');
  const batches = fc
    .array(fc.tuple(code, code, fc.constantFrom('node/1', 'node/9')), { maxLength: 6 })
    .map((changes) => changes.map((change, i) => edit(`e${i}`, ...change)))
    .chain((edits) => {
      const twice = fc.shuffledSubarray([...edits, ...edits], { minLength: edits.length * 2 });
      return fc.tuple(fc.constant(edits), twice);
    });
  const property = fc.property(batches, ([edits, shuffled]) => {
    const rows = merge([], ...edits);
    expect(merge([], ...shuffled)).toEqual(rows);
    expect(merge(rows, ...shuffled)).toEqual(rows);
  });
  fc.assert(property, { seed: 5, numRuns: 100 });
});

it('names bad files, goes on, and accepts only when told', { timeout: 300_000 }, async () => {
  const { city, profileDir, publishedDir } = await testCity('practice-town');
  const dir = mkdtempSync(join(tmpdir(), 'najik-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  copyFileSync(join(profileDir, 'profile.json'), join(dir, 'profile.json'));
  const [one, other] = city.places;
  const files = Object.entries({
    'page.html': '<html>',
    'large.geojson': ' '.repeat(MAX_EXPORT_BYTES + 1),
    'good.geojson': writeEditExport([
      sampleEdit({ placeId: one.id, field: 'note', oldValue: one.note, newValue: '=A1' }),
      sampleEdit({ id: 'b', placeId: other.id, field: 'note', oldValue: 'old', newValue: 'stale' }),
    ]),
  }).map(([name, text]) => {
    writeFileSync(join(dir, name), text);
    return join(dir, name);
  });
  const apply = (...flags: string[]) => {
    const args = ['steward/main.ts', 'apply', dir, ...files, '--published', publishedDir, ...flags];
    const run = spawnSync(process.execPath, ['--import', 'tsx', ...args], { encoding: 'utf8' });
    return { ...run, sheet: readFileSync(join(dir, 'corrections.csv'), 'utf8') };
  };

  const listed = apply();
  expect(listed.status).toBe(1);
  expect(listed.stderr).toMatch(/page\.html.*not JSON.*\n.*large\.geojson.*limit of 10 MB/);
  expect(listed.stdout).toMatch(/old {2}old\n {2}new {2}stale/);
  expect(listed.sheet).not.toContain('accepted');

  const { sheet } = apply('--accept-all');
  expect(sheet).toContain(`"'=A1",accepted`);
  expect(sheet).toContain('stale,conflict');
});

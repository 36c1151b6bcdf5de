import fc from 'fast-check';
import { expect, test } from 'vitest';

import { compareVersions, isVersion, MAX_DATASET_BYTES, nextVersion } from '../dataset-version';
import { MAX_MANIFEST_CHARS, readManifest } from '../manifest';

const MANIFEST = {
  version: '2026.03.01.093000000',
  publishedAt: '2026-03-01T09:30:00.000Z',
  placeCount: 4636,
  url: 'dataset-2026.03.01.093000000.db',
  sha256: 'ab'.repeat(32),
  bytes: 3_200_000,
  formatVersion: 1,
};
const withFields = (fields) => JSON.stringify({ ...MANIFEST, ...fields });

test('a manifest of a newer format, with fields of its own, still reads', () => {
  expect(readManifest(withFields({ formatVersion: 2, signature: 'x' }))).toEqual({
    ...MANIFEST,
    formatVersion: 2,
  });
});

test.each([
  ['it is not JSON', '<html>Log in to use this Wi-Fi</html>'],
  ['sha256 is missing', withFields({ sha256: undefined })],
  ['version: must be numbers', withFields({ version: '../1' })],
  ['url: must be a path inside', withFields({ url: 'https://example.org/a.db' })],
  ['url: must be a path inside', withFields({ url: 'a/../../b.db' })],
  ['bytes: is over the limit', withFields({ bytes: MAX_DATASET_BYTES + 1 })],
  ['over the limit of 16384', withFields({ padding: ' '.repeat(MAX_MANIFEST_CHARS) })],
])('refuses with "%s"', (cause, text) => {
  expect(() => readManifest(text)).toThrow(cause);
});

test('junk gives a sound manifest or a plain refusal', () => {
  const text = withFields({});
  const junk = fc.oneof(
    fc.json(),
    fc
      .dictionary(fc.constantFrom(...Object.keys(MANIFEST)), fc.jsonValue(), { maxKeys: 1 })
      .map(withFields),
    fc
      .tuple(fc.nat(text.length), fc.nat(3), fc.string({ maxLength: 3 }))
      .map(([start, cut, added]) => text.slice(0, start) + added + text.slice(start + cut))
  );
  const property = fc.property(junk, (input) => {
    let manifest;
    try {
      manifest = readManifest(input);
    } catch (error) {
      return error.message.startsWith('The manifest is ');
    }
    return (
      new URL(manifest.url, 'https://host.test/city/').href.startsWith('https://host.test/city/') &&
      !Number.isNaN(compareVersions(manifest.version, '1') + Date.parse(manifest.publishedAt)) &&
      manifest.bytes <= MAX_DATASET_BYTES
    );
  });
  fc.assert(property, { seed: 7, numRuns: 3000 });
});

test('versions compare by number, not by letter', () => {
  expect(['1.10', '2', '1.9.1', '1.9'].sort(compareVersions)).toEqual([
    '1.9',
    '1.9.1',
    '1.10',
    '2',
  ]);
  expect(compareVersions('1.0', '1')).toBe(0);
});

test('the next version is newer than the published one, whatever the clock says', () => {
  expect(nextVersion(new Date(MANIFEST.publishedAt), null)).toBe(MANIFEST.version);
  expect(nextVersion(new Date(MANIFEST.publishedAt), MANIFEST.version)).toBe(
    '2026.03.01.093000001'
  );
  const time = fc.date({ min: new Date(0), max: new Date('2200-01-01'), noInvalidDate: true });
  const property = fc.property(time, time, (then, now) => {
    const published = nextVersion(then, null);
    const next = nextVersion(now, published);
    return isVersion(next) && compareVersions(next, published) > 0;
  });
  fc.assert(property, { seed: 7 });
});

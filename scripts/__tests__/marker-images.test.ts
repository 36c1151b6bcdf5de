import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { KINDS } from '@modules/city/kinds';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, expect, it } from 'vitest';

import { THEMES } from '@/constants/theme';
import { markerImagesOf } from '@/features/map/core/marker-images';

import { writeMarkerImages } from '../marker-images';

const dir = await mkdtemp(path.join(tmpdir(), 'najik-markers-'));
await writeMarkerImages(dir);
const files = new Set(await readdir(dir));
afterAll(() => rm(dir, { recursive: true }));

const kindsWhere = (isUrgent, maxLength) =>
  fc.shuffledSubarray(
    KINDS.filter((kind) => (kind.rank === 0) === isUrgent).map((kind) => kind.id),
    { minLength: 1, maxLength }
  );
const looks = fc.oneof(
  fc.record({
    type: fc.constantFrom('place', 'crowded', 'selected', 'position', 'start'),
    kind: fc.constantFrom('from_a_newer_dataset', ...KINDS.map((kind) => kind.id)),
  }),
  fc.record({
    type: fc.constant('cluster'),
    kinds: fc.oneof(kindsWhere(true, 3), kindsWhere(false, 2)),
    count: fc.oneof(fc.integer({ min: 2, max: 120 }), fc.integer({ min: 2, max: 50_000 })),
  })
);

it('draws every image that a marker can ask for', () => {
  fc.assert(
    fc.property(
      looks,
      fc.constantFrom(THEMES.light, THEMES.dark),
      fc.constantFrom('en', 'ne'),
      (...marker) => {
        const wanted = markerImagesOf(...marker).map(({ name }) => `${name}@3x.png`);
        expect(wanted.filter((file) => !files.has(file))).toEqual([]);
      }
    ),
    { seed: 1, numRuns: 2000 }
  );
});

it.each([
  ['place_hospital', 102],
  ['count_12_ne_light', 288],
])('draws %s at three pixels a point', async (name, width) => {
  const image = sharp(path.join(dir, `${name}@3x.png`));
  expect((await image.metadata()).width).toBe(width);
  expect((await image.stats()).channels[3]).toMatchObject({ min: 0, max: 255 });
});

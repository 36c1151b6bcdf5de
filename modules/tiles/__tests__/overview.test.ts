import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { HAS_POKHARA, testCity } from '../../../test/cities';
import { cityTiles, tileKey } from '../../city/tile-grid';
import { unpackTiles } from '../../city/tile-pack';
import { writeOverviewTiles } from '../overview';

it.each(HAS_POKHARA ? ['practice-town', 'pokhara'] : ['practice-town'])(
  'packs every street of %s in 8 MB, and puts its whole set under 40 MB',
  async (name) => {
    const { publishedDir, city } = await testCity(name);
    const dir = await mkdtemp(join(tmpdir(), 'najik-overview-'));
    onTestFinished(() => rm(dir, { recursive: true }));
    const pack = async () => {
      await writeOverviewTiles(publishedDir, join(dir, 'overview.tiles'));
      return readFile(join(dir, 'overview.tiles'));
    };

    const bytes = await pack();
    const { tiles, fullSetBytes } = unpackTiles(bytes);
    const streetTiles = cityTiles(city.bounds.bbox).filter(({ z }) => z <= 14);
    expect(Object.keys(tiles)).toEqual(expect.arrayContaining(streetTiles.map(tileKey)));
    expect(bytes.length).toBeLessThanOrEqual(8e6);
    expect(fullSetBytes).toBeGreaterThan(bytes.length * 0.9);
    expect(fullSetBytes).toBeLessThanOrEqual(40e6);
    expect((await pack()).equals(bytes)).toBe(true);
  }
);

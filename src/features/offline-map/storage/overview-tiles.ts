import { unpackTiles } from '@modules/city/tile-pack';

import { createSavedStore } from '@/hooks/saved-state';
import { perServices } from '@/services/per-services';

import { workThrough } from '../core/work-through';
import { tileCacheOf } from './tile-cache';

const LANES = 4;

interface InstalledOverview {
  /** Of the bundled dataset that these tiles came with. */
  readonly sha256: string | null;
  readonly keys: readonly string[];
  readonly fullSetBytes: number | null;
}

/** The tiles that ship with the app, copied into the cache once for each bundled dataset. */
export const overviewTilesOf = perServices((services) => {
  const { manifest, overviewTilesAsset } = services.bundledCity;
  const { files, announce, report } = tileCacheOf(services);
  const installed = createSavedStore<InstalledOverview>(services, 'overviewTiles', {
    sha256: null,
    keys: [],
    fullSetBytes: null,
  });
  let installing: Promise<void> | null = null;

  async function copyIfNeeded(): Promise<void> {
    const { sha256, keys } = installed.getState();
    // A browser may have cleared the cache and kept the record.
    if (sha256 === manifest.sha256 && (await files.sizeOf(keys[0]))) return;
    const { tiles, fullSetBytes } = unpackTiles(await services.readAsset(overviewTilesAsset));
    installed.setState({ sha256: null, keys: Object.keys(tiles), fullSetBytes });
    await workThrough(Object.keys(tiles), (key) => files.write(key, tiles[key]), {
      lanes: LANES,
    }).finally(announce);
    installed.setState({ sha256: manifest.sha256 });
  }

  return {
    installed,
    /** After a failure, the next call tries again. */
    install: (): Promise<void> =>
      (installing ??= copyIfNeeded().catch((cause: unknown) => {
        installing = null;
        report(cause);
      })),
  };
});

import { createStore, type StoreApi } from 'zustand';

import { connectionStoreOf } from '@/hooks/use-connection';
import { perServices } from '@/services/per-services';
import type { TileFiles } from '@/services/tile-files';

/** Tiles arrive in bursts, and a map should redraw once for each burst. */
const BURST_MS = 200;

interface CacheStatus {
  /** Goes up when a tile that was missing may now be had. */
  readonly revision: number;
  /** The latest tile that could not be read, fetched or kept. The map shows it as a gap. */
  readonly failure: { readonly cause: unknown } | null;
}

interface TileCache {
  readonly files: TileFiles;
  readonly status: StoreApi<CacheStatus>;
  readonly announce: () => void;
  readonly report: (cause: unknown) => null;
}

/** The one place on the device for overview, viewed and downloaded tiles. */
export const tileCacheOf = perServices((services): TileCache => {
  const status = createStore<CacheStatus>(() => ({ revision: 0, failure: null }));
  let burst: ReturnType<typeof setTimeout> | null = null;

  function announce(): void {
    burst ??= setTimeout(() => {
      burst = null;
      status.setState(({ revision }) => ({ revision: revision + 1 }));
    }, BURST_MS);
  }

  connectionStoreOf(services).subscribe((now, before) => {
    if (now.online && !before.online) announce();
  });

  return {
    files: services.openTileFiles(services.bundledCity.profile.id),
    status,
    announce,
    report(cause) {
      status.setState({ failure: { cause } });
      return null;
    },
  };
});

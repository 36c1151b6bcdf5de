import type { BBox } from '@modules/city/model';
import { cityTiles, MAX_TILE_ZOOM, MIN_TILE_ZOOM, tileKey } from '@modules/city/tile-grid';
import { createStore } from 'zustand';

import { createSavedStore } from '@/hooks/saved-state';
import { connectionStoreOf } from '@/hooks/use-connection';
import { settingsStoreOf } from '@/hooks/use-settings';
import { perServices } from '@/services/per-services';

import {
  type Consent,
  type Hold,
  holdOf,
  type SavedTiles,
  type TileRegion,
} from '../core/tile-region';
import { workThrough } from '../core/work-through';
import { downloadTiles, NoRoomError } from '../net/download-tiles';
import { overviewTilesOf } from './overview-tiles';
import { tileCacheOf } from './tile-cache';

const PROGRESS_EVERY_MS = 400;
const DELETE_LANES = 16;

interface Activity {
  /** Why a download would not run now. */
  readonly hold: Hold | null;
  readonly deleting: boolean;
}

/** Runs the download whenever its region says `downloading` and the connection allows it. */
export const mapDownloadOf = perServices((services) => {
  const { id } = services.bundledCity.profile;
  const { files, announce, report } = tileCacheOf(services);
  const connection = connectionStoreOf(services);
  const settings = settingsStoreOf(services);
  const region = createSavedStore<TileRegion>(services, `tileRegion.${id}`, {
    id,
    minZoom: MIN_TILE_ZOOM,
    maxZoom: MAX_TILE_ZOOM,
    tileCount: 0,
    bytes: 0,
    state: 'none',
    fault: null,
  });
  const activity = createStore<Activity>(() => ({ hold: null, deleting: false }));
  let bbox: BBox | null = null;
  let consent: Consent = 'none';
  let running: AbortController | null = null;
  let lastRun = Promise.resolve();

  async function run(area: BBox, signal: AbortSignal): Promise<void> {
    let saved: SavedTiles = { tileCount: 0, bytes: 0 };
    // A resume first counts the tiles that it has, and the bar must not fall back meanwhile.
    const showProgress = (): void => {
      if (saved.tileCount > region.getState().tileCount) region.setState(saved);
    };
    const ticker = setInterval(showProgress, PROGRESS_EVERY_MS);
    try {
      await downloadTiles(services, cityTiles(area), signal, (progress) => (saved = progress));
      if (!signal.aborted) region.setState({ ...saved, state: 'complete' });
    } catch (error) {
      report(error);
      const fault = error instanceof NoRoomError ? 'storage' : 'connection';
      if (!signal.aborted) region.setState({ state: 'failed', fault });
    }
    clearInterval(ticker);
    showProgress();
    announce();
  }

  /** An update may have moved the city's bounds, or a browser may have cleared its cache. */
  async function checkStillComplete(area: BBox): Promise<void> {
    const tiles = cityTiles(area);
    if (!(await files.sizeOf(tileKey(tiles[tiles.length - 1])))) {
      region.setState({ state: 'none', tileCount: 0, bytes: 0 });
    } else if (tiles.length > region.getState().tileCount) region.setState({ state: 'none' });
  }

  function reconcile(): void {
    const hold = holdOf(connection.getState(), settings.getState().wifiOnly, consent);
    activity.setState({ hold });
    const area = bbox;
    if (!area || hold || region.getState().state !== 'downloading') {
      running?.abort();
      running = null;
    } else if (!running) {
      const { signal } = (running = new AbortController());
      lastRun = lastRun.then(() => run(area, signal));
    }
  }

  for (const store of [connection, settings, region]) store.subscribe(reconcile);
  reconcile();

  return {
    region,
    activity,
    /** Also takes up a download that was under way when the app closed. */
    setArea(area: BBox): void {
      bbox = area;
      if (region.getState().state === 'complete') checkStillComplete(area).catch(report);
      reconcile();
    },
    start(given: Exclude<Consent, 'none'>): void {
      consent = given;
      files.protect().catch(report);
      region.setState({ state: 'downloading', fault: null });
    },
    cancel: (): void => void region.setState({ state: 'none' }),
    /** Viewed tiles go too. The overview stays, as on a fresh install. */
    async remove(area: BBox): Promise<void> {
      region.setState({ state: 'none', fault: null });
      activity.setState({ deleting: true });
      try {
        await lastRun;
        const overview = new Set(overviewTilesOf(services).installed.getState().keys);
        const keys = cityTiles(area)
          .map(tileKey)
          .filter((key) => !overview.has(key));
        await workThrough(keys, files.remove, { lanes: DELETE_LANES });
        region.setState({ tileCount: 0, bytes: 0 });
      } finally {
        activity.setState({ deleting: false });
      }
    },
  };
});

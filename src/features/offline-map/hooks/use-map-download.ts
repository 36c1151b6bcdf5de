import { cityTiles } from '@modules/city/tile-grid';
import { useStore } from 'zustand';

import { useCity } from '@/hooks/use-city';
import { useServices } from '@/services/services-context';

import type { Consent, Hold, TileRegion } from '../core/tile-region';
import { mapDownloadOf } from '../storage/map-download';
import { overviewTilesOf } from '../storage/overview-tiles';
import { useTileUpkeep } from './use-tile-upkeep';

/** Stands in until the overview, which carries the city's own estimate, has been read. */
const USUAL_TILE_BYTES = 7000;

export interface MapDownload {
  readonly region: TileRegion;
  /** Why a download that was asked for is not running. */
  readonly hold: Hold | null;
  readonly deleting: boolean;
  readonly totalTiles: number;
  readonly expectedBytes: number;
  readonly start: (consent: Exclude<Consent, 'none'>) => void;
  readonly cancel: () => void;
  readonly remove: () => Promise<void>;
}

export function useMapDownload(): MapDownload {
  useTileUpkeep();
  const services = useServices();
  const { bbox } = useCity().bounds;
  const download = mapDownloadOf(services);
  const region = useStore(download.region);
  const { hold, deleting } = useStore(download.activity);
  const estimate = useStore(overviewTilesOf(services).installed, (state) => state.fullSetBytes);
  const totalTiles = cityTiles(bbox).length;
  return {
    region,
    hold: region.state === 'downloading' ? hold : null,
    deleting,
    totalTiles,
    expectedBytes: Math.max(region.bytes, estimate ?? totalTiles * USUAL_TILE_BYTES),
    start: download.start,
    cancel: download.cancel,
    remove: () => download.remove(bbox),
  };
}

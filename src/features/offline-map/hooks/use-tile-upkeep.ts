import { useEffect } from 'react';

import { useCity } from '@/hooks/use-city';
import { useConnection } from '@/hooks/use-connection';
import { useServices } from '@/services/services-context';

import { mapDownloadOf } from '../storage/map-download';
import { overviewTilesOf } from '../storage/overview-tiles';

/** Markers and the nearest help come first. */
const START_DELAY_MS = 400;

/** Installs the overview tiles and takes up a download that was cut short. */
export function useTileUpkeep(): void {
  const services = useServices();
  const { bbox } = useCity().bounds;
  // A browser fetches the overview, so it tries again when the connection returns.
  const { online } = useConnection();
  useEffect(() => {
    const timer = setTimeout(() => {
      void overviewTilesOf(services).install();
      mapDownloadOf(services).setArea(bbox);
    }, START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [services, bbox, online]);
}

import { unwatchFile, watchFile } from 'node:fs';
import { join } from 'node:path';

import type { RouteService } from '@modules/city/route';
import { MANIFEST_FILE } from '@modules/published/file-names';
import { readPublished } from '@modules/published/read-published';
import { createSavedStreets } from '@modules/routing/saved-streets';

export interface PublishedStreets extends RouteService {
  close(): void;
}

const POLL_MS = 1000;

async function openStreets(dataDir: string): Promise<RouteService> {
  const { streetGraph, city } = await readPublished(dataDir);
  return createSavedStreets(streetGraph, city.places);
}

/** Routes on whichever dataset the folder's manifest names. One that is damaged changes nothing. */
export async function watchPublishedStreets(
  dataDir: string,
  onError: (error: unknown) => void
): Promise<PublishedStreets> {
  let streets = await openStreets(dataDir);
  // One after another, so that a slow read of an older dataset cannot finish last.
  let reopening = Promise.resolve();
  const reopen = (): void => {
    reopening = reopening
      .then(async () => {
        streets = await openStreets(dataDir);
      })
      .catch(onError);
  };
  // Polling follows the path, where `fs.watch` would lose a file or a folder that is swapped.
  const manifestPath = join(dataDir, MANIFEST_FILE);
  watchFile(manifestPath, { interval: POLL_MS, persistent: false }, reopen);
  return {
    route: (request) => streets.route(request),
    close: () => unwatchFile(manifestPath, reopen),
  };
}

import type { Manifest } from '@modules/city/manifest';

import { createSavedStore } from '@/hooks/saved-state';
import { perServices } from '@/services/per-services';

interface UpdateLog {
  /** When the server was last asked, whether or not it answered. */
  readonly lastAskedAt: string | null;
  /** When it last answered. */
  readonly lastCheckedAt: string | null;
  /** A newer dataset that waits for Wi-Fi. */
  readonly held: Manifest | null;
}

export const updateLogOf = perServices((services) =>
  createSavedStore<UpdateLog>(services, 'updates', {
    lastAskedAt: null,
    lastCheckedAt: null,
    held: null,
  })
);

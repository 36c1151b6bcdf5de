import type { LonLat } from '@modules/city/model';
import { createStore } from 'zustand';

import { perServices } from '@/services/per-services';
import type { PositionPermission, PositionReading } from '@/services/services';

export interface PositionState {
  /** Null until the device has said. */
  readonly permission: PositionPermission | null;
  readonly reading: PositionReading | null;
  /** Why the device gives no position, such as location being switched off. */
  readonly failure: { readonly cause: unknown } | null;
  /** Set by hand on the map. It is not saved: next time, the user is likely elsewhere. */
  readonly startPoint: LonLat | null;
  /** Reads the permission again, and follows the device if it is granted. */
  readonly resume: () => Promise<void>;
  readonly requestPermission: () => Promise<void>;
  readonly pause: () => void;
  readonly setStartPoint: (point: LonLat | null) => void;
}

/** After longer than this in the background, the last reading may be far from the user. */
const STALE_AFTER_MS = 120_000;

export const positionStoreOf = perServices(({ position, now }) =>
  createStore<PositionState>((set) => {
    let stopWatching: (() => void) | null = null;
    let pausedAtMs: number | null = null;

    const fail = (cause: unknown): void => set({ failure: { cause } });

    function follow(permission: PositionPermission): void {
      stopWatching?.();
      stopWatching = null;
      set({ permission, failure: null });
      if (permission !== 'granted') return set({ reading: null });
      stopWatching = position.watch((reading) => set({ reading, failure: null }), fail);
    }

    return {
      permission: null,
      reading: null,
      failure: null,
      startPoint: null,
      resume() {
        if (pausedAtMs !== null && now().getTime() - pausedAtMs > STALE_AFTER_MS)
          set({ reading: null });
        pausedAtMs = null;
        return position.permission().then(follow, fail);
      },
      requestPermission: () => position.requestPermission().then(follow, fail),
      pause() {
        stopWatching?.();
        stopWatching = null;
        pausedAtMs = now().getTime();
      },
      setStartPoint: (startPoint) => set({ startPoint }),
    };
  })
);

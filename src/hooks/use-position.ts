import { inPolygon } from '@modules/city/geometry';
import { use } from 'react';
import { useStore } from 'zustand';

import type { PositionReading } from '@/services/services';
import { useServices } from '@/services/services-context';

import { type PositionState, positionStoreOf } from './position-store';
import { CityContext } from './use-city';

const RELIABLE_WITHIN_M = 200;

export type DevicePosition =
  | { readonly status: 'unasked' | 'denied' | 'locating' | 'unavailable' }
  | (PositionReading & { readonly status: 'inside' | 'outside'; readonly reliable: boolean });

/** Where nearest help and directions start from. */
export interface Origin extends PositionReading {
  readonly source: 'device' | 'chosen';
}

export function usePositionStore<T>(select: (state: PositionState) => T): T {
  return useStore(positionStoreOf(useServices()), select);
}

/** What the device says. With no city open there are no bounds, and any position is "inside". */
export function useDevicePosition(): DevicePosition {
  const bounds = use(CityContext)?.bounds;
  const permission = usePositionStore((state) => state.permission);
  const reading = usePositionStore((state) => state.reading);
  const failed = usePositionStore((state) => state.failure !== null);

  if (permission === 'unasked' || permission === 'denied') return { status: permission };
  if (!reading) return { status: failed ? 'unavailable' : 'locating' };
  return {
    ...reading,
    status: !bounds || inPolygon(reading.point, bounds.polygon) ? 'inside' : 'outside',
    reliable: reading.accuracyM <= RELIABLE_WITHIN_M,
  };
}

/** A starting point set by hand, else the device's position when that is inside the city. */
export function useOrigin(): Origin | null {
  const device = useDevicePosition();
  const startPoint = usePositionStore((state) => state.startPoint);
  if (startPoint) return { point: startPoint, accuracyM: 0, source: 'chosen' };
  return device.status === 'inside'
    ? { point: device.point, accuracyM: device.accuracyM, source: 'device' }
    : null;
}

import type { PositionPermission, PositionService } from '@/services/services';

import type { Simulation } from './simulation';

const GOOD_ACCURACY_M = 12;
const POOR_ACCURACY_M = 450;

/** Answers for the simulation's mode at the time. After a change, the app must ask again. */
export function simulatedPosition(
  simulation: Simulation,
  device: PositionService
): PositionService {
  async function answer(askDevice: () => Promise<PositionPermission>): Promise<PositionPermission> {
    const mode = simulation.getState().position;
    if (mode === 'device') return askDevice();
    return mode === 'denied' ? 'denied' : 'granted';
  }

  return {
    permission: () => answer(device.permission),
    requestPermission: () => answer(device.requestPermission),
    watch(onReading, onError) {
      const { position: mode, points } = simulation.getState();
      if (mode === 'device') return device.watch(onReading, onError);
      onReading({
        point: mode === 'outside' ? points.outside : points.inside,
        accuracyM: mode === 'poor' ? POOR_ACCURACY_M : GOOD_ACCURACY_M,
      });
      return () => {};
    },
  };
}

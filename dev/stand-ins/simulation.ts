import type { LonLat } from '@modules/city/model';
import { createStore, type StoreApi } from 'zustand';

export interface SimulatedPoints {
  readonly inside: LonLat;
  readonly outside: LonLat;
}

export type PositionMode = 'inside' | 'outside' | 'poor' | 'denied' | 'device';

interface SimulationState {
  readonly position: PositionMode;
  readonly signal: boolean;
  readonly points: SimulatedPoints;
}

export type Simulation = StoreApi<SimulationState>;

export function createSimulation(points: SimulatedPoints): Simulation {
  return createStore<SimulationState>(() => ({ position: 'inside', signal: true, points }));
}

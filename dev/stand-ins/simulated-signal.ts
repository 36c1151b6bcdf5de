import type { Connection, Services } from '@/services/services';

import type { Simulation } from './simulation';

type Signal = Pick<Services, 'network' | 'fetch'>;

const NO_SIGNAL: Connection = { online: false, wifi: false };

/** The device's own connection, which the simulation can cut. */
export function simulatedSignal(simulation: Simulation, device: Signal): Signal {
  const connection = async (): Promise<Connection> =>
    simulation.getState().signal ? device.network.connection() : NO_SIGNAL;

  return {
    fetch: (input, init) =>
      simulation.getState().signal
        ? device.fetch(input, init)
        : Promise.reject(new TypeError('Network request failed')),
    network: {
      connection,
      watch(onChange) {
        const report = (): void => void connection().then(onChange);
        const stops = [simulation.subscribe(report), device.network.watch(report)];
        return () => stops.forEach((stop) => stop());
      },
    },
  };
}

import { createStore, useStore } from 'zustand';

import { perServices } from '@/services/per-services';
import type { Connection } from '@/services/services';
import { useServices } from '@/services/services-context';

export const connectionStoreOf = perServices(({ network }) => {
  // Until the device says otherwise, requests are tried: a failed one costs less than a missed one.
  const store = createStore<Connection>(() => ({ online: true, wifi: null }));
  void network.connection().then(store.setState);
  network.watch(store.setState);
  return store;
});

export function useConnection(): Connection {
  return useStore(connectionStoreOf(useServices()));
}

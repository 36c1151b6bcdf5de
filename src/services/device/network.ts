import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';
import { shallow } from 'zustand/shallow';

import type { Connection, NetworkService } from '../services';

function isWifi(type: NetworkStateType | undefined): boolean | null {
  if (type === undefined || type === NetworkStateType.UNKNOWN) return null;
  return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
}

function connectionOf(state: NetworkState): Connection {
  return { online: state.isConnected !== false, wifi: isWifi(state.type) };
}

export const network: NetworkService = {
  connection: async () => connectionOf(await getNetworkStateAsync()),
  watch(onChange) {
    // Android also reports each change in signal strength, which would redraw the screens.
    let last: Connection | undefined;
    const subscription = addNetworkStateListener((state) => {
      const connection = connectionOf(state);
      if (!shallow(connection, last)) onChange(connection);
      last = connection;
    });
    return () => subscription.remove();
  },
};

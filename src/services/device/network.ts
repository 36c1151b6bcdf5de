import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';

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
    const subscription = addNetworkStateListener((state) => onChange(connectionOf(state)));
    return () => subscription.remove();
  },
};

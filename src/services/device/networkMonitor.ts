import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import type { NetworkMonitor } from '../../types/device';

/** Ignores `isInternetReachable`, because the server may be on a workshop network without internet. */
function hasConnection(state: NetworkState): boolean {
  // Android reports a network as disconnected if it cannot tell its type.
  return state.isConnected !== false || state.type === NetworkStateType.UNKNOWN;
}

export const networkMonitor: NetworkMonitor = {
  isOnline: async () => hasConnection(await getNetworkStateAsync()),

  subscribe(listener) {
    let wasOnline: boolean | undefined;
    const subscription = addNetworkStateListener((state) => {
      const isOnline = hasConnection(state);
      // Android also emits an event for each change in signal strength.
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      listener(isOnline);
    });
    return () => subscription.remove();
  },
};

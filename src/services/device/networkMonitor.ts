import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '../../types/device';

/** Ignores `isInternetReachable`, because the server may be on a workshop network without internet. */
function hasConnection(state: NetworkState): boolean {
  return state.isConnected !== false;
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

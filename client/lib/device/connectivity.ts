import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import type { Connectivity } from "./adapters";

// isInternetReachable is ignored: a site network can reach the server without reaching the internet.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const connectivity: Connectivity = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};

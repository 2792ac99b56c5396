import { getNetworkStateAsync } from 'expo-network';

import type { Network } from './Network';

export const deviceNetwork: Network = {
  // An undefined `isInternetReachable` means unknown, and the ad request then decides.
  isOffline: async () => (await getNetworkStateAsync()).isInternetReachable === false,
};

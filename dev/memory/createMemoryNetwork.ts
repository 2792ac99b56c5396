import type { Network } from '@services/network/Network';

export type MemoryNetwork = Network & { isConnected: boolean };

export function createMemoryNetwork(): MemoryNetwork {
  const network: MemoryNetwork = {
    isConnected: true,
    isOffline: async () => !network.isConnected,
  };
  return network;
}

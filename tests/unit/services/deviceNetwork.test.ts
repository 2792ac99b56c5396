import { getNetworkStateAsync } from 'expo-network';

import { deviceNetwork } from '@services/network/deviceNetwork';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

it.each([
  [false, true],
  [true, false],
  [undefined, false],
])('maps isInternetReachable %s to isOffline %s', async (isInternetReachable, expected) => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable });
  expect(await deviceNetwork.isOffline()).toBe(expected);
});

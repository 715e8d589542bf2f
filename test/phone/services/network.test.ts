import { NativeModules } from 'react-native';

import { createNetInfoNetwork } from '@/services/Network';

// Only the native module is mocked, so netinfo's own reachability check runs unless it is disabled.
const { getCurrentState } = NativeModules.RNCNetInfo;
const network = createNetInfoNetwork();

beforeAll(() => {
  globalThis.fetch = jest.fn().mockResolvedValue({ status: 204 });
});

test('is offline without a connection', async () => {
  getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });

  expect(await network.isOffline()).toBe(true);
});

test('is not offline while the connection type is still unknown', async () => {
  getCurrentState.mockResolvedValue({ type: 'unknown', isConnected: false });

  expect(await network.isOffline()).toBe(false);
});

test('is not offline on a connection that the system has not validated', async () => {
  getCurrentState.mockResolvedValue({
    type: 'wifi',
    isConnected: true,
    isInternetReachable: false,
  });

  expect(await network.isOffline()).toBe(false);
});

test('detects a restored connection without a change event', async () => {
  getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });
  await network.isOffline();

  getCurrentState.mockResolvedValue({ type: 'cellular', isConnected: true });

  expect(await network.isOffline()).toBe(false);
});

test('sends no reachability request', async () => {
  getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

  await network.isOffline();

  expect(fetch).not.toHaveBeenCalled();
});

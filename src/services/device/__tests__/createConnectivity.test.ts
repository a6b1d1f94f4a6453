import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createConnectivity } from '../createConnectivity';

// The library's JavaScript runs unchanged, above a mock of its native module.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const { getCurrentState } = NativeModules.RNCNetInfo;
const emitState = isConnected =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });

let connectivity;

beforeEach(async () => {
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));
  getCurrentState.mockResolvedValue({ isConnected: true });
  connectivity = createConnectivity();
  await connectivity.isOnline();
});

test('sends no reachability request', () => {
  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %p gives isOnline %p', async (isConnected, expected) => {
  getCurrentState.mockResolvedValue({ isConnected, isInternetReachable: false });
  expect(await connectivity.isOnline()).toBe(expected);
});

test('is online after a reconnection whose event was missed', async () => {
  emitState(false);
  expect(await connectivity.isOnline()).toBe(true);
});

test('a failed read counts as online', async () => {
  getCurrentState.mockRejectedValue(new Error('unavailable'));
  expect(await connectivity.isOnline()).toBe(true);
});

test('notifies on changes, and not on the initial or a repeated state', () => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  [true, false, false, true].forEach(emitState);
  expect(listener).toHaveBeenCalledTimes(2);
});

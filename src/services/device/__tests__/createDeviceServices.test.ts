import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { Linking, Platform } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import { createDeviceServices } from '../createDeviceServices';
import NativeEarshot from '../specs/NativeEarshot';

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
}));
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-cloud-store', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-tts', () => ({}));
jest.mock('../specs/NativeEarshot', () => ({ writeRotationSet: jest.fn() }));

describe.each(['ios', 'android'])('on %s', platform => {
  let services;

  beforeEach(() => {
    jest.resetAllMocks();
    jest.replaceProperty(Platform, 'OS', platform);
    services = createDeviceServices();
  });

  describe('connectivity', () => {
    test('disables the reachability requests of NetInfo', () => {
      expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
    });

    test.each([
      [true, true],
      [null, true],
      [false, false],
    ])('isConnected %p gives isOnline %p', async (isConnected, expected) => {
      NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });
      expect(await services.connectivity.isOnline()).toBe(expected);
    });

    test('a failed read counts as online', async () => {
      NetInfo.fetch.mockRejectedValue(new Error('unavailable'));
      expect(await services.connectivity.isOnline()).toBe(true);
    });

    test('notifies on changes, and not on the initial or a repeated state', () => {
      const listener = jest.fn();
      services.connectivity.subscribe(listener);
      const [emitState] = NetInfo.addEventListener.mock.calls[0];
      [true, true, false, false, true].forEach(isConnected => emitState({ isConnected }));
      expect(listener).toHaveBeenCalledTimes(2);
    });
  });

  describe('deepLinkSource', () => {
    const url = 'earshot://phrase/fr.cafe.1';

    test('returns the URL of a cold start', async () => {
      Linking.getInitialURL.mockResolvedValue(url);
      expect(await services.deepLinkSource.getInitialUrl()).toBe(url);
    });

    test('forwards a later URL', () => {
      const listener = jest.fn();
      services.deepLinkSource.subscribe(listener);
      expect(Linking.addEventListener).toHaveBeenCalledWith('url', expect.any(Function));
      Linking.addEventListener.mock.calls[0][1]({ url });
      expect(listener).toHaveBeenCalledWith(url);
    });

    test('unsubscribing removes the subscription', () => {
      const remove = jest.fn();
      Linking.addEventListener.mockReturnValue({ remove });
      services.deepLinkSource.subscribe(jest.fn())();
      expect(remove).toHaveBeenCalled();
    });
  });

  test('storage writes to AsyncStorage', async () => {
    await services.storage.setItem('key', 'value');
    expect(AsyncStorage.setItem).toHaveBeenCalledWith('key', 'value');
  });

  test('storage reads from AsyncStorage', async () => {
    AsyncStorage.getItem.mockImplementation(async key => `value of ${key}`);
    expect(await services.storage.getItem('key')).toBe('value of key');
  });

  test('a tap cue is a light impact', () => {
    services.haptics.playTap();
    expect(HapticFeedback.trigger).toHaveBeenCalledWith('impactLight');
  });

  test('the rotation set reaches the native module as JSON', async () => {
    const rotationSet = { intervalHours: 3, emptyMessage: 'Empty', phrases: [{ target: '骨' }] };
    await services.widgetStore.writeRotationSet(rotationSet);
    expect(JSON.parse(NativeEarshot.writeRotationSet.mock.calls[0][0])).toEqual(rotationSet);
  });
});

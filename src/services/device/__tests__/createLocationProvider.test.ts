import Geolocation from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { LOCATION_TIMEOUT_MS } from '../../LocationProvider';
import { createLocationProvider } from '../createLocationProvider';
import { REFINEMENT_TIMEOUT_MS } from '../readPosition';
import NativeEarshot from '../specs/NativeEarshot';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.mock('../specs/NativeEarshot', () => ({ getLocationPermission: jest.fn() }));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const [GPS, NETWORK, APPROXIMATE] = [0, 1, 2];
const WATCH_ID = 1000;

let provider;

function setUpProvider(platform) {
  jest.resetAllMocks();
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', platform);
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue({ [FINE]: 'denied', [COARSE]: 'denied' });
  NativeEarshot.getLocationPermission.mockResolvedValue('undetermined');
  Geolocation.watchPosition.mockReturnValue(WATCH_ID);
  provider = createLocationProvider();
}

// Ends a pending read, which holds a subscription to the shared native watch.
afterEach(() => jest.runOnlyPendingTimers());

function getRequest(requestIndex) {
  const method = Platform.OS === 'ios' ? 'watchPosition' : 'getCurrentPosition';
  return Geolocation[method].mock.calls[requestIndex];
}

function emitPosition(requestIndex, accuracy, ageMs = 0) {
  getRequest(requestIndex)[0]({
    timestamp: Date.now() - ageMs,
    coords: { latitude: 48.85, longitude: 2.33, accuracy },
  });
}

function emitError(requestIndex, code) {
  getRequest(requestIndex)[1]({ code });
}

const createLocatedResult = accuracyM => ({
  status: 'located',
  position: { lat: 48.85, lon: 2.33, accuracyM },
});

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => setUpProvider(platform));

  test('configures foreground use without implicit prompts', () => {
    expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
      skipPermissionRequests: true,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      locationProvider: 'android',
    });
  });

  test('getPermission never prompts', async () => {
    expect(await provider.getPermission()).toBe('undetermined');
    expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
    expect(getRequest(0)).toBeUndefined();
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  test('an accurate position resolves at once', async () => {
    const result = provider.getPosition();
    emitPosition(0, 12);
    expect(await result).toEqual(createLocatedResult(12));
  });

  test('times out when the library never calls back', async () => {
    const result = provider.getPosition();
    jest.advanceTimersByTime(LOCATION_TIMEOUT_MS);
    expect(await result).toEqual({ status: 'timeout' });
  });

  test('concurrent permission requests share one prompt', async () => {
    Geolocation.requestAuthorization.mockImplementation(onGrant => onGrant());
    await Promise.all([provider.requestPermission(), provider.requestPermission()]);
    expect(
      platform === 'ios' ? Geolocation.requestAuthorization : PermissionsAndroid.requestMultiple,
    ).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS only', () => {
  beforeEach(() => setUpProvider('ios'));

  test.each([
    ['granted', 0],
    ['denied', 1],
  ])('a prompt can resolve with %s', async (expected, callbackIndex) => {
    Geolocation.requestAuthorization.mockImplementation((...callbacks) =>
      callbacks[callbackIndex](),
    );
    expect(await provider.requestPermission()).toBe(expected);
  });

  test.each(['granted', 'denied'])(
    'a %s permission resolves without the library, which would not call back',
    async permission => {
      NativeEarshot.getLocationPermission.mockResolvedValue(permission);
      expect(await provider.requestPermission()).toBe(permission);
    },
  );

  test('watches without a distance filter, and clears the watch at the timeout', () => {
    provider.getPosition();
    expect(getRequest(0)[2]).toEqual({ enableHighAccuracy: true, distanceFilter: 0 });
    jest.advanceTimersByTime(LOCATION_TIMEOUT_MS);
    expect(Geolocation.clearWatch.mock.calls).toEqual([[WATCH_ID]]);
  });

  test('concurrent reads share one watch, and a later read starts another', async () => {
    const results = Promise.all([provider.getPosition(), provider.getPosition()]);
    emitPosition(0, 12);
    expect(await results).toEqual([createLocatedResult(12), createLocatedResult(12)]);
    provider.getPosition();
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['a cached position', () => emitPosition(0, 5, 3_600_000)],
    ['an invalid position', () => emitPosition(0, -1)],
    ['a coarse first position', () => emitPosition(0, 1414)],
    ['a transient error', () => emitError(0, 2)],
  ])('%s gives way to the next position', async (_name, emitFirstEvent) => {
    const result = provider.getPosition();
    emitFirstEvent();
    emitPosition(0, 20);
    expect(await result).toEqual(createLocatedResult(20));
  });

  test('under an approximate grant, accepts a position that is 10 minutes old', async () => {
    const result = provider.getPosition();
    emitPosition(0, 2000, 600_000);
    jest.advanceTimersByTime(REFINEMENT_TIMEOUT_MS);
    expect(await result).toEqual(createLocatedResult(2000));
  });

  test('error code 1 becomes denied', async () => {
    const result = provider.getPosition();
    emitError(0, 1);
    expect(await result).toEqual({ status: 'denied' });
  });

  test('openLocationSettings opens the settings of the app', async () => {
    await provider.openLocationSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('on Android only', () => {
  beforeEach(() => setUpProvider('android'));

  test('requests both permissions together', async () => {
    await provider.requestPermission();
    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
  });

  test('an approximate grant counts as granted', async () => {
    PermissionsAndroid.requestMultiple.mockResolvedValue({ [FINE]: 'denied', [COARSE]: 'granted' });
    expect(await provider.requestPermission()).toBe('granted');
  });

  test('a first refusal leaves the permission undetermined', async () => {
    await provider.requestPermission();
    expect(await provider.getPermission()).toBe('undetermined');
  });

  test('a request under an approximate grant does not prompt for a precise one', async () => {
    NativeEarshot.getLocationPermission.mockResolvedValue('granted');
    await provider.requestPermission();
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  describe('after never_ask_again', () => {
    beforeEach(() => {
      PermissionsAndroid.requestMultiple.mockResolvedValueOnce({
        [FINE]: 'never_ask_again',
        [COARSE]: 'never_ask_again',
      });
      return provider.requestPermission();
    });

    test('the permission is denied', async () => {
      expect(await provider.getPermission()).toBe('denied');
    });

    test('a request still reaches the system', async () => {
      PermissionsAndroid.requestMultiple.mockResolvedValue({ [COARSE]: 'granted' });
      expect(await provider.requestPermission()).toBe('granted');
    });

    test('a grant in the system settings overrides the refusal', async () => {
      NativeEarshot.getLocationPermission.mockResolvedValue('granted');
      expect(await provider.getPermission()).toBe('granted');
    });

    test('opening the settings, which offer "Ask every time", resets the refusal', async () => {
      await provider.openPermissionSettings();
      expect(await provider.getPermission()).toBe('undetermined');
    });
  });

  test('a position request limits its duration and the age of the result', () => {
    provider.getPosition();
    expect(Geolocation.getCurrentPosition.mock.calls[0][2]).toEqual({
      enableHighAccuracy: true,
      timeout: 8000,
      maximumAge: 15_000,
    });
  });

  test('queries GPS and the network provider in parallel', () => {
    provider.getPosition();
    expect(
      Geolocation.getCurrentPosition.mock.calls.map(call => call[2].enableHighAccuracy),
    ).toEqual([true, false]);
  });

  test('under an approximate grant, accepts a position that is 10 minutes old', async () => {
    const result = provider.getPosition();
    emitError(GPS, 2);
    expect(getRequest(APPROXIMATE)[2].maximumAge).toBeGreaterThan(600_000);
    emitPosition(APPROXIMATE, 2000, 600_000);
    jest.advanceTimersByTime(REFINEMENT_TIMEOUT_MS);
    expect(await result).toEqual(createLocatedResult(2000));
  });

  test('without GPS, discards a precise position that is 10 minutes old', async () => {
    const result = provider.getPosition();
    emitError(GPS, 2);
    emitPosition(APPROXIMATE, 20, 600_000);
    emitPosition(NETWORK, 60);
    expect(await result).toEqual(createLocatedResult(60));
  });

  test('returns the more accurate of two positions', async () => {
    const result = provider.getPosition();
    emitPosition(NETWORK, 300);
    emitPosition(GPS, 45);
    expect(await result).toEqual(createLocatedResult(45));
  });

  test('indoors, returns the network position without waiting for the GPS timeout', async () => {
    const result = provider.getPosition();
    emitPosition(NETWORK, 60);
    jest.advanceTimersByTime(REFINEMENT_TIMEOUT_MS);
    expect(await result).toEqual(createLocatedResult(60));
  });

  test('location is off when both providers are unavailable', async () => {
    const result = provider.getPosition();
    emitError(GPS, 2);
    emitError(NETWORK, 2);
    emitError(APPROXIMATE, 2);
    expect(await result).toEqual({ status: 'locationOff' });
  });

  test('one unavailable provider and one silent provider time out', async () => {
    const result = provider.getPosition();
    emitError(NETWORK, 2);
    jest.advanceTimersByTime(LOCATION_TIMEOUT_MS);
    expect(await result).toEqual({ status: 'timeout' });
  });

  test('openLocationSettings opens the system location screen', async () => {
    await provider.openLocationSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});

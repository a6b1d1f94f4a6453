import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { LOCATION_TIMEOUT_MS } from '../../LocationProvider';
import { createLocationProvider } from '../createLocationProvider';
import { REFINEMENT_TIMEOUT_MS } from '../readPosition';
import NativeEarshot from '../specs/NativeEarshot';
import { WATCH_IDLE_TIMEOUT_MS } from '../watchPosition';

// The library's JavaScript runs unchanged, above a mock of its native module.
jest.mock('@react-native-community/geolocation', () => {
  jest.requireActual('react-native').NativeModules.RNCGeolocation = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    setConfiguration: jest.fn(),
  };
  return jest.requireActual('@react-native-community/geolocation');
});
jest.mock('../specs/NativeEarshot', () => ({ getLocationPermission: jest.fn() }));

const nativeModule = NativeModules.RNCGeolocation;
const METRES_PER_DEGREE = 111_195;

let provider;
let results;
let stopWatch;
let isObserving;
let pendingRequests;

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);
const setAppState = state => AppState.addEventListener.mock.lastCall[1](state);
const listStatuses = () => results.map(({ status }) => status);
const listOffsetsM = () =>
  results.map(({ position }) => Math.round(position.lat * METRES_PER_DEGREE));

function createResponse(offsetM, { accuracy = 10, ageMs = 0 } = {}) {
  return {
    timestamp: Date.now() - ageMs,
    coords: { latitude: offsetM / METRES_PER_DEGREE, longitude: 0, accuracy },
  };
}

function emitWatchEvent(...args) {
  if (isObserving) DeviceEventEmitter.emit('geolocationDidChange', createResponse(...args));
}

function resolveRequests(...args) {
  pendingRequests.splice(0).forEach(({ onSuccess }) => onSuccess(createResponse(...args)));
}

async function rejectRequests(code) {
  while (pendingRequests.length > 0) pendingRequests.shift().onError({ code });
  await advanceTime(0);
}

async function emitPosition(...args) {
  await advanceTime(0);
  emitWatchEvent(...args);
  resolveRequests(...args);
  await advanceTime(0);
}

async function startWatch(platform, permission = 'granted') {
  jest.replaceProperty(Platform, 'OS', platform);
  NativeEarshot.getLocationPermission.mockResolvedValue(permission);
  AppState.currentState = 'active';
  [results, pendingRequests, isObserving] = [[], [], false];
  Object.assign(nativeModule, {
    startObserving: () => (isObserving = true),
    stopObserving: () => (isObserving = false),
    getCurrentPosition: (_options, onSuccess, onError) =>
      pendingRequests.push({ onSuccess, onError }),
  });
  provider = createLocationProvider();
  stopWatch = provider.watchPosition(result => results.push(result));
  await advanceTime(0);
}

afterEach(async () => {
  stopWatch();
  await advanceTime(LOCATION_TIMEOUT_MS);
});

describe.each(['ios', 'android'])('on %s', platform => {
  test('reports denied without a grant', async () => {
    await startWatch(platform, 'undetermined');
    expect(listStatuses()).toEqual(['denied']);
  });

  test('a coarse first position is not reported when a better one follows', async () => {
    await startWatch(platform);
    emitWatchEvent(900, { accuracy: 1414 });
    await emitPosition(0);
    expect(listOffsetsM()).toEqual([0]);
  });

  test('a read that ends after the watch has stopped is not reported', async () => {
    await startWatch(platform);
    stopWatch();
    await emitPosition(0);
    expect(results).toEqual([]);
  });

  describe('after the first position', () => {
    beforeEach(async () => {
      await startWatch(platform);
      await emitPosition(0);
    });

    test('reports a move once it adds up to the distance filter', () => {
      [2, 4, 6, 8].forEach(offsetM => emitWatchEvent(offsetM));
      expect(listOffsetsM()).toEqual([0, 6]);
    });

    test('reports a better accuracy at the same point', () => {
      emitWatchEvent(0, { accuracy: 4 });
      expect(results.at(-1).position.accuracyM).toBe(4);
    });

    test('discards a stale position', () => {
      emitWatchEvent(500, { ageMs: 60_000 });
      expect(listOffsetsM()).toEqual([0]);
    });

    test('reports a lost position once, and then its return', async () => {
      await advanceTime(3 * (WATCH_IDLE_TIMEOUT_MS + LOCATION_TIMEOUT_MS));
      emitWatchEvent(0);
      expect(listStatuses()).toEqual(['located', 'timeout', 'located']);
    });

    test('reports a revoked permission', () => {
      DeviceEventEmitter.emit('geolocationError', { code: 1 });
      expect(listStatuses()).toEqual(['located', 'denied']);
    });

    test('continues after an overlapping getPosition', async () => {
      void provider.getPosition();
      await emitPosition(0);
      emitWatchEvent(20);
      expect(listOffsetsM()).toEqual([0, 20]);
    });

    test.each([
      ['stopping the watch', () => stopWatch()],
      ['entering the background', () => setAppState('background')],
    ])('%s ends all location use', async (_name, stop) => {
      stop();
      await advanceTime(WATCH_IDLE_TIMEOUT_MS);
      expect({ isObserving, pendingRequests }).toEqual({ isObserving: false, pendingRequests: [] });
    });

    test('reports an unchanged position again on returning to the foreground', async () => {
      setAppState('background');
      setAppState('active');
      await emitPosition(0);
      expect(listOffsetsM()).toEqual([0, 0]);
    });
  });
});

describe('on Android only', () => {
  beforeEach(async () => {
    await startWatch('android');
    await emitPosition(0);
    await advanceTime(WATCH_IDLE_TIMEOUT_MS);
  });

  test('follows the network provider while GPS is silent', async () => {
    pendingRequests.shift();
    resolveRequests(50, { accuracy: 60 });
    await advanceTime(REFINEMENT_TIMEOUT_MS);
    expect(listOffsetsM()).toEqual([0, 50]);
  });

  test('a read does not overwrite a later event of the watch', async () => {
    emitWatchEvent(20);
    resolveRequests(0);
    await advanceTime(0);
    expect(listOffsetsM()).toEqual([0, 20]);
  });

  test('reports that location was turned off, for which the library has no event', async () => {
    await rejectRequests(2);
    expect(listStatuses()).toEqual(['located', 'locationOff']);
  });

  test('registers the watch again after location was off', async () => {
    await rejectRequests(2);
    isObserving = false;
    await advanceTime(WATCH_IDLE_TIMEOUT_MS);
    expect(isObserving).toBe(true);
  });
});

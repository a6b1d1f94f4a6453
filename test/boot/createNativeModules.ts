import { DeviceEventEmitter } from 'react-native';
import { createNativeSqlite } from '../fakes/createNativeSqlite';
import { FLORE } from '../fixtures/packs';

const createEventMethods = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });
const resolveWith = value => jest.fn(async () => value);

/** The native modules of a fresh install at Café de Flore, by their registered names. */
export async function createNativeModules(platform) {
  const storedValues = new Map();
  let permission = 'undetermined';
  const createPosition = () => ({
    timestamp: Date.now(),
    coords: { latitude: FLORE.lat, longitude: FLORE.lon, accuracy: 10 },
  });

  return {
    CloudStoreModule: {
      ...createEventMethods(),
      getConstants: () => ({}),
      kvSync: resolveWith(),
      kvGetItem: resolveWith(),
      kvSetItem: resolveWith(),
    },
    NativeEarshot: {
      writeRotationSet: resolveWith(),
      getLocationPermission: async () => permission,
    },
    PermissionsAndroid: {
      async requestMultiplePermissions(names) {
        permission = 'granted';
        return Object.fromEntries(names.map(name => [name, permission]));
      },
    },
    RNAsyncStorage: {
      legacy_multiGet: async keys => keys.map(key => [key, storedValues.get(key)]),
      legacy_multiSet: async entries => entries.forEach(entry => storedValues.set(...entry)),
    },
    RNCGeolocation: {
      ...createEventMethods(),
      setConfiguration: jest.fn(),
      requestAuthorization(onGrant) {
        permission = 'granted';
        onGrant();
      },
      getCurrentPosition: (_options, onPosition) => setTimeout(() => onPosition(createPosition())),
      startObserving: () =>
        setTimeout(() => DeviceEventEmitter.emit('geolocationDidChange', createPosition())),
      stopObserving: jest.fn(),
    },
    RNCNetInfo: {
      ...createEventMethods(),
      configure: jest.fn(),
      getCurrentState: resolveWith({ isConnected: true }),
    },
    RNHapticFeedback: { trigger: jest.fn() },
    SQLite: await createNativeSqlite(platform),
    TextToSpeech: {
      ...createEventMethods(),
      getInitStatus: resolveWith(),
      voices: resolveWith([{ id: 'thomas', language: 'fr-FR', quality: 300 }]),
      setDefaultVoice: resolveWith(),
      setDefaultRate: resolveWith(),
      setIgnoreSilentSwitch: resolveWith(),
      speak: resolveWith(1),
      stop: resolveWith(),
    },
  };
}

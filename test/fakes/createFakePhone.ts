import { AxiosError } from 'axios';
import { createMemoryAccessFlagStore } from '../../dev/standIns/createMemoryAccessFlagStore';
import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import { createContentHost } from '../../src/api/createContentHost';
import { createPlaceService } from '../../src/api/createPlaceService';
import { migrateDatabase } from '../../src/database/migrations';
import { importPack } from '../../src/database/packImport';
import { SETTINGS_KEY } from '../../src/store/settingsStore';
import { FLORE } from '../fixtures/packs';
import { createFakeServer } from './createFakeServer';
import { createTestDatabase } from './createTestDatabase';

function createEmitter() {
  const listeners = new Set();
  return {
    getListenerCount: () => listeners.size,
    emit: value => listeners.forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * A phone whose state a test can set and inspect. With `installedCodes`, it has finished
 * onboarding and holds those packs. It outlives a render, so rendering again is a restart.
 */
export async function createFakePhone({ installedCodes, settings = {}, favouriteIds = [] } = {}) {
  const server = createFakeServer();
  const database = await createTestDatabase();
  const connectivityChanges = createEmitter();
  const links = createEmitter();
  const positions = createEmitter();

  function watchPosition(listener) {
    let isStopped = false;
    const reportResult = () =>
      isStopped ||
      listener(phone.permission === 'granted' ? phone.positionResult : { status: 'denied' });
    const unsubscribe = positions.subscribe(reportResult);
    queueMicrotask(reportResult);
    return () => {
      isStopped = true;
      unsubscribe();
    };
  }

  const phone = {
    server,
    isOnline: true,
    permission: installedCodes ? 'granted' : 'undetermined',
    positionResult: { status: 'located', position: { ...FLORE, accuracyM: 10 } },
    hasVoice: true,
    initialUrl: null,
    rotationSet: undefined,
    openLink: links.emit,
    setOnline(isOnline) {
      phone.isOnline = isOnline;
      connectivityChanges.emit();
    },
    getWatchCount: positions.getListenerCount,
    setPositionResult(result) {
      phone.positionResult = result;
      positions.emit();
    },
    moveTo(position, accuracyM = 10) {
      phone.setPositionResult({ status: 'located', position: { ...position, accuracyM } });
    },
    services: {
      accessFlagStore: createMemoryAccessFlagStore(),
      connectivity: {
        isOnline: async () => phone.isOnline,
        subscribe: connectivityChanges.subscribe,
      },
      contentHost: createContentHost(server.httpClient),
      database,
      deepLinkSource: { getInitialUrl: async () => phone.initialUrl, subscribe: links.subscribe },
      haptics: { playTap: jest.fn() },
      locationProvider: {
        getPermission: async () => phone.permission,
        requestPermission: jest.fn(async () => {
          if (phone.permission === 'undetermined') phone.permission = 'granted';
          return phone.permission;
        }),
        getPosition: jest.fn(async () => phone.positionResult),
        watchPosition: jest.fn(watchPosition),
        openPermissionSettings: jest.fn(async () => undefined),
        openLocationSettings: jest.fn(async () => undefined),
      },
      placeService: createPlaceService(server.httpClient),
      privacyPolicyUrl: 'https://earshot.example/privacy',
      sharing: { shareText: jest.fn(async () => undefined) },
      speaker: {
        speak: jest.fn(async () => undefined),
        stop: jest.fn(async () => undefined),
        hasVoice: async () => phone.hasVoice,
      },
      storage: createMemoryStorage(),
      widgetStore: {
        writeRotationSet: async rotationSet => void (phone.rotationSet = rotationSet),
      },
    },
  };

  const sendRequest = server.httpClient.defaults.adapter;
  server.httpClient.defaults.adapter = async config => {
    if (phone.isOnline) return sendRequest(config);
    server.requests.push(config);
    throw new AxiosError('Network Error');
  };

  if (installedCodes) {
    await migrateDatabase(database);
    for (const code of installedCodes)
      await importPack(database, server.getPublishedPack(code), 1_600_000);
    for (const id of favouriteIds)
      database.connection.run(
        'INSERT INTO favourites (phraseId, languageCode, createdAt) VALUES (?, ?, ?)',
        [id, id.slice(0, 2), '2027-01-01T00:00:00.000Z'],
      );
    await phone.services.storage.setItem(
      SETTINGS_KEY,
      JSON.stringify({ locationPrompted: true, ...settings }),
    );
  }
  return phone;
}

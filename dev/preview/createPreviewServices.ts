import { AxiosError } from 'axios';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import { createContentHost } from '../../src/api/createContentHost';
import { createHttpClient } from '../../src/api/createHttpClient';
import { createPlaceService } from '../../src/api/createPlaceService';
import type { Database } from '../../src/services/Database';
import type { Services } from '../../src/services/Services';
import { createFakePlaceService } from '../standIns/createFakePlaceService';
import { createMemoryAccessFlagStore } from '../standIns/createMemoryAccessFlagStore';
import { createSqlJsDatabase } from '../standIns/createSqlJsDatabase';
import { createBrowserSpeaker } from './createBrowserSpeaker';
import { createPreviewLocationProvider } from './createPreviewLocationProvider';
import type { PreviewOptions } from './previewOptions';

const DATABASE_KEY = 'earshot.db';

async function openSavedDatabase(): Promise<Database> {
  return createSqlJsDatabase(
    await initSqlJs({ locateFile: () => sqlWasmUrl }),
    await get<Uint8Array>(DATABASE_KEY),
    connection => set(DATABASE_KEY, connection.export()),
  );
}

export async function createPreviewServices(options: PreviewOptions): Promise<Services> {
  // Vite proxies the API paths to the server.
  const httpClient = createHttpClient('/');
  if (options.isOffline) {
    httpClient.defaults.adapter = () => Promise.reject(new AxiosError('Network Error'));
  }
  const database = await openSavedDatabase();
  return {
    accessFlagStore: createMemoryAccessFlagStore(),
    connectivity: { isOnline: async () => !options.isOffline, subscribe: () => () => undefined },
    contentHost: createContentHost(httpClient),
    database,
    deepLinkSource: { getInitialUrl: async () => options.link, subscribe: () => () => undefined },
    haptics: { playTap: () => undefined },
    locationProvider: createPreviewLocationProvider(database),
    placeService: options.placeMode
      ? createFakePlaceService(options.placeMode)
      : createPlaceService(httpClient),
    // The preview has no share sheet, so a dialog shows the text.
    sharing: { shareText: async text => alert(text) },
    speaker: createBrowserSpeaker(options.isVoiceMissing),
    storage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    widgetStore: { writeRotationSet: async () => undefined },
  };
}

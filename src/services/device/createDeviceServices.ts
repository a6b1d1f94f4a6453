import { API_URL } from '@env';
import { createContentHost } from '../../api/createContentHost';
import { createHttpClient } from '../../api/createHttpClient';
import { createPlaceService } from '../../api/createPlaceService';
import type { Services } from '../Services';
import { createAccessFlagStore } from './createAccessFlagStore';
import { createConnectivity } from './createConnectivity';
import { createDatabase } from './createDatabase';
import { createDeepLinkSource } from './createDeepLinkSource';
import { createHaptics } from './createHaptics';
import { createKeyValueStorage } from './createKeyValueStorage';
import { createLocationProvider } from './createLocationProvider';
import { createSpeaker } from './createSpeaker';
import { createWidgetStore } from './createWidgetStore';
import { resolveApiUrl } from './resolveApiUrl';

export function createDeviceServices(): Services {
  const httpClient = createHttpClient(resolveApiUrl(API_URL, __DEV__));
  const storage = createKeyValueStorage();
  return {
    accessFlagStore: createAccessFlagStore(),
    connectivity: createConnectivity(),
    contentHost: createContentHost(httpClient),
    database: createDatabase(),
    deepLinkSource: createDeepLinkSource(),
    haptics: createHaptics(),
    locationProvider: createLocationProvider(storage),
    placeService: createPlaceService(httpClient),
    speaker: createSpeaker(),
    storage,
    widgetStore: createWidgetStore(),
  };
}

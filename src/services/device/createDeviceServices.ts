import { API_URL, PRIVACY_POLICY_URL } from '@env';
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
import { createSharing } from './createSharing';
import { createSpeaker } from './createSpeaker';
import { createWidgetStore } from './createWidgetStore';
import { resolveApiUrl } from './resolveApiUrl';

export function createDeviceServices(): Services {
  const httpClient = createHttpClient(resolveApiUrl(API_URL, __DEV__));
  return {
    accessFlagStore: createAccessFlagStore(),
    connectivity: createConnectivity(),
    contentHost: createContentHost(httpClient),
    database: createDatabase(),
    deepLinkSource: createDeepLinkSource(),
    haptics: createHaptics(),
    locationProvider: createLocationProvider(),
    placeService: createPlaceService(httpClient),
    privacyPolicyUrl: PRIVACY_POLICY_URL,
    sharing: createSharing(),
    speaker: createSpeaker(),
    storage: createKeyValueStorage(),
    widgetStore: createWidgetStore(),
  };
}

import type { AccessFlagStore } from './AccessFlagStore';
import type { Connectivity } from './Connectivity';
import type { ContentHost } from './ContentHost';
import type { Database } from './Database';
import type { DeepLinkSource } from './DeepLinkSource';
import type { Haptics } from './Haptics';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocationProvider } from './LocationProvider';
import type { PlaceService } from './PlaceService';
import type { Sharing } from './Sharing';
import type { Speaker } from './Speaker';
import type { WidgetStore } from './WidgetStore';

export interface Services {
  accessFlagStore: AccessFlagStore;
  connectivity: Connectivity;
  contentHost: ContentHost;
  database: Database;
  deepLinkSource: DeepLinkSource;
  haptics: Haptics;
  locationProvider: LocationProvider;
  placeService: PlaceService;
  /** The publisher's privacy policy and contact page. Every release build has one. */
  privacyPolicyUrl?: string;
  sharing: Sharing;
  speaker: Speaker;
  storage: KeyValueStorage;
  widgetStore: WidgetStore;
}

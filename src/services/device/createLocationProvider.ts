import Geolocation from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type { KeyValueStorage } from '../KeyValueStorage';
import type { LocationPermission, LocationProvider, PositionResult } from '../LocationProvider';
import { readPosition } from './readPosition';
import NativeEarshot from './specs/NativeEarshot';

const REFUSAL_KEY = 'earshot.locationRefused';

async function getSystemPermission(): Promise<LocationPermission> {
  const permission = await NativeEarshot.getLocationPermission();
  return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
}

export function createLocationProvider(storage: KeyValueStorage): LocationProvider {
  const isAndroid = Platform.OS === 'android';

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // `playServices` ignores timeouts and crashes on overlapping requests.
    locationProvider: 'android',
  });

  /** Android does not distinguish a refusal from a permission that was never requested. */
  async function getAndroidPermission(): Promise<LocationPermission> {
    const isGranted = (await getSystemPermission()) === 'granted';
    const wasRefused = (await storage.getItem(REFUSAL_KEY)) === 'true';
    if (!isGranted) return wasRefused ? 'denied' : 'undetermined';
    // A grant can expire ("Only this time"), and the app must then be able to prompt again.
    if (wasRefused) await storage.setItem(REFUSAL_KEY, 'false');
    return 'granted';
  }

  async function promptOnAndroid(): Promise<LocationPermission> {
    const results = await PermissionsAndroid.requestMultiple([
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ]);
    if (Object.values(results).includes('granted')) return 'granted';
    await storage.setItem(REFUSAL_KEY, 'true');
    return 'denied';
  }

  function promptOnIos(): Promise<LocationPermission> {
    return new Promise(resolve =>
      Geolocation.requestAuthorization(
        () => resolve('granted'),
        () => resolve('denied'),
      ),
    );
  }

  let pendingRead: Promise<PositionResult> | undefined;

  /** Concurrent callers share one read, since the library's ids of overlapping watches collide. */
  function getPosition(): Promise<PositionResult> {
    pendingRead ??= readPosition().finally(() => {
      pendingRead = undefined;
    });
    return pendingRead;
  }

  const getPermission = isAndroid ? getAndroidPermission : getSystemPermission;

  return {
    getPermission,
    async requestPermission() {
      // On iOS, `requestAuthorization` never calls back once the status is settled.
      const permission = await getPermission();
      if (permission !== 'undetermined') return permission;
      return isAndroid ? promptOnAndroid() : promptOnIos();
    },
    getPosition,
    openPermissionSettings: () => Linking.openSettings(),
    openLocationSettings: () =>
      isAndroid
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}

import Geolocation from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import type { LocationPermission, LocationProvider, PositionResult } from '../LocationProvider';
import { coalesceCalls } from './coalesceCalls';
import { readPosition } from './readPosition';
import NativeEarshot from './specs/NativeEarshot';
import { watchPosition } from './watchPosition';

function promptOnIos(): Promise<LocationPermission> {
  return new Promise(resolve =>
    Geolocation.requestAuthorization(
      () => resolve('granted'),
      () => resolve('denied'),
    ),
  );
}

export function createLocationProvider(): LocationProvider {
  const isAndroid = Platform.OS === 'android';
  // Android reveals this only in a request's result. It is not persisted, because the app cannot
  // detect that the user has selected "Ask every time" since.
  let isPromptBlocked = false;

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // `playServices` ignores timeouts and crashes on overlapping requests.
    locationProvider: 'android',
  });

  async function getPermission(): Promise<LocationPermission> {
    const permission = await NativeEarshot.getLocationPermission();
    if (permission === 'granted') return 'granted';
    return permission === 'denied' || isPromptBlocked ? 'denied' : 'undetermined';
  }

  async function requestAndroidPermission(): Promise<LocationPermission> {
    // Requesting both under an approximate grant would prompt for a precise one.
    if ((await getPermission()) === 'granted') return 'granted';
    const results = await PermissionsAndroid.requestMultiple([
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ]);
    // A precise grant includes the coarse permission.
    const result = results['android.permission.ACCESS_COARSE_LOCATION'];
    isPromptBlocked = result === 'never_ask_again';
    if (result === 'granted') return 'granted';
    return isPromptBlocked ? 'denied' : 'undetermined';
  }

  async function requestIosPermission(): Promise<LocationPermission> {
    // `requestAuthorization` never calls back once the status is settled.
    const permission = await getPermission();
    return permission === 'undetermined' ? promptOnIos() : permission;
  }

  const getPosition = coalesceCalls(readPosition);

  /** Without a grant, Android reports that location is off, and iOS may report nothing. */
  async function getPermittedPosition(): Promise<PositionResult> {
    return (await getPermission()) === 'granted' ? getPosition() : { status: 'denied' };
  }

  return {
    getPermission,
    requestPermission: coalesceCalls(isAndroid ? requestAndroidPermission : requestIosPermission),
    getPosition,
    watchPosition: listener => watchPosition(getPermittedPosition, listener),
    openPermissionSettings() {
      isPromptBlocked = false;
      return Linking.openSettings();
    },
    openLocationSettings: () =>
      isAndroid
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}

import {
  LOCATION_TIMEOUT_MS,
  type LocationPermission,
  type LocationProvider,
  type PositionResult,
} from '../../src/services/LocationProvider';
import type { PreviewOptions } from './previewOptions';

const PERMISSION_KEY = 'preview.locationPermission';

export function createPreviewLocationProvider({
  locationFailure,
  position,
}: PreviewOptions): LocationProvider {
  async function getPermission(): Promise<LocationPermission> {
    if (locationFailure === 'denied') return 'denied';
    return localStorage.getItem(PERMISSION_KEY) ? 'granted' : 'undetermined';
  }

  async function getPosition(): Promise<PositionResult> {
    if ((await getPermission()) !== 'granted') return { status: 'denied' };
    if (locationFailure === 'off') return { status: 'locationOff' };
    if (locationFailure !== 'timeout') return { status: 'located', position };
    await new Promise(resolve => setTimeout(resolve, LOCATION_TIMEOUT_MS));
    return { status: 'timeout' };
  }

  // The preview has no system settings, so opening them removes the simulated failure.
  async function clearLocationFailure(): Promise<void> {
    const url = new URL(location.href);
    url.searchParams.delete('location');
    url.searchParams.delete('accuracyM');
    localStorage.setItem(PERMISSION_KEY, 'granted');
    location.assign(url);
  }

  return {
    getPermission,
    requestPermission() {
      localStorage.setItem(PERMISSION_KEY, 'granted');
      return getPermission();
    },
    getPosition,
    // The simulated position changes only with a page load, so a watch has one result.
    watchPosition(listener) {
      let isStopped = false;
      void getPosition().then(result => isStopped || listener(result));
      return () => void (isStopped = true);
    },
    openPermissionSettings: clearLocationFailure,
    openLocationSettings: clearLocationFailure,
  };
}

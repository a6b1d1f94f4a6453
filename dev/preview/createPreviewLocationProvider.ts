import type { Database } from '../../src/services/Database';
import {
  LOCATION_TIMEOUT_MS,
  type LocationPermission,
  type LocationProvider,
  type PositionResult,
} from '../../src/services/LocationProvider';
import { findHomePosition } from './findHomePosition';
import { readPreviewOptions } from './previewOptions';

const PERMISSION_KEY = 'preview.locationPermission';

const readOptions = () => readPreviewOptions(new URLSearchParams(location.search));

export function createPreviewLocationProvider(database: Database): LocationProvider {
  async function getPermission(): Promise<LocationPermission> {
    if (readOptions().locationFailure === 'denied') return 'denied';
    return localStorage.getItem(PERMISSION_KEY) ? 'granted' : 'undetermined';
  }

  async function getPosition(): Promise<PositionResult> {
    if ((await getPermission()) !== 'granted') return { status: 'denied' };
    const { locationFailure, position, accuracyM } = readOptions();
    if (locationFailure === 'off') return { status: 'locationOff' };
    if (locationFailure !== 'timeout') {
      const { lat, lon } = position ?? (await findHomePosition(database));
      return { status: 'located', position: { lat, lon, accuracyM } };
    }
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
    // The controls move the traveller by changing the URL, and announce that with `popstate`.
    watchPosition(listener) {
      let isStopped = false;
      const reportResult = () => void getPosition().then(result => isStopped || listener(result));
      reportResult();
      addEventListener('popstate', reportResult);
      return () => {
        isStopped = true;
        removeEventListener('popstate', reportResult);
      };
    },
    openPermissionSettings: clearLocationFailure,
    openLocationSettings: clearLocationFailure,
  };
}

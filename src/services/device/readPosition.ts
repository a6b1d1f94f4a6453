import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { LOCATION_TIMEOUT_MS, type PositionResult } from '../LocationProvider';

/** Both systems cache a position, which can be from another city. */
const MAX_POSITION_AGE_MS = 15_000;
/** Under an approximate grant, iOS refreshes its position only a few times an hour. */
const MAX_APPROXIMATE_POSITION_AGE_MS = 20 * 60_000;
const APPROXIMATE_ACCURACY_M = 1000;
const SUFFICIENT_ACCURACY_M = 30;
/** How long a less accurate position waits for a better one. Indoors, GPS never answers. */
export const REFINEMENT_TIMEOUT_MS = 2000;

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;

type ResultListener = (result: PositionResult) => void;

function toLocatedResult({ coords }: GeolocationResponse): PositionResult {
  return {
    status: 'located',
    position: { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy },
  };
}

function toAndroidFailure(errorCode: number): PositionResult {
  if (errorCode === PERMISSION_DENIED) return { status: 'denied' };
  return { status: errorCode === POSITION_UNAVAILABLE ? 'locationOff' : 'timeout' };
}

function requestAndroidPosition(enableHighAccuracy: boolean, onResult: ResultListener): void {
  Geolocation.getCurrentPosition(
    response => onResult(toLocatedResult(response)),
    ({ code }) => onResult(toAndroidFailure(code)),
    { enableHighAccuracy, timeout: LOCATION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
  );
}

/** A negative accuracy marks invalid coordinates. */
function isUsablePosition({ coords, timestamp }: GeolocationResponse): boolean {
  const isApproximate = coords.accuracy >= APPROXIMATE_ACCURACY_M;
  const maxAgeMs = isApproximate ? MAX_APPROXIMATE_POSITION_AGE_MS : MAX_POSITION_AGE_MS;
  return coords.accuracy >= 0 && Date.now() - timestamp <= maxAgeMs;
}

/**
 * On iOS, `getCurrentPosition` returns Core Location's first event whatever its age or accuracy,
 * so this watches instead. Returns the watch id.
 */
function watchIosPosition(onResult: ResultListener): number {
  return Geolocation.watchPosition(
    response => {
      if (isUsablePosition(response)) onResult(toLocatedResult(response));
    },
    // Disabled services also report PERMISSION_DENIED. After any other error, iOS keeps trying.
    ({ code }) => {
      if (code === PERMISSION_DENIED) onResult({ status: 'denied' });
    },
    { enableHighAccuracy: true, distanceFilter: 0 },
  );
}

function getAccuracyM(result: PositionResult): number {
  return result.status === 'located' ? result.position.accuracyM : Infinity;
}

/** Location is off only if every provider says so: GPS also does under an approximate grant. */
function selectBestResult(results: PositionResult[]): PositionResult {
  const bestAccuracyM = Math.min(...results.map(getAccuracyM));
  return (
    results.find(
      result => result.status !== 'locationOff' && getAccuracyM(result) === bestAccuracyM,
    ) ?? { status: 'locationOff' }
  );
}

/** On Android, high accuracy means GPS alone, so the network provider is queried in parallel. */
const ANDROID_HIGH_ACCURACY_MODES = [true, false];

export function readPosition(): Promise<PositionResult> {
  const isAndroid = Platform.OS === 'android';
  const maxResultCount = isAndroid ? ANDROID_HIGH_ACCURACY_MODES.length : Infinity;

  return new Promise(resolve => {
    const results: PositionResult[] = [];
    const timers = [setTimeout(resolveWithBestResult, LOCATION_TIMEOUT_MS)];
    let watchId: number | undefined;
    let isSettled = false;

    function resolveWithBestResult(): void {
      isSettled = true;
      timers.forEach(timer => clearTimeout(timer));
      if (watchId !== undefined) Geolocation.clearWatch(watchId);
      const hasPendingRequest = results.length < maxResultCount;
      resolve(selectBestResult(hasPendingRequest ? [...results, { status: 'timeout' }] : results));
    }

    function handleResult(result: PositionResult): void {
      if (isSettled) return;
      results.push(result);
      const isLastResult = results.length === maxResultCount || result.status === 'denied';
      if (isLastResult || getAccuracyM(result) <= SUFFICIENT_ACCURACY_M) resolveWithBestResult();
      else if (result.status === 'located') {
        timers.push(setTimeout(resolveWithBestResult, REFINEMENT_TIMEOUT_MS));
      }
    }

    if (isAndroid) {
      for (const mode of ANDROID_HIGH_ACCURACY_MODES) requestAndroidPosition(mode, handleResult);
    } else {
      watchId = watchIosPosition(handleResult);
    }
  });
}

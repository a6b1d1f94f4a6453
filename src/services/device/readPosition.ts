import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { LOCATION_TIMEOUT_MS, type PositionResult } from '../LocationProvider';
import {
  isUsablePosition,
  MAX_APPROXIMATE_POSITION_AGE_MS,
  MAX_POSITION_AGE_MS,
  PERMISSION_DENIED,
  POSITION_UNAVAILABLE,
  type ResultListener,
  subscribeToPositions,
  toLocatedResult,
} from './subscribeToPositions';

const SUFFICIENT_ACCURACY_M = 30;
/** How long a less accurate position waits for a better one. Indoors, GPS never answers. */
export const REFINEMENT_TIMEOUT_MS = 2000;

function toAndroidFailure(errorCode: number): PositionResult {
  if (errorCode === PERMISSION_DENIED) return { status: 'denied' };
  return { status: errorCode === POSITION_UNAVAILABLE ? 'locationOff' : 'timeout' };
}

function requestAndroidPosition(enableHighAccuracy: boolean, onResult: ResultListener): void {
  Geolocation.getCurrentPosition(
    response => onResult(toLocatedResult(response)),
    ({ code }) => {
      // GPS is unavailable under an approximate grant.
      if (enableHighAccuracy && code === POSITION_UNAVAILABLE) requestApproximatePosition(onResult);
      else onResult(toAndroidFailure(code));
    },
    { enableHighAccuracy, timeout: LOCATION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
  );
}

function requestApproximatePosition(onResult: ResultListener): void {
  Geolocation.getCurrentPosition(
    response =>
      onResult(isUsablePosition(response) ? toLocatedResult(response) : { status: 'timeout' }),
    ({ code }) => onResult(toAndroidFailure(code)),
    {
      enableHighAccuracy: false,
      timeout: LOCATION_TIMEOUT_MS,
      maximumAge: MAX_APPROXIMATE_POSITION_AGE_MS,
    },
  );
}

function getAccuracyM(result: PositionResult): number {
  return result.status === 'located' ? result.position.accuracyM : Infinity;
}

/** Location is off only if every provider says so. */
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
    let unsubscribe: (() => void) | undefined;
    let isSettled = false;

    function resolveWithBestResult(): void {
      isSettled = true;
      timers.forEach(timer => clearTimeout(timer));
      unsubscribe?.();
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
      // `getCurrentPosition` returns Core Location's first event whatever its age or accuracy.
      unsubscribe = subscribeToPositions(handleResult);
    }
  });
}

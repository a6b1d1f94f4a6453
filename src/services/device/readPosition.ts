import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { LOCATION_TIMEOUT_MS, type PositionResult } from '../LocationProvider';

/** Android's default is infinite, which can return a position from another city. */
const MAX_POSITION_AGE_MS = 15_000;
const SUFFICIENT_ACCURACY_M = 30;
/** How long a less accurate position waits for the other provider. Indoors, GPS never answers. */
export const REFINEMENT_TIMEOUT_MS = 2000;

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;

function toFailure(errorCode: number): PositionResult {
  if (errorCode === PERMISSION_DENIED) return { status: 'denied' };
  // On iOS this code means that there is no fix yet; disabled services report PERMISSION_DENIED.
  const isOff = errorCode === POSITION_UNAVAILABLE && Platform.OS === 'android';
  return { status: isOff ? 'locationOff' : 'timeout' };
}

function requestPosition(enableHighAccuracy: boolean, onResult: (result: PositionResult) => void) {
  Geolocation.getCurrentPosition(
    ({ coords }) =>
      onResult({
        status: 'located',
        position: { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy },
      }),
    ({ code }) => onResult(toFailure(code)),
    { enableHighAccuracy, timeout: LOCATION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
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
export function readPosition(): Promise<PositionResult> {
  const highAccuracyModes = Platform.OS === 'android' ? [true, false] : [true];

  return new Promise(resolve => {
    const results: PositionResult[] = [];
    const timers = [setTimeout(resolveWithBestResult, LOCATION_TIMEOUT_MS)];
    let isSettled = false;

    function resolveWithBestResult(): void {
      isSettled = true;
      timers.forEach(timer => clearTimeout(timer));
      const hasPendingRequest = results.length < highAccuracyModes.length;
      resolve(selectBestResult(hasPendingRequest ? [...results, { status: 'timeout' }] : results));
    }

    function handleResult(result: PositionResult): void {
      if (isSettled) return;
      results.push(result);
      const isLastResult = results.length === highAccuracyModes.length;
      if (isLastResult || getAccuracyM(result) <= SUFFICIENT_ACCURACY_M) resolveWithBestResult();
      else if (result.status === 'located') {
        timers.push(setTimeout(resolveWithBestResult, REFINEMENT_TIMEOUT_MS));
      }
    }

    highAccuracyModes.forEach(isHighAccuracy => requestPosition(isHighAccuracy, handleResult));
  });
}

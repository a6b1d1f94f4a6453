import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import type { PositionResult } from '../LocationProvider';

/** Both systems cache a position, which can be from another city. */
export const MAX_POSITION_AGE_MS = 15_000;
/** Under an approximate grant, both systems refresh the position only a few times an hour. */
export const MAX_APPROXIMATE_POSITION_AGE_MS = 20 * 60_000;
const APPROXIMATE_ACCURACY_M = 1000;

export const PERMISSION_DENIED = 1;
export const POSITION_UNAVAILABLE = 2;

export type ResultListener = (result: PositionResult) => void;

export function toLocatedResult({ coords }: GeolocationResponse): PositionResult {
  return {
    status: 'located',
    position: { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy },
  };
}

/** A negative accuracy marks invalid coordinates. */
export function isUsablePosition({ coords, timestamp }: GeolocationResponse): boolean {
  const isApproximate = coords.accuracy >= APPROXIMATE_ACCURACY_M;
  const maxAgeMs = isApproximate ? MAX_APPROXIMATE_POSITION_AGE_MS : MAX_POSITION_AGE_MS;
  return coords.accuracy >= 0 && Date.now() - timestamp <= maxAgeMs;
}

const listeners = new Set<ResultListener>();
let watchId: number | undefined;

function emitResult(result: PositionResult): void {
  [...listeners].forEach(listener => listener(result));
}

function clearWatch(): void {
  if (watchId !== undefined) Geolocation.clearWatch(watchId);
  watchId = undefined;
}

/**
 * Listeners share one native watch, since the library's ids of overlapping watches collide. Each
 * subscription restarts it, because a running watch can be silent while the phone is stationary.
 */
export function subscribeToPositions(listener: ResultListener): () => void {
  listeners.add(listener);
  clearWatch();
  watchId = Geolocation.watchPosition(
    response => {
      if (isUsablePosition(response)) emitResult(toLocatedResult(response));
    },
    // On iOS, disabled services also report PERMISSION_DENIED, and any other error is transient.
    ({ code }) => {
      if (code === PERMISSION_DENIED) emitResult({ status: 'denied' });
    },
    // A native distance filter would also suppress a more accurate position at the same point.
    { enableHighAccuracy: true, distanceFilter: 0 },
  );
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearWatch();
  };
}

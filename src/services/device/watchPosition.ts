import { AppState } from 'react-native';
import { getDistanceM } from '../../utils/geometry';
import type { PositionResult } from '../LocationProvider';
import { type ResultListener, subscribeToPositions } from './subscribeToPositions';

/** A smaller change of position or accuracy is not reported. */
const DISTANCE_FILTER_M = 5;
/** How long the native watch may be silent before a single read replaces its event. */
export const WATCH_IDLE_TIMEOUT_MS = 10_000;

type PositionReader = () => Promise<PositionResult>;

function hasChanged(previous: PositionResult | undefined, next: PositionResult): boolean {
  if (previous?.status !== 'located' || next.status !== 'located') {
    return previous?.status !== next.status;
  }
  return (
    getDistanceM(previous.position, next.position) >= DISTANCE_FILTER_M ||
    Math.abs(previous.position.accuracyM - next.position.accuracyM) >= DISTANCE_FILTER_M
  );
}

/**
 * Android's native watch uses GPS alone, so it is silent indoors, under an approximate grant and
 * after location is turned off. `readPosition` covers those cases, and detects a lost position.
 */
function startWatch(readPosition: PositionReader, listener: ResultListener): () => void {
  let reportedResult: PositionResult | undefined;
  let resultCount = 0;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function handleResult(result: PositionResult): void {
    resultCount++;
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => void pollPosition(), WATCH_IDLE_TIMEOUT_MS);
    if (!hasChanged(reportedResult, result)) return;
    reportedResult = result;
    listener(result);
  }

  // The first events are often coarse, and the first read waits for a better one.
  const subscribe = () => subscribeToPositions(result => reportedResult && handleResult(result));
  let unsubscribe = subscribe();

  async function pollPosition(): Promise<void> {
    // Android registers no watch while it has no provider.
    if (reportedResult?.status === 'locationOff' || reportedResult?.status === 'denied') {
      unsubscribe();
      unsubscribe = subscribe();
    }
    const initialResultCount = resultCount;
    const result = await readPosition();
    if (!isStopped && resultCount === initialResultCount) handleResult(result);
  }
  void pollPosition();

  return () => {
    isStopped = true;
    clearTimeout(idleTimer);
    unsubscribe();
  };
}

export function watchPosition(readPosition: PositionReader, listener: ResultListener): () => void {
  let stopWatch: (() => void) | undefined;

  function handleAppState(state: string): void {
    if (state === 'background') {
      stopWatch?.();
      stopWatch = undefined;
    } else {
      stopWatch ??= startWatch(readPosition, listener);
    }
  }

  const subscription = AppState.addEventListener('change', handleAppState);
  handleAppState(AppState.currentState);
  return () => {
    subscription.remove();
    stopWatch?.();
  };
}

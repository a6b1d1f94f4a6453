import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 60_000;

function subscribe(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Re-renders its caller when `getValue` returns another value for the current time. */
export function useClockValue<Value>(getValue: (timeMs: number) => Value): Value {
  return useSyncExternalStore(subscribe, () => getValue(Date.now()));
}

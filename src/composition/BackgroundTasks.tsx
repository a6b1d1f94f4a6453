import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccessFlag } from '../features/access/useAccessFlag';
import { useSearchIndexing } from '../features/search/useSearchIndex';
import { useWidgetSync } from '../features/widget/useRotationSet';
import { deviceKeys, packIndexKeys } from '../runtime/queryKeys';
import { useRuntime } from '../runtime/useRuntime';
import { useHasElapsed } from '../utils/useHasElapsed';

/** Keeps the tasks' SQL from queueing ahead of the first screen's. */
const START_DELAY_MS = 500;

function useSystemStateRefresh(): void {
  const { connectivity, queryClient } = useRuntime();
  useEffect(() => {
    const invalidateQueries = () => {
      for (const queryKey of [deviceKeys.all, packIndexKeys.all])
        void queryClient.invalidateQueries({ queryKey });
    };
    const unsubscribe = connectivity.subscribe(invalidateQueries);
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') invalidateQueries();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [connectivity, queryClient]);
}

function DeferredTasks() {
  useWidgetSync();
  useSearchIndexing();
  return null;
}

/** Runs the work that belongs to no screen. */
export function BackgroundTasks() {
  const hasDelayElapsed = useHasElapsed(START_DELAY_MS);
  useSystemStateRefresh();
  useAccessFlag();
  return hasDelayElapsed ? <DeferredTasks /> : null;
}

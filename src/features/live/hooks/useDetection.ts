import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { detectionKeys } from '../../../runtime/queryKeys';
import { useIsForeground } from '../../../runtime/useIsForeground';
import { useRuntime } from '../../../runtime/useRuntime';
import { detectPlaces } from '../detectPlaces';
import { QUERY_INTERVAL_MS } from '../throttlePlaceService';

/** Detects whenever Live comes to the foreground, and stops when it leaves. */
export function useDetection(isEnabled: boolean) {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused && isEnabled;

  useEffect(() => {
    if (!isActive) void runtime.queryClient.cancelQueries({ queryKey: detectionKeys.all });
  }, [runtime, isActive]);

  return useQuery({
    queryKey: detectionKeys.all,
    queryFn: ({ signal }) =>
      detectPlaces(runtime, runtime.settingsStore.getState().radiusM, signal),
    enabled: isActive,
    // A missing permission or position can be fixed in the system settings at any moment.
    staleTime: ({ state }) =>
      state.data?.status === 'detected' || state.data?.status === 'serviceFailure'
        ? QUERY_INTERVAL_MS
        : 0,
  });
}

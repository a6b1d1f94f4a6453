import { type Dispatch, useEffect, useEffectEvent } from 'react';
import { showToast } from '../../../components/ui/Toast';
import { useRuntime } from '../../../runtime/useRuntime';
import type { LiveEvent, LiveState } from '../state/liveState';
import { getDueQuery, getQueryDelayMs } from '../state/querySchedule';

/** Sends each due query as soon as the interval allows, for the position at that time. */
export function usePlaceQuery(state: LiveState, dispatch: Dispatch<LiveEvent>): void {
  const { placeService } = useRuntime();
  const dueQuery = getDueQuery(state);

  const reportFailure = useEffectEvent(() => {
    dispatch({ type: 'queryFailure' });
    if (state.visibility !== 'visible') return;
    showToast({ tone: 'warning', message: 'Nearby places unavailable' });
  });

  const sendQuery = useEffectEvent(async () => {
    if (!dueQuery) return;
    dispatch({ type: 'querySent', query: dueQuery, timeMs: Date.now() });
    try {
      const places = await placeService.nearby(dueQuery.lat, dueQuery.lon, dueQuery.radiusM);
      dispatch({ type: 'answer', places });
    } catch {
      reportFailure();
    }
  });

  const isDue = dueQuery !== null;
  const lastQueryTimeMs = state.query?.timeMs;
  useEffect(() => {
    if (!isDue) return;
    const timer = setTimeout(() => void sendQuery(), getQueryDelayMs(lastQueryTimeMs, Date.now()));
    return () => clearTimeout(timer);
  }, [isDue, lastQueryTimeMs]);
}

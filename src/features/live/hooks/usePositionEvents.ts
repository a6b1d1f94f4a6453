import { type Dispatch, useEffect } from 'react';
import { useInstalledPacks } from '../../../runtime/useInstalledPacks';
import { useRuntime } from '../../../runtime/useRuntime';
import { useSetting } from '../../../runtime/useSettings';
import { useLocationPermission } from '../../location/useLocationAccess';
import type { LiveEvent, LiveState } from '../state/liveState';
import { loadPositionEvent } from '../state/loadPositionEvent';

/** Follows the position while Live is visible. Never prompts for permission. */
export function usePositionEvents(
  { visibility, languageCode, refreshCount }: LiveState,
  dispatch: Dispatch<LiveEvent>,
): void {
  const runtime = useRuntime();
  const permission = useLocationPermission();
  const radiusM = useSetting('radiusM');
  // It is 0 until the packs are read, and changes with every import, also that of a place index.
  const contentTimeMs = useInstalledPacks().dataUpdatedAt;

  useEffect(() => {
    if (visibility !== 'visible' || !permission || !contentTimeMs) return;
    if (permission !== 'granted') {
      dispatch({
        type: 'positionFailure',
        status: permission === 'denied' ? 'denied' : 'notAsked',
      });
      return;
    }
    let latestLoad: Promise<LiveEvent> | undefined;
    const stopWatch = runtime.locationProvider.watchPosition(result => {
      const load = loadPositionEvent(runtime, result, languageCode, radiusM);
      latestLoad = load;
      void load.then(event => load === latestLoad && dispatch(event));
    });
    return () => {
      latestLoad = undefined;
      stopWatch();
    };
  }, [
    runtime,
    dispatch,
    visibility,
    permission,
    languageCode,
    radiusM,
    contentTimeMs,
    refreshCount,
  ]);
}

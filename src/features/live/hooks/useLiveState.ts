import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useReducer } from 'react';
import type { LanguageCode } from '../../../domain/models';
import { useIsForeground } from '../../../runtime/useIsForeground';
import { useRuntime } from '../../../runtime/useRuntime';
import { INITIAL_LIVE_STATE, type Visibility } from '../state/liveState';
import { reduceLive } from '../state/reduceLive';
import { usePlaceQuery } from './usePlaceQuery';
import { usePositionEvents } from './usePositionEvents';
import { useRegionSync } from './useRegionSync';

function useVisibility(): Visibility {
  const isFocused = useIsFocused();
  if (!useIsForeground()) return 'background';
  return isFocused ? 'visible' : 'covered';
}

/** Connects Live's reducer to the phone and the server. */
export function useLiveState(languageCode: LanguageCode | null) {
  const { connectivity } = useRuntime();
  const [state, dispatch] = useReducer(reduceLive, { ...INITIAL_LIVE_STATE, languageCode });
  if (state.languageCode !== languageCode) dispatch({ type: 'language', languageCode });

  // A layout effect, so that no frame says "You're here" of the position before an absence.
  const visibility = useVisibility();
  useLayoutEffect(() => {
    dispatch({ type: 'visibility', visibility, timeMs: Date.now() });
  }, [visibility]);

  useEffect(
    () =>
      connectivity.subscribe(() => {
        void connectivity.isOnline().then(isOnline => dispatch({ type: 'connectivity', isOnline }));
      }),
    [connectivity],
  );

  usePositionEvents(state, dispatch);
  usePlaceQuery(state, dispatch);
  useRegionSync(state, dispatch);
  return [state, dispatch] as const;
}

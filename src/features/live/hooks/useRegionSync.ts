import { type Dispatch, useEffect } from 'react';
import { useRuntime } from '../../../runtime/useRuntime';
import type { LiveEvent, LiveState } from '../state/liveState';

/** Shorter than a flight, during which the app may stay open without a position. */
const REGION_TIMEOUT_MS = 30 * 60 * 1000;

/** Shares the country with the other screens, and expires it when no position confirms it. */
export function useRegionSync(
  { region, visibility, locationStatus }: LiveState,
  dispatch: Dispatch<LiveEvent>,
): void {
  const { countryStore } = useRuntime();
  const countryCode = region?.countryCode ?? null;
  useEffect(() => countryStore.setState({ countryCode }), [countryStore, countryCode]);

  const hasPosition =
    visibility === 'visible' && (locationStatus === 'located' || locationStatus === 'imprecise');
  useEffect(() => {
    if (hasPosition) return;
    const timer = setTimeout(() => dispatch({ type: 'regionTimeout' }), REGION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasPosition, dispatch]);
}

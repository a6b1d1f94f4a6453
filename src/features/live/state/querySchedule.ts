import { getDistanceM } from '../../../utils/geometry';
import { HERE_DISTANCE_M } from '../ranking/liveOption';
import type { PlaceQuery } from '../ranking/mergePlaces';
import type { LiveState } from './liveState';

export const QUERY_INTERVAL_MS = 30_000;
/** Keeps position noise from causing queries when `answer.radiusM` is small. */
const MIN_AREA_RADIUS_M = 25;

/** An answer's area ends where a place that is "here" could lie outside it. */
function hasLeftArea({ answer, query, surroundings }: LiveState): boolean {
  if (!answer || !surroundings || query?.status !== 'answered') return false;
  const areaRadiusM = Math.max(MIN_AREA_RADIUS_M, answer.radiusM - HERE_DISTANCE_M);
  return getDistanceM(answer, surroundings.position) > areaRadiusM;
}

export function isQueryNeeded(state: LiveState): boolean {
  return state.isQueryRequested || hasLeftArea(state);
}

/** Returns the query to send once the interval has ended, or null if there is none. */
export function getDueQuery(state: LiveState): PlaceQuery | null {
  const { visibility, locationStatus, isOnline, languageCode, surroundings, query } = state;
  const canQuery = visibility === 'visible' && locationStatus === 'located' && isOnline;
  if (!canQuery || !languageCode || !surroundings || query?.status === 'pending') return null;
  const { position, radiusM } = surroundings;
  return isQueryNeeded(state) ? { lat: position.lat, lon: position.lon, radiusM } : null;
}

export function getQueryDelayMs(lastQueryTimeMs: number | undefined, timeMs: number): number {
  // The absolute value keeps a clock that was set back from blocking queries.
  return Math.max(0, QUERY_INTERVAL_MS - Math.abs(timeMs - (lastQueryTimeMs ?? -Infinity)));
}

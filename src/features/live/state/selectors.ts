import type { MeasuredPosition } from '../../../utils/geometry';
import { findNearVenues } from '../ranking/findNearVenues';
import {
  getFootprintDistanceM,
  getOwnerId,
  type LiveOption,
  type LocatedOption,
} from '../ranking/liveOption';
import { MAX_CHIP_COUNT } from '../ranking/rankPlaces';
import type { LiveState, LocationFailure } from './liveState';
import { isQueryNeeded } from './querySchedule';

/** Why Live detects no place. */
export type FallbackStatus =
  LocationFailure | 'locating' | 'querying' | 'offline' | 'serviceFailure' | 'nothingNearby';

export function getCurrentPosition(state: LiveState): MeasuredPosition | null {
  return state.locationStatus === 'located' ? (state.surroundings?.position ?? null) : null;
}

function getFallbackStatus(state: LiveState): FallbackStatus | null {
  const { locationStatus, isOnline, query, answer, options } = state;
  if (locationStatus !== 'located') return locationStatus;
  if (!isOnline && (!answer || isQueryNeeded(state))) return 'offline';
  if (query?.status === 'failed' && !isQueryNeeded(state)) return 'serviceFailure';
  if (answer && options.length > 0) return null;
  return answer && query?.status === 'answered' && !isQueryNeeded(state)
    ? 'nothingNearby'
    : 'querying';
}

export function getDetectedOption(state: LiveState): LocatedOption | null {
  return getFallbackStatus(state) ? null : (state.options[0] ?? null);
}

/** The detected place, while a scrolled list keeps it from being shown. */
export function getOfferedOption(state: LiveState): LocatedOption | null {
  const { isListLocked, choice, shownOption, options } = state;
  if (!isListLocked || choice) return null;
  const option = shownOption && getCurrentPosition(state) ? options[0] : getDetectedOption(state);
  const hasSamePhrases = option && shownOption && getOwnerId(option) === getOwnerId(shownOption);
  return option && !hasSamePhrases ? option : null;
}

/** The shown place, measured from the latest position. */
function getCardOption(state: LiveState): LiveOption | null {
  const { shownOption, options } = state;
  if (!shownOption?.footprint) return shownOption;
  const position = getCurrentPosition(state);
  // The server's answer adds a name to a place that was opened from the index.
  const option = options.find(({ id }) => id === shownOption.id) ?? shownOption;
  const footprint = option.footprint ?? shownOption.footprint;
  return { ...option, distanceM: position && getFootprintDistanceM(position, footprint) };
}

/** Above the grid: the place that the phone's own data gives. */
function getSuggestedOption(state: LiveState): LocatedOption | null {
  return !state.shownOption && getCurrentPosition(state) ? (state.options[0] ?? null) : null;
}

function getChips(state: LiveState): LocatedOption[] {
  const { surroundings, shownOption, options } = state;
  // Beside a card, the chips stay rendered during a check, so that the list does not jump.
  if (!surroundings || (!shownOption && !getCurrentPosition(state))) return [];
  const { position, venues, scenarios } = surroundings;
  const cardOption = shownOption ?? options[0];
  return (options.length > 0 ? options : findNearVenues(position, venues, scenarios))
    .filter(option => !cardOption || getOwnerId(option) !== getOwnerId(cardOption))
    .slice(0, MAX_CHIP_COUNT);
}

/** What the screen shows of `state`. */
export function getLiveDisplay(state: LiveState) {
  return {
    option: getCardOption(state),
    suggestion: getSuggestedOption(state),
    offer: getOfferedOption(state),
    chips: getChips(state),
    fallbackStatus: getFallbackStatus(state),
    cityName: state.region?.cityName ?? undefined,
    isChosen: state.choice !== null,
    isRefreshing: state.isRefreshing,
  };
}

export type LiveDisplay = ReturnType<typeof getLiveDisplay>;

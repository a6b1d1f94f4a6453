import { createAnswer, mergePlaces } from '../ranking/mergePlaces';
import { rankPlaces } from '../ranking/rankPlaces';
import { updateChoice } from './choice';
import {
  INITIAL_LIVE_STATE,
  type LiveEvent,
  type LiveState,
  type PositionEvent,
  type Visibility,
} from './liveState';
import { getCurrentPosition, getDetectedOption, getOfferedOption } from './selectors';

const BACKGROUND_TIMEOUT_MS = 10 * 60 * 1000;

const INITIAL_PLACE_STATE = {
  surroundings: null,
  choice: null,
  shownOption: null,
  isListLocked: false,
};

function changeVisibility(state: LiveState, visibility: Visibility, timeMs: number): LiveState {
  const hasExpired =
    state.visibility === 'background' &&
    Math.abs(timeMs - state.visibilityTimeMs) >= BACKGROUND_TIMEOUT_MS;
  return {
    ...state,
    ...(hasExpired && { ...INITIAL_PLACE_STATE, region: null, answer: null }),
    ...(visibility === 'visible' && { locationStatus: 'locating', isQueryRequested: true }),
    visibility,
    visibilityTimeMs: timeMs,
  };
}

function applyPosition(previousState: LiveState, event: PositionEvent): LiveState {
  const state = previousState.isRefreshing
    ? { ...previousState, ...INITIAL_PLACE_STATE, isRefreshing: false }
    : previousState;
  if (event.type === 'positionFailure') {
    // Indoors a position is often lost briefly, which resets neither `region` nor `isListLocked`.
    const isTransient = event.status === 'timeout' || event.status === 'imprecise';
    return {
      ...state,
      locationStatus: event.status,
      surroundings: null,
      region: event.region ?? (isTransient ? state.region : null),
      isListLocked: state.isListLocked && isTransient,
    };
  }
  const { surroundings, region, isOnline } = event;
  const choice = state.choice && updateChoice(state.choice, surroundings.position);
  return { ...state, locationStatus: 'located', surroundings, region, isOnline, choice };
}

function applyEvent(state: LiveState, event: LiveEvent): LiveState {
  const { query } = state;
  switch (event.type) {
    case 'position':
    case 'positionFailure':
      return applyPosition(state, event);
    case 'visibility':
      return changeVisibility(state, event.visibility, event.timeMs);
    case 'language':
      return {
        ...state,
        ...INITIAL_PLACE_STATE,
        languageCode: event.languageCode,
        locationStatus: 'locating',
      };
    case 'connectivity': {
      const canRecover = event.isOnline && !state.isOnline && query?.status === 'failed';
      const isQueryRequested = state.isQueryRequested || canRecover;
      return { ...state, isOnline: event.isOnline, isQueryRequested };
    }
    case 'regionTimeout':
      return { ...state, region: null };
    case 'refresh':
      return {
        ...state,
        locationStatus: 'locating',
        refreshCount: state.refreshCount + 1,
        isRefreshing: true,
        isQueryRequested: true,
      };
    case 'querySent':
      return {
        ...state,
        isQueryRequested: false,
        query: { ...event.query, timeMs: event.timeMs, status: 'pending' },
      };
    case 'answer':
      if (!query) return state;
      return {
        ...state,
        query: { ...query, status: 'answered' },
        answer: createAnswer(query, event.places),
      };
    case 'queryFailure':
      return { ...state, query: query && { ...query, status: 'failed' }, answer: null };
    case 'choice': {
      const choice = { option: event.option, origin: getCurrentPosition(state) };
      return { ...state, choice, isListLocked: false, isRefreshing: false };
    }
    case 'scroll': {
      const isListLocked = !event.isAtTop || getOfferedOption(state) !== null;
      return isListLocked === state.isListLocked ? state : { ...state, isListLocked };
    }
    case 'offerAccepted':
      return { ...state, isListLocked: false };
  }
}

function rankOptions({ surroundings, answer }: LiveState): LiveState['options'] {
  if (!surroundings) return INITIAL_LIVE_STATE.options;
  const places = mergePlaces(answer, surroundings.indexPlaces, surroundings.venues);
  return rankPlaces({ ...surroundings, places }, surroundings.position.accuracyM);
}

function selectShownOption(state: LiveState): LiveState['shownOption'] {
  if (state.choice) return state.choice.option;
  const keepsShownOption = state.isListLocked || state.locationStatus === 'locating';
  return keepsShownOption ? state.shownOption : getDetectedOption(state);
}

/** Every new position and every new answer is ranked again. */
export function reduceLive(previousState: LiveState, event: LiveEvent): LiveState {
  const state = applyEvent(previousState, event);
  if (state === previousState) return state;

  const hasSameInput =
    state.surroundings === previousState.surroundings && state.answer === previousState.answer;
  const rankedState = hasSameInput ? state : { ...state, options: rankOptions(state) };
  return { ...rankedState, shownOption: selectShownOption(rankedState) };
}

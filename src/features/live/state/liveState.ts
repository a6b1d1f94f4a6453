import type { LanguageCode, Scenario, Venue } from '../../../domain/models';
import type { MapPlace } from '../../../domain/places';
import type { Region } from '../../../domain/region';
import type { NearbyPlace } from '../../../services/PlaceService';
import type { MeasuredPosition } from '../../../utils/geometry';
import type { LiveOption, LocatedOption } from '../ranking/liveOption';
import type { Answer, PlaceQuery } from '../ranking/mergePlaces';

export type LocationFailure = 'notAsked' | 'denied' | 'locationOff' | 'timeout' | 'imprecise';

/** `covered` means that another of the app's screens is in front. */
export type Visibility = 'visible' | 'covered' | 'background';

/** A position, with what the phone itself knows around it in one language. */
interface Surroundings {
  position: MeasuredPosition;
  radiusM: number;
  scenarios: Scenario[];
  venues: Venue[];
  indexPlaces: MapPlace[];
}

export interface Choice {
  /** Null selects the grid. */
  option: LiveOption | null;
  /** Where the traveller chose it, or else the first position after that. */
  origin: MeasuredPosition | null;
}

export interface LiveState {
  languageCode: LanguageCode | null;
  visibility: Visibility;
  /** When `visibility` last changed. */
  visibilityTimeMs: number;
  isOnline: boolean;
  /** While `locating`, the other fields describe an earlier position. */
  locationStatus: 'locating' | 'located' | LocationFailure;
  region: Region | null;
  surroundings: Surroundings | null;
  /** Counts the refreshes, each of which reads the position anew. */
  refreshCount: number;
  /** From a refresh until its position arrives. */
  isRefreshing: boolean;
  isQueryRequested: boolean;
  query: (PlaceQuery & { timeMs: number; status: 'pending' | 'answered' | 'failed' }) | null;
  answer: Answer | null;
  /** The ranking for `surroundings`: the card's option, then the chips. */
  options: LocatedOption[];
  choice: Choice | null;
  /** The owner of the phrase list. Null shows the grid. */
  shownOption: LiveOption | null;
  /** The user has scrolled, so a new place is offered and does not replace `shownOption`. */
  isListLocked: boolean;
}

export type PositionEvent =
  | { type: 'position'; surroundings: Surroundings; region: Region; isOnline: boolean }
  | { type: 'positionFailure'; status: LocationFailure; region?: Region };

export type LiveEvent =
  | PositionEvent
  | { type: 'visibility'; visibility: Visibility; timeMs: number }
  | { type: 'language'; languageCode: LanguageCode | null }
  | { type: 'connectivity'; isOnline: boolean }
  | { type: 'regionTimeout' }
  | { type: 'refresh' }
  | { type: 'querySent'; query: PlaceQuery; timeMs: number }
  | { type: 'answer'; places: NearbyPlace[] }
  | { type: 'queryFailure' }
  | { type: 'choice'; option: LiveOption | null }
  | { type: 'scroll'; isAtTop: boolean }
  | { type: 'offerAccepted' };

export const INITIAL_LIVE_STATE: LiveState = {
  languageCode: null,
  visibility: 'covered',
  visibilityTimeMs: 0,
  isOnline: true,
  locationStatus: 'locating',
  region: null,
  surroundings: null,
  refreshCount: 0,
  isRefreshing: false,
  isQueryRequested: false,
  query: null,
  answer: null,
  options: [],
  choice: null,
  shownOption: null,
  isListLocked: false,
};

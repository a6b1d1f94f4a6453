import type { Scenario, Venue } from '../../../domain/models';
import { getPositionKey, type MapPlace } from '../../../domain/places';
import { dedupeBy, sortBy } from '../../../utils/collections';
import { getDistanceM, type Position } from '../../../utils/geometry';
import {
  createVenueOption,
  getFootprintDistanceM,
  HERE_DISTANCE_M,
  type LocatedOption,
} from './liveOption';
import { indexScenariosByCategory, matchVenues, type VenueMatch } from './matchVenues';

/** Lower wins the card. */
const RANKS = { sameMapId: 0, byDistance: 1, scenario: 2 };

export interface RankingInput {
  position: Position;
  radiusM: number;
  places: MapPlace[];
  venues: Venue[];
  scenarios: Scenario[];
}

export interface Candidate {
  option: LocatedOption;
  rank: number;
  /** The distance that competes for the card. The option has the distance that is shown. */
  rankingDistanceM: number;
  /** Whether that distance is measured to an area, which also contains other places. */
  isSite: boolean;
  isMinor: boolean;
}

function createVenueCandidate(
  { position, radiusM, scenarios }: RankingInput,
  { venue, place, isSameMapId }: VenueMatch,
): Candidate | undefined {
  const option = createVenueOption(position, venue, scenarios, isSameMapId ? place.outline : null);
  if (!option) return undefined;

  const { footprint, distanceM } = option;
  const isInGuessedCircle =
    venue.isLargeSite &&
    !footprint.outline &&
    !footprint.radiusM &&
    distanceM <= venue.matchRadiusM;
  // The circle may be wrong, so away from its centre any place that is "here" comes first.
  if (isInGuessedCircle && distanceM > HERE_DISTANCE_M) {
    return {
      option,
      rank: RANKS.scenario,
      rankingDistanceM: HERE_DISTANCE_M,
      isSite: true,
      isMinor: false,
    };
  }
  if (distanceM > radiusM) return undefined;

  const placeDistanceM = place.outline ? Infinity : getDistanceM(position, place);
  return {
    option,
    rank: isSameMapId ? RANKS.sameMapId : RANKS.byDistance,
    rankingDistanceM: Math.min(distanceM, placeDistanceM),
    isSite: Boolean(footprint.outline ?? footprint.radiusM),
    isMinor: false,
  };
}

/** Only the nearest place of each kind can be offered, so the others get no candidate. */
function listNearestPlaces({ position, radiusM, places }: RankingInput, venuePlaces: MapPlace[]) {
  const placesInRadius = places
    .map(place => ({ place, distanceM: getFootprintDistanceM(position, place) }))
    .filter(({ distanceM }) => distanceM <= radiusM);
  return dedupeBy(
    sortBy(placesInRadius, ({ distanceM }) => distanceM),
    ({ place }) => (place.outline || venuePlaces.includes(place) ? place : place.categories.join()),
  );
}

/** Lists every venue and every use of a place within the search radius. */
export function listCandidates(input: RankingInput): Candidate[] {
  const { position, radiusM, places, venues, scenarios } = input;
  const scenariosByCategory = indexScenariosByCategory(scenarios);
  const isInRange = (venue: Venue) => getDistanceM(position, venue) <= radiusM;
  const venueMatches = matchVenues(venues, places, scenariosByCategory, isInRange).flatMap(
    match => {
      const candidate = createVenueCandidate(input, match);
      return candidate ? [{ ...match, candidate }] : [];
    },
  );
  const isVenue = (place: MapPlace, scenario: Scenario) =>
    venueMatches.some(match => match.place === place && match.venue.scenario.id === scenario.id);

  const venuePlaces = venueMatches.map(match => match.place);
  const placeCandidates = listNearestPlaces(input, venuePlaces).flatMap(({ place, distanceM }) =>
    place.categories.flatMap(category => {
      const scenario = scenariosByCategory.get(category);
      if (!scenario || isVenue(place, scenario)) return [];
      const id = `${scenario.id}@${getPositionKey(place)}`;
      return {
        option: { id, scenario, venue: null, placeName: place.name, footprint: place, distanceM },
        rank: RANKS.scenario,
        rankingDistanceM: distanceM,
        isSite: place.outline !== null,
        isMinor: place.isMinor,
      };
    }),
  );
  return [...venueMatches.map(match => match.candidate), ...placeCandidates];
}

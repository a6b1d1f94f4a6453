import type { Scenario, Venue } from '../../domain/models';
import type { NearbyPlace } from '../../services/PlaceService';
import { dedupeBy, sortBy } from '../../utils/collections';
import { getDistanceM, METRES_PER_LATITUDE_DEGREE } from '../../utils/geometry';
import type { LocatedOption } from './liveOption';

const CANDIDATE_MARGIN_M = 40;
export const MAX_CHIP_COUNT = 5;

/** Lower wins the card. */
const MATCH_RANKS = { sameMapId: 0, byDistance: 1, scenario: 2 };

interface Match {
  rank: number;
  /** From the place to its venue. It decides between two venues that matched one place. */
  offsetM: number;
  option: LocatedOption;
}

/** Maps each category to its scenario. A special scenario wins over a universal one. */
export function indexScenariosByCategory(scenarios: Scenario[]): Map<string, Scenario> {
  const specialLast = sortBy(scenarios, scenario => (scenario.group === 'special' ? 1 : 0));
  return new Map(
    specialLast.flatMap(scenario =>
      scenario.osmTags.map(tag => [tag.slice(tag.indexOf('=') + 1), scenario] as const),
    ),
  );
}

/** The server returns a venue that is linked to no map object under this id. */
function getMapId(venue: Venue): string {
  return venue.osmId ?? `venue/${venue.id}`;
}

function getLatitudeSpan(venue: Venue): number {
  return venue.matchRadiusM / METRES_PER_LATITUDE_DEGREE;
}

/** Most of a city's venues are out of range of every place, which their latitude alone shows. */
function createRangeTest(places: NearbyPlace[]): (venue: Venue) => boolean {
  const south = Math.min(...places.map(place => place.lat));
  const north = Math.max(...places.map(place => place.lat));
  return venue => Math.max(south - venue.lat, venue.lat - north) <= getLatitudeSpan(venue);
}

/** Finds the place nearest to `venue` within its radius, preferring one of its own scenario. */
function findPlaceByDistance(
  venue: Venue,
  places: NearbyPlace[],
  hasOwnScenario: (place: NearbyPlace) => boolean,
): NearbyPlace | undefined {
  const latitudeSpan = getLatitudeSpan(venue);
  const placesInRange = places.filter(
    place =>
      Math.abs(place.lat - venue.lat) <= latitudeSpan &&
      getDistanceM(place, venue) <= venue.matchRadiusM,
  );
  const nearestFirst = sortBy(placesInRange, place => getDistanceM(place, venue));
  return nearestFirst.find(hasOwnScenario) ?? nearestFirst[0];
}

function listMatches(places: NearbyPlace[], venues: Venue[], scenarios: Scenario[]): Match[] {
  const scenariosByCategory = indexScenariosByCategory(scenarios);
  const scenariosById = new Map(scenarios.map(scenario => [scenario.id, scenario]));
  const placesByMapId = new Map(places.map(place => [place.osmId, place]));
  const mayBeInRange = createRangeTest(places);
  const coveredPlaces = new Set<NearbyPlace>();
  const matches: Match[] = [];

  for (const venue of venues) {
    const hasOwnScenario = (place: NearbyPlace) =>
      scenariosByCategory.get(place.category)?.id === venue.scenario.id;
    const linkedPlace = placesByMapId.get(getMapId(venue));
    if (!linkedPlace && !mayBeInRange(venue)) continue;

    const place = linkedPlace ?? findPlaceByDistance(venue, places, hasOwnScenario);
    const scenario = scenariosById.get(venue.scenario.id);
    if (!place || !scenario) continue;

    if (hasOwnScenario(place)) coveredPlaces.add(place);
    matches.push({
      rank: linkedPlace ? MATCH_RANKS.sameMapId : MATCH_RANKS.byDistance,
      offsetM: getDistanceM(place, venue),
      option: { id: venue.id, scenario, venue, placeName: null, distanceM: place.distanceM },
    });
  }
  for (const place of places) {
    const scenario = scenariosByCategory.get(place.category);
    if (!scenario || coveredPlaces.has(place)) continue;
    matches.push({
      rank: MATCH_RANKS.scenario,
      offsetM: 0,
      option: {
        id: scenario.id,
        scenario,
        venue: null,
        placeName: place.name,
        distanceM: place.distanceM,
      },
    });
  }
  const closestVenueFirst = sortBy(matches, match => match.offsetM);
  return sortBy(closestVenueFirst, match => match.option.distanceM);
}

/** Takes the nearest options, after making room for the nearest venue. */
function selectChips(otherOptions: LocatedOption[]): LocatedOption[] {
  const chips = otherOptions.slice(0, MAX_CHIP_COUNT);
  const nearestVenue = otherOptions.find(option => option.venue);
  if (!nearestVenue || chips.includes(nearestVenue)) return chips;
  return [...chips.slice(0, -1), nearestVenue];
}

/** Returns the card's option followed by the chips, or an empty list when nothing matches. */
export function rankPlaces(
  places: NearbyPlace[],
  venues: Venue[],
  scenarios: Scenario[],
): LocatedOption[] {
  const matches = listMatches(places, venues, scenarios);
  const nearestM = matches[0]?.option.distanceM ?? 0;
  const candidates = matches.filter(
    match => match.option.distanceM <= nearestM + CANDIDATE_MARGIN_M,
  );
  const card = sortBy(candidates, match => match.rank)[0]?.option;
  if (!card) return [];

  const otherOptions = matches.map(match => match.option).filter(option => option.id !== card.id);
  return [card, ...selectChips(dedupeBy(otherOptions, option => option.id))];
}

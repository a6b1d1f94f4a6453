import type { Scenario, Venue } from '../../../domain/models';
import type { MapPlace } from '../../../domain/places';
import { sortBy } from '../../../utils/collections';
import { getDistanceM, METRES_PER_LATITUDE_DEGREE } from '../../../utils/geometry';

/** Covers the widest search radius plus the largest `matchRadiusM` that content allows. */
export const VENUE_LOOKUP_RADIUS_M = 3500;

/** Of two scenarios that list one tag, the one in the later group wins. */
const GROUP_PRECEDENCE = ['universal', 'trip', 'special'];

export interface VenueMatch {
  venue: Venue;
  place: MapPlace;
  isSameMapId: boolean;
}

export function indexScenariosByCategory(scenarios: Scenario[]): Map<string, Scenario> {
  return new Map(
    sortBy(scenarios, ({ group }) => GROUP_PRECEDENCE.indexOf(group)).flatMap(scenario =>
      scenario.osmTags.map(tag => [tag.slice(tag.indexOf('=') + 1), scenario] as const),
    ),
  );
}

/** The server returns a venue that is linked to no map object under this id. */
export function getMapId(venue: Venue): string {
  return venue.osmId ?? `venue/${venue.id}`;
}

/** Finds the place nearest to `venue` within its radius, preferring one of its own scenario. */
function findPlaceByDistance(
  venue: Venue,
  places: MapPlace[],
  scenariosByCategory: Map<string, Scenario>,
): MapPlace | undefined {
  const latitudeSpan = venue.matchRadiusM / METRES_PER_LATITUDE_DEGREE;
  const placesInRange = places.filter(
    place =>
      Math.abs(place.lat - venue.lat) <= latitudeSpan &&
      getDistanceM(place, venue) <= venue.matchRadiusM,
  );
  const nearestFirst = sortBy(placesInRange, place => getDistanceM(place, venue));
  const hasOwnScenario = ({ categories }: MapPlace) =>
    categories.some(category => scenariosByCategory.get(category)?.id === venue.scenario.id);
  return nearestFirst.find(hasOwnScenario) ?? nearestFirst[0];
}

/** A venue matches the place with its map id, else, if `isInRange`, one within `matchRadiusM`. */
export function matchVenues(
  venues: Venue[],
  places: MapPlace[],
  scenariosByCategory: Map<string, Scenario>,
  isInRange: (venue: Venue) => boolean,
): VenueMatch[] {
  const placesByMapId = new Map(
    places.filter(place => place.osmId).map(place => [place.osmId, place]),
  );
  return venues.flatMap(venue => {
    const linkedPlace = placesByMapId.get(getMapId(venue));
    const place =
      linkedPlace ?? (isInRange(venue) && findPlaceByDistance(venue, places, scenariosByCategory));
    return place ? [{ venue, place, isSameMapId: place === linkedPlace }] : [];
  });
}

import type { Scenario, Venue } from '../../domain/models';
import { sortBy } from '../../utils/collections';
import { getDistanceM, type Position } from '../../utils/geometry';
import type { LocatedOption } from './liveOption';
import { MAX_CHIP_COUNT } from './rankPlaces';

/** Listed venues are sparse, so this looks farther than the place query's default radius. */
const NEAR_RADIUS_M = 500;
const LARGE_SITE_RADIUS_M = 300;

/** Covers the widest search radius plus the largest `matchRadiusM` that content allows. */
export const VENUE_LOOKUP_RADIUS_M = 3500;

/** The edge of a large site, such as an airport, counts as the site. */
function getVenueDistanceM(position: Position, venue: Venue): number {
  const extentM = venue.matchRadiusM >= LARGE_SITE_RADIUS_M ? venue.matchRadiusM : 0;
  return Math.max(0, getDistanceM(position, venue) - extentM);
}

/** Detection without a network: the installed venues near `position`, nearest first. */
export function findNearVenues(
  position: Position,
  venues: Venue[],
  scenarios: Scenario[],
): LocatedOption[] {
  const options = venues.flatMap(venue => {
    const distanceM = getVenueDistanceM(position, venue);
    const scenario =
      distanceM <= NEAR_RADIUS_M && scenarios.find(({ id }) => id === venue.scenario.id);
    return scenario ? [{ id: venue.id, scenario, venue, placeName: null, distanceM }] : [];
  });
  return sortBy(options, option => option.distanceM).slice(0, MAX_CHIP_COUNT);
}

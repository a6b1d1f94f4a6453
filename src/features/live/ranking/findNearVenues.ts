import type { Scenario, Venue } from '../../../domain/models';
import { sortBy } from '../../../utils/collections';
import type { Position } from '../../../utils/geometry';
import { createVenueOption, type LocatedOption } from './liveOption';
import { MAX_CHIP_COUNT } from './rankPlaces';

/** Listed venues are sparse, so this looks farther than the place query's default radius. */
const NEAR_RADIUS_M = 500;

/** The installed venues near `position`, nearest first, for when nothing is in the search radius. */
export function findNearVenues(
  position: Position,
  venues: Venue[],
  scenarios: Scenario[],
): LocatedOption[] {
  const options = venues.flatMap(venue => {
    const option = createVenueOption(position, venue, scenarios);
    return option && option.distanceM <= NEAR_RADIUS_M ? option : [];
  });
  return sortBy(options, option => option.distanceM).slice(0, MAX_CHIP_COUNT);
}

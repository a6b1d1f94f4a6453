import type { EntityManager } from 'typeorm';
import type { ScenarioCatalog } from '../../content/schemas/catalog.schema.js';
import type { Pack, Venue } from '../../domain/pack.schema.js';
import {
  getRadiusParameters,
  IS_EXTENT_IN_RADIUS,
  IS_POINT_IN_RADIUS,
} from '../../places/radius-conditions.js';
import {
  type Candidate,
  listNameMatches,
  MAX_LINK_DISTANCE_M,
  selectPlace,
  type VenueLink,
} from './select-place.js';
import { listLinkCategories } from './venue-categories.js';

const CANDIDATES_QUERY = `
  SELECT osm_id AS "osmId", name, aliases, category, lat, lon, extent IS NOT NULL AS "hasExtent",
    (category || other_categories) && $5 AS "isCompatible",
    coalesce(extent <-> $1::point, location <-> $1::point) * $3 AS "distanceM"
  FROM places
  WHERE (category || other_categories) && $4 AND id NOT LIKE 'venue/%'
    AND (${IS_POINT_IN_RADIUS} OR ${IS_EXTENT_IN_RADIUS})
  ORDER BY "distanceM", id`;

/** Leaves a place that several venues selected to the nearest of them. */
function resolveConflicts(links: VenueLink[]): VenueLink[] {
  const nearestFirst = links.toSorted(
    (first, second) => (first.place?.distanceM ?? 0) - (second.place?.distanceM ?? 0),
  );
  return links.map(link => {
    const { venue, place } = link;
    const owner = place && nearestFirst.find(other => other.place?.osmId === place.osmId);
    return owner && owner !== link
      ? { venue, reason: `${place.osmId} is linked to ${owner.venue.id}` }
      : link;
  });
}

/** Returns one result for each of the pack's venues, in the same order. */
export async function linkVenues(
  manager: EntityManager,
  pack: Pack,
  catalog: ScenarioCatalog,
): Promise<VenueLink[]> {
  const links: VenueLink[] = [];
  for (const venue of pack.venues) {
    const { compatible, related } = listLinkCategories(pack, venue, catalog);
    const places = await manager.query<(Candidate & { isCompatible: boolean })[]>(
      CANDIDATES_QUERY,
      [...getRadiusParameters(venue, MAX_LINK_DISTANCE_M), related, compatible],
    );
    const candidates = places.filter(
      place => place.isCompatible || listNameMatches(venue, place).includes('identical'),
    );
    links.push(selectPlace(venue, candidates));
  }
  return resolveConflicts(links);
}

/** A venue inside a large site keeps its own position, such as an airport's main terminal. */
export function applyLink({ venue, place }: VenueLink): Venue {
  if (!place) return venue;
  const { lat, lon } = place.hasExtent && place.distanceM === 0 ? venue : place;
  return { ...venue, lat, lon, osmId: place.osmId };
}

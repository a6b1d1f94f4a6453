import type { Pack } from '../../domain/pack.schema.js';
import { createCircle } from '../../places/geometry/rings.js';
import type { PlaceRecord } from '../../places/replace-places.js';
import { applyLink } from './link-venues.js';
import type { VenueLink } from './select-place.js';
import { getVenueCategory } from './venue-categories.js';

/** Lists the unlinked venues, and the large venues whose linked place has no extent of its own. */
export function listBundledPlaces(pack: Pack, links: VenueLink[]): PlaceRecord[] {
  return links.flatMap(link => {
    const { place } = link;
    const venue = applyLink(link);
    if (place && (place.hasExtent || !venue.isLargeSite)) return [];
    return {
      id: `venue/${venue.id}`,
      osmId: venue.osmId ?? `venue/${venue.id}`,
      name: place?.name ?? venue.name,
      aliases: [],
      category: place?.category ?? getVenueCategory(pack, venue),
      lat: venue.lat,
      lon: venue.lon,
      extent: venue.isLargeSite ? createCircle(venue, venue.matchRadiusM) : undefined,
    };
  });
}

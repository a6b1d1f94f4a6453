import type { Venue } from '../../packs/pack.schema.js';
import { getDistanceM } from '../geometry/distance.js';
import type { Place } from '../place.schema.js';
import { compareNames, type NameMatch, parseName } from './compare-names.js';

export const MAX_LINK_DISTANCE_M = 500;

// Strongest first. The weaker the evidence of the name, the nearer the place must be.
const DISTANCE_LIMITS: [NameMatch, number][] = [
  ['identical', MAX_LINK_DISTANCE_M],
  ['equivalent', 200],
  ['partial', 60],
];

// Namesakes this close together are one business mapped twice, or two rooms of it.
const SAME_SITE_DISTANCE_M = 60;

// Translations of their names have little in common, and one never lies inside another.
const CATEGORIES_LINKED_BY_EXTENT = ['aerodrome'];

export interface Candidate extends Place {
  aliases: string[];
  hasExtent: boolean;
}

export type VenueLink =
  { venue: Venue; place: Candidate } | { venue: Venue; place?: undefined; reason: string };

function parseNames(names: (string | null | undefined)[]) {
  return names.flatMap(name => (name ? [parseName(name)] : []));
}

/** `rivals` are namesakes that lie farther from the venue than `nearest`. */
function linkUnlessAmbiguous(venue: Venue, nearest: Candidate, rivals: Candidate[]): VenueLink {
  const rival = rivals.find(
    other =>
      other.distanceM < 2 * nearest.distanceM &&
      getDistanceM(other, nearest) > SAME_SITE_DISTANCE_M,
  );
  return rival
    ? { venue, reason: `ambiguous between ${nearest.osmId} and ${rival.osmId}` }
    : { venue, place: nearest };
}

/** `candidates` are the places of a compatible category, nearest first. */
export function selectPlace(venue: Venue, candidates: Candidate[]): VenueLink {
  if (candidates.length === 0) {
    return { venue, reason: `no place of its category within ${MAX_LINK_DISTANCE_M} m` };
  }
  const enclosingSite = candidates.find(
    ({ category, distanceM }) => distanceM === 0 && CATEGORIES_LINKED_BY_EXTENT.includes(category),
  );
  if (enclosingSite) return { venue, place: enclosingSite };

  const venueNames = parseNames([venue.name, venue.localName]);
  const comparisons = candidates.map(place => ({
    place,
    matches: parseNames([place.name, ...place.aliases]).flatMap(placeName =>
      venueNames.map(venueName => compareNames(venueName, placeName)),
    ),
  }));
  for (const [match, limitM] of DISTANCE_LIMITS) {
    const [nearest, ...rivals] = comparisons
      .filter(({ place, matches }) => place.distanceM <= limitM && matches.includes(match))
      .map(({ place }) => place);
    if (nearest) return linkUnlessAmbiguous(venue, nearest, rivals);
  }
  return { venue, reason: 'no matching name' };
}

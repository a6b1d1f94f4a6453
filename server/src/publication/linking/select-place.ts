import type { Venue } from '../../domain/pack.schema.js';
import { getDistanceM } from '../../domain/distance.js';
import { STATION_CATEGORIES } from '../../domain/osm-tags.js';
import type { Place } from '../../places/place.schema.js';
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

// These are often named after the station beside them, which is then the better link.
const STOP_CATEGORIES = ['bus_stop', 'tram_stop', 'subway_entrance', 'platform'];

export interface Candidate extends Place {
  aliases: string[];
  hasExtent: boolean;
}

export type VenueLink =
  { venue: Venue; place: Candidate } | { venue: Venue; place?: undefined; reason: string };

function parseNames(names: (string | null | undefined)[]) {
  return names.flatMap(name => (name ? [parseName(name)] : []));
}

/** Compares each of the venue's names with each of the place's. */
export function listNameMatches(venue: Venue, place: Candidate): (NameMatch | undefined)[] {
  const venueNames = parseNames([venue.name, venue.localName, venue.englishName]);
  return parseNames([place.name, ...place.aliases]).flatMap(placeName =>
    venueNames.map(venueName => compareNames(venueName, placeName)),
  );
}

/** One station has a node for each operator or line, anywhere on its site. */
function getDistanceLimitM(venue: Venue, place: Candidate, limitM: number): number {
  return STATION_CATEGORIES.includes(place.category)
    ? Math.max(limitM, venue.matchRadiusM)
    : limitM;
}

/** `namesakes` lie farther from the venue than `nearest`. */
function linkUnlessAmbiguous(venue: Venue, nearest: Candidate, namesakes: Candidate[]): VenueLink {
  const alternative = namesakes.find(
    other =>
      other.distanceM < 2 * nearest.distanceM &&
      getDistanceM(other, nearest) > SAME_SITE_DISTANCE_M,
  );
  return alternative && !STATION_CATEGORIES.includes(nearest.category)
    ? { venue, reason: `ambiguous between ${nearest.osmId} and ${alternative.osmId}` }
    : { venue, place: nearest };
}

function selectByName(venue: Venue, candidates: Candidate[]): VenueLink | undefined {
  const comparisons = candidates.map(place => ({ place, matches: listNameMatches(venue, place) }));
  for (const [match, limitM] of DISTANCE_LIMITS) {
    const [nearest, ...namesakes] = comparisons
      .filter(({ matches }) => matches.includes(match))
      .map(({ place }) => place)
      .filter(place => place.distanceM <= getDistanceLimitM(venue, place, limitM));
    if (nearest) return linkUnlessAmbiguous(venue, nearest, namesakes);
  }
  return undefined;
}

/** `candidates` are the places of a compatible category, nearest first. */
export function selectPlace(venue: Venue, candidates: Candidate[]): VenueLink {
  if (candidates.length === 0) {
    return { venue, reason: `no place of its category within ${MAX_LINK_DISTANCE_M} m` };
  }
  const airport = candidates.find(place => place.category === 'aerodrome' && place.distanceM === 0);
  // Translations of an airport's name have little in common, and one never lies inside another.
  if (airport) return { venue, place: airport };

  const isStop = ({ category }: Candidate) => STOP_CATEGORIES.includes(category);
  const link =
    selectByName(
      venue,
      candidates.filter(place => !isStop(place)),
    ) ?? selectByName(venue, candidates.filter(isStop));
  return link ?? { venue, reason: 'no matching name' };
}

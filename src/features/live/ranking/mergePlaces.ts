import type { Venue } from '../../../domain/models';
import { getPositionKey, MAX_ANSWER_PLACE_COUNT, type MapPlace } from '../../../domain/places';
import type { NearbyPlace } from '../../../services/PlaceService';
import { getDistanceM, type Position } from '../../../utils/geometry';
import { getMapId } from './matchVenues';

export interface PlaceQuery extends Position {
  radiusM: number;
}

/** The server's places, with the circle in which they are complete. */
export interface Answer extends PlaceQuery {
  places: MapPlace[];
}

function toMapPlace({ category, otherCategories = [], outline, ...place }: NearbyPlace): MapPlace {
  return {
    ...place,
    categories: [category, ...otherCategories],
    isMinor: place.isMinor ?? false,
    outline: outline?.map(ring => ring.map(([lat = 0, lon = 0]) => ({ lat, lon }))) ?? null,
  };
}

export function createAnswer({ lat, lon, radiusM }: PlaceQuery, places: NearbyPlace[]): Answer {
  const lastPlace = places[MAX_ANSWER_PLACE_COUNT - 1];
  return { lat, lon, radiusM: lastPlace?.distanceM ?? radiusM, places: places.map(toMapPlace) };
}

/**
 * Adds what the phone knows to the server's answer: the index's other places, and each venue as a
 * place of its own wherever the server has not been asked.
 */
export function mergePlaces(
  answer: Answer | null,
  indexPlaces: MapPlace[],
  venues: Venue[],
): MapPlace[] {
  const answerPlaces = answer?.places ?? [];
  const answerKeys = new Set(answerPlaces.map(getPositionKey));
  const places = answer
    ? [...indexPlaces.filter(place => !answerKeys.has(getPositionKey(place))), ...answerPlaces]
    : indexPlaces;

  const mapIds = new Set(places.map(place => place.osmId));
  const venuePlaces = venues
    .filter(venue => !mapIds.has(getMapId(venue)))
    .filter(venue => !answer || getDistanceM(answer, venue) > answer.radiusM)
    .map(venue => ({
      lat: venue.lat,
      lon: venue.lon,
      osmId: getMapId(venue),
      name: null,
      categories: [],
      isMinor: false,
      outline: null,
    }));
  return [...places, ...venuePlaces];
}

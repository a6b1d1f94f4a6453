import { listVenuesAround } from '../../../database/catalogRepository';
import { listPlacesAround } from '../../../database/placeIndexRepository';
import type { LanguageCode } from '../../../domain/models';
import { findRegion } from '../../../domain/region';
import type { Runtime } from '../../../runtime/Runtime';
import type { PositionResult } from '../../../services/LocationProvider';
import { createCitiesQuery, createScenariosQuery } from '../../scenarios/catalogQueries';
import { VENUE_LOOKUP_RADIUS_M } from '../ranking/matchVenues';
import type { PositionEvent } from './liveState';

const MAX_ACCURACY_M = 200;

/** Live can still rank the server's answer when a read of the phone's own data fails. */
function skipFailedRead(error: unknown): [] {
  console.warn('Reading the content around a position failed', error);
  return [];
}

/** Adds what the phone knows around the position. The cities and scenarios come from the cache. */
export async function loadPositionEvent(
  { connectivity, database, queryClient }: Runtime,
  result: PositionResult,
  languageCode: LanguageCode | null,
  radiusM: number,
): Promise<PositionEvent> {
  if (result.status !== 'located') return { type: 'positionFailure', status: result.status };

  const { position } = result;
  const cities = await queryClient.fetchQuery(createCitiesQuery(database)).catch(skipFailedRead);
  const region = findRegion(position, cities);
  if (position.accuracyM > MAX_ACCURACY_M) {
    return { type: 'positionFailure', status: 'imprecise', region };
  }
  const [isOnline, scenarios, venues, indexPlaces] = await Promise.all([
    connectivity.isOnline(),
    queryClient.fetchQuery(createScenariosQuery(database, languageCode)).catch(skipFailedRead),
    languageCode
      ? listVenuesAround(database, languageCode, position, VENUE_LOOKUP_RADIUS_M).catch(
          skipFailedRead,
        )
      : [],
    listPlacesAround(database, position, radiusM).catch(skipFailedRead),
  ]);
  const surroundings = { position, radiusM, scenarios, venues, indexPlaces };
  return { type: 'position', surroundings, region, isOnline };
}

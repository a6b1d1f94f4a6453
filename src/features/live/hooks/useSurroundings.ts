import { skipToken, useQuery } from '@tanstack/react-query';
import type { City, LanguageCode } from '../../../database/models';
import { listVenuesAround } from '../../../database/placeRepository';
import { queryScopes } from '../../../runtime/queryClient';
import { useRuntime } from '../../../runtime/useRuntime';
import { createCitiesQuery, createScenariosQuery } from '../../scenarios/catalogQueries';
import type { Detection } from '../detectPlaces';
import { findNearVenues, VENUE_LOOKUP_RADIUS_M } from '../findNearVenues';
import type { LocatedOption } from '../liveOption';
import { locateCity } from '../locateCity';
import { rankPlaces } from '../rankPlaces';
import type { Runtime } from '../../../runtime/createRuntime';

export interface Surroundings {
  /** The detection that these surroundings were derived from. */
  detection: Detection;
  city?: City;
  /** What the card shows unless the user chooses otherwise. */
  detectedOption?: LocatedOption;
  options: LocatedOption[];
}

async function loadSurroundings(
  { database, queryClient }: Runtime,
  code: LanguageCode,
  detection: Detection,
): Promise<Surroundings> {
  const { position, places, status } = detection;
  if (!position) return { detection, options: [] };

  const city = locateCity(
    position,
    await queryClient.fetchQuery(createCitiesQuery(database)),
    code,
  );
  if (status === 'imprecise') return { detection, city, options: [] };

  const scenarios = await queryClient.fetchQuery(createScenariosQuery(database, code));
  const venues = await listVenuesAround(database, code, position, VENUE_LOOKUP_RADIUS_M);
  const rankedOptions = places ? rankPlaces(places, venues, scenarios) : [];
  const options =
    rankedOptions.length > 0 ? rankedOptions : findNearVenues(position, venues, scenarios);
  return { detection, city, detectedOption: rankedOptions[0], options };
}

/** Matches a detection against the installed content. Keeps no earlier result in memory. */
export function useSurroundings(
  code: LanguageCode | null,
  detection: Detection | undefined,
): Surroundings | undefined {
  const runtime = useRuntime();
  return useQuery({
    queryKey: [queryScopes.content, 'surroundings', code, detection],
    queryFn: code && detection ? () => loadSurroundings(runtime, code, detection) : skipToken,
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[2] === code ? previousData : undefined,
    gcTime: 0,
  }).data;
}

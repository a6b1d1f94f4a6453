import { skipToken, useQuery } from '@tanstack/react-query';
import { listVenuesAround } from '../../../database/catalogRepository';
import type { City, LanguageCode } from '../../../domain/models';
import { detectionKeys } from '../../../runtime/queryKeys';
import type { Runtime } from '../../../runtime/Runtime';
import { useRuntime } from '../../../runtime/useRuntime';
import { createCitiesQuery, createScenariosQuery } from '../../scenarios/catalogQueries';
import type { Detection } from '../detectPlaces';
import { findNearVenues, VENUE_LOOKUP_RADIUS_M } from '../findNearVenues';
import type { LocatedOption } from '../liveOption';
import { locateCity } from '../locateCity';
import { rankPlaces } from '../rankPlaces';

export interface ResolvedDetection {
  code: LanguageCode;
  detection: Detection;
  city?: City;
  /** What the card shows unless the user chooses otherwise. */
  detectedOption?: LocatedOption;
  options: LocatedOption[];
}

async function resolveDetection(
  { database, queryClient }: Runtime,
  code: LanguageCode,
  detection: Detection,
): Promise<ResolvedDetection> {
  const { position, places, status } = detection;
  if (!position) return { code, detection, options: [] };

  const city = locateCity(
    position,
    await queryClient.fetchQuery(createCitiesQuery(database)),
    code,
  );
  if (status === 'imprecise') return { code, detection, city, options: [] };

  const scenarios = await queryClient.fetchQuery(createScenariosQuery(database, code));
  const venues = await listVenuesAround(database, code, position, VENUE_LOOKUP_RADIUS_M);
  const rankedOptions = places ? rankPlaces(places, venues, scenarios) : [];
  const options =
    rankedOptions.length > 0 ? rankedOptions : findNearVenues(position, venues, scenarios);
  return { code, detection, city, detectedOption: rankedOptions[0], options };
}

/** Matches a detection against the installed content. Keeps no earlier result in memory. */
export function useResolvedDetection(
  code: LanguageCode | null,
  detection: Detection | undefined,
): ResolvedDetection | undefined {
  const runtime = useRuntime();
  return useQuery({
    queryKey: detectionKeys.resolved(code, detection),
    queryFn: code && detection ? () => resolveDetection(runtime, code, detection) : skipToken,
    placeholderData: previousData => (previousData?.code === code ? previousData : undefined),
    gcTime: 0,
  }).data;
}

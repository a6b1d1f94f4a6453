import { queryOptions, useQuery } from '@tanstack/react-query';
import type { LanguageCode } from '../../database/models';
import { listCities, listScenarios } from '../../database/placeRepository';
import { queryScopes } from '../../runtime/queryClient';
import { useRuntime } from '../../runtime/useRuntime';
import type { Database } from '../../services/Database';

export function createScenariosQuery(database: Database, languageCode: LanguageCode | null) {
  return queryOptions({
    queryKey: [queryScopes.content, 'scenarios', languageCode],
    queryFn: () => (languageCode ? listScenarios(database, languageCode) : []),
  });
}

export function useScenarios(languageCode: LanguageCode | null) {
  return useQuery(createScenariosQuery(useRuntime().database, languageCode));
}

/** The cities of every installed pack. */
export function createCitiesQuery(database: Database) {
  return queryOptions({
    queryKey: [queryScopes.content, 'cities'],
    queryFn: () => listCities(database),
  });
}

export function useCities() {
  return useQuery(createCitiesQuery(useRuntime().database));
}

import { queryOptions, useQuery } from '@tanstack/react-query';
import { listCities, listScenarios } from '../../database/catalogRepository';
import type { LanguageCode } from '../../domain/models';
import { contentKeys } from '../../runtime/queryKeys';
import { useRuntime } from '../../runtime/useRuntime';
import type { Database } from '../../services/Database';

export function createScenariosQuery(database: Database, languageCode: LanguageCode | null) {
  return queryOptions({
    queryKey: contentKeys.scenarios(languageCode),
    queryFn: () => (languageCode ? listScenarios(database, languageCode) : []),
  });
}

export function useScenarios(languageCode: LanguageCode | null) {
  return useQuery(createScenariosQuery(useRuntime().database, languageCode));
}

/** The cities of every installed pack. */
export function createCitiesQuery(database: Database) {
  return queryOptions({
    queryKey: contentKeys.cities(),
    queryFn: () => listCities(database),
  });
}

export function useCities() {
  return useQuery(createCitiesQuery(useRuntime().database));
}

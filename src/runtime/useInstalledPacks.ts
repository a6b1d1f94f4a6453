import { queryOptions, useQuery } from '@tanstack/react-query';
import { listInstalledPacks } from '../database/packRepository';
import type { InstalledPack, LanguageCode } from '../domain/models';
import type { Database } from '../services/Database';
import { contentKeys } from './queryKeys';
import { useRuntime } from './useRuntime';

export function createPacksQuery(database: Database) {
  return queryOptions({
    queryKey: contentKeys.packs(),
    queryFn: () => listInstalledPacks(database),
  });
}

export function useInstalledPacks() {
  return useQuery(createPacksQuery(useRuntime().database));
}

export function useInstalledPack(code: LanguageCode | null | undefined): InstalledPack | undefined {
  return useInstalledPacks().data?.find(pack => pack.code === code);
}

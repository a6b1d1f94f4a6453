import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { findSearchIndex } from '../../database/searchIndexRepository';
import type { InstalledPack, LanguageCode } from '../../domain/models';
import { searchKeys } from '../../runtime/queryKeys';
import { useInstalledPack, useInstalledPacks } from '../../runtime/useInstalledPacks';
import { useRuntime } from '../../runtime/useRuntime';
import type { Database } from '../../services/Database';
import { INDEX_FORMAT, parseSearchIndex } from './indexing/searchIndex';
import { buildMissingIndex } from './indexing/storedIndex';

/** Search and the background task share one build. */
function createBuildQuery(database: Database, code: LanguageCode, pack?: InstalledPack) {
  return queryOptions({
    queryKey: searchKeys.build(code, pack),
    queryFn: () => buildMissingIndex(database, code),
    staleTime: 0,
    gcTime: 0,
  });
}

export function useSearchIndex(code: LanguageCode) {
  const { database, queryClient } = useRuntime();
  const pack = useInstalledPack(code);
  return useQuery({
    queryKey: searchKeys.index(code, pack),
    queryFn: async () => {
      const builtText = await queryClient.fetchQuery(createBuildQuery(database, code, pack));
      const text = builtText ?? (await findSearchIndex(database, code, INDEX_FORMAT));
      return parseSearchIndex(code, text);
    },
    structuralSharing: false,
  });
}

/** Indexes each pack that has no stored index, one at a time, so that Search only has to load it. */
export function useSearchIndexing(): void {
  const { database, queryClient } = useRuntime();
  const packs = useInstalledPacks().data;
  useEffect(() => {
    let isCancelled = false;
    async function buildIndexes() {
      for (const pack of packs ?? []) {
        if (!isCancelled)
          await queryClient.prefetchQuery(createBuildQuery(database, pack.code, pack));
      }
    }
    void buildIndexes();
    return () => {
      isCancelled = true;
    };
  }, [database, queryClient, packs]);
}

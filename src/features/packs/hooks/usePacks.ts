import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { listPlaceIndexes } from '../../../database/placeIndexRepository';
import { LANGUAGE_CODES, resolveLanguage } from '../../../domain/languages';
import type { LanguageCode } from '../../../domain/models';
import { PackError } from '../../../domain/PackError';
import { contentKeys, deviceKeys, packIndexKeys } from '../../../runtime/queryKeys';
import { useContentQuery } from '../../../runtime/useContentQuery';
import { useInstalledPacks } from '../../../runtime/useInstalledPacks';
import { useRuntime } from '../../../runtime/useRuntime';
import { useSetting } from '../../../runtime/useSettings';
import { getLanguagePacks, type LanguagePack } from '../languagePacks';

const INDEX_STALE_TIME_MS = 60_000;

export function useInstalledCodes(): LanguageCode[] {
  const { data } = useInstalledPacks();
  return useMemo(
    () => LANGUAGE_CODES.filter(code => data?.some(pack => pack.code === code)),
    [data],
  );
}

/** Null when no pack is installed. */
export function useCurrentLanguage(): LanguageCode | null {
  return resolveLanguage(useSetting('currentLanguage'), useInstalledCodes());
}

/** Contacts the server only while `isEnabled`, which screens that show sizes or updates set. */
export function usePackIndex(isEnabled: boolean) {
  const { connectivity, contentHost } = useRuntime();
  return useQuery({
    queryKey: packIndexKeys.all,
    queryFn: async () => {
      if (!(await connectivity.isOnline())) throw new PackError('offline');
      return contentHost.fetchIndex();
    },
    enabled: isEnabled,
    staleTime: INDEX_STALE_TIME_MS,
  });
}

/** All ten languages, each with its state. */
export function useLanguagePacks(): LanguagePack[] {
  const installedPacks = useInstalledPacks().data ?? [];
  const index = usePackIndex(false).data ?? [];
  const placeIndexes = useContentQuery(contentKeys.placeIndexes(), listPlaceIndexes).data;
  const { connectivity, packManager } = useRuntime();
  const downloadState = useStore(packManager.store);
  const { data: isOnline } = useQuery({
    queryKey: deviceKeys.isOnline(),
    queryFn: () => connectivity.isOnline(),
    enabled: Object.values(downloadState.failures).includes('offline'),
    staleTime: 0,
  });
  return getLanguagePacks(installedPacks, index, downloadState, placeIndexes).map(pack =>
    isOnline && pack.failureReason === 'offline' ? { ...pack, failureReason: 'wasOffline' } : pack,
  );
}

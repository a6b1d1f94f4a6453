import { listInstalledPacks } from '../database/packRepository';
import type { InstalledPack, LanguageCode } from '../domain/models';
import { contentKeys } from './queryKeys';
import { useContentQuery } from './useContentQuery';

export function useInstalledPacks() {
  return useContentQuery(contentKeys.packs(), listInstalledPacks);
}

export function useInstalledPack(code: LanguageCode | null | undefined): InstalledPack | undefined {
  return useInstalledPacks().data?.find(pack => pack.code === code);
}

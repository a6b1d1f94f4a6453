import type { InstalledPlaceIndex } from '../../database/placeIndexRepository';
import { LANGUAGE_CODES } from '../../domain/languages';
import type { InstalledPack, LanguageCode } from '../../domain/models';
import type { PackFailureReason } from '../../domain/PackError';
import type { PackIndexEntry } from '../../services/ContentHost';
import type { DownloadState } from '../../store/packManager';
import { listMissingPlaceIndexes, sumSizeBytes } from '../../store/placeIndexInstaller';

export type PackState = 'absent' | 'downloading' | 'ready' | 'updateAvailable' | 'failed';

export interface LanguagePack {
  code: LanguageCode;
  state: PackState;
  /** Independent of `state`: an installed version keeps working during and after a failed update. */
  installedVersion: number | null;
  /** With its countries' place indexes. Null when the pack is not installed and the index is unreachable. */
  sizeBytes: number | null;
  progress: number;
  isInstalling?: boolean;
  failureReason: PackFailureReason | null;
}

export function getLanguagePacks(
  installedPacks: InstalledPack[],
  index: PackIndexEntry[],
  downloadState: DownloadState,
  installedPlaceIndexes: InstalledPlaceIndex[] = [],
): LanguagePack[] {
  return LANGUAGE_CODES.map(code => {
    const installed = installedPacks.find(pack => pack.code === code);
    const published = index.find(entry => entry.code === code);
    const progress = downloadState.progress[code];
    const failureReason = downloadState.failures[code] ?? null;
    const pack = installed ?? published;

    function getState(): PackState {
      if (progress !== undefined) return 'downloading';
      if (failureReason) return 'failed';
      if (!installed) return 'absent';
      const isOutdated =
        published &&
        (published.contentHash !== installed.contentHash ||
          listMissingPlaceIndexes(published, installedPlaceIndexes).length > 0);
      return isOutdated ? 'updateAvailable' : 'ready';
    }

    return {
      code,
      state: getState(),
      installedVersion: installed?.version ?? null,
      sizeBytes: pack ? sumSizeBytes([pack, ...(published?.placeIndexes ?? [])]) : null,
      progress: progress ?? (installed ? 1 : 0),
      isInstalling: downloadState.isInstalling[code],
      failureReason,
    };
  });
}

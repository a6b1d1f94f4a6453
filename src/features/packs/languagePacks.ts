import type { InstalledPack, LanguageCode } from '../../database/models';
import type { PackIndexEntry } from '../../services/ContentHost';
import { LANGUAGE_CODES } from './languages';
import type { PackFailureReason } from './PackError';
import type { PackActivity } from './packManager';

export type PackState = 'absent' | 'downloading' | 'ready' | 'updateAvailable' | 'failed';

export interface LanguagePack {
  code: LanguageCode;
  state: PackState;
  /** Independent of `state`: an installed version keeps working during and after a failed update. */
  installedVersion: number | null;
  /** Null when the pack is not installed and the index is unreachable. */
  sizeBytes: number | null;
  progress: number;
  failureReason: PackFailureReason | null;
}

export function getLanguagePacks(
  installedPacks: InstalledPack[],
  index: PackIndexEntry[],
  activity: PackActivity,
): LanguagePack[] {
  return LANGUAGE_CODES.map(code => {
    const installed = installedPacks.find(pack => pack.code === code);
    const published = index.find(entry => entry.code === code);
    const progress = activity.progress[code];
    const failureReason = activity.failures[code] ?? null;

    function getState(): PackState {
      if (progress !== undefined) return 'downloading';
      if (failureReason) return 'failed';
      if (!installed) return 'absent';
      return published && published.version !== installed.version ? 'updateAvailable' : 'ready';
    }

    return {
      code,
      state: getState(),
      installedVersion: installed?.version ?? null,
      sizeBytes: (installed ?? published)?.sizeBytes ?? null,
      progress: progress ?? (installed ? 1 : 0),
      failureReason,
    };
  });
}

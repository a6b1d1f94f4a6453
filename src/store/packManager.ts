import { createStore, type StoreApi } from 'zustand';
import { listWithdrawnFavourites } from '../database/favouriteRepository';
import { deletePack, importPack } from '../database/packImport';
import { clearPackFailure, type PackFailures, savePackFailure } from '../database/packRepository';
import { countPhrases } from '../database/phraseRepository';
import { listPlaceIndexes } from '../database/placeIndexRepository';
import type { LanguageCode } from '../domain/models';
import { getFailureReason, PackError, type PackFailureReason } from '../domain/PackError';
import { validatePack } from '../domain/validatePack';
import type { PackIndexEntry } from '../services/ContentHost';
import type { Services } from '../services/Services';
import {
  createPlaceIndexInstaller,
  listMissingPlaceIndexes,
  sumSizeBytes,
} from './placeIndexInstaller';

export interface DownloadState {
  /** Holds a value from 0 to 1 for each running download. */
  progress: Partial<Record<LanguageCode, number>>;
  /** True during a pack's import, which is one transaction and cannot be cancelled. */
  isInstalling: Partial<Record<LanguageCode, boolean>>;
  failures: PackFailures;
  /** True from the end of a download until the user dismisses the "Ready to travel" card. */
  hasNewPack: boolean;
}

export type PackEvent =
  | { type: 'installed'; code: LanguageCode; withdrawnCount: number }
  | {
      type: 'failed' | 'updateFailed' | 'placeIndexFailed';
      code: LanguageCode;
      reason: PackFailureReason;
    };

export interface PackManager {
  store: StoreApi<DownloadState>;
  /** Also updates and retries. Never rejects: a failure goes to `store`. */
  downloadPack(code: LanguageCode): Promise<void>;
  cancelDownload(code: LanguageCode): Promise<void>;
  /** Ends a running download first. */
  removePack(code: LanguageCode): Promise<void>;
}

interface PackManagerOptions extends Pick<Services, 'connectivity' | 'contentHost' | 'database'> {
  initialFailures: PackFailures;
  onIndex: (index: PackIndexEntry[]) => void;
  onContentChange: () => Promise<void>;
  onEvent: (event: PackEvent) => void;
}

export function createPackManager(options: PackManagerOptions): PackManager {
  const { connectivity, contentHost, database, onIndex, onContentChange, onEvent } = options;
  const store = createStore<DownloadState>(() => ({
    progress: {},
    isInstalling: {},
    failures: options.initialFailures,
    hasNewPack: false,
  }));
  const downloads = new Map<
    LanguageCode,
    { controller: AbortController; completion: Promise<void> }
  >();
  const installPlaceIndexes = createPlaceIndexInstaller(options);

  function setDownloadState(
    code: LanguageCode,
    progress?: number,
    failure?: PackFailureReason,
  ): void {
    store.setState(state => ({
      progress: { ...state.progress, [code]: progress },
      isInstalling: { ...state.isInstalling, [code]: false },
      failures: { ...state.failures, [code]: failure },
    }));
  }

  async function countWithdrawnFavourites(code: LanguageCode): Promise<number> {
    const favourites = await listWithdrawnFavourites(database);
    return favourites.filter(({ languageCode }) => languageCode === code).length;
  }

  /** Resolves with the number of favourites that this version withdraws. */
  async function installPack(code: LanguageCode, signal: AbortSignal): Promise<number> {
    // The import clears this record. If the app is killed first, the next launch reports it.
    await savePackFailure(database, code, 'interrupted');

    // The reported network state can be wrong, so it only explains a request that has failed.
    const index = await contentHost.fetchIndex(signal).catch(async (error: unknown) => {
      throw (await connectivity.isOnline()) ? error : new PackError('offline', error);
    });
    onIndex(index);
    const entry = index.find(candidate => candidate.code === code);
    if (!entry) throw new PackError('notPublished');

    const placeIndexes = listMissingPlaceIndexes(entry, await listPlaceIndexes(database));
    const packShare = entry.sizeBytes / sumSizeBytes([entry, ...placeIndexes]);
    const body = await contentHost.downloadPack(entry, {
      signal,
      onProgress: progress => setDownloadState(code, progress * packShare),
    });
    if (signal.aborted) throw new Error(`The download of pack "${code}" was aborted`);
    setDownloadState(code, packShare);
    store.setState(state => ({ isInstalling: { ...state.isInstalling, [code]: true } }));
    const pack = validatePack(body, code, await countPhrases(database, code));
    const previousCount = await countWithdrawnFavourites(code);
    await importPack(database, pack, entry.sizeBytes);
    const withdrawnCount = Math.max(0, (await countWithdrawnFavourites(code)) - previousCount);
    if (placeIndexes.length === 0) return withdrawnCount;

    // The language is usable from here on. Without its indexes, it has an update available.
    await onContentChange();
    setDownloadState(code, packShare);
    await installPlaceIndexes(placeIndexes, {
      signal,
      onProgress: progress => setDownloadState(code, packShare + progress * (1 - packShare)),
    }).catch((error: unknown) => {
      const reason = getFailureReason(error);
      if (!signal.aborted) onEvent({ type: 'placeIndexFailed', code, reason });
    });
    return withdrawnCount;
  }

  async function reportSuccess(code: LanguageCode, withdrawnCount: number): Promise<void> {
    await onContentChange();
    setDownloadState(code);
    store.setState({ hasNewPack: true });
    onEvent({ type: 'installed', code, withdrawnCount });
  }

  async function reportFailure(code: LanguageCode, error: unknown): Promise<void> {
    const reason = getFailureReason(error);
    const detail = error instanceof PackError ? error.detail : error;
    if (detail) console.warn(`Pack "${code}" failed with reason "${reason}"`, detail);
    setDownloadState(code, undefined, reason);
    const isUpdate = (await countPhrases(database, code)) > 0;
    onEvent({ type: isUpdate ? 'updateFailed' : 'failed', code, reason });
    await savePackFailure(database, code, reason);
  }

  async function reportCancellation(code: LanguageCode): Promise<void> {
    setDownloadState(code);
    await clearPackFailure(database, code);
  }

  function downloadPack(code: LanguageCode): Promise<void> {
    const runningDownload = downloads.get(code);
    if (runningDownload) return runningDownload.completion;

    const controller = new AbortController();
    setDownloadState(code, 0);
    const completion = installPack(code, controller.signal)
      .then(
        withdrawnCount => reportSuccess(code, withdrawnCount),
        (error: unknown) =>
          controller.signal.aborted ? reportCancellation(code) : reportFailure(code, error),
      )
      // The store already holds the outcome; a full disk only keeps it from the next launch.
      .catch((error: unknown) =>
        console.warn(`Recording the outcome of pack "${code}" failed`, error),
      )
      .finally(() => downloads.delete(code));
    downloads.set(code, { controller, completion });
    return completion;
  }

  async function cancelDownload(code: LanguageCode): Promise<void> {
    const runningDownload = downloads.get(code);
    runningDownload?.controller.abort();
    await runningDownload?.completion;
  }

  async function removePack(code: LanguageCode): Promise<void> {
    await cancelDownload(code);
    await deletePack(database, code);
    setDownloadState(code);
    await onContentChange();
  }

  return { store, downloadPack, cancelDownload, removePack };
}

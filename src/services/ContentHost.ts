import type { PackIndexEntry } from '../api/schema';

export type { PackIndexEntry };

export interface DownloadOptions {
  signal: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress(progress: number): void;
}

/** Both methods reject with a PackError that names the cause. */
export interface ContentHost {
  fetchIndex(signal?: AbortSignal): Promise<PackIndexEntry[]>;
  /** Resolves with the parsed, unvalidated body. */
  downloadPack(entry: PackIndexEntry, options: DownloadOptions): Promise<unknown>;
}

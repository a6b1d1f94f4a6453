import type { PackIndexEntry, PlaceIndexEntry, PlaceTile } from '../api/schema';

export type { PackIndexEntry };

export interface DownloadOptions {
  signal: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress(progress: number): void;
}

/** Every method rejects with a PackError that names the cause. */
export interface ContentHost {
  fetchIndex(signal?: AbortSignal): Promise<PackIndexEntry[]>;
  /** Resolves with the parsed, unvalidated body. */
  downloadPack(entry: PackIndexEntry, options: DownloadOptions): Promise<unknown>;
  downloadPlaceTiles(
    entry: PlaceIndexEntry,
    partNumber: number,
    signal: AbortSignal,
  ): Promise<PlaceTile[]>;
}

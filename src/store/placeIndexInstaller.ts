import type { PlaceIndexEntry } from '../api/schema';
import {
  activatePlaceIndex,
  deleteStagedPlaceTiles,
  type InstalledPlaceIndex,
  listPlaceIndexes,
  stagePlaceTiles,
} from '../database/placeIndexRepository';
import type { DownloadOptions, PackIndexEntry } from '../services/ContentHost';
import type { Services } from '../services/Services';

type InstallerServices = Pick<Services, 'contentHost' | 'database'>;

export function sumSizeBytes(entries: { sizeBytes: number }[]): number {
  return entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

/** Lists the indexes of `entry` that are absent or outdated on the phone. */
export function listMissingPlaceIndexes(
  { placeIndexes = [] }: Pick<PackIndexEntry, 'placeIndexes'>,
  installedIndexes: InstalledPlaceIndex[],
): PlaceIndexEntry[] {
  return placeIndexes.filter(
    ({ contentHash }) => !installedIndexes.some(index => index.contentHash === contentHash),
  );
}

/** Holds one part in memory at a time. On a failure, the previous index stays. */
async function installCountry(
  { contentHost, database }: InstallerServices,
  entry: PlaceIndexEntry,
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  const installedIndexes = await listPlaceIndexes(database);
  if (installedIndexes.some(index => index.contentHash === entry.contentHash)) return;

  // A process that was killed may have left tiles behind.
  await deleteStagedPlaceTiles(database, entry.countryCode);
  try {
    for (let partNumber = 0; partNumber < entry.partCount; partNumber++) {
      const tiles = await contentHost.downloadPlaceTiles(entry, partNumber, signal);
      await stagePlaceTiles(database, entry, tiles);
      onProgress((partNumber + 1) / entry.partCount);
    }
    await activatePlaceIndex(database, entry);
  } catch (error) {
    await deleteStagedPlaceTiles(database, entry.countryCode);
    throw error;
  }
}

/** Returns a function that installs `entries` in turn. Two languages share a country's download. */
export function createPlaceIndexInstaller(services: InstallerServices) {
  const installations = new Map<string, Promise<void>>();

  return async function installPlaceIndexes(
    entries: PlaceIndexEntry[],
    { signal, onProgress }: DownloadOptions,
  ): Promise<void> {
    const cancellation = new Promise(resolve => signal.addEventListener('abort', resolve));
    for (const [index, entry] of entries.entries()) {
      const { countryCode, sizeBytes } = entry;
      while (installations.has(countryCode) && !signal.aborted) {
        await Promise.race([installations.get(countryCode)?.catch(() => undefined), cancellation]);
      }
      if (signal.aborted) return;

      const doneBytes = sumSizeBytes(entries.slice(0, index));
      const installation = installCountry(services, entry, {
        signal,
        onProgress: progress =>
          onProgress((doneBytes + progress * sizeBytes) / sumSizeBytes(entries)),
      }).finally(() => installations.delete(countryCode));
      installations.set(countryCode, installation);
      await installation;
    }
  };
}

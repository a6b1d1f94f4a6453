import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { EntityManager } from 'typeorm';
import type { PlaceIndexEntry } from '../domain/place-index.schema.js';
import { encodeParts } from './encode-parts.js';
import { PlaceIndexPartEntity } from './place-index-part.entity.js';
import { readCountryTiles } from './read-country-places.js';

async function storeParts(
  manager: EntityManager,
  countryCode: string,
  parts: string[],
): Promise<PlaceIndexEntry> {
  const hash = parts.reduce((state, part) => state.update(part), createHash('sha256'));
  const contentHash = hash.digest('base64url');
  let sizeBytes = 0;
  for (const [partNumber, part] of parts.entries()) {
    const gzipBody = gzipSync(part, { level: 9 });
    await manager.insert(PlaceIndexPartEntity, { contentHash, partNumber, gzipBody });
    sizeBytes += gzipBody.length;
  }
  return { countryCode, contentHash, partCount: parts.length, sizeBytes };
}

/**
 * Builds the index of each of `countryCodes` that has imported places, and deletes all others.
 * The places in `linkedIds` keep their ids. `manager` must be inside a transaction.
 */
export async function replacePlaceIndexes(
  manager: EntityManager,
  countryCodes: string[],
  linkedIds: Set<string | null>,
): Promise<PlaceIndexEntry[]> {
  await manager.deleteAll(PlaceIndexPartEntity);
  const entries: PlaceIndexEntry[] = [];
  for (const { countryCode, tiles } of await readCountryTiles(manager, countryCodes, linkedIds)) {
    if (tiles.length === 0) continue;
    entries.push(await storeParts(manager, countryCode, encodeParts(tiles)));
  }
  return entries;
}

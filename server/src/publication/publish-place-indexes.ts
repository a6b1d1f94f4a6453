import { createHash } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import type { EntityManager } from 'typeorm';
import type { Pack } from '../domain/pack.schema.js';
import { PackEntity } from '../packs/pack.entity.js';
import { hashImportedPlaces } from '../place-index/read-country-places.js';
import { replacePlaceIndexes } from '../place-index/replace-place-indexes.js';

/** Increase it when the same places would give other tiles, so that every index is built again. */
const FORMAT_VERSION = 1;

function readCoverage({ code, gzipBody }: PackEntity) {
  const { cities, venues } = JSON.parse(gunzipSync(gzipBody).toString()) as Pack;
  return {
    code,
    countryCodes: cities.map(city => city.countryCode),
    linkedIds: venues.map(venue => venue.osmId),
  };
}

/** Gives each stored pack the place indexes of the countries in which it has a city. */
export async function publishPlaceIndexes(manager: EntityManager): Promise<void> {
  const packs = await manager.find(PackEntity, {
    select: { code: true, gzipBody: true, placeIndexSourceHash: true },
    order: { code: 'ASC' },
  });
  const coverages = packs.map(readCoverage);
  const source = JSON.stringify([FORMAT_VERSION, coverages, await hashImportedPlaces(manager)]);
  const placeIndexSourceHash = createHash('sha256').update(source).digest('hex');
  if (packs.every(pack => pack.placeIndexSourceHash === placeIndexSourceHash)) return;

  const entries = await replacePlaceIndexes(
    manager,
    coverages.flatMap(coverage => coverage.countryCodes).sort(),
    new Set(coverages.flatMap(coverage => coverage.linkedIds)),
  );
  for (const { code, countryCodes } of coverages) {
    const placeIndexes = entries.filter(entry => countryCodes.includes(entry.countryCode));
    await manager.update(PackEntity, { code }, { placeIndexes, placeIndexSourceHash });
  }
}

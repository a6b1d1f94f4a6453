import { iso1A2Codes } from '@rapideditor/country-coder';
import type { EntityManager } from 'typeorm';
import type { PlaceTile } from '../domain/place-index.schema.js';
import { buildTiles, type IndexPlace } from './build-tiles.js';

const BATCH_SIZE = 2000;
/** The places that one country holds in memory before they become tiles. */
export const CHUNK_SIZE = 32_768;

/** The places of these states go to the neighbour's index, unless a pack has a city there. */
const NEIGHBOURS: Partial<Record<string, string>> = { LI: 'CH', MC: 'FR', SM: 'IT', VA: 'IT' };

const SELECT_PLACES = `
  SELECT lat, lon, outline, category || other_categories AS categories, is_minor AS "isMinor", id
  FROM places WHERE id NOT LIKE 'venue/%'`;

// Bands of latitude keep a chunk's places close together. The id makes the content hash
// independent of the table's physical order.
const CURSOR_STATEMENT = `
  DECLARE imported_places CURSOR FOR
  ${SELECT_PLACES} ORDER BY floor(lat), lon, id COLLATE "C"`;

interface PlaceRow extends Omit<IndexPlace, 'traits'> {
  id: string;
  categories: string[];
  isMinor: boolean;
}

async function* readPlaceRows(manager: EntityManager): AsyncGenerator<PlaceRow[]> {
  await manager.query(CURSOR_STATEMENT);
  let rows: PlaceRow[];
  do {
    rows = await manager.query(`FETCH ${BATCH_SIZE} FROM imported_places`);
    yield rows;
  } while (rows.length === BATCH_SIZE);
  await manager.query('CLOSE imported_places');
}

/** Changes whenever an imported place does, and costs a fraction of reading them. */
export async function hashImportedPlaces(manager: EntityManager): Promise<string> {
  const [{ hash }] = await manager.query<[{ hash: string }]>(
    `SELECT coalesce(sum(hashtextextended(place::text, 0)), 0) AS hash FROM (${SELECT_PLACES}) AS place`,
  );
  return hash;
}

/** Returns the tiles of each of `countryCodes`. `manager` must be inside a transaction. */
export async function readCountryTiles(
  manager: EntityManager,
  countryCodes: string[],
  linkedIds: Set<string | null>,
): Promise<{ countryCode: string; tiles: PlaceTile[] }[]> {
  const countries = new Map(
    countryCodes.map(code => [code, { chunk: [] as IndexPlace[], tiles: [] as PlaceTile[] }]),
  );
  const traitsByKey = new Map<string, IndexPlace['traits']>();

  for await (const rows of readPlaceRows(manager)) {
    for (const { id, lat, lon, outline, categories, isMinor } of rows) {
      const osmId = linkedIds.has(id) ? id : undefined;
      const key = osmId ?? [isMinor, ...categories].join();
      const traits = traitsByKey.get(key) ?? { categories, isMinor: isMinor || undefined, osmId };
      traitsByKey.set(key, traits);
      // A territory is listed before its country: the Canary Islands give IC, then ES.
      const countryCode = iso1A2Codes([lon, lat])
        .flatMap(code => [code, NEIGHBOURS[code] ?? code])
        .find(code => countries.has(code));
      const country = countries.get(countryCode ?? '');
      if (country?.chunk.push({ lat, lon, outline, traits }) === CHUNK_SIZE)
        country.tiles.push(...buildTiles(country.chunk.splice(0)));
    }
  }
  return [...countries].map(([countryCode, { chunk, tiles }]) => ({
    countryCode,
    tiles: [...tiles, ...buildTiles(chunk)],
  }));
}

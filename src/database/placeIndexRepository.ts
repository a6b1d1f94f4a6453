import type { PlaceIndexEntry, PlaceTile } from '../api/schema';
import type { MapPlace } from '../domain/places';
import { decodeNearestPlaces, getIndexBounds, type StoredTile } from '../domain/placeTiles';
import type { Database, SqlStatement } from '../services/Database';
import type { Position } from '../utils/geometry';
import { createInsertStatements } from './sql';

export type InstalledPlaceIndex = Omit<PlaceIndexEntry, 'partCount'>;

const IS_INSTALLED = 'contentHash IN (SELECT contentHash FROM placeIndexes)';

/** A country's index lasts as long as an installed pack has a city there. */
export const DELETE_UNUSED_PLACE_INDEXES: SqlStatement[] = ['placeIndexes', 'placeTiles'].map(
  table => ({
    sql: `DELETE FROM ${table} WHERE countryCode NOT IN (SELECT countryCode FROM cities)`,
  }),
);

export function listPlaceIndexes(database: Database): Promise<InstalledPlaceIndex[]> {
  return database.executeQuery('SELECT * FROM placeIndexes');
}

/** Lookups ignore these tiles until `activatePlaceIndex`. */
export function stagePlaceTiles(
  database: Database,
  { countryCode, contentHash }: PlaceIndexEntry,
  tiles: PlaceTile[],
): Promise<void> {
  return database.executeBatch(
    createInsertStatements('placeTiles', tiles, ({ groups, ...bounds }) => ({
      countryCode,
      contentHash,
      ...bounds,
      placeGroups: JSON.stringify(groups),
    })),
  );
}

function createCleanUpStatement(countryCode: string): SqlStatement {
  return {
    sql: `DELETE FROM placeTiles WHERE countryCode = ? AND NOT ${IS_INSTALLED}`,
    params: [countryCode],
  };
}

export function deleteStagedPlaceTiles(database: Database, countryCode: string): Promise<void> {
  return database.executeBatch([createCleanUpStatement(countryCode)]);
}

/** Replaces the country's previous index with the staged one, in one transaction. */
export function activatePlaceIndex(
  database: Database,
  { countryCode, contentHash, sizeBytes }: PlaceIndexEntry,
): Promise<void> {
  return database.executeBatch([
    {
      sql: 'INSERT OR REPLACE INTO placeIndexes VALUES (?, ?, ?)',
      params: [countryCode, contentHash, sizeBytes],
    },
    createCleanUpStatement(countryCode),
  ]);
}

/** Lists the places near `centre`, as `decodeNearestPlaces` selects them. */
export async function listPlacesAround(
  database: Database,
  centre: Position,
  radiusM: number,
): Promise<MapPlace[]> {
  const { south, north, west, east } = getIndexBounds(centre, radiusM);
  const tiles = await database.executeQuery<StoredTile>(
    `SELECT south, north, west, east, placeGroups FROM placeTiles
     WHERE south <= ? AND north >= ? AND west <= ? AND east >= ? AND ${IS_INSTALLED}`,
    [north, south, east, west],
  );
  return decodeNearestPlaces(tiles, centre, radiusM);
}

import type { Favourite, LanguageCode, SlotValues } from '../domain/models';
import type { Database } from '../services/Database';
import { parsePhraseRow, type PhraseRow } from './phraseRepository';

// An update can withdraw a phrase. Its favourite stays until the user has seen the notice.
// After a rebuild, the favourites of a language that is not yet installed again wait for it.
const IS_WITHDRAWN = `languageCode IN (SELECT languageCode FROM packs)
  AND NOT EXISTS (SELECT 1 FROM phrases WHERE phrases.id = favourites.phraseId)`;

export interface WithdrawnFavourite {
  languageCode: LanguageCode;
  /** Null when release 1.0 had already lost the phrase. */
  english: string | null;
}

/** Lists the newest favourite first. */
export async function listFavourites(database: Database): Promise<Favourite[]> {
  // CROSS JOIN makes SQLite read the favourites first, instead of every phrase.
  const rows = await database.executeQuery<PhraseRow & { slotValues: string; createdAt: string }>(
    `SELECT phrases.*, favourites.slotValues, favourites.createdAt
     FROM favourites CROSS JOIN phrases ON phrases.id = favourites.phraseId
     ORDER BY favourites.createdAt DESC`,
  );
  return rows.map(({ slotValues, createdAt, ...row }) => ({
    phrase: parsePhraseRow(row),
    slotValues: JSON.parse(slotValues) as SlotValues,
    createdAt,
  }));
}

export function addFavourite(database: Database, favourite: Favourite): Promise<void> {
  return database.executeBatch([
    {
      sql: `INSERT OR IGNORE INTO favourites (phraseId, languageCode, english, slotValues, createdAt)
            SELECT id, languageCode, english, ?, ? FROM phrases WHERE id = ?`,
      params: [JSON.stringify(favourite.slotValues), favourite.createdAt, favourite.phrase.id],
    },
  ]);
}

export function removeFavourite(database: Database, favourite: Favourite): Promise<void> {
  return database.executeBatch([
    {
      sql: 'DELETE FROM favourites WHERE phraseId = ? AND slotValues = ?',
      params: [favourite.phrase.id, JSON.stringify(favourite.slotValues)],
    },
  ]);
}

export function listWithdrawnFavourites(database: Database): Promise<WithdrawnFavourite[]> {
  return database.executeQuery(
    `SELECT languageCode, english FROM favourites WHERE ${IS_WITHDRAWN}`,
  );
}

export function removeWithdrawnFavourites(database: Database): Promise<void> {
  return database.executeBatch([{ sql: `DELETE FROM favourites WHERE ${IS_WITHDRAWN}` }]);
}

import type { Favourite, LanguageCode } from '../domain/models';
import type { Database } from '../services/Database';
import { parseLineRow, type PhraseRow } from './phraseRepository';

// An update can withdraw a phrase. Its favourite stays until the user has seen the notice.
const IS_WITHDRAWN = 'NOT EXISTS (SELECT 1 FROM phrases WHERE phrases.id = favourites.phraseId)';

/** Lists the newest favourite first. */
export async function listFavourites(database: Database): Promise<Favourite[]> {
  // CROSS JOIN makes SQLite read the favourites first, instead of every phrase.
  const rows = await database.executeQuery<PhraseRow & { createdAt: string }>(
    `SELECT phrases.*, favourites.createdAt
     FROM favourites CROSS JOIN phrases ON phrases.id = favourites.phraseId
     ORDER BY favourites.createdAt DESC`,
  );
  return rows.map(({ createdAt, ...row }) => ({ phrase: parseLineRow(row), createdAt }));
}

export function addFavourite(database: Database, { phrase, createdAt }: Favourite): Promise<void> {
  return database.executeBatch([
    {
      sql: `INSERT OR IGNORE INTO favourites (phraseId, languageCode, createdAt)
            SELECT id, languageCode, ? FROM phrases WHERE id = ?`,
      params: [createdAt, phrase.id],
    },
  ]);
}

export function removeFavourite(database: Database, phraseId: string): Promise<void> {
  return database.executeBatch([
    { sql: 'DELETE FROM favourites WHERE phraseId = ?', params: [phraseId] },
  ]);
}

/** Lists the language of each favourite whose phrase is no longer installed. */
export async function listWithdrawnFavouriteLanguages(database: Database): Promise<LanguageCode[]> {
  const rows = await database.executeQuery<{ languageCode: LanguageCode }>(
    `SELECT languageCode FROM favourites WHERE ${IS_WITHDRAWN}`,
  );
  return rows.map(row => row.languageCode);
}

export function removeWithdrawnFavourites(database: Database): Promise<void> {
  return database.executeBatch([{ sql: `DELETE FROM favourites WHERE ${IS_WITHDRAWN}` }]);
}

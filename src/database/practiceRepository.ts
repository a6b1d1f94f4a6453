import type { LanguageCode, PlaybackRate } from '../domain/models';
import type { Database } from '../services/Database';

/** Counts days that have an event, not elapsed days, so that a wrong clock deletes nothing. */
export const RETENTION_DAYS = 90;

const DELETE_EXPIRED_EVENTS = `DELETE FROM practiceEvents WHERE id < (
  SELECT MIN(id) FROM practiceEvents GROUP BY substr(playedAt, 1, 10)
  ORDER BY MIN(id) DESC LIMIT 1 OFFSET ${RETENTION_DAYS - 1})`;

export function addPracticeEvent(
  database: Database,
  phraseId: string,
  rate: PlaybackRate,
): Promise<void> {
  return database.executeBatch([
    {
      sql: `INSERT INTO practiceEvents (phraseId, languageCode, rate, playedAt)
            SELECT id, languageCode, ?, ? FROM phrases WHERE id = ?`,
      params: [rate, new Date().toISOString(), phraseId],
    },
    { sql: DELETE_EXPIRED_EVENTS },
  ]);
}

export async function listPlayedPhraseIds(
  database: Database,
  languageCode: LanguageCode,
): Promise<string[]> {
  const rows = await database.executeQuery<{ phraseId: string }>(
    'SELECT DISTINCT phraseId FROM practiceEvents WHERE languageCode = ?',
    [languageCode],
  );
  return rows.map(row => row.phraseId);
}

export function clearPracticeHistory(database: Database): Promise<void> {
  return database.executeBatch([
    { sql: 'DELETE FROM practiceEvents' },
    { sql: 'DELETE FROM reviews' },
  ]);
}

import type { LanguageCode, PlaybackRate } from '../domain/models';
import type { Database, SqlStatement } from '../services/Database';

export const RETENTION_DAYS = 90;
const RECENT_DAYS = 30;

const DAY_MS = 24 * 60 * 60 * 1000;

function getTimestampDaysAgo(dayCount: number): string {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

function createPruneStatement(): SqlStatement {
  return {
    sql: 'DELETE FROM practiceEvents WHERE playedAt < ?',
    params: [getTimestampDaysAgo(RETENTION_DAYS)],
  };
}

export function addPracticeEvent(
  database: Database,
  phraseId: string,
  rate: PlaybackRate,
): Promise<void> {
  return database.executeBatch([
    createPruneStatement(),
    {
      sql: `INSERT INTO practiceEvents (phraseId, languageCode, rate, playedAt)
            SELECT id, languageCode, ?, ? FROM phrases WHERE id = ?`,
      params: [rate, new Date().toISOString(), phraseId],
    },
  ]);
}

export function prunePracticeEvents(database: Database): Promise<void> {
  return database.executeBatch([createPruneStatement()]);
}

export function clearPracticeEvents(database: Database): Promise<void> {
  return database.executeBatch([{ sql: 'DELETE FROM practiceEvents' }]);
}

/** Counts, for each owner id, the distinct phrases played within RECENT_DAYS. */
export async function countRehearsedPhrases(
  database: Database,
  languageCode: LanguageCode,
): Promise<Record<string, number>> {
  const rows = await database.executeQuery<{ ownerId: string; phraseCount: number }>(
    `SELECT phrases.ownerId, COUNT(DISTINCT phrases.id) AS phraseCount
     FROM practiceEvents CROSS JOIN phrases ON phrases.id = practiceEvents.phraseId
     WHERE practiceEvents.languageCode = ? AND playedAt >= ?
     GROUP BY phrases.ownerId`,
    [languageCode, getTimestampDaysAgo(RECENT_DAYS)],
  );
  return Object.fromEntries(rows.map(row => [row.ownerId, row.phraseCount]));
}

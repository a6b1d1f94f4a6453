import type { LanguageCode } from '../domain/models';
import type { Database } from '../services/Database';

/** The review schedule of one phrase. Days count local calendar days from 1 January 1970. */
export interface Review {
  phraseId: string;
  stability: number;
  difficulty: number;
  reviewCount: number;
  /** Whether the latest review was correct at the first attempt. */
  isKnown: boolean;
  reviewedDay: number;
  dueDay: number;
}

export async function listReviews(
  database: Database,
  languageCode: LanguageCode,
): Promise<Review[]> {
  const rows = await database.executeQuery<Omit<Review, 'isKnown'> & { isKnown: number }>(
    'SELECT * FROM reviews WHERE languageCode = ?',
    [languageCode],
  );
  return rows.map(row => ({ ...row, isKnown: row.isKnown === 1 }));
}

export function saveReview(database: Database, review: Review): Promise<void> {
  const { phraseId, stability, difficulty, reviewCount, isKnown, reviewedDay, dueDay } = review;
  return database.executeBatch([
    {
      sql: `INSERT OR REPLACE INTO reviews
              (phraseId, languageCode, stability, difficulty, reviewCount, isKnown, reviewedDay, dueDay)
            SELECT id, languageCode, ?, ?, ?, ?, ?, ? FROM phrases WHERE id = ?`,
      params: [stability, difficulty, reviewCount, Number(isKnown), reviewedDay, dueDay, phraseId],
    },
  ]);
}

import type { LanguageCode, Word } from '../domain/models';
import type { Database } from '../services/Database';
import { createPlaceholders, type DetailedRow, expandDetails } from './sql';

export async function listWords(
  database: Database,
  languageCode: LanguageCode,
  topics: string[],
): Promise<Word[]> {
  const rows = await database.executeQuery<DetailedRow>(
    `SELECT languageCode, details FROM words
     WHERE languageCode = ? AND topic IN (${createPlaceholders(topics.length)}) ORDER BY rowid`,
    [languageCode, ...topics],
  );
  return rows.map(row => expandDetails(row));
}

export async function findWord(
  database: Database,
  languageCode: LanguageCode,
  wordId: string,
): Promise<Word | null> {
  const [row] = await database.executeQuery<DetailedRow>(
    'SELECT languageCode, details FROM words WHERE languageCode = ? AND instr(details, ?) > 0',
    [languageCode, `"id":${JSON.stringify(wordId)}`],
  );
  return row ? expandDetails(row) : null;
}

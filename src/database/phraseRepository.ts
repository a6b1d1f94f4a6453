import type { LanguageCode, Phrase, PhraseDetail, Response, SpokenLine } from '../domain/models';
import type { Database } from '../services/Database';
import { createPlaceholders, type StoredRow } from './sql';

export type PhraseRow = StoredRow<Phrase, 'feminineForm'>;
type ResponseRow = StoredRow<Response, 'feminineForm'>;

export function parseLineRow<Row extends { feminineForm: string | null }>(row: Row) {
  const feminineForm = row.feminineForm ? (JSON.parse(row.feminineForm) as SpokenLine) : null;
  return { ...row, feminineForm };
}

export async function listPhrases(
  database: Database,
  languageCode: LanguageCode,
  ownerIds: string[],
): Promise<Phrase[]> {
  const rows = await database.executeQuery<PhraseRow>(
    `SELECT * FROM phrases
     WHERE languageCode = ? AND ownerId IN (${createPlaceholders(ownerIds.length)})
     ORDER BY ownerId, sortOrder`,
    [languageCode, ...ownerIds],
  );
  return rows.map(parseLineRow);
}

export async function listResponses(
  database: Database,
  languageCode: LanguageCode,
  phraseIds: string[],
): Promise<Response[]> {
  const rows = await database.executeQuery<ResponseRow>(
    `SELECT * FROM responses
     WHERE languageCode = ? AND phraseId IN (${createPlaceholders(phraseIds.length)})
     ORDER BY phraseId, sortOrder`,
    [languageCode, ...phraseIds],
  );
  return rows.map(parseLineRow);
}

export async function findPhraseDetail(
  database: Database,
  phraseId: string,
): Promise<PhraseDetail | null> {
  const [row] = await database.executeQuery<PhraseRow & { ownerTitle: string }>(
    `SELECT phrases.*, COALESCE(venues.name, scenarios.title) AS ownerTitle
     FROM phrases
     LEFT JOIN venues ON venues.id = phrases.ownerId
     LEFT JOIN scenarios ON scenarios.id = phrases.ownerId
     WHERE phrases.id = ?`,
    [phraseId],
  );
  if (!row) return null;

  const { ownerTitle, ...phrase } = parseLineRow(row);
  const responses = await listResponses(database, phrase.languageCode, [phraseId]);
  return { phrase, ownerTitle, responses };
}

/** A phrase or a response, with what a search result shows. */
export interface SearchableLine extends SpokenLine {
  id: string;
  phraseId: string;
  ownerId: string;
  meaning: string;
  /** 1 when staff say the line, 0 when the traveller does. */
  isHeard: 0 | 1;
  feminineForm: SpokenLine | null;
}

export async function listSearchableLines(
  database: Database,
  languageCode: LanguageCode,
): Promise<SearchableLine[]> {
  const rows = await database.executeQuery<StoredRow<SearchableLine, 'feminineForm'>>(
    `SELECT id, id AS phraseId, ownerId, target, pronunciation, audioText, english AS meaning,
       speakerRole = 'staff' AS isHeard, feminineForm
     FROM phrases WHERE languageCode = ?
     UNION ALL
     SELECT r.id, r.phraseId, p.ownerId, r.target, r.pronunciation, r.audioText, r.meaning,
       p.speakerRole <> 'staff', r.feminineForm
     FROM responses r JOIN phrases p ON p.id = r.phraseId WHERE r.languageCode = ?`,
    [languageCode, languageCode],
  );
  return rows.map(parseLineRow);
}

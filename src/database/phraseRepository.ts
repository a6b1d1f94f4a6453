import type {
  LanguageCode,
  Phrase,
  PhraseDetail,
  Response,
  SlotList,
  SpokenLine,
} from '../domain/models';
import type { Database } from '../services/Database';
import { createPlaceholders, type DetailedRow, expandDetails, parseJson } from './sql';

interface LineRow extends DetailedRow {
  feminineForm: string | null;
}

export interface PhraseRow extends LineRow {
  section: string | null;
  dietaryRestriction: string | null;
  isKeyPhrase: number;
  isWidgetEligible: number;
}

export interface ResponseRow extends LineRow {
  meaning: string;
  suitability: string | null;
}

export function parsePhraseRow(row: PhraseRow): Phrase {
  return {
    ...expandDetails<Phrase>(row),
    feminineForm: parseJson<SpokenLine>(row.feminineForm),
    section: row.section ?? undefined,
    dietaryRestriction: row.dietaryRestriction ?? undefined,
    isKeyPhrase: row.isKeyPhrase === 1,
    isWidgetEligible: row.isWidgetEligible === 1,
  };
}

export function parseResponseRow({ meaning, suitability, ...row }: ResponseRow): Response {
  return {
    ...expandDetails<Response>(row),
    feminineForm: parseJson<SpokenLine>(row.feminineForm),
    english: meaning,
    isUnsuitable: suitability === 'unsuitable',
  };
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
  return rows.map(parsePhraseRow);
}

/** Lists the language's phrases that have `flag`, in the order of the pack. */
export async function listFlaggedPhrases(
  database: Database,
  languageCode: LanguageCode,
  flag: 'isKeyPhrase' | 'isWidgetEligible',
): Promise<Phrase[]> {
  const rows = await database.executeQuery<PhraseRow>(
    `SELECT * FROM phrases WHERE languageCode = ? AND ${flag} = 1 ORDER BY rowid`,
    [languageCode],
  );
  return rows.map(parsePhraseRow);
}

export async function countPhrases(
  database: Database,
  languageCode: LanguageCode,
): Promise<number> {
  const [row] = await database.executeQuery<{ phraseCount: number }>(
    'SELECT COUNT(*) AS phraseCount FROM phrases WHERE languageCode = ?',
    [languageCode],
  );
  return row?.phraseCount ?? 0;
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
  return rows.map(parseResponseRow);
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

  const { ownerTitle, ...phraseRow } = row;
  const phrase = parsePhraseRow(phraseRow);
  const responses = await listResponses(database, phrase.languageCode, [phraseId]);
  return { phrase, ownerTitle, responses };
}

export async function listSlotLists(
  database: Database,
  languageCode: LanguageCode,
): Promise<SlotList[]> {
  const rows = await database.executeQuery<DetailedRow>(
    'SELECT details FROM slotLists WHERE languageCode = ?',
    [languageCode],
  );
  return rows.map(row => expandDetails(row));
}

import type {
  CardParts,
  EmergencyNumber,
  InstalledPack,
  LanguageCode,
  PronunciationKey,
  ShowLabels,
} from '../domain/models';
import type { PackFailureReason } from '../domain/PackError';
import type { Database } from '../services/Database';
import { parseJson } from './sql';

export type PackFailures = Partial<Record<LanguageCode, PackFailureReason>>;

type JsonColumn = 'showLabels' | 'pronunciationKey' | 'emergencyNumbers';

export async function listInstalledPacks(database: Database): Promise<InstalledPack[]> {
  const rows = await database.executeQuery<
    Omit<InstalledPack, JsonColumn> & Record<JsonColumn, string>
  >(
    `SELECT languageCode AS code, version, contentHash, sizeBytes, downloadedAt, answerPrompt,
       showLabels, pronunciationKey, emergencyNumbers
     FROM packs`,
  );
  return rows.map(row => ({
    ...row,
    showLabels: parseJson<ShowLabels>(row.showLabels) ?? null,
    pronunciationKey: JSON.parse(row.pronunciationKey) as PronunciationKey,
    emergencyNumbers: JSON.parse(row.emergencyNumbers) as EmergencyNumber[],
  }));
}

/** Null when the language is absent, or its pack is of schema 1. */
export async function findCardParts(
  database: Database,
  languageCode: LanguageCode,
): Promise<CardParts | null> {
  const [row] = await database.executeQuery<{ cardParts: string | null }>(
    'SELECT cardParts FROM packs WHERE languageCode = ?',
    [languageCode],
  );
  return parseJson<CardParts>(row?.cardParts ?? null) ?? null;
}

export async function listPackFailures(database: Database): Promise<PackFailures> {
  const rows = await database.executeQuery<{
    languageCode: LanguageCode;
    reason: PackFailureReason;
  }>('SELECT languageCode, reason FROM packFailures');
  return Object.fromEntries(rows.map(row => [row.languageCode, row.reason]));
}

export function savePackFailure(
  database: Database,
  languageCode: LanguageCode,
  reason: PackFailureReason,
): Promise<void> {
  return database.executeBatch([
    {
      sql: 'INSERT OR REPLACE INTO packFailures (languageCode, reason) VALUES (?, ?)',
      params: [languageCode, reason],
    },
  ]);
}

export function clearPackFailure(database: Database, languageCode: LanguageCode): Promise<void> {
  return database.executeBatch([
    { sql: 'DELETE FROM packFailures WHERE languageCode = ?', params: [languageCode] },
  ]);
}

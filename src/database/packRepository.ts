import type {
  EmergencyNumber,
  InstalledPack,
  LanguageCode,
  PronunciationKey,
} from '../domain/models';
import type { PackFailureReason } from '../domain/PackError';
import type { Database } from '../services/Database';
import type { StoredRow } from './sql';

export type PackFailures = Partial<Record<LanguageCode, PackFailureReason>>;

export async function listInstalledPacks(database: Database): Promise<InstalledPack[]> {
  const rows = await database.executeQuery<
    StoredRow<InstalledPack, 'pronunciationKey' | 'emergencyNumbers'>
  >(
    `SELECT languageCode AS code, version, sizeBytes, downloadedAt, answerPrompt,
       pronunciationKey, emergencyNumbers
     FROM packs`,
  );
  return rows.map(row => ({
    ...row,
    pronunciationKey: JSON.parse(row.pronunciationKey) as PronunciationKey,
    emergencyNumbers: JSON.parse(row.emergencyNumbers) as EmergencyNumber[],
  }));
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

import type { LanguageCode } from '../domain/models';
import type { Database } from '../services/Database';

/** A UTF-16 code unit takes at most 3 bytes, so a row stays well under Android's 2 MB. */
const PART_LENGTH = 300_000;

const PACK_REVISION = "version || ' ' || contentHash || ' ' || downloadedAt";

interface StoredIndex {
  code: LanguageCode;
  format: number;
  /** From `findPackRevision`, read before the content that `text` was built from. */
  packRevision: string;
  /** JSON, one document a line. */
  text: string;
}

/** Empty when the language is not installed. */
export async function findPackRevision(database: Database, code: LanguageCode): Promise<string> {
  const [row] = await database.executeQuery<{ revision: string }>(
    `SELECT ${PACK_REVISION} AS revision FROM packs WHERE languageCode = ?`,
    [code],
  );
  return row?.revision ?? '';
}

export async function hasSearchIndex(database: Database, code: LanguageCode, format: number) {
  const rows = await database.executeQuery(
    'SELECT 1 FROM searchIndexParts WHERE languageCode = ? AND format = ? LIMIT 1',
    [code, format],
  );
  return rows.length > 0;
}

export async function findSearchIndex(database: Database, code: LanguageCode, format: number) {
  const rows = await database.executeQuery<{ content: string }>(
    'SELECT content FROM searchIndexParts WHERE languageCode = ? AND format = ? ORDER BY partIndex',
    [code, format],
  );
  return rows.map(row => row.content).join('');
}

/** Changes nothing when the pack was updated or deleted during the build. */
export function saveSearchIndex(
  database: Database,
  { code, format, packRevision, text }: StoredIndex,
): Promise<void> {
  // Half of a surrogate pair at the end of a row would not survive UTF-8.
  const escapedText = text.replace(
    /[\ud800-\udfff]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16)}`,
  );
  const currentPack = `FROM packs WHERE languageCode = ? AND ${PACK_REVISION} = ?`;
  const partCount = Math.ceil(escapedText.length / PART_LENGTH);
  return database.executeBatch([
    {
      sql: `DELETE FROM searchIndexParts WHERE languageCode IN (SELECT languageCode ${currentPack})`,
      params: [code, packRevision],
    },
    ...Array.from({ length: partCount }, (_, partIndex) => {
      const content = escapedText.slice(partIndex * PART_LENGTH, (partIndex + 1) * PART_LENGTH);
      return {
        sql: `INSERT INTO searchIndexParts SELECT languageCode, ?, ?, ? ${currentPack}`,
        params: [format, partIndex, content, code, packRevision],
      };
    }),
  ]);
}

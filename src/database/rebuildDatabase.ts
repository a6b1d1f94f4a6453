import * as v from 'valibot';
import {
  type Database,
  isCorruptionError,
  type SqlStatement,
  type SqlValue,
} from '../services/Database';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { dedupeBy } from '../utils/collections';
import { parseStoredJson } from '../utils/parseStoredJson';
import { USER_TABLES } from './packImport';
import { createInsertStatements } from './sql';

type Row = Record<string, SqlValue>;

const MAX_READ_ROW_COUNT = 256;

const statementSchema = v.object({
  sql: v.string(),
  params: v.array(v.nullable(v.union([v.string(), v.number()]))),
});

/** One key for each statement, so that no value nears Android's 2 MB cursor window. */
function getBackupKey(index: number): string {
  return `earshot.backup.${index}`;
}

async function readBackup(storage: KeyValueStorage): Promise<SqlStatement[]> {
  const statements: SqlStatement[] = [];
  for (;;) {
    const text = await storage.getItem(getBackupKey(statements.length));
    const statement = parseStoredJson(text, statementSchema);
    if (!statement) return statements;
    statements.push(statement);
  }
}

/** Reads from one end of `table` up to its first damaged page. */
async function readUntilDamage(database: Database, table: string, order: string): Promise<Row[]> {
  const rows: Row[] = [];
  for (let limit = MAX_READ_ROW_COUNT; limit >= 1;) {
    try {
      const nextRows = await database.executeQuery<Row>(
        `SELECT * FROM ${table} ORDER BY rowid ${order} LIMIT ${limit} OFFSET ${rows.length}`,
      );
      if (nextRows.length === 0) break;
      rows.push(...nextRows);
    } catch (error) {
      // A file of an earlier schema lacks the newer tables.
      if (String(error).includes('no such table')) break;
      if (!isCorruptionError(error)) throw error;
      limit /= 2;
    }
  }
  return rows;
}

/**
 * Replaces a damaged database with an empty one. The user's readable rows go to `storage` first,
 * where they outlast any failure until `restoreBackup` has committed them.
 */
export async function rebuildDatabase(database: Database, storage: KeyValueStorage): Promise<void> {
  let index = (await readBackup(storage)).length;
  for (const table of USER_TABLES) {
    const rows = [
      ...(await readUntilDamage(database, table, 'ASC')),
      ...(await readUntilDamage(database, table, 'DESC')),
    ];
    const uniqueRows = dedupeBy(rows, row => JSON.stringify(row));
    for (const { sql, params } of createInsertStatements(table, uniqueRows, row => row)) {
      // An interrupted rebuild or restore repeats rows.
      const statement = { sql: sql.replace('INSERT', 'INSERT OR IGNORE'), params };
      await storage.setItem(getBackupKey(index++), JSON.stringify(statement));
    }
  }
  await database.recreate();
}

/** Moves the rows that `rebuildDatabase` saved, if any, into the migrated `database`. */
export async function restoreBackup(database: Database, storage: KeyValueStorage): Promise<void> {
  const statements = await readBackup(storage);
  if (statements.length === 0) return;

  await database.executeBatch(statements);
  // In descending order, so that an interruption leaves no gap before a stale statement.
  for (let index = statements.length - 1; index >= 0; index--) {
    await storage.setItem(getBackupKey(index), '');
  }
}

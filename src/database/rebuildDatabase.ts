import type { Database, SqlValue } from '../services/Database';
import { dedupeBy } from '../utils/collections';
import { migrateDatabase } from './migrations';
import { USER_TABLES } from './packImport';
import { createInsertStatements } from './sql';

type Row = Record<string, SqlValue>;

const PAGE_ROW_COUNT = 20;

/** Reads from one end of `table` up to its first damaged page. */
async function readUntilError(database: Database, table: string, order: string): Promise<Row[]> {
  const rows: Row[] = [];
  for (;;) {
    const page = await database
      .executeQuery<Row>(
        `SELECT * FROM ${table} ORDER BY rowid ${order} LIMIT ${PAGE_ROW_COUNT} OFFSET ${rows.length}`,
      )
      .catch(() => []);
    if (page.length === 0) return rows;
    rows.push(...page);
  }
}

/** Replaces a damaged database with an empty one that holds the user's readable rows. */
export async function rebuildDatabase(database: Database): Promise<void> {
  const statements = [];
  for (const table of USER_TABLES) {
    const rows = [
      ...(await readUntilError(database, table, 'ASC')),
      ...(await readUntilError(database, table, 'DESC')),
    ];
    const uniqueRows = dedupeBy(rows, row => JSON.stringify(row));
    statements.push(...createInsertStatements(table, uniqueRows, row => row));
  }
  await database.recreate();
  await migrateDatabase(database);
  if (statements.length > 0) await database.executeBatch(statements);
}

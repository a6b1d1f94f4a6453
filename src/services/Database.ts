export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

/**
 * SQL must run on SQLite 3.9, the oldest version that a supported Android phone has, and a row must
 * fit Android's 2 MB cursor window. A rejection contains SQLite's own message.
 */
export interface Database {
  /** Runs one read. Android binds these `params` as text, so `null` is not accepted. */
  executeQuery<Row>(sql: string, params?: (string | number)[]): Promise<Row[]>;
  /** Runs `statements` in one transaction, and rolls all of them back if one fails. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  /** After earlier calls settle, closes the connection, deletes the file and opens an empty one. */
  recreate(): Promise<void>;
}

/** Whether `error` is SQLITE_NOTADB or SQLITE_CORRUPT. The library exposes no result code. */
export function isCorruptionError(error: unknown): boolean {
  return (
    error instanceof Error &&
    /is not a database|disk image is malformed|malformed database schema/.test(error.message)
  );
}

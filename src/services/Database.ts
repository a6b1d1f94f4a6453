export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

/** SQL must run on SQLite 3.9, the oldest version that a supported Android phone has. */
export interface Database {
  /** Runs one read. Android binds these `params` as text, so `null` is not accepted. */
  executeQuery<Row>(sql: string, params?: (string | number)[]): Promise<Row[]>;
  /** Runs `statements` in one transaction, and rolls all of them back if one fails. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}

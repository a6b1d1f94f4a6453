import type { Database as SqlJsDatabase } from 'sql.js';
import type { Database } from '../../src/services/Database';

/** `onCommit` runs after each committed batch, and before that batch resolves. */
export function createSqlJsDatabase(
  connection: SqlJsDatabase,
  onCommit?: () => Promise<void>,
): Database {
  return {
    async executeQuery<Row>(sql: string, params: (string | number)[] = []) {
      // Android binds a query's parameters as text, so this does too.
      const statement = connection.prepare(sql, params.map(String));
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },

    async executeBatch(statements) {
      connection.run('BEGIN');
      try {
        for (const { sql, params } of statements) connection.run(sql, params);
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
      await onCommit?.();
    },
  };
}

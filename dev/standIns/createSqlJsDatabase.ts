import type { Database as Connection, SqlJsStatic } from 'sql.js';
import type { Database } from '../../src/services/Database';

/** `onCommit` runs after each committed batch and each `recreate`, before that call resolves. */
export function createSqlJsDatabase(
  sqlModule: SqlJsStatic,
  fileContent?: Uint8Array,
  onCommit?: (connection: Connection) => Promise<void>,
): Database & { readonly connection: Connection } {
  let connection = new sqlModule.Database(fileContent);
  return {
    get connection() {
      return connection;
    },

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
      await onCommit?.(connection);
    },

    async recreate() {
      connection.close();
      connection = new sqlModule.Database();
      await onCommit?.(connection);
    },
  };
}

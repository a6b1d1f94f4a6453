import SQLite, { type ResultSet } from 'react-native-sqlite-storage';
import type { Database, SqlValue } from '../Database';

type ErrorCallback = (error: { message: string }) => void;

/** The published type declarations omit `sqlBatch` and misstate the callbacks of `executeSql`. */
interface Connection {
  executeSql(
    sql: string,
    params: SqlValue[],
    onSuccess: (result: ResultSet) => void,
    onError: ErrorCallback,
  ): void;
  sqlBatch(statements: [string, SqlValue[]][], onSuccess: () => void, onError: ErrorCallback): void;
}

/** The library reports a failed statement as a plain object, not an Error. */
function createErrorCallback(reject: (error: Error) => void): ErrorCallback {
  return ({ message }) => reject(new Error(message));
}

function openConnection(): Promise<Connection> {
  return new Promise((resolve, reject) => {
    // On iOS, `default` is a directory that is excluded from backups.
    const connection: unknown = SQLite.openDatabase(
      { name: 'earshot.db', location: 'default' },
      () => resolve(connection as Connection),
      createErrorCallback(reject),
    );
  });
}

/** The library runs `executeSql` and `sqlBatch` calls from one queue, so they never interleave. */
export function createDatabase(): Database {
  let connectionPromise: Promise<Connection> | undefined;

  function getConnection(): Promise<Connection> {
    connectionPromise ??= openConnection().catch((error: unknown) => {
      connectionPromise = undefined;
      throw error;
    });
    return connectionPromise;
  }

  return {
    async executeQuery<Row>(sql: string, params: (string | number)[] = []) {
      const connection = await getConnection();
      return new Promise<Row[]>((resolve, reject) =>
        connection.executeSql(
          sql,
          params,
          result => resolve(result.rows.raw() as Row[]),
          createErrorCallback(reject),
        ),
      );
    },

    async executeBatch(statements) {
      const connection = await getConnection();
      return new Promise((resolve, reject) =>
        connection.sqlBatch(
          statements.map(({ sql, params = [] }) => [sql, params]),
          resolve,
          createErrorCallback(reject),
        ),
      );
    },
  };
}

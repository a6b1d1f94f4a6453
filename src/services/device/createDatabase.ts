import SQLite, { type ResultSet } from 'react-native-sqlite-storage';
import type { Database, SqlValue } from '../Database';
import { createTaskQueue } from './createTaskQueue';

// On iOS, `default` is a directory that is excluded from backups.
const DATABASE_FILE = { name: 'earshot.db', location: 'default' } as const;

type ErrorCallback = (error?: string | { message: string }) => void;

/** The published type declarations omit `sqlBatch` and misstate the callbacks of `executeSql`. */
interface Connection {
  executeSql(
    sql: string,
    params: SqlValue[],
    onSuccess: (result: ResultSet) => void,
    onError: ErrorCallback,
  ): void;
  sqlBatch(statements: [string, SqlValue[]][], onSuccess: () => void, onError: ErrorCallback): void;
  close(onSuccess: () => void, onError: ErrorCallback): void;
}

/** The library reports a failure as a string or a plain object, not as an Error. */
function callLibrary<Result = void>(
  call: (onSuccess: (result: Result) => void, onError: ErrorCallback) => void,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    call(resolve, error => reject(new Error(typeof error === 'object' ? error.message : error))),
  );
}

function openConnection(): Promise<Connection> {
  return callLibrary((onSuccess, onError) => {
    const connection: unknown = SQLite.openDatabase(
      { ...DATABASE_FILE },
      () => onSuccess(connection as Connection),
      onError,
    );
  });
}

export function createDatabase(): Database {
  // The library refuses to close during a transaction, so `recreate` must wait for earlier calls.
  const enqueueTask = createTaskQueue();
  let connection: Connection | undefined;

  function enqueueCall<Result>(
    call: (
      connection: Connection,
      onSuccess: (result: Result) => void,
      onError: ErrorCallback,
    ) => void,
  ): Promise<Result> {
    return enqueueTask(async () => {
      const openedConnection = (connection ??= await openConnection());
      return callLibrary<Result>((onSuccess, onError) =>
        call(openedConnection, onSuccess, onError),
      );
    });
  }

  return {
    async executeQuery<Row>(sql: string, params: (string | number)[] = []) {
      const { rows } = await enqueueCall<ResultSet>((connection, onSuccess, onError) =>
        connection.executeSql(sql, params, onSuccess, onError),
      );
      return rows.raw() as Row[];
    },

    executeBatch: statements =>
      enqueueCall<void>((connection, onSuccess, onError) =>
        connection.sqlBatch(
          statements.map(({ sql, params = [] }) => [sql, params]),
          onSuccess,
          onError,
        ),
      ),

    recreate: () =>
      enqueueTask(async () => {
        // Opening creates a missing file, whose deletion would fail. A corrupt file may not open.
        const oldConnection = connection ?? (await openConnection().catch(() => undefined));
        connection = undefined;
        // On iOS, `deleteDatabase` does not close the connection.
        if (oldConnection) {
          await callLibrary((onSuccess, onError) => oldConnection.close(onSuccess, onError));
        }
        await callLibrary((onSuccess, onError) =>
          SQLite.deleteDatabase(DATABASE_FILE, onSuccess, onError),
        );
        connection = await openConnection();
      }),
  };
}

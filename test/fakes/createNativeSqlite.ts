import initSqlJs from 'sql.js';

/** The native module of react-native-sqlite-storage, as patched, on sql.js. */
export async function createNativeSqlite(platform, fileContent) {
  const { Database } = await initSqlJs();
  let file = fileContent && new Database(fileContent);

  function executeStatements(statements) {
    const results = [];
    for (const { sql, params } of statements) {
      try {
        const rows = [];
        file.each(sql, params, row => rows.push(row));
        results.push({ type: 'success', result: { rows } });
      } catch ({ message }) {
        const result = platform === 'ios' ? { code: 1, message } : { message };
        return [...results, { type: 'error', result }];
      }
    }
    return results;
  }

  return {
    open: jest.fn((_options, onSuccess, onError) => {
      file ??= new Database();
      const [{ type, result }] = executeStatements([{ sql: 'SELECT count(*) FROM sqlite_master' }]);
      setTimeout(() => (type === 'error' ? onError(result.message) : onSuccess()));
    }),
    backgroundExecuteSqlBatch: jest.fn(({ executes }, onSuccess) =>
      setTimeout(() => onSuccess(executeStatements(executes))),
    ),
    close: jest.fn((_options, onSuccess) => onSuccess()),
    delete: jest.fn((_options, onSuccess, onError) => {
      if (!file) return onError('The database does not exist on that path');
      file = undefined;
      onSuccess();
    }),
  };
}

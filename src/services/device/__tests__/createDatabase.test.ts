import { readFileSync } from 'node:fs';
import { NativeModules } from 'react-native';
import SQLite from 'react-native-sqlite-storage';
import initSqlJs from 'sql.js';
import { createDatabase } from '../createDatabase';

// The library's JavaScript runs unchanged, above a mock of its native module that uses sql.js.
jest.mock('react-native-sqlite-storage', () => {
  // The library captures setImmediate when it loads.
  jest.useRealTimers();
  return jest.requireActual('react-native-sqlite-storage');
});

const STATEMENT_ERROR_FORMATS = {
  ios: message => ({ code: 1, message }),
  android: message => ({ message }),
};

/** Each native loop's source file, and the end of its error branch. */
const NATIVE_LOOPS = {
  ios: ['ios/SQLite.m', /forKey:@"error"\];[^}]*\bbreak;/],
  android: ['android/src/main/java/org/pgsqlite/SQLitePlugin.java', /"result", er\);[^}]*\bbreak;/],
};

function doesNativeLoopStopOnError(platform) {
  const [sourcePath, pattern] = NATIVE_LOOPS[platform];
  const filePath = require.resolve(`react-native-sqlite-storage/platforms/${sourcePath}`);
  return pattern.test(readFileSync(filePath, 'utf8'));
}

const createTable = { sql: 'CREATE TABLE words (text TEXT PRIMARY KEY)' };
const createInsert = text => ({ sql: 'INSERT INTO words VALUES (?)', params: [text] });

describe.each(['ios', 'android'])('on %s', platform => {
  let database;
  let nativeSqlite;

  beforeEach(async () => {
    const engine = new (await initSqlJs()).Database();
    function executeStatement({ sql, params }) {
      try {
        const rows = [];
        engine.each(sql, params, row => rows.push(row));
        return { type: 'success', result: { rows } };
      } catch (error) {
        return { type: 'error', result: STATEMENT_ERROR_FORMATS[platform](error.message) };
      }
    }
    function executeStatements(statements) {
      const results = [];
      for (const statement of statements) {
        results.push(executeStatement(statement));
        if (results.at(-1).type === 'error' && doesNativeLoopStopOnError(platform)) break;
      }
      return results;
    }
    nativeSqlite = {
      open: jest.fn((_options, onSuccess) => setTimeout(onSuccess)),
      backgroundExecuteSqlBatch: jest.fn(({ executes }, onSuccess) =>
        setTimeout(() => onSuccess(executeStatements(executes))),
      ),
      close: jest.fn((_options, onSuccess) => onSuccess()),
    };
    NativeModules.SQLite = nativeSqlite;
    database = createDatabase();
  });

  // The library caches open connections by name.
  afterEach(() => SQLite.openDatabase({ name: 'earshot.db' }).close());

  test('opens one connection, in the directory that iOS does not back up', async () => {
    await Promise.all([database.executeQuery('SELECT 1'), database.executeQuery('SELECT 2')]);
    expect(nativeSqlite.open).toHaveBeenCalledTimes(1);
    expect(nativeSqlite.open.mock.calls[0][0]).toMatchObject({
      name: 'earshot.db',
      dblocation: 'nosync',
    });
  });

  test('sends a batch in one native call, with typed parameters', async () => {
    await database.executeBatch([createTable, createInsert(null), createInsert(2)]);
    const [{ executes }] = nativeSqlite.backgroundExecuteSqlBatch.mock.calls[0];
    expect(executes).toMatchObject([
      { sql: 'BEGIN' },
      createTable,
      createInsert(null),
      createInsert(2),
    ]);
  });

  test('a query resolves with its rows', async () => {
    await database.executeBatch([createTable, createInsert('oui'), createInsert('non')]);
    expect(await database.executeQuery('SELECT * FROM words WHERE text = ?', ['non'])).toEqual([
      { text: 'non' },
    ]);
  });

  test('a failed query rejects with an Error that has the message of SQLite', async () => {
    const error = await database.executeQuery('SELECT * FROM words').catch(reason => reason);
    expect(error).toBeInstanceOf(Error);
    expect(error.message).toBe('no such table: words');
  });

  test('a failed batch rejects with an Error that has the message of SQLite', async () => {
    const error = await database.executeBatch([createInsert('oui')]).catch(reason => reason);
    expect(error).toBeInstanceOf(Error);
    expect(error.message).toBe('no such table: words');
  });

  test('a query issued during a failing batch sees none of its rows', async () => {
    await database.executeBatch([createTable]);
    const [, query] = await Promise.allSettled([
      database.executeBatch([createInsert('oui'), createInsert('oui')]),
      database.executeQuery('SELECT * FROM words'),
    ]);
    expect(query.value).toEqual([]);
  });

  test('a batch that SQLite rolls back on a full disk changes nothing', async () => {
    await database.executeBatch([createTable, createInsert('oui')]);
    await database.executeQuery('PRAGMA max_page_count = 8');
    const batch = database.executeBatch([
      { sql: 'DELETE FROM words' },
      createInsert('a'.repeat(100_000)),
      createInsert('non'),
    ]);
    await expect(batch).rejects.toThrow('database or disk is full');
    expect(await database.executeQuery('SELECT * FROM words')).toEqual([{ text: 'oui' }]);
  });

  test('a batch-level native error rejects and releases the queue', async () => {
    nativeSqlite.backgroundExecuteSqlBatch.mockImplementationOnce((_options, _onSuccess, onError) =>
      setTimeout(() => onError('disk I/O error')),
    );
    await expect(database.executeBatch([createTable])).rejects.toThrow('disk I/O error');
    expect(await database.executeQuery('SELECT 1 AS one')).toEqual([{ one: 1 }]);
  });

  test('a failed open rejects, and the next call opens again', async () => {
    nativeSqlite.open.mockImplementationOnce((_options, _onSuccess, onError) =>
      setTimeout(onError),
    );
    await expect(database.executeQuery('SELECT 1')).rejects.toThrow('Could not open database');
    expect(await database.executeQuery('SELECT 1 AS one')).toEqual([{ one: 1 }]);
  });
});

import { NativeModules } from 'react-native';
import SQLite from 'react-native-sqlite-storage';
import initSqlJs from 'sql.js';
import { createNativeSqlite } from '../../../../test/fakes/createNativeSqlite';
import { isCorruptionError } from '../../Database';
import { createDatabase } from '../createDatabase';

// The library's JavaScript runs unchanged, above a fake of its native module.
jest.mock('react-native-sqlite-storage', () => {
  // The library captures setImmediate when it loads.
  jest.useRealTimers();
  return jest.requireActual('react-native-sqlite-storage');
});

const PAGE_SIZE = 4096;

const createTable = { sql: 'CREATE TABLE words (text TEXT PRIMARY KEY)' };
const createInsert = text => ({ sql: 'INSERT INTO words VALUES (?)', params: [text] });

async function createCorruptFile(zeroedPageIndex) {
  const engine = new (await initSqlJs()).Database();
  engine.run(
    `PRAGMA page_size = ${PAGE_SIZE}; ${createTable.sql}; INSERT INTO words VALUES ('oui')`,
  );
  return engine.export().fill(0, zeroedPageIndex * PAGE_SIZE, (zeroedPageIndex + 1) * PAGE_SIZE);
}

const LIST_TABLES = 'SELECT name FROM sqlite_master';

describe.each(['ios', 'android'])('on %s', platform => {
  let database;
  let nativeSqlite;

  async function setUpDatabase(fileContent) {
    nativeSqlite = await createNativeSqlite(platform, fileContent);
    NativeModules.SQLite = nativeSqlite;
    database = createDatabase();
  }

  beforeEach(() => setUpDatabase());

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

  test('the call after a failed open opens again', async () => {
    nativeSqlite.open.mockImplementationOnce((_options, _onSuccess, onError) =>
      setTimeout(() => onError('disk I/O error')),
    );
    await expect(database.executeQuery('SELECT 1')).rejects.toThrow('disk I/O error');
    expect(await database.executeQuery('SELECT 1 AS one')).toEqual([{ one: 1 }]);
  });

  test('a missing table is not a corruption error', async () => {
    expect(await database.executeQuery('SELECT * FROM words').catch(isCorruptionError)).toBe(false);
  });

  describe.each([
    ['header', 0],
    ['table page', 1],
  ])('with a zeroed %s', (_name, pageIndex) => {
    beforeEach(async () => setUpDatabase(await createCorruptFile(pageIndex)));

    test('a query rejects with a corruption error', async () => {
      const query = database.executeQuery('SELECT * FROM words NOT INDEXED');
      expect(await query.catch(isCorruptionError)).toBe(true);
    });

    test('a batch rejects with a corruption error', async () => {
      expect(await database.executeBatch([createInsert('non')]).catch(isCorruptionError)).toBe(
        true,
      );
    });

    test('recreate leaves an empty database', async () => {
      await database.recreate();
      expect(await database.executeQuery(LIST_TABLES)).toEqual([]);
    });
  });

  test('recreate runs after earlier calls and before later ones', async () => {
    const [, , tables] = await Promise.all([
      database.executeBatch([createTable]),
      database.recreate(),
      database.executeQuery(LIST_TABLES),
    ]);
    expect(tables).toEqual([]);
  });

  test('recreate succeeds when no file exists', async () => {
    await expect(database.recreate()).resolves.toBeUndefined();
  });

  test('recreate rejects with the cause of a failed deletion', async () => {
    nativeSqlite.delete.mockImplementationOnce((_options, _onSuccess, onError) =>
      onError("couldn't delete database"),
    );
    await expect(database.recreate()).rejects.toThrow("couldn't delete database");
  });
});

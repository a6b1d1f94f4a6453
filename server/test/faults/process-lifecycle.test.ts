import { expect, test } from 'vitest';
import { migrateDatabase } from '../../src/database/manage-database.js';
import { CITY_CENTRE, writeContent } from '../support/content-fixture.js';
import { createCafes, importElements, writeTemporaryFile } from '../support/osm-fixture.js';
import {
  postNearby,
  runScript,
  startScript,
  startServer,
  waitUntilDraining,
} from '../support/run-script.js';
import { holdLock, waitUntilQueryIsBlocked } from '../support/database-lock.js';
import { startDatabaseProxy } from '../support/tcp-proxy.js';
import { reserveDatabaseUrl, setUpDatabase } from '../support/test-database.js';

const database = setUpDatabase();

test('two servers that prepare one new database together serve the same pack', async () => {
  const environment = { DATABASE_URL: reserveDatabaseUrl(), CONTENT_DIRECTORY: writeContent('fr') };
  async function deployServer() {
    const preparation = await runScript('src/cli/prepare-database.ts', environment);
    expect(preparation).toMatchObject({ exitCode: 0 });
    const response = await fetch(`${(await startServer(environment)).url}/packs/fr.json`);
    return { etag: response.headers.get('etag'), pack: await response.json() };
  }

  const [first, second] = await Promise.all([deployServer(), deployServer()]);

  expect(first.pack.version).toBe(1);
  expect(second).toEqual(first);
});

test('concurrent migrations of a new database all succeed', async () => {
  const url = reserveDatabaseUrl();
  await expect(Promise.all([url, url, url].map(migrateDatabase))).resolves.toHaveLength(3);
});

test.each(['src/main.ts', 'src/cli/prepare-database.ts'])(
  '%s reports an unreachable database in one line',
  async path => {
    const proxy = await startDatabaseProxy(database.url);
    proxy.stop();
    const { host } = new URL(proxy.url);
    expect(await runScript(path, { DATABASE_URL: proxy.url })).toEqual({
      exitCode: 1,
      output: expect.stringMatching(`^Cannot connect to PostgreSQL at ${host} .*DATABASE_URL.*\n$`),
    });
  },
);

test('the server names db:prepare when its database does not exist', async () => {
  const { output } = await runScript('src/main.ts', { DATABASE_URL: reserveDatabaseUrl() });
  expect(output).toContain('npm run db:prepare');
});

test('SIGTERM lets a request in flight finish', async () => {
  const server = await startServer({ DATABASE_URL: database.url, QUERY_TIMEOUT_MS: '30000' });
  const unlock = await holdLock(database, 'LOCK TABLE places');
  const status = postNearby(server.url, { ...CITY_CENTRE, radiusM: 150 });
  await waitUntilQueryIsBlocked(database);

  server.child.kill('SIGTERM');
  await waitUntilDraining(server);
  await unlock();

  expect(await status).toBe(200);
  await server.exitCode;
});

test('an import that is killed after it has written rows changes nothing', async () => {
  await importElements(database, createCafes(1));
  const listPlaces = () => database.dataSource.query('SELECT * FROM places');
  const expectedPlaces = await listPlaces();
  // The first file adds a place. The second then waits for this lock on the existing one.
  const unlockRow = await holdLock(database, 'SELECT FROM places FOR UPDATE');
  const paths = [
    writeTemporaryFile('first.json', { elements: createCafes(2).slice(1) }),
    writeTemporaryFile('second.json', { elements: createCafes(1) }),
  ];
  const script = startScript('src/cli/import-places.ts', { DATABASE_URL: database.url }, paths);
  await waitUntilQueryIsBlocked(database);

  script.child.kill('SIGKILL');
  await script.exitCode;
  await unlockRow();

  // This lock is granted once the killed transaction has ended.
  const unlock = await holdLock(database, 'LOCK TABLE places');
  await unlock();
  expect(await listPlaces()).toEqual(expectedPlaces);
});

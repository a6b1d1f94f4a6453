import { expect, test } from 'vitest';
import { CITY_CENTRE } from '../support/content-fixture.js';
import { postNearby, startServer } from '../support/run-script.js';
import { holdLock } from '../support/database-lock.js';
import { startDatabaseProxy } from '../support/tcp-proxy.js';
import { requestNearby, startApp } from '../support/test-app.js';
import { setUpDatabase } from '../support/test-database.js';

const CONCURRENCY = 8;
const REQUESTS_PER_CLIENT = 25;

const database = setUpDatabase();

/** Returns the distinct statuses. `onMidpoint` runs while other requests are in flight. */
async function runLoad(url, onMidpoint) {
  const statuses = [];
  async function runClient(_, clientIndex) {
    for (let count = 0; count < REQUESTS_PER_CLIENT; count++) {
      const status = await (clientIndex % 2
        ? postNearby(url, { ...CITY_CENTRE, radiusM: 150 })
        : fetch(`${url}/packs/index.json`, { method: 'HEAD' }).then(response => response.status));
      if (statuses.push(status) === (CONCURRENCY * REQUESTS_PER_CLIENT) / 2) onMidpoint?.();
    }
  }
  await Promise.all(Array.from({ length: CONCURRENCY }, runClient));
  return [...new Set(statuses)];
}

test('an outage under load gives 503, and the server then recovers', async () => {
  const proxy = await startDatabaseProxy(database.url);
  const { url } = await startServer({ DATABASE_URL: proxy.url, QUERY_TIMEOUT_MS: '20000' });

  expect(await runLoad(url, proxy.stop)).toEqual([200, 503]);
  expect(await runLoad(url)).toEqual([503]);
  await proxy.restart();
  expect(await runLoad(url)).toEqual([200]);
});

test.each([
  ['/health', 200],
  ['/health/ready', 503],
  ['/packs/fr.json', 503],
])('without the database, %s answers %d', async (url, expectedStatus) => {
  const proxy = await startDatabaseProxy(database.url);
  const app = await startApp(proxy.url);
  proxy.stop();
  expect((await app.inject({ url })).statusCode).toBe(expectedStatus);
});

test('readiness fails without the places replica', async () => {
  const replica = await startDatabaseProxy(database.url);
  const app = await startApp(database.url, { PLACES_DATABASE_URL: replica.url });
  expect((await app.inject({ url: '/health/ready' })).statusCode).toBe(200);
  replica.stop();
  expect((await app.inject({ url: '/health/ready' })).statusCode).toBe(503);
});

test('a query that exceeds the timeout gives 503', async () => {
  const app = await startApp(database.url, { QUERY_TIMEOUT_MS: '1000' });
  await holdLock(database, 'LOCK TABLE places');
  expect((await requestNearby(app)).statusCode).toBe(503);
});

test.each([
  ['nearby', requestNearby],
  ['pack index', app => app.inject({ url: '/packs/index.json' })],
])('the %s request recovers after the database stops answering', async (_name, sendRequest) => {
  const proxy = await startDatabaseProxy(database.url);
  const app = await startApp(proxy.url, { QUERY_TIMEOUT_MS: '1000' });
  await sendRequest(app);

  proxy.setStalled(true);
  expect((await sendRequest(app)).statusCode).toBe(503);
  proxy.setStalled(false);
  expect((await sendRequest(app)).statusCode).toBe(200);
});

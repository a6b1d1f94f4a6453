import { expect, test } from 'vitest';
import { PlacesPool } from '../../src/places/places-pool.js';
import { requestNearby, startApp } from '../support/test-app.js';
import { setUpDatabase } from '../support/test-database.js';

const database = setUpDatabase();

test.each([
  ['statement_timeout', '2s'],
  ['plan_cache_mode', 'force_generic_plan'],
])('a direct connection has %s = %s', async (name, expectedValue) => {
  const pool = (await startApp(database.url)).get(PlacesPool);
  expect(await pool.query({ text: `SHOW ${name}` })).toEqual([{ [name]: expectedValue }]);
});

// A pooler in transaction mode gives each query another session, with the same effects.
test('nearby answers when its session has lost the prepared statement', async () => {
  const app = await startApp(database.url);
  await requestNearby(app);
  await app.get(PlacesPool).query({ text: 'DEALLOCATE ALL' });
  expect((await requestNearby(app)).statusCode).toBe(200);
});

test("nearby answers when its session has another client's prepared statement", async () => {
  const app = await startApp(database.url);
  await app.get(PlacesPool).query({ text: 'PREPARE nearby AS SELECT 1' });
  expect((await requestNearby(app)).statusCode).toBe(200);
});

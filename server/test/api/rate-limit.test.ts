import { Logger } from '@nestjs/common';
import { expect, onTestFinished, test, vi } from 'vitest';
import { requestNearby, startApp } from '../support/test-app.js';
import { setUpDatabase } from '../support/test-database.js';

// app.inject opens no socket; these documentation addresses are only labels on a request.
const FIRST_CLIENT = '192.0.2.1';
const SECOND_CLIENT = '192.0.2.2';

const database = setUpDatabase();

const forwardFor = address => ({ headers: { 'x-forwarded-for': address } });

async function startExhaustedApp(requestOptions, environment) {
  const app = await startApp(database.url, { NEARBY_REQUESTS_PER_MINUTE: '1', ...environment });
  await requestNearby(app, {}, requestOptions);
  return app;
}

test('a request over the limit gets 429 with Retry-After', async () => {
  const response = await requestNearby(await startExhaustedApp());
  expect(response.statusCode).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('each address has its own limit', async () => {
  const app = await startExhaustedApp({ remoteAddress: FIRST_CLIENT });
  expect((await requestNearby(app, {}, { remoteAddress: SECOND_CLIENT })).statusCode).toBe(200);
});

test('X-Forwarded-For is ignored by default', async () => {
  const app = await startExhaustedApp(forwardFor(FIRST_CLIENT));
  expect((await requestNearby(app, {}, forwardFor(SECOND_CLIENT))).statusCode).toBe(429);
});

test('X-Forwarded-For identifies the client behind a trusted proxy', async () => {
  const app = await startExhaustedApp(forwardFor(FIRST_CLIENT), { TRUSTED_PROXIES: '127.0.0.0/8' });
  expect((await requestNearby(app, {}, forwardFor(SECOND_CLIENT))).statusCode).toBe(200);
});

test.each([
  ['192.0.2.1:4001', '192.0.2.1:4002', 429],
  ['[2001:db8::1]:4001', '2001:db8::1', 429],
  ['192.0.2.1:4001', '192.0.2.2:4001', 200],
  ['192.0.2.1, 127.0.0.2:80', '192.0.2.2, 127.0.0.2:80', 200],
])('after X-Forwarded-For "%s", "%s" gets %d', async (first, second, expectedStatus) => {
  const app = await startExhaustedApp(forwardFor(first), { TRUSTED_PROXIES: '127.0.0.0/8' });
  expect((await requestNearby(app, {}, forwardFor(second))).statusCode).toBe(expectedStatus);
});

test.each([
  ['', 1],
  ['192.0.2.9', 1],
  ['127.0.0.1', 0],
])('with TRUSTED_PROXIES="%s", a local proxy causes %d warnings', async (proxies, warningCount) => {
  const logWarning = vi.spyOn(Logger.prototype, 'warn');
  onTestFinished(() => logWarning.mockRestore());
  const app = await startExhaustedApp(forwardFor(FIRST_CLIENT), { TRUSTED_PROXIES: proxies });
  await requestNearby(app, {}, forwardFor(SECOND_CLIENT));
  expect(logWarning.mock.calls).toEqual(
    Array(warningCount).fill([expect.stringContaining('TRUSTED_PROXIES')]),
  );
});

test('pack downloads are not limited', async () => {
  const app = await startExhaustedApp();
  await app.inject({ url: '/packs/index.json' });
  expect((await app.inject({ url: '/packs/index.json' })).statusCode).toBe(200);
});

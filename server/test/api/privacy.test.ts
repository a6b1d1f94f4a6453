import { Logger } from '@nestjs/common';
import { expect, onTestFinished, test, vi } from 'vitest';
import { formatPoint } from '../../src/places/geometry/mercator.js';
import { PlacesService } from '../../src/places/places.service.js';
import { postNearby, startServer } from '../support/run-script.js';
import { holdLock } from '../support/database-lock.js';
import { requestNearby, startApp } from '../support/test-app.js';
import { setUpDatabase } from '../support/test-database.js';

const POSITION = { lat: 41.9876, lon: 12.3456 };
const CLIENT_ADDRESS = '192.0.2.77';
const PRIVATE_VALUES = [
  ...Object.values(POSITION).map(String),
  ...formatPoint(POSITION).match(/\d{7}/g),
  CLIENT_ADDRESS,
  '127.0.0.1',
];

const database = setUpDatabase();

test('no outcome of a request logs a coordinate or an address', async () => {
  const server = await startServer({
    DATABASE_URL: database.url,
    QUERY_TIMEOUT_MS: '1000',
    NEARBY_REQUESTS_PER_MINUTE: '5',
    TRUSTED_PROXIES: '127.0.0.1',
  });
  const startupLength = server.output.length;
  const post = body => postNearby(server.url, body, { 'x-forwarded-for': CLIENT_ADDRESS });
  const validBody = { ...POSITION, radiusM: 150 };

  const statuses = [
    await post(validBody),
    await post({ ...validBody, radiusM: 1 }),
    await post(JSON.stringify(validBody).slice(0, -1)),
    await post({ ...validBody, padding: 'x'.repeat(1024) }),
  ];
  await holdLock(database, 'LOCK TABLE places');
  statuses.push(await post(validBody), await post(validBody));
  server.child.kill('SIGTERM');
  await server.exitCode;

  const log = server.output.slice(startupLength);
  expect(statuses).toEqual([200, 400, 400, 413, 503, 429]);
  expect(log).toContain('POST /places/nearby answered 503');
  expect(PRIVATE_VALUES.filter(value => log.includes(value))).toEqual([]);
});

test('an unexpected error is logged without its message', async () => {
  const app = await startApp(database.url);
  const logError = vi.spyOn(Logger.prototype, 'error');
  onTestFinished(() => logError.mockRestore());
  const error = new RangeError(`Invalid position\n    at ${POSITION.lat}`);
  vi.spyOn(app.get(PlacesService), 'getNearbyJson').mockRejectedValue(error);

  await requestNearby(app, POSITION);

  const log = JSON.stringify(logError.mock.calls);
  expect(log).toContain('answered 500: RangeError');
  expect(log).not.toContain(String(POSITION.lat));
});

test('a request needs no write access to the database', async () => {
  const url = new URL(database.url);
  url.searchParams.set('options', '-c default_transaction_read_only=on');
  expect((await requestNearby(await startApp(url.href), POSITION)).statusCode).toBe(200);
});

import { once } from 'node:events';
import { get } from 'node:http';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { writeContent } from '../support/content-fixture.js';
import { startServer, waitUntilDraining } from '../support/run-script.js';
import { setUpDatabase } from '../support/test-database.js';

// More than the socket buffers of both ends hold.
const BODY_BYTES = 40_000_000;

const database = setUpDatabase();

/** Resolves once the server has read the headers of a POST whose body never completes. */
async function startStalledPost(url) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1').on('error', () => {});
  onTestFinished(() => socket.destroy());
  socket.write(
    'POST /places/nearby HTTP/1.1\r\nHost: localhost\r\nExpect: 100-continue\r\n' +
      'Content-Type: application/json\r\nContent-Length: 100\r\n\r\n{',
  );
  await once(socket, 'data');
  return socket;
}

test('SIGTERM lets a slow pack download finish', async () => {
  await database.publisher.publishPacks(writeContent('fr'));
  await database.dataSource.query('UPDATE packs SET gzip_body = $1', [
    gzipSync(Buffer.alloc(BODY_BYTES)),
  ]);
  const server = await startServer({ DATABASE_URL: database.url });
  const [response] = await once(get(`${server.url}/packs/fr.json`), 'response');

  server.child.kill('SIGTERM');
  await waitUntilDraining(server);

  expect((await buffer(response)).length).toBe(BODY_BYTES);
});

test('SIGTERM ends the server despite a stalled POST', async () => {
  const server = await startServer({ DATABASE_URL: database.url, SHUTDOWN_TIMEOUT_MS: '200' });
  await startStalledPost(server.url);
  server.child.kill('SIGTERM');
  expect(await server.exitCode).toBe(0);
});

test('a body that never completes gets 408', async () => {
  const server = await startServer({ DATABASE_URL: database.url });
  const [response] = await once(await startStalledPost(server.url), 'data');
  expect(String(response)).toMatch(/^HTTP\/1.1 408/);
});

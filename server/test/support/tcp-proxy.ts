import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Forwards a loopback port to the test database, so a test can cut it off without a restart. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let isStalled = false;

  function forward(source, destination) {
    sockets.add(source);
    source.on('data', data => isStalled || destination.write(data));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = createServer(client => {
    const upstream = connect(Number(target.port || 5432), target.hostname);
    forward(client, upstream);
    forward(upstream, client);
  });
  const listen = port => once(server.listen(port, '127.0.0.1'), 'listening');
  const stop = () => {
    server.close();
    sockets.forEach(socket => socket.destroy());
  };

  await listen(0);
  onTestFinished(stop);
  const { port } = server.address();
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    stop,
    restart: () => listen(port),
    /** While stalled, connections stay open and their data is discarded. */
    setStalled: value => (isStalled = value),
  };
}

import type { ClientBase, PoolConfig } from 'pg';

// A pooler rejects startup parameters, and would leak a session's settings to its other clients.
// It also reports a process id of its own, so this statement has no effect behind one.
const CONFIGURE_SESSION_STATEMENT = `
  SELECT set_config(key, value, false) FROM json_each_text($1) WHERE pg_backend_pid() = $2`;

/** Returns the options of a pool that serves requests, with `settings` for each of its sessions. */
export function getRequestPoolOptions(
  timeoutMs: number,
  settings: Record<string, string> = {},
): PoolConfig {
  const configureSession = (client: ClientBase & { processID?: number }) =>
    client.query(CONFIGURE_SESSION_STATEMENT, [
      { statement_timeout: timeoutMs, ...settings },
      client.processID,
    ]);
  return {
    connectionTimeoutMillis: timeoutMs,
    // The client-side limit covers a server that stops answering without closing the socket.
    query_timeout: timeoutMs,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg-pool awaits the hook.
    onConnect: configureSession,
  };
}

import { ServiceUnavailableException } from '@nestjs/common';

/** Returns the SQLSTATE or system error code, which unlike the message never quotes a value. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}

/** Maps the failure of a request's query to status 503. */
export function throwServiceUnavailable(cause: unknown): never {
  throw new ServiceUnavailableException('The database is unavailable.', { cause });
}

const INVALID_CATALOG_NAME = '3D000';

function getRemedy(code = ''): string {
  if (code === INVALID_CATALOG_NAME) return 'Run "npm run db:prepare", or correct DATABASE_URL.';
  if (/CERT|SIGNATURE/.test(code)) {
    return 'The certificate must name the host; for a private authority, add sslrootcert=FILE to DATABASE_URL.';
  }
  return 'Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.';
}

export class DatabaseConnectionError extends Error {
  readonly isDatabaseMissing: boolean;

  constructor(databaseUrl: string, cause: unknown) {
    const { hostname, port } = new URL(databaseUrl);
    const code = getErrorCode(cause);
    // A refused connection to a dual-stack host is an AggregateError with an empty message.
    const reason = (cause instanceof Error && cause.message) || code;
    super(
      `Cannot connect to PostgreSQL at ${hostname}:${port || 5432} (${reason}). ${getRemedy(code)}`,
    );
    this.isDatabaseMissing = code === INVALID_CATALOG_NAME;
  }
}

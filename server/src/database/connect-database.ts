import type { PoolConfig } from 'pg';
import { DataSource, MigrationExecutor } from 'typeorm';
import { PackEntity } from '../packs/pack.entity.js';
import { PlaceEntity } from '../places/place.entity.js';
import { DatabaseConnectionError } from './database-errors.js';
import { CreatePacksAndPlaces1799630000000 } from './migrations/1799630000000-create-packs-and-places.js';

const CONNECT_TIMEOUT_MS = 5000;

export function getTimeoutOptions(timeoutMs: number): PoolConfig {
  return {
    connectionTimeoutMillis: timeoutMs,
    statement_timeout: timeoutMs,
    // The client-side limit covers a server that stops answering without closing the socket.
    query_timeout: timeoutMs,
  };
}

export async function connectDatabase(url: string, poolOptions?: PoolConfig): Promise<DataSource> {
  const dataSource = new DataSource({
    type: 'postgres',
    url,
    entities: [PackEntity, PlaceEntity],
    migrations: [CreatePacksAndPlaces1799630000000],
    installExtensions: false,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    extra: poolOptions,
  });
  try {
    return await dataSource.initialize();
  } catch (error) {
    throw new DatabaseConnectionError(url, error);
  }
}

export async function assertMigrated(dataSource: DataSource): Promise<void> {
  const pendingMigrations = await new MigrationExecutor(dataSource).getPendingMigrations();
  if (pendingMigrations.length > 0) {
    throw new Error('The database schema is out of date. Run "npm run db:prepare".');
  }
}

/** Closes the connection when `operation` settles. */
export async function withDatabase<Result>(
  url: string,
  operation: (dataSource: DataSource) => Promise<Result>,
): Promise<Result> {
  const dataSource = await connectDatabase(url);
  try {
    return await operation(dataSource);
  } finally {
    await dataSource.destroy();
  }
}

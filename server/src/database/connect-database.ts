import { DataSource, MigrationExecutor } from 'typeorm';
import { getDataSourceOptions, type PostgresOptions } from './data-source-options.js';
import { DatabaseConnectionError } from './database-errors.js';

async function connectDatabase(options: PostgresOptions): Promise<DataSource> {
  try {
    return await new DataSource(options).initialize();
  } catch (error) {
    throw new DatabaseConnectionError(options.url, error);
  }
}

export async function connectMigratedDatabase(options: PostgresOptions): Promise<DataSource> {
  const dataSource = await connectDatabase(options);
  const pendingMigrations = await new MigrationExecutor(dataSource).getPendingMigrations();
  if (pendingMigrations.length === 0) return dataSource;
  await dataSource.destroy();
  throw new Error('The database schema is out of date. Run "npm run db:prepare".');
}

/** Closes the connection when `operation` settles. */
export async function withDatabase<Result>(
  url: string,
  operation: (dataSource: DataSource) => Promise<Result>,
): Promise<Result> {
  const dataSource = await connectDatabase(getDataSourceOptions(url));
  try {
    return await operation(dataSource);
  } finally {
    await dataSource.destroy();
  }
}

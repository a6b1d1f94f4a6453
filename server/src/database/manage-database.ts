import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { MigrationExecutor } from 'typeorm';
import { withDatabase } from './connect-database.js';
import { DatabaseConnectionError, getErrorCode } from './database-errors.js';
import { runExclusiveTransaction } from './run-exclusive-transaction.js';

// duplicate_database and unique_violation: another process created the database first.
const DUPLICATE_DATABASE_CODES = ['42P04', '23505'];
const INSUFFICIENT_PRIVILEGE = '42501';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Returns the URL of a database with an unused name, on the same server and with the same role. */
export function createScratchUrl(databaseUrl: string, purpose: string): string {
  return replaceDatabaseName(databaseUrl, `earshot_${purpose}_${randomBytes(6).toString('hex')}`);
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  await withDatabase(replaceDatabaseName(databaseUrl, 'postgres'), db => db.query(statement));
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  try {
    const statement = `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`;
    await runMaintenanceStatement(databaseUrl, statement);
  } catch (error) {
    const code = getErrorCode(error) ?? '';
    if (code === INSUFFICIENT_PRIVILEGE) {
      const message = `Database ${name} does not exist, and the role in DATABASE_URL lacks CREATEDB.`;
      throw new Error(message, { cause: error });
    }
    if (!DUPLICATE_DATABASE_CODES.includes(code)) throw error;
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceStatement(databaseUrl, `DROP DATABASE IF EXISTS ${name}`);
}

async function runMigrations(databaseUrl: string): Promise<void> {
  await withDatabase(databaseUrl, dataSource =>
    runExclusiveTransaction(dataSource, 'migration', ({ queryRunner }) =>
      new MigrationExecutor(dataSource, queryRunner).executePendingMigrations(),
    ),
  );
}

/** Creates the database if it is absent. Safe to run from several processes at once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  try {
    await runMigrations(databaseUrl);
  } catch (error) {
    if (!(error instanceof DatabaseConnectionError && error.isDatabaseMissing)) throw error;
    await createDatabase(databaseUrl);
    await runMigrations(databaseUrl);
  }
}

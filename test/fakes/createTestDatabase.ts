import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../dev/standIns/createSqlJsDatabase';

const sqlModule = initSqlJs();

/** An empty in-memory SQLite database, with the connection for direct inspection. */
export async function createTestDatabase() {
  const connection = new (await sqlModule).Database();
  return { connection, ...createSqlJsDatabase(connection) };
}

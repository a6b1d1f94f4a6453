import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../dev/standIns/createSqlJsDatabase';

const sqlModule = initSqlJs();

/** An in-memory SQLite database, empty without `fileContent`. It exposes its `connection`. */
export async function createTestDatabase(fileContent) {
  return createSqlJsDatabase(await sqlModule, fileContent);
}

import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import { loadConfig } from '../../src/config/config.js';
import { connectDatabase } from '../../src/database/connect-database.js';
import {
  createScratchUrl,
  dropDatabase,
  migrateDatabase,
} from '../../src/database/manage-database.js';

/** Gives the test file a migrated database of its own, which is empty before each test. */
export function setUpDatabase() {
  const database = { url: createScratchUrl(loadConfig().DATABASE_URL, 'test'), dataSource: null };
  beforeAll(async () => {
    await migrateDatabase(database.url);
    database.dataSource = await connectDatabase(database.url);
  });
  beforeEach(async () => {
    await database.dataSource.query('DELETE FROM packs; DELETE FROM places');
  });
  afterAll(async () => {
    await database.dataSource?.destroy();
    await dropDatabase(database.url);
  });
  return database;
}

/** Returns the URL of a database that does not exist yet, and drops it after the test. */
export function reserveDatabaseUrl() {
  const url = createScratchUrl(loadConfig().DATABASE_URL, 'test');
  onTestFinished(() => dropDatabase(url));
  return url;
}

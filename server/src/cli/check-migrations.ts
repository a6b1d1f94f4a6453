import { loadConfig } from '../config/config.js';
import { withDatabase } from '../database/connect-database.js';
import { createScratchUrl, dropDatabase, migrateDatabase } from '../database/manage-database.js';
import { runCommand } from './run-command.js';

// Migrates an empty database, and fails if its schema differs from the entities.
await runCommand(async () => {
  const databaseUrl = createScratchUrl(loadConfig().DATABASE_URL, 'drift');
  try {
    await migrateDatabase(databaseUrl);
    const { upQueries } = await withDatabase(databaseUrl, ({ driver }) =>
      driver.createSchemaBuilder().log(),
    );
    if (upQueries.length > 0) {
      const statements = upQueries.map(({ query }) => `${query};`).join('\n');
      throw new Error(
        `The entities differ from the migrations. Run "npm run migration:generate" for:\n${statements}`,
      );
    }
    console.log('The migrations match the entities.');
  } finally {
    await dropDatabase(databaseUrl);
  }
});

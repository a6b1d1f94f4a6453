// Serves the real packs from a database of its own, for the app's end-to-end tests.
import { once } from 'node:events';
import { loadConfig } from '../src/config/config.js';
import { createApp } from '../src/create-app.js';
import { withDatabase } from '../src/database/connect-database.js';
import {
  createScratchUrl,
  dropDatabase,
  migrateDatabase,
} from '../src/database/manage-database.js';
import { publishPacks } from '../src/packs/publication/publish-packs.js';

const config = loadConfig();
const databaseUrl = createScratchUrl(config.DATABASE_URL, 'e2e');

await migrateDatabase(databaseUrl);
try {
  await withDatabase(databaseUrl, dataSource => publishPacks(dataSource, config.CONTENT_DIRECTORY));
  const app = await createApp({
    ...config,
    DATABASE_URL: databaseUrl,
    PLACES_DATABASE_URL: undefined,
  });
  await app.listen(config.PORT, '127.0.0.1');
  await once(process, 'SIGTERM');
  await app.close();
} finally {
  await dropDatabase(databaseUrl);
}

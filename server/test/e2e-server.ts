// Serves the real packs and two places from a database of its own, for the app's end-to-end tests.
import { once } from 'node:events';
import { withCommandContext } from '../src/cli/command.module.js';
import { loadConfig } from '../src/config/config.js';
import { loadScenarioCatalog } from '../src/content/source/load-source.js';
import { createApp } from '../src/create-app.js';
import {
  createScratchUrl,
  dropDatabase,
  migrateDatabase,
} from '../src/database/manage-database.js';
import { createTagClassifier } from '../src/places/import/classify-tags.js';
import { PlaceImporter } from '../src/places/import/place-importer.service.js';
import { PackPublisher } from '../src/publication/pack-publisher.service.js';

const config = loadConfig();
const databaseUrl = createScratchUrl(config.DATABASE_URL, 'e2e');
Object.assign(process.env, { DATABASE_URL: databaseUrl, PLACES_DATABASE_URL: databaseUrl });

await migrateDatabase(databaseUrl);
try {
  await withCommandContext(async context => {
    const classifyTags = createTagClassifier(loadScenarioCatalog(config.CONTENT_DIRECTORY));
    await context
      .get(PlaceImporter)
      .importFiles(['test/fixtures/e2e-places.json'], { classifyTags });
    await context.get(PackPublisher).publishPacks(config.CONTENT_DIRECTORY);
  });
  const app = await createApp();
  await app.listen(config.PORT, '127.0.0.1');
  await once(process, 'SIGTERM');
  await app.close();
} finally {
  await dropDatabase(databaseUrl);
}

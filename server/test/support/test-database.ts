import { Test } from '@nestjs/testing';
import { DataSource } from 'typeorm';
import { afterAll, beforeAll, beforeEach, onTestFinished, vi } from 'vitest';
import { CommandModule } from '../../src/cli/command.module.js';
import { loadConfig } from '../../src/config/config.js';
import {
  createScratchUrl,
  dropDatabase,
  migrateDatabase,
} from '../../src/database/manage-database.js';
import { PlaceImporter } from '../../src/places/import/place-importer.service.js';
import { PackPublisher } from '../../src/publication/pack-publisher.service.js';

const { DATABASE_URL } = loadConfig();

/** Gives the test file a migrated database of its own, which is empty before each test. */
export function setUpDatabase() {
  const database = { url: createScratchUrl(DATABASE_URL, 'test') };
  let module;
  beforeAll(async () => {
    await migrateDatabase(database.url);
    vi.stubEnv('DATABASE_URL', database.url);
    module = await Test.createTestingModule({ imports: [CommandModule] }).compile();
    database.dataSource = module.get(DataSource);
    database.importer = module.get(PlaceImporter);
    database.publisher = module.get(PackPublisher);
  });
  beforeEach(async () => {
    await database.dataSource.query(
      'DELETE FROM packs; DELETE FROM places; DELETE FROM place_index_parts',
    );
  });
  afterAll(async () => {
    await module?.close();
    await dropDatabase(database.url);
  });
  return database;
}

/** Returns the URL of a database that does not exist yet, and drops it after the test. */
export function reserveDatabaseUrl() {
  const url = createScratchUrl(DATABASE_URL, 'test');
  onTestFinished(() => dropDatabase(url));
  return url;
}

import { addFavourite } from '../../../src/database/favouriteRepository';
import { addPracticeEvent } from '../../../src/database/practiceRepository';
import { saveReview } from '../../../src/database/reviewRepository';
import { listInstalledPacks, listPackFailures } from '../../../src/database/packRepository';
import { LANGUAGE_CODES } from '../../../src/domain/languages';
import { getLanguagePacks } from '../../../src/features/packs/languagePacks';
import { buildMissingIndex } from '../../../src/features/search/indexing/storedIndex';
import { createPackManager } from '../../../src/store/packManager';
import { SETTINGS_KEY } from '../../../src/store/settingsStore';
import { createFakePhone } from '../../fakes/createFakePhone';
import { createTestDatabase } from '../../fakes/createTestDatabase';
import { createItalianPack } from '../../fixtures/packs';

const PAGE_SIZE = 4096;

/** Runs the pack manager of one app process on `phone`, without rendering. */
export async function startPackManager(phone) {
  const { database } = phone.services;
  let isKilled = false;
  const events = [];
  const manager = createPackManager({
    ...phone.services,
    database: {
      ...database,
      executeBatch: statements =>
        isKilled ? new Promise(() => undefined) : database.executeBatch(statements),
    },
    initialFailures: await listPackFailures(database),
    onIndex: () => undefined,
    onContentChange: async () => undefined,
    onEvent: event => events.push(event),
  });
  return {
    ...manager,
    events,
    /** Blocks every later write, as the end of the process does. */
    kill: () => void (isKilled = true),
    async getPack(code) {
      const packs = getLanguagePacks(
        await listInstalledPacks(database),
        [],
        manager.store.getState(),
      );
      return packs.find(pack => pack.code === code);
    },
  };
}

/** A phone with version 1 of French and a favourite, whose server has version 2. */
export async function createPhoneWithUpdate() {
  const phone = await createFakePhone({ installedCodes: ['fr'], favouriteIds: ['fr.cafe.coffee'] });
  phone.server.packs.fr.version = 2;
  return phone;
}

export function createReview(phraseId) {
  const schedule = { stability: 2.5, difficulty: 5, reviewedDay: 20_000, dueDay: 20_003 };
  return { phraseId, reviewCount: 1, isKnown: true, ...schedule };
}

/** Stores a filled-in favourite, a practice event and a review of `phraseId`. */
export async function addUserRows(database, phraseId) {
  const slotValues = { city: { text: 'L’Aquila' } };
  await addFavourite(database, { phrase: { id: phraseId }, slotValues, createdAt: '2027-01-02' });
  await addPracticeEvent(database, phraseId, 'slow');
  await saveReview(database, createReview(phraseId));
}

/** Makes SQLite reject the statement at `failingIndex`, counted across batches. */
export function failStatement({ services: { database } }, failingIndex) {
  const { executeBatch } = database;
  let index = 0;
  database.executeBatch = statements =>
    executeBatch(
      statements.map(statement =>
        index++ === failingIndex ? { sql: 'DELETE FROM missingTable' } : statement,
      ),
    );
  return () => (database.executeBatch = executeBatch);
}

/** Returns a copy of `database` with the page `pageNumber` zeroed. Page 1 has the file's header. */
export function damagePage(database, pageNumber) {
  const bytes = database.connection.export();
  return createTestDatabase(bytes.fill(0, (pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE));
}

export async function damageTable(database, table) {
  const [{ rootpage } = { rootpage: 1 }] = await database.executeQuery(
    'SELECT rootpage FROM sqlite_master WHERE name = ?',
    [table],
  );
  return damagePage(database, rootpage);
}

/** Stores the search index of `code`, as the app does after an installation. */
export async function storeSearchIndex(database, code) {
  const build = buildMissingIndex(database, code);
  await jest.advanceTimersByTimeAsync(1000);
  await build;
}

export function publishAllLanguages(server) {
  const json = JSON.stringify(createItalianPack());
  for (const code of LANGUAGE_CODES) {
    server.packs[code] ??= JSON.parse(json.replace(/"it(?=[."])/g, `"${code}`));
  }
}

/** Returns the settings and the rows of every table, except for the record of failures. */
export async function readStoredData({ services: { database, storage } }) {
  const data = { settings: await storage.getItem(SETTINGS_KEY) };
  const tables = await database.executeQuery(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name <> 'packFailures'",
  );
  for (const { name } of tables) data[name] = await database.executeQuery(`SELECT * FROM ${name}`);
  return data;
}

/** Runs every continuation that waits for no timer and no stalled download. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

import { listInstalledPacks, listPackFailures } from '../../../src/database/packRepository';
import { LANGUAGE_CODES } from '../../../src/domain/languages';
import { getLanguagePacks } from '../../../src/features/packs/languagePacks';
import { createPackManager } from '../../../src/store/packManager';
import { SETTINGS_KEY } from '../../../src/store/settingsStore';
import { createFakePhone } from '../../fakes/createFakePhone';
import { createItalianPack } from '../../fixtures/packs';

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

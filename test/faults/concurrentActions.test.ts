import { listFavourites } from '../../src/database/favouriteRepository';
import { listInstalledPacks } from '../../src/database/packRepository';
import { LANGUAGE_CODES } from '../../src/domain/languages';
import { createFakePhone } from '../fakes/createFakePhone';
import {
  createPhoneWithUpdate,
  flushPromises,
  publishAllLanguages,
  readStoredData,
  startPackManager,
} from './support/packDriver';

async function downloadAllLanguages(configureServer = () => undefined) {
  const phone = await createFakePhone({ installedCodes: [] });
  publishAllLanguages(phone.server);
  configureServer(phone.server);
  const manager = await startPackManager(phone);
  await Promise.all(LANGUAGE_CODES.map(manager.downloadPack));
  return { phone, manager };
}

describe('ten downloads at once', () => {
  test('all end ready', async () => {
    const { manager } = await downloadAllLanguages();
    const packs = await Promise.all(LANGUAGE_CODES.map(manager.getPack));
    expect(packs.map(pack => pack.state)).toEqual(Array(10).fill('ready'));
  });

  test('install nine when one import fails', async () => {
    const { phone } = await downloadAllLanguages(({ packs }) =>
      packs.es.phrases.push(packs.es.phrases[0]),
    );
    const installedPacks = await listInstalledPacks(phone.services.database);
    expect(installedPacks.map(pack => pack.code).sort()).toEqual(
      LANGUAGE_CODES.filter(code => code !== 'es').sort(),
    );
  });
});

describe('a delete', () => {
  test('during the transfer of an update leaves no row', async () => {
    const phone = await createPhoneWithUpdate();
    const manager = await startPackManager(phone);
    phone.server.isStalling = true;
    void manager.downloadPack('fr');
    await flushPromises();
    await manager.removePack('fr');
    phone.server.resumeDownloads();
    await flushPromises();
    expect(await readStoredData(phone)).toEqual(
      await readStoredData(await createFakePhone({ installedCodes: [] })),
    );
  });

  test('during the import of an update leaves the pack absent', async () => {
    const phone = await createPhoneWithUpdate();
    const manager = await startPackManager(phone);
    const { database } = phone.services;
    const { executeBatch } = database;
    let removal;
    database.executeBatch = statements => {
      if (statements.some(({ sql }) => sql.startsWith('INSERT INTO phrases')))
        removal = manager.removePack('fr');
      return executeBatch(statements);
    };
    await manager.downloadPack('fr');
    await removal;
    expect(await manager.getPack('fr')).toMatchObject({ state: 'absent' });
  });

  test('that fails keeps the favourites', async () => {
    const phone = await createPhoneWithUpdate();
    const { database } = phone.services;
    const manager = await startPackManager(phone);
    database.connection.run('DROP TABLE practiceEvents');
    await expect(manager.removePack('fr')).rejects.toThrow('practiceEvents');
    expect(await listFavourites(database)).toHaveLength(1);
  });
});

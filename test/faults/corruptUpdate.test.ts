import fc from 'fast-check';
import { USER_TABLES } from '../../src/database/packImport';
import { activatePlaceIndex, stagePlaceTiles } from '../../src/database/placeIndexRepository';
import { findPackRevision, saveSearchIndex } from '../../src/database/searchIndexRepository';
import { createUser } from '../../src/domain/people';
import { SETTINGS_KEY } from '../../src/store/settingsStore';
import { FLORE } from '../fixtures/packs';
import { createPlaceIndex } from '../fixtures/placeIndex';
import {
  addUserRows,
  createPhoneWithUpdate,
  failStatement,
  readStoredData,
  startPackManager,
} from './support/packDriver';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 200 };

const PRESERVED_KEYS = ['settings', 'placeIndexes', 'placeTiles', ...USER_TABLES];

/** The phone has a card, both indexes and rows in each of the USER_TABLES. */
async function createUsedPhone() {
  const phone = await createPhoneWithUpdate();
  const { database, storage } = phone.services;
  await storage.setItem(SETTINGS_KEY, JSON.stringify({ people: [createUser(['peanuts'])] }));
  await addUserRows(database, 'fr.cafe.coffee');
  const packRevision = await findPackRevision(database, 'fr');
  await saveSearchIndex(database, { code: 'fr', format: 1, packRevision, text: '{}' });
  const { entry, parts } = createPlaceIndex('FR', [{ category: 'cafe', ...FLORE }]);
  await stagePlaceTiles(database, entry, JSON.parse(parts[0]));
  await activatePlaceIndex(database, entry);
  return phone;
}

/** `injectFault` returns the function that removes the fault. */
async function expectUpdateToRecover(injectFault, expectedReason) {
  const phone = await createUsedPhone();
  const manager = await startPackManager(phone);
  const storedData = await readStoredData(phone);

  const removeFault = injectFault(phone);
  await manager.downloadPack('fr');
  expect((await manager.getPack('fr')).failureReason).toBe(expectedReason);
  expect(await readStoredData(phone)).toEqual(storedData);

  removeFault();
  await manager.downloadPack('fr');
  expect(await manager.getPack('fr')).toMatchObject({ state: 'ready', installedVersion: 2 });
  const updatedData = await readStoredData(phone);
  for (const key of PRESERVED_KEYS) {
    expect(storedData[key]).not.toHaveLength(0);
    expect(updatedData[key]).toEqual(storedData[key]);
  }
  phone.services.database.connection.close();
}

function replaceHook({ server }, hookName, hook) {
  const originalHook = server[hookName];
  server[hookName] = hook;
  return () => (server[hookName] = originalHook);
}

async function createOffsetArbitrary() {
  const { server } = await createPhoneWithUpdate();
  return fc.noBias(fc.integer({ min: 1, max: JSON.stringify(server.packs.fr).length - 1 }));
}

async function countUpdateStatements() {
  const phone = await createPhoneWithUpdate();
  const executeBatch = jest.spyOn(phone.services.database, 'executeBatch');
  await (await startPackManager(phone)).downloadPack('fr');
  return executeBatch.mock.calls.flat(2).length;
}

describe('an update changes nothing, and Retry succeeds', () => {
  test('when the body is cut at any of 200 offsets', async () => {
    const property = fc.asyncProperty(await createOffsetArbitrary(), offset =>
      expectUpdateToRecover(
        phone => replaceHook(phone, 'transformBody', body => body.slice(0, offset)),
        'connectionLost',
      ),
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('when one bit of the gzip stream is flipped at any of 200 offsets', async () => {
    // The 10 bytes of the gzip header, and the padding bits before its trailer, hold no content.
    const property = fc.asyncProperty(fc.noBias(fc.nat()), fc.nat(7), (offset, bitIndex) => {
      const flipBit = bytes => {
        bytes[10 + (offset % (bytes.length - 19))] ^= 1 << bitIndex;
        return bytes;
      };
      return expectUpdateToRecover(
        phone => replaceHook(phone, 'corruptGzip', flipBit),
        'connectionLost',
      );
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([
    ['no phrases', () => ({ phrases: [] })],
    ['no responses', () => ({ responses: [] })],
    ['under half of the phrases', pack => ({ phrases: pack.phrases.slice(0, 2) })],
  ])('when it has %s', async (_name, getChanges) => {
    const removeContent = body => {
      const pack = JSON.parse(body);
      return JSON.stringify({ ...pack, ...getChanges(pack) });
    };
    await expectUpdateToRecover(
      phone => replaceHook(phone, 'transformBody', removeContent),
      'incomplete',
    );
  });

  test('when any one statement fails', async () => {
    const statementCount = await countUpdateStatements();
    expect(statementCount).toBeGreaterThan(10);
    for (let index = 0; index < statementCount; index++) {
      await expectUpdateToRecover(phone => failStatement(phone, index), 'storageError');
    }
  });

  test('when the disk is full', async () => {
    await expectUpdateToRecover(({ server, services: { database } }) => {
      for (const phrase of server.packs.fr.phrases) phrase.english = phrase.english.repeat(1000);
      // SQLite raises a limit below the file's size to that size.
      database.connection.run('PRAGMA max_page_count = 1');
      return () => database.connection.run('PRAGMA max_page_count = 100000');
    }, 'storageFull');
  });
});

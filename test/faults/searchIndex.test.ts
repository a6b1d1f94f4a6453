import { deletePack, importPack } from '../../src/database/packImport';
import {
  findPackRevision,
  findSearchIndex,
  saveSearchIndex,
} from '../../src/database/searchIndexRepository';
import { INDEX_FORMAT } from '../../src/features/search/indexing/searchIndex';
import { buildMissingIndex } from '../../src/features/search/indexing/storedIndex';
import { createFakePhone } from '../fakes/createFakePhone';
import { failStatement } from './support/packDriver';

let database;
let updatedPack;

const readIndex = () => findSearchIndex(database, 'fr', INDEX_FORMAT);

async function saveText(text, format = INDEX_FORMAT) {
  const packRevision = await findPackRevision(database, 'fr');
  await saveSearchIndex(database, { code: 'fr', format, packRevision, text });
}

beforeEach(async () => {
  jest.useRealTimers();
  const phone = await createFakePhone({ installedCodes: ['fr'] });
  database = phone.services.database;
  updatedPack = { ...phone.server.packs.fr, version: 2 };
});

test('the index is built once', async () => {
  expect(await buildMissingIndex(database, 'fr')).toBe(await readIndex());
  expect(await buildMissingIndex(database, 'fr')).toBeNull();
});

test('an index of another format is replaced', async () => {
  await saveText('old', INDEX_FORMAT - 1);
  await buildMissingIndex(database, 'fr');
  expect(await readIndex()).toContain('Café de Flore');
});

describe.each([
  ['an update', () => importPack(database, updatedPack, 1)],
  ['a deletion', () => deletePack(database, 'fr')],
])('%s', (_, changePack) => {
  test('removes the index', async () => {
    await buildMissingIndex(database, 'fr');
    await changePack();
    expect(await readIndex()).toBe('');
  });

  test('during a build keeps the stale index from being stored', async () => {
    const executeBatch = async statements => {
      await changePack();
      await database.executeBatch(statements);
    };
    await buildMissingIndex({ ...database, executeBatch }, 'fr');
    expect(await readIndex()).toBe('');
  });
});

test('a failed save still gives Search its index', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const executeBatch = () => Promise.reject(new Error('database or disk is full'));
  expect(await buildMissingIndex({ ...database, executeBatch }, 'fr')).toContain('Café de Flore');
});

test.each([0, 1, 2])('a save whose statement %i fails keeps the previous index', async index => {
  await saveText('previous');
  failStatement({ services: { database } }, index);
  await expect(saveText('x'.repeat(400_000))).rejects.toThrow('missingTable');
  expect(await readIndex()).toBe('previous');
});

test('a large index is stored whole, in rows under 2 MB', async () => {
  const content = '切'.repeat(900_000) + '😀'.repeat(200_000);
  await saveText(JSON.stringify(content));
  const [{ maxBytes }] = await database.executeQuery(
    'SELECT MAX(LENGTH(CAST(content AS BLOB))) AS maxBytes FROM searchIndexParts',
  );
  expect(maxBytes).toBeLessThan(2_000_000);
  expect(JSON.parse(await readIndex()) === content).toBe(true);
});

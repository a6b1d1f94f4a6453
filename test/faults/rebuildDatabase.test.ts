import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createRuntime } from '../../src/composition/createRuntime';
import { listFavourites } from '../../src/database/favouriteRepository';
import { deletePack, importPack, USER_TABLES } from '../../src/database/packImport';
import { rebuildDatabase } from '../../src/database/rebuildDatabase';
import { createFakePhone } from '../fakes/createFakePhone';
import { addUserRows, damagePage, damageTable, failStatement } from './support/packDriver';

const FULL_DISK_ERROR = new Error('database or disk is full');

const rebuildStorage = ({ database, storage }) => rebuildDatabase(database, storage);
const readUserRows = ({ database }) =>
  Promise.all(USER_TABLES.map(table => database.executeQuery(`SELECT * FROM ${table}`)));

async function createDamagedServices() {
  const { services } = await createFakePhone({ installedCodes: ['it'] });
  await addUserRows(services.database, 'it.train_station.tickets');
  return { ...services, database: await damageTable(services.database, 'phrases') };
}

/** Makes the call of `object[method]` at `failingIndex` reject. */
function failCall(object, method, failingIndex) {
  const callMethod = object[method];
  let index = 0;
  object[method] = (...values) =>
    index++ === failingIndex ? Promise.reject(FULL_DISK_ERROR) : callMethod(...values);
}

function failAfterDeletion({ database }) {
  const { recreate } = database;
  jest.spyOn(database, 'recreate').mockImplementationOnce(async () => {
    await recreate();
    throw FULL_DISK_ERROR;
  });
}

describe.each([
  ['a read', ({ database }) => failCall(database, 'executeQuery', 0)],
  ['saving the backup', ({ storage }) => failCall(storage, 'setItem', 1)],
  ['deleting the file', ({ database }) => failCall(database, 'recreate', 0)],
  ['opening the new file', failAfterDeletion],
  ['the migration', services => failStatement({ services }, 0)],
  ['the restore', ({ database }) => failCall(database, 'executeBatch', 1)],
  ['clearing the backup', ({ storage }) => failCall(storage, 'setItem', USER_TABLES.length + 1)],
])('when %s fails', (_, injectFault) => {
  test.each([
    ['the next launch', async () => undefined],
    ['a second rebuild', rebuildStorage],
  ])('%s has every user row', async (_name, recover) => {
    const services = await createDamagedServices();
    const expectedRows = await readUserRows(services);
    injectFault(services);
    await expect(rebuildStorage(services).then(() => createRuntime(services))).rejects.toThrow();

    await recover(services);
    await createRuntime(services);
    expect(await readUserRows(services)).toEqual(expectedRows);
  });
});

test('rows that the user deletes after a rebuild stay deleted', async () => {
  const services = await createDamagedServices();
  await rebuildStorage(services);
  await createRuntime(services);
  await deletePack(services.database, 'it');
  await createRuntime(services);
  expect((await readUserRows(services)).flat()).toEqual([]);
});

test('a damaged page costs only the rows that it holds', async () => {
  const { services } = await createFakePhone({ installedCodes: [] });
  const ids = Array.from({ length: 600 }, (_, index) => `fr.cafe.phrase${1000 + index}`);
  await services.database.executeBatch(
    ids.map(id => ({
      sql: "INSERT INTO practiceEvents VALUES (NULL, ?, 'fr', 'slow', '2027-01-01')",
      params: [id],
    })),
  );
  const pages = Buffer.from(services.database.connection.export())
    .toString('latin1')
    .match(/.{4096}/gs);
  const pageIndex = pages.findLastIndex(page => page.includes(ids[300]));
  services.database = await damagePage(services.database, pageIndex + 1);

  await rebuildStorage(services);
  await createRuntime(services);
  const rows = await services.database.executeQuery('SELECT phraseId FROM practiceEvents');
  expect(rows.map(row => row.phraseId)).toEqual(ids.filter(id => !pages[pageIndex].includes(id)));
});

test('a file of schema 1 that is too damaged to migrate keeps its favourites', async () => {
  const { server, services } = await createFakePhone();
  const sql = readFileSync(path.join(__dirname, 'fixtures/version1.sql'), 'utf8');
  services.database.connection.run(sql);
  services.database = await damageTable(services.database, 'phrases');
  await expect(createRuntime(services)).rejects.toThrow('malformed');

  await rebuildStorage(services);
  await createRuntime(services);
  for (const code of ['fr', 'it'])
    await importPack(services.database, server.getPublishedPack(code), 1);
  const favourites = await listFavourites(services.database);
  expect(favourites.map(({ phrase }) => phrase.id)).toEqual(['it.cafe.bill', 'fr.cafe.coffee']);
});

import { AxiosError, CanceledError } from 'axios';
import fc from 'fast-check';
import { buildTiles } from '../../server/src/place-index/build-tiles';
import { listInstalledPacks } from '../../src/database/packRepository';
import {
  activatePlaceIndex,
  listPlaceIndexes,
  listPlacesAround,
  stagePlaceTiles,
} from '../../src/database/placeIndexRepository';
import { getLanguagePacks } from '../../src/features/packs/languagePacks';
import { getDistanceM } from '../../src/utils/geometry';
import { createFakePhone } from '../fakes/createFakePhone';
import { FLORE } from '../fixtures/packs';
import { createPlaceIndex } from '../fixtures/placeIndex';
import { failStatement, flushPromises, startPackManager } from './support/packDriver';

const createIndex = (...categories) =>
  createPlaceIndex(
    'FR',
    categories.map(category => ({ category, ...FLORE })),
  );
const OLD_INDEX = createIndex('cafe', 'bar');
const NEW_INDEX = createIndex('pharmacy', 'bakery');

async function startPhone() {
  const phone = await createFakePhone({ installedCodes: [] });
  const { server, services } = phone;
  server.placeIndexes = [OLD_INDEX];
  const manager = await startPackManager(phone);
  return {
    ...phone,
    phone,
    manager,
    listCategories: async () =>
      (await listPlacesAround(services.database, FLORE, 50))
        .flatMap(place => place.categories)
        .sort(),
    countTiles: async () =>
      (await services.database.executeQuery('SELECT * FROM placeTiles')).length,
    getFrench: async () =>
      getLanguagePacks(
        await listInstalledPacks(services.database),
        await services.contentHost.fetchIndex(),
        manager.store.getState(),
        await listPlaceIndexes(services.database),
      )[0],
  };
}

async function startPhoneWithUpdate() {
  const context = await startPhone();
  await context.manager.downloadPack('fr');
  context.server.placeIndexes = [NEW_INDEX];
  return context;
}

function stallSecondPart(server) {
  server.interceptPart = (partNumber, signal) =>
    partNumber === 1 &&
    new Promise((_, reject) => signal.addEventListener('abort', () => reject(new CanceledError())));
}

test('the size before a download includes the index', async () => {
  const { getFrench, services } = await startPhone();
  const [entry] = await services.contentHost.fetchIndex();
  expect((await getFrench()).sizeBytes).toBe(entry.sizeBytes + OLD_INDEX.entry.sizeBytes);
});

test('the language is installed while the same progress bar still runs', async () => {
  const { manager, server, getFrench } = await startPhone();
  stallSecondPart(server);
  void manager.downloadPack('fr');
  await flushPromises();
  const { state, installedVersion, progress } = await getFrench();
  expect([state, installedVersion, progress < 1]).toEqual(['downloading', 1, true]);
});

test('a new index is an update', async () => {
  const { getFrench } = await startPhoneWithUpdate();
  expect((await getFrench()).state).toBe('updateAvailable');
});

test('an update replaces the whole index', async () => {
  const { manager, listCategories, countTiles } = await startPhoneWithUpdate();
  await manager.downloadPack('fr');
  expect([await listCategories(), await countTiles()]).toEqual([['bakery', 'pharmacy'], 2]);
});

describe.each([
  ['a cut download', 'connectionLost', () => Promise.reject(new AxiosError('Network Error'))],
  ['a damaged part', 'invalid', ({ server }) => (server.placeIndexes[0].parts[1] = '[{}]')],
  [
    'a full disk',
    'storageFull',
    ({ services }) =>
      jest.spyOn(services.database.connection, 'run').mockImplementationOnce(() => {
        throw new Error('database or disk is full');
      }),
  ],
])('after %s', (_, expectedReason, causeFault) => {
  let context;
  beforeEach(async () => {
    context = await startPhoneWithUpdate();
    context.server.placeIndexes = [createIndex('pharmacy', 'bakery')];
    context.server.interceptPart = partNumber => partNumber === 1 && causeFault(context);
    await context.manager.downloadPack('fr');
  });

  test('the old index stays, and nothing of the new one', async () => {
    expect([await context.listCategories(), await context.countTiles()]).toEqual([
      ['bar', 'cafe'],
      2,
    ]);
  });

  test('the pack works, and offers the update again', async () => {
    expect(await context.getFrench()).toMatchObject({
      state: 'updateAvailable',
      installedVersion: 1,
    });
  });

  test('the cause is reported', () => {
    expect(context.manager.events).toContainEqual({
      type: 'placeIndexFailed',
      code: 'fr',
      reason: expectedReason,
    });
  });
});

test('any one failed statement leaves the old index, and the next update replaces it', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { manager, services } = await startPhoneWithUpdate();
  const executeBatch = jest.spyOn(services.database, 'executeBatch');
  await manager.downloadPack('fr');

  for (const index of executeBatch.mock.calls.flat(2).keys()) {
    const { phone, manager, listCategories, countTiles } = await startPhoneWithUpdate();
    failStatement(phone, index);
    await manager.downloadPack('fr');
    expect([await listCategories(), await countTiles()]).toEqual([['bar', 'cafe'], 2]);
    await manager.downloadPack('fr');
    expect([await listCategories(), await countTiles()]).toEqual([['bakery', 'pharmacy'], 2]);
  }
  console.warn.mockRestore();
});

test('a part that is cut at any offset leaves the old index', async () => {
  const { manager, server, listCategories } = await startPhoneWithUpdate();
  const [firstPart, lastPart] = NEW_INDEX.parts;
  for (let offset = 0; offset < lastPart.length; offset++) {
    server.placeIndexes = [{ ...NEW_INDEX, parts: [firstPart, lastPart.slice(0, offset)] }];
    await manager.downloadPack('fr');
    expect(await listCategories()).toEqual(['bar', 'cafe']);
  }
});

test('a cancelled download keeps the old index and reports no failure', async () => {
  const { manager, server, listCategories } = await startPhoneWithUpdate();
  stallSecondPart(server);
  void manager.downloadPack('fr');
  await flushPromises();
  await manager.cancelDownload('fr');
  expect(await listCategories()).toEqual(['bar', 'cafe']);
  expect(manager.events.filter(event => event.reason)).toEqual([]);
});

test('the tiles of a killed download are neither read nor doubled', async () => {
  const { phone, manager, server, listCategories } = await startPhoneWithUpdate();
  stallSecondPart(server);
  void manager.downloadPack('fr');
  await flushPromises();
  manager.kill();
  expect(await listCategories()).toEqual(['bar', 'cafe']);

  server.interceptPart = () => undefined;
  await (await startPackManager(phone)).downloadPack('fr');
  expect(await listCategories()).toEqual(['bakery', 'pharmacy']);
});

describe('two languages of one country', () => {
  let context;
  beforeEach(async () => {
    context = await startPhone();
    context.server.packs.it.cities[0].countryCode = 'FR';
    await Promise.all(['fr', 'it'].map(context.manager.downloadPack));
  });

  test('download its index once', () => {
    expect(context.server.requests.filter(({ url }) => url.startsWith('/places/'))).toHaveLength(2);
  });

  test('keep its index until the last is deleted', async () => {
    await context.manager.removePack('fr');
    expect(await context.listCategories()).toEqual(['bar', 'cafe']);
    await context.manager.removePack('it');
    expect(await context.countTiles()).toBe(0);
  });
});

test('a lookup finds the 30 nearest places within its radius', async () => {
  const { database } = (await startPhone()).services;
  const unit = fc.noBias(fc.integer({ min: -600, max: 600 }));
  const position = fc
    .record({ lat: unit, lon: unit })
    .map(({ lat, lon }) => ({ lat: (4_800_000 + lat) / 1e5, lon: lon / 1e5 }));
  const traits = { categories: ['cafe'] };
  const places = fc
    .sample(position, { numRuns: 700, seed: 1 })
    .map(place => ({ ...place, traits }));
  await stagePlaceTiles(database, OLD_INDEX.entry, buildTiles(places));
  await activatePlaceIndex(database, OLD_INDEX.entry);

  await fc.assert(
    fc.asyncProperty(position, fc.integer({ min: 50, max: 500 }), async (centre, radiusM) => {
      const listDistances = items =>
        items
          .map(item => getDistanceM(centre, item))
          .filter(distanceM => distanceM <= radiusM)
          .sort((first, second) => first - second)
          .slice(0, 30);
      expect(listDistances(await listPlacesAround(database, centre, radiusM))).toEqual(
        listDistances(places),
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});

import fc from 'fast-check';
import {
  addFavourite,
  listFavourites,
  listWithdrawnFavourites,
  removeFavourite,
} from '../../src/database/favouriteRepository';
import { findCardParts } from '../../src/database/packRepository';
import { listPlacesAround } from '../../src/database/placeIndexRepository';
import { addPracticeEvent, listPlayedPhraseIds } from '../../src/database/practiceRepository';
import { listReviews, saveReview } from '../../src/database/reviewRepository';
import {
  findPackRevision,
  findSearchIndex,
  saveSearchIndex,
} from '../../src/database/searchIndexRepository';
import { createFakePhone } from '../fakes/createFakePhone';
import { createFrenchPack, createItalianPack, FLORE, removePhrase } from '../fixtures/packs';
import { createPlaceIndex } from '../fixtures/placeIndex';
import { createReview, flushPromises, startPackManager } from './support/packDriver';

const PACKS = { fr: createFrenchPack(), it: createItalianPack() };
const CODES = Object.keys(PACKS);
const PHRASE_IDS = ['fr.cafe.coffee', 'fr.basics.lost', 'it.cafe.coffee', 'it.cafe.bill'];
/** A phrase's id, alone or with the city that fills it in. */
const FAVOURITE_KEYS = PHRASE_IDS.flatMap(id => [id, `${id} Roma`]);
const CATEGORIES = ['cafe', 'bar', 'bakery'];
const PLACE_INDEXES = CATEGORIES.map(category => createPlaceIndex('FR', [{ category, ...FLORE }]));

const getCode = phraseId => phraseId.slice(0, 2);
const hasPhrase = (pack, phraseId) => Boolean(pack?.phrases.some(({ id }) => id === phraseId));

function createFavourite(key) {
  const [id, text] = key.split(' ');
  return { phrase: { id }, slotValues: text ? { city: { text } } : {}, createdAt: '2027-01-01' };
}

const formatFavourite = ({ phrase, slotValues: { city } }) =>
  city ? `${phrase.id} ${city.text}` : phrase.id;
const isInstalled = (model, key) => hasPhrase(model.installed[getCode(key)], key.split(' ')[0]);

/** `installed` and `downloading` map a code to a pack. A download stays at 50% until it is ended. */
function createModel() {
  return {
    installed: {},
    downloading: {},
    failedCodes: new Set(),
    starredKeys: new Set(),
    reviewedIds: new Set(),
    indexedCodes: new Set(),
    /** The one category of France's place index: on the server, in a download, and on the phone. */
    category: { published: undefined, downloading: undefined, installed: undefined },
  };
}

function listWithdrawnKeys(model) {
  return [...model.starredKeys].filter(key => !isInstalled(model, key));
}

function failDownloads(model) {
  for (const code of Object.keys(model.downloading)) model.failedCodes.add(code);
  model.downloading = {};
}

function endDownload(model, code) {
  delete model.downloading[code];
  model.failedCodes.delete(code);
}

/** Each action changes the model and the real system in the same way. */
const ACTIONS = {
  download(model, { phone, manager }, code) {
    if (code === 'fr' && !model.downloading.fr)
      model.category.downloading = model.category.published;
    model.downloading[code] ??= phone.server.packs[code];
    void manager.downloadPack(code);
  },

  /** Publishes a version that lacks `withdrawnId`, and has every other phrase. */
  publish(_model, { phone: { server } }, withdrawnId) {
    const code = getCode(withdrawnId);
    const version = server.packs[code].version + 1;
    server.packs[code] = { ...removePhrase(PACKS[code], withdrawnId), version };
  },

  /** The server drops the previous index, so a download that still lists it gets no index. */
  publishPlaces(model, { phone: { server } }, category) {
    model.category.published = category;
    server.placeIndexes = [PLACE_INDEXES[CATEGORIES.indexOf(category)]];
  },

  async finishDownloads(model, { phone, manager }) {
    const codes = Object.keys(model.downloading);
    const previousKeys = listWithdrawnKeys(model);
    const { category } = model;
    if (model.downloading.fr && category.downloading === category.published)
      category.installed = category.published;
    Object.assign(model.installed, model.downloading);
    for (const code of codes) model.indexedCodes.delete(code);
    for (const code of codes) endDownload(model, code);
    manager.events.length = 0;
    phone.server.resumeDownloads();
    await flushPromises();

    for (const code of codes) {
      const withdrawnCount = listWithdrawnKeys(model).filter(
        key => getCode(key) === code && !previousKeys.includes(key),
      ).length;
      expect(manager.events).toContainEqual({ type: 'installed', code, withdrawnCount });
    }
  },

  dropDownloads(model, { phone }) {
    failDownloads(model);
    phone.server.dropDownloads();
  },

  async cancel(model, { manager }, code) {
    if (model.downloading[code]) endDownload(model, code);
    await manager.cancelDownload(code);
  },

  async remove(model, { manager }, code) {
    endDownload(model, code);
    delete model.installed[code];
    if (code === 'fr') model.category.installed = undefined;
    for (const keys of [model.starredKeys, model.reviewedIds, model.indexedCodes])
      for (const key of keys) if (getCode(key) === code) keys.delete(key);
    await manager.removePack(code);
  },

  async star(model, { phone }, key) {
    if (isInstalled(model, key)) model.starredKeys.add(key);
    await addFavourite(phone.services.database, createFavourite(key));
  },

  async unstar(model, { phone }, key) {
    model.starredKeys.delete(key);
    await removeFavourite(phone.services.database, createFavourite(key));
  },

  async review(model, { phone }, id) {
    if (isInstalled(model, id)) model.reviewedIds.add(id);
    await addPracticeEvent(phone.services.database, id, 'normal');
    await saveReview(phone.services.database, createReview(id));
  },

  async saveIndex(
    model,
    {
      phone: {
        services: { database },
      },
    },
    code,
  ) {
    if (model.installed[code]) model.indexedCodes.add(code);
    const packRevision = await findPackRevision(database, code);
    await saveSearchIndex(database, { code, format: 1, packRevision, text: code });
  },

  async restart(model, system) {
    failDownloads(model);
    system.manager.kill();
    system.manager = await startPackManager(system.phone);
  },
};

function getExpectedState({ installed, downloading, failedCodes }, code) {
  if (downloading[code]) return 'downloading';
  if (failedCodes.has(code)) return 'failed';
  return installed[code] ? 'ready' : 'absent';
}

async function expectSystemToMatch(model, { phone, manager }) {
  const { database } = phone.services;
  for (const code of CODES) {
    const reviewedIds = [...model.reviewedIds].filter(id => getCode(id) === code).sort();
    const reviews = await listReviews(database, code);
    expect(reviews.map(review => review.phraseId).sort()).toEqual(reviewedIds);
    expect((await listPlayedPhraseIds(database, code)).sort()).toEqual(reviewedIds);
    expect(await findSearchIndex(database, code, 1)).toBe(model.indexedCodes.has(code) ? code : '');
    expect(await findCardParts(database, code)).toEqual(model.installed[code]?.cardParts ?? null);
    expect(await manager.getPack(code)).toMatchObject({
      state: getExpectedState(model, code),
      installedVersion: model.installed[code]?.version ?? null,
    });
  }
  const places = await listPlacesAround(database, FLORE, 50);
  expect(places.flatMap(place => place.categories).join()).toBe(model.category.installed ?? '');
  expect((await listFavourites(database)).map(formatFavourite).sort()).toEqual(
    [...model.starredKeys].filter(key => isInstalled(model, key)).sort(),
  );
  const withdrawnFavourites = await listWithdrawnFavourites(database);
  expect(withdrawnFavourites.map(({ languageCode }) => languageCode).sort()).toEqual(
    listWithdrawnKeys(model).map(getCode).sort(),
  );
}

function createCommand(name, argumentValues = [undefined]) {
  return fc.constantFrom(...argumentValues).map(argument => ({
    check: () => true,
    async run(model, system) {
      await ACTIONS[name](model, system, argument);
      await flushPromises();
      await expectSystemToMatch(model, system);
    },
    toString: () => `${name}(${argument ?? ''})`,
  }));
}

test('any sequence of actions leaves the packs, indexes and user rows as the model predicts', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  // A repeated command is drawn more often, so that sequences reach updates with favourites.
  const commands = fc.commands(
    [
      ...Array(3).fill(createCommand('download', CODES)),
      ...Array(3).fill(createCommand('finishDownloads')),
      ...Array(3).fill(createCommand('star', FAVOURITE_KEYS)),
      ...Array(2).fill(createCommand('review', PHRASE_IDS)),
      ...Array(2).fill(createCommand('publish', PHRASE_IDS)),
      createCommand('dropDownloads'),
      createCommand('cancel', CODES),
      createCommand('remove', CODES),
      createCommand('unstar', FAVOURITE_KEYS),
      createCommand('publishPlaces', CATEGORIES),
      createCommand('saveIndex', CODES),
      createCommand('restart'),
    ],
    { maxCommands: 80, size: 'max' },
  );
  const property = fc.asyncProperty(commands, async sequence => {
    const phone = await createFakePhone({ installedCodes: [] });
    phone.server.isStalling = true;
    const real = { phone, manager: await startPackManager(phone) };
    await fc.asyncModelRun(() => ({ model: createModel(), real }), sequence);
  });
  await fc.assert(property, { seed: 20270111, numRuns: 50 });
});

import fc from 'fast-check';
import {
  addFavourite,
  listFavourites,
  listWithdrawnFavourites,
  removeFavourite,
} from '../../src/database/favouriteRepository';
import { createFakePhone } from '../fakes/createFakePhone';
import { createFrenchPack, createItalianPack, removePhrase } from '../fixtures/packs';
import { flushPromises, startPackManager } from './support/packDriver';

const PACKS = { fr: createFrenchPack(), it: createItalianPack() };
const CODES = Object.keys(PACKS);
const PHRASE_IDS = ['fr.cafe.coffee', 'fr.basics.lost', 'it.cafe.coffee', 'it.cafe.bill'];

const getCode = phraseId => phraseId.slice(0, 2);
const hasPhrase = (pack, phraseId) => Boolean(pack?.phrases.some(({ id }) => id === phraseId));

/** `installed` and `downloading` map a code to a pack. A download stays at 50% until it is ended. */
function createModel() {
  return { installed: {}, downloading: {}, failedCodes: new Set(), starredIds: new Set() };
}

function listWithdrawnIds({ installed, starredIds }) {
  return [...starredIds].filter(id => !hasPhrase(installed[getCode(id)], id));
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
    model.downloading[code] ??= phone.server.packs[code];
    void manager.downloadPack(code);
  },

  /** Publishes a version that lacks `withdrawnId`, and has every other phrase. */
  publish(_model, { phone: { server } }, withdrawnId) {
    const code = getCode(withdrawnId);
    const version = server.packs[code].version + 1;
    server.packs[code] = { ...removePhrase(PACKS[code], withdrawnId), version };
  },

  async finishDownloads(model, { phone, manager }) {
    const codes = Object.keys(model.downloading);
    Object.assign(model.installed, model.downloading);
    for (const code of codes) endDownload(model, code);
    manager.events.length = 0;
    phone.server.resumeDownloads();
    await flushPromises();

    for (const code of codes) {
      const withdrawnCount = listWithdrawnIds(model).filter(id => getCode(id) === code).length;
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
    for (const id of model.starredIds) if (getCode(id) === code) model.starredIds.delete(id);
    await manager.removePack(code);
  },

  async star(model, { phone }, id) {
    if (hasPhrase(model.installed[getCode(id)], id)) model.starredIds.add(id);
    await addFavourite(phone.services.database, {
      phrase: { id },
      slotValues: {},
      createdAt: '2027-01-01',
    });
  },

  async unstar(model, { phone }, id) {
    model.starredIds.delete(id);
    await removeFavourite(phone.services.database, { phrase: { id }, slotValues: {} });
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
  for (const code of CODES) {
    expect(await manager.getPack(code)).toMatchObject({
      state: getExpectedState(model, code),
      installedVersion: model.installed[code]?.version ?? null,
    });
  }
  const { database } = phone.services;
  const withdrawnIds = listWithdrawnIds(model);
  expect((await listFavourites(database)).map(({ phrase }) => phrase.id).sort()).toEqual(
    [...model.starredIds].filter(id => !withdrawnIds.includes(id)).sort(),
  );
  const withdrawnFavourites = await listWithdrawnFavourites(database);
  expect(withdrawnFavourites.map(({ languageCode }) => languageCode).sort()).toEqual(
    withdrawnIds.map(getCode).sort(),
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

test('any sequence of actions leaves the packs and favourites as the model predicts', async () => {
  // A repeated command is drawn more often, so that sequences reach updates with favourites.
  const commands = fc.commands(
    [
      ...Array(3).fill(createCommand('download', CODES)),
      ...Array(3).fill(createCommand('finishDownloads')),
      ...Array(3).fill(createCommand('star', PHRASE_IDS)),
      ...Array(2).fill(createCommand('publish', PHRASE_IDS)),
      createCommand('dropDownloads'),
      createCommand('cancel', CODES),
      createCommand('remove', CODES),
      createCommand('unstar', PHRASE_IDS),
      createCommand('restart'),
    ],
    { maxCommands: 60, size: 'max' },
  );
  const property = fc.asyncProperty(commands, async sequence => {
    const phone = await createFakePhone({ installedCodes: [] });
    phone.server.isStalling = true;
    const real = { phone, manager: await startPackManager(phone) };
    await fc.asyncModelRun(() => ({ model: createModel(), real }), sequence);
  });
  await fc.assert(property, { seed: 20270111, numRuns: 100 });
});

import { screen } from '@testing-library/react-native';
import { importPack } from '../../src/database/packImport';
import * as lineRowModule from '../../src/features/phrases/components/LineRow';
import * as speakerButtonModule from '../../src/features/speech/components/SpeakerButton';
import {
  advanceTime,
  launchApp,
  openPhrase,
  openScenario,
  openTab,
  pressControl,
  renderApp,
} from '../appDriver';
import { createFakePhone } from '../fakes/createFakePhone';

/** Each step lets one render start further queries. The total covers the tasks deferred at launch. */
async function waitUntilIdle() {
  for (let step = 0; step < 10; step++) await advanceTime(100);
}

const createPendingPromise = () => new Promise(() => undefined);

function blockRemoteCalls({ server, services }) {
  server.httpClient.defaults.adapter = createPendingPromise;
  services.connectivity.isOnline = createPendingPromise;
  services.accessFlagStore.read = createPendingPromise;
  services.locationProvider.getPermission = createPendingPromise;
  services.locationProvider.getPosition = createPendingPromise;
}

async function createPhoneWithLongList(phraseCount) {
  const phone = await createFakePhone({ installedCodes: ['fr'] });
  const pack = phone.server.packs.fr;
  for (let index = 0; index < phraseCount; index++)
    pack.phrases.push({ ...pack.phrases[0], id: `fr.cafe.${index}`, english: `Phrase ${index}` });
  await importPack(phone.services.database, pack, 1);
  return phone;
}

describe('launch to Live’s grid', () => {
  const findGridTile = () => screen.findByRole('button', { name: /^Pharmacy/ });

  test('waits for no network, location or iCloud call', async () => {
    await launchApp({}, blockRemoteCalls);
    expect(await findGridTile()).toBeVisible();
  });

  test('runs at most 5 queries', async () => {
    const { services } = await launchApp({ installedCodes: ['fr', 'it', 'ja'] }, phone => {
      blockRemoteCalls(phone);
      jest.spyOn(phone.services.database, 'executeQuery');
    });
    await findGridTile();
    expect(services.database.executeQuery.mock.calls.length).toBeLessThanOrEqual(5);
  });
});

describe.each([
  ['a scenario', [/^Café, /]],
  ['a venue', [/^Paris/, /^Café de Flore/]],
  ['a phrase', [/^Café, /, 'A coffee, thanks.']],
])('opening %s', (_, controlNames) => {
  /** Returns the queries of the last press. */
  async function recordQueries() {
    const { database } = (await launchApp({}, blockRemoteCalls)).services;
    await openTab('Practice');
    const executeQuery = jest.spyOn(database, 'executeQuery');
    for (const name of controlNames) {
      await waitUntilIdle();
      executeQuery.mockClear();
      await pressControl(name);
    }
    await waitUntilIdle();
    expect(executeQuery).toHaveBeenCalled();
    return { database, queries: [...executeQuery.mock.calls] };
  }

  test('runs at most 3 queries', async () => {
    expect((await recordQueries()).queries.length).toBeLessThanOrEqual(3);
  });

  test('uses an index in every step of every query', async () => {
    const { database, queries } = await recordQueries();
    for (const [sql, params] of queries) {
      for (const { detail } of await database.executeQuery(`EXPLAIN QUERY PLAN ${sql}`, params))
        expect(detail).toMatch(/^(SEARCH \w+|SCAN favourites) USING (COVERING )?INDEX/);
    }
  });
});

describe('an import of 1000 phrases', () => {
  async function recordBatches() {
    const { server, services } = await createPhoneWithLongList(1000);
    const executeBatch = jest.spyOn(services.database, 'executeBatch');
    await importPack(services.database, server.packs.fr, 1);
    return executeBatch.mock.calls.map(([statements]) => statements);
  }

  test('is one batch', async () => {
    expect(await recordBatches()).toHaveLength(1);
  });

  test('has at most 50 statements', async () => {
    expect((await recordBatches()).flat().length).toBeLessThanOrEqual(50);
  });
});

describe('rows', () => {
  const rowSpy = jest.spyOn(lineRowModule, 'LineRow');
  const buttonSpy = jest.spyOn(speakerButtonModule, 'SpeakerButton');

  /** Returns the ids of the phrases whose row, or its button, rendered during `action`. */
  async function listRenderedIds(action) {
    await waitUntilIdle();
    rowSpy.mockClear();
    buttonSpy.mockClear();
    await action();
    await waitUntilIdle();
    const lines = [...rowSpy.mock.calls, ...buttonSpy.mock.calls].map(([props]) => props.line);
    return [...new Set(lines.filter(line => line.id === line.phraseId).map(line => line.id))];
  }

  test('of a list of 500 phrases render only near the viewport', async () => {
    renderApp(await createPhoneWithLongList(500));
    const renderedIds = await listRenderedIds(() => openScenario('Café'));
    expect(renderedIds).toContain('fr.cafe.coffee');
    expect(renderedIds.length).toBeLessThan(50);
  });

  test('do not render again when another plays', async () => {
    await launchApp({}, ({ services }) =>
      services.speaker.speak.mockImplementation(createPendingPromise),
    );
    await openScenario('Café');
    expect(await listRenderedIds(() => pressControl('Play: A coffee, thanks.'))).toEqual([
      'fr.cafe.coffee',
    ]);
  });

  test('do not render again when another phrase is starred', async () => {
    await launchApp({ favouriteIds: ['fr.basics.lost', 'fr.emergency.help'] });
    await openTab('Favourites');
    await openPhrase('Café', 'What would you like?');
    const renderedIds = await listRenderedIds(() => pressControl('Add to favourites'));
    expect(renderedIds.filter(id => id !== 'fr.cafe.greeting')).toEqual([]);
  });
});

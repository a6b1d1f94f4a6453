import { act, screen } from '@testing-library/react-native';
import { STALL_TIMEOUT_MS } from '../../src/api/createContentHost';
import { listSearchableLines } from '../../src/database/searchableLineRepository';
import {
  advanceTime,
  launchApp,
  openScenario,
  openTab,
  pressControl,
  renderApp,
} from '../appDriver';
import { createFakePhone } from '../fakes/createFakePhone';
import { removePhrase } from '../fixtures/packs';

async function downloadItalian(configureServer) {
  const phone = await launchApp({}, ({ server }) => configureServer(server));
  await openTab('Settings');
  await pressControl('Download Italian');
  return phone;
}

async function startFrenchUpdate(configureServer) {
  const phone = await launchApp({ favouriteIds: ['fr.cafe.coffee'] }, ({ server, services }) => {
    services.database.connection.run("UPDATE favourites SET english = 'A coffee, thanks.'");
    server.packs.fr.version = 2;
    configureServer(server);
  });
  await openTab('Settings');
  await pressControl('Update French');
  return phone;
}

describe('a first launch without a connection', () => {
  test('lists the ten languages', async () => {
    renderApp(Object.assign(await createFakePhone(), { isOnline: false }));
    expect(await screen.findAllByRole('checkbox')).toHaveLength(10);
  });

  test('says "No connection" on Download', async () => {
    renderApp(Object.assign(await createFakePhone(), { isOnline: false }));
    await pressControl(/^French/, 'checkbox');
    await pressControl('Download 1 language');
    expect(await screen.findByText('No connection')).toBeVisible();
  });
});

describe('a failed download', () => {
  test.each([
    ['an empty body', () => '', 'The server sent nothing'],
    ['a truncated body', body => body.slice(0, 500), 'The connection dropped'],
    [
      'a Wi-Fi login page',
      () => '\n<!doctype html><title>Hotel</title>',
      'Sign in to this Wi-Fi first',
    ],
    ['a wrong shape', () => '{"schemaVersion":1}', 'The download was damaged'],
    [
      'a missing universal scenario',
      body => body.replace('"key":"taxi"', '"key":"tram"'),
      'The download is missing phrases',
    ],
    [
      'a newer schema',
      body => body.replace('"schemaVersion":2', '"schemaVersion":3'),
      'Update Earshot to get this language',
    ],
  ])('with %s names the cause, and Retry succeeds', async (_, transformBody, expectedCause) => {
    const { server } = await downloadItalian(server => (server.transformBody = transformBody));
    expect(await screen.findByText(expectedCause)).toBeVisible();

    server.transformBody = body => body;
    await pressControl('Retry Italian');
    await screen.findByText(/^Version 1 · 0.1 MB/);
    expect(screen.getAllByText('Ready')).toHaveLength(2);
  });

  test('with HTTP 500 reports a server error', async () => {
    await downloadItalian(server => (server.packStatus = 500));
    expect(await screen.findByText('The server had a problem')).toBeVisible();
  });

  test('ends after a stall of 15 s', async () => {
    await downloadItalian(server => (server.isStalling = true));
    await advanceTime(STALL_TIMEOUT_MS);
    expect(await screen.findByText('The download stopped responding')).toBeVisible();
  });

  test('is reported after the app was killed during it', async () => {
    const phone = await downloadItalian(server => (server.isStalling = true));
    await screen.findByText('Downloading · 50%');
    screen.unmount();
    renderApp(phone);
    await openTab('Settings');
    expect(await screen.findByText('The app closed during the download')).toBeVisible();
  });

  test('rolls back an import that fails part-way', async () => {
    const { services } = await downloadItalian(({ packs }) =>
      packs.it.phrases.push(packs.it.phrases[0]),
    );
    await screen.findByRole('button', { name: 'Retry Italian' });
    expect(
      await services.database.executeQuery("SELECT id FROM scenarios WHERE languageCode = 'it'"),
    ).toEqual([]);
  });
});

test('Cancel returns a pack to absent', async () => {
  await downloadItalian(server => (server.isStalling = true));
  await pressControl('Cancel Italian');
  expect(await screen.findByRole('button', { name: 'Download Italian' })).toBeVisible();
});

test('a missing voice is reported right after the download', async () => {
  const phone = Object.assign(await createFakePhone(), { hasVoice: false });
  renderApp(phone);
  await pressControl(/^French/, 'checkbox');
  await pressControl(/^Download 1 language/);
  await pressControl('Allow');
  expect(await screen.findByRole('button', { name: 'Add: French voice' })).toBeVisible();
});

test.each(['Phrases', 'Offline voice', 'Location'])(
  'Ready to travel lists "%s" when every requirement is met',
  async title => {
    await launchApp();
    await openTab('Settings');
    await screen.findByText('Ready to travel');
    expect(await screen.findByText(title)).toBeVisible();
  },
);

test('Ready to travel requests a missing location permission', async () => {
  await launchApp({}, phone => (phone.permission = 'undetermined'));
  await openTab('Settings');
  await pressControl('Allow: Location');
  expect(await screen.findByText('Ready to travel')).toBeVisible();
});

describe('an update', () => {
  test('installs the new version and keeps the favourites', async () => {
    await startFrenchUpdate(() => undefined);
    await screen.findByText(/^Version 2/);
    await openTab('Favourites');
    expect(await screen.findByText('Un café, merci.')).toBeVisible();
  });

  test('that fails at 50% keeps the old version, its size and its favourites', async () => {
    const { server } = await startFrenchUpdate(server => (server.isStalling = true));
    await screen.findByText('Downloading · 50%');
    await act(async () => server.dropDownloads());
    await screen.findByRole('button', { name: 'Retry French' });
    expect(screen.getByText('Version 1 · 1.6 MB')).toBeVisible();
    await openTab('Favourites');
    expect(await screen.findByText('Un café, merci.')).toBeVisible();
  });

  test('that withdraws a favourite tells the user', async () => {
    await startFrenchUpdate(({ packs }) => (packs.fr = removePhrase(packs.fr, 'fr.cafe.coffee')));
    await screen.findByText('The French update withdrew 1 favourite');
    await openTab('Favourites');
    expect(await screen.findByText(/withdrew 1 phrase that you had starred/)).toBeVisible();
    expect(screen.getByText('“A coffee, thanks.” in French')).toBeVisible();
  });
});

describe('deleting a pack', () => {
  async function deleteItalian(options) {
    const phone = await launchApp({ installedCodes: ['fr', 'it'], ...options });
    await openTab('Settings');
    await pressControl('Delete Italian');
    await pressControl('Delete');
    await screen.findByRole('button', { name: 'Download Italian' });
    return phone;
  }

  test('does nothing when the confirmation is cancelled', async () => {
    await launchApp();
    await openTab('Settings');
    await pressControl('Delete French');
    await pressControl('Cancel');
    expect(screen.getByText('Ready')).toBeVisible();
  });

  test('falls back to another language, whose content is intact', async () => {
    await deleteItalian({ settings: { currentLanguage: 'it' } });
    await openScenario('Café');
    expect(await screen.findByText('Un café, merci.')).toBeVisible();
  });

  test('removes its phrases from the widget', async () => {
    const phone = await deleteItalian({ settings: { widgetLanguage: 'it' } });
    await advanceTime(1000);
    expect(new Set(phone.rotationSet.phrases.map(phrase => phrase.locale))).toEqual(
      new Set(['fr-FR']),
    );
  });

  test('removes its phrases from search', async () => {
    const { services } = await deleteItalian();
    expect(await listSearchableLines(services.database, 'it')).toEqual([]);
  });

  test('gives an old widget link a clear message', async () => {
    const phone = await deleteItalian();
    await act(async () => phone.openLink('earshot://phrase/it.cafe.coffee'));
    expect(await screen.findByText('No longer on this phone')).toBeVisible();
  });
});

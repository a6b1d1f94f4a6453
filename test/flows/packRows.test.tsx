import { act, screen } from '@testing-library/react-native';
import { launchApp, openTab, pressControl } from '../appDriver';
import { pressTwiceQuickly } from '../doubleTap';

async function openSettings(configurePhone) {
  const phone = await launchApp({}, configurePhone);
  await openTab('Settings');
  return phone;
}

function listLanguageNames() {
  return screen
    .getAllByText(/^(French|Italian|Spanish|Greek|Japanese)$/)
    .map(text => text.props.children);
}

describe('a double tap', () => {
  test.each([
    ['cancels nothing', 'Cancel Italian'],
    ['starts no second language', 'Download Spanish'],
  ])('on Download %s', async (_, secondName) => {
    await openSettings(({ server }) => (server.isStalling = true));
    await pressTwiceQuickly('Download Italian', secondName);
    expect(screen.getByRole('button', { name: 'Cancel Italian' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Download Spanish' })).toBeVisible();
  });

  test('on Retry cancels nothing', async () => {
    const { server } = await openSettings(({ server }) => (server.packStatus = 500));
    await pressControl('Download Italian');
    await screen.findByRole('button', { name: 'Retry Italian' });
    Object.assign(server, { packStatus: 200, isStalling: true });
    await pressTwiceQuickly('Retry Italian', 'Cancel Italian');
    expect(screen.getByText('Downloading · 50%')).toBeVisible();
  });
});

test('a row keeps its index during and after its download', async () => {
  const { server } = await openSettings(({ server }) => (server.isStalling = true));
  const expectedNames = listLanguageNames();
  await pressControl('Download Japanese');
  await screen.findByText('Downloading · 50%');
  expect(listLanguageNames()).toEqual(expectedNames);
  await act(async () => server.resumeDownloads());
  await screen.findByRole('button', { name: 'Delete Japanese' });
  expect(listLanguageNames()).toEqual(expectedNames);
});

test('a failed update says that the installed version still works', async () => {
  await openSettings(({ server }) => {
    server.packs.fr.version = 2;
    server.packStatus = 500;
  });
  await pressControl('Update French');
  expect(await screen.findByText('Update failed; version 1 still works')).toBeVisible();
  expect(screen.queryByText('Failed')).toBeNull();
});

test('Cancel is not offered during the import', async () => {
  await openSettings(({ services: { database } }) => {
    const { executeBatch } = database;
    database.executeBatch = statements =>
      statements.some(({ sql }) => sql.startsWith('INSERT INTO phrases'))
        ? new Promise(() => undefined)
        : executeBatch(statements);
  });
  await pressControl('Download Italian');
  await screen.findByText('Installing');
  expect(screen.queryByRole('button', { name: 'Cancel Italian' })).toBeNull();
});

test('"No connection" ends with the outage', async () => {
  const phone = await openSettings(phone => (phone.isOnline = false));
  await pressControl('Download Italian');
  await screen.findByText('No connection');
  await act(async () => phone.setOnline(true));
  await screen.findByText('You were offline, and can try again now');
  expect(screen.queryByText(/^(Not downloaded. )?No connection/)).toBeNull();
});

test.each(['Live', 'Practice'])('"Add a language" in %s opens the list of languages', async tab => {
  await launchApp();
  await openTab(tab);
  await pressControl('Language: French');
  await pressControl('Add a language');
  expect(await screen.findByRole('button', { name: 'Download Italian' })).toBeVisible();
  expect(screen.queryByText('Languages & Settings')).toBeNull();
});

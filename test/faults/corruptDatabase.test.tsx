import { screen } from '@testing-library/react-native';
import { listFavourites } from '../../src/database/favouriteRepository';
import { SETTINGS_KEY } from '../../src/store/settingsStore';
import { advanceTime, openScenario, openTab, pressControl, renderApp } from '../appDriver';
import { createFakePhone } from '../fakes/createFakePhone';
import { damageTable, storeSearchIndex } from './support/packDriver';

async function launchWithDamagedTable(table, { isIndexed = true } = {}) {
  const phone = await createFakePhone({
    installedCodes: ['fr'],
    favouriteIds: ['fr.cafe.coffee'],
    settings: { radiusM: 200 },
  });
  const { database } = phone.services;
  if (isIndexed) await storeSearchIndex(database, 'fr');
  phone.services.database = await damageTable(database, table);
  renderApp(phone);
  return phone;
}

test.each(['sqlite_master', 'packs'])('damage to %s is named at launch', async table => {
  await launchWithDamagedTable(table);
  expect(await screen.findByText('Earshot’s storage is damaged')).toBeVisible();
});

test('the emergency numbers need no storage', async () => {
  await launchWithDamagedTable('sqlite_master');
  await pressControl('Switzerland');
  expect(screen.getByRole('button', { name: /^Call 144/ })).toBeVisible();
});

test('a damaged page is named when it is first read', async () => {
  await launchWithDamagedTable('responses');
  await openScenario('Café');
  await pressControl('A coffee, thanks.');
  expect(await screen.findByText('Earshot’s storage is damaged')).toBeVisible();
});

test('a damaged page is named when background indexing reads it', async () => {
  await launchWithDamagedTable('responses', { isIndexed: false });
  await screen.findByRole('tab', { name: 'Live' });
  await advanceTime(1000);
  expect(await screen.findByText('Earshot’s storage is damaged')).toBeVisible();
});

test('a rebuild keeps the settings', async () => {
  const { services } = await launchWithDamagedTable('sqlite_master');
  await pressControl('Rebuild storage');
  await screen.findByRole('tab', { name: 'Live' });
  expect(JSON.parse(await services.storage.getItem(SETTINGS_KEY)).radiusM).toBe(200);
});

test('a rebuild keeps the readable favourites for the next download', async () => {
  const { services } = await launchWithDamagedTable('packs');
  await pressControl('Rebuild storage');
  await openTab('Settings');
  await pressControl('Download French');
  await openTab('Favourites');
  await screen.findByRole('button', { name: 'A coffee, thanks.' });
  expect(await listFavourites(services.database)).toHaveLength(1);
});

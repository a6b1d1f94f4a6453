import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { listFavourites } from '../../src/database/favouriteRepository';
import { migrateDatabase } from '../../src/database/migrations';
import { listInstalledPacks } from '../../src/database/packRepository';
import { listFlaggedPhrases } from '../../src/database/phraseRepository';
import { parseSearchIndex } from '../../src/features/search/indexing/searchIndex';
import { buildMissingIndex } from '../../src/features/search/indexing/storedIndex';
import { searchPack } from '../../src/features/search/searchPack';
import { createSettingsStore, DEFAULT_SETTINGS, SETTINGS_KEY } from '../../src/store/settingsStore';
import {
  launchApp,
  openPhrase,
  openScenario,
  openTab,
  pressControl,
  renderApp,
} from '../appDriver';
import { createFakePhone } from '../fakes/createFakePhone';

async function loadSettings({ services: { storage } }) {
  return (await createSettingsStore(storage, () => undefined)).getState();
}

// Never edit a fixture: it is what a released version left on phones. Add one for each
// schema version that is released.
describe.each([1])('the data of schema version %i', version => {
  const readFixture = extension =>
    readFileSync(path.join(__dirname, `fixtures/version${version}.${extension}`), 'utf8');

  async function createUpgradedPhone() {
    const phone = Object.assign(await createFakePhone(), { isOnline: false });
    phone.services.database.connection.run(readFixture('sql'));
    await phone.services.storage.setItem(SETTINGS_KEY, readFixture('settings.json'));
    return phone;
  }

  async function migrateFixture() {
    const { database } = (await createUpgradedPhone()).services;
    await migrateDatabase(database);
    return database;
  }

  test('migrates to the schema of a new installation', async () => {
    const listColumns = database =>
      database.executeQuery(
        `SELECT item.name AS itemName, info.name, info.type
         FROM sqlite_master item LEFT JOIN pragma_table_info(item.name) info ORDER BY 1, 2`,
      );
    const { services } = await createFakePhone({ installedCodes: [] });
    expect(await listColumns(await migrateFixture())).toEqual(await listColumns(services.database));
  });

  test('keeps its packs', async () => {
    const packs = await listInstalledPacks(await migrateFixture());
    expect(packs.map(pack => pack.code).sort()).toEqual(['fr', 'it']);
  });

  test('keeps its favourites', async () => {
    const favourites = await listFavourites(await migrateFixture());
    expect(favourites.map(({ phrase }) => phrase.id)).toEqual(['it.cafe.bill', 'fr.cafe.coffee']);
  });

  test('keeps its settings', async () => {
    const { dietaryRestrictions, ...settings } = JSON.parse(readFixture('settings.json'));
    expect(await loadSettings(await createUpgradedPhone())).toMatchObject({
      ...settings,
      people: [{ entries: dietaryRestrictions.map(key => ({ group: 'allergy', key })) }],
    });
  });

  test('offers its allergy phrases offline, until an update brings the cards', async () => {
    const phone = await createUpgradedPhone();
    const settings = { ...JSON.parse(readFixture('settings.json')), currentLanguage: 'fr' };
    await phone.services.storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
    renderApp(phone);
    await openScenario('Café');
    expect(await screen.findByText('Il y a des arachides ?')).toBeVisible();
  });

  test('is indexed for Search, offline', async () => {
    const database = await migrateFixture();
    const build = buildMissingIndex(database, 'fr');
    await jest.advanceTimersByTimeAsync(1000);
    const index = parseSearchIndex('fr', await build);
    const [{ rows }] = searchPack(index, 'coffees', { countryCode: null, ownerIds: [] });
    expect(rows[0].entry.line.id).toBe('fr.cafe.coffee');
  });

  test('keeps everyday phrases on the widget, and medical ones off it', async () => {
    const phrases = await listFlaggedPhrases(await migrateFixture(), 'fr', 'isWidgetEligible');
    expect(phrases.map(phrase => phrase.id)).toEqual(['fr.cafe.coffee', 'fr.basics.lost']);
  });

  test('keeps its favourites through the pack’s update', async () => {
    const phone = Object.assign(await createUpgradedPhone(), { isOnline: true });
    renderApp(phone);
    await openTab('Settings');
    await pressControl('Update French');
    await openTab('Favourites');
    await pressControl('A coffee, thanks.');
    await pressControl('Show');
    expect(await screen.findByText('Non lo so')).toBeVisible();
  });

  test('opens a favourite and its replies offline', async () => {
    renderApp(await createUpgradedPhone());
    await openTab('Favourites');
    await pressControl('A coffee, thanks.');
    expect(await screen.findByText('To have here?')).toBeVisible();
  });
});

describe('corrupt settings', () => {
  async function createPhoneWithSettings(text) {
    const phone = await createFakePhone({
      installedCodes: ['fr'],
      favouriteIds: ['fr.cafe.coffee'],
    });
    await phone.services.storage.setItem(SETTINGS_KEY, text);
    return phone;
  }

  test.each(['', '{"radiusM":', 'null', '[]', '7', '\0\0\0'])(
    '%j give the defaults',
    async text => {
      expect(await loadSettings(await createPhoneWithSettings(text))).toEqual(DEFAULT_SETTINGS);
    },
  );

  test.each([
    { radiusM: 1e9 },
    { normalRate: 'fast' },
    { currentLanguage: 'xx' },
    { dietaryRestrictions: null },
  ])('with %j reset only that value', async corruptSetting => {
    const phone = await createPhoneWithSettings(
      JSON.stringify({ slowRate: 0.4, ...corruptSetting }),
    );
    expect(await loadSettings(phone)).toEqual({ ...DEFAULT_SETTINGS, slowRate: 0.4 });
  });

  test('with an unknown need keep the whole list', async () => {
    const dietaryRestrictions = ['peanuts', 'shellfish', 'nightshades'];
    const phone = await createPhoneWithSettings(JSON.stringify({ dietaryRestrictions }));
    const [user] = (await loadSettings(phone)).people;
    expect(user.entries.map(entry => entry.key)).toEqual(dietaryRestrictions);
  });

  test('lead through onboarding to the stored favourites without a connection', async () => {
    renderApp(Object.assign(await createPhoneWithSettings('{'), { isOnline: false }));
    await pressControl('Continue');
    await pressControl('Allow');
    await openTab('Favourites');
    expect(await screen.findByRole('button', { name: 'A coffee, thanks.' })).toBeVisible();
  });
});

describe('on a full disk', () => {
  function rejectWrites({ services }) {
    services.database.executeBatch = () => Promise.reject(new Error('database or disk is full'));
  }

  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));
  afterEach(() => console.warn.mockRestore());

  test('a download asks for free space', async () => {
    await launchApp({}, rejectWrites);
    await openTab('Settings');
    await pressControl('Download Italian');
    expect(await screen.findByText('Free up some space on this phone')).toBeVisible();
  });

  test('a star reports that it was not saved', async () => {
    await launchApp({}, rejectWrites);
    await openPhrase('Café', 'A coffee, thanks.');
    await pressControl('Add to favourites');
    expect(await screen.findByText('Your favourites couldn’t be saved')).toBeOnTheScreen();
  });

  test('a phrase still plays', async () => {
    const { services } = await launchApp({}, rejectWrites);
    await openPhrase('Café', 'A coffee, thanks.');
    await pressControl('Play');
    expect(services.speaker.speak).toHaveBeenCalledTimes(1);
  });
});

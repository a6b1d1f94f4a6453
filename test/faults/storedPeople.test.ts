import fc from 'fast-check';
import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import { createUser } from '../../src/domain/people';
import { createSettingsStore, SETTINGS_KEY } from '../../src/store/settingsStore';

const USER = createUser(['peanuts', 'sesame']);
const SON = { ...createUser(['egg']), id: '1', relation: 'son', name: 'Tom' };
const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 100 };

/** Loads `settings`, and saves them again through an unrelated change. */
async function reloadSettings(settings) {
  const storage = createMemoryStorage();
  await storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
  const store = await createSettingsStore(storage, () => undefined);
  store.setState({ radiusM: 200 });
  return { loaded: store.getState(), saved: JSON.parse(await storage.getItem(SETTINGS_KEY)) };
}

test('a malformed person costs no other person', async () => {
  const property = fc.asyncProperty(fc.jsonValue(), async value => {
    const { loaded } = await reloadSettings({ people: [USER, value, SON] });
    expect(loaded.people).toEqual([USER, SON]);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a malformed entry costs no other need', async () => {
  const property = fc.asyncProperty(fc.jsonValue(), async value => {
    const { loaded } = await reloadSettings({
      people: [{ ...USER, entries: [value, ...USER.entries] }],
    });
    expect(loaded.people).toEqual([USER]);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a malformed name or label costs no need', async () => {
  const entry = { group: 'allergy', key: 'egg' };
  const { loaded } = await reloadSettings({ people: [{ ...USER, name: 7, entries: [entry] }] });
  expect(loaded.people).toEqual([{ ...USER, entries: [{ ...entry, label: 'egg' }] }]);
});

test('the user exists even when the stored one is malformed', async () => {
  const { loaded } = await reloadSettings({ people: [7, SON] });
  expect(loaded.people).toEqual([createUser(), SON]);
});

test('a person of an unknown relation gets no card, and stays stored', async () => {
  const people = [USER, { ...SON, relation: 'grandmother' }];
  const { loaded, saved } = await reloadSettings({ people });
  expect([loaded.people, saved.people]).toEqual([[USER], people]);
});

test('an entry of an unknown group or key stays stored', async () => {
  const people = [{ ...USER, entries: [{ group: 'implant', key: 'stent', label: 'Stent' }] }];
  expect((await reloadSettings({ people })).saved.people).toEqual(people);
});

test('a malformed need of release 1.0 costs no other need', async () => {
  const { loaded } = await reloadSettings({ dietaryRestrictions: ['peanuts', 7, 'sesame'] });
  expect(loaded.people).toEqual([USER]);
});

test('a malformed recent choice costs no other choice', async () => {
  const { loaded } = await reloadSettings({ recentSlotValues: { city: ['rome', 7], day: null } });
  expect(loaded.recentSlotValues).toEqual({ city: ['rome'], day: [] });
});

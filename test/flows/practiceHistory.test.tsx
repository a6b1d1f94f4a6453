import { screen } from '@testing-library/react-native';
import { addPracticeEvent, RETENTION_DAYS } from '../../src/database/practiceRepository';
import { SETTINGS_KEY } from '../../src/store/settingsStore';
import {
  advanceTime,
  launchApp,
  openScenario,
  openTab,
  pressControl,
  renderApp,
} from '../appDriver';
import { createFakePhone } from '../fakes/createFakePhone';

const DAY_MS = 86_400_000;

function listEvents({ services }) {
  return services.database.executeQuery('SELECT id FROM practiceEvents');
}

async function playPhrase() {
  await openScenario('Café');
  await pressControl('Play: A coffee, thanks.');
  await pressControl('Back');
}

async function clearHistory() {
  await openTab('Settings');
  await pressControl(/^Privacy/);
  await pressControl('Clear practice history');
  await pressControl('Clear');
  await screen.findByText('Practice history cleared');
}

describe('practice history', () => {
  test('can be cleared from Settings', async () => {
    const phone = await launchApp();
    await playPhrase();
    await clearHistory();
    expect(await listEvents(phone)).toEqual([]);
  });

  test('keeps the latest 90 days of use', async () => {
    const phone = await createFakePhone({ installedCodes: ['fr'] });
    for (let dayIndex = 0; dayIndex <= RETENTION_DAYS; dayIndex++) {
      jest.setSystemTime(Date.now() + DAY_MS);
      await addPracticeEvent(phone.services.database, 'fr.cafe.coffee', 'slow');
    }
    const events = await listEvents(phone);
    expect(events).toHaveLength(RETENTION_DAYS);
    expect(events).not.toContainEqual({ id: 1 });
  });

  test('stays when the clock jumps a year ahead and back', async () => {
    const phone = await launchApp();
    await playPhrase();
    for (const dayOffset of [365, -365]) {
      screen.unmount();
      jest.setSystemTime(Date.now() + dayOffset * DAY_MS);
      renderApp(phone);
      await advanceTime(1000);
      await playPhrase();
    }
    expect(await listEvents(phone)).toHaveLength(3);
  });
});

describe('recent fill-in values', () => {
  const FRENCH_VALUES = { 'fr.name': [{ text: 'Sam' }] };

  async function launchWithRecentValues() {
    const recentSlotValues = { ...FRENCH_VALUES, 'it.city': [{ text: 'Via Roma 1' }] };
    const { services } = await launchApp({
      installedCodes: ['fr', 'it'],
      settings: { recentSlotValues },
    });
    return async () => JSON.parse(await services.storage.getItem(SETTINGS_KEY)).recentSlotValues;
  }

  test('are cleared with the practice history', async () => {
    const readRecentValues = await launchWithRecentValues();
    await clearHistory();
    expect(await readRecentValues()).toEqual({});
  });

  test('are deleted with their language, as the dialog says', async () => {
    const readRecentValues = await launchWithRecentValues();
    await openTab('Settings');
    await pressControl('Delete Italian');
    expect(screen.getByText(/your practice history and the names and addresses/)).toBeVisible();
    await pressControl('Delete');
    await screen.findByText('Italian deleted');
    expect(await readRecentValues()).toEqual(FRENCH_VALUES);
  });
});

import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, openScenario, openTab, pressControl } from '../appDriver';

describe('practice history', () => {
  async function playOnePhraseTwice() {
    const phone = await launchApp();
    await openScenario('Café');
    await pressControl('Play: A coffee, thanks.');
    await pressControl('Play: A coffee, thanks.');
    await pressControl('Back');
    return phone;
  }

  test('counts each rehearsed phrase once', async () => {
    await playOnePhraseTwice();
    expect(await screen.findByText('1/2 rehearsed')).toBeVisible();
  });

  test('can be cleared from Settings', async () => {
    const { services } = await playOnePhraseTwice();
    await openTab('Settings');
    await pressControl(/^Privacy/);
    await pressControl('Clear practice history');
    await pressControl('Clear');
    await screen.findByText('Practice history cleared');
    expect(await services.database.executeQuery('SELECT * FROM practiceEvents')).toEqual([]);
  });

  test('loses events older than 90 days at launch', async () => {
    const getTimestamp = dayCount => new Date(Date.now() - dayCount * 86_400_000).toISOString();
    const { services } = await launchApp({}, ({ services }) => {
      for (const dayCount of [89, 91]) {
        services.database.connection.run(
          "INSERT INTO practiceEvents VALUES (?, 'fr.cafe.coffee', 'fr', 'slow', ?)",
          [dayCount, getTimestamp(dayCount)],
        );
      }
    });
    await advanceTime(1000);
    expect(await services.database.executeQuery('SELECT id FROM practiceEvents')).toEqual([
      { id: 89 },
    ]);
  });
});

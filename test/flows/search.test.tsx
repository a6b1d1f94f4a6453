import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, pressControl } from '../appDriver';

describe('Search', () => {
  async function searchFor(query) {
    await launchApp({}, phone => (phone.isOnline = false));
    await pressControl('Search');
    fireEvent.changeText(await screen.findByRole('searchbox'), query);
  }

  test('leads from a heard reply to its phrase', async () => {
    await searchFor('SUR PLACE');
    await pressControl('To have here?');
    expect(await screen.findByText('Un café, merci.')).toBeVisible();
  });

  test('leads to a venue', async () => {
    await searchFor('flore');
    await pressControl(/^Café de Flore, Café/);
    expect(await screen.findByText('Note on Café de Flore')).toBeVisible();
  });

  test('treats SQL syntax as text', async () => {
    await searchFor("%' OR 1=1 --");
    expect(await screen.findByText(/^Nothing found/)).toBeVisible();
  });
});

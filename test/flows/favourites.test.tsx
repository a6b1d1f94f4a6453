import { fireEvent, screen } from '@testing-library/react-native';
import { DURATION_WITH_ACTION_MS } from '../../src/components/ui/Toast';
import { advanceTime, launchApp, openPhrase, openTab, pressControl, swipeLeft } from '../appDriver';

describe('favourites', () => {
  const favouriteIds = ['fr.cafe.coffee'];

  test('starring gives a haptic cue', async () => {
    const { services } = await launchApp();
    await openPhrase('Café', 'A coffee, thanks.');
    await pressControl('Add to favourites');
    expect(services.haptics.playTap).toHaveBeenCalledTimes(1);
  });

  test('are grouped by language', async () => {
    await launchApp({
      installedCodes: ['fr', 'it'],
      favouriteIds: ['it.cafe.bill', ...favouriteIds],
    });
    await openTab('Favourites');
    await screen.findByText('Il conto.');
    const texts = screen
      .getAllByText(/ French$| Italian$|^Il conto|^Un café/)
      .map(text => [text.props.children].flat().join(''));
    expect(texts).toEqual(['🇫🇷 French', 'Un café, merci.', '🇮🇹 Italian', 'Il conto.']);
  });

  test('Undo restores a removed favourite', async () => {
    await launchApp({ favouriteIds });
    await openTab('Favourites');
    await swipeLeft('favourite-fr.cafe.coffee');
    await screen.findByText('Star phrases to keep them here');
    await pressControl('Undo');
    expect(await screen.findByText('Un café, merci.')).toBeVisible();
  });

  async function removeTwoFavourites(delayMs) {
    await launchApp({ favouriteIds: [...favouriteIds, 'fr.pharmacy.headache'] });
    await openTab('Favourites');
    await swipeLeft('favourite-fr.cafe.coffee');
    await advanceTime(delayMs);
    await swipeLeft('favourite-fr.pharmacy.headache');
    await pressControl('Undo');
    await screen.findByText('J’ai mal à la tête.');
  }

  test('Undo restores both of two favourites removed in a row', async () => {
    await removeTwoFavourites(1000);
    expect(await screen.findByText('Un café, merci.')).toBeVisible();
  });

  test('Undo leaves a favourite whose toast has ended', async () => {
    await removeTwoFavourites(DURATION_WITH_ACTION_MS);
    expect(screen.queryByText('Un café, merci.')).toBeNull();
  });

  test('say why their speakers are disabled', async () => {
    await launchApp({ favouriteIds }, phone => (phone.hasVoice = false));
    await openTab('Favourites');
    expect(await screen.findByText('No French sound')).toBeVisible();
  });

  test('an accessibility action removes a favourite', async () => {
    await launchApp({ favouriteIds });
    await openTab('Favourites');
    const row = await screen.findByRole('button', { name: 'A coffee, thanks.' });
    fireEvent(row, 'accessibilityAction', {
      nativeEvent: { actionName: row.props.accessibilityActions[0].name },
    });
    expect(await screen.findByText('Star phrases to keep them here')).toBeVisible();
  });
});

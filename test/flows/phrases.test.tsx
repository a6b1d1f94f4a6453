import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import {
  advanceTime,
  launchApp,
  openPhrase,
  openScenario,
  openTab,
  pressControl,
  renderApp,
  setAppState,
  swipeLeft,
} from '../appDriver';
import { createFakePhone } from '../fakes/createFakePhone';

describe('speech', () => {
  test('Play uses the chosen normal rate', async () => {
    const { services } = await launchApp({ settings: { normalRate: 1.2 } });
    await openPhrase('Café', 'A coffee, thanks.');
    await pressControl('Play');
    expect(services.speaker.speak).toHaveBeenCalledWith(expect.objectContaining({ rate: 1.2 }));
  });

  test('nothing plays without a tap', async () => {
    const { services } = await launchApp();
    await openPhrase('Café', 'A coffee, thanks.');
    expect(services.speaker.speak).not.toHaveBeenCalled();
  });

  test('a Japanese line is spoken from its audioText', async () => {
    const { services } = await launchApp({ installedCodes: ['ja'] });
    await openScenario('Café');
    await pressControl('Play: Is it spicy?');
    expect(services.speaker.speak).toHaveBeenCalledWith({
      audioText: 'からいですか？',
      locale: 'ja-JP',
      rate: 1,
    });
  });

  test('a missing voice disables Play with the hint', async () => {
    await launchApp({}, phone => (phone.hasVoice = false));
    await openPhrase('Café', 'A coffee, thanks.');
    const playButton = await screen.findByRole('button', { name: 'Play', disabled: true });
    expect(playButton.props.accessibilityHint).toBe('Voice not installed on this device');
  });

  test('a voice installed in the system settings enables Play on return', async () => {
    const phone = await launchApp({}, phone => (phone.hasVoice = false));
    await openPhrase('Café', 'A coffee, thanks.');
    phone.hasVoice = true;
    await setAppState('active');
    expect(await screen.findByRole('button', { name: 'Play', disabled: false })).toBeVisible();
  });

  test('a speaker failure is reported', async () => {
    await launchApp({}, ({ services }) =>
      services.speaker.speak.mockRejectedValue(new Error('no_engine')),
    );
    await openPhrase('Café', 'A coffee, thanks.');
    await pressControl('Play');
    expect(await screen.findByText('This phrase couldn’t be played')).toBeOnTheScreen();
  });

  test('the feminine form can be played', async () => {
    const { services } = await launchApp();
    await openPhrase('Basics', 'I’m lost.');
    await pressControl('Said by a woman', 'radio');
    await pressControl('Play');
    expect(services.speaker.speak).toHaveBeenCalledWith(
      expect.objectContaining({ audioText: 'Je suis perdue.' }),
    );
  });
});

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

describe('a phrase row', () => {
  test('marks what staff say first', async () => {
    await launchApp();
    await openScenario('Café');
    expect(await screen.findAllByText('They say')).toHaveLength(1);
  });

  test('gives the target text its own language, outside the English button', async () => {
    await launchApp();
    await openScenario('Café');
    const target = await screen.findByText('Un café, merci.');
    expect(target.props.accessibilityLanguage).toBe('fr-FR');
    expect(screen.getByRole('button', { name: 'A coffee, thanks.' })).not.toContainElement(target);
  });

  test('draws Japanese in the bundled Japanese font', async () => {
    await launchApp({ installedCodes: ['ja'] });
    await openScenario('Café');
    const target = await screen.findByText('辛いですか？');
    expect(StyleSheet.flatten(target.props.style).fontFamily).toBe('PretendardJP-Bold');
  });
});

test('the pronunciation key hides the phrase behind it from a screen reader', async () => {
  await launchApp();
  await openPhrase('Café', 'A coffee, thanks.');
  await pressControl('Pronunciation key');
  await screen.findByText('s in “measure”');
  expect(screen.queryByRole('button', { name: 'Slow' })).toBeNull();
});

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
      .map(text => text.props.children);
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

describe('a widget link', () => {
  test('opens its phrase from a cold start', async () => {
    const phone = await createFakePhone({ installedCodes: ['fr'] });
    phone.initialUrl = 'earshot://phrase/fr.pharmacy.headache';
    renderApp(phone);
    expect(await screen.findByText('Since when?')).toBeVisible();
  });

  test('that is malformed gets a message', async () => {
    const phone = await launchApp();
    await act(async () => phone.openLink('earshot://phrase/%E0%A4%A'));
    expect(await screen.findByText('That link doesn’t lead to a phrase')).toBeOnTheScreen();
  });
});

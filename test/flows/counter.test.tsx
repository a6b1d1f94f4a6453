import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, openPhrase, openScenario, openTab, pressControl } from '../appDriver';

describe('My needs', () => {
  const settings = { dietaryRestrictions: ['peanuts'] };

  test('a picked allergy leads a food scenario', async () => {
    await launchApp();
    await openTab('Settings');
    await pressControl(/^My needs/);
    await pressControl('Peanuts', 'checkbox');
    await pressControl('Done');
    await openScenario('Café');
    await screen.findByText('Your needs');
    const targets = screen
      .getAllByText(/^(Il y a des arachides|Un café)/)
      .map(text => text.props.children);
    expect(targets).toEqual(['Il y a des arachides ?', 'Un café, merci.']);
  });

  test('are listed once in Allergies & Diet', async () => {
    await launchApp({ settings });
    await openScenario('Allergies & Diet');
    expect(await screen.findAllByText('Il y a des arachides ?')).toHaveLength(1);
  });

  test('stay out of a scenario without food', async () => {
    await launchApp({ settings });
    await openScenario('Pharmacy');
    await screen.findByText('J’ai mal à la tête.');
    expect(screen.queryByText('Your needs')).toBeNull();
  });

  test.each([
    ['Il n’y en a pas.', 'They say it’s suitable'],
    ['Il y en a.', 'Unsuitable'],
    ['Je ne sais pas.', 'Not known'],
  ])('the reply "%s" is marked "%s" in words', async (reply, expectedLabel) => {
    await launchApp({ settings });
    await openScenario('Café');
    await pressControl('Show: Are there peanuts?');
    await pressControl(reply, 'radio');
    expect(screen.getByText(expectedLabel)).toBeVisible();
  });
});

describe('Show', () => {
  async function openShow() {
    await launchApp();
    await openPhrase('Café', 'A coffee, thanks.');
    await pressControl('Show');
  }

  test('prompts the other person in their own language', async () => {
    await openShow();
    expect(await screen.findByText('Answer prompt in fr')).toBeVisible();
  });

  test('reveals the meaning of the tapped reply only', async () => {
    await openShow();
    await pressControl('Serré ou allongé ?', 'radio');
    expect([
      screen.queryByText('Short or long?') !== null,
      screen.queryByText('To have here?') !== null,
    ]).toEqual([true, false]);
  });

  test('does not take a double tap for the other person’s answer', async () => {
    await openShow();
    fireEvent.press(await screen.findByRole('radio', { name: 'Sur place ?' }));
    expect(screen.queryByText('To have here?')).toBeNull();
  });

  test('keeps the meaning upright for the traveller when flipped', async () => {
    await openShow();
    await pressControl('Flip to face the other person');
    expect(screen.getByText('A coffee, thanks.')).toHaveStyle({
      transform: [{ rotate: '180deg' }],
    });
  });
});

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

describe('listening practice', () => {
  const MEANINGS = { 'Sur place ?': 'To have here?', 'Serré ou allongé ?': 'Short or long?' };

  async function playFirstResponse() {
    const { services } = await launchApp();
    await openScenario('Café');
    await pressControl('Listening practice');
    await pressControl('Slow');
    await waitFor(() => expect(services.speaker.speak).toHaveBeenCalled());
    const { audioText } = services.speaker.speak.mock.calls[0][0];
    const correctMeaning = MEANINGS[audioText];
    return {
      audioText,
      correctMeaning,
      incorrectMeaning: Object.values(MEANINGS).find(meaning => meaning !== correctMeaning),
    };
  }

  test('hides the reply’s text until it is answered', async () => {
    const { audioText } = await playFirstResponse();
    expect(screen.queryByText(audioText)).toBeNull();
  });

  test('asks a missed reply again, and counts it as missed', async () => {
    const { correctMeaning, incorrectMeaning } = await playFirstResponse();
    await pressControl(incorrectMeaning);
    await pressControl('Next');
    await pressControl(correctMeaning);
    await pressControl('Next');
    expect(screen.getByText('0 of 1 right first time')).toBeVisible();
  });
});

import { screen } from '@testing-library/react-native';
import { launchApp, openPhrase, openScenario, pressControl, setAppState } from '../appDriver';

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

test('Slow stays below Normal when both settings are equal', async () => {
  const { services } = await launchApp({ settings: { normalRate: 0.8, slowRate: 0.8 } });
  await openPhrase('Café', 'A coffee, thanks.');
  await pressControl('Slow');
  expect(services.speaker.speak).toHaveBeenCalledWith(expect.objectContaining({ rate: 0.7 }));
});

import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, openScenario, pressControl } from '../appDriver';
import { pressTwiceQuickly } from '../doubleTap';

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

  test('names the correct meaning beside Next after a wrong answer', async () => {
    const { correctMeaning, incorrectMeaning } = await playFirstResponse();
    await pressControl(incorrectMeaning);
    expect(screen.getByTestId('footer')).toHaveTextContent(correctMeaning, { exact: false });
  });

  test('keeps the feedback after a double tap on an option', async () => {
    const { correctMeaning } = await playFirstResponse();
    await pressTwiceQuickly(correctMeaning, 'Next');
    expect(screen.getByText('That’s right.')).toBeVisible();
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

import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressControl } from '../appDriver';

async function openHearPrices(configurePhone) {
  const phone = await launchApp({}, configurePhone);
  await openTab('Practice');
  await pressControl(/^Hear prices/);
  return phone;
}

async function playPrice() {
  const { speaker } = (await openHearPrices()).services;
  await pressControl('Play');
  return { speaker, audioText: speaker.speak.mock.calls[0][0].audioText };
}

async function submitEntry(entry) {
  for (const key of entry) await pressControl(key);
  await pressControl('Check');
}

describe('Hear prices', () => {
  test('accepts the price that the voice said, and hides it until then', async () => {
    const { audioText } = await playPrice();
    expect(screen.queryByText(audioText)).toBeNull();
    await submitEntry(audioText.replace(' €', '').replace(',', '.'));
    expect(screen.getByText('That’s right.')).toBeVisible();
  });

  test('names the price after a wrong entry', async () => {
    await playPrice();
    await submitEntry('0');
    expect(screen.getByText(/^Not quite. It means “[\d.]+ euros”$/)).toBeVisible();
  });

  test('plays the next question by itself', async () => {
    const { speaker } = await playPrice();
    await submitEntry('0');
    await pressControl('Next');
    expect(speaker.speak).toHaveBeenCalledTimes(2);
  });

  test('explains that it needs a voice', async () => {
    await openHearPrices(phone => (phone.hasVoice = false));
    expect(await screen.findByRole('button', { name: 'How to add a voice' })).toBeVisible();
  });
});

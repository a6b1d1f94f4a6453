import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, launchApp, openPhrase, openTab, pressControl } from '../appDriver';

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

  test('reveals the meaning of the tapped reply', async () => {
    await openShow();
    await pressControl('Serré ou allongé ?', 'radio');
    expect(screen.getByText('Short or long?')).toBeVisible();
  });

  test('offers "None of these"', async () => {
    await openShow();
    await pressControl('Nessuna di queste');
    expect(screen.getByText('None of these.')).toBeVisible();
  });

  test('keeps the meaning of another reply hidden', async () => {
    await openShow();
    await pressControl('Serré ou allongé ?', 'radio');
    expect(screen.queryByText('To have here?')).toBeNull();
  });

  test('does not take a double tap for the other person’s answer', async () => {
    await openShow();
    fireEvent.press(await screen.findByRole('radio', { name: 'Sur place ?' }));
    expect(screen.queryByText('To have here?')).toBeNull();
  });

  test('keeps the meaning upright for the traveller when flipped', async () => {
    await openShow();
    await pressControl('Flip to face the other person');
    expect(screen.getByTestId('upright')).toHaveStyle({
      transform: [{ rotate: '180deg' }],
    });
  });
});

test('a tapped reply is cleared when an update changes the phrase', async () => {
  const { server } = await launchApp();
  const pack = server.packs.fr;
  pack.version = 2;
  Object.assign(pack.phrases[0], { target: 'Un déca, merci.', english: 'A decaf, thanks.' });
  const sendRequest = server.httpClient.defaults.adapter;
  let resumeDownload;
  const downloadPause = new Promise(resolve => (resumeDownload = resolve));
  server.httpClient.defaults.adapter = async config => {
    if (config.url.includes('fr.json')) await downloadPause;
    return sendRequest(config);
  };
  await openTab('Settings');
  await pressControl('Update French');
  await openPhrase('Café', 'A coffee, thanks.');
  await pressControl('Show');
  await pressControl('Sur place ?', 'radio');

  resumeDownload();
  await advanceTime(2000);
  await screen.findByText('Un déca, merci.');
  expect(screen.getByRole('radio', { name: 'Sur place ?' })).not.toBeChecked();
});

test('the Show of an answer offers "I don’t know"', async () => {
  await launchApp();
  await openPhrase('Café', 'What would you like?');
  await pressControl('A tea.');
  await pressControl('Show');
  await pressControl('Non lo so');
  expect(screen.getByText('I don’t know.')).toBeVisible();
});

import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, openTab, pressControl, renderApp } from '../appDriver';
import { pressTwiceQuickly } from '../doubleTap';

const DAY_MS = 86_400_000;

async function gradePhrase(grade) {
  await pressControl('Reveal');
  await pressControl(grade);
}

/** Leaves the session after the one key phrase of French, before its reply. */
async function reviewKeyPhrase(grade, configurePhone) {
  const phone = await launchApp({}, configurePhone);
  await openTab('Practice');
  await pressControl('Start');
  await gradePhrase(grade);
  await pressControl('Back');
  return phone;
}

async function restartAt(phone, timeMs) {
  screen.unmount();
  jest.setSystemTime(timeMs);
  renderApp(phone);
  await openTab('Practice');
}

describe('Today', () => {
  test('counts the key phrases and the favourites', async () => {
    await launchApp({ favouriteIds: ['fr.pharmacy.headache'] });
    await openTab('Practice');
    expect(await screen.findByText('2 phrases to go over')).toBeVisible();
  });

  test('asks a new phrase, then its reply, and then the missed phrase again', async () => {
    await launchApp();
    await openTab('Practice');
    await pressControl('Start');
    await screen.findByText('A coffee, thanks.');
    expect(screen.queryByText('Un café, merci.')).toBeNull();
    await gradePhrase('Not yet');
    await pressControl('To have here?');
    await pressControl('Next');
    await gradePhrase('I knew it');
    expect(screen.getByText('1 of 2 right first time')).toBeVisible();
    await pressControl('Done');
    expect(await screen.findByText('You know 0 of 1 key phrase.')).toBeVisible();
  });

  test('asks a favourite in the speaker’s gender', async () => {
    await launchApp({ favouriteIds: ['fr.basics.lost'], settings: { speakerGender: 'feminine' } });
    await openTab('Practice');
    await pressControl('Start');
    await pressControl('Reveal');
    expect(screen.getByText('Je suis perdue.')).toBeVisible();
  });

  test('grades nothing on a double tap on Reveal', async () => {
    await launchApp();
    await openTab('Practice');
    await pressControl('Start');
    await pressTwiceQuickly('Reveal', 'I knew it');
    expect(screen.getByText('Un café, merci.')).toBeVisible();
  });

  test('keeps its progress over a restart', async () => {
    await restartAt(await reviewKeyPhrase('I knew it'), Date.now());
    expect(await screen.findByText('Done for today')).toBeVisible();
  });

  test('keeps its progress over a pack update', async () => {
    await reviewKeyPhrase('I knew it', ({ server }) => (server.packs.fr.version = 2));
    await openTab('Settings');
    await pressControl('Update French');
    await screen.findByText(/^Version 2/);
    await openTab('Practice');
    expect(await screen.findByText('You know 1 of 1 key phrase.')).toBeVisible();
  });

  test('keeps its progress when the clock jumps a year ahead and back', async () => {
    const phone = await reviewKeyPhrase('I knew it');
    const timeMs = Date.now();
    await restartAt(phone, timeMs + 365 * DAY_MS);
    await pressControl('Start');
    await gradePhrase('I knew it');
    await restartAt(phone, timeMs);
    expect(await screen.findByText('You know 1 of 1 key phrase.')).toBeVisible();
    expect(screen.getByText('1 phrase to go over')).toBeVisible();
  });

  test('offers a missed phrase again when the day changes on screen', async () => {
    await reviewKeyPhrase('Not yet');
    await screen.findByText('Done for today');
    jest.setSystemTime(Date.now() + DAY_MS);
    await advanceTime(60_000);
    expect(screen.getByText('1 phrase to go over')).toBeVisible();
  });

  test.each([
    ['clearing the practice history', [/^Privacy/, 'Clear practice history', 'Clear']],
    ['deleting the language', ['Delete French', 'Delete']],
  ])('loses its progress on %s', async (_, controlNames) => {
    const { services } = await reviewKeyPhrase('I knew it');
    await openTab('Settings');
    for (const name of controlNames) await pressControl(name);
    expect(await services.database.executeQuery('SELECT * FROM reviews')).toEqual([]);
  });

  test('offers the update for a pack without key phrases', async () => {
    await launchApp({ installedCodes: ['ja'] }, ({ server }) => (server.packs.ja.version = 2));
    await openTab('Practice');
    await pressControl('Check for an update');
    expect(await screen.findByRole('button', { name: 'Update Japanese' })).toBeVisible();
  });
});

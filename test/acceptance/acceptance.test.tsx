import { screen, waitFor } from '@testing-library/react-native';
import { getWidgetPhrase } from '../../src/features/widget/rotationSet';
import {
  advanceTime,
  launchApp,
  openPhrase,
  openTab,
  pressControl,
  renderApp,
  swipeLeft,
} from '../appDriver';
import { createFakePhone } from '../fakes/createFakePhone';
import { createPlace, FLORE } from '../fixtures/packs';

const LANGUAGE_NAMES = [
  'French',
  'Italian',
  'Spanish',
  'German',
  'Portuguese',
  'Turkish',
  'Czech',
  'Dutch',
  'Greek',
  'Japanese',
];

test('1. a fresh install lists ten languages, all absent', async () => {
  renderApp(await createFakePhone());

  await screen.findByRole('checkbox', { name: /^French, Français · [\d.]+ MB$/ });
  const labels = screen.getAllByRole('checkbox').map(row => row.props.accessibilityLabel);
  expect(labels.map(label => label.split(',')[0])).toEqual(LANGUAGE_NAMES);
  expect(labels.filter(label => /Download/.test(label))).toEqual([]);
});

test('2. downloading French reports progress, then lists 12 universal scenarios', async () => {
  const phone = await createFakePhone();
  phone.server.isStalling = true;
  renderApp(phone);

  await pressControl(/^French/, 'checkbox');
  await pressControl(/^Download 1 language/);
  expect(await screen.findByText('Downloading · 50%')).toBeVisible();
  phone.server.resumeDownloads();
  expect(await screen.findByText('Ready')).toBeVisible();

  await pressControl('Not now');
  await openTab('Practice');
  const heading = await screen.findByRole('heading', { name: 'Everyday places' });
  expect(heading).toBeVisible();
  expect(screen.getByText('12')).toBeVisible();
});

test('3. offline, a venue still has its note, phrases and replies', async () => {
  const phone = await launchApp({}, phone => (phone.isOnline = false));

  await openTab('Practice');
  await pressControl(/^Paris/);
  await pressControl(/^Café de Flore/);
  expect(await screen.findByText('Note on Café de Flore')).toBeVisible();
  await pressControl('On the terrace?');

  expect(await screen.findByText('This way.')).toBeVisible();
  expect(phone.server.requests).toEqual([]);
});

test('4. a place within 40 m of a venue opens that venue', async () => {
  await launchApp({}, ({ server }) => (server.places = [createPlace({ lat: FLORE.lat + 0.0003 })]));

  expect(await screen.findByRole('heading', { name: 'Café de Flore' })).toBeVisible();
  expect(await screen.findByText('En terrasse ?')).toBeVisible();
});

test('5. an unnamed pharmacy opens the Pharmacy scenario', async () => {
  await launchApp({}, phone => {
    phone.moveTo({ lat: 48.8566, lon: 2.3522 });
    phone.server.places = [
      createPlace({ category: 'pharmacy', lat: 48.8566, lon: 2.3522, distanceM: 40 }),
    ];
  });

  expect(await screen.findByText('Note on Pharmacy')).toBeVisible();
  expect(screen.getByText('J’ai mal à la tête.')).toBeVisible();
});

test('6. denied location shows the grid and a Settings link', async () => {
  const phone = await launchApp({}, phone => (phone.permission = 'denied'));

  await pressControl('Open Settings');

  expect(screen.getByText('Pick where you are')).toBeVisible();
  expect(phone.services.locationProvider.openPermissionSettings).toHaveBeenCalled();
});

test('7. Slow plays at 0.6 and stores a slow PracticeEvent', async () => {
  const { services } = await launchApp();

  await openPhrase('Café', 'A coffee, thanks.');
  await pressControl('Slow');

  expect(services.speaker.speak).toHaveBeenCalledWith({
    audioText: 'Un café, merci.',
    locale: 'fr-FR',
    rate: 0.6,
  });
  expect(await services.database.executeQuery('SELECT phraseId, rate FROM practiceEvents')).toEqual(
    [{ phraseId: 'fr.cafe.coffee', rate: 'slow' }],
  );
});

test('8. a phrase shows a reply with its pronunciation and meaning', async () => {
  await launchApp();

  await openPhrase('Café', 'A coffee, thanks.');

  expect(screen.getByText('Sur place ?')).toBeVisible();
  expect(screen.getByText('say 11')).toBeVisible();
  expect(screen.getByText('To have here?')).toBeVisible();
});

test('9. a starred phrase is listed until it is swiped away', async () => {
  await launchApp();
  await openPhrase('Café', 'A coffee, thanks.');
  await pressControl('Add to favourites');
  await pressControl('Back');
  await pressControl('Back');

  await openTab('Favourites');
  expect(await screen.findByText('Un café, merci.')).toBeVisible();
  await swipeLeft('favourite-fr.cafe.coffee');

  expect(await screen.findByText('Star phrases to keep them here')).toBeVisible();
});

test('10. without favourites, a widget set to favourites shows a phrase of a ready pack', async () => {
  const phone = await launchApp({ settings: { widgetSource: 'favourites' } });

  await waitFor(() => expect(phone.rotationSet).toBeDefined());

  expect(getWidgetPhrase(phone.rotationSet, Date.now()).id).toMatch(/^fr\./);
});

test('11. deleting Italian makes it absent and removes its favourites', async () => {
  const { services } = await launchApp({
    installedCodes: ['fr', 'it'],
    favouriteIds: ['it.cafe.coffee', 'it.cafe.bill', 'fr.cafe.coffee'],
  });

  await openTab('Settings');
  await pressControl('Delete Italian');
  expect(await screen.findByText(/your 2 favourites/)).toBeVisible();
  await pressControl('Delete');

  expect(await screen.findByRole('button', { name: 'Download Italian' })).toBeVisible();
  expect(await services.database.executeQuery('SELECT phraseId FROM favourites')).toEqual([
    { phraseId: 'fr.cafe.coffee' },
  ]);
});

test('12. HTTP 429 shows the grid with a toast, and is not retried', async () => {
  const { server } = await launchApp({}, phone => (phone.server.placeStatus = 429));

  expect(await screen.findByText('Nearby places unavailable')).toBeOnTheScreen();
  expect(screen.getByText('Pick where you are')).toBeVisible();
  await advanceTime(120_000);
  expect(server.getPlaceQueries()).toHaveLength(1);
});

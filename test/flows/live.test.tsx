import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  openTab,
  pressControl,
  pullToRefresh,
  setAppState,
} from '../appDriver';
import { createPlace, FLORE } from '../fixtures/packs';
import {
  deferPosition,
  findCard,
  getNorthOfFlore,
  returnAfter,
  stubPlacesAtFlore,
  walkTo,
} from '../liveDriver';

const FAR_FROM_VENUES = { lat: 48.87, lon: 2.36 };

describe('the place query', () => {
  test('sends only the position, rounded to 4 decimals, and the radius', async () => {
    const { server } = await launchApp({ settings: { radiusM: 300 } }, phone =>
      phone.moveTo({ lat: 48.85412345, lon: 2.33267891 }),
    );
    await screen.findByText(/no place that Earshot knows/);
    expect(server.getPlaceQueries()).toEqual([{ lat: 48.8541, lon: 2.3327, radiusM: 300 }]);
  });

  test('is not repeated by a refresh within 30 s', async () => {
    const { server } = await launchApp({}, stubPlacesAtFlore);
    await screen.findByRole('button', { name: 'Change place' });
    await advanceTime(20_000);
    await pullToRefresh();
    expect(server.getPlaceQueries()).toHaveLength(1);
  });

  test('is repeated by a refresh after 30 s', async () => {
    const { server } = await launchApp({}, stubPlacesAtFlore);
    await screen.findByRole('button', { name: 'Change place' });
    await advanceTime(30_000);
    await pullToRefresh();
    await advanceTime(10);
    expect(server.getPlaceQueries()).toHaveLength(2);
  });

  test.each([
    ['the app is in the background', () => setAppState('background')],
    ['another tab is open', () => openTab('Practice')],
  ])('is not sent when the position arrives while %s', async (_, leaveLive) => {
    const phone = await launchApp({}, deferPosition);
    await screen.findByText('Pick where you are');
    await advanceTime(10);
    await leaveLive();
    await phone.deliverPosition();
    await advanceTime(60_000);
    expect(phone.server.getPlaceQueries()).toEqual([]);
  });

  test('is sent again when the app returns to the foreground', async () => {
    const { server } = await launchApp({}, stubPlacesAtFlore);
    await screen.findByRole('button', { name: 'Change place' });
    await returnAfter(60_000);
    await advanceTime(10);
    expect(server.getPlaceQueries()).toHaveLength(2);
  });

  test('is skipped offline', async () => {
    const { server } = await launchApp({}, phone => (phone.isOnline = false));
    await screen.findByText('You’re offline. Everything here still works.');
    expect(server.requests).toEqual([]);
  });

  test('runs when the connection returns', async () => {
    const phone = await launchApp({}, phone => (phone.isOnline = false));
    await screen.findByText(/You’re offline/);
    stubPlacesAtFlore(phone);
    await act(async () => phone.setOnline(true));
    expect(await findCard('Café de Flore')).toBeVisible();
  });

  test('writes nothing to the database', async () => {
    const { services } = await launchApp({}, stubPlacesAtFlore);
    const countChanges = () =>
      services.database.connection.exec('SELECT total_changes()')[0].values;
    await screen.findByRole('button', { name: 'Change place' });
    await advanceTime(30_000);
    const changesBefore = countChanges();
    await pullToRefresh();
    expect(countChanges()).toEqual(changesBefore);
  });

  test('writes nothing to key-value storage', async () => {
    const { services } = await launchApp({}, stubPlacesAtFlore);
    await screen.findByRole('button', { name: 'Change place' });
    await advanceTime(30_000);
    const setItem = jest.spyOn(services.storage, 'setItem');
    await pullToRefresh();
    expect(setItem).not.toHaveBeenCalled();
  });
});

describe('the card', () => {
  test.each([
    [5, 'You’re here'],
    [39, 'You’re here · 40 m'],
    [45, 'Nearby · 45 m'],
  ])('at %i m says "%s"', async (distanceM, expectedText) => {
    await launchApp({}, phone => {
      phone.moveTo(getNorthOfFlore(distanceM));
      phone.server.places = [createPlace()];
    });
    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('lists a venue’s own phrases before those of its scenario', async () => {
    await launchApp({}, stubPlacesAtFlore);
    await screen.findByText('En terrasse ?');
    const [firstTarget] = screen.getAllByText(/^(En terrasse \?|Un café, merci\.)$/);
    expect(firstTarget).toHaveTextContent('En terrasse ?');
  });

  test('starts the next café at its first section', async () => {
    const phone = await launchApp({}, phone => {
      phone.moveTo(getNorthOfFlore(1000));
      phone.server.places = [1000, 1060].map(distanceM =>
        createPlace({ osmId: `node/${distanceM}`, ...getNorthOfFlore(distanceM) }),
      );
    });
    await pressControl('Ordering', 'tab');
    await walkTo(phone, getNorthOfFlore(1060));
    expect(await screen.findByRole('tab', { name: 'Start here' })).toBeSelected();
  });

  test('switches to the place of a tapped chip', async () => {
    await launchApp({}, stubPlacesAtFlore);
    await pressControl('Pharmacy, 90 m');
    expect(await screen.findByText('Note on Pharmacy')).toBeVisible();
  });

  test('leads to the grid in one tap', async () => {
    await launchApp({}, stubPlacesAtFlore);
    await pressControl('Change place');
    expect(screen.getByText('Pick where you are')).toBeVisible();
  });

  test('keeps a manual choice when a late result arrives', async () => {
    const phone = await launchApp({}, phone =>
      [stubPlacesAtFlore, deferPosition].forEach(configure => configure(phone)),
    );
    await pressControl(/^Airport/);
    await phone.deliverPosition();
    await screen.findByRole('button', { name: /^Café de Flore/ });
    expect(await findCard('Airport')).toBeVisible();
  });

  test('drops a manual choice once the traveller has moved on', async () => {
    const phone = await launchApp({}, phone => phone.moveTo(FAR_FROM_VENUES));
    await screen.findByText(/no place that Earshot knows/);
    await pressControl(/^Airport/);
    await setAppState('background');
    await advanceTime(60_000);
    phone.moveTo(FLORE);
    stubPlacesAtFlore(phone);
    await setAppState('active');
    expect(await findCard('Café de Flore')).toBeVisible();
  });

  test('forgets a manual choice after ten minutes in the background', async () => {
    await launchApp({}, stubPlacesAtFlore);
    await pressControl('Change place');
    await returnAfter(600_000);
    expect(await screen.findByRole('button', { name: 'Change place' })).toBeVisible();
  });

  test('opens Pharmacy at a Japanese drugstore', async () => {
    await launchApp(
      { installedCodes: ['ja'] },
      ({ server }) => (server.places = [createPlace({ category: 'chemist' })]),
    );
    expect(await findCard('Pharmacy')).toBeVisible();
  });
});

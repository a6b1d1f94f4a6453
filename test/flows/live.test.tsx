import { act, screen } from '@testing-library/react-native';
import { METRES_PER_LATITUDE_DEGREE } from '../../src/utils/geometry';
import {
  advanceTime,
  launchApp,
  openTab,
  pressControl,
  pullToRefresh,
  setAppState,
} from '../appDriver';
import { createPlace, FLORE, ROME } from '../fixtures/packs';

const FAR_FROM_VENUES = { lat: 48.87, lon: 2.36 };

const findCard = name => screen.findByRole('heading', { name });
const standAtFlore = ({ server }) =>
  (server.places = [
    createPlace(),
    createPlace({ osmId: 'node/2', category: 'pharmacy', lat: 48.855, distanceM: 90 }),
  ]);

function deferPosition(phone) {
  phone.services.locationProvider.getPosition.mockImplementation(
    () =>
      new Promise(
        resolve => (phone.deliverPosition = () => act(async () => resolve(phone.positionResult))),
      ),
  );
}

describe('the place query', () => {
  test('sends only the position, rounded to 4 decimals, and the radius', async () => {
    const { server } = await launchApp({ settings: { radiusM: 300 } }, phone =>
      phone.moveTo({ lat: 48.85412345, lon: 2.33267891 }),
    );
    await screen.findByText(/no place that Earshot knows/);
    expect(server.getPlaceQueries()).toEqual([{ lat: 48.8541, lon: 2.3327, radiusM: 300 }]);
  });

  test('is not repeated by a refresh within 30 s', async () => {
    const { server } = await launchApp({}, standAtFlore);
    await findCard('Café de Flore');
    await advanceTime(20_000);
    await pullToRefresh();
    expect(server.getPlaceQueries()).toHaveLength(1);
  });

  test('is repeated by a refresh after 30 s', async () => {
    const { server } = await launchApp({}, standAtFlore);
    await findCard('Café de Flore');
    await advanceTime(30_000);
    await pullToRefresh();
    expect(server.getPlaceQueries()).toHaveLength(2);
  });

  test.each([
    ['the app is in the background', () => setAppState('background')],
    ['another tab is open', () => openTab('Practice')],
  ])('is not sent when the position arrives while %s', async (_, leaveLive) => {
    const phone = await launchApp({}, deferPosition);
    await screen.findByText('Pick where you are');
    await leaveLive();
    await phone.deliverPosition();
    await advanceTime(60_000);
    expect(phone.server.getPlaceQueries()).toEqual([]);
  });

  test('is sent again when the app returns to the foreground', async () => {
    const { server } = await launchApp({}, standAtFlore);
    await findCard('Café de Flore');
    await setAppState('background');
    await advanceTime(60_000);
    await setAppState('active');
    await advanceTime(100);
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
    standAtFlore(phone);
    await act(async () => phone.setOnline(true));
    expect(await findCard('Café de Flore')).toBeVisible();
  });

  test('leaves nothing in storage', async () => {
    const { services } = await launchApp({}, standAtFlore);
    const countChanges = () =>
      services.database.connection.exec('SELECT total_changes()')[0].values;
    const setItem = jest.spyOn(services.storage, 'setItem');
    await findCard('Café de Flore');
    await advanceTime(30_000);
    const changesBefore = countChanges();
    setItem.mockClear();
    await pullToRefresh();
    expect([countChanges(), setItem.mock.calls]).toEqual([changesBefore, []]);
  });
});

describe('the card', () => {
  test.each([
    [40, 'You’re here · 40 m'],
    [45, 'Nearby · 45 m'],
  ])('at %i m says "%s"', async (distanceM, expectedText) => {
    await launchApp({}, ({ server }) => (server.places = [createPlace({ distanceM })]));
    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('lists a venue’s own phrases before those of its scenario', async () => {
    await launchApp({}, standAtFlore);
    await screen.findByText('En terrasse ?');
    const targets = screen
      .getAllByText(/^(En terrasse \?|Un café, merci\.)$/)
      .map(text => text.props.children);
    expect(targets).toEqual(['En terrasse ?', 'Un café, merci.']);
  });

  test('switches to the place of a tapped chip', async () => {
    await launchApp({}, standAtFlore);
    await pressControl('Pharmacy, 90 m');
    expect(await screen.findByText('Note on Pharmacy')).toBeVisible();
  });

  test('leads to the grid in one tap', async () => {
    await launchApp({}, standAtFlore);
    await pressControl('Change place');
    expect(screen.getByText('Pick where you are')).toBeVisible();
  });

  test('keeps a manual choice when a late result arrives', async () => {
    const phone = await launchApp({}, phone =>
      [standAtFlore, deferPosition].forEach(configure => configure(phone)),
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
    standAtFlore(phone);
    await setAppState('active');
    expect(await findCard('Café de Flore')).toBeVisible();
  });

  test.each([
    [10, 'Café de Flore'],
    [60, 'Pharmacy'],
  ])('after reading a phrase and moving %i m shows %s', async (displacementM, expectedName) => {
    const phone = await launchApp({}, standAtFlore);
    await pressControl('On the terrace?');
    await advanceTime(60_000);
    phone.moveTo({ ...FLORE, lat: FLORE.lat + displacementM / METRES_PER_LATITUDE_DEGREE });
    phone.server.places = [createPlace({ category: 'pharmacy', lat: 48.856 })];
    await pressControl('Back');
    await advanceTime(1000);
    expect(await findCard(expectedName)).toBeVisible();
  });

  test('forgets a manual choice after an hour', async () => {
    await launchApp({}, standAtFlore);
    await pressControl('Change place');
    await setAppState('background');
    await advanceTime(3_600_000);
    await setAppState('active');
    expect(await findCard('Café de Flore')).toBeVisible();
  });

  test('opens Pharmacy at a Japanese drugstore', async () => {
    await launchApp(
      { installedCodes: ['ja'] },
      ({ server }) => (server.places = [createPlace({ category: 'chemist' })]),
    );
    expect(await findCard('Pharmacy')).toBeVisible();
  });
});

describe('fallbacks', () => {
  test('"Not now" never asks the phone for a position', async () => {
    const { services } = await launchApp({}, phone => (phone.permission = 'undetermined'));
    await screen.findByRole('button', { name: 'Allow location' });
    expect(services.locationProvider.getPosition).not.toHaveBeenCalled();
  });

  test('allowing location later detects the place', async () => {
    await launchApp({}, phone => {
      phone.permission = 'undetermined';
      standAtFlore(phone);
    });
    await pressControl('Allow location');
    expect(await findCard('Café de Flore')).toBeVisible();
  });

  test('location turned off leads to the location settings', async () => {
    const { services } = await launchApp(
      {},
      phone => (phone.positionResult = { status: 'locationOff' }),
    );
    await pressControl('Turn on location');
    expect(services.locationProvider.openLocationSettings).toHaveBeenCalled();
  });

  test('a scenario can be picked while the position is pending', async () => {
    await launchApp({}, deferPosition);
    await screen.findByText('Finding where you are…');
    await pressControl(/^Pharmacy/);
    expect(await screen.findByText('J’ai mal à la tête.')).toBeVisible();
  });

  test('the indicator ends at the timeout', async () => {
    const phone = await launchApp({}, deferPosition);
    await screen.findByText('Finding where you are…');
    phone.positionResult = { status: 'timeout' };
    await phone.deliverPosition();
    await screen.findByText(/couldn’t find its position/);
    expect(screen.queryByText('Finding where you are…')).toBeNull();
  });

  test('an accuracy of 2 km names the city, but no venue and no denial', async () => {
    await launchApp({}, phone => {
      phone.moveTo(FLORE, 2000);
      standAtFlore(phone);
    });
    await screen.findByText(/You’re in Paris/);
    expect(screen.getByText('Pick where you are')).toBeVisible();
    expect(screen.queryByText(/Flore|denied|allowed/)).toBeNull();
  });

  test.each([
    ['offline', phone => (phone.isOnline = false)],
    ['after a service failure', phone => (phone.server.placeStatus = 503)],
  ])('Near you offers installed venues %s', async (_, configurePhone) => {
    await launchApp({}, configurePhone);
    await pressControl(/^Brasserie Lipp, 45 m/);
    expect(await screen.findByText('La choucroute.')).toBeVisible();
  });

  test('after a service failure, Try again appears once a query is allowed', async () => {
    const phone = await launchApp({}, phone => (phone.server.placeStatus = 503));
    await screen.findByText(/try again in half a minute/);
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
    await advanceTime(30_000);
    Object.assign(phone.server, { placeStatus: 200, places: [createPlace()] });
    await pressControl('Try again');
    expect(await findCard('Café de Flore')).toBeVisible();
  });

  test('Essentials lists Japan’s numbers under a European language', async () => {
    await launchApp();
    await pressControl('Essentials');
    expect(await screen.findByRole('button', { name: /^Call 119/ })).toBeVisible();
  });

  test('without a pack, Live asks for a language', async () => {
    await launchApp({ installedCodes: [] });
    expect(await screen.findByText('Load a language to start')).toBeVisible();
  });

  test.each([
    ['a pack', ['fr']],
    ['no pack', []],
  ])('Essentials shows the emergency number with %s', async (_, installedCodes) => {
    await launchApp({ installedCodes });
    await pressControl('Essentials');
    expect(await screen.findByRole('button', { name: /^Call 112/ })).toBeVisible();
  });
});

describe('the language banner', () => {
  const standInRomeOffline = phone => {
    phone.moveTo(ROME);
    phone.isOnline = false;
  };

  test('switches to the language of the city, also offline', async () => {
    await launchApp({ installedCodes: ['fr', 'it'] }, standInRomeOffline);
    await pressControl('Switch to Italian');
    expect(await screen.findByRole('button', { name: /^Sant’Eustachio/ })).toBeVisible();
  });

  test('can be dismissed', async () => {
    await launchApp({ installedCodes: ['fr', 'it'] }, standInRomeOffline);
    await pressControl('Dismiss');
    expect(screen.queryByText('You’re in Rome.')).toBeNull();
  });

  test('stays away when the city’s pack is not installed', async () => {
    await launchApp({}, standInRomeOffline);
    await screen.findByText(/You’re offline/);
    expect(screen.queryByText(/Switch to/)).toBeNull();
  });
});

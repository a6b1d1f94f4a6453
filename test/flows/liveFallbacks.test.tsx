import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, pressControl } from '../appDriver';
import { createPlace, FLORE, ROME } from '../fixtures/packs';
import { deferPosition, findCard, stubPlacesAtFlore } from '../liveDriver';

describe('fallbacks', () => {
  test('"Not now" never asks the phone for a position', async () => {
    const { services } = await launchApp({}, phone => (phone.permission = 'undetermined'));
    await screen.findByRole('button', { name: 'Allow location' });
    expect(services.locationProvider.getPosition).not.toHaveBeenCalled();
  });

  test('allowing location later detects the place', async () => {
    await launchApp({}, phone => {
      phone.permission = 'undetermined';
      stubPlacesAtFlore(phone);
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
      stubPlacesAtFlore(phone);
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
  const setOfflineInRome = phone => {
    phone.moveTo(ROME);
    phone.isOnline = false;
  };

  test('switches to the language of the city, also offline', async () => {
    await launchApp({ installedCodes: ['fr', 'it'] }, setOfflineInRome);
    await pressControl('Switch to Italian');
    expect(await screen.findByRole('button', { name: /^Sant’Eustachio/ })).toBeVisible();
  });

  test('can be dismissed', async () => {
    await launchApp({ installedCodes: ['fr', 'it'] }, setOfflineInRome);
    await pressControl('Dismiss');
    expect(screen.queryByText('You’re in Rome.')).toBeNull();
  });

  test('stays away when the city’s pack is not installed', async () => {
    await launchApp({}, setOfflineInRome);
    await screen.findByText(/You’re offline/);
    expect(screen.queryByText(/Switch to/)).toBeNull();
  });
});

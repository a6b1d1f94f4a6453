import { act, screen } from '@testing-library/react-native';
import { advanceTime, launchApp, pressControl } from '../appDriver';
import { createPlace, FLORE, ROME } from '../fixtures/packs';
import { deferPosition, findCard, stubPlacesAtFlore } from '../liveDriver';

describe('fallbacks', () => {
  test('"Not now" never asks the phone for a position', async () => {
    const { services } = await launchApp({}, phone => (phone.permission = 'undetermined'));
    await screen.findByRole('button', { name: 'Allow location' });
    expect(services.locationProvider.watchPosition).not.toHaveBeenCalled();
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

  test('an imprecise position can be tried again', async () => {
    const phone = await launchApp({}, phone => phone.moveTo(FLORE, 2000));
    await screen.findByText(/too rough/);
    phone.positionResult.position.accuracyM = 10;
    await pressControl('Try again');
    expect(await screen.findByText(/no place that Earshot knows/)).toBeVisible();
  });

  test.each([
    ['offline', phone => (phone.isOnline = false)],
    ['after a service failure', phone => (phone.server.placeStatus = 503)],
  ])('without an index, a chip offers an installed venue %s', async (_, configurePhone) => {
    await launchApp({}, configurePhone);
    await pressControl(/^Brasserie Lipp, 45 m/);
    expect(await screen.findByText('La choucroute.')).toBeVisible();
  });

  test('after a service failure, Try again queries when the interval ends', async () => {
    const phone = await launchApp({}, phone => (phone.server.placeStatus = 503));
    await pressControl('Try again');
    Object.assign(phone.server, { placeStatus: 200, places: [createPlace()] });
    await screen.findByText('Looking up the places around you…');
    await advanceTime(30_000);
    expect(await screen.findByRole('button', { name: 'Change place' })).toBeVisible();
  });

  test('a query that fails behind another screen shows no toast', async () => {
    let rejectQuery;
    await launchApp({}, ({ services }) => {
      services.placeService.nearby = () => new Promise((_, reject) => (rejectQuery = reject));
    });
    await screen.findByText('Looking up the places around you…');
    await pressControl('Essentials');
    await act(async () => rejectQuery(new Error('Network Error')));
    expect(screen.queryByText('Nearby places unavailable')).toBeNull();
  });

  test('without a pack, Live asks for a language', async () => {
    await launchApp({ installedCodes: [] });
    expect(await screen.findByText('Load a language to start')).toBeVisible();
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
    expect(await findCard('Sant’Eustachio')).toBeVisible();
  });

  test('can be dismissed', async () => {
    await launchApp({ installedCodes: ['fr', 'it'] }, setOfflineInRome);
    await pressControl('Dismiss');
    expect(screen.queryByText('You’re in Rome.')).toBeNull();
  });

  test('downloads a language that is not installed, and states its size', async () => {
    await launchApp({}, phone => phone.moveTo({ lat: 35.772, lon: 140.3929 }));
    await screen.findByText('You’re in Japan.');
    await pressControl(/^Download Japanese · .*MB$/);
    expect(await screen.findByRole('button', { name: 'Switch to Japanese' })).toBeVisible();
  });
});

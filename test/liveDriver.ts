import { act, fireEvent, screen } from '@testing-library/react-native';
import { activatePlaceIndex, stagePlaceTiles } from '../src/database/placeIndexRepository';
import { METRES_PER_LATITUDE_DEGREE } from '../src/utils/geometry';
import { advanceTime, renderApp, setAppState } from './appDriver';
import { createFakePhone } from './fakes/createFakePhone';
import { createPlace, FLORE } from './fixtures/packs';
import { createPlaceIndex } from './fixtures/placeIndex';

/** A section of the list may have the same title as the card above it. */
export const findCard = async name => (await screen.findAllByRole('heading', { name }))[0];

export function getNorthOfFlore(distanceM) {
  return { ...FLORE, lat: FLORE.lat + distanceM / METRES_PER_LATITUDE_DEGREE };
}

export const PHARMACY = createPlace({
  osmId: 'node/2',
  category: 'pharmacy',
  ...getNorthOfFlore(90),
});

export function stubPlacesAtFlore({ server }) {
  server.places = [createPlace(), PHARMACY];
}

/** Each watch stays silent until `phone.deliverPosition`. */
export function deferPosition(phone) {
  phone.services.locationProvider.watchPosition.mockImplementation(listener => {
    let isStopped = false;
    phone.deliverPosition = () => act(async () => isStopped || listener(phone.positionResult));
    return () => (isStopped = true);
  });
}

/** Starts the app on a phone that has French and an index of `places`. */
export async function launchWithIndex(places, configurePhone = () => undefined) {
  const phone = await createFakePhone({ installedCodes: ['fr'] });
  const { entry, parts } = createPlaceIndex('FR', places);
  await stagePlaceTiles(
    phone.services.database,
    entry,
    parts.flatMap(part => JSON.parse(part)),
  );
  await activatePlaceIndex(phone.services.database, entry);
  configurePhone(phone);
  renderApp(phone);
  await screen.findByRole('tab', { name: 'Live' });
  return phone;
}

export async function walkTo(phone, position) {
  await act(async () => phone.moveTo(position));
  await advanceTime(10);
}

/** Puts the app in the background, where `changePhone` runs, and brings it back. */
export async function returnAfter(durationMs, changePhone = () => undefined) {
  await setAppState('background');
  await advanceTime(durationMs);
  changePhone();
  await setAppState('active');
  await advanceTime(10);
}

export async function scrollPast(text) {
  const nativeEvent = {
    contentOffset: { x: 0, y: 200 },
    contentSize: { width: 390, height: 2000 },
    layoutMeasurement: { width: 390, height: 800 },
  };
  const element = await screen.findByText(text);
  await advanceTime(500);
  await act(async () => fireEvent.scroll(element, { nativeEvent }));
}

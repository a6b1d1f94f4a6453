import { act, screen } from '@testing-library/react-native';
import { createPlace } from './fixtures/packs';

export const findCard = name => screen.findByRole('heading', { name });

export function stubPlacesAtFlore({ server }) {
  server.places = [
    createPlace(),
    createPlace({ osmId: 'node/2', category: 'pharmacy', lat: 48.855, distanceM: 90 }),
  ];
}

export function deferPosition(phone) {
  phone.services.locationProvider.getPosition.mockImplementation(
    () =>
      new Promise(
        resolve => (phone.deliverPosition = () => act(async () => resolve(phone.positionResult))),
      ),
  );
}

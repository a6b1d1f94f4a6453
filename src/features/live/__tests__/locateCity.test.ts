import { locateCity } from '../locateCity';

const BRUSSELS = { lat: 50.8467, lon: 4.3525, radiusKm: 10 };
const CITIES = [
  { id: 'fr.brussels', languageCode: 'fr', ...BRUSSELS },
  { id: 'nl.brussel', languageCode: 'nl', ...BRUSSELS },
];

test('a city that the current language covers wins over the same city in another', () => {
  expect(locateCity(BRUSSELS, CITIES, 'nl').id).toBe('nl.brussel');
});

test('a position outside every radius has no city', () => {
  expect(locateCity({ lat: 51, lon: 4.35 }, CITIES, 'fr')).toBeUndefined();
});

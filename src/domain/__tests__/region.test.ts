import { findCountryCode } from '../findCountryCode';
import { findRegion, getSuggestedLanguage } from '../region';

const createCity = (name, languageCode, countryCode, lat, lon) => ({
  name,
  languageCode,
  countryCode,
  lat,
  lon,
  radiusKm: 25,
});
const CITIES = [
  createCity('Strasbourg', 'fr', 'FR', 48.5734, 7.7521),
  createCity('Bodrum', 'tr', 'TR', 37.0344, 27.4305),
  createCity('Geneva', 'fr', 'CH', 46.2044, 6.1432),
  createCity('Brussels', 'fr', 'BE', 50.8467, 4.3525),
  createCity('Brussels', 'nl', 'BE', 50.85, 4.35),
];

test.each([
  ['Kehl', 48.5725, 7.8156, 'de', null, null],
  ['Kehl', 48.5725, 7.8156, 'fr', null, 'de'],
  ['Strasbourg', 48.58, 7.75, 'de', 'Strasbourg', 'fr'],
  ['Kos', 36.8933, 27.2889, 'tr', null, 'el'],
  ['Narita airport', 35.772, 140.3929, 'fr', null, 'ja'],
  ['Geneva', 46.2, 6.15, 'de', 'Geneva', 'fr'],
  ['Brussels', 50.8467, 4.3525, 'nl', 'Brussels', null],
  ['the Valais', 46.29, 7.53, 'it', null, null],
  ['London', 51.5, -0.12, 'fr', null, null],
])(
  '%s at %d, %d in %s names the city %s and offers %s',
  (_, lat, lon, currentCode, cityName, expectedCode) => {
    const region = findRegion({ lat, lon, accuracyM: 10 }, CITIES);
    expect([region.cityName, getSuggestedLanguage(region, currentCode)]).toEqual([
      cityName,
      expectedCode,
    ]);
  },
);

test.each([
  ['Gran Canaria', 28.1, -15.43, 'ES'],
  ['Réunion', -20.9, 55.45, 'FR'],
  ['Curaçao', 12.11, -68.93, 'CW'],
  ['the Atlantic', 45, -10, null],
  ['Basel', 47.5596, 7.5886, 'CH'],
  ['Weil am Rhein', 47.594, 7.62, 'DE'],
  ['EuroAirport', 47.5996, 7.5323, 'FR'],
  ['Geneva airport', 46.2306, 6.1089, 'CH'],
  ['Lugano', 46.004, 8.951, 'CH'],
  ['Campione d’Italia', 45.969, 8.971, 'IT'],
  ['Menton', 43.775, 7.5, 'FR'],
  ['Irun', 43.339, -1.789, 'ES'],
  ['Hendaye', 43.353, -1.782, 'FR'],
  ['St Peter’s', 41.9022, 12.4539, 'VA'],
])('%s at %d, %d has the code %s', (_, lat, lon, expectedCode) => {
  expect(findCountryCode({ lat, lon, accuracyM: 10 })).toBe(expectedCode);
});

test.each([
  ['Kehl', 48.5725, 7.8156, null],
  ['Basel', 47.565, 7.59, null],
  ['Paris', 48.85, 2.35, 'FR'],
  ['Lisbon', 38.71, -9.14, 'PT'],
])('%s at %d, %d with an accuracy of 3 km has the code %s', (_, lat, lon, expectedCode) => {
  expect(findCountryCode({ lat, lon, accuracyM: 3000 })).toBe(expectedCode);
});

describe('Nyon, 22 km from Geneva,', () => {
  const region = findRegion({ lat: 46.383, lon: 6.239, accuracyM: 10 }, CITIES);

  test('is not named Geneva', () => {
    expect(region.cityName).toBeNull();
  });

  test('has the language of Geneva', () => {
    expect(getSuggestedLanguage(region, 'de')).toBe('fr');
  });
});

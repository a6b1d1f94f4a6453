import type { City, LanguageCode, Scenario, Venue } from '../../../src/domain/models';

function createScenario(
  key: string,
  title: string,
  group: Scenario['group'] = 'universal',
): Scenario {
  return {
    id: `fr.${key}`,
    languageCode: 'fr',
    key,
    title,
    group,
    osmTags: [],
    note: null,
    phraseCount: 42,
  };
}

export const cafe: Scenario = {
  ...createScenario('cafe', 'Café'),
  note: 'Say “Bonjour” before anything else. Your waiter won’t bring the bill until you ask, and service is included.',
};
export const pharmacy = createScenario('pharmacy', 'Pharmacy');
export const restaurant = createScenario('restaurant', 'Restaurant');
export const museum = createScenario('museum', 'Museum');
export const scenarios = [
  cafe,
  restaurant,
  createScenario('bakery', 'Bakery'),
  createScenario('bar', 'Bar'),
  createScenario('hotel', 'Hotel'),
  createScenario('train_station', 'Train Station'),
  createScenario('metro_bus', 'Metro & Bus'),
  createScenario('airport', 'Airport'),
  museum,
  pharmacy,
  createScenario('supermarket', 'Supermarket'),
  createScenario('taxi', 'Taxi'),
  createScenario('fromagerie', 'Fromagerie', 'special'),
  createScenario('archaeological_site', 'Archaeological Site', 'special'),
  createScenario('basics', 'Basics', 'essentials'),
  createScenario('numbers_time', 'Numbers & Time', 'essentials'),
  createScenario('emergency', 'Emergency', 'essentials'),
  createScenario('allergies_diet', 'Allergies & Diet', 'essentials'),
];

export function createCity(
  name: string,
  countryCode: string,
  venueCount: number,
  languageCode: LanguageCode = 'fr',
): City {
  return {
    id: name,
    languageCode,
    name,
    localName: null,
    countryCode,
    lat: 0,
    lon: 0,
    radiusKm: 10,
    venueCount,
  };
}

export const paris = createCity('Paris', 'FR', 64);

function createVenue(name: string, scenario: Scenario, fields: Partial<Venue> = {}): Venue {
  const { id: scenarioId, key: scenarioKey, title: scenarioTitle } = scenario;
  const defaults = {
    localName: null,
    kind: null,
    lat: 0,
    lon: 0,
    osmId: null,
    matchRadiusM: 75,
    note: null,
  };
  return {
    ...defaults,
    id: name,
    languageCode: 'fr',
    cityName: 'Paris',
    name,
    scenarioId,
    scenarioKey,
    scenarioTitle,
    ...fields,
  };
}

export const flore = createVenue('Café de Flore', cafe, {
  note: 'Greet a waiter and wait to be shown a table. Upstairs is quieter than the terrace.',
});
export const lipp = createVenue('Brasserie Lipp', restaurant);
export const cluny = createVenue('Musée de Cluny – Musée national du Moyen Âge', museum);
export const sensoji = createVenue('Sensō-ji', museum, {
  languageCode: 'ja',
  localName: '浅草寺',
  kind: 'Temple',
  cityName: 'Tokyo',
  note: 'Bow at the gate and rinse your hands before you go up to the main hall.',
});

import type { City, LanguageCode, Scenario, Venue } from '../../../src/domain/models';

function createScenario(
  key: string,
  title: string,
  iconName: string,
  tone: string,
  group: Scenario['group'] = 'universal',
): Scenario {
  return {
    id: `fr.${key}`,
    languageCode: 'fr',
    key,
    title,
    iconName,
    tone,
    group,
    osmTags: [],
    note: null,
    phraseCount: 42,
  };
}

export const cafe: Scenario = {
  ...createScenario('cafe', 'Café', 'coffee', 'warning'),
  servesFood: true,
  note: 'Say “Bonjour” before anything else. Your waiter won’t bring the bill until you ask, and service is included.',
};
export const pharmacy = createScenario('pharmacy', 'Pharmacy', 'pill', 'success');
export const restaurant = createScenario('restaurant', 'Restaurant', 'utensils', 'danger');
export const museum = createScenario('museum', 'Museum', 'landmark', 'violet');
export const scenarios = [
  cafe,
  restaurant,
  createScenario('bakery', 'Bakery', 'croissant', 'warning'),
  createScenario('bar', 'Bar', 'martini', 'danger'),
  createScenario('hotel', 'Hotel', 'bed-double', 'violet'),
  createScenario('train_station', 'Train Station', 'train-front', 'primary'),
  createScenario('metro_bus', 'Metro & Bus', 'bus', 'primary'),
  createScenario('airport', 'Airport', 'plane', 'primary'),
  museum,
  pharmacy,
  createScenario('supermarket', 'Supermarket', 'shopping-basket', 'success'),
  createScenario('taxi', 'Taxi', 'car-taxi-front', 'primary'),
  createScenario('fromagerie', 'Fromagerie', 'milk', 'warning', 'special'),
  createScenario('archaeological_site', 'Archaeological Site', 'amphora', 'violet', 'special'),
  createScenario('doctor', 'Doctor', 'stethoscope', 'success', 'trip'),
  createScenario('police', 'Police', 'shield', 'primary', 'trip'),
  createScenario('place_of_worship', 'Place of Worship', 'church', 'violet', 'trip'),
  createScenario('boat_cable_car', 'Boat & Cable Car', 'cable-car', 'primary', 'trip'),
  createScenario('basics', 'Basics', 'message-circle', 'primary', 'essentials'),
  createScenario('numbers_time', 'Numbers & Time', 'clock', 'violet', 'essentials'),
  createScenario('emergency', 'Emergency', 'siren', 'danger', 'essentials'),
  createScenario('allergies_diet', 'Allergies & Diet', 'wheat-off', 'success', 'essentials'),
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
    countryCode: 'FR',
    scenario,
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

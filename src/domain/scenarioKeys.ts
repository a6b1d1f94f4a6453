export const UNIVERSAL_SCENARIO_KEYS = [
  'cafe',
  'restaurant',
  'bakery',
  'bar',
  'hotel',
  'train_station',
  'metro_bus',
  'airport',
  'museum',
  'pharmacy',
  'supermarket',
  'taxi',
];

import { METRES_PER_LATITUDE_DEGREE } from '../../../utils/geometry';

const createScenario = (key, group, osmTags) => ({ id: key, key, group, osmTags });

export const SCENARIOS = [
  createScenario('ramen_counter', 'special', ['cuisine=ramen']),
  createScenario('boat_cable_car', 'trip', ['station=funicular']),
  createScenario('restaurant', 'universal', ['amenity=restaurant', 'cuisine=ramen']),
  createScenario('metro_bus', 'universal', ['highway=bus_stop', 'station=funicular']),
  createScenario('airport', 'universal', ['aeroway=aerodrome']),
  ...['cafe', 'pharmacy', 'bakery', 'bar', 'hotel', 'museum', 'park', 'ski'].map(key =>
    createScenario(key, 'universal', [`amenity=${key}`]),
  ),
];

/** Returns the position that many metres north and east of the origin. */
export function getPosition(northM, eastM = 0) {
  return { lat: northM / METRES_PER_LATITUDE_DEGREE, lon: eastM / METRES_PER_LATITUDE_DEGREE };
}

export function createSquare(northM, halfSideM) {
  return [
    [1, 1],
    [1, -1],
    [-1, -1],
    [-1, 1],
    [1, 1],
  ].map(([north, east]) => getPosition(northM + north * halfSideM, east * halfSideM));
}

export function createPlace(category, northM, fields) {
  return {
    osmId: `${category}/${northM}`,
    name: null,
    categories: [category],
    isMinor: false,
    outline: null,
    ...getPosition(northM),
    ...fields,
  };
}

export function createVenue(id, scenarioId, northM, fields) {
  return {
    id,
    scenario: { id: scenarioId },
    osmId: null,
    matchRadiusM: 75,
    ...getPosition(northM),
    ...fields,
  };
}

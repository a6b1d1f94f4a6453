import fc from 'fast-check';
import { getDistanceM, METRES_PER_LATITUDE_DEGREE } from '../../../utils/geometry';
import { findNearVenues } from '../findNearVenues';
import { rankPlaces } from '../rankPlaces';

const TRAVELLER = { lat: 0, lon: 0 };
const SCENARIOS = [
  { id: 'ramen_counter', group: 'special', osmTags: ['cuisine=ramen'] },
  { id: 'cafe', group: 'universal', osmTags: ['amenity=cafe'] },
  { id: 'restaurant', group: 'universal', osmTags: ['amenity=restaurant', 'cuisine=ramen'] },
  ...['pharmacy', 'bakery', 'bar', 'hotel', 'taxi'].map(id => ({
    id,
    group: 'universal',
    osmTags: [`amenity=${id}`],
  })),
  { id: 'airport', group: 'universal', osmTags: ['aeroway=aerodrome'] },
];

/** Everything lies on one meridian, `offsetM` north of the traveller. */
const getPosition = offsetM => ({ lat: offsetM / METRES_PER_LATITUDE_DEGREE, lon: 0 });
const createPlace = (category, offsetM, fields) => ({
  osmId: `${category}/${offsetM}`,
  name: null,
  category,
  ...getPosition(offsetM),
  distanceM: Math.abs(offsetM),
  ...fields,
});
const createVenue = (id, scenarioId, offsetM, fields) => ({
  id,
  scenarioId,
  osmId: null,
  matchRadiusM: 75,
  ...getPosition(offsetM),
  ...fields,
});
const rankIds = (places, venues = []) =>
  rankPlaces(places, venues, SCENARIOS).map(option => option.id);

describe('matching', () => {
  test('a venue matches a place within its radius', () => {
    expect(rankIds([createPlace('cafe', 0)], [createVenue('flore', 'cafe', 74)])).toEqual([
      'flore',
    ]);
  });

  test('a venue does not match a place beyond its radius', () => {
    expect(rankIds([createPlace('cafe', 0)], [createVenue('flore', 'cafe', 76)])).toEqual(['cafe']);
  });

  test('the same map id matches at any distance', () => {
    expect(
      rankIds([createPlace('cafe', 0)], [createVenue('flore', 'cafe', 400, { osmId: 'cafe/0' })]),
    ).toEqual(['flore']);
  });

  test('a venue prefers a place of its own scenario to a nearer one', () => {
    const [, chip] = rankPlaces(
      [createPlace('bar', 5), createPlace('cafe', 70)],
      [createVenue('flore', 'cafe', 10)],
      SCENARIOS,
    );
    expect(chip).toMatchObject({ id: 'flore', distanceM: 70 });
  });

  test('a place that matched a venue of another scenario still offers its own', () => {
    expect(rankIds([createPlace('pharmacy', 5)], [createVenue('flore', 'cafe', 10)])).toEqual([
      'flore',
      'pharmacy',
    ]);
  });

  test('a special scenario wins over a universal one with the same tag', () => {
    expect(rankIds([createPlace('ramen', 5)])).toEqual(['ramen_counter']);
  });

  test('a category without a scenario is ignored', () => {
    expect(rankIds([createPlace('ferry_terminal', 1), createPlace('cafe', 90)])).toEqual(['cafe']);
  });
});

describe('the card', () => {
  test.each([
    [45, 'flore'],
    [46, 'pharmacy'],
  ])('with a pharmacy at 5 m and a venue at %i m shows %s', (offsetM, expectedId) => {
    expect(
      rankIds(
        [createPlace('pharmacy', -5), createPlace('cafe', offsetM)],
        [createVenue('flore', 'cafe', offsetM)],
      )[0],
    ).toBe(expectedId);
  });

  test('prefers the same map id to a nearer match by distance', () => {
    const venues = [
      createVenue('near', 'bar', 5),
      createVenue('linked', 'cafe', 30, { osmId: 'cafe/30' }),
    ];
    expect(rankIds([createPlace('bar', 5), createPlace('cafe', 30)], venues)[0]).toBe('linked');
  });

  test('of two venues that matched one place, shows the one nearer to it', () => {
    const venues = [createVenue('lipp', 'cafe', -45), createVenue('flore', 'cafe', 12)];
    expect(rankIds([createPlace('cafe', 10)], venues)[0]).toBe('flore');
  });

  test('breaks a tie by distance', () => {
    expect(rankIds([createPlace('bar', 20), createPlace('cafe', 10)])[0]).toBe('cafe');
  });

  test('offers Airport at a terminal 1.5 km from the airport’s centre', () => {
    expect(rankIds([createPlace('aerodrome', 1500, { distanceM: 0 })])).toEqual(['airport']);
  });

  test('still offers a pharmacy inside the site that contains the traveller', () => {
    expect(
      rankIds([createPlace('aerodrome', 1500, { distanceM: 0 }), createPlace('pharmacy', 60)]),
    ).toContain('pharmacy');
  });
});

describe('for any places and venues', () => {
  const offset = fc.integer({ min: -150, max: 150 });
  const category = fc.constantFrom(
    'cafe',
    'restaurant',
    'pharmacy',
    'bakery',
    'bar',
    'hotel',
    'taxi',
  );
  const resolvedDetection = fc
    .record({
      placeSeeds: fc.uniqueArray(fc.tuple(category, offset), {
        minLength: 1,
        maxLength: 30,
        selector: ([, offsetM]) => Math.abs(offsetM),
      }),
      venueSeeds: fc.array(fc.tuple(category, offset), { maxLength: 8 }),
    })
    .map(({ placeSeeds, venueSeeds }) => ({
      places: placeSeeds.map(seed => createPlace(...seed)),
      venues: venueSeeds.map((seed, index) => createVenue(`venue${index}`, ...seed)),
    }));
  const assertProperty = check =>
    fc.assert(
      fc.property(
        resolvedDetection,
        ({ places, venues }) => void check(rankPlaces(places, venues, SCENARIOS), places, venues),
      ),
      { seed: 20270111, numRuns: 300 },
    );
  const getNearestM = places => Math.min(...places.map(place => place.distanceM));

  test('the card is at most 40 m farther than the nearest place', () => {
    assertProperty(([card], places) =>
      expect(card.distanceM).toBeLessThanOrEqual(getNearestM(places) + 40),
    );
  });

  test('there are at most five chips', () => {
    assertProperty(options => expect(options.length).toBeLessThanOrEqual(6));
  });

  test('no venue or scenario is offered twice', () => {
    assertProperty(options =>
      expect(new Set(options.map(option => option.id)).size).toBe(options.length),
    );
  });

  test('the nearest place is offered', () => {
    assertProperty((options, places) => expect(getNearestM(options)).toBe(getNearestM(places)));
  });

  test('a venue is offered whenever one has a place within its radius', () => {
    assertProperty((options, places, venues) => {
      const hasMatch = venues.some(venue =>
        places.some(place => getDistanceM(place, venue) <= venue.matchRadiusM),
      );
      expect(options.some(option => option.venue)).toBe(hasMatch);
    });
  });
});

describe('findNearVenues', () => {
  const findIds = venues => findNearVenues(TRAVELLER, venues, SCENARIOS).map(option => option.id);

  test('lists the venues within 500 m, nearest first', () => {
    expect(
      findIds([
        createVenue('far', 'cafe', 520),
        createVenue('second', 'bar', 300),
        createVenue('first', 'cafe', -20),
      ]),
    ).toEqual(['first', 'second']);
  });

  test('measures a large site to its edge', () => {
    expect(findIds([createVenue('orly', 'airport', 1500, { matchRadiusM: 1200 })])).toEqual([
      'orly',
    ]);
  });
});

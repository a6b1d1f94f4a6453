import fc from 'fast-check';
import { findNearVenues } from '../ranking/findNearVenues';
import { getOwnerId } from '../ranking/liveOption';
import { createAnswer, mergePlaces } from '../ranking/mergePlaces';
import { rankPlaces } from '../ranking/rankPlaces';
import { createPlace, createSquare, createVenue, getPosition, SCENARIOS } from './fixtures';

const TRAVELLER = getPosition(0);

const rankOptions = (places, venues = [], { accuracyM = 10, radiusM = 150 } = {}) =>
  rankPlaces({ position: TRAVELLER, radiusM, places, venues, scenarios: SCENARIOS }, accuracyM);
const rankIds = (...args) => rankOptions(...args).map(getOwnerId);

describe('matching', () => {
  test.each([
    [74, ['flore']],
    [76, ['cafe']],
  ])('a café and a venue %i m from it give %j', (northM, expectedIds) => {
    expect(rankIds([createPlace('cafe', 0)], [createVenue('flore', 'cafe', northM)])).toEqual(
      expectedIds,
    );
  });

  test('the same map id matches beyond the match radius', () => {
    const venue = createVenue('flore', 'cafe', 120, { osmId: 'cafe/0' });
    expect(rankIds([createPlace('cafe', 0)], [venue])).toEqual(['flore']);
  });

  test('a venue prefers a place of its own scenario to a nearer one', () => {
    const places = [createPlace('bar', 5), createPlace('cafe', 70)];
    expect(rankIds(places, [createVenue('flore', 'cafe', 40)])).toEqual(['bar', 'flore']);
  });

  test('a place that matched a venue of another scenario still offers its own', () => {
    const venue = createVenue('flore', 'cafe', 10);
    expect(rankIds([createPlace('pharmacy', 5)], [venue])).toEqual(['flore', 'pharmacy']);
  });

  test.each([
    ['ramen', 'ramen_counter'],
    ['funicular', 'boat_cable_car'],
  ])('%s opens the more specific of its scenarios, %s', (category, expectedId) => {
    expect(rankIds([createPlace(category, 5)])).toEqual([expectedId]);
  });

  test('a category without a scenario is ignored', () => {
    expect(rankIds([createPlace('ferry_terminal', 1), createPlace('cafe', 90)])).toEqual(['cafe']);
  });

  test('a place with two uses offers both, the main one first', () => {
    const place = createPlace('hotel', 5, { categories: ['hotel', 'restaurant'] });
    expect(rankIds([place])).toEqual(['hotel', 'restaurant']);
  });
});

describe('the card', () => {
  test.each([
    [1, 12, 'flore'],
    [1, 14, 'pharmacy'],
    [20, 24, 'flore'],
    [20, 26, 'pharmacy'],
    [100, 44, 'flore'],
    [100, 46, 'pharmacy'],
  ])(
    'at an accuracy of %i m, with a pharmacy at 5 m and a venue at %i m, is %s',
    (accuracyM, northM, expectedId) => {
      const places = [createPlace('pharmacy', -5), createPlace('cafe', northM)];
      expect(rankIds(places, [createVenue('flore', 'cafe', northM)], { accuracyM })[0]).toBe(
        expectedId,
      );
    },
  );

  test('prefers the same map id to a nearer match by distance', () => {
    const venues = [
      createVenue('near', 'bar', 5),
      createVenue('linked', 'cafe', 12, { osmId: 'cafe/12' }),
    ];
    expect(rankIds([createPlace('bar', 5), createPlace('cafe', 12)], venues)[0]).toBe('linked');
  });

  test('of two venues that matched one place, shows the nearer', () => {
    const venues = [createVenue('lipp', 'cafe', -45), createVenue('flore', 'cafe', 12)];
    expect(rankIds([createPlace('cafe', 10)], venues)[0]).toBe('flore');
  });

  test('follows the exact position, not the server’s distances', () => {
    const { places } = createAnswer({ ...getPosition(5), radiusM: 150 }, [
      { osmId: 'node/1', category: 'bakery', ...getPosition(6), distanceM: 1 },
      { osmId: 'node/2', category: 'pharmacy', ...getPosition(0), distanceM: 5 },
    ]);
    expect(rankIds(places)[0]).toBe('pharmacy');
  });

  test('shows a venue’s own distance, not that of the place that it matched', () => {
    const [card] = rankOptions([createPlace('bakery', 25)], [createVenue('stohrer', 'bakery', 86)]);
    expect([card.id, Math.round(card.distanceM)]).toEqual(['stohrer', 86]);
  });

  test('is not a venue beyond the search radius', () => {
    const places = [createPlace('pharmacy', 20), createPlace('bakery', 25)];
    const venues = [createVenue('stohrer', 'bakery', 86)];
    expect(rankIds(places, venues, { radiusM: 50 })).toEqual(['pharmacy', 'bakery']);
  });

  test.each([
    [4, 'cafe'],
    [30, 'metro_bus'],
  ])('with a bus stop at 2 m and a café at %i m is %s', (northM, expectedId) => {
    const places = [createPlace('bus_stop', 2, { isMinor: true }), createPlace('cafe', northM)];
    expect(rankIds(places)[0]).toBe(expectedId);
  });
});

describe('a site that contains the traveller', () => {
  const park = createPlace('park', 200, { outline: [createSquare(200, 300)] });
  const garden = createVenue('garden', 'park', 200, { osmId: park.osmId });

  test('takes the card from a place beyond the margin, which stays a chip', () => {
    expect(rankIds([park, createPlace('pharmacy', 60)], [garden])).toEqual(['garden', 'pharmacy']);
  });

  test('yields to a place within the margin', () => {
    expect(rankIds([park, createPlace('pharmacy', 6)], [garden])).toEqual(['pharmacy', 'garden']);
  });

  test.each([
    [0, 'pharmacy'],
    [9, 'garden'],
  ])('10 m from its own position, with a pharmacy at %i m, gives %s', (northM, expectedId) => {
    const venue = { ...garden, ...getPosition(10) };
    expect(rankIds([park, createPlace('pharmacy', northM)], [venue])[0]).toBe(expectedId);
  });

  test('yields to a site inside it', () => {
    const museum = createPlace('museum', 50, { outline: [createSquare(50, 80)] });
    expect(rankIds([park, museum])).toEqual(['museum', 'park']);
  });

  test('is measured to the edge of its hole', () => {
    const ski = createPlace('ski', 0, { outline: [createSquare(0, 3000), createSquare(0, 100)] });
    const [card, chip] = rankOptions([ski, createPlace('pharmacy', 30)]);
    expect([card.scenario.id, Math.round(chip.distanceM)]).toEqual(['pharmacy', 100]);
  });
});

describe('a guessed circle that contains the traveller', () => {
  function rankInCircle(scenarioId, ...otherPlaces) {
    const fields = { osmId: 'node/1', isLargeSite: true, matchRadiusM: 400 };
    const places = [createPlace('none', 250, fields), ...otherPlaces];
    return rankOptions(places, [createVenue('site', scenarioId, 250, fields)]);
  }

  test('shows the distance to its centre', () => {
    expect(rankInCircle('museum')[0].distanceM).toBeCloseTo(250);
  });

  test('yields to any place that is "here", and stays a chip', () => {
    const options = rankInCircle('museum', createPlace('pharmacy', 35));
    expect(options.map(getOwnerId)).toEqual(['pharmacy', 'site']);
  });

  test('is "here" throughout an airport', () => {
    expect(rankInCircle('airport')[0].distanceM).toBe(0);
  });

  test.each(['museum', 'airport'])('of a %s yields to a place within the margin', scenarioId => {
    expect(rankInCircle(scenarioId, createPlace('pharmacy', 5))[0].scenario.id).toBe('pharmacy');
  });
});

describe('mergePlaces', () => {
  const venues = [createVenue('near', 'cafe', 10), createVenue('far', 'cafe', 300)];
  const listIds = (...args) => mergePlaces(...args).map(place => place.osmId);

  test('without an answer, every venue is a place', () => {
    expect(listIds(null, [], venues)).toEqual(['venue/near', 'venue/far']);
  });

  test('within an answer’s radius, only the server decides which venues are places', () => {
    expect(listIds({ ...TRAVELLER, radiusM: 150, places: [] }, [], venues)).toEqual(['venue/far']);
  });

  test('a place of the answer replaces its copy in the index', () => {
    const answer = { ...TRAVELLER, radiusM: 150, places: [createPlace('cafe', 0)] };
    expect(listIds(answer, [createPlace('cafe', 0, { osmId: null })], [])).toEqual(['cafe/0']);
  });
});

describe('for any places and venues', () => {
  const category = fc.constantFrom(
    'cafe',
    'restaurant',
    'pharmacy',
    'bakery',
    'bar',
    'hotel',
    'museum',
  );
  const seed = fc.tuple(category, fc.integer({ min: -149, max: 149 }));
  const assertProperty = check =>
    fc.assert(
      fc.property(
        fc.array(seed, { minLength: 1, maxLength: 30 }),
        fc.array(seed, { maxLength: 8 }),
        (placeSeeds, venueSeeds) => {
          const places = placeSeeds.map(item => createPlace(...item));
          const venues = venueSeeds.map((item, index) => createVenue(`venue${index}`, ...item));
          check(
            rankOptions(places, venues),
            Math.min(...placeSeeds.map(([, northM]) => Math.abs(northM))),
          );
        },
      ),
      { seed: 20270111, numRuns: 300 },
    );

  test('an unlisted place takes the card only within the margin of the nearest', () => {
    assertProperty(([card], nearestM) =>
      expect(card.venue ? 0 : card.distanceM).toBeLessThan(nearestM + 10.01),
    );
  });

  test('there are at most five chips', () => {
    assertProperty(options => expect(options.length).toBeLessThanOrEqual(6));
  });

  test('no venue or scenario is offered twice', () => {
    assertProperty(options => expect(new Set(options.map(getOwnerId)).size).toBe(options.length));
  });
});

describe('findNearVenues', () => {
  const findIds = venues => findNearVenues(TRAVELLER, venues, SCENARIOS).map(option => option.id);

  test('lists the venues within 500 m, nearest first', () => {
    const venues = [
      createVenue('far', 'cafe', 520),
      createVenue('second', 'bar', 300),
      createVenue('first', 'cafe', -20),
    ];
    expect(findIds(venues)).toEqual(['first', 'second']);
  });

  test('measures an airport to its edge', () => {
    const fields = { matchRadiusM: 1200, isLargeSite: true };
    expect(findIds([createVenue('orly', 'airport', 1500, fields)])).toEqual(['orly']);
  });
});

import fc from 'fast-check';
import { getDistanceM } from '../../../utils/geometry';
import { createScenarioOption, isHere } from '../ranking/liveOption';
import { INITIAL_LIVE_STATE } from '../state/liveState';
import { getDueQuery, getQueryDelayMs, QUERY_INTERVAL_MS } from '../state/querySchedule';
import { reduceLive } from '../state/reduceLive';
import { getLiveDisplay } from '../state/selectors';
import { createPlace, createVenue, getPosition, SCENARIOS } from './fixtures';

const REGION = { countryCode: 'FR', cityName: null, languageCodes: ['fr'] };
const PLACES = [
  ['cafe', 0],
  ['restaurant', 30],
  ['pharmacy', 90],
  ['bakery', 160],
  ['cafe', 240],
].map(seed => createPlace(...seed));
const VENUES = [
  createVenue('flore', 'cafe', 0, { osmId: 'cafe/0' }),
  createVenue('stohrer', 'bakery', 210),
  createVenue('forum', 'museum', 400, { isLargeSite: true, matchRadiusM: 300 }),
];

function createPositionEvent(northM, accuracyM = 10, isOnline = true) {
  const position = { ...getPosition(northM), accuracyM };
  const surroundings = {
    position,
    radiusM: 150,
    scenarios: SCENARIOS,
    venues: VENUES,
    indexPlaces: PLACES,
  };
  return { type: 'position', surroundings, region: REGION, isOnline };
}

function createAnswerEvent(query) {
  const places = PLACES.map(({ categories: [category], ...place }) => ({
    ...place,
    category,
    distanceM: getDistanceM(query, place),
  }));
  return { type: 'answer', places: places.filter(place => place.distanceM <= query.radiusM) };
}

const createVisibilityEvent = (visibility, timeMs = 0) => ({
  type: 'visibility',
  visibility,
  timeMs,
});
const reduceEvents = (state, ...events) => events.reduce(reduceLive, state);
const OPENED = reduceEvents(
  { ...INITIAL_LIVE_STATE, languageCode: 'fr' },
  createVisibilityEvent('visible'),
);
const QUERY = { ...getPosition(0), radiusM: 150 };
const QUERYING = reduceEvents(OPENED, createPositionEvent(0), {
  type: 'querySent',
  query: QUERY,
  timeMs: 0,
});
const AT_FLORE = reduceLive(QUERYING, createAnswerEvent(QUERY));

test('"You’re here" never names a place over 40 m from the latest position', () => {
  // Each step builds its event from the state, as the screen and the hooks do.
  const step = fc.oneof(
    {
      weight: 4,
      arbitrary: fc
        .tuple(
          fc.noBias(fc.integer({ min: -50, max: 450 })),
          fc.integer({ min: 1, max: 200 }),
          fc.boolean(),
        )
        .map(args => () => createPositionEvent(...args)),
    },
    fc
      .constantFrom('denied', 'timeout', 'imprecise')
      .map(status => () => ({ type: 'positionFailure', status })),
    fc
      .tuple(fc.constantFrom('visible', 'covered', 'background'), fc.nat(1_200_000))
      .map(args => () => createVisibilityEvent(...args)),
    fc.nat(4).map(index => state => ({ type: 'choice', option: state.options[index] ?? null })),
    fc.boolean().map(isAtTop => () => ({ type: 'scroll', isAtTop })),
    fc.constantFrom('refresh', 'queryFailure', 'offerAccepted').map(type => () => ({ type })),
    fc.constant(state => ({ type: 'querySent', query: getDueQuery(state) ?? QUERY, timeMs: 0 })),
    fc.constant(state => createAnswerEvent(state.query)),
  );
  let hereCount = 0;
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: 'max' }), steps => {
      let state = AT_FLORE;
      let position = getPosition(0);
      for (const createEvent of steps) {
        const event = createEvent(state);
        state = reduceLive(state, event);
        if (event.type === 'position') position = event.surroundings.position;
        if (event.type === 'positionFailure' || event.visibility === 'visible') position = null;

        const { option, suggestion, offer } = getLiveDisplay(state);
        for (const { venue, footprint } of [option, suggestion, offer].filter(
          item => item && isHere(item),
        )) {
          hereCount++;
          expect(position && getDistanceM(position, venue ?? footprint)).toBeLessThanOrEqual(40);
        }
      }
    }),
    { seed: 20270111, numRuns: 500 },
  );
  expect(hereCount).toBeGreaterThan(1000);
});

describe('a query', () => {
  test.each([
    [100, false],
    [120, true],
  ])('is due %i m from the centre of the last answer: %s', (northM, isDue) => {
    expect(getDueQuery(reduceLive(AT_FLORE, createPositionEvent(northM))) !== null).toBe(isDue);
  });

  test('is not due after a failure, however far the traveller walks', () => {
    const state = reduceEvents(QUERYING, { type: 'queryFailure' }, createPositionEvent(400));
    expect(getDueQuery(state)).toBeNull();
  });

  test('is not held back by a clock that was set back', () => {
    expect(getQueryDelayMs(100 * QUERY_INTERVAL_MS, 0)).toBe(0);
  });
});

describe('a choice', () => {
  const pharmacy = AT_FLORE.options.find(option => option.scenario.id === 'pharmacy');
  const choosePlace = option => reduceLive(AT_FLORE, { type: 'choice', option });

  test.each([
    [20, true],
    [110, true],
    [160, false],
    [-50, false],
  ])('of the pharmacy at 90 m holds at %i m: %s', (northM, isChosen) => {
    const state = reduceLive(choosePlace(pharmacy), createPositionEvent(northM));
    expect(getLiveDisplay(state).isChosen).toBe(isChosen);
  });

  test('is not ended by a position that is too rough to show a move', () => {
    const state = reduceLive(choosePlace(pharmacy), createPositionEvent(160, 100));
    expect(getLiveDisplay(state).isChosen).toBe(true);
  });

  test.each([
    [599_999, true],
    [600_000, false],
  ])('holds after %i ms in the background: %s', (timeMs, isChosen) => {
    const state = reduceEvents(
      choosePlace(createScenarioOption(SCENARIOS[0])),
      createVisibilityEvent('background'),
      createVisibilityEvent('visible', timeMs),
    );
    expect(getLiveDisplay(state).isChosen).toBe(isChosen);
  });
});

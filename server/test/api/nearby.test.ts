import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { getDistanceM } from '../../src/domain/distance.js';
import { catalog, CITY_CENTRE } from '../support/content-fixture.js';
import {
  createCafes,
  createNode,
  createSquareWay,
  getPosition,
  importElements,
} from '../support/osm-fixture.js';
import { listNearbyPlaces, requestNearby, startApp } from '../support/test-app.js';
import { setUpDatabase } from '../support/test-database.js';

const database = setUpDatabase();
let app;

beforeEach(async () => {
  app = await startApp(database.url);
});

test('a drugstore tagged shop=chemist has a pharmacy category', async () => {
  await importElements(database, [createNode(1, { shop: 'chemist' })]);
  const [place] = await listNearbyPlaces(app, getPosition(40));
  expect(place).toEqual({
    osmId: 'node/1',
    name: null,
    category: 'chemist',
    otherCategories: [],
    isMinor: false,
    outline: null,
    ...CITY_CENTRE,
    distanceM: 40,
  });
  expect(catalog.pharmacy.osmTags).toContain(`shop=${place.category}`);
});

test('the result equals the 50 nearest by haversine distance', async () => {
  const offset = fc.integer({ min: -600_000, max: 600_000 }).map(millimetres => millimetres / 1000);
  const position = fc.noBias(fc.tuple(offset, offset)).map(offsets => getPosition(...offsets));
  const positions = fc.sample(position, 400);
  const nodes = positions.map((point, index) => createNode(index, { amenity: 'cafe' }, point));
  await importElements(database, nodes);

  await fc.assert(
    fc.asyncProperty(position, fc.integer({ min: 50, max: 500 }), async (origin, radiusM) => {
      const distances = positions.map(point => getDistanceM(origin, point));
      // The projection differs from haversine by centimetres, which matters only at the boundary.
      fc.pre(distances.every(distanceM => Math.abs(distanceM - radiusM) > 0.05));
      const expectedDistances = distances
        .filter(distanceM => distanceM <= radiusM)
        .sort((first, second) => first - second)
        .slice(0, 50);
      const places = await listNearbyPlaces(app, { ...origin, radiusM });
      expect(places.map(({ distanceM }) => distanceM)).toEqual(
        expectedDistances.map(distanceM => expect.closeTo(distanceM, 0.6)),
      );
    }),
  );
});

test('a hotel with a restaurant has both uses', async () => {
  await importElements(database, [createNode(1, { tourism: 'hotel', amenity: 'restaurant' })]);
  expect(await listNearbyPlaces(app)).toMatchObject([
    { category: 'hotel', otherCategories: ['restaurant'] },
  ]);
});

test('80 nearer shops leave room for a café', async () => {
  const shops = createCafes(80).map(node => ({ ...node, tags: { shop: 'clothes' } }));
  await importElements(database, [...shops, createNode(99, { amenity: 'cafe' }, getPosition(120))]);
  expect((await listNearbyPlaces(app)).at(-1).category).toBe('cafe');
});

test('the response must not be cached', async () => {
  expect((await requestNearby(app)).headers['cache-control']).toBe('no-store');
});

test.each([
  [90, 180],
  [-90, -180],
])('the extreme position %d, %d has no places', async (lat, lon) => {
  expect(await listNearbyPlaces(app, { lat, lon })).toEqual([]);
});

describe('a large site', () => {
  const airport = createSquareWay(1, { aeroway: 'aerodrome' }, 2000);

  test('it is returned at a terminal 1.5 km from its centre', async () => {
    await importElements(database, [airport]);
    const places = await listNearbyPlaces(app, getPosition(1500));
    expect(places).toMatchObject([{ category: 'aerodrome', distanceM: 0 }]);
  });

  test('its distance is measured to the edge', async () => {
    await importElements(database, [airport]);
    const [{ distanceM }] = await listNearbyPlaces(app, getPosition(0, 2140));
    expect(distanceM).toBeCloseTo(140, 0);
  });

  test('it is omitted when its corner is outside the radius', async () => {
    await importElements(database, [airport]);
    expect(await listNearbyPlaces(app, getPosition(2140, 2140))).toEqual([]);
  });

  test('it has its outline, from which a client measures the next position', async () => {
    await importElements(database, [airport]);
    const [{ outline }] = await listNearbyPlaces(app);
    expect(outline).toEqual([
      airport.geometry.map(({ lat, lon }) => [expect.closeTo(lat, 4), expect.closeTo(lon, 4)]),
    ]);
  });

  test.each([
    [0, []],
    [400, [expect.closeTo(100, -0.5)]],
    [600, [0]],
  ])('%i m from the centre of its 1 km hole, the distances are %j', async (northM, expected) => {
    const createMember = (role, halfSideM) => ({
      ...createSquareWay(1, {}, halfSideM),
      ref: halfSideM,
      role,
    });
    const members = [createMember('outer', 2000), createMember('inner', 500)];
    const tags = { type: 'multipolygon', landuse: 'winter_sports' };
    await importElements(database, [{ type: 'relation', id: 1, tags, members }]);
    const places = await listNearbyPlaces(app, getPosition(northM));
    expect(places.map(place => place.distanceM)).toEqual(expected);
  });

  test('the limit of 50 keeps it when it contains the traveller', async () => {
    await importElements(database, [...createCafes(60), airport]);
    const places = await listNearbyPlaces(app);
    expect(places).toHaveLength(50);
    expect(places[0].osmId).toBe('way/1');
  });
});

describe('bad input', () => {
  test.each([
    ['lat', 91],
    ['lat', '48.8'],
    ['lat', null],
    ['lon', -181],
    ['lon', undefined],
    ['radiusM', 49],
    ['radiusM', 501],
  ])('%s = %j gets 400 naming the field', async (field, value) => {
    const error = (await requestNearby(app, { [field]: value })).json();
    expect(error).toEqual({ statusCode: 400, message: expect.stringMatching(`^${field}: `) });
  });

  test.each(['', '{"lat":', '[]', 'null'])('the body "%s" gets 400', async payload => {
    const headers = { 'content-type': 'application/json' };
    expect((await requestNearby(app, {}, { payload, headers })).statusCode).toBe(400);
  });

  test('a body over 1 kB gets 413', async () => {
    expect((await requestNearby(app, { padding: 'x'.repeat(1024) })).statusCode).toBe(413);
  });

  test('an XML body gets 415', async () => {
    const options = { payload: '<a/>', headers: { 'content-type': 'application/xml' } };
    expect((await requestNearby(app, {}, options)).statusCode).toBe(415);
  });
});

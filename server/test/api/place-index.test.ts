import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { buildTiles } from '../../src/place-index/build-tiles.js';
import { encodeParts, MAX_PART_BYTES } from '../../src/place-index/encode-parts.js';
import { CHUNK_SIZE } from '../../src/place-index/read-country-places.js';
import { createCity, createVenue, writeContent } from '../support/content-fixture.js';
import {
  createCafes,
  createNode,
  createSquareWay,
  importElements,
} from '../support/osm-fixture.js';
import { startApp } from '../support/test-app.js';
import { setUpDatabase } from '../support/test-database.js';

const KEHL = { lat: 48.5725, lon: 7.8156 };
const MONACO = { lat: 43.7384, lon: 7.4246 };

const database = setUpDatabase();
let app;

beforeEach(async () => {
  app = await startApp(database.url);
});

async function publishIndexes(elements) {
  if (elements) await importElements(database, elements);
  const files = { 'cities/paris.yaml': createCity({ flore: createVenue() }) };
  await database.publisher.publishPacks(writeContent('fr', files));
  return (await app.inject('/packs/index.json')).json()[0].placeIndexes;
}

function requestPart({ contentHash }, partNumber = 0, headers = {}) {
  return app.inject({ url: `/places/index/${contentHash}/${partNumber}.json`, headers });
}

async function listGroups(elements) {
  const [entry] = await publishIndexes(elements);
  return (await requestPart(entry)).json().flatMap(tile => tile.groups);
}

test('a server without imports publishes no index', async () => {
  expect(await publishIndexes()).toEqual([]);
});

test('the pack index states the size of each of its countries', async () => {
  const [entry] = await publishIndexes(createCafes(3));
  const sizeBytes = (await requestPart(entry, 0, { 'accept-encoding': 'gzip' })).rawPayload.length;
  expect(entry).toMatchObject({ countryCode: 'FR', partCount: 1, sizeBytes });
});

test('a part is compressed and cacheable', async () => {
  const [entry] = await publishIndexes(createCafes(3));
  const { headers, rawPayload } = await requestPart(entry, 0, { 'accept-encoding': 'gzip' });
  expect(headers['cache-control']).toContain('immutable');
  expect(gunzipSync(rawPayload)).toEqual((await requestPart(entry)).rawPayload);
});

test.each([
  [1, 404],
  ['first', 400],
  [2 ** 40, 400],
])('part %s gets %i', async (partNumber, expectedStatus) => {
  const [entry] = await publishIndexes(createCafes(3));
  expect((await requestPart(entry, partNumber)).statusCode).toBe(expectedStatus);
});

test('France has Monaco’s places, but not those across the Rhine', async () => {
  const groups = await listGroups([
    createNode(1, { amenity: 'pharmacy' }, MONACO),
    createNode(2, { amenity: 'bar' }, KEHL),
  ]);
  expect(groups.map(group => group.categories)).toEqual([['pharmacy']]);
});

test('only a linked place has an id, and none has a name', async () => {
  const groups = await listGroups([
    createNode(1, { amenity: 'cafe', name: 'Café de Flore' }),
    createNode(2, { shop: 'clothes', name: 'Boutique' }),
  ]);
  expect(groups).toEqual([
    { categories: ['cafe'], osmId: 'node/1', positions: [0, 0] },
    { categories: ['clothes'], isMinor: true, positions: [0, 0] },
  ]);
});

test('a site has its outline', async () => {
  const [site] = await listGroups([createSquareWay(1, { aeroway: 'aerodrome' }, 2000)]);
  expect(site.outline).toEqual([expect.objectContaining({ length: 10 })]);
});

test('publishing the same places again keeps the hash', async () => {
  const entries = await publishIndexes(createCafes(3));
  expect(await publishIndexes()).toEqual(entries);
});

test('publishing the same places again writes no part', async () => {
  const listRowVersions = () => database.dataSource.query('SELECT xmin FROM place_index_parts');
  await publishIndexes(createCafes(3));
  const rowVersions = await listRowVersions();
  await publishIndexes();
  expect(await listRowVersions()).toEqual(rowVersions);
});

test('a changed import replaces the index', async () => {
  const [oldEntry] = await publishIndexes(createCafes(3));
  const [newEntry] = await publishIndexes(createCafes(4));
  expect((await requestPart(oldEntry)).statusCode).toBe(404);
  expect((await requestPart(newEntry)).statusCode).toBe(200);
});

test('a country of several chunks has every place once', async () => {
  const placeCount = CHUNK_SIZE + 100;
  await database.dataSource.query(
    `INSERT INTO places (id, osm_id, aliases, category, lat, lon, location, sources)
     SELECT 'node/' || id, 'node/' || id, '{}', 'cafe', 47, 2 + id / 1e5, point(0, 0), '{import/test}'
     FROM generate_series(1, $1) AS id`,
    [placeCount],
  );
  const [entry] = await publishIndexes();
  let positionCount = 0;
  for (let partNumber = 0; partNumber < entry.partCount; partNumber++) {
    const groups = (await requestPart(entry, partNumber)).json().flatMap(tile => tile.groups);
    for (const { positions } of groups) positionCount += positions.length / 2;
  }
  expect(positionCount).toBe(placeCount);
});

test('the parts hold every position once, and stay under the size limit', () => {
  const unit = fc.noBias(fc.integer({ min: -500_000, max: 500_000 }));
  const points = fc.sample(fc.tuple(unit, unit), 30_000);
  const traits = { categories: ['cafe'] };
  const parts = encodeParts(
    buildTiles(points.map(([lat, lon]) => ({ lat: lat / 1e5, lon: lon / 1e5, traits }))),
  );

  const decodedPoints = [];
  for (const { south, west, groups } of parts.flatMap(part => JSON.parse(part))) {
    const [{ positions }] = groups;
    for (let index = 0, lat = south, lon = west; index < positions.length; index += 2) {
      decodedPoints.push([(lat += positions[index]), (lon += positions[index + 1])]);
    }
  }
  expect(decodedPoints.map(String).sort()).toEqual(points.map(String).sort());
  expect(Math.max(...parts.map(part => part.length))).toBeLessThanOrEqual(MAX_PART_BYTES);
});

import { appendFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { compilePack } from '../../src/content/compile-pack.js';
import {
  createCity,
  createPhrase,
  createScenario,
  createVenue,
  writeContent,
} from '../support/content-fixture.js';
import {
  createNode,
  createSquareWay,
  getPosition,
  importElements,
} from '../support/osm-fixture.js';
import { listNearbyPlaces, startApp } from '../support/test-app.js';
import { setUpDatabase } from '../support/test-database.js';

vi.mock('../../src/content/compile-pack.js', { spy: true });

const FLORE = createNode(7, { amenity: 'restaurant', name: 'CAFE DE FLORE' }, getPosition(120));

const database = setUpDatabase();

async function publishVenues(venues = { flore: createVenue() }, files = {}) {
  const directory = writeContent('fr', { 'cities/paris.yaml': createCity(venues), ...files });
  const [report] = await database.publisher.publishPacks(directory);
  return report;
}

async function getPublishedPack() {
  const app = await startApp(database.url);
  return (await app.inject({ url: '/packs/fr.json' })).json();
}

async function getPublishedVenues() {
  return (await getPublishedPack()).venues;
}

async function listPlacesAt(position) {
  return listNearbyPlaces(await startApp(database.url), position);
}

describe('versions', () => {
  test('an unchanged source is not compiled again', async () => {
    await publishVenues();
    vi.mocked(compilePack).mockClear();
    expect(await publishVenues()).toMatchObject({ version: 1, outcome: 'unchanged' });
    expect(compilePack).not.toHaveBeenCalled();
  });

  test('a source change that leaves the bytes equal keeps the version', async () => {
    await publishVenues();
    const report = await publishVenues(undefined, { 'accepted-words.txt': 'flore' });
    expect(report.version).toBe(1);
  });

  test('a new link increases the version once', async () => {
    await publishVenues();
    await importElements(database, [FLORE]);
    await publishVenues();
    expect((await publishVenues()).version).toBe(2);
  });

  test('a change to a catalog is compiled', async () => {
    const directory = writeContent('fr');
    await database.publisher.publishPacks(directory);
    vi.mocked(compilePack).mockClear();
    appendFileSync(join(directory, 'intents.yaml'), '\n# Changed\n');
    await database.publisher.publishPacks(directory);
    expect(compilePack).toHaveBeenCalledOnce();
  });

  test('a dot file is not a change', async () => {
    const directory = writeContent('fr');
    await database.publisher.publishPacks(directory);
    vi.mocked(compilePack).mockClear();
    writeFileSync(join(directory, '.DS_Store'), '');
    symlinkSync('editor@host.1234', join(directory, 'fr/.#language.yaml'));
    await database.publisher.publishPacks(directory);
    expect(compilePack).not.toHaveBeenCalled();
  });

  test('one invalid language prevents the whole publication', async () => {
    const directory = writeContent('it', { 'scenarios/taxi.yaml': null }, writeContent('fr'));
    await expect(database.publisher.publishPacks(directory)).rejects.toThrow('it/scenarios/taxi');
    expect(await database.dataSource.query('SELECT code FROM packs')).toEqual([]);
  });
});

describe('contentHash', () => {
  test('differs when a restored database repeats a version', async () => {
    await publishVenues();
    const { contentHash } = await getPublishedPack();
    await database.dataSource.query('DELETE FROM packs');
    await publishVenues({ flore: createVenue({ note: 'Correction.' }) });
    expect(await getPublishedPack()).toMatchObject({
      version: 1,
      contentHash: expect.not.stringContaining(contentHash),
    });
  });

  test('is equal for the same content under another version', async () => {
    await publishVenues();
    const { contentHash } = await getPublishedPack();
    await publishVenues({ flore: createVenue({ note: 'Mistake.' }) });
    await publishVenues();
    expect(await getPublishedPack()).toMatchObject({ version: 3, contentHash });
  });
});

describe('an unlinked venue', () => {
  test('is returned as a bundled place', async () => {
    await publishVenues();
    expect(await listPlacesAt()).toMatchObject([
      { osmId: 'venue/fr.paris.flore', name: 'Café de Flore', category: 'cafe' },
    ]);
  });

  test('of a scenario without tags is a restaurant', async () => {
    const files = { 'scenarios/fado_house.yaml': createScenario({ first: createPhrase('fr') }) };
    await publishVenues({ fado: createVenue({ scenario: 'fado_house' }) }, files);
    expect(await listPlacesAt()).toMatchObject([{ category: 'restaurant' }]);
  });

  test('disappears when the content withdraws it', async () => {
    await publishVenues();
    await publishVenues({}, { 'withdrawn.yaml': { 'fr.paris.flore': 'Closed.' } });
    expect(await listPlacesAt()).toEqual([]);
  });

  test('a large one extends to its matchRadiusM', async () => {
    await publishVenues({ cdg: createVenue({ scenario: 'airport', matchRadiusM: 2000 }) });
    const places = await listPlacesAt(getPosition(0, 1500));
    expect(places).toMatchObject([{ category: 'aerodrome', distanceM: 0 }]);
  });
});

describe('a linked venue', () => {
  test("takes the place's id and position", async () => {
    await importElements(database, [FLORE]);
    await publishVenues();
    const [venue] = await getPublishedVenues();
    expect(venue).toMatchObject({ osmId: 'node/7', lat: expect.closeTo(FLORE.lat, 6) });
  });

  test('is returned once', async () => {
    await publishVenues();
    await importElements(database, [FLORE]);
    await publishVenues();
    expect(await listPlacesAt()).toMatchObject([{ osmId: 'node/7' }]);
  });

  test('returns to its own position when its place has gone', async () => {
    await importElements(database, [FLORE]);
    await publishVenues();
    await importElements(database, [createNode(8, { amenity: 'taxi' })]);
    await publishVenues();
    expect(await getPublishedVenues()).toMatchObject([{ osmId: null, ...getPosition(0) }]);
  });

  test('keeps its position inside an airport', async () => {
    const position = getPosition(1500);
    await importElements(database, [createSquareWay(1, { aeroway: 'aerodrome' }, 2000)]);
    await publishVenues({ cdg: createVenue({ scenario: 'airport', position }) });
    expect(await getPublishedVenues()).toMatchObject([{ osmId: 'way/1', ...position }]);
  });

  test.each([0, 250])('keeps its extent when linked to a node, at %d m', async northM => {
    const name = 'Gare de Lyon';
    await importElements(database, [createNode(1, { railway: 'station', name })]);
    await publishVenues({
      lyon: createVenue({ name, scenario: 'train_station', matchRadiusM: 300 }),
    });
    expect(await listPlacesAt(getPosition(northM))).toMatchObject([
      { osmId: 'node/1', distanceM: 0 },
    ]);
  });
});

test('a namesake of another category is not linked', async () => {
  await importElements(database, [
    { ...FLORE, tags: { highway: 'bus_stop', name: 'Café de Flore' } },
  ]);
  expect((await publishVenues()).links[0].reason).toMatch('no place of its category');
});

test.each([
  ['place_of_worship', { amenity: 'place_of_worship' }, 'Saint-Roch', 'node/7'],
  ['outdoor_sight', { leisure: 'park' }, 'Saint-Roch', 'node/7'],
  ['market', { amenity: 'marketplace' }, 'Marché Saint-Roch', 'node/7'],
  ['boat_cable_car', { amenity: 'ferry_terminal' }, 'Saint-Roch', 'node/7'],
  ['shopping', { shop: 'supermarket' }, 'Saint-Roch', 'node/7'],
  ['attraction', { tourism: 'museum' }, 'Saint-Roch', 'node/7'],
  ['place_of_worship', { tourism: 'museum' }, 'Musée Saint-Roch', null],
  ['restaurant', { tourism: 'hotel', amenity: 'restaurant' }, 'Saint-Roch', 'node/7'],
  ['hotel', { amenity: 'restaurant' }, 'Saint-Roch', null],
])('Saint-Roch in %s, beside %j named "%s", links to %s', async (scenario, tags, name, osmId) => {
  await importElements(database, [createNode(7, { ...tags, name })]);
  const files = { [`scenarios/${scenario}.yaml`]: createScenario({ first: createPhrase('fr') }) };
  await publishVenues({ roch: createVenue({ name: 'Saint-Roch', scenario }) }, files);
  expect(await getPublishedVenues()).toMatchObject([{ osmId }]);
});

test('a place is linked to the nearer of two venues', async () => {
  await importElements(database, [FLORE]);
  await publishVenues({ far: createVenue(), near: createVenue({ position: getPosition(100) }) });
  expect(await getPublishedVenues()).toMatchObject([{ osmId: null }, { osmId: 'node/7' }]);
});

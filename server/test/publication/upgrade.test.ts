import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { withDatabase } from '../../src/database/connect-database.js';
import { createDatabase } from '../../src/database/manage-database.js';
import { packSchema } from '../../src/domain/pack.schema.js';
import { formatPolygon } from '../../src/places/geometry/mercator.js';
import { createCity, createPhrase, createVenue, writeContent } from '../support/content-fixture.js';
import { createSquareWay, getPosition } from '../support/osm-fixture.js';
import { runScript } from '../support/run-script.js';
import { listNearbyPlaces, startApp } from '../support/test-app.js';
import { reserveDatabaseUrl } from '../support/test-database.js';

const VENUES = {
  corner: createVenue({ name: 'Corner', phrases: { first: createPhrase('fr') } }),
  flore: createVenue({ position: getPosition(30) }),
};

/** Runs db:prepare on a database of release 1.0.0. */
async function upgradeDatabase(venues, statement = '') {
  const url = reserveDatabaseUrl();
  await createDatabase(url);
  await withDatabase(url, dataSource =>
    dataSource.query(readFileSync('test/fixtures/release-1.sql', 'utf8') + statement),
  );
  const { output } = await runScript('src/cli/prepare-database.ts', {
    DATABASE_URL: url,
    CONTENT_DIRECTORY: writeContent('fr', { 'cities/paris.yaml': createCity(venues) }),
  });
  return { output, app: await startApp(url) };
}

test('a pack of schema 1 is published again in the current schema, with its links', async () => {
  const { app } = await upgradeDatabase(VENUES);
  expect(packSchema.parse((await app.inject({ url: '/packs/fr.json' })).json())).toMatchObject({
    version: 3,
    venues: [{ osmId: 'node/1' }, { osmId: null }],
  });
});

test('the imported and the bundled places stay', async () => {
  const { app } = await upgradeDatabase(VENUES);
  const osmIds = (await listNearbyPlaces(app)).map(({ osmId }) => osmId);
  expect(osmIds).toEqual(['node/1', 'venue/fr.paris.flore', 'way/1']);
});

test('an imported site gets the outline of its extent', async () => {
  const { geometry } = createSquareWay(1, {}, 200);
  const statement = `UPDATE public.places SET extent = '${formatPolygon(geometry)}' WHERE id = 'way/1'`;
  const { app } = await upgradeDatabase(VENUES, statement);
  const { outline } = (await listNearbyPlaces(app)).find(({ osmId }) => osmId === 'way/1');
  expect(outline).toEqual([
    geometry.map(({ lat, lon }) => [expect.closeTo(lat, 4), expect.closeTo(lon, 4)]),
  ]);
});

test('the ids of a pack of schema 1 cannot vanish', async () => {
  const { output } = await upgradeDatabase({ flore: VENUES.flore });
  expect(output).toContain('venue fr.paris.corner');
});

import { expect, test } from 'vitest';
import { replacePlaces } from '../../src/places/replace-places.js';
import { createCafes, createNode, importElements, importFiles } from '../support/osm-fixture.js';
import { listNearbyPlaces, startApp } from '../support/test-app.js';
import { setUpDatabase } from '../support/test-database.js';

const database = setUpDatabase();

async function listColumn(column) {
  const rows = await database.dataSource.query(`SELECT ${column} FROM places ORDER BY id`);
  return rows.map(row => row[column]);
}

test('updates a changed place', async () => {
  await importElements(database, [createNode(1, { amenity: 'cafe' })]);
  await importElements(database, [createNode(1, { amenity: 'cafe', name: 'New' })]);
  expect(await listColumn('name')).toEqual(['New']);
});

test('does not rewrite an unchanged place', async () => {
  await importElements(database, createCafes(2));
  const rowVersions = await listColumn('xmin');
  await importElements(database, createCafes(2));
  expect(await listColumn('xmin')).toEqual(rowVersions);
});

test('removes a place that has gone', async () => {
  await importElements(database, createCafes(2));
  await importElements(database, createCafes(1));
  expect(await listColumn('id')).toEqual(['node/1']);
});

test('keeps a shared place until its last source drops it', async () => {
  await importElements(database, createCafes(2), { source: 'north' });
  await importElements(database, createCafes(2), { source: 'south' });
  await importElements(database, createCafes(1), { source: 'north' });
  expect(await listColumn('id')).toEqual(['node/1', 'node/2']);
  await importElements(database, createCafes(1), { source: 'south' });
  expect(await listColumn('id')).toEqual(['node/1']);
});

test('imports more places than one batch holds', async () => {
  const [{ countsByCategory }] = await importElements(database, createCafes(4001));
  expect(countsByCategory).toEqual([{ category: 'cafe', count: 4001 }]);
});

test('refuses to remove most of a source', async () => {
  await importElements(database, createCafes(30));
  await expect(importElements(database, createCafes(1))).rejects.toThrow('29 of the 30 places');
  expect(await listColumn('id')).toHaveLength(30);
});

test('force removes most of a source', async () => {
  await importElements(database, createCafes(30));
  await importElements(database, createCafes(1), { force: true });
  expect(await listColumn('id')).toEqual(['node/1']);
});

test('refuses two files with one source name', async () => {
  const paths = ['a/export.geojson', 'b/export.geojson'];
  await expect(importFiles(database, paths, {})).rejects.toThrow('the source "export"');
});

test('the server answers with the old places until an import commits', async () => {
  await importElements(database, createCafes(2));
  const app = await startApp(database.url);
  await database.dataSource.transaction(async manager => {
    await replacePlaces(manager, 'import/city', []);
    expect(await listNearbyPlaces(app)).toHaveLength(2);
  });
  expect(await listNearbyPlaces(app)).toEqual([]);
});

import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { getSourceName } from '../../src/places/import/place-sources.js';
import {
  createCafes,
  importElements,
  importFiles,
  writeTemporaryFile,
} from '../support/osm-fixture.js';
import { setUpDatabase } from '../support/test-database.js';

const database = setUpDatabase();

const writeCafes = (name, count) => writeTemporaryFile(name, { elements: createCafes(count) });

test.each(['france-latest.osm.pbf', 'downloads/france-270110.osm.pbf', 'france.geojson'])(
  '%s is the source france',
  path => {
    expect(getSourceName(path)).toBe('france');
  },
);

describe('a newer file under another name', () => {
  test.each(['town-latest (1).json', 'Town-latest.json', 'town-2027-01-10.json'])(
    '%s is refused, naming the stored source',
    async name => {
      await importFiles(database, [writeCafes('town-latest.json', 3)]);
      await expect(importFiles(database, [writeCafes(name, 2)])).rejects.toThrow('--source "town"');
    },
  );

  test('is refused in one command with the older file', async () => {
    const paths = [writeCafes('town.json', 3), writeCafes('town (1).json', 2)];
    await expect(importFiles(database, paths)).rejects.toThrow('--source "town"');
  });

  test('replaces the source that the option names', async () => {
    await importFiles(database, [writeCafes('town.json', 3)]);
    await importFiles(database, [writeCafes('town (1).json', 2)], { source: 'town' });
    expect(await database.importer.listSources()).toMatchObject([{ name: 'town', placeCount: 2 }]);
  });
});

test('one command imports a small area and a large one that contains it', async () => {
  await importFiles(database, [writeCafes('island.json', 2), writeCafes('country.json', 9)]);
  expect(await database.importer.listSources()).toMatchObject([
    { name: 'country', placeCount: 9 },
    { name: 'island', placeCount: 2 },
  ]);
});

test('removing a source keeps the places that another one has', async () => {
  await importElements(database, createCafes(3), { source: 'north' });
  await importElements(database, createCafes(1), { source: 'south' });
  await database.importer.removeSource('north');
  expect(await database.dataSource.query('SELECT id FROM places')).toEqual([{ id: 'node/1' }]);
});

test('removing an unknown source is an error', async () => {
  await expect(database.importer.removeSource('north')).rejects.toThrow('no source "north"');
});

describe('a PBF file that is cut between two blocks', () => {
  /** Keeps the bytes before the data block at `blockIndex`: 1 has the ways, and 2 the relations. */
  function writeTruncatedFile(name, blockIndex) {
    const bytes = readFileSync(`test/fixtures/${name}`);
    const { index } = [...bytes.toString('latin1').matchAll(/.{6}OSMData/gs)][blockIndex];
    return writeTemporaryFile(name, bytes.subarray(0, index));
  }

  test('after its nodes is refused on a first import', async () => {
    const path = writeTruncatedFile('town.osm.pbf', 1);
    await expect(importFiles(database, [path])).rejects.toThrow('truncated after its nodes');
  });

  test.each([
    ['town.osm.pbf', 2],
    ['town-locations.osm.pbf', 1],
  ])('%s before block %d does not remove the stored areas', async (name, blockIndex) => {
    await importFiles(database, [`test/fixtures/${name}`]);
    const path = writeTruncatedFile(name, blockIndex);
    await expect(importFiles(database, [path])).rejects.toThrow('lacks every relation');
  });
});

import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { CITY_CENTRE } from '../support/content-fixture.js';
import {
  createCafes,
  createNode,
  createSquareWay,
  importElements,
  importFiles,
  writeTemporaryFile,
} from '../support/osm-fixture.js';
import { setUpDatabase } from '../support/test-database.js';

const PBF_PATH = 'test/fixtures/town.osm.pbf';
const MUSEUM = { tourism: 'museum' };
const { geometry: RING } = createSquareWay(1, MUSEUM, 200);
const COORDINATES = RING.map(({ lat, lon }) => [lon, lat]);

const database = setUpDatabase();

function listPlaces() {
  return database.dataSource.query(
    'SELECT id, category, lat, lon, extent IS NOT NULL AS "hasExtent" FROM places ORDER BY id',
  );
}

function createGeoJson(geometry, properties = { '@id': 'way/1', ...MUSEUM }) {
  return { type: 'FeatureCollection', features: [{ type: 'Feature', properties, geometry }] };
}

describe('the town', () => {
  test.each(['town.osm.pbf', 'town-raw.osm.pbf', 'town-locations.osm.pbf', 'town.geojson'])(
    'has its nodes, ways and relations in %s',
    async name => {
      await importFiles(database, [`test/fixtures/${name}`]);
      expect(await listPlaces()).toEqual([
        { id: 'node/1', category: 'cafe', ...CITY_CENTRE, hasExtent: false },
        { id: 'relation/1', category: 'aerodrome', lat: 49.02, lon: 2.53, hasExtent: true },
        { id: 'way/1', category: 'chemist', lat: 48.8571, lon: 2.3531, hasExtent: false },
      ]);
    },
  );

  test('has a way whose nodes are outside the extract', async () => {
    expect(await importFiles(database, [PBF_PATH])).toMatchObject([{ unlocatedCount: 1 }]);
  });
});

describe('Overpass JSON', () => {
  const way = { type: 'way', id: 1, tags: MUSEUM };
  const members = [RING.slice(0, 3), RING.slice(2).reverse()].map((geometry, ref) => ({
    type: 'way',
    ref,
    role: 'outer',
    geometry,
  }));
  const skeletonNodes = RING.map((position, id) => createNode(id, undefined, position));
  const bounds = {
    minlat: RING[2].lat,
    minlon: RING[2].lon,
    maxlat: RING[0].lat,
    maxlon: RING[0].lon,
  };

  test.each([
    ['out geom', [{ ...way, geometry: RING }], true],
    ['out geom of a relation', [{ type: 'relation', id: 1, tags: MUSEUM, members }], true],
    ['out skel', [{ ...way, nodes: [0, 1, 2, 3, 0] }, ...skeletonNodes], true],
    ['out center', [{ ...way, center: CITY_CENTRE, nodes: [0, 1, 2, 3, 0] }], false],
    ['out bb', [{ ...way, bounds }], false],
  ])('reads the geometry from %s', async (_mode, elements, hasExtent) => {
    await importElements(database, elements);
    expect(await listPlaces()).toMatchObject([{ ...CITY_CENTRE, hasExtent }]);
  });

  test('stores a repeated element once', async () => {
    await importElements(database, [...createCafes(1), ...createCafes(1)]);
    expect(await listPlaces()).toHaveLength(1);
  });

  test('accepts a byte-order mark', async () => {
    const json = `\ufeff${JSON.stringify({ elements: createCafes(1) })}`;
    await importFiles(database, [writeTemporaryFile('city.json', json)]);
    expect(await listPlaces()).toHaveLength(1);
  });
});

test.each([
  ['Point', [CITY_CENTRE.lon, CITY_CENTRE.lat, 35], false],
  ['LineString', COORDINATES.slice(0, 3), false],
  ['Polygon', [COORDINATES], true],
  ['MultiPolygon', [[COORDINATES]], true],
])('reads a GeoJSON %s', async (type, coordinates, hasExtent) => {
  const path = writeTemporaryFile('export.geojson', createGeoJson({ type, coordinates }));
  await importFiles(database, [path]);
  expect(await listPlaces()).toEqual([
    { id: 'way/1', category: 'museum', ...CITY_CENTRE, hasExtent },
  ]);
});

test.each([
  ['osmium export --attributes', { '@type': 'relation', '@id': 7 }],
  ['QuickOSM', { full_id: 'r7', osm_id: '7', osm_type: 'relation' }],
  ['QuickOSM without full_id', { osm_id: '7', osm_type: 'relation' }],
])('reads the id that %s writes', async (_tool, properties) => {
  const document = createGeoJson(
    { type: 'Point', coordinates: [2, 48] },
    { ...properties, ...MUSEUM },
  );
  await importFiles(database, [writeTemporaryFile('export.geojson', document)]);
  expect(await listPlaces()).toMatchObject([{ id: 'relation/7' }]);
});

test.each([
  ['a truncated PBF', readFileSync(PBF_PATH).subarray(0, -10), 'truncated or corrupt'],
  ['a corrupt PBF', readFileSync(PBF_PATH).fill(0, 120, 160), 'truncated or corrupt'],
  ['an LZ4 PBF', readFileSync('test/fixtures/town-lz4.osm.pbf'), 'LZ4 .*osmium cat'],
  ['gzip', gzipSync(readFileSync(PBF_PATH)), 'gunzip'],
  ['bzip2', 'BZh91AY&SY', 'bunzip2'],
  ['a GeoJSON sequence', '\x1e{"type":"Feature"}\n', '-f geojson'],
  ['truncated JSON', '{"elements": [{"type"', 'truncated or invalid'],
  ['an empty file', '', 'the file is empty'],
  ['OSM XML', '<?xml version="1.0"?>\n<osm version="0.6"/>', 'osmium cat'],
  ['an HTML error page', '<html>Too many requests</html>', 'unsupported format'],
  ['unrelated JSON', { name: 'earshot' }, 'unsupported format'],
  ['no places', { elements: [] }, 'no element'],
  [
    'an Overpass timeout',
    { remark: 'runtime error: timed out', elements: createCafes(1) },
    'incomplete',
  ],
  [
    'projected coordinates',
    createGeoJson({ type: 'Point', coordinates: [3e5, 6e6] }),
    'features.0.*EPSG:4326',
  ],
  [
    'GeoJSON without ids',
    createGeoJson({ type: 'Point', coordinates: [2, 48] }, MUSEUM),
    'no id.*--add-unique-id',
  ],
])('%s changes nothing, and the error names the file and cause', async (_name, content, cause) => {
  const path = writeTemporaryFile('input', content);
  await expect(importFiles(database, [PBF_PATH, path])).rejects.toThrow(
    new RegExp(`${path}: .*${cause}`),
  );
  expect(await listPlaces()).toEqual([]);
});

import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readFeatures } from '../../src/places/import/read-features.js';
import { createSquareWay, writeTemporaryFile } from '../support/osm-fixture.js';

async function listFeatures(path) {
  const features = [];
  for await (const feature of readFeatures(
    path,
    () => true,
    () => {},
  ))
    features.push(feature);
  return features;
}

test.each(['town.osm.pbf', 'town-locations.osm.pbf', 'town.geojson'])(
  'a multipolygon in %s has its hole',
  async name => {
    const features = await listFeatures(`test/fixtures/${name}`);
    const { innerLines } = features.find(({ osmId }) => osmId === 'relation/1');
    expect(innerLines).toEqual([expect.arrayContaining([{ lat: 49.02, lon: 2.52 }])]);
  },
);

test('a multipolygon from Overpass "out geom" has its hole', async () => {
  const [outline, hole] = [200, 50].map(halfSideM => createSquareWay(1, {}, halfSideM).geometry);
  const members = [
    { type: 'way', ref: 1, role: 'outer', geometry: outline },
    { type: 'way', ref: 2, role: 'inner', geometry: hole },
  ];
  const elements = [{ type: 'relation', id: 1, tags: { tourism: 'museum' }, members }];
  expect(await listFeatures(writeTemporaryFile('city.json', { elements }))).toMatchObject([
    { lines: [outline], innerLines: [hole] },
  ]);
});

test('a PBF file with any byte changed is read or refused, and never hangs', async () => {
  const bytes = readFileSync('test/fixtures/town-raw.osm.pbf');
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (offset, value) => {
      const path = writeTemporaryFile(
        'town.pbf',
        Buffer.from(bytes).fill(value, offset, offset + 1),
      );
      const outcome = await listFeatures(path).then(
        () => 'read',
        error => error.message,
      );
      expect(outcome).toMatch(/^read$|truncated|not supported|unsupported format/);
    }),
    { numRuns: 300 },
  );
});

import { expect, test } from 'vitest';
import { getDistanceM } from '../../src/domain/distance.js';
import { createPlaceRecord } from '../../src/places/import/create-place-record.js';
import { createSquareWay } from '../support/osm-fixture.js';

test.each([
  ['marketplace', 100, undefined],
  ['marketplace', 200, 100],
  ['marketplace', 220, 220],
  ['station', 100, undefined],
  ['station', 200, 200],
])('a %s with sides of %d m has an extent with sides of %s m', (category, sideM, expectedSideM) => {
  const { geometry } = createSquareWay(1, {}, sideM / 2);
  const { extent } = createPlaceRecord({ osmId: 'way/1', tags: {}, lines: [geometry] }, category);
  expect(extent && Math.round(getDistanceM(extent[0], extent[1]))).toBe(expectedSideM);
});

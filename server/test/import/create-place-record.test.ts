import { expect, test } from 'vitest';
import { createCircle } from '../../src/places/geometry/rings.js';
import { createPlaceRecord } from '../../src/places/import/create-place-record.js';
import { CITY_CENTRE } from '../support/content-fixture.js';
import { createSquareWay } from '../support/osm-fixture.js';

const createSquare = sideM => createSquareWay(1, {}, sideM / 2).geometry;

function getOutline(line, innerLines = []) {
  const feature = { osmId: 'way/1', tags: {}, lines: [line], innerLines };
  return createPlaceRecord(feature, { category: 'marketplace' }).outline;
}

test('an area with sides of 100 m is a point', () => {
  expect(getOutline(createSquare(100))).toBeUndefined();
});

test('an area with sides of 200 m keeps its outline', () => {
  expect(getOutline(createSquare(200))).toHaveLength(1);
});

test('an outline keeps a wide hole and drops a light well', () => {
  expect(getOutline(createSquare(400), [createSquare(100), createSquare(10)])).toHaveLength(2);
});

test('an outline drops the vertices that lie within metres of a straight edge', () => {
  const circle = createCircle(CITY_CENTRE, 100);
  const [ring] = getOutline([...circle, circle[0]]);
  expect(ring.length).toBeLessThan(circle.length / 2);
});

import { expect, test } from 'vitest';
import { createPlaceRecord } from '../../src/places/import/create-place-record.js';
import { CITY_CENTRE } from '../support/content-fixture.js';
import { classifyTags } from '../support/osm-fixture.js';

test.each([
  [{ amenity: 'restaurant', cuisine: 'japanese; ramen' }, 'ramen'],
  [{ amenity: 'restaurant', cuisine: 'french' }, 'restaurant'],
  [{ amenity: 'bar', cuisine: 'tapas' }, 'tapas'],
  [{ amenity: 'cafe', cuisine: 'pizza' }, 'cafe'],
  [{ amenity: 'restaurant', tourism: 'hotel', cuisine: 'pizza' }, 'hotel'],
  [{ amenity: 'Cafe' }, 'cafe'],
  [{ railway: 'station' }, 'station'],
  [{ railway: 'station', station: 'subway' }, 'subway'],
  [{ railway: 'station', subway: 'yes' }, 'subway'],
  [{ railway: 'station', subway: 'yes', train: 'yes' }, 'station'],
  [{ amenity: 'place_of_worship', religion: 'shinto' }, 'shinto'],
  [{ amenity: 'cafe', 'disused:amenity': 'bank' }, 'cafe'],
])('%j has the category %s', (tags, expectedCategory) => {
  expect(classifyTags(tags)).toBe(expectedCategory);
});

test.each([
  { amenity: 'bench' },
  { landuse: 'cemetery', religion: 'buddhist' },
  { amenity: 'vending_machine', cuisine: 'pizza' },
  { 'disused:amenity': 'cafe' },
  { amenity: 'cafe', disused: 'yes' },
  { amenity: 'cafe', opening_hours: 'closed' },
  { railway: 'station', station: 'subway', 'disused:railway': 'station' },
  { railway: 'station', station: 'disused' },
])('%j is skipped', tags => {
  expect(classifyTags(tags)).toBeUndefined();
});

test.each([
  [{ name: 'Café Müller', 'name:en': 'Cafe Miller' }, 'Café Müller'],
  [{ name: '一蘭', 'name:en': 'Ichiran' }, 'Ichiran'],
  [{ name: '一蘭', 'name:ja-Latn': 'Ichiran' }, 'Ichiran'],
  [{ name: '一蘭' }, '一蘭'],
  [{ name: ' ' }, null],
  [{ name: 'Two\nlines\0' }, 'Two lines'],
])('%j has the name %s', (tags, expectedName) => {
  const feature = { osmId: 'node/1', tags, lines: [[CITY_CENTRE]] };
  expect(createPlaceRecord(feature, 'cafe').name).toBe(expectedName);
});

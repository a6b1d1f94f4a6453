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
  [{ healthcare: 'pharmacy' }, 'pharmacy'],
  [{ healthcare: 'doctor' }, 'doctors'],
  [{ public_transport: 'platform', bus: 'yes' }, 'bus_stop'],
  [{ public_transport: 'platform', highway: 'platform', bus: 'yes' }, 'bus_stop'],
  [{ public_transport: 'stop_position', tram: 'yes' }, 'tram_stop'],
  [{ public_transport: 'platform', railway: 'platform', tram: 'yes' }, 'tram_stop'],
  [{ public_transport: 'platform', railway: 'platform', train: 'yes' }, 'platform'],
  [{ public_transport: 'station', train: 'yes' }, 'station'],
  [{ public_transport: 'station', subway: 'yes' }, 'subway'],
  [{ public_transport: 'station', bus: 'yes' }, 'bus_station'],
  [{ public_transport: 'station', ferry: 'yes' }, 'ferry_terminal'],
  [{ aerialway: 'station' }, 'aerialway'],
  [{ tourism: 'information', information: 'office' }, 'office'],
  [
    { aeroway: 'aerodrome', 'aerodrome:type': 'military/public', military: 'airfield' },
    'aerodrome',
  ],
  [{ aeroway: 'aerodrome', iata: 'ORY', access: 'private' }, 'aerodrome'],
])('%j has the category %s', (tags, expectedCategory) => {
  expect(classifyTags(tags).category).toBe(expectedCategory);
});

test.each([
  [{ tourism: 'hotel', amenity: 'restaurant' }, ['hotel', 'restaurant']],
  [{ amenity: 'cafe;bar' }, ['cafe', 'bar']],
  [{ amenity: 'bar;restaurant', cuisine: 'pizza' }, ['pizza', 'bar']],
  [{ tourism: 'apartment', amenity: 'cafe' }, ['cafe', 'apartment']],
  [{ amenity: 'restaurant', cuisine: 'ramen' }, ['ramen']],
  [{ amenity: 'pharmacy', healthcare: 'pharmacy' }, ['pharmacy']],
  [{ amenity: 'place_of_worship', tourism: 'attraction', name: 'Duomo' }, ['place_of_worship']],
])('%j has the uses %j', (tags, expectedCategories) => {
  const { category, otherCategories } = classifyTags(tags);
  expect([category, ...otherCategories]).toEqual(expectedCategories);
});

test.each([
  [{ highway: 'bus_stop' }, true],
  [{ shop: 'clothes' }, true],
  [{ leisure: 'park' }, true],
  [{ shop: 'gift', amenity: 'cafe' }, false],
  [{ amenity: 'bus_station' }, false],
])('%j is minor: %s', (tags, isMinor) => {
  expect(classifyTags(tags).isMinor).toBe(isMinor);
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
  { railway: 'station', station: 'miniature' },
  { railway: 'station', 'railway:traffic_mode': 'freight' },
  { railway: 'station', passenger: 'no' },
  { railway: 'platform', public_transport: 'platform', subway: 'yes' },
  { aeroway: 'aerodrome', military: 'airfield', iata: 'RMS' },
  { aeroway: 'aerodrome', 'aerodrome:type': 'private' },
  { amenity: 'restaurant', access: 'private' },
  { leisure: 'garden' },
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
  const feature = { osmId: 'node/1', tags, lines: [[CITY_CENTRE]], innerLines: [] };
  expect(createPlaceRecord(feature, { category: 'cafe' }).name).toBe(expectedName);
});

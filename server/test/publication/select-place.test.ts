import { expect, test } from 'vitest';
import { selectPlace } from '../../src/publication/linking/select-place.js';
import { getPosition } from '../support/osm-fixture.js';

function createCandidate(name, northM, overrides = {}) {
  const place = { osmId: `node/${northM}`, name, aliases: [], category: 'cafe' };
  return { ...place, ...getPosition(northM), distanceM: Math.abs(northM), ...overrides };
}

test.each([
  ['Café de Flore', 'CAFE DE FLORE', 450],
  ['Les Deux Magots', 'Deux Magots', 450],
  ['Hofbräuhaus', 'Hofbraeuhaus', 450],
  ['Çiya Sofrası', 'CİYA SOFRASI', 450],
  ['Sensō-ji', 'Sensouji', 450],
  ['Platanos', 'Πλάτανος', 450],
  ['Botín', 'Restaurante Botín', 150],
  ['Granja M. Viader', 'Granja Viader', 150],
  ['Botín', 'Sobrino de Botín', 40],
])('links "%s" to "%s" at %d m', (name, placeName, distanceM) => {
  expect(selectPlace({ name }, [createCandidate(placeName, distanceM)]).place).toBeDefined();
});

test.each([
  ['Café de Flore', 'Les Deux Magots', 5],
  ['Café de Flore', 'Café', 5],
  ['Café de Flore', null, 5],
  ['Café de Flore', 'Le Flore', 400],
  ['Café Central', 'Bar Central', 150],
  ['Botín', 'Sobrino de Botín', 300],
  ['Boulangerie Pâtisserie', 'Boulangerie / Patisserie', 300],
  ['Bar Sol', 'Puerta del Sol', 20],
])('does not link "%s" to "%s" at %d m', (name, placeName, distanceM) => {
  expect(selectPlace({ name }, [createCandidate(placeName, distanceM)]).place).toBeUndefined();
});

test('compares localName with the aliases', () => {
  const candidate = createCandidate('Ramen shop', 100, { aliases: ['一蘭'] });
  expect(selectPlace({ name: 'Ichiran', localName: '一蘭' }, [candidate]).place).toBe(candidate);
});

test('prefers an identical name to a nearer partial one', () => {
  const candidates = [createCandidate('Petit Flore', 10), createCandidate('Café de Flore', 90)];
  expect(selectPlace({ name: 'Café de Flore' }, candidates).place).toBe(candidates[1]);
});

test('selects the branch that is much nearer', () => {
  const candidates = [createCandidate('Paul', 20), createCandidate('Paul', -300)];
  expect(selectPlace({ name: 'Paul' }, candidates).place).toBe(candidates[0]);
});

test('leaves a venue between two branches unlinked', () => {
  const candidates = [createCandidate('Paul', 200), createCandidate('Paul', -300)];
  expect(selectPlace({ name: 'Paul' }, candidates).reason).toMatch('ambiguous');
});

test('prefers a metro station to a nearer bus stop of the same name', () => {
  const candidates = [
    createCandidate('Abbesses', 20, { category: 'bus_stop' }),
    createCandidate('Abbesses', 50, { category: 'subway' }),
  ];
  expect(selectPlace({ name: 'Abbesses', matchRadiusM: 75 }, candidates).place).toBe(candidates[1]);
});

test('links a station to the nearest of its nodes within matchRadiusM', () => {
  const candidates = [100, -120].map(northM =>
    createCandidate('Paris Gare du Nord', northM, { category: 'station' }),
  );
  const venue = { name: 'Gare du Nord', matchRadiusM: 250 };
  expect(selectPlace(venue, candidates).place).toBe(candidates[0]);
});

import { canShowOnWidget, explainFavouritesSource } from '../favouritePrivacy';

const entries = [
  { group: 'intolerance', key: 'milk', label: 'Milk' },
  { group: 'condition', key: 'epilepsy', label: 'Epilepsy' },
  { group: 'access', key: 'wheelchair', label: 'Wheelchair' },
];
const PEOPLE = [{ id: '1', relation: 'son', name: '', entries }];
const slots = [{ name: 'item', listId: 'fr.item', defaultValue: 'asthma' }];
const TYPED = {
  phrase: { english: 'Go here.', slots },
  slotValues: { item: { text: 'Rue Cler' } },
};

test('a favourite with typed text is left out', () => {
  expect(canShowOnWidget(TYPED, [])).toBe(false);
});

test.each([
  [{ english: 'He has asthma.', slots }, { item: 'epilepsy' }, false],
  [{ english: 'He has asthma.', slots }, {}, true],
  [{ english: 'No lactose.', dietaryRestriction: 'lactose' }, {}, false],
  [{ english: 'Is there wheelchair access?' }, {}, false],
  [{ english: 'A coffee with milk.' }, {}, true],
])('%j with %j can be shown beside the cards: %s', (phrase, slotValues, expectedResult) => {
  expect(canShowOnWidget({ phrase, slotValues }, PEOPLE)).toBe(expectedResult);
});

test('a favourite that is left out is explained', () => {
  expect(explainFavouritesSource([TYPED], 'fr', [])).toMatch(/stay off the lock screen/);
});

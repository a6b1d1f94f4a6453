import { describeClash, listClashes } from '../clashes';

const dish = {
  topic: 'menu',
  english: 'fruit tart',
  description: 'Pastry with strawberries and kiwi, made without honey.',
  usualIngredients: ['gluten', 'pork'],
};

function listWarnings(entry, word = dish) {
  const sam = { id: 'sam', relation: 'son', name: 'Sam', entries: [entry] };
  return listClashes(word, [sam]).map(describeClash);
}

test.each([
  ['allergy', 'wheat', 'Wheat', 'gluten'],
  ['diet', 'vegetarian', 'Vegetarian', 'pork'],
  ['allergy', 'strawberry', 'Strawberries', 'strawberries'],
  ['allergy', 'kiwi', 'Kiwi fruit', 'kiwi fruit'],
  ['intolerance', null, 'Strawberry', 'strawberry'],
])('the %s entry %s (%s) clashes', (group, key, label, ingredient) => {
  expect(listWarnings({ group, key, label })).toEqual([`Sam avoids ${ingredient}.`]);
});

test.each([
  ['allergy', 'peanuts', 'Peanuts'],
  ['allergy', 'honey', 'Honey'],
  ['allergy', null, '???'],
  ['medicineAllergy', 'gluten', 'Gluten'],
])('the %s entry %s (%s) does not clash', (group, key, label) => {
  expect(listWarnings({ group, key, label })).toEqual([]);
});

test('a sign clashes with nothing', () => {
  const entry = { group: 'allergy', key: 'kiwi', label: 'Kiwi fruit' };
  expect(listWarnings(entry, { ...dish, topic: 'sign' })).toEqual([]);
});

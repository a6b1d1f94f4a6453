import { addOwnNames } from '../ownNames';

const JONES = { text: 'Jones' };

test.each([
  ['My name is Smith.', 'fr.surname', {}, { name: JONES }],
  ['My name is Smith.', 'fr.surname', { name: 'smith' }, { name: 'smith' }],
  ['Her name is Alex and she’s six.', 'fr.first_name', {}, {}],
  ['We’re at this address.', 'fr.address', {}, {}],
  ['To the Apollon, please.', 'el.hotel_name', {}, {}],
])('"%s" with the list %s and the values %j gets %j', (english, listId, values, expectedValues) => {
  const line = { english, slots: [{ name: 'name', listId, defaultValue: 'sample' }] };
  expect(addOwnNames(line, values, { [listId]: [JONES] })).toEqual(expectedValues);
});

import { isPlaceQuery } from '../isPlaceQuery';

test.each([
  ['the start of a word in a name', 'louv', ['Musée du Louvre'], true],
  ['the middle of a word', 'bill', ['Gino e Toto Sorbillo'], false],
  ['a word that many names share', 'gare', ['Gare A', 'Gare B', 'Gare C', 'Gare D'], false],
])('%s (%s)', (_, query, names, expected) => {
  expect(
    isPlaceQuery(
      query,
      names.map(name => ({ name })),
    ),
  ).toBe(expected);
});

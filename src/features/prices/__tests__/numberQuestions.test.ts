import fc from 'fast-check';
import { getCurrency } from '../../../domain/currencies';
import { appendKey } from '../../pads/padEntry';
import { createNumberQuestions, isCorrectEntry } from '../numberQuestions';

const CONTENT = {
  currency: getCurrency('FR'),
  platformLabel: 'Voie {number}',
  clockItems: [{ value: '20:00', target: 'vingt heures', audioText: 'vingt heures' }],
};

test.each([
  ['time', '20:00', '8:00', true],
  ['time', '20:00', '2000', true],
  ['time', '20:00', '8', true],
  ['time', '08:00', '20:00', false],
  ['time', '20:15', '20:00', false],
  ['time', '12:15', '0:15', false],
  ['price', '4.50', '4.5', true],
  ['price', '4.50', '450', false],
  ['platform', '7', '7A', false],
])('for the %s %s, the entry %s is correct: %s', (kind, correctEntry, entry, isExpected) => {
  expect(isCorrectEntry({ kind, correctEntry }, entry)).toBe(isExpected);
});

test.each([
  ['FR', '25,50 €'],
  ['CZ', '233 Kč'],
  ['JP', '2330円'],
])('a price in %s is written as %s', (countryCode, expectedText) => {
  const [question] = createNumberQuestions(
    { ...CONTENT, currency: getCurrency(countryCode) },
    () => 0.5,
  );
  expect(question.audioText).toBe(expectedText);
});

test('a pack without labels or lists gives only prices', () => {
  const questions = createNumberQuestions(
    { ...CONTENT, platformLabel: undefined, clockItems: [] },
    () => 0.5,
  );
  expect(questions.map(({ kind }) => kind)).toEqual(['price']);
});

test('every correct entry can be typed on its pad', () => {
  const fractions = fc.infiniteStream(
    fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }),
  );
  fc.assert(
    fc.property(fc.constantFrom('FR', 'CH', 'CZ', 'TR', 'JP'), fractions, (countryCode, values) => {
      const content = { ...CONTENT, currency: getCurrency(countryCode) };
      for (const question of createNumberQuestions(content, () => values.next().value)) {
        const entry = [...question.correctEntry].reduce(
          (typed, key) => appendKey(question.kind, typed, key),
          '',
        );
        expect(isCorrectEntry(question, entry)).toBe(true);
      }
    }),
    { seed: 20270111 },
  );
});

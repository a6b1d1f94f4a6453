import fc from 'fast-check';
import { listCurrencies } from '../../../domain/currencies';
import { describeDose } from '../dose';
import { appendKey, describeEntry, getSeparator } from '../padEntry';

const getCurrency = countryCode => listCurrencies([countryCode])[0];
const typeKeys = (kind, keys) => [...keys].reduce((entry, key) => appendKey(kind, entry, key), '');

test.each([
  ['platform', '14B', 'Platform 14B'],
  ['time', '1430', '2:30 pm'],
  ['time', '930', '9:30'],
  ['time', '14', '2:00 pm'],
  ['time', '3:15', '3:15'],
  ['time', '24', '12:00 am'],
  ['time', '2575', null],
  ['time', '14:3', null],
  ['number', '', null],
])('the %s keys "%s" mean %s', (kind, keys, expected) => {
  expect(describeEntry(kind, typeKeys(kind, keys))).toBe(expected);
});

test.each([
  ['IT', '12.5', '12.50 euros'],
  ['CH', '.5', '0.50 Swiss francs'],
  ['JP', '12800', '12,800 yen'],
  ['CZ', '1.2.3', '1.23 Czech crowns'],
  ['TR', '1.500', '1,500 Turkish lira'],
  ['CZ', '12.350.5', '12,350.50 Czech crowns'],
])('in %s the price keys "%s" mean %s', (countryCode, keys, expected) => {
  expect(describeEntry('price', typeKeys('price', keys), getCurrency(countryCode))).toBe(expected);
});

test('yen have no decimal key', () => {
  expect(getSeparator('price', getCurrency('JP'))).toBeUndefined();
});

test('any price reads back as the amount that was typed', () => {
  const keys = fc.array(fc.constantFrom(...'0123456789.'), { minLength: 1 });
  fc.assert(
    fc.property(keys, pressedKeys => {
      const entry = typeKeys('price', pressedKeys);
      expect(Number(describeEntry('price', entry).replaceAll(',', ''))).toBe(Number(entry));
    }),
    { seed: 20270111 },
  );
});

test('a dose amount keeps its third decimal', () => {
  expect(typeKeys('amount', '1.125')).toBe('1.125');
});

test('a dose without its frequency says nothing', () => {
  expect(describeDose({ amount: '2', unit: 'tablets' })).toBeNull();
});

test('a dose says how much, how often and when', () => {
  const dose = { amount: '2.5', unit: 'millilitres', dailyCount: 3, mealTiming: 'afterFood' };
  expect(describeDose(dose)).toBe('2.5 millilitres each time, 3 times a day, after meals');
});

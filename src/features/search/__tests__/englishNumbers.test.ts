import { replaceNumberWords } from '../text/englishNumbers';

test.each([
  ['table for five', 'table for 5'],
  ['forty-two', '42'],
  ['sixteen or sixty', '16 or 60'],
  ['two thousand three hundred and seven', '2307'],
  ['one two', '1 2'],
  ['someone often', 'someone often'],
  ['seven pm', '19:00'],
  ['12:15 am', '00:15'],
  ['7:30', '07:30'],
])('"%s" is "%s"', (text, expected) => {
  expect(replaceNumberWords(text)).toBe(expected);
});

const UNITS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const VALUES = new Map([
  ...UNITS.map((word, index) => [word, index] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
  ['hundred', 100],
  ['thousand', 1000],
  ['million', 1_000_000],
]);

const BELOW_100 = `(?:(?:${TENS.join('|')})(?:[ -](?:${UNITS.slice(1, 10).join('|')})\\b)?|${UNITS.join('|')})\\b`;
const MULTIPLE = `(?:${BELOW_100} )?(?:hundred|thousand|million)\\b`;
const NUMBER = new RegExp(
  `\\b(?:${MULTIPLE}(?: ${MULTIPLE})*(?: (?:and )?${BELOW_100})?|${BELOW_100})`,
  'g',
);
const TIME = /\b(\d\d?)(?:[:.](\d\d))? ?([ap])m\b|\b(\d):(?=\d\d)/g;

function parseNumber(text: string): number {
  let total = 0;
  let group = 0;
  for (const word of text.split(/[ -]/)) {
    const value = VALUES.get(word) ?? 0;
    if (value < 100) group += value;
    else if (value === 100) group = (group || 1) * value;
    else [total, group] = [total + (group || 1) * value, 0];
  }
  return total + group;
}

function formatTime(_: string, hour: string, minutes = '00', period?: string, digit?: string) {
  if (digit) return `0${digit}:`;
  const hourOfDay = (Number(hour) % 12) + (period === 'p' ? 12 : 0);
  return `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
}

/** Writes "forty-two" as 42, and "7 pm" as 19:00, which are the values of the pack's lists. */
export function replaceNumberWords(lowerCaseText: string): string {
  return lowerCaseText.replace(NUMBER, text => String(parseNumber(text))).replace(TIME, formatTime);
}

import type { Word } from '../../domain/models';
import { createNumberKey, type Numeral } from './indexing/numerals';
import type { SearchIndex } from './indexing/searchIndex';
import { replaceNumberWords } from './text/englishNumbers';
import { splitForeignWords } from './text/soundKeys';

const DIGITS = /^\d{1,9}$/;

export interface NumberMatch {
  /** For a number that the pack lacks, its target is the digits, which the voice can read. */
  word: Word;
  /** The pack's numbers that add up to one that it lacks. */
  parts: Word[];
}

/** Reads `key` as numerals of falling magnitude, such as 300 and 47. */
function parseNumerals(numerals: Numeral[], key: string, limit: number): number | null {
  if (key === '') return 0;
  for (const { value, keys } of numerals) {
    if (value >= limit) continue;
    for (const prefix of keys) {
      if (!key.startsWith(prefix)) continue;
      const restLimit = value >= 100 && value % 100 === 0 ? 10 ** (String(value).length - 1) : 0;
      const rest = parseNumerals(numerals, key.slice(prefix.length), restLimit);
      if (rest !== null) return value + rest;
    }
  }
  return null;
}

function splitNumber(numerals: Numeral[], value: number): Word[] {
  const digits = String(value);
  const partValues = [...digits.slice(0, -2)]
    .map((digit, index) => Number(digit) * 10 ** (digits.length - index - 1))
    .concat(value % 100)
    .filter(Boolean);
  const parts = partValues.flatMap(
    part => numerals.find(other => other.value === part)?.word ?? [],
  );
  return parts.length === partValues.length ? parts : [];
}

/** Returns the number that all of `input` is, in digits or in words of either language. */
export function findNumber(index: SearchIndex, input: string): NumberMatch | null {
  const { numerals } = index;
  const digits = replaceNumberWords(input.toLowerCase()).replace(/[ ,](?=\d{3}\b)/g, '');
  const key = createNumberKey(index.code, splitForeignWords(input));
  const value = DIGITS.test(digits)
    ? Number(digits)
    : key && parseNumerals(numerals, key, Infinity);
  if (typeof value !== 'number') return null;

  const listedWord = numerals.find(numeral => numeral.value === value)?.word;
  // A single numeral in the language may also be another word, so the ranking decides on it.
  if (listedWord) return DIGITS.test(digits) ? { word: listedWord, parts: [] } : null;

  const text = String(value);
  const word = {
    id: text,
    key: text,
    languageCode: index.code,
    topic: 'number',
    category: 'number',
    target: text,
    pronunciation: '',
    audioText: text,
    english: text,
  };
  return { word, parts: splitNumber(numerals, value) };
}

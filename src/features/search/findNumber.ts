import type { Word } from '../../domain/models';
import { sortBy } from '../../utils/collections';
import type { SearchIndex } from './indexing/searchIndex';
import { replaceNumberWords } from './text/englishNumbers';
import { getSoundKey, splitForeignWords, splitPronunciation } from './text/soundKeys';

const DIGITS = /^\d{1,9}$/;
/** The forms of 100 that start a longer number, where they differ from its own. */
const HUNDRED_PREFIXES: Record<string, string> = { es: 'ciento', pt: 'cento', el: 'ekaton' };
const CONJUNCTIONS = ['e', 'y', 'et', 'und', 'en', 'kai'];

export interface NumberMatch {
  /** For a number that the pack lacks, its target is the digits, which the voice can read. */
  word: Word;
  /** The pack's numbers that add up to one that it lacks. */
  parts: Word[];
}

interface Numeral {
  word: Word;
  value: number;
  keys: string[];
}

const numeralsByIndex = new WeakMap<SearchIndex, Numeral[]>();

/** The largest first. */
function listNumerals(index: SearchIndex): Numeral[] {
  const numerals =
    numeralsByIndex.get(index) ??
    sortBy(
      index.entries
        .filter(entry => entry.kind === 'word')
        .filter(({ word }) => word.topic === 'number' && !word.countryCodes)
        .map(({ word }) => ({
          word,
          value: Number(word.english),
          keys: listSpellings(word)
            .map(words => createKey(index, words))
            .filter(Boolean),
        })),
      ({ value }) => -value,
    );
  numeralsByIndex.set(index, numerals);
  return numerals;
}

function listSpellings({ languageCode, target, pronunciation, english }: Word): string[][] {
  return [
    splitForeignWords(target),
    splitPronunciation(languageCode, pronunciation),
    // French drops the s of "cents" inside a number.
    splitForeignWords(target.replace(/cents$/, 'cent')),
    english === '100' ? [HUNDRED_PREFIXES[languageCode] ?? ''] : [],
  ];
}

function createKey({ code }: SearchIndex, words: string[]): string {
  return words
    .filter(word => !CONJUNCTIONS.includes(word))
    .map(word => getSoundKey(code, word))
    .join('');
}

/** Reads `key` as numerals of falling magnitude, such as 300 and 47. */
function parseNumerals(numerals: Numeral[], key: string, limit: number): number | null {
  if (key === '') return 0;
  for (const { value, keys } of numerals) {
    const prefix = value < limit && keys.find(other => key.startsWith(other));
    if (!prefix) continue;
    const restLimit = value >= 100 && value % 100 === 0 ? 10 ** (String(value).length - 1) : 0;
    const rest = parseNumerals(numerals, key.slice(prefix.length), restLimit);
    if (rest !== null) return value + rest;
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
  const numerals = listNumerals(index);
  const digits = replaceNumberWords(input.toLowerCase()).replace(/[ ,](?=\d{3}\b)/g, '');
  const key = createKey(index, splitForeignWords(input));
  const value = DIGITS.test(digits)
    ? Number(digits)
    : key && parseNumerals(numerals, key, Infinity);
  if (typeof value !== 'number') return null;

  const listedWord = numerals.find(numeral => numeral.value === value)?.word;
  // A single numeral in the language may also be another word, so the ranking decides on it.
  if (listedWord) return DIGITS.test(digits) ? { word: listedWord, parts: [] } : null;

  const text = String(value);
  const word = {
    ...{ id: text, key: text, languageCode: index.code, topic: 'number', category: 'number' },
    ...{ target: text, pronunciation: '', audioText: text, english: text },
  };
  return { word, parts: splitNumber(numerals, value) };
}

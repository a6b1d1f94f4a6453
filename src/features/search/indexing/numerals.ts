import type { LanguageCode, Word } from '../../../domain/models';
import { sortBy } from '../../../utils/collections';
import { getSoundKey, splitForeignWords, splitPronunciation } from '../text/soundKeys';

/** The forms of 100 that start a longer number, where they differ from its own. */
const HUNDRED_PREFIXES: Record<string, string> = { es: 'ciento', pt: 'cento', el: 'ekaton' };
const CONJUNCTIONS = ['e', 'y', 'et', 'und', 'en', 'kai'];

export interface Numeral {
  word: Word;
  value: number;
  keys: string[];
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

export function createNumberKey(code: LanguageCode, words: string[]): string {
  return words
    .filter(word => !CONJUNCTIONS.includes(word))
    .map(word => getSoundKey(code, word))
    .join('');
}

/** The numbers that hold in every country, the largest first. */
export function listNumerals(words: Word[]): Numeral[] {
  const numerals = words
    .filter(({ topic, countryCodes }) => topic === 'number' && !countryCodes)
    .map(word => {
      const keys = listSpellings(word).map(spelling =>
        createNumberKey(word.languageCode, spelling),
      );
      return { word, value: Number(word.english), keys: [...new Set(keys)].filter(Boolean) };
    });
  return sortBy(numerals, ({ value }) => -value);
}

import { toRomaji } from 'wanakana';
import type { LanguageCode } from '../../domain/models';
import { createLooseKey, foldText, separateWords } from './foldText';

export const MAX_QUERY_LENGTH = 100;

const MIN_LOOSE_KEY_LENGTH = 3;
const KANA = /[\u3041-\u3096]/;

/** The content often contracts or omits these: "where is the toilet" must find "Where’s…". */
const OPTIONAL_TERMS = new Set([
  'a',
  'an',
  'the',
  'is',
  'are',
  'am',
  'would',
  'will',
  'please',
  "'",
  's',
  '?',
  ',',
  '.',
]);

/** The content is in British English. */
const BRITISH_WORDS = new Map([
  ['restroom', 'toilet'],
  ['elevator', 'lift'],
  ['diaper', 'nappies'],
  ['diapers', 'nappies'],
  ['stroller', 'pushchair'],
  ['celiac', 'coeliac'],
  ['atm', 'cash machine'],
]);

export interface Query {
  text: string;
  /** The words that must all occur when `text` as a whole does not. Empty for a single word. */
  terms: string[];
  looseKey: string | null;
}

export function parseQuery(code: LanguageCode, input: string): Query {
  const foldedInput = foldText(input.slice(0, MAX_QUERY_LENGTH)).replace(/\s+/g, ' ');
  const words = separateWords(foldedInput)
    .split(' ')
    .filter(Boolean)
    .map(word => BRITISH_WORDS.get(word) ?? word);
  const looseKey = createLooseKey(
    code,
    KANA.test(foldedInput) ? toRomaji(foldedInput.normalize('NFC')) : foldedInput,
  );
  return {
    text: words.join(' '),
    terms: words.length > 1 ? words.filter(word => !OPTIONAL_TERMS.has(word)) : [],
    looseKey: looseKey.length >= MIN_LOOSE_KEY_LENGTH ? looseKey : null,
  };
}

import { type Field, MIN_KEY_LENGTH } from '../indexing/createDocument';
import type { SearchIndex } from '../indexing/searchIndex';
import {
  GENERAL_TERMS,
  getEnglishTerm,
  isStopWord,
  listContentTerms,
  NEGATION,
  QUESTION_WORDS,
  splitEnglishWords,
} from '../text/englishTerms';
import { getSoundKey, listKanjiTerms, removeEnding, splitForeignWords } from '../text/soundKeys';
import { findFirstHits, findHits, type Hits } from './findHits';

const MAX_WORD_COUNT = 12;
const MIN_PREFIX_LENGTH = 3;
const MIN_TYPO_LENGTH = 4;
const MIN_TWO_TYPO_LENGTH = 6;
const MAX_KEY_LENGTH = 20;
const STOP_WORD_WEIGHT = 0.35;
const QUESTION_WORD_WEIGHT = 0.9;
const GENERAL_TERM_WEIGHT = 1.8;
const NEGATION_WEIGHT = 2.5;
const UNKNOWN_WORD_WEIGHT = 3;
const WORD_FIELDS: Field[] = ['english', 'intent', 'keywords', 'context'];
const WHOLE_FIELDS: Field[] = ['name', 'alias'];
const SPELLING_FIELDS: Field[] = ['english', 'keywords'];

export interface QueryTerm {
  term: string;
  hits: Hits;
  /** Higher for a rarer term. */
  weight: number;
  /** An entry can match without it. */
  isOptional: boolean;
}

/** One way to understand a query. */
export interface Reading {
  isEnglish: boolean;
  /** For a reading in the language, of a query whose words are all or mostly English. */
  isUnlikely?: boolean;
  terms: QueryTerm[];
  /** The entries whose whole text or keyword is the query. */
  wholeHits: Hits;
}

function getWeight(index: SearchIndex, term: string, hits: Hits, isOptional: boolean): number {
  if (isOptional) return QUESTION_WORDS.has(term) ? QUESTION_WORD_WEIGHT : STOP_WORD_WEIGHT;
  if (term === NEGATION) return NEGATION_WEIGHT;
  if (GENERAL_TERMS.has(term)) return GENERAL_TERM_WEIGHT;
  return hits.size > 0 ? Math.log(index.entries.length / hits.size + 1) : UNKNOWN_WORD_WEIGHT;
}

function createTerm(index: SearchIndex, term: string, hits: Hits, isOptional = false): QueryTerm {
  return { term, hits, weight: getWeight(index, term, hits, isOptional), isOptional };
}

function readEnglish(index: SearchIndex, input: string): Reading {
  const words = splitEnglishWords(input).slice(0, MAX_WORD_COUNT);
  const hasContentWord = !words.every(isStopWord);
  const terms = words.map((word, wordIndex) => {
    const term = getEnglishTerm(word);
    const length = /\d/.test(word) || isStopWord(word) ? 0 : word.length;
    const isLast = wordIndex === words.length - 1;
    const hits = findFirstHits(index, [
      [WORD_FIELDS, term, 'exact'],
      [WHOLE_FIELDS, term, 'exact'],
      isLast && length >= MIN_PREFIX_LENGTH && [WORD_FIELDS, word, 'prefix'],
      length >= MIN_TYPO_LENGTH && [SPELLING_FIELDS, word, 'oneTypo'],
      length >= MIN_TYPO_LENGTH &&
        term.length >= MIN_TYPO_LENGTH && [SPELLING_FIELDS, term, 'oneTypo'],
      isLast && length >= MIN_TWO_TYPO_LENGTH && [SPELLING_FIELDS, word, 'twoTypos'],
    ]);
    return createTerm(index, term, hits, hasContentWord && isStopWord(word));
  });
  const wholeHits = findHits(index, WHOLE_FIELDS, listContentTerms(words).join(''), 'exact');
  return { isEnglish: true, terms, wholeHits };
}

/** Splits a compound, or Japanese without spaces, into the longest words that the pack has. */
function splitCompound(index: SearchIndex, key: string): string[] {
  const minLength = index.code === 'ja' ? MIN_KEY_LENGTH : MIN_TYPO_LENGTH;
  const parts: string[] = [];
  let unknownText = '';
  for (let start = 0; start < key.length;) {
    let part = key.slice(start, start + MAX_KEY_LENGTH);
    while (part.length >= minLength && !isKnownKey(index, part)) part = part.slice(0, -1);
    if (part.length < minLength) unknownText += key[start++];
    else {
      parts.push(unknownText, part);
      unknownText = '';
      start += part.length;
    }
  }
  return [...parts, unknownText].filter(Boolean);
}

function findKeyHits(index: SearchIndex, key: string): Hits {
  return findHits(index, ['sound'], removeEnding(index.code, key), 'exact');
}

function isKnownKey(index: SearchIndex, key: string): boolean {
  return findKeyHits(index, key).size > 0;
}

function readForeign(index: SearchIndex, input: string, isFuzzy: boolean): Reading[] {
  const { code } = index;
  const words = splitForeignWords(input).slice(0, MAX_WORD_COUNT);
  const keys = words.map(word => getSoundKey(code, word));
  const wholeKey = removeEnding(code, getSoundKey(code, words.join('')));
  const wholeHits = findHits(index, ['line'], wholeKey, 'exact');

  function createReading(parts: string[], isApproximate: boolean): Reading {
    const hasLongPart = parts.some(part => part.length >= MIN_KEY_LENGTH);
    const terms = parts.slice(0, MAX_WORD_COUNT).map((part, partIndex) => {
      const key = removeEnding(code, part);
      const length = isApproximate ? key.length : 0;
      const isLast = partIndex === parts.length - 1;
      const hits = findFirstHits(index, [
        [['sound'], key, 'exact'],
        [['line'], key, 'exact'],
        isLast && length >= MIN_TYPO_LENGTH && [['sound'], key, 'prefix'],
        length >= MIN_TYPO_LENGTH && [['sound', 'line'], key, 'oneTypo'],
        parts.length === 1 && length >= MIN_TWO_TYPO_LENGTH && [['sound', 'line'], key, 'twoTypos'],
      ]);
      return createTerm(index, key, hits, hasLongPart && part.length < MIN_KEY_LENGTH);
    });
    return { isEnglish: false, terms, wholeHits };
  }

  const kanjiTerms = listKanjiTerms(input).slice(0, MAX_WORD_COUNT);
  if (kanjiTerms.length > 0) {
    const terms = kanjiTerms.map(term => createTerm(index, term, findKeyHits(index, term)));
    return [{ isEnglish: false, terms, wholeHits: new Map() }];
  }
  const readings = [createReading(keys, isFuzzy)];
  if (keys.length > 1 && wholeKey.length <= MAX_KEY_LENGTH) {
    readings.push(createReading([wholeKey], isFuzzy));
  }
  if (isFuzzy && !keys.every(key => key.length < MIN_TYPO_LENGTH || isKnownKey(index, key))) {
    const parts = keys.flatMap(key => splitCompound(index, key));
    readings.push(createReading(parts, false));
  }
  return readings;
}

export function readQuery(index: SearchIndex, input: string): Reading[] {
  const english = readEnglish(index, input);
  const knownTerms = english.terms.filter(({ term, hits }) => {
    const [hit] = hits.values();
    return hit && !hit.isCorrected && (hit.term === term || english.terms.length > 1);
  });
  const isSurelyEnglish = knownTerms.length > english.terms.length * 0.6;
  const foreignReadings = readForeign(index, input, !isSurelyEnglish);
  return [
    english,
    ...foreignReadings.map(reading => ({ ...reading, isUnlikely: isSurelyEnglish })),
  ];
}

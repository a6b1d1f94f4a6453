import { type Field, MIN_KEY_LENGTH } from '../indexing/createDocument';
import type { SearchIndex } from '../indexing/searchIndex';
import {
  getEnglishTerm,
  isStopWord,
  listContentTerms,
  NEGATION,
  splitEnglishWords,
} from '../text/englishTerms';
import { getSoundKey, KANJI, removeEnding, splitForeignWords } from '../text/soundKeys';
import { findHits, type Hits } from './findHits';

const MAX_WORD_COUNT = 12;
const MIN_PREFIX_LENGTH = 3;
const MIN_FUZZY_LENGTH = 4;
const MAX_KEY_LENGTH = 20;
const STOP_WORD_WEIGHT = 0.35;
const NEGATION_WEIGHT = 2.5;
const UNKNOWN_WORD_WEIGHT = 3;
const WORD_FIELDS: Field[] = ['english', 'keywords', 'context'];
const NO_HITS: Hits = new Map();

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
  terms: QueryTerm[];
  /** The entries whose whole text or keyword is the query. */
  wholeHits: Hits;
}

function createTerm(index: SearchIndex, term: string, hits: Hits, isOptional = false): QueryTerm {
  const rarity =
    hits.size > 0 ? Math.log(index.entries.length / hits.size + 1) : UNKNOWN_WORD_WEIGHT;
  const weight = isOptional ? STOP_WORD_WEIGHT : term === NEGATION ? NEGATION_WEIGHT : rarity;
  return { term, hits, weight, isOptional };
}

/** Returns the first result that is not empty, without running the later lookups. */
function findFirstHits(lookups: (false | (() => Hits))[]): Hits {
  for (const lookUp of lookups) {
    const hits = lookUp && lookUp();
    if (hits && hits.size > 0) return hits;
  }
  return NO_HITS;
}

function readEnglish(index: SearchIndex, input: string): Reading {
  const words = splitEnglishWords(input).slice(0, MAX_WORD_COUNT);
  const hasContentWord = !words.every(isStopWord);
  const terms = words.map((word, wordIndex) => {
    const term = getEnglishTerm(word);
    const isInexact = /^\D+$/.test(word) && !isStopWord(word);
    const hits = findFirstHits([
      () => findHits(index, WORD_FIELDS, term, 'exact'),
      () => findHits(index, ['name'], term, 'exact'),
      isInexact &&
        wordIndex === words.length - 1 &&
        word.length >= MIN_PREFIX_LENGTH &&
        (() => findHits(index, WORD_FIELDS, word, 'prefix')),
      ...[...new Set([word, term])].map(
        spelling =>
          isInexact &&
          spelling.length >= MIN_FUZZY_LENGTH &&
          (() => findHits(index, ['english', 'keywords'], spelling, 'fuzzy')),
      ),
    ]);
    return createTerm(index, term, hits, hasContentWord && isStopWord(word));
  });
  const wholeHits = findHits(index, ['name'], listContentTerms(words).join(''), 'exact');
  return { isEnglish: true, terms, wholeHits };
}

/** Splits a compound, or Japanese without spaces, into the longest words that the pack has. */
function splitCompound(index: SearchIndex, key: string): string[] {
  const minLength = index.code === 'ja' ? MIN_KEY_LENGTH : MIN_FUZZY_LENGTH;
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
      const isInexact = isApproximate && key.length >= MIN_FUZZY_LENGTH;
      const hits = findFirstHits([
        () => findKeyHits(index, part),
        () => findHits(index, ['line'], key, 'exact'),
        isInexact &&
          partIndex === parts.length - 1 &&
          (() => findHits(index, ['sound'], key, 'prefix')),
        isInexact && (() => findHits(index, ['sound', 'line'], key, 'fuzzy')),
      ]);
      return createTerm(index, key, hits, hasLongPart && part.length < MIN_KEY_LENGTH);
    });
    return { isEnglish: false, terms, wholeHits };
  }

  const kanji = input.match(KANJI);
  if (kanji) {
    const terms = [...new Set(kanji)]
      .slice(0, MAX_WORD_COUNT)
      .map(character => createTerm(index, character, findKeyHits(index, character)));
    return [{ isEnglish: false, terms, wholeHits: NO_HITS }];
  }
  const readings = [createReading(keys, isFuzzy)];
  if (keys.length > 1 && wholeKey.length <= MAX_KEY_LENGTH) {
    readings.push(createReading([wholeKey], isFuzzy));
  }
  if (isFuzzy && !keys.every(key => key.length < MIN_FUZZY_LENGTH || isKnownKey(index, key))) {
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
  if (isSurelyEnglish && knownTerms.length > 2) return [english];
  return [english, ...readForeign(index, input, !isSurelyEnglish)];
}

import { MIN_KEY_LENGTH } from '../indexing/createDocument';
import type { SearchIndex } from '../indexing/searchIndex';
import {
  getSentenceSoundKey,
  getSoundKey,
  listKanjiTerms,
  removeEnding,
  splitForeignWords,
  splitPronunciation,
} from '../text/soundKeys';
import { findFirstHits, findHits } from './findHits';
import {
  getRarity,
  MIN_TWO_TYPO_LENGTH,
  MIN_TYPO_LENGTH,
  type QueryTerm,
  type Interpretation,
  STOP_WORD_WEIGHT,
} from './interpretation';
import { splitCompound } from './splitCompound';

const MAX_TERM_COUNT = 12;
const MAX_JOINED_LENGTH = 20;
/** Of a sentence's sound key, with its prefix. */
const MIN_SENTENCE_LENGTH = 9;
const MIN_SENTENCE_TYPO_LENGTH = 12;
/** A key in more of the entries, such as desu, tells nothing and is slow to look up. */
const MAX_KEY_SHARE = 0.08;
const JAPANESE_PARTICLES = ['ha', 'o', 'ga', 'ni', 'no', 'ka', 'de', 'to', 'e', 'mo', 'ne', 'yo'];

function createTerms(
  index: SearchIndex,
  allKeys: string[],
  isFuzzy: boolean,
  isParticle: (key: string) => boolean,
): QueryTerm[] {
  const isRare = (key: string) =>
    (index.keyCounts.get(key) ?? 0) <= index.entries.length * MAX_KEY_SHARE;
  const stems = allKeys.slice(0, MAX_TERM_COUNT).map(key => removeEnding(index.code, key));
  const hasRareWord = stems.some(key => isRare(key) && !isParticle(key));
  const keys = hasRareWord ? stems.filter(isRare) : stems;
  return keys.map((term, keyIndex) => {
    const length = isFuzzy ? term.length : 0;
    const hits = findFirstHits(index, [
      [['sound'], term, 'exact'],
      [['line'], term, 'exact'],
      keyIndex === keys.length - 1 && length >= MIN_TYPO_LENGTH && [['sound'], term, 'prefix'],
      length >= MIN_TYPO_LENGTH && [['sound', 'line'], term, 'oneTypo'],
      keys.length === 1 && length >= MIN_TWO_TYPO_LENGTH && [['sound', 'line'], term, 'twoTypos'],
    ]);
    const isOptional = hasRareWord && isParticle(term);
    return {
      word: term,
      term,
      hits,
      isOptional,
      weight: isOptional ? STOP_WORD_WEIGHT : getRarity(index, hits),
    };
  });
}

function createSentenceTerm(index: SearchIndex, words: string[]): QueryTerm {
  const term = getSentenceSoundKey(index.code, words);
  const hits = findFirstHits(index, [
    term.length >= MIN_SENTENCE_LENGTH && [['sentence'], term, 'exact'],
    term.length >= MIN_SENTENCE_TYPO_LENGTH && [['sentence'], term, 'oneTypo'],
  ]);
  return { word: term, term, hits, isOptional: false, weight: 1 };
}

/** Word boundaries are inaudible, so the query is read as it is spaced, joined, and split anew. */
export function interpretForeign(
  index: SearchIndex,
  input: string,
  isFuzzy: boolean,
): Interpretation[] {
  const { code } = index;
  const kanjiTerms = listKanjiTerms(input);
  if (kanjiTerms.length > 0) {
    const terms = createTerms(index, kanjiTerms, false, () => false);
    return [{ isEnglish: false, terms, wholeHits: new Map() }];
  }

  const words = splitForeignWords(input);
  const keys = words.map(word => getSoundKey(code, word));
  const joinedKey = getSoundKey(code, words.join(''));
  const isShort = (key: string) => key.length < MIN_KEY_LENGTH;
  const isKnown = (key: string) =>
    key.length < MIN_TYPO_LENGTH || index.keyCounts.has(removeEnding(code, key));
  const termLists = [createTerms(index, keys, isFuzzy, isShort)];
  if (keys.length > 1 && joinedKey.length <= MAX_JOINED_LENGTH) {
    termLists.push(createTerms(index, [joinedKey], isFuzzy, isShort));
  }
  if (isFuzzy && words.length > 1) {
    termLists.push([createSentenceTerm(index, splitPronunciation(code, input))]);
  }
  if (isFuzzy && !keys.every(isKnown)) {
    const parts = keys.flatMap(key => splitCompound(index, key));
    const isParticle = (key: string) => code === 'ja' && JAPANESE_PARTICLES.includes(key);
    termLists.push(createTerms(index, parts, false, isParticle));
  }
  const wholeHits = findHits(index, ['line'], removeEnding(code, joinedKey), 'exact');
  return termLists.map(terms => ({ isEnglish: false, terms, wholeHits }));
}

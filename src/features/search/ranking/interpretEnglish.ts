import type { Field } from '../indexing/createDocument';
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
import { findFirstHits, findHits, type Hits } from './findHits';
import {
  getRarity,
  MIN_TWO_TYPO_LENGTH,
  MIN_TYPO_LENGTH,
  type Interpretation,
  STOP_WORD_WEIGHT,
} from './interpretation';

const MIN_INEXACT_LENGTH = 3;
const QUESTION_WORD_WEIGHT = 0.9;
const GENERAL_TERM_WEIGHT = 1.8;
const NEGATION_WEIGHT = 2.5;
const WORD_FIELDS: Field[] = ['english', 'intent', 'keywords', 'context'];
const WHOLE_FIELDS: Field[] = ['name', 'alias'];
const SPELLING_FIELDS: Field[] = ['english', 'keywords'];

function getWeight(index: SearchIndex, term: string, hits: Hits, isOptional: boolean): number {
  if (isOptional) return QUESTION_WORDS.has(term) ? QUESTION_WORD_WEIGHT : STOP_WORD_WEIGHT;
  if (term === NEGATION) return NEGATION_WEIGHT;
  return GENERAL_TERMS.has(term) ? GENERAL_TERM_WEIGHT : getRarity(index, hits);
}

export function interpretEnglish(index: SearchIndex, input: string): Interpretation {
  const words = splitEnglishWords(input);
  const hasContentWord = !words.every(isStopWord);
  const terms = words.map((word, wordIndex) => {
    const term = getEnglishTerm(word);
    const length = /\d/.test(word) || isStopWord(word) ? 0 : word.length;
    const spellings = [...new Set([word, term])].filter(
      other => other === word || other.length >= MIN_TYPO_LENGTH,
    );
    const isLast = wordIndex === words.length - 1;
    const hits = findFirstHits(index, [
      [WORD_FIELDS, term, 'exact'],
      [WHOLE_FIELDS, term, 'exact'],
      isLast && length >= MIN_INEXACT_LENGTH && [WORD_FIELDS, word, 'prefix'],
      length >= MIN_INEXACT_LENGTH && [SPELLING_FIELDS, spellings.join(' '), 'oneTypo'],
      isLast && length >= MIN_TWO_TYPO_LENGTH && [SPELLING_FIELDS, word, 'twoTypos'],
    ]);
    const isOptional = hasContentWord && isStopWord(word);
    return { word, term, hits, isOptional, weight: getWeight(index, term, hits, isOptional) };
  });
  const wholeHits = findHits(index, WHOLE_FIELDS, listContentTerms(words).join(''), 'exact');
  return { isEnglish: true, terms, wholeHits };
}

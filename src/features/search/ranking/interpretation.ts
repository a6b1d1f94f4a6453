import type { SearchIndex } from '../indexing/searchIndex';
import type { Hits } from './findHits';

export const MIN_TYPO_LENGTH = 4;
export const MIN_TWO_TYPO_LENGTH = 6;
export const STOP_WORD_WEIGHT = 0.35;
const UNKNOWN_WORD_WEIGHT = 3;

export interface QueryTerm {
  /** As typed, before stemming and synonyms. */
  word: string;
  term: string;
  hits: Hits;
  /** Higher for a rarer term. */
  weight: number;
  /** An entry can match without it. */
  isOptional: boolean;
}

/** The terms of a query, as English or as the pack's language. */
export interface Interpretation {
  isEnglish: boolean;
  /** For an interpretation in the language, of a query whose words are all or mostly English. */
  isUnlikely?: boolean;
  /** For an interpretation in the language, of a query that is also English with a typo. */
  isAmbiguous?: boolean;
  terms: QueryTerm[];
  /** The entries whose whole text or keyword is the query. */
  wholeHits: Hits;
}

export function getRarity(index: SearchIndex, hits: Hits): number {
  return hits.size > 0 ? Math.log(index.entries.length / hits.size + 1) : UNKNOWN_WORD_WEIGHT;
}

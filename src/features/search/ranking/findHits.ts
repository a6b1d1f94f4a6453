import type { SearchOptions } from 'minisearch';
import type { Field } from '../indexing/createDocument';
import type { SearchIndex } from '../indexing/searchIndex';

export interface Hit {
  /** From 0 to 1. */
  relevance: number;
  field: Field;
  /** The indexed term, which differs from the query's for a prefix or a typo. */
  term: string;
  isCorrected: boolean;
}

/** By entry id. */
export type Hits = Map<number, Hit>;
export type Lookup = 'exact' | 'prefix' | 'fuzzy';

const FIELD_WEIGHTS: Record<Field, number> = {
  english: 1,
  keywords: 0.82,
  context: 0.5,
  name: 0.9,
  sound: 1,
  line: 1,
};
const LOOKUP_WEIGHTS: Record<Lookup, number> = { exact: 1, prefix: 0.9, fuzzy: 0.8 };
/** The share of the relevance that BM25 decides. It favours short texts and close spellings. */
const BM25_SHARES: Record<Lookup, number> = { exact: 0.3, prefix: 0.3, fuzzy: 0.5 };
const MIN_TWO_TYPO_LENGTH = 8;
const MAX_CACHE_SIZE = 200;

/** A keystroke changes only the last word, so the hits of the others are reused. */
const caches = new WeakMap<SearchIndex, Map<string, Hits>>();

function listTranspositions(term: string): string[] {
  return [...term.slice(1)].map(
    (letter, index) => term.slice(0, index) + letter + term[index] + term.slice(index + 2),
  );
}

function searchField(index: SearchIndex, field: Field, term: string, lookup: Lookup) {
  const isForeign = field === 'sound' || field === 'line';
  const maxDistance = term.length >= MIN_TWO_TYPO_LENGTH ? 2 : 1;
  const options: SearchOptions = {
    fields: [field],
    prefix: lookup === 'prefix',
    fuzzy: (_, termIndex) => lookup === 'fuzzy' && termIndex === 0 && maxDistance,
    weights: { prefix: 1, fuzzy: 1 },
    // More keywords do not make an entry less relevant.
    bm25: { k: 1.2, b: field === 'keywords' ? 0 : 0.9, d: 0 },
  };
  // Two swapped letters are one typo, but two edits.
  const terms = lookup === 'fuzzy' ? [term, ...listTranspositions(term)] : [term];
  return (isForeign ? index.foreign : index.english).search(terms.join(' '), options);
}

export function findHits(index: SearchIndex, fields: Field[], term: string, lookup: Lookup): Hits {
  const cache = caches.get(index) ?? new Map<string, Hits>();
  caches.set(index, cache);
  const cacheKey = `${fields.join()} ${lookup} ${term}`;
  const cachedHits = cache.get(cacheKey);
  if (cachedHits) return cachedHits;

  const hits: Hits = new Map();
  const bm25Share = BM25_SHARES[lookup];
  for (const field of fields) {
    const results = searchField(index, field, term, lookup);
    const bestScore = results[0]?.score ?? 1;
    const weight = FIELD_WEIGHTS[field] * LOOKUP_WEIGHTS[lookup];
    for (const { id, score, terms } of results) {
      const relevance = weight * (1 - bm25Share + (bm25Share * score) / bestScore);
      if (relevance <= (hits.get(id as number)?.relevance ?? 0)) continue;
      const isCorrected = lookup === 'fuzzy';
      hits.set(id as number, { relevance, field, term: terms[0] ?? term, isCorrected });
    }
  }
  if (cache.size >= MAX_CACHE_SIZE) cache.clear();
  cache.set(cacheKey, hits);
  return hits;
}

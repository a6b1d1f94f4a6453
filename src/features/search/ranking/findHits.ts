import type { SearchOptions } from 'minisearch';
import type { Field } from '../indexing/createDocument';
import type { SearchIndex } from '../indexing/searchIndex';

export interface Hit {
  /** From 0 to about 1. */
  relevance: number;
  /** The first of the looked-up fields that has the term. */
  field: Field;
  /** The indexed term, which differs from the query's for a prefix or a typo. */
  term: string;
  isCorrected: boolean;
}

/** By entry id. */
export type Hits = Map<number, Hit>;
type Lookup = keyof typeof LOOKUPS;

const FIELD_WEIGHTS: Record<Field, number> = {
  english: 1,
  intent: 0.9,
  keywords: 0.78,
  context: 0.5,
  name: 0.9,
  alias: 0.8,
  sound: 1,
  line: 1,
};
/** `bm25Share` is the part of the relevance that favours short texts and close spellings. */
const LOOKUPS = {
  exact: { weight: 1, maxDistance: 0, bm25Share: 0.3 },
  prefix: { weight: 0.9, maxDistance: 0, bm25Share: 0.3 },
  oneTypo: { weight: 0.85, maxDistance: 1, bm25Share: 0.35 },
  twoTypos: { weight: 0.7, maxDistance: 2, bm25Share: 0.35 },
};
/** A sound key that is most of a line is far likelier to be what was heard. */
const SOUND_SHARE_FACTOR = 1.6;
/** For a term that both the sentence and its intent have. */
const INTENT_BONUS = 0.04;
const MAX_CACHE_SIZE = 200;

/** A keystroke changes only the last word, so the hits of the others are reused. */
const caches = new WeakMap<SearchIndex, Map<string, Hits>>();

function listTranspositions(term: string): string[] {
  return [...term.slice(1)].map(
    (letter, index) => term.slice(0, index) + letter + term[index] + term.slice(index + 2),
  );
}

function searchFields(index: SearchIndex, fields: Field[], term: string, lookup: Lookup) {
  const isForeign = fields[0] === 'sound' || fields[0] === 'line';
  const spellings = term.split(' ');
  const options: SearchOptions = {
    fields,
    prefix: lookup === 'prefix',
    fuzzy: (_, termIndex) => termIndex < spellings.length && LOOKUPS[lookup].maxDistance,
    weights: { prefix: 1, fuzzy: 1 },
    // More keywords do not make an entry less relevant.
    bm25: { k: 1.2, b: fields[0] === 'keywords' ? 0 : 0.9, d: 0 },
  };
  // Two swapped letters are one typo, but two edits.
  const terms =
    lookup === 'oneTypo' ? [...spellings, ...listTranspositions(spellings[0] ?? '')] : spellings;
  return (isForeign ? index.foreign : index.english).search(terms.join(' '), options);
}

function collectHits(index: SearchIndex, fields: Field[], term: string, lookup: Lookup): Hits {
  const { weight, maxDistance, bm25Share } = LOOKUPS[lookup];
  const isCorrected = maxDistance > 0;
  // A term is rarer in some fields than in others, so each field has its own best score. A fuzzy
  // lookup is too slow to repeat.
  const fieldGroups = isCorrected ? [fields] : fields.map(field => [field]);
  const hits: Hits = new Map();
  for (const fieldGroup of fieldGroups) {
    const results = searchFields(index, fieldGroup, term, lookup);
    const bestScore = results[0]?.score ?? 1;
    for (const {
      id,
      score,
      match,
      terms: [hitTerm = term],
    } of results) {
      const field = match[hitTerm]?.[0] as Field;
      const share = bm25Share * (field === 'sound' ? SOUND_SHARE_FACTOR : 1);
      const relevance = weight * FIELD_WEIGHTS[field] * (1 - share + (share * score) / bestScore);
      const hit = hits.get(id as number);
      if (hit)
        hit.relevance =
          Math.max(hit.relevance, relevance) + (field === 'intent' ? INTENT_BONUS : 0);
      else hits.set(id as number, { relevance, field, term: hitTerm, isCorrected });
    }
  }
  return hits;
}

/** `term` may list several spellings of one word, with spaces between them. */
export function findHits(index: SearchIndex, fields: Field[], term: string, lookup: Lookup): Hits {
  const cache = caches.get(index) ?? new Map<string, Hits>();
  const cacheKey = `${fields.join()} ${lookup} ${term}`;
  const hits = cache.get(cacheKey) ?? collectHits(index, fields, term, lookup);
  cache.delete(cacheKey);
  cache.set(cacheKey, hits);
  const [oldestKey = ''] = cache.keys();
  if (cache.size > MAX_CACHE_SIZE) cache.delete(oldestKey);
  caches.set(index, cache);
  return hits;
}

/** The hits of the first lookup that has any. */
export function findFirstHits(
  index: SearchIndex,
  lookups: (false | [fields: Field[], term: string, lookup: Lookup])[],
): Hits {
  for (const lookup of lookups) {
    const hits = lookup && findHits(index, ...lookup);
    if (hits && hits.size > 0) return hits;
  }
  return new Map();
}

import type { SearchOptions, SearchResult } from 'minisearch';
import { countBy } from '../../../utils/collections';
import { type Field, FOREIGN_FIELDS } from '../indexing/createDocument';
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
  sentence: 1.3,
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
/** A typo is seldom in the first letter, and usually of a frequent word. */
const OTHER_INITIAL_FACTOR = 0.75;
const FREQUENCY_EXPONENT = 0.08;
const MAX_CACHE_SIZE = 200;

/** A keystroke changes only the last word, so the hits of the others are reused. */
const caches = new WeakMap<SearchIndex, Map<string, Hits>>();

const isForeignField = (field?: Field) => FOREIGN_FIELDS.some(other => other === field);

function listTranspositions(term: string): string[] {
  return [...term.slice(1)].map(
    (letter, index) => term.slice(0, index) + letter + term[index] + term.slice(index + 2),
  );
}

function searchFields(index: SearchIndex, fields: Field[], term: string, lookup: Lookup) {
  const isForeign = isForeignField(fields[0]);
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

/** BM25 favours the rarest correction of `term`, so each one is scored against its own best. */
function createCorrectionScale(results: SearchResult[], term: string) {
  const counts = countBy(results, ({ terms }) => terms[0]);
  const maxCount = Math.max(...counts.values());
  const bestScores = new Map([...results].reverse().map(({ terms, score }) => [terms[0], score]));
  return (hitTerm: string) => ({
    bestScore: bestScores.get(hitTerm) ?? 1,
    factor:
      ((counts.get(hitTerm) ?? 1) / maxCount) ** FREQUENCY_EXPONENT *
      (hitTerm[0] === term[0] ? 1 : OTHER_INITIAL_FACTOR),
  });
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
    const defaultScale = { bestScore: results[0]?.score ?? 1, factor: 1 };
    const getScale =
      isCorrected && !isForeignField(fields[0])
        ? createCorrectionScale(results, term)
        : () => defaultScale;
    for (const { id, score, match, terms } of results) {
      const hitTerm = terms[0] ?? term;
      const field = match[hitTerm]?.[0] as Field;
      const { bestScore, factor } = getScale(hitTerm);
      const share = bm25Share * (field === 'sound' ? SOUND_SHARE_FACTOR : 1);
      const relevance =
        factor * weight * FIELD_WEIGHTS[field] * (1 - share + (share * score) / bestScore);
      const hit = hits.get(id as number);
      if (hit) {
        hit.relevance =
          Math.max(hit.relevance, relevance) + (field === 'intent' ? INTENT_BONUS : 0);
      } else {
        hits.set(id as number, { relevance, field, term: hitTerm, isCorrected });
      }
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

import type { SlotValues } from '../../../domain/models';
import type { Entry } from '../indexing/entries';
import type { SearchIndex } from '../indexing/searchIndex';
import { NEGATION } from '../text/englishTerms';
import { chooseItems, chooseNumbers, type Filling } from './fillSlots';
import { getPriority, type SearchContext } from './getPriority';
import type { Reading } from './reading';

const WHOLE_TEXT_BONUS = 1.2;
/** A keyword of one word is often only a topic, as water is of drowning. */
const SINGLE_KEYWORD_BONUS = 1.08;
const NEAR_FACTOR = 0.9;
const NEGATED_FACTOR = 0.88;
/** For a fill-in of which the query names only the item. */
const ITEM_ONLY_FACTOR = 0.9;
const MIN_COVERAGE = 0.3;
const NO_FILLING: Filling = { slotValues: {}, termHits: [] };
const NEGATED_TEXT = /\b(no|not|never|without)\b|n’t/i;

export interface Result {
  id: number;
  entry: Entry;
  slotValues: SlotValues;
  score: number;
  isEnglish: boolean;
  /** False when a word of the query is missing or was corrected, or the entry says the opposite. */
  isMatch: boolean;
}

function scoreEntry(reading: Reading, id: number, filling: Filling) {
  let totalWeight = 0;
  let coveredWeight = 0;
  let requiredCount = 0;
  let relevance = 0;
  let isMatch = true;
  let hasOwnHit = false;
  const isWhole = reading.wholeHits.has(id);
  reading.terms.forEach(({ hits, weight, isOptional }, termIndex) => {
    const ownHit = hits.get(id);
    const hit = filling.termHits[termIndex] ?? ownHit;
    totalWeight += weight;
    if (!isOptional) requiredCount++;
    if (hit || (isWhole && !isOptional)) coveredWeight += weight;
    relevance += weight * (hit?.relevance ?? (isWhole && !isOptional ? 0.8 : 0));
    if (!isOptional && !isWhole && (!hit || hit.isCorrected)) isMatch = false;
    if (ownHit && !isOptional && ownHit.field !== 'context') hasOwnHit = true;
  });
  if (coveredWeight < totalWeight * MIN_COVERAGE) return null;

  const isSingleKeyword = reading.wholeHits.get(id)?.field === 'alias' && requiredCount === 1;
  const wholeBonus = isSingleKeyword ? SINGLE_KEYWORD_BONUS : WHOLE_TEXT_BONUS;
  const factor = isWhole ? wholeBonus : hasOwnHit ? 1 : ITEM_ONLY_FACTOR;
  return { score: (factor * relevance) / totalWeight, isMatch };
}

/** Scores each entry that has a term of `reading`, and each fill-in that takes an item it names. */
export function scoreReading(index: SearchIndex, reading: Reading, context: SearchContext) {
  const { terms, wholeHits, isEnglish } = reading;
  const ids = new Set(wholeHits.keys());
  for (const { hits, isOptional } of terms) {
    if (!isOptional) for (const id of hits.keys()) ids.add(id);
  }
  const fillings = chooseItems(index, reading, ids);
  for (const id of fillings.keys()) ids.add(id);

  const isAffirmative = isEnglish && !terms.some(({ term }) => term === NEGATION);
  const isStatement = /^(i|im|we|it)$/.test(terms[0]?.term ?? '');
  const results: Result[] = [];
  for (const id of ids) {
    const entry = index.entries[id];
    if (!entry || entry.kind === 'item') continue;

    let filling = fillings.get(id) ?? NO_FILLING;
    if (entry.kind === 'line' && entry.numericSlots)
      filling = chooseNumbers(reading, entry, filling);
    const scored = scoreEntry(reading, id, filling);
    if (!scored) continue;

    // "understand" may ask for "I don’t understand", but "I understand" is its opposite.
    const isNegated =
      isAffirmative &&
      entry.kind === 'line' &&
      !wholeHits.has(id) &&
      NEGATED_TEXT.test(entry.line.english);
    const isMatch = scored.isMatch && !(isNegated && isStatement);
    const factor = (isMatch ? 1 : NEAR_FACTOR) * (isNegated ? NEGATED_FACTOR : 1);
    const score = scored.score * factor * getPriority(entry, isEnglish, context);
    results.push({ id, entry, slotValues: filling.slotValues, score, isEnglish, isMatch });
  }
  return results;
}

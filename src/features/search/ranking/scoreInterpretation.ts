import type { SlotValues } from '../../../domain/models';
import type { Entry } from '../indexing/entries';
import type { SearchIndex } from '../indexing/searchIndex';
import { FILLER_TERMS, GENERAL_TERMS } from '../text/englishTerms';
import { adjustForMeaning } from './adjustForMeaning';
import { chooseItems, chooseNumbers, type SlotAssignment, type TermHits } from './fillSlots';
import { getPriority, type SearchContext } from './getPriority';
import type { Interpretation } from './interpretation';

const WHOLE_TEXT_BONUS = 1.2;
/** A keyword of one word is often only a topic, as water is of drowning. */
const SINGLE_KEYWORD_BONUS = 1.08;
const NEAR_FACTOR = 0.9;
/** For a fill-in of which the query names only the item. */
const ITEM_ONLY_FACTOR = 0.9;
const MIN_COVERAGE = 0.3;
/** Of all the query's words, for an entry that shares only general terms or its section title. */
const MIN_GENERAL_SHARE = 0.75;
const EMPTY_ASSIGNMENT: SlotAssignment = { slotValues: {}, termHits: [] };
const WHOLE_TEXT_RELEVANCE = 0.8;

export interface Result {
  id: number;
  entry: Entry;
  slotValues: SlotValues;
  score: number;
  isEnglish: boolean;
  /** The query's content words are all of the entry's text or of a keyword. */
  isWholeText?: boolean;
  /** False when a word of the query is missing or was corrected, or the entry says something else. */
  isMatch: boolean;
}

/** Whether `termHits` has each content word uncorrected, apart from filler words. */
function isExactMatch({ terms, isEnglish }: Interpretation, termHits: TermHits): boolean {
  let hasSpecificHit = false;
  for (const [termIndex, { term, isOptional }] of terms.entries()) {
    const hit = termHits[termIndex];
    if (isOptional) continue;
    if (hit ? hit.isCorrected : !(isEnglish && FILLER_TERMS.has(term))) return false;
    if (hit && hit.field !== 'context' && !GENERAL_TERMS.has(term)) hasSpecificHit = true;
  }
  return hasSpecificHit || termHits.filter(Boolean).length >= terms.length * MIN_GENERAL_SHARE;
}

function scoreEntry(interpretation: Interpretation, id: number, assignment: SlotAssignment) {
  const wholeHit = interpretation.wholeHits.get(id);
  let totalWeight = 0;
  let coveredWeight = 0;
  let relevance = 0;
  let requiredCount = 0;
  let hasOwnHit = false;
  const termHits = interpretation.terms.map(({ hits, weight, isOptional }, termIndex) => {
    const ownHit = hits.get(id);
    const hit = assignment.termHits[termIndex] ?? ownHit;
    const termRelevance = hit?.relevance ?? (wholeHit && !isOptional ? WHOLE_TEXT_RELEVANCE : 0);
    totalWeight += weight;
    relevance += weight * termRelevance;
    if (termRelevance > 0) coveredWeight += weight;
    if (!isOptional) requiredCount++;
    if (!isOptional && ownHit && ownHit.field !== 'context') hasOwnHit = true;
    return hit;
  });
  if (coveredWeight < totalWeight * MIN_COVERAGE) return null;

  const isSingleKeyword = wholeHit?.field === 'alias' && requiredCount === 1;
  const wholeBonus = isSingleKeyword ? SINGLE_KEYWORD_BONUS : WHOLE_TEXT_BONUS;
  const factor = wholeHit ? wholeBonus : hasOwnHit ? 1 : ITEM_ONLY_FACTOR;
  const isWholeText = wholeHit !== undefined;
  const isMatch = isWholeText || isExactMatch(interpretation, termHits);
  const score = (factor * (isMatch ? 1 : NEAR_FACTOR) * relevance) / totalWeight;
  return { score, isMatch, isWholeText };
}

/** Scores each entry that has a term of `interpretation`, and each fill-in that takes an item it names. */
export function scoreInterpretation(
  index: SearchIndex,
  interpretation: Interpretation,
  context: SearchContext,
) {
  const { terms, wholeHits, isEnglish } = interpretation;
  const ids = new Set(wholeHits.keys());
  for (const { hits, isOptional } of terms) {
    if (!isOptional) for (const id of hits.keys()) ids.add(id);
  }
  const assignments = chooseItems(index, interpretation, ids);
  for (const id of assignments.keys()) ids.add(id);

  const results: Result[] = [];
  for (const id of ids) {
    const entry = index.entries[id];
    if (!entry || entry.kind === 'item') continue;

    let assignment = assignments.get(id) ?? EMPTY_ASSIGNMENT;
    if (entry.kind === 'line' && entry.numericSlots)
      assignment = chooseNumbers(interpretation, entry, assignment);
    const scored = scoreEntry(interpretation, id, assignment);
    if (!scored) continue;

    const score = scored.score * getPriority(entry, isEnglish, context);
    const { isMatch, isWholeText } = scored;
    const { slotValues } = assignment;
    const result = { id, entry, slotValues, score, isEnglish, isMatch, isWholeText };
    results.push(entry.kind === 'line' ? adjustForMeaning(result, entry, interpretation) : result);
  }
  return results;
}

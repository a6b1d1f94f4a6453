import { holdsInCountry } from '../../../domain/countries';
import { dedupeBy } from '../../../utils/collections';
import type { SearchIndex } from '../indexing/searchIndex';
import { compareSentences } from './compareSentences';
import { compareSpelling } from './compareSpelling';
import { findFillInsBySound } from './findFillInsBySound';
import { findPlacesByPrefix } from './findPlacesByPrefix';
import type { SearchContext } from './getPriority';
import type { Interpretation } from './interpretation';
import { interpretQuery } from './interpretQuery';
import { type Result, scoreInterpretation } from './scoreInterpretation';

const MAX_RESULT_COUNT = 80;
/** Keeps the many fill-ins of one item from displacing all other results. */
const REPEATED_ITEM_FACTOR = 0.95;
const OTHER_COUNTRY_FACTOR = 0.9;

/** A regional word, or a line that was heard, is also found from another country. */
function adjustForCountry(result: Result, countryCode: string | null): Result | [] {
  const { entry, isEnglish, isMatch, score } = result;
  if (entry.kind !== 'line' && entry.kind !== 'word') return result;
  if (holdsInCountry(entry.kind === 'line' ? entry.line : entry.word, countryCode)) return result;

  const isListed = isMatch && (entry.kind === 'word' || !isEnglish);
  return isListed ? { ...result, score: score * OTHER_COUNTRY_FACTOR } : [];
}

function selectTopResults(results: Result[]): Result[] {
  return results.sort((first, second) => second.score - first.score).slice(0, MAX_RESULT_COUNT);
}

function rankInterpretation(
  index: SearchIndex,
  interpretation: Interpretation,
  input: string,
  context: SearchContext,
) {
  const results = selectTopResults(scoreInterpretation(index, interpretation, context));
  return interpretation.isEnglish
    ? compareSentences(results, interpretation)
    : compareSpelling(results, interpretation, input);
}

function demoteRepeatedItems(results: Result[]): Result[] {
  const itemCounts = new Map<string, number>();
  return results.map(result => {
    const itemKey = Object.values(result.slotValues).join();
    const itemCount = itemKey ? (itemCounts.get(itemKey) ?? 0) : 0;
    itemCounts.set(itemKey, itemCount + 1);
    return { ...result, score: result.score * REPEATED_ITEM_FACTOR ** itemCount };
  });
}

/** Returns the best results first. A line that repeats across scenarios is listed once. */
export function rankEntries(index: SearchIndex, input: string, context: SearchContext): Result[] {
  const interpretations = interpretQuery(index, input);
  const isEnglishQuery = interpretations.some(({ isUnlikely }) => isUnlikely);
  const results = selectTopResults(
    [
      ...interpretations.flatMap(interpretation =>
        rankInterpretation(index, interpretation, input, context),
      ),
      ...(isEnglishQuery ? [] : findFillInsBySound(index, input, context)),
    ].flatMap(result => adjustForCountry(result, context.countryCode)),
  );
  const distinctResults = dedupeBy(
    selectTopResults([...results, ...findPlacesByPrefix(index, input, results)]),
    ({ id, entry }) =>
      entry.kind === 'line' ? `${entry.line.speakerRole} ${entry.line.target}` : id,
  );
  return selectTopResults(demoteRepeatedItems(distinctResults));
}

import type { Entry } from '../indexing/entries';
import { listKanjiTerms, removeSeparators } from '../text/soundKeys';
import type { Interpretation } from './interpretation';
import type { Result } from './scoreInterpretation';

const WHOLE_TEXT_BONUS = 1.42;
const SPELLING_BONUS = 1.15;
/** A near sound key is two steps from the query, where an English typo is one. */
const APPROXIMATE_SOUND_FACTOR = 0.85;
const AMBIGUOUS_FACTOR = 0.65;
const UNLIKELY_FACTOR = 0.5;
const JAPANESE_NEGATION = /ない|ません|禁|不|無/;

/** The entry in its own script, and then any other spelling. */
function listSpellings(entry: Entry): string[] {
  if (entry.kind === 'item') return [];
  if (entry.kind === 'venue' || entry.kind === 'city') {
    const { name, localName } = entry.kind === 'venue' ? entry.venue : entry.city;
    return [localName ?? name, name];
  }
  const { target, pronunciation, languageCode } = entry.kind === 'line' ? entry.line : entry.word;
  return languageCode === 'ja' || languageCode === 'el' ? [target, pronunciation] : [target];
}

/** Sound keys and single kanji are lossy, so the query's own spelling decides between their hits. */
export function compareSpelling(
  results: Result[],
  interpretation: Interpretation,
  input: string,
): Result[] {
  const inputSpelling = removeSeparators(input);
  const hasKanji = listKanjiTerms(input).length > 0;
  return results.flatMap(result => {
    const scale = (factor: number, isMatch = result.isMatch) => ({
      ...result,
      score: result.score * factor,
      isMatch,
    });
    const spellings = listSpellings(result.entry);
    const foldedSpellings = spellings.map(removeSeparators);
    if (foldedSpellings.includes(inputSpelling)) {
      return scale(interpretation.isUnlikely ? 1 : WHOLE_TEXT_BONUS, true);
    }
    if (interpretation.isUnlikely && !result.isMatch) return [];
    if (foldedSpellings.some(spelling => spelling.includes(inputSpelling))) {
      return scale(interpretation.isUnlikely ? APPROXIMATE_SOUND_FACTOR : SPELLING_BONUS);
    }
    if (interpretation.isUnlikely) return scale(UNLIKELY_FACTOR, false);
    const isInexact =
      !result.isMatch ||
      interpretation.terms.some(({ term, hits }) => (hits.get(result.id)?.term ?? term) !== term);
    if (isInexact && interpretation.isAmbiguous) return scale(AMBIGUOUS_FACTOR, false);
    if (!result.isMatch) return scale(APPROXIMATE_SOUND_FACTOR);

    const isNegated = JAPANESE_NEGATION.test(spellings[0] ?? '');
    return scale(1, !hasKanji || isNegated === JAPANESE_NEGATION.test(input));
  });
}

import { foldAccents } from '../../../utils/foldAccents';
import type { Entry } from '../indexing/entries';
import { listKanjiTerms } from '../text/soundKeys';
import type { Reading } from './reading';
import type { Result } from './scoreReading';

const WHOLE_TEXT_BONUS = 1.3;
const SPELLING_BONUS = 1.15;
/** A near sound key is two steps from the query, where an English typo is one. */
const APPROXIMATE_SOUND_FACTOR = 0.85;
const UNLIKELY_FACTOR = 0.5;
const JAPANESE_NEGATION = /ない|ません|禁|不|無/;

function removeSeparators(text: string): string {
  return foldAccents(text).replace(/[\s.,?!¿¡'’。、？！-]/g, '');
}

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
export function compareSpelling(results: Result[], reading: Reading, input: string): Result[] {
  if (reading.isEnglish) return results;

  const inputSpelling = removeSeparators(input);
  const hasKanji = listKanjiTerms(input).length > 0;
  return results.flatMap(result => {
    if (reading.isUnlikely && !result.isMatch) return [];

    const scale = (factor: number, isMatch = result.isMatch) => ({
      ...result,
      score: result.score * factor,
      isMatch,
    });
    const spellings = listSpellings(result.entry);
    const foldedSpellings = spellings.map(removeSeparators);
    if (foldedSpellings.includes(inputSpelling)) {
      return scale(reading.isUnlikely ? 1 : WHOLE_TEXT_BONUS);
    }
    if (foldedSpellings.some(spelling => spelling.includes(inputSpelling))) {
      return scale(reading.isUnlikely ? APPROXIMATE_SOUND_FACTOR : SPELLING_BONUS);
    }
    if (reading.isUnlikely) return scale(UNLIKELY_FACTOR, false);
    if (!result.isMatch) return scale(APPROXIMATE_SOUND_FACTOR);

    const isNegated = JAPANESE_NEGATION.test(spellings[0] ?? '');
    return scale(1, !hasKanji || isNegated === JAPANESE_NEGATION.test(input));
  });
}

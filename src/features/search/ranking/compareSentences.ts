import { splitEnglishWords } from '../text/englishTerms';
import type { Interpretation } from './interpretation';
import type { Result } from './scoreInterpretation';

/** Politeness and the verbs that contractions omit do not distinguish two sentences. */
const IGNORED_WORDS = new Set('can could may would please am is are have will a an the'.split(' '));
const MIN_SENTENCE_WORD_COUNT = 3;
const SENTENCE_PREFIX_BONUS = 1.15;
/** Orders the lines that equal the query by their own scores. */
const TIE_BREAK_FACTOR = 0.05;

function createSentenceKey(words: string[]): string {
  return words.filter(word => !IGNORED_WORDS.has(word)).join(' ');
}

/** Terms have no order, so this ranks first the line whose English is the query, word for word. */
export function compareSentences(results: Result[], { terms }: Interpretation): Result[] {
  const queryKey = createSentenceKey(terms.map(({ word }) => word));
  const isSentence = terms.length >= MIN_SENTENCE_WORD_COUNT;
  const bestScore = (results[0]?.score ?? 0) * SENTENCE_PREFIX_BONUS;
  return results.map(result => {
    if (result.entry.kind !== 'line' || terms.length < 2) return result;

    const { line } = result.entry;
    const isMinor = line.isReply || line.isVenueLine;
    // Splitting the text of every result would be too slow.
    const hasEveryWord = terms.every(
      ({ word, hits, isOptional }) =>
        IGNORED_WORDS.has(word) ||
        (isOptional && isMinor) ||
        hits.get(result.id)?.field === 'english',
    );
    if (!hasEveryWord || !(isSentence || line.speakerRole === 'traveller')) return result;

    const lineKey = createSentenceKey(splitEnglishWords(line.english));
    if (lineKey === queryKey) {
      return { ...result, isMatch: true, score: bestScore + result.score * TIE_BREAK_FACTOR };
    }
    return isSentence && result.isMatch && lineKey.startsWith(`${queryKey} `)
      ? { ...result, score: result.score * SENTENCE_PREFIX_BONUS }
      : result;
  });
}

import { isHealthWord } from '../indexing/healthDetails';
import type { SearchIndex } from '../indexing/searchIndex';
import {
  getSentenceSoundKey,
  getWordKey,
  splitForeignWords,
  splitPronunciation,
} from '../text/soundKeys';
import { findHits } from './findHits';
import { getPriority, type SearchContext } from './getPriority';
import type { Result } from './scoreInterpretation';

const MIN_WORD_COUNT = 3;
const MAX_CHOICE_COUNT = 8;
/** Above the item's own word, which is only a part of the query. */
const SCORE = 1.4;

/**
 * Finds the fill-ins that start with `input` once its last word is chosen in them. The index cannot,
 * because it holds each fill-in only with its default.
 */
export function findFillInsBySound(
  index: SearchIndex,
  input: string,
  context: SearchContext,
): Result[] {
  const { code, entries, slotsByListId } = index;
  const words = splitForeignWords(input);
  if (words.length < MIN_WORD_COUNT) return [];

  const getKey = (text: string) => getSentenceSoundKey(code, splitPronunciation(code, text));
  const inputKey = getKey(input);
  const lastKey = getWordKey(code, words[words.length - 1] ?? '');
  const wholeHits = findHits(index, ['line'], lastKey, 'exact');
  const choices = [...findHits(index, ['sound'], lastKey, 'exact').keys()].flatMap(id => {
    const entry = entries[id];
    // A part of a medical term, as diabetes is of its two types, chooses nothing.
    const isNamed = entry?.kind === 'word' && (wholeHits.has(id) || !isHealthWord(entry.word));
    return isNamed ? entry.choices : [];
  });
  return choices.slice(0, MAX_CHOICE_COUNT).flatMap(choice =>
    (slotsByListId.get(choice.listId) ?? []).flatMap(({ id, name }) => {
      const entry = entries[id];
      if (entry?.kind !== 'line' || entry.line.slots?.length !== 1) return [];

      const isPrefix = (['pronunciation', 'target'] as const).some(field => {
        const [leadingText = ''] = entry.line.template?.[field].split('{') ?? [];
        return leadingText !== '' && getKey(leadingText + choice[field]).startsWith(inputKey);
      });
      if (!isPrefix) return [];

      const score = SCORE * getPriority(entry, false, context);
      return {
        id,
        entry,
        slotValues: { [name]: choice.value },
        score,
        isEnglish: false,
        isMatch: true,
      };
    }),
  );
}

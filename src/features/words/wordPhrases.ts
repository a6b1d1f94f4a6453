import type { Phrase, SlotList, SlotValues, Word } from '../../domain/models';
import { sortBy } from '../../utils/collections';

export interface WordPhrase<Line extends Phrase> {
  phrase: Line;
  slotValues: SlotValues;
}

/** The question that goes with any dish. */
export const INGREDIENTS_INTENT = 'ask_dish_ingredients';

function findSlotValues(word: Word, { slots = [] }: Phrase, lists: SlotList[]): SlotValues | null {
  for (const { name, listId } of slots) {
    const list = lists.find(({ id }) => id === listId);
    const item = list?.items.find(({ wordId, value }) =>
      word.topic === 'number' && list.picker === 'stepper'
        ? value === word.english
        : wordId === word.id,
    );
    if (item) return { [name]: item.value };
  }
  return null;
}

/** The fill-ins that take `word`, with it chosen. Key phrases come first. */
export function listWordPhrases<Line extends Phrase>(
  word: Word,
  phrases: Line[],
  lists: SlotList[],
): WordPhrase<Line>[] {
  const fillIns = phrases.flatMap(phrase => {
    const slotValues = phrase.speakerRole === 'traveller' && findSlotValues(word, phrase, lists);
    return slotValues ? { phrase, slotValues } : [];
  });
  const questions = phrases
    .filter(({ intent }) => word.topic === 'menu' && intent === INGREDIENTS_INTENT)
    .map(phrase => ({ phrase, slotValues: {} }));
  return [...sortBy(fillIns, ({ phrase }) => (phrase.isKeyPhrase ? 0 : 1)), ...questions];
}

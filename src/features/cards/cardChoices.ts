import type { Word } from '../../domain/models';
import {
  ALLERGEN_LABELS,
  type CardEntry,
  type CardGroupKey,
  DIET_LABELS,
} from '../../domain/people';
import { dedupeBy } from '../../utils/collections';
import { foldAccents } from '../../utils/foldAccents';

const ACCESS_LABELS = {
  wheelchair: 'Wheelchair',
  limited_walking: 'Limited walking',
  blind: 'Blind',
  low_vision: 'Low vision',
  deaf: 'Deaf',
  hard_of_hearing: 'Hard of hearing',
  assistance_dog: 'Assistance dog',
};

/** Each group offers its bundled items, then the vocabulary of its categories. */
const SOURCES: Record<CardGroupKey, [Record<string, string>, ...string[]]> = {
  allergy: [ALLERGEN_LABELS, 'food'],
  coeliac: [{ gluten: 'Gluten' }],
  intolerance: [{ lactose: 'Lactose', ...ALLERGEN_LABELS }, 'food', 'drink'],
  diet: [DIET_LABELS, 'food', 'drink'],
  medicineAllergy: [{}, 'medicine'],
  condition: [{}, 'condition'],
  medicine: [{}, 'medicine'],
  access: [ACCESS_LABELS],
};

export function isSameEntry(first: CardEntry, second: CardEntry): boolean {
  return (
    first.group === second.group &&
    first.key === second.key &&
    (first.key !== null || first.label === second.label)
  );
}

/** `query` also matches a word's other names, such as a medicine's brands. */
export function listChoices(group: CardGroupKey, vocabulary: Word[], query: string): CardEntry[] {
  const [labels, ...categories] = SOURCES[group];
  const words = vocabulary.filter(word => categories.includes(word.category));
  const choices = [
    ...Object.entries(labels).map(([key, label]) => ({ group, key, label })),
    ...words
      .map(({ key, english }) => ({
        group,
        key,
        label: english.replace(/^./, c => c.toUpperCase()),
      }))
      .sort((first, second) => (first.label < second.label ? -1 : 1)),
  ];
  return dedupeBy(choices, choice => choice.key).filter(({ key, label }) => {
    const keywords = words.find(word => word.key === key)?.keywords ?? [];
    return [label, ...keywords].some(name => foldAccents(name).includes(foldAccents(query)));
  });
}

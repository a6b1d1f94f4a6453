import type { SourceLine } from '../schemas/line.schema.js';
import type { ListFile } from '../schemas/list.schema.js';
import type { SourceWord } from './list-words.js';

export interface SourceSlotItem extends SourceLine {
  value: string;
  label?: string;
  word?: SourceWord;
}

export function listSlotItems(list: ListFile, words: SourceWord[]): SourceSlotItem[] {
  const categoryWords = words.filter(word => list.wordCategories.includes(word.category));
  if (!list.items) return categoryWords.map(word => ({ ...word, value: word.key, word }));
  return Object.entries(list.items).map(([value, item]) => ({
    ...item,
    value,
    word: categoryWords.find(word => word.key === value),
  }));
}

import type { Word } from '../../domain/pack.schema.js';
import type { SourceSpokenLine } from '../schemas/line.schema.js';
import type { LanguageSource } from './load-source.js';

export type SourceWord = SourceSpokenLine & Omit<Word, 'id' | keyof SourceSpokenLine>;

export function listWords({ words, vocabulary }: LanguageSource): SourceWord[] {
  const localWords = (['menu', 'sign'] as const).flatMap(topic =>
    Object.entries(words[topic]).flatMap(([category, entries]) =>
      Object.entries(entries).map(([key, word]) => ({ key, topic, category, ...word })),
    ),
  );
  const numbers = Object.entries(words.number)
    .map(([key, word]) => ({ key, ...word, english: String(parseInt(key, 10)) }))
    .toSorted((first, second) => Number(first.english) - Number(second.english))
    .map(word => ({ ...word, topic: 'number', category: 'number' }));
  const vocabularyWords = [...vocabulary].flatMap(([key, { groupKey, ...entry }]) => {
    const line = words.vocabulary[key];
    return line ? [{ key, topic: 'vocabulary', category: groupKey, ...line, ...entry }] : [];
  });
  return [...localWords, ...numbers, ...vocabularyWords];
}

import type { SourceFillInLine, SourceSpokenLine } from '../schemas/line.schema.js';
import { listPhrases } from './list-phrases.js';
import { listWords } from './list-words.js';
import type { LanguageSource } from './load-source.js';

export interface LineItem<Line = SourceFillInLine> {
  file: string;
  key: string;
  line: Line;
}

/** Finds each object with a `target`, at any depth of `value`. */
function findLines(file: string, key: string, value: unknown): LineItem[] {
  if (typeof value !== 'object' || value === null) return [];
  const nestedLines = Object.entries(value)
    .filter(([childKey]) => childKey !== 'feminineForm')
    .flatMap(([childKey, child]) => findLines(file, key ? `${key}.${childKey}` : childKey, child));
  return 'target' in value
    ? [{ file, key, line: value as SourceFillInLine }, ...nestedLines]
    : nestedLines;
}

/** Lists phrases, responses, answers, list items, card parts and words. */
export function listLines(source: LanguageSource): LineItem[] {
  return [
    ...listPhrases(source).flatMap(({ file, key, phrase }) => findLines(file, key, phrase)),
    ...source.lists.flatMap(({ file, data }) => findLines(file, '', data)),
    ...findLines(`${source.code}/cards.yaml`, '', source.cards),
    ...listWords(source).map(line => ({
      file: `${source.code}/words/${line.topic}.yaml`,
      key: line.key,
      line,
    })),
  ];
}

/** Lists every line and its feminine form. */
export function listSpokenLines(source: LanguageSource): LineItem<SourceSpokenLine>[] {
  return listLines(source).flatMap(({ file, key, line }) => [
    { file, key, line },
    ...(line.feminineForm ? [{ file, key: `${key}.feminineForm`, line: line.feminineForm }] : []),
  ]);
}

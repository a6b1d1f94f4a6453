import type { ContentProblem } from '../content-error.js';
import { listWords } from '../source/list-words.js';
import type { LanguageSource } from '../source/load-source.js';

const SAFETY_CLAIM =
  /\bsafe\b|\bsuitable\b|\bfree (of|from)\b|\bnaturally \w+-free\b|\bcontains no\b/i;

export function checkWords(source: LanguageSource): ContentProblem[] {
  const problems: ContentProblem[] = [];
  const reportProblem = (topic: string, key: string, message: string) =>
    problems.push({ file: `${source.code}/words/${topic}.yaml`, key, message });
  const seenKeys = new Set<string>();

  for (const { topic, key, description = '', usualIngredients = [] } of listWords(source)) {
    if (seenKeys.has(`${topic}.${key}`)) reportProblem(topic, key, 'Duplicate word key');
    seenKeys.add(`${topic}.${key}`);
    if (topic === 'menu' && SAFETY_CLAIM.test(description)) {
      reportProblem(topic, key, 'description must not say that a dish is safe or lacks something');
    }
    if (
      topic === 'menu' &&
      usualIngredients.includes('pork') &&
      !usualIngredients.includes('meat')
    ) {
      reportProblem(topic, key, 'usualIngredients with pork must also list meat');
    }
  }
  for (const key of Object.keys(source.words.vocabulary)) {
    if (!source.vocabulary.has(key)) reportProblem('vocabulary', key, 'Not in vocabulary.yaml');
  }
  return problems;
}

import { SUITABILITIES } from '../../domain/pack-line.schema.js';
import type { ContentProblem } from '../content-error.js';
import type { SourceLine } from '../schemas/line.schema.js';
import type { LanguageSource } from '../source/load-source.js';

const FOOD_QUESTION_KEYS = ['allergy', 'diet'];

/** Checks the replies of each card, and the words that make a food card safe, in its English. */
export function checkCards({ code, cards }: LanguageSource): ContentProblem[] {
  const problems: ContentProblem[] = [];
  const reportProblem = (key: string, message: string) =>
    problems.push({ file: `${code}/cards.yaml`, key, message });
  const requireWord = (key: string, word: string, lines: (SourceLine | undefined)[]) => {
    if (!lines.some(line => line?.english.toLowerCase().includes(word))) {
      reportProblem(key, `The text and its english must mention "${word}"`);
    }
  };

  for (const [key, { responses }] of Object.entries(cards.questions)) {
    const actual = responses.flatMap(response => response.suitability ?? []).join(', ');
    const expected = FOOD_QUESTION_KEYS.includes(key) ? SUITABILITIES.join(', ') : '';
    if (actual !== expected) {
      reportProblem(`questions.${key}`, `Suitabilities are [${actual}], expected [${expected}]`);
    }
  }
  const { allergy } = cards.questions;
  const { gluten, shellfish } = cards.items;
  requireWord('questions.allergy', 'trace', [allergy]);
  requireWord('questions.allergy.responses.0', 'trace', [allergy.responses[0]]);
  requireWord('groups.allergy.title', 'severe', [cards.groups.allergy.title]);
  requireWord('items.gluten', 'oats', [gluten, gluten.detail]);
  requireWord('items.shellfish', 'squid', [shellfish, shellfish.detail]);
  return problems;
}

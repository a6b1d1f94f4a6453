import type { Word } from '../../../domain/models';
import { getEnglishTerm } from '../text/englishTerms';

const HEALTH_CATEGORIES = ['medicine', 'condition', 'symptom', 'body'];
const HEALTH_INTENT = /allergy|intolerance|avoided|pregnan|pain/;
const CONDITION =
  /\b(allerg(y|ic)|intoleran\w+|diabet\w+|epilep\w+|asthma|pregnant|(?<=blood |need )sugar)\b/gi;

export function isHealthWord(word: Word | undefined): boolean {
  return HEALTH_CATEGORIES.includes(word?.category ?? '');
}

/** Whether a slot whose default is `defaultWord` states a medical detail in a phrase of `intent`. */
export function isHealthSlot(defaultWord: Word | undefined, intent = ''): boolean {
  return isHealthWord(defaultWord) || HEALTH_INTENT.test(intent);
}

/** The terms of the medical conditions that `english` states. */
export function listConditionTerms(english: string): string[] | undefined {
  return english.match(CONDITION)?.map(word => getEnglishTerm(word.toLowerCase()));
}

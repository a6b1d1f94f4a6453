import type { ContentProblem } from '../content-error.js';
import { listPhrases, type PhraseItem } from '../source/list-phrases.js';
import type { LanguageSource } from '../source/load-source.js';
import { createWordProblems } from './create-problems.js';

function checkIntents({ code, intents, language }: LanguageSource, items: PhraseItem[]) {
  const problems: ContentProblem[] = [];
  const fileByMissingIntent = new Map<string, string>();

  for (const [intentKey, { groupKey, isKeyPhrase, isFillIn }] of intents) {
    const intentItems = items.filter(({ phrase }) => phrase.intent === intentKey);
    if (intentItems.length === 0 && !(intentKey in language.excludedIntents)) {
      fileByMissingIntent.set(intentKey, `${code}/scenarios/${groupKey}.yaml`);
    }
    for (const { file, key, ownerId, phrase } of intentItems) {
      const reportProblem = (message: string) => problems.push({ file, key, message });
      if (intentItems.length > 1 && !phrase.countryCodes) {
        reportProblem(`Intent ${intentKey} has several phrases, so each needs countryCodes`);
      }
      if (isFillIn && !phrase.slots) reportProblem(`Intent ${intentKey} needs slots`);
      if (isKeyPhrase && ownerId !== `${code}.${groupKey}`) {
        reportProblem(`Key intent ${intentKey} belongs in ${groupKey}`);
      }
    }
  }
  return [...problems, ...createWordProblems(fileByMissingIntent, 'No phrase for the intents')];
}

function checkVocabulary({ code, vocabulary, words }: LanguageSource) {
  const missingKeys = [...vocabulary.keys()].filter(key => !(key in words.vocabulary));
  const file = `${code}/words/vocabulary.yaml`;
  return createWordProblems(new Map(missingKeys.map(key => [key, file])), 'No word for');
}

/** Checks that the language has every intent and vocabulary word. */
export function checkCoverage(source: LanguageSource): ContentProblem[] {
  return [...checkIntents(source, listPhrases(source)), ...checkVocabulary(source)];
}

import type { ContentProblem } from '../content-error.js';
import { listPhrases, type PhraseItem } from '../source/list-phrases.js';
import type { LanguageSource } from '../source/load-source.js';
import { groupWordsByFile } from './check-pronunciations.js';

const KEY_PHRASE_COUNT = { minimum: 4, maximum: 6 };
/** Two screens of rows, so that any phrase is one tap and one screen of scrolling away. */
const MAX_SECTION_PHRASE_COUNT = 12;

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
  return [...problems, ...groupWordsByFile(fileByMissingIntent, 'No phrase for the intents')];
}

function checkScenarioLayouts({ scenarios }: LanguageSource, items: PhraseItem[]) {
  return scenarios.flatMap(({ file, data }) => {
    const keyItems = items.filter(item => item.file === file && item.phrase.isKeyPhrase);
    const keyPhraseCount = new Set(keyItems.map(({ id, phrase }) => phrase.intent ?? id)).size;
    const { minimum, maximum } = KEY_PHRASE_COUNT;
    return [
      (keyPhraseCount < minimum || keyPhraseCount > maximum) &&
        `${keyPhraseCount} key phrases, expected ${minimum} to ${maximum}`,
      ...Object.entries(data.sections).map(
        ([section, phrases]) =>
          Object.keys(phrases).length > MAX_SECTION_PHRASE_COUNT &&
          `Section "${section}" has over ${MAX_SECTION_PHRASE_COUNT} phrases`,
      ),
    ].flatMap(message => (message ? [{ file, key: '', message }] : []));
  });
}

function checkAnswers(items: PhraseItem[]) {
  return items
    .filter(({ ownerType, phrase }) => ownerType === 'scenario' && phrase.speakerRole !== 'staff')
    .flatMap(({ file, key, phrase }) =>
      phrase.responses.flatMap(({ english, answers }, index) =>
        english.endsWith('?') && !answers
          ? [{ file, key: `${key}.responses.${index}`, message: `"${english}" needs answers` }]
          : [],
      ),
    );
}

function checkVocabulary({ code, vocabulary, words }: LanguageSource) {
  const missingKeys = [...vocabulary.keys()].filter(key => !(key in words.vocabulary));
  const file = `${code}/words/vocabulary.yaml`;
  return groupWordsByFile(new Map(missingKeys.map(key => [key, file])), 'No word for');
}

/** Checks that the language has all that every pack must have. */
export function checkCoverage(source: LanguageSource): ContentProblem[] {
  const items = listPhrases(source);
  return [
    ...checkIntents(source, items),
    ...checkScenarioLayouts(source, items),
    ...checkAnswers(items),
    ...checkVocabulary(source),
  ];
}

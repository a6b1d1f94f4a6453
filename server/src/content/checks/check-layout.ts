import type { ContentProblem } from '../content-error.js';
import { listPhrases, type PhraseItem } from '../source/list-phrases.js';
import type { LanguageSource } from '../source/load-source.js';
import { createProblems } from './create-problems.js';

const KEY_PHRASE_COUNT = { minimum: 4, maximum: 6 };
/** Two screens of rows, so that any phrase is one tap and one screen of scrolling away. */
const MAX_SECTION_PHRASE_COUNT = 12;

function checkScenarioLayouts({ scenarios }: LanguageSource, items: PhraseItem[]) {
  return scenarios.flatMap(({ file, data }) => {
    const keyItems = items.filter(item => item.file === file && item.phrase.isKeyPhrase);
    const keyPhraseCount = new Set(keyItems.map(({ id, phrase }) => phrase.intent ?? id)).size;
    const { minimum, maximum } = KEY_PHRASE_COUNT;
    return createProblems(file, '', [
      (keyPhraseCount < minimum || keyPhraseCount > maximum) &&
        `${keyPhraseCount} key phrases, expected ${minimum} to ${maximum}`,
      ...Object.entries(data.sections).map(
        ([section, phrases]) =>
          Object.keys(phrases).length > MAX_SECTION_PHRASE_COUNT &&
          `Section "${section}" has over ${MAX_SECTION_PHRASE_COUNT} phrases`,
      ),
    ]);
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

/** Checks the editorial rules, which a pack can break and still work. */
export function checkLayout(source: LanguageSource): ContentProblem[] {
  const items = listPhrases(source);
  return [...checkScenarioLayouts(source, items), ...checkAnswers(items)];
}

import type { StressRule } from '../language-rules.js';
import type { LanguageFile } from '../schemas/language.schema.js';

export type RespellingValidator = (pronunciation: string) => string[];

export function isStressed(syllable: string): boolean {
  return syllable !== syllable.toLowerCase();
}

function findStressError(word: string, stressRule: StressRule): string | undefined {
  if (stressRule === 'romanised') return undefined;
  const syllables = word.split('-');
  const stressedSyllables = syllables.filter(isStressed);
  if (stressRule === 'unmarked') {
    return stressedSyllables.length > 0 ? `"${word}" must have no stressed syllable` : undefined;
  }
  if (stressedSyllables.some(syllable => syllable !== syllable.toUpperCase())) {
    return `"${word}" mixes upper and lower case in one syllable`;
  }
  if (syllables.length > 1 && stressedSyllables.length !== 1) {
    return `"${word}" has ${stressedSyllables.length} stressed syllables, expected 1`;
  }
  if (stressRule === 'initial' && syllables.slice(1).some(isStressed)) {
    return `"${word}" must stress its first syllable`;
  }
  return undefined;
}

/** The validator returns one message for each word that breaks the key or the stress rule. */
export function createRespellingValidator(
  { plainLetters, sounds }: LanguageFile['pronunciationKey'],
  stressRule: StressRule,
): RespellingValidator {
  const symbols = [...plainLetters, ...Object.keys(sounds)];
  const isInKey = (text: string): boolean =>
    text === '' ||
    symbols.some(symbol => text.startsWith(symbol) && isInKey(text.slice(symbol.length)));

  return pronunciation =>
    pronunciation
      .split(/[\s,.?!]+/)
      .filter(Boolean)
      .flatMap(word => {
        const isValid = word.split('-').every(part => part !== '' && isInKey(part.toLowerCase()));
        if (!isValid) return [`"${word}" is not spelled with the pronunciation key's symbols`];
        return findStressError(word, stressRule) ?? [];
      });
}

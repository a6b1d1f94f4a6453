import { holdsInCountry } from '../../domain/countries';
import type { Phrase } from '../../domain/models';
import type { PhraseCollection } from '../phrases/phraseCollection';

/** A pack of schema 1 marks no key phrases, so the fallback is its first phrase. */
export function findKeyPhrase(
  { venuePhrases, scenarioPhrases }: PhraseCollection,
  countryCode: string | null,
): Phrase | undefined {
  const phrases = [...venuePhrases, ...scenarioPhrases].filter(
    phrase => phrase.speakerRole === 'traveller' && holdsInCountry(phrase, countryCode),
  );
  return phrases.find(phrase => phrase.isKeyPhrase) ?? phrases[0];
}

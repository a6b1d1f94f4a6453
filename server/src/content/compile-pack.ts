import { type Pack, PACK_SCHEMA_VERSION } from '../domain/pack.schema.js';
import { checkSource } from './checks/check-source.js';
import { compileCardParts } from './compiler/compile-cards.js';
import {
  compileCities,
  compileNotes,
  compileScenarios,
  compileVenues,
} from './compiler/compile-owners.js';
import { compilePhrases } from './compiler/compile-phrases.js';
import { compileWordsAndLists } from './compiler/compile-words.js';
import { ContentError } from './content-error.js';
import { Lexicon } from './pronunciation/lexicon.js';
import type { LanguageSource } from './source/load-source.js';

/**
 * Publication sets `version` and `contentHash`, and links the venues.
 * Throws a ContentError if `source` fails a check.
 */
export function compilePack(source: LanguageSource): Pack {
  const problems = checkSource(source);
  if (problems.length > 0) throw new ContentError(problems);

  const { locale, answerPrompt, showLabels, emergencyNumbers, pronunciationKey } = source.language;
  const lexicon = new Lexicon(source.lexiconEntries, locale);
  const { words, slotLists } = compileWordsAndLists(source, lexicon);
  return {
    schemaVersion: PACK_SCHEMA_VERSION,
    code: source.code,
    version: 1,
    contentHash: '',
    locale,
    answerPrompt,
    showLabels,
    cardParts: compileCardParts(source.cards, lexicon),
    pronunciationKey: {
      summary: pronunciationKey.summary,
      sounds: Object.entries(pronunciationKey.sounds).map(([symbol, description]) => ({
        symbol,
        description,
      })),
    },
    emergencyNumbers,
    scenarios: compileScenarios(source),
    cities: compileCities(source),
    venues: compileVenues(source),
    notes: compileNotes(source),
    ...compilePhrases(source, lexicon, slotLists),
    slotLists,
    words,
  };
}

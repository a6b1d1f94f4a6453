import type { IntentCatalog } from '../schemas/catalog.schema.js';
import type { SourcePhrase } from '../schemas/phrase.schema.js';
import type { LanguageSource } from './load-source.js';

export interface PhraseItem {
  file: string;
  key: string;
  id: string;
  ownerType: 'scenario' | 'venue';
  ownerId: string;
  section?: string;
  sortOrder: number;
  phrase: SourcePhrase & { keywords?: string[] };
}

/** A phrase takes these properties from its intent, unless it sets them itself. */
function applyIntent(phrase: SourcePhrase, intents: IntentCatalog): PhraseItem['phrase'] {
  const { keywords, isKeyPhrase, isWidgetEligible, answerInput } =
    intents.get(phrase.intent ?? '') ?? {};
  return { keywords, isKeyPhrase, isWidgetEligible, answerInput, ...phrase };
}

export function listPhrases({ code, intents, scenarios, cities }: LanguageSource): PhraseItem[] {
  const scenarioPhrases = scenarios.flatMap(({ file, key: scenarioKey, data }) =>
    Object.entries(data.sections)
      .flatMap(([section, phrases]) =>
        Object.entries(phrases).map(([key, phrase]) => ({ section, key, phrase })),
      )
      .map((item, sortOrder): PhraseItem => ({
        ...item,
        phrase: applyIntent(item.phrase, intents),
        file,
        id: `${code}.${scenarioKey}.${item.key}`,
        ownerType: 'scenario',
        ownerId: `${code}.${scenarioKey}`,
        sortOrder,
      })),
  );
  const venuePhrases = cities.flatMap(({ file, key: cityKey, data }) =>
    Object.entries(data.venues).flatMap(([venueKey, venue]) =>
      Object.entries(venue.phrases).map(([phraseKey, phrase], sortOrder): PhraseItem => ({
        file,
        key: `${venueKey}.${phraseKey}`,
        id: `${code}.${cityKey}.${venueKey}.${phraseKey}`,
        ownerType: 'venue',
        ownerId: `${code}.${cityKey}.${venueKey}`,
        sortOrder,
        phrase,
      })),
    ),
  );
  return [...scenarioPhrases, ...venuePhrases];
}

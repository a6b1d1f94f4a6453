import type { LanguageSource } from './load-source.js';
import type { SourceLine, SourcePhrase } from './source.schema.js';

export interface PhraseItem {
  file: string;
  key: string;
  id: string;
  ownerType: 'scenario' | 'venue';
  ownerId: string;
  section?: string;
  sortOrder: number;
  phrase: SourcePhrase;
}

export interface LineItem {
  file: string;
  key: string;
  line: SourceLine;
}

export function listPhrases({ code, scenarios, cities }: LanguageSource): PhraseItem[] {
  const scenarioPhrases = scenarios.flatMap(({ file, key: scenarioKey, data }) =>
    Object.entries(data.sections)
      .flatMap(([section, phrases]) =>
        Object.entries(phrases).map(([key, phrase]) => ({ section, key, phrase })),
      )
      .map((item, sortOrder): PhraseItem => ({
        ...item,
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

/** Lists every line that can be spoken: phrases, responses and their feminine forms. */
export function listLines(source: LanguageSource): LineItem[] {
  return listPhrases(source)
    .flatMap(({ file, key, phrase }) => [
      { file, key, line: phrase },
      ...phrase.responses.map((line, index) => ({ file, key: `${key}.responses.${index}`, line })),
    ])
    .flatMap(({ file, key, line }) => [
      { file, key, line },
      ...(line.feminineForm ? [{ file, key: `${key}.feminineForm`, line: line.feminineForm }] : []),
    ]);
}

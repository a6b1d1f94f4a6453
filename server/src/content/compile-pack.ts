import { type Pack, PACK_SCHEMA_VERSION, type SpokenLine } from '../domain/pack.schema.js';
import { checkSource } from './checks/check-source.js';
import { ContentError } from './content-error.js';
import { Lexicon } from './pronunciation/lexicon.js';
import { listPhrases } from './source/list-source-items.js';
import type { LanguageSource } from './source/load-source.js';
import type { SourceLine } from './source/source.schema.js';

function compileScenarios({ code, catalog, scenarios }: LanguageSource): Pack['scenarios'] {
  return Object.entries(catalog)
    .filter(([key]) => scenarios.some(scenario => scenario.key === key))
    .map(([key, definition], sortOrder) => ({
      id: `${code}.${key}`,
      languageCode: definition.group === 'universal' ? null : code,
      key,
      ...definition,
      sortOrder,
    }));
}

function compilePlaces({ code, scenarios, cities }: LanguageSource) {
  const compileNote = (ownerType: 'scenario' | 'venue', ownerId: string, text: string) => ({
    id: `${ownerId}:note`,
    ownerType,
    ownerId,
    languageCode: code,
    text,
  });
  const places: Pick<Pack, 'cities' | 'venues' | 'notes'> = {
    cities: [],
    venues: [],
    notes: scenarios.map(({ key, data }) => compileNote('scenario', `${code}.${key}`, data.note)),
  };
  for (const { key: cityKey, data: city } of cities) {
    const cityId = `${code}.${cityKey}`;
    const { name, localName, countryCode, position, radiusKm } = city;
    places.cities.push({
      id: cityId,
      languageCode: code,
      name,
      localName,
      countryCode,
      ...position,
      radiusKm,
    });
    for (const [venueKey, venue] of Object.entries(city.venues)) {
      const id = `${cityId}.${venueKey}`;
      places.notes.push(compileNote('venue', id, venue.note));
      places.venues.push({
        id,
        cityId,
        name: venue.name,
        localName: venue.localName,
        kind: venue.kind,
        scenarioId: `${code}.${venue.scenario}`,
        ...venue.position,
        osmId: null,
        matchRadiusM: venue.matchRadiusM,
      });
    }
  }
  return places;
}

/** French spaces its high punctuation; a no-break space keeps the mark on the word's line. */
function attachPunctuation(target: string): string {
  return target.replace(/ (?=[?!:;»])|(?<=«) /g, '\u00a0');
}

function compilePhrases(source: LanguageSource): Pick<Pack, 'phrases' | 'responses'> {
  const lexicon = new Lexicon(source.lexiconEntries, source.language.locale);
  const compileLine = ({ target, pronunciation, audioText }: SourceLine): SpokenLine => ({
    target: attachPunctuation(target),
    pronunciation: pronunciation ?? lexicon.composePronunciation(target).pronunciation,
    audioText: attachPunctuation(audioText ?? target),
  });
  const items = listPhrases(source);
  return {
    phrases: items.map(({ id, ownerType, ownerId, section, sortOrder, phrase }) => ({
      id,
      languageCode: source.code,
      ownerType,
      ownerId,
      english: phrase.english,
      ...compileLine(phrase),
      sortOrder,
      section,
      speakerRole: phrase.speakerRole,
      dietaryRestriction: phrase.dietaryRestriction,
      feminineForm: phrase.feminineForm && compileLine(phrase.feminineForm),
    })),
    responses: items.flatMap(({ id, phrase }) =>
      phrase.responses.map((response, sortOrder) => ({
        id: `${id}:${sortOrder}`,
        phraseId: id,
        ...compileLine(response),
        meaning: response.meaning,
        sortOrder,
        suitability: response.suitability,
        feminineForm: response.feminineForm && compileLine(response.feminineForm),
      })),
    ),
  };
}

/** Returns version 1 with no venue linked. Throws a ContentError if `source` fails a check. */
export function compilePack(source: LanguageSource): Pack {
  const problems = checkSource(source);
  if (problems.length > 0) throw new ContentError(problems);

  const { locale, answerPrompt, emergencyNumbers, pronunciationKey } = source.language;
  return {
    schemaVersion: PACK_SCHEMA_VERSION,
    code: source.code,
    version: 1,
    locale,
    answerPrompt,
    pronunciationKey: {
      summary: pronunciationKey.summary,
      sounds: Object.entries(pronunciationKey.sounds).map(([symbol, description]) => ({
        symbol,
        description,
      })),
    },
    emergencyNumbers,
    scenarios: compileScenarios(source),
    ...compilePlaces(source),
    ...compilePhrases(source),
  };
}

import * as v from 'valibot';
import { RESTRICTION_KEYS } from './dietaryRestrictions';
import { LANGUAGE_CODES } from './languages';
import type { LanguageCode, Pack } from './models';
import { PackError } from './PackError';
import { UNIVERSAL_SCENARIO_KEYS } from './scenarioKeys';

const SUPPORTED_SCHEMA_VERSION = 1;

const id = v.string();
const languageCode = v.picklist(LANGUAGE_CODES);
const owner = { ownerType: v.picklist(['scenario', 'venue']), ownerId: id };
const position = { lat: v.number(), lon: v.number() };
const spokenLine = { target: v.string(), pronunciation: v.string(), audioText: v.string() };
const feminineForm = v.optional(v.object(spokenLine));

export const packSchema: v.GenericSchema<Pack> = v.object({
  schemaVersion: v.number(),
  code: languageCode,
  version: v.number(),
  locale: v.string(),
  answerPrompt: v.string(),
  pronunciationKey: v.object({
    summary: v.string(),
    sounds: v.array(v.object({ symbol: v.string(), description: v.string() })),
  }),
  emergencyNumbers: v.array(
    v.object({
      number: v.pipe(v.string(), v.digits()),
      label: v.string(),
      countryCodes: v.array(v.string()),
    }),
  ),
  scenarios: v.array(
    v.object({
      id,
      languageCode: v.nullable(languageCode),
      key: v.string(),
      title: v.string(),
      group: v.picklist(['universal', 'special', 'essentials']),
      osmTags: v.array(v.string()),
      sortOrder: v.number(),
    }),
  ),
  cities: v.array(
    v.object({
      id,
      languageCode,
      name: v.string(),
      localName: v.optional(v.string()),
      countryCode: v.string(),
      ...position,
      radiusKm: v.number(),
    }),
  ),
  venues: v.array(
    v.object({
      id,
      cityId: id,
      name: v.string(),
      localName: v.optional(v.string()),
      kind: v.optional(v.string()),
      scenarioId: id,
      ...position,
      osmId: v.nullable(v.string()),
      matchRadiusM: v.number(),
    }),
  ),
  notes: v.array(v.object({ id, ...owner, languageCode, text: v.string() })),
  phrases: v.array(
    v.object({
      id,
      languageCode,
      ...owner,
      english: v.string(),
      ...spokenLine,
      sortOrder: v.number(),
      section: v.optional(v.string()),
      speakerRole: v.picklist(['traveller', 'staff']),
      dietaryRestriction: v.optional(v.picklist(RESTRICTION_KEYS)),
      feminineForm,
    }),
  ),
  responses: v.array(
    v.object({
      id,
      phraseId: id,
      ...spokenLine,
      meaning: v.string(),
      sortOrder: v.number(),
      suitability: v.optional(v.picklist(['suitable', 'unsuitable', 'unknown'])),
      feminineForm,
    }),
  ),
});

const newerPackSchema = v.object({
  schemaVersion: v.pipe(v.number(), v.gtValue(SUPPORTED_SCHEMA_VERSION)),
});

function hasDanglingReference({ scenarios, cities, venues, phrases }: Pack): boolean {
  const ids = new Set([...scenarios, ...cities, ...venues].map(item => item.id));
  return (
    venues.some(venue => !ids.has(venue.cityId) || !ids.has(venue.scenarioId)) ||
    phrases.some(phrase => !ids.has(phrase.ownerId))
  );
}

function skipPhrasesWithoutResponse(pack: Pack): Pack {
  const answeredIds = new Set(pack.responses.map(response => response.phraseId));
  const phrases = pack.phrases.filter(phrase => {
    const isAnswered = answeredIds.has(phrase.id);
    if (!isAnswered) console.warn(`Skipped phrase "${phrase.id}": it has no response`);
    return isAnswered;
  });
  return { ...pack, phrases };
}

/** Returns the pack to import. Throws a PackError when `body` is not a usable pack. */
export function validatePack(body: unknown, expectedCode: LanguageCode): Pack {
  if (v.is(newerPackSchema, body)) throw new PackError('newerSchema');

  const result = v.safeParse(packSchema, body, { abortEarly: true });
  if (!result.success) throw new PackError('invalid', result.issues[0].message);

  const pack = result.output;
  if (pack.code !== expectedCode || hasDanglingReference(pack)) throw new PackError('invalid');

  const scenarioKeys = pack.scenarios.map(scenario => scenario.key);
  if (!UNIVERSAL_SCENARIO_KEYS.every(key => scenarioKeys.includes(key)))
    throw new PackError('incomplete');
  return skipPhrasesWithoutResponse(pack);
}

import { z } from 'zod';

export const PACK_SCHEMA_VERSION = 1;

export const languageCodeSchema = z
  .enum(['fr', 'it', 'es', 'de', 'pt', 'tr', 'cs', 'nl', 'el', 'ja'])
  .meta({ id: 'LanguageCode' });

export const scenarioGroupSchema = z.enum(['universal', 'special', 'essentials']);
export const speakerRoleSchema = z.enum(['traveller', 'staff']);
export const suitabilitySchema = z.enum(['suitable', 'unsuitable', 'unknown']);
export const dietaryRestrictionSchema = z
  .enum([
    'coeliac',
    'peanuts',
    'tree_nuts',
    'milk',
    'egg',
    'fish',
    'shellfish',
    'sesame',
    'soy',
    'vegetarian',
    'vegan',
    'halal',
    'kosher',
  ])
  .meta({ id: 'DietaryRestriction' });

const ownerTypeSchema = z.enum(['scenario', 'venue']);

const spokenLineSchema = z
  .object({ target: z.string(), pronunciation: z.string(), audioText: z.string() })
  .meta({ id: 'SpokenLine' });

const scenarioSchema = z
  .object({
    id: z.string(),
    languageCode: languageCodeSchema.nullable(),
    key: z.string(),
    title: z.string(),
    group: scenarioGroupSchema,
    osmTags: z.array(z.string()),
    sortOrder: z.int(),
  })
  .meta({ id: 'Scenario' });

const citySchema = z
  .object({
    id: z.string(),
    languageCode: languageCodeSchema,
    name: z.string(),
    localName: z.string().optional(),
    countryCode: z.string(),
    lat: z.number(),
    lon: z.number(),
    radiusKm: z.number(),
  })
  .meta({ id: 'City' });

const venueSchema = z
  .object({
    id: z.string(),
    cityId: z.string(),
    name: z.string(),
    localName: z.string().optional(),
    kind: z.string().optional().meta({ description: 'Shown instead of the scenario title.' }),
    scenarioId: z.string(),
    lat: z.number(),
    lon: z.number(),
    osmId: z.string().nullable(),
    matchRadiusM: z.int(),
  })
  .meta({ id: 'Venue' });

const culturalNoteSchema = z
  .object({
    id: z.string(),
    ownerType: ownerTypeSchema,
    ownerId: z.string(),
    languageCode: languageCodeSchema,
    text: z.string(),
  })
  .meta({ id: 'CulturalNote' });

const phraseSchema = z
  .object({
    id: z.string(),
    languageCode: languageCodeSchema,
    ownerType: ownerTypeSchema,
    ownerId: z.string(),
    english: z.string(),
    ...spokenLineSchema.shape,
    sortOrder: z.int(),
    section: z.string().optional(),
    speakerRole: speakerRoleSchema,
    dietaryRestriction: dietaryRestrictionSchema.optional(),
    feminineForm: spokenLineSchema.optional(),
  })
  .meta({ id: 'Phrase' });

const responseSchema = z
  .object({
    id: z.string(),
    phraseId: z.string(),
    ...spokenLineSchema.shape,
    meaning: z.string(),
    sortOrder: z.int(),
    suitability: suitabilitySchema.optional(),
    feminineForm: spokenLineSchema.optional(),
  })
  .meta({ id: 'Response' });

const pronunciationKeySchema = z
  .object({
    summary: z.string(),
    sounds: z.array(z.object({ symbol: z.string(), description: z.string() })),
  })
  .meta({ id: 'PronunciationKey' });

const emergencyNumberSchema = z
  .object({ number: z.string(), label: z.string(), countryCodes: z.array(z.string()) })
  .meta({ id: 'EmergencyNumber' });

export const packSchema = z
  .object({
    schemaVersion: z.int(),
    code: languageCodeSchema,
    version: z.int(),
    locale: z.string(),
    answerPrompt: z.string().meta({ description: '"Tap your answer", in the target language.' }),
    pronunciationKey: pronunciationKeySchema,
    emergencyNumbers: z.array(emergencyNumberSchema),
    scenarios: z.array(scenarioSchema),
    cities: z.array(citySchema),
    venues: z.array(venueSchema),
    notes: z.array(culturalNoteSchema),
    phrases: z.array(phraseSchema),
    responses: z.array(responseSchema),
  })
  .meta({ id: 'Pack' });

export type LanguageCode = z.infer<typeof languageCodeSchema>;
export type SpokenLine = z.infer<typeof spokenLineSchema>;
export type Pack = z.infer<typeof packSchema>;
export type Venue = z.infer<typeof venueSchema>;

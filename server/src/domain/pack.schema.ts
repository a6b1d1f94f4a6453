import { z } from 'zod';
import { cardPartsSchema, showLabelsSchema } from './pack-cards.schema.js';
import {
  answerSchema,
  countryCodesSchema,
  createOpenSetSchema,
  fillInShape,
  lineSchema,
  slotListSchema,
  spokenLineSchema,
  SUITABILITIES,
} from './pack-line.schema.js';

export const PACK_SCHEMA_VERSION = 2;

export const languageCodeSchema = z
  .enum(['fr', 'it', 'es', 'de', 'pt', 'tr', 'cs', 'nl', 'el', 'ja'])
  .meta({ id: 'LanguageCode' });

export const SCENARIO_GROUPS = ['universal', 'special', 'trip', 'essentials'] as const;
export const CARD_KINDS = ['health', 'access', 'address'] as const;
export const ANSWER_INPUTS = ['number', 'platform', 'price', 'time', 'dose'] as const;
export const WORD_TOPICS = ['menu', 'sign', 'number', 'vocabulary'] as const;

export const speakerRoleSchema = z.enum(['traveller', 'staff']);
const ownerTypeSchema = z.enum(['scenario', 'venue']);

const scenarioSchema = z
  .object({
    id: z.string(),
    languageCode: languageCodeSchema.nullable(),
    key: z.string(),
    title: z.string(),
    group: createOpenSetSchema(SCENARIO_GROUPS),
    osmTags: z.array(z.string()),
    iconName: z.string().optional(),
    tone: z.string().optional(),
    servesFood: z.boolean().optional().meta({ description: 'The food card applies here.' }),
    cardKinds: z.array(createOpenSetSchema(CARD_KINDS)).optional(),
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
    englishName: z.string().optional(),
    kind: z.string().optional().meta({ description: 'Shown instead of the scenario title.' }),
    scenarioId: z.string(),
    lat: z.number(),
    lon: z.number(),
    osmId: z.string().nullable(),
    matchRadiusM: z.int(),
    isLargeSite: z.boolean().optional().meta({ description: 'It covers all of matchRadiusM.' }),
  })
  .meta({ id: 'Venue' });

const culturalNoteSchema = z
  .object({
    id: z.string(),
    ownerType: ownerTypeSchema,
    ownerId: z.string(),
    languageCode: languageCodeSchema,
    text: z.string(),
    countryCodes: countryCodesSchema,
  })
  .meta({ id: 'CulturalNote' });

const phraseSchema = z
  .object({
    id: z.string(),
    languageCode: languageCodeSchema,
    ownerType: ownerTypeSchema,
    ownerId: z.string(),
    ...lineSchema.shape,
    ...fillInShape,
    sortOrder: z.int(),
    section: z.string().optional(),
    speakerRole: speakerRoleSchema,
    dietaryRestriction: z.string().optional(),
    intent: z.string().optional(),
    keywords: z.array(z.string()).optional(),
    isKeyPhrase: z.boolean().optional(),
    isSmallTalk: z.boolean().optional(),
    isWidgetEligible: z.boolean().optional(),
    answerInput: createOpenSetSchema(ANSWER_INPUTS).optional(),
    countryCodes: countryCodesSchema,
  })
  .meta({ id: 'Phrase' });

const responseSchema = z
  .object({
    id: z.string(),
    phraseId: z.string(),
    ...spokenLineSchema.shape,
    meaning: z.string(),
    sortOrder: z.int(),
    suitability: createOpenSetSchema(SUITABILITIES).optional(),
    feminineForm: spokenLineSchema.optional(),
    ...fillInShape,
    answers: z.array(answerSchema).optional(),
    countryCodes: countryCodesSchema,
  })
  .meta({ id: 'Response' });

const wordSchema = z
  .object({
    id: z.string(),
    key: z.string(),
    topic: createOpenSetSchema(WORD_TOPICS),
    category: z.string(),
    ...spokenLineSchema.shape,
    english: z.string().meta({ description: 'A number is in digits.' }),
    description: z.string().optional(),
    usualIngredients: z.array(z.string()).optional(),
    keywords: z.array(z.string()).optional(),
    countryCodes: countryCodesSchema,
  })
  .meta({ id: 'Word' });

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
    contentHash: z.string(),
    locale: z.string(),
    answerPrompt: z.string().meta({ description: '"Tap your answer", in the target language.' }),
    showLabels: showLabelsSchema,
    cardParts: cardPartsSchema,
    pronunciationKey: pronunciationKeySchema,
    emergencyNumbers: z.array(emergencyNumberSchema),
    scenarios: z.array(scenarioSchema),
    cities: z.array(citySchema),
    venues: z.array(venueSchema),
    notes: z.array(culturalNoteSchema),
    phrases: z.array(phraseSchema),
    responses: z.array(responseSchema),
    slotLists: z.array(slotListSchema),
    words: z.array(wordSchema),
  })
  .meta({ id: 'Pack' });

export type LanguageCode = z.infer<typeof languageCodeSchema>;
export type Pack = z.infer<typeof packSchema>;
export type Venue = z.infer<typeof venueSchema>;
export type Word = z.infer<typeof wordSchema>;

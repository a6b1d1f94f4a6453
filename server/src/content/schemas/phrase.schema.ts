import { z } from 'zod';
import { ANSWER_INPUTS, speakerRoleSchema } from '../../domain/pack.schema.js';
import { FOOD_ITEM_KEYS } from './cards.schema.js';
import {
  countryCodeSchema,
  countryCodesSchema,
  fillInLineSchema,
  keySchema,
  textSchema,
} from './line.schema.js';

const DEFAULT_MATCH_RADIUS_M = 75;

const positionSchema = z
  .tuple([z.number().min(-90).max(90), z.number().min(-180).max(180)])
  .transform(([lat, lon]) => ({ lat, lon }));

const responseSchema = fillInLineSchema
  .omit({ english: true })
  .extend({
    meaning: textSchema,
    // Only the reply to a whole card can be `suitable`.
    suitability: z.enum(['unsuitable', 'unknown']).optional(),
    answers: z.array(fillInLineSchema).min(2).max(3).optional(),
    countryCodes: countryCodesSchema.optional(),
  })
  .transform(({ meaning, ...response }) => ({ ...response, english: meaning }));

const phraseSchema = fillInLineSchema.extend({
  intent: z.string().optional(),
  speakerRole: speakerRoleSchema.default('traveller'),
  dietaryRestriction: z.enum(['coeliac', ...FOOD_ITEM_KEYS]).optional(),
  isKeyPhrase: z.literal(true).optional(),
  isSmallTalk: z.literal(true).optional(),
  isWidgetEligible: z.boolean().optional(),
  answerInput: z.enum(ANSWER_INPUTS).optional(),
  countryCodes: countryCodesSchema.optional(),
  responses: z.array(responseSchema).min(1, 'A phrase needs at least 1 response'),
});

const phrasesSchema = z.record(keySchema, phraseSchema);

export const scenarioFileSchema = z.strictObject({
  note: textSchema,
  countryNotes: z
    .array(z.strictObject({ countryCodes: countryCodesSchema, text: textSchema }))
    .default([]),
  sections: z.record(z.string(), phrasesSchema),
});

const venueSchema = z.strictObject({
  name: textSchema,
  localName: textSchema.optional(),
  englishName: textSchema.optional(),
  kind: z
    .string()
    .regex(/^\p{Lu}\S*( (\p{Lu}\S*|and|of))*$/u, 'Expected Title Case')
    .optional(),
  scenario: z.string(),
  position: positionSchema,
  matchRadiusM: z.int().min(20).max(3000).default(DEFAULT_MATCH_RADIUS_M),
  note: textSchema,
  phrases: phrasesSchema,
});

export const cityFileSchema = z.strictObject({
  name: textSchema,
  localName: textSchema.optional(),
  countryCode: countryCodeSchema,
  position: positionSchema,
  radiusKm: z.number().positive().max(60),
  venues: z.record(keySchema, venueSchema),
});

export type SourcePhrase = z.infer<typeof phraseSchema>;
export type ScenarioFile = z.infer<typeof scenarioFileSchema>;
export type CityFile = z.infer<typeof cityFileSchema>;

import { z } from 'zod';
import {
  dietaryRestrictionSchema,
  scenarioGroupSchema,
  speakerRoleSchema,
  suitabilitySchema,
} from '../../domain/pack.schema.js';
import { getTagValue } from '../../domain/osm-tags.js';

const DEFAULT_MATCH_RADIUS_M = 75;

const textSchema = z
  .string()
  .trim()
  .min(1)
  .transform(text => text.normalize('NFC').replaceAll("'", '’'));

// JavaScript reorders integer-like object keys, so a key must contain a letter to keep its order.
export const keySchema = z
  .string()
  .regex(/^(?=.*[a-z])[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a kebab-case ASCII key with a letter');

const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/);
const positionSchema = z
  .tuple([z.number().min(-90).max(90), z.number().min(-180).max(180)])
  .transform(([lat, lon]) => ({ lat, lon }));

const lineSchema = z.strictObject({
  target: textSchema,
  pronunciation: textSchema.optional(),
  audioText: textSchema.optional(),
});

const feminineFormSchema = z
  .union([textSchema, lineSchema])
  .transform((form): z.infer<typeof lineSchema> =>
    typeof form === 'string' ? { target: form } : form,
  );

const responseSchema = lineSchema.extend({
  meaning: textSchema,
  suitability: suitabilitySchema.optional(),
  feminineForm: feminineFormSchema.optional(),
});

const phraseSchema = lineSchema.extend({
  english: textSchema,
  speakerRole: speakerRoleSchema.default('traveller'),
  dietaryRestriction: dietaryRestrictionSchema.optional(),
  feminineForm: feminineFormSchema.optional(),
  responses: z.array(responseSchema).min(1, 'A phrase needs at least 1 response'),
});

const phrasesSchema = z.record(keySchema, phraseSchema);

export const scenarioFileSchema = z.strictObject({
  note: textSchema,
  sections: z.record(z.string(), phrasesSchema),
});

const venueSchema = z.strictObject({
  name: textSchema,
  localName: textSchema.optional(),
  kind: textSchema.optional(),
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

export const languageFileSchema = z.strictObject({
  name: textSchema,
  nativeName: textSchema,
  locale: z.string().regex(/^[a-z]{2}-[A-Z]{2}$/),
  answerPrompt: textSchema,
  emergencyNumbers: z
    .array(
      z.strictObject({
        number: z.string().regex(/^\d+$/),
        label: textSchema,
        countryCodes: z.array(countryCodeSchema).min(1),
      }),
    )
    .min(1),
  pronunciationKey: z.strictObject({
    summary: textSchema,
    plainLetters: z.array(z.string().min(1)),
    sounds: z.record(z.string().min(1), textSchema),
  }),
});

const scenarioDefinitionSchema = z.strictObject({
  title: textSchema,
  group: scenarioGroupSchema,
  osmTags: z.array(z.string().regex(/^[a-z_:]+=[a-z_]+$/)),
});

export const scenarioCatalogSchema = z
  .record(z.string(), scenarioDefinitionSchema)
  .superRefine((catalog, context) => {
    const tags = [...new Set(Object.values(catalog).flatMap(({ osmTags }) => osmTags))];
    for (const tag of tags) {
      const firstTag = tags.find(other => getTagValue(other) === getTagValue(tag));
      if (firstTag !== tag) context.addIssue(`${firstTag} and ${tag} would be the same category`);
    }
  });

export type SourceLine = z.infer<typeof lineSchema>;
export type SourcePhrase = z.infer<typeof phraseSchema>;
export type ScenarioFile = z.infer<typeof scenarioFileSchema>;
export type CityFile = z.infer<typeof cityFileSchema>;
export type LanguageFile = z.infer<typeof languageFileSchema>;
export type ScenarioCatalog = z.infer<typeof scenarioCatalogSchema>;

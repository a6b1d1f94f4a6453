import { z } from 'zod';
import { getTagValue } from '../../domain/osm-tags.js';
import { ANSWER_INPUTS, CARD_KINDS, SCENARIO_GROUPS } from '../../domain/pack.schema.js';
import { snakeCaseKeySchema, textSchema } from './line.schema.js';
import { usualIngredientsSchema } from './words.schema.js';

const scenarioDefinitionSchema = z.strictObject({
  title: textSchema,
  group: z.enum(SCENARIO_GROUPS),
  iconName: z.string().optional(),
  tone: z.enum(['primary', 'success', 'warning', 'danger', 'violet']).optional(),
  servesFood: z.boolean().optional(),
  cardKinds: z.array(z.enum(CARD_KINDS)).optional(),
  linkGroup: z.enum(['food', 'sight', 'retail']).optional(),
  osmTags: z.array(z.string().regex(/^[a-z_:]+=[a-z_]+$/)),
  minorOsmTags: z.array(z.string()).optional(),
});

export const scenarioCatalogSchema = z
  .record(z.string(), scenarioDefinitionSchema)
  .superRefine((catalog, context) => {
    const tags = [...new Set(Object.values(catalog).flatMap(({ osmTags }) => osmTags))];
    for (const tag of tags) {
      const firstTag = tags.find(other => getTagValue(other) === getTagValue(tag));
      if (firstTag !== tag) context.addIssue(`${firstTag} and ${tag} would be the same category`);
    }
    for (const tag of Object.values(catalog).flatMap(({ minorOsmTags = [] }) => minorOsmTags)) {
      if (!tags.includes(tag)) context.addIssue(`${tag} is in minorOsmTags, but in no osmTags`);
    }
  });

/** Reads `group → key → entry` as `key → entry`, where each entry names its group. */
function createGroupedSchema<Entry extends object>(entrySchema: z.ZodType<Entry>) {
  return z
    .record(z.string(), z.record(snakeCaseKeySchema, entrySchema))
    .transform((groups, context) => {
      const entries = new Map<string, Entry & { groupKey: string }>();
      for (const [groupKey, group] of Object.entries(groups)) {
        for (const [key, entry] of Object.entries(group)) {
          if (entries.has(key)) context.addIssue(`The key "${key}" occurs twice`);
          entries.set(key, { ...entry, groupKey });
        }
      }
      return entries;
    });
}

const keywordsSchema = z.array(z.coerce.string()).optional();

/** Grouped by scenario. */
export const intentCatalogSchema = createGroupedSchema(
  z.strictObject({
    gloss: textSchema,
    keywords: keywordsSchema,
    isKeyPhrase: z.literal(true).optional(),
    isFillIn: z.literal(true).optional(),
    isWidgetEligible: z.literal(true).optional(),
    answerInput: z.enum(ANSWER_INPUTS).optional(),
  }),
);

/** Grouped by category. */
export const vocabularyCatalogSchema = createGroupedSchema(
  z.strictObject({
    english: textSchema,
    keywords: keywordsSchema,
    usualIngredients: usualIngredientsSchema.optional(),
  }),
);

export type ScenarioCatalog = z.infer<typeof scenarioCatalogSchema>;
export type IntentCatalog = z.infer<typeof intentCatalogSchema>;
export type VocabularyCatalog = z.infer<typeof vocabularyCatalogSchema>;

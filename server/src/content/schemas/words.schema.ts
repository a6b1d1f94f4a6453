import { z } from 'zod';
import {
  acceptTargetText,
  countryCodesSchema,
  snakeCaseKeySchema,
  spokenLineSchema,
  textSchema,
} from './line.schema.js';

export const usualIngredientsSchema = z.array(
  z.enum([
    'gluten',
    'buckwheat',
    'crustaceans',
    'molluscs',
    'egg',
    'fish',
    'peanuts',
    'soy',
    'milk',
    'tree_nuts',
    'celery',
    'mustard',
    'sesame',
    'sulphites',
    'lupin',
    'meat',
    'pork',
    'offal',
    'alcohol',
  ]),
);

const signSchema = spokenLineSchema.extend({
  english: textSchema,
  description: textSchema.optional(),
  countryCodes: countryCodesSchema.optional(),
});

const menuWordSchema = signSchema.extend({
  description: textSchema,
  usualIngredients: usualIngredientsSchema.optional(),
});

export const menuFileSchema = z.record(z.string(), z.record(snakeCaseKeySchema, menuWordSchema));
export const signFileSchema = z.record(z.string(), z.record(snakeCaseKeySchema, signSchema));

export const numberFileSchema = z.record(
  z.string().regex(/^\d+(_[a-z]+)?$/, 'Expected digits, and a suffix such as _be for a variant'),
  acceptTargetText(signSchema.omit({ english: true })),
);

export const vocabularyFileSchema = z.record(z.string(), acceptTargetText(spokenLineSchema));

export interface WordFiles {
  menu: z.infer<typeof menuFileSchema>;
  sign: z.infer<typeof signFileSchema>;
  number: z.infer<typeof numberFileSchema>;
  vocabulary: z.infer<typeof vocabularyFileSchema>;
}

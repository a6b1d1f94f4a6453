import { z } from 'zod';
import {
  CARD_GROUP_KEYS,
  CARD_QUESTION_KEYS,
  createCardGroupSchema,
  createKeyedSchema,
} from '../../domain/pack-cards.schema.js';
import { SUITABILITIES } from '../../domain/pack-line.schema.js';
import { lineSchema } from './line.schema.js';

/** The EU's fourteen allergens, Japan's mandatory ones, lactose and the diets. */
export const FOOD_ITEM_KEYS = [
  'gluten',
  'wheat',
  'buckwheat',
  'peanuts',
  'tree_nuts',
  'walnut',
  'cashew',
  'milk',
  'egg',
  'fish',
  'shellfish',
  'crustaceans',
  'prawn',
  'crab',
  'molluscs',
  'soy',
  'sesame',
  'celery',
  'mustard',
  'sulphites',
  'lupin',
  'lactose',
  'vegetarian',
  'vegan',
  'halal',
  'kosher',
  'pork',
  'alcohol',
] as const;

export const ACCESS_ITEM_KEYS = [
  'wheelchair',
  'limited_walking',
  'blind',
  'low_vision',
  'deaf',
  'hard_of_hearing',
  'assistance_dog',
] as const;

const questionSchema = lineSchema.extend({
  responses: z.array(lineSchema.extend({ suitability: z.enum(SUITABILITIES).optional() })).min(2),
});

export const cardsFileSchema = z.strictObject({
  healthTitle: lineSchema,
  addressTitle: lineSchema,
  precaution: lineSchema,
  groups: createKeyedSchema(CARD_GROUP_KEYS, createCardGroupSchema(lineSchema)).strict(),
  questions: createKeyedSchema(CARD_QUESTION_KEYS, questionSchema).strict(),
  items: createKeyedSchema(
    [...FOOD_ITEM_KEYS, ...ACCESS_ITEM_KEYS],
    lineSchema.extend({ detail: lineSchema.optional() }),
  ).strict(),
});

export type CardsFile = z.infer<typeof cardsFileSchema>;

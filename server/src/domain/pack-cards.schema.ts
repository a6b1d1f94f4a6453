import { z } from 'zod';
import { createOpenSetSchema, lineSchema, SUITABILITIES } from './pack-line.schema.js';

/** Generic over the line, so that the source format and the pack share one structure. */
export function createCardGroupSchema<Line extends z.ZodType>(line: Line) {
  const statements = z.object({
    self: line,
    son: line,
    daughter: line,
    malePartner: line,
    femalePartner: line,
  });
  return z.object({ title: line, statements });
}

export const CARD_GROUP_KEYS = [
  'allergy',
  'coeliac',
  'intolerance',
  'diet',
  'condition',
  'medicine',
  'medicineAllergy',
  'access',
] as const;

/** `allergy` ends a food card with an allergy or coeliac disease, and `diet` any other food card. */
export const CARD_QUESTION_KEYS = ['allergy', 'diet', 'health', 'access', 'address'] as const;

const cardGroupSchema = createCardGroupSchema(lineSchema).meta({ id: 'CardGroup' });

const cardResponseSchema = z
  .object({ ...lineSchema.shape, suitability: createOpenSetSchema(SUITABILITIES).optional() })
  .meta({ id: 'CardResponse' });

const cardQuestionSchema = z
  .object({ ...lineSchema.shape, responses: z.array(cardResponseSchema) })
  .meta({ id: 'CardQuestion' });

const cardItemSchema = z
  .object({ key: z.string(), ...lineSchema.shape, detail: lineSchema.optional() })
  .meta({ id: 'CardItem' });

export function createKeyedSchema<Key extends string, Value extends z.ZodType>(
  keys: readonly Key[],
  value: Value,
) {
  return z.object(Object.fromEntries(keys.map(key => [key, value])) as Record<Key, Value>);
}

export const cardPartsSchema = z
  .object({
    healthTitle: lineSchema,
    addressTitle: lineSchema,
    precaution: lineSchema,
    groups: createKeyedSchema(CARD_GROUP_KEYS, cardGroupSchema),
    questions: createKeyedSchema(CARD_QUESTION_KEYS, cardQuestionSchema),
    /** Allergens, diets and access needs. Any other item of a card is a vocabulary word. */
    items: z.array(cardItemSchema),
  })
  .meta({ id: 'CardParts' });

export const SHOW_LABEL_KEYS = [
  'noneOfThese',
  'dontKnow',
  'otherAnswer',
  'enterNumber',
  'enterPlatform',
  'enterPrice',
  'enterTime',
  'platform',
  'deleteDigit',
  'doseAmount',
  'tablets',
  'millilitres',
  'drops',
  'sachets',
  'puffs',
  'doseFrequency',
  'doseMeal',
  'withFood',
  'beforeFood',
  'afterFood',
  'withOrWithoutFood',
] as const;

export const showLabelsSchema = createKeyedSchema(SHOW_LABEL_KEYS, z.string()).meta({
  id: 'ShowLabels',
  description: 'What the other person reads in Show. `platform` marks its value as `{number}`.',
});

export type CardParts = z.infer<typeof cardPartsSchema>;

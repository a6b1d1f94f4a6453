import { z } from 'zod';

/** A string whose known values may grow within one schema version. Clients ignore the others. */
export function createOpenSetSchema(knownValues: readonly string[]) {
  return z.string().meta({ description: `An open set: ${knownValues.join(', ')}.` });
}

export const SUITABILITIES = ['suitable', 'unsuitable', 'unknown'] as const;
export const PICKER_KINDS = ['stepper', 'clock', 'day', 'choice'] as const;

export const countryCodesSchema = z
  .array(z.string())
  .optional()
  .meta({ description: 'The only countries in which this holds. Absent when it holds in all.' });

export const spokenLineSchema = z
  .object({ target: z.string(), pronunciation: z.string(), audioText: z.string() })
  .meta({ id: 'SpokenLine' });

export const lineSchema = z
  .object({
    ...spokenLineSchema.shape,
    english: z.string(),
    feminineForm: spokenLineSchema.optional(),
  })
  .meta({ id: 'Line' });

const slotSchema = z
  .object({ name: z.string(), listId: z.string(), defaultValue: z.string() })
  .meta({ id: 'Slot' });

/** A fill-in has both fields. `template` marks each slot as `{name}`. */
export const fillInShape = {
  slots: z.array(slotSchema).optional(),
  template: lineSchema.optional(),
};

export const answerSchema = z
  .object({ ...lineSchema.shape, ...fillInShape })
  .meta({ id: 'Answer' });

const slotItemSchema = z
  .object({
    value: z.string().meta({ description: 'An integer in a stepper, and HH:MM in a clock.' }),
    label: z.string(),
    ...lineSchema.shape,
    wordId: z.string().optional(),
  })
  .meta({ id: 'SlotItem' });

export const slotListSchema = z
  .object({
    id: z.string(),
    label: z.string(),
    picker: createOpenSetSchema(PICKER_KINDS),
    items: z.array(slotItemSchema),
    /** The carrier of typed text, which it marks as `{text}`. */
    typedTemplate: lineSchema.optional(),
  })
  .meta({ id: 'SlotList' });

export type SpokenLine = z.infer<typeof spokenLineSchema>;
export type Line = z.infer<typeof lineSchema>;
export type Answer = z.infer<typeof answerSchema>;
export type SlotList = z.infer<typeof slotListSchema>;

import { z } from 'zod';
import { PICKER_KINDS } from '../../domain/pack-line.schema.js';
import { lineSchema, textSchema } from './line.schema.js';

export const listFileSchema = z.strictObject({
  label: textSchema,
  picker: z.enum(PICKER_KINDS),
  default: z.coerce.string(),
  typed: lineSchema.optional(),
  /** Links items to the words with the same key. Without `items`, those words are the items. */
  wordCategories: z.array(z.string()).default([]),
  items: z
    .record(z.string().regex(/^[a-z0-9_:]+$/), lineSchema.extend({ label: textSchema.optional() }))
    .optional(),
});

export type ListFile = z.infer<typeof listFileSchema>;

import { z } from 'zod';

export const textSchema = z
  .string()
  .trim()
  .min(1)
  .transform(text => text.normalize('NFC').replaceAll("'", '’'));

// JavaScript reorders integer-like object keys, so a key must contain a letter to keep its order.
export const keySchema = z
  .string()
  .regex(/^(?=.*[a-z])[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a kebab-case ASCII key with a letter');

export const snakeCaseKeySchema = z
  .string()
  .regex(/^[a-z0-9]+(_[a-z0-9]+)*$/, 'Expected a snake_case ASCII key');

export const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/);
export const countryCodesSchema = z.array(countryCodeSchema).min(1);

export const spokenLineSchema = z.strictObject({
  target: textSchema,
  pronunciation: textSchema.optional(),
  audioText: textSchema.optional(),
});

/** Lets a line that has only a `target` be written as its text. */
export function acceptTargetText<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(value => (typeof value === 'string' ? { target: value } : value), schema);
}

export const lineSchema = spokenLineSchema.extend({
  english: textSchema,
  feminineForm: acceptTargetText(spokenLineSchema).optional(),
});

/** `list`, or `list=value` where the phrase's default differs from the list's. */
const slotSchema = z
  .string()
  .regex(/^\w+(=[\w:]+)?$/, 'Expected LIST or LIST=VALUE')
  .transform(text => {
    const [listKey = '', defaultValue] = text.split('=');
    return { listKey, defaultValue };
  });

export const fillInLineSchema = lineSchema.extend({
  slots: z.record(z.string().regex(/^[a-z_]+$/), slotSchema).optional(),
});

export type SourceSpokenLine = z.infer<typeof spokenLineSchema>;
export type SourceLine = z.infer<typeof lineSchema>;
export type SourceFillInLine = z.infer<typeof fillInLineSchema>;

import { z } from 'zod';
import { createKeyedSchema, SHOW_LABEL_KEYS } from '../../domain/pack-cards.schema.js';
import { countryCodesSchema, textSchema } from './line.schema.js';

export const languageFileSchema = z.strictObject({
  name: textSchema,
  nativeName: textSchema,
  locale: z.string().regex(/^[a-z]{2}-[A-Z]{2}$/),
  answerPrompt: textSchema,
  showLabels: createKeyedSchema(SHOW_LABEL_KEYS, textSchema)
    .strict()
    .refine(labels => labels.platform.includes('{number}'), 'platform must contain {number}'),
  emergencyNumbers: z
    .array(
      z.strictObject({
        number: z.string().regex(/^\d+$/),
        label: textSchema,
        countryCodes: countryCodesSchema,
      }),
    )
    .min(1),
  pronunciationKey: z.strictObject({
    summary: textSchema,
    plainLetters: z.array(z.string().min(1)),
    sounds: z.record(z.string().min(1), textSchema),
  }),
  /** The reason for each intent that makes no sense in this language. */
  excludedIntents: z.record(z.string(), textSchema).default({}),
});

/** The reason for each released scenario, city, venue or phrase id that is removed on purpose. */
export const withdrawnFileSchema = z.record(z.string(), textSchema);

export type LanguageFile = z.infer<typeof languageFileSchema>;

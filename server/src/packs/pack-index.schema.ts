import { z } from 'zod';
import { languageCodeSchema } from '../domain/pack.schema.js';
import { placeIndexEntrySchema } from '../domain/place-index.schema.js';

export const packIndexEntrySchema = z
  .object({
    code: languageCodeSchema,
    version: z.int(),
    contentHash: z.string().meta({ description: "Changes whenever the pack's content does." }),
    sizeBytes: z.int().meta({ description: 'Size of the uncompressed JSON in UTF-8.' }),
    textLength: z.int().meta({ description: 'UTF-16 length of the uncompressed JSON.' }),
    placeIndexes: z
      .array(placeIndexEntrySchema)
      .optional()
      .meta({ description: "One for each of the pack's countries that has imported places." }),
  })
  .meta({ id: 'PackIndexEntry' });

export type PackIndexEntry = z.infer<typeof packIndexEntrySchema>;

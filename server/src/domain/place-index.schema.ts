import { z } from 'zod';

export const placeIndexEntrySchema = z
  .object({
    countryCode: z.string(),
    contentHash: z.string(),
    partCount: z.int(),
    sizeBytes: z.int().meta({ description: 'Size of all parts with gzip.' }),
  })
  .meta({ id: 'PlaceIndexEntry' });

const pathSchema = z.array(z.number()).meta({
  description:
    'Latitude and longitude in turn, in units of 0.00001°. Each pair is the offset from the ' +
    "previous one, and the first from the tile's south-west corner.",
});

const placeGroupSchema = z
  .object({
    categories: z.array(z.string()),
    isMinor: z.boolean().optional(),
    osmId: z.string().optional().meta({ description: 'Only if a venue is linked to the place.' }),
    positions: pathSchema,
    outline: z.array(pathSchema).optional(),
  })
  .meta({ id: 'PlaceGroup' });

const placeTileSchema = z
  .object({
    south: z.int(),
    west: z.int(),
    north: z.int(),
    east: z.int(),
    groups: z.array(placeGroupSchema),
  })
  .meta({ id: 'PlaceTile', description: 'The bounds contain every position and outline.' });

export const placeIndexPartSchema = z.array(placeTileSchema);

export type PlaceIndexEntry = z.infer<typeof placeIndexEntrySchema>;
export type PlaceGroup = z.infer<typeof placeGroupSchema>;
export type PlaceTile = z.infer<typeof placeTileSchema>;

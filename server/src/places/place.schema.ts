import { z } from 'zod';

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const nearbyRequestSchema = positionSchema
  .extend({ radiusM: z.number().min(50).max(500) })
  .meta({ id: 'NearbyRequest' });

export const placeSchema = z
  .object({
    osmId: z.string().meta({
      description: '`node/1`, `way/1`, `relation/1`, or `venue/<venue id>` for an unlinked venue.',
    }),
    name: z.string().nullable(),
    category: z.string().meta({ description: "The value of one of a scenario's osmTags." }),
    otherCategories: z.array(z.string()).optional().meta({ description: 'Its further uses.' }),
    isMinor: z.boolean().optional().meta({ description: 'A numerous kind, such as a bus stop.' }),
    outline: z
      .array(z.array(z.array(z.number())))
      .nullish()
      .meta({ description: "A mapped site's outer ring, then its holes, as [lat, lon] pairs." }),
    lat: z.number(),
    lon: z.number(),
    distanceM: z
      .number()
      .meta({ description: 'Measured to the extent of a large site; 0 inside.' }),
  })
  .meta({ id: 'Place' });

export type NearbyRequest = z.infer<typeof nearbyRequestSchema>;
export type Place = z.infer<typeof placeSchema>;

import { z } from 'zod';
import type { Position } from '../../domain/distance.js';
import type { OsmTags } from '../../domain/osm-tags.js';
import { positionSchema } from '../place.schema.js';
import type { OsmFeature, TagFilter } from './osm-element.js';

const OSM_ID_PATTERN = /^(node|way|relation)\/\d+$/;

const pointSchema = z
  .tuple([z.number(), z.number()], z.number())
  .transform(([lon, lat]) => ({ lat, lon }))
  .pipe(positionSchema);
const lineSchema = z.array(pointSchema);
const outerRingSchema = z.array(lineSchema).transform(([outerRing = []]) => outerRing);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: pointSchema }),
  z.object({ type: z.literal(['LineString', 'MultiPoint']), coordinates: lineSchema }),
  z.object({ type: z.literal('Polygon'), coordinates: outerRingSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(outerRingSchema) }),
]);

const collectionSchema = z.object({
  features: z.array(
    z.object({
      id: z.unknown().optional(),
      properties: z.record(z.string(), z.unknown()).nullish(),
      geometry: geometrySchema.nullable(),
    }),
  ),
});

function listLines(geometry: z.infer<typeof geometrySchema> | null): Position[][] {
  if (!geometry) return [];
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiLineString':
    case 'MultiPolygon':
      return geometry.coordinates;
    default:
      return [geometry.coordinates];
  }
}

/** Drops Overpass turbo's metadata objects, and the nulls that GIS tools write for absent tags. */
function selectTags(properties: Record<string, unknown>): OsmTags {
  return Object.fromEntries(
    Object.entries(properties).flatMap(([key, value]) =>
      typeof value === 'string' ? [[key, value]] : [],
    ),
  );
}

export function* readGeoJson(document: unknown, isRelevant: TagFilter): Generator<OsmFeature> {
  for (const [index, feature] of collectionSchema.parse(document).features.entries()) {
    const tags = selectTags(feature.properties ?? {});
    if (!isRelevant(tags)) continue;
    const osmId = [tags['@id'], feature.id, tags.id]
      .map(String)
      .find(id => OSM_ID_PATTERN.test(id));
    if (!osmId) {
      throw new Error(`features.${index} has no id such as "node/1"; export from Overpass turbo`);
    }
    yield { osmId, tags, lines: listLines(feature.geometry) };
  }
}

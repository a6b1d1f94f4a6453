import { z } from 'zod';
import type { Position } from '../../domain/distance.js';
import type { OsmTags } from '../../domain/osm-tags.js';
import { positionSchema } from '../place.schema.js';
import { findOsmId } from './find-osm-id.js';
import type { OsmFeature, TagFilter } from './osm-element.js';

const pointSchema = z
  .tuple([z.number(), z.number()], z.number())
  .transform(([lon, lat]) => ({ lat, lon }))
  .refine(
    position => positionSchema.safeParse(position).success,
    'Expected degrees; convert with "ogr2ogr -t_srs EPSG:4326 OUTPUT.geojson FILE"',
  );
const lineSchema = z.array(pointSchema);
const linesSchema = z.array(lineSchema);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: pointSchema }),
  z.object({ type: z.literal(['LineString', 'MultiPoint']), coordinates: lineSchema }),
  z.object({ type: z.literal(['Polygon', 'MultiLineString']), coordinates: linesSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(linesSchema) }),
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

/** The first line of each part is its outline, and the others are its holes. */
function listParts(geometry: z.infer<typeof geometrySchema> | null): Position[][][] {
  switch (geometry?.type) {
    case undefined:
      return [];
    case 'Point':
      return [[[geometry.coordinates]]];
    case 'LineString':
    case 'MultiPoint':
      return [[geometry.coordinates]];
    case 'Polygon':
      return [geometry.coordinates];
    case 'MultiLineString':
      return geometry.coordinates.map(line => [line]);
    case 'MultiPolygon':
      return geometry.coordinates;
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

export function* readGeoJson(
  document: unknown,
  isRelevant: TagFilter,
): Generator<OsmFeature, void> {
  for (const [index, feature] of collectionSchema.parse(document).features.entries()) {
    const tags = selectTags(feature.properties ?? {});
    if (!isRelevant(tags)) continue;
    const osmId = findOsmId(feature.id, feature.properties ?? {});
    if (!osmId) {
      throw new Error(
        `features.${index} has no id from OpenStreetMap; export again with ` +
          '"osmium export --add-unique-id=type_id", or import the PBF file itself',
      );
    }
    const parts = listParts(feature.geometry);
    const lines = parts.flatMap(part => part.slice(0, 1));
    yield { osmId, tags, lines, innerLines: parts.flatMap(part => part.slice(1)) };
  }
}

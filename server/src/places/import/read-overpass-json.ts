import { z } from 'zod';
import type { Position } from '../../domain/distance.js';
import { positionSchema } from '../place.schema.js';
import { assembleFeatures } from './assemble-features.js';
import { joinMembers } from './assemble-relations.js';
import type { OsmElement, OsmFeature, TagFilter } from './osm-element.js';

// "out geom" with a bounding box writes null for each position outside it.
const geometrySchema = z
  .array(positionSchema.nullable())
  .transform(positions => positions.filter(position => position !== null));

const elementSchema = positionSchema.partial().extend({
  type: z.enum(['node', 'way', 'relation', 'area', 'count']),
  id: z.int(),
  tags: z.record(z.string(), z.string()).optional(),
  center: positionSchema.optional(),
  bounds: z
    .object({ minlat: z.number(), minlon: z.number(), maxlat: z.number(), maxlon: z.number() })
    .optional(),
  geometry: geometrySchema.optional(),
  nodes: z.array(z.int()).default([]),
  members: z
    .array(
      z.object({
        type: z.enum(['node', 'way', 'relation']),
        ref: z.int(),
        role: z.string().optional(),
        geometry: geometrySchema.optional(),
      }),
    )
    .default([]),
});

const responseSchema = z.object({
  remark: z.string().optional(),
  elements: z.array(elementSchema),
});

type OverpassElement = z.infer<typeof elementSchema>;

function toOsmElements({
  type,
  id,
  tags,
  lat,
  lon,
  nodes,
  geometry,
  members,
}: OverpassElement): OsmElement[] {
  if (type === 'way') return [{ type, id, tags, refs: nodes, positions: geometry }];
  if (type === 'relation') return [{ type, id, tags, members }];
  if (type !== 'node' || lat === undefined || lon === undefined) return [];
  return [{ type, id, tags, lat, lon }];
}

/** Reads what "out center" or "out bb" adds to a way or relation. */
function listCentres({ center, bounds }: OverpassElement): Position[] {
  if (center) return [center];
  if (!bounds) return [];
  const { minlat, minlon, maxlat, maxlon } = bounds;
  return [{ lat: (minlat + maxlat) / 2, lon: (minlon + maxlon) / 2 }];
}

/** Prefers the member lines of "out geom", then the assembled lines, then the centre. */
function applyInlineGeometry(feature: OsmFeature, element: OverpassElement): OsmFeature {
  const memberGeometry = joinMembers(element.members, ({ geometry = [] }) => geometry);
  if (memberGeometry.lines.length > 0) return { ...feature, ...memberGeometry };
  return feature.lines.flat().length > 0 ? feature : { ...feature, lines: [listCentres(element)] };
}

export async function* readOverpassJson(
  document: unknown,
  isRelevant: TagFilter,
): AsyncGenerator<OsmFeature, void> {
  const { remark, elements } = responseSchema.parse(document);
  // Overpass answers a timeout with status 200 and the elements found so far.
  if (remark?.includes('error')) throw new Error(`the Overpass response is incomplete (${remark})`);

  const elementsByOsmId = new Map(
    elements.filter(({ tags }) => tags).map(element => [`${element.type}/${element.id}`, element]),
  );
  const osmElements = elements.flatMap(toOsmElements);
  for await (const feature of assembleFeatures(() => [osmElements], isRelevant)) {
    const element = elementsByOsmId.get(feature.osmId);
    yield element ? applyInlineGeometry(feature, element) : feature;
  }
}

import { basename } from 'node:path';
import type { EntityManager } from 'typeorm';

/** Distinguishes an import from the bundled venues in `places.sources`. */
export const SOURCE_PREFIX = 'import/';

export interface PlaceSource {
  name: string;
  placeCount: number;
  /** How many of those places the compared source also has. */
  sharedCount: number;
}

const SOURCES_QUERY = `
  SELECT substr(source, length($1) + 1) AS name, count(*)::integer AS "placeCount",
    count(*) FILTER (WHERE $1 || $2 = ANY(sources))::integer AS "sharedCount"
  FROM places, unnest(sources) AS source
  WHERE starts_with(source, $1) GROUP BY source ORDER BY source`;

/** `france-latest.osm.pbf` and `france-270110.osm.pbf` are both the source `france`. */
export function getSourceName(path: string): string {
  return basename(path).replace(/(-latest|-\d{6})?(\.(osm|pbf|json|geojson))*$/i, '');
}

export function listSources(manager: EntityManager, comparedName?: string): Promise<PlaceSource[]> {
  return manager.query(SOURCES_QUERY, [SOURCE_PREFIX, comparedName]);
}

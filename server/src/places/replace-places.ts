import type { EntityManager } from 'typeorm';
import type { Position } from '../domain/distance.js';
import { formatPoint, formatPolygon } from './geometry/mercator.js';

const BATCH_SIZE = 2000;

export interface PlaceRecord extends Position {
  id: string;
  osmId: string;
  name: string | null;
  aliases: string[];
  category: string;
  otherCategories?: string[];
  isMinor?: boolean;
  /** A mapped site's outer ring, followed by its holes. */
  outline?: Position[][];
  /** The guessed circle of a large venue that has no outline. */
  extent?: Position[];
}

export interface Replacement {
  countsByCategory: { category: string; count: number }[];
  /** The places that the source had before, by the prefix of their ids, such as `way`. */
  previousCounts: { type: string; count: number; removedCount: number }[];
}

const COLUMNS = [
  'id',
  'osm_id',
  'name',
  'aliases',
  'category',
  'lat',
  'lon',
  'location',
  'extent',
  'other_categories',
  'is_minor',
  'holes',
  'outline',
];
const COLUMN_LIST = COLUMNS.join(', ');
const STORED_VALUES = COLUMNS.map(column => `places.${column}`).join(', ');
const NEW_VALUES = COLUMNS.map(column => `excluded.${column}`).join(', ');

// The order keeps neighbouring places on the same pages, which the nearby query then reads together.
const UPSERT_STATEMENT = `
  INSERT INTO places (${COLUMN_LIST}, sources)
  SELECT *, ARRAY[$1] FROM staged_places ORDER BY round(lat * 200), lon
  ON CONFLICT (id) DO UPDATE SET
    (${COLUMN_LIST}) = (${NEW_VALUES}),
    sources = ARRAY(SELECT DISTINCT unnest(places.sources || excluded.sources) ORDER BY 1)
  WHERE NOT places.sources @> excluded.sources
    OR (${STORED_VALUES})::text <> (${NEW_VALUES})::text`;

const IS_WITHDRAWN = `
  sources @> ARRAY[$1] AND NOT EXISTS (SELECT FROM staged_places WHERE id = places.id)`;

const PREVIOUS_COUNTS_QUERY = `
  SELECT split_part(id, '/', 1) AS type, count(*)::integer,
    (count(*) - count(staged_places.id))::integer AS "removedCount"
  FROM places LEFT JOIN staged_places USING (id)
  WHERE sources @> ARRAY[$1] GROUP BY 1 ORDER BY 1`;

function createRow(place: PlaceRecord) {
  const [extent = place.extent, ...holes] = place.outline ?? [];
  return {
    ...place,
    osm_id: place.osmId,
    other_categories: place.otherCategories ?? [],
    is_minor: place.isMinor ?? false,
    location: formatPoint(place),
    extent: extent && formatPolygon(extent),
    holes: holes.length > 0 ? holes.map(formatPolygon) : null,
    outline: place.outline?.map(ring => ring.map(({ lat, lon }) => [lat, lon])),
  };
}

async function stageBatch(manager: EntityManager, places: PlaceRecord[]): Promise<void> {
  await manager.query(
    `INSERT INTO staged_places SELECT * FROM json_populate_recordset(NULL::staged_places, $1)
     ON CONFLICT (id) DO NOTHING`,
    [JSON.stringify(places.map(createRow))],
  );
}

async function stagePlaces(
  manager: EntityManager,
  places: Iterable<PlaceRecord> | AsyncIterable<PlaceRecord>,
): Promise<void> {
  await manager.query(`
    CREATE TEMPORARY TABLE staged_places AS SELECT ${COLUMN_LIST} FROM places WITH NO DATA;
    ALTER TABLE staged_places ADD PRIMARY KEY (id)`);
  const batch: PlaceRecord[] = [];
  for await (const place of places) {
    if (batch.push(place) === BATCH_SIZE) await stageBatch(manager, batch.splice(0));
  }
  await stageBatch(manager, batch);
  await manager.query('ANALYZE staged_places');
}

/**
 * Makes `places` the whole content of `source`. A place that another source also has is stored
 * once, and stays until no source has it. `manager` must be inside a transaction.
 */
export async function replacePlaces(
  manager: EntityManager,
  source: string,
  places: Iterable<PlaceRecord> | AsyncIterable<PlaceRecord>,
): Promise<Replacement> {
  await stagePlaces(manager, places);
  const replacement: Replacement = {
    previousCounts: await manager.query(PREVIOUS_COUNTS_QUERY, [source]),
    countsByCategory: await manager.query(
      'SELECT category, count(*)::integer FROM staged_places GROUP BY 1 ORDER BY 2 DESC, 1',
    ),
  };
  for (const statement of [
    `DELETE FROM places WHERE ${IS_WITHDRAWN} AND cardinality(sources) = 1`,
    `UPDATE places SET sources = array_remove(sources, $1) WHERE ${IS_WITHDRAWN}`,
    UPSERT_STATEMENT,
  ]) {
    await manager.query(statement, [source]);
  }
  await manager.query('DROP TABLE staged_places');
  return replacement;
}

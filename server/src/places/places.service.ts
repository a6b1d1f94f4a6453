import { Injectable } from '@nestjs/common';
import type { NearbyRequest } from './place.schema.js';
import { PlacesPool } from './places-pool.js';
import {
  getRadiusParameters,
  IS_EXTENT_IN_RADIUS,
  IS_POINT_IN_RADIUS,
} from './radius-conditions.js';

const MAX_PLACE_COUNT = 50;
const MAX_MINOR_PLACE_COUNT = 15;

// Sorting only these columns is cheaper than sorting whole rows.
const COLUMNS = `osm_id, name, category, other_categories, is_minor, lat, lon, outline,
  extent IS NULL AS is_point`;

function selectPoints(condition: string, limit: number): string {
  return `(SELECT ${COLUMNS}, location <-> $1::point AS distance FROM places
    WHERE ${IS_POINT_IN_RADIUS} AND ${condition} ORDER BY distance LIMIT ${limit})`;
}

// A large venue that is linked to a node has two rows, and DISTINCT keeps the nearer. A site that
// contains the position has distance 0 and wins ties, so the limit never drops it.
const NEARBY_QUERY = `
  WITH candidates AS (
    ${selectPoints('NOT is_minor', MAX_PLACE_COUNT)}
    UNION ALL
    ${selectPoints('is_minor', MAX_MINOR_PLACE_COUNT)}
    UNION ALL
    SELECT ${COLUMNS}, coalesce(
      (SELECT min(path(hole) <-> $1::point) FROM unnest(holes) AS hole WHERE hole @> $1::point),
      extent <-> $1::point)
    FROM places WHERE ${IS_EXTENT_IN_RADIUS}
  ), nearest AS (
    SELECT osm_id AS "osmId", name, category, other_categories AS "otherCategories",
      is_minor AS "isMinor", lat, lon, round(distance * $3 * 10) / 10 AS "distanceM", outline
    FROM (SELECT DISTINCT ON (osm_id) * FROM candidates ORDER BY osm_id, distance) AS distinct_places
    WHERE distance <= $2
    ORDER BY distance, is_point LIMIT ${MAX_PLACE_COUNT}
  )
  SELECT array_to_json(ARRAY(SELECT nearest FROM nearest))::text AS json`;

@Injectable()
export class PlacesService {
  constructor(private readonly pool: PlacesPool) {}

  /** PostgreSQL writes the JSON array: parsing and serialising its rows was Node's largest cost. */
  async getNearbyJson(request: NearbyRequest): Promise<string> {
    const values = getRadiusParameters(request, request.radiusM);
    const [row] = await this.pool.query<{ json: string }>({
      name: 'nearby',
      text: NEARBY_QUERY,
      values,
    });
    return row?.json ?? '[]';
  }
}

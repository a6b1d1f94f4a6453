import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';
import type { Config } from '../config/config.js';
import { CONFIG } from '../config/config.module.js';
import { getTimeoutOptions } from '../database/connect-database.js';
import { getErrorCode, throwServiceUnavailable } from '../database/database-errors.js';
import type { NearbyRequest, Place } from './place.schema.js';
import {
  getRadiusParameters,
  IS_EXTENT_IN_RADIUS,
  IS_POINT_IN_RADIUS,
} from './radius-conditions.js';

const MAX_PLACE_COUNT = 50;

// A site that contains the position has distance 0 and wins ties, so the limit never drops it.
const NEARBY_QUERY = `
  SELECT osm_id AS "osmId", name, category, lat, lon, round(distance * $3 * 10) / 10 AS "distanceM"
  FROM (
    (SELECT *, location <-> $1::point AS distance FROM places
     WHERE ${IS_POINT_IN_RADIUS}
     ORDER BY location <-> $1::point LIMIT ${MAX_PLACE_COUNT})
    UNION ALL
    SELECT *, extent <-> $1::point FROM places
    WHERE ${IS_EXTENT_IN_RADIUS}
  ) AS candidates
  ORDER BY distance, extent IS NULL`;

/** Has its own pool, for a read replica and for prepared statements, which TypeORM lacks. */
@Injectable()
export class PlacesService implements OnApplicationShutdown {
  private readonly logger = new Logger(PlacesService.name);
  private readonly pool: pg.Pool;

  constructor(@Inject(CONFIG) config: Config) {
    this.pool = new pg.Pool({
      connectionString: config.PLACES_DATABASE_URL ?? config.DATABASE_URL,
      ...getTimeoutOptions(config.QUERY_TIMEOUT_MS),
    });
    this.pool.on('error', error => {
      this.logger.warn(`An idle database connection closed (${getErrorCode(error) ?? 'no code'}).`);
    });
  }

  async findNearbyPlaces(request: NearbyRequest): Promise<Place[]> {
    const values = getRadiusParameters(request, request.radiusM);
    const { rows } = await this.pool
      .query<Place>({ name: 'nearby', text: NEARBY_QUERY, values })
      .catch(throwServiceUnavailable);

    // A large venue that is linked to a node has two rows, of which the extent is the nearer.
    const placesByOsmId = new Map<string, Place>();
    for (const place of rows) {
      if (!placesByOsmId.has(place.osmId)) placesByOsmId.set(place.osmId, place);
    }
    return [...placesByOsmId.values()].slice(0, MAX_PLACE_COUNT);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}

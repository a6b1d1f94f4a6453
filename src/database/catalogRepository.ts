import type { City, LanguageCode, Scenario, Venue } from '../domain/models';
import type { Database } from '../services/Database';
import { getBoundingBox, type Position } from '../utils/geometry';
import type { StoredRow } from './sql';

const SELECT_VENUES = `
  SELECT venues.*, cities.name AS cityName, scenarios.key AS scenarioKey,
    scenarios.title AS scenarioTitle
  FROM venues
  JOIN cities ON cities.id = venues.cityId
  JOIN scenarios ON scenarios.id = venues.scenarioId`;

export async function listScenarios(
  database: Database,
  languageCode: LanguageCode,
): Promise<Scenario[]> {
  const rows = await database.executeQuery<StoredRow<Scenario, 'osmTags'>>(
    `SELECT id, languageCode, key, title, groupName AS "group", osmTags, note, phraseCount
     FROM scenarios WHERE languageCode = ? ORDER BY sortOrder`,
    [languageCode],
  );
  return rows.map(row => ({ ...row, osmTags: JSON.parse(row.osmTags) as string[] }));
}

/** Lists the cities of every installed pack, those with the most venues first. */
export function listCities(database: Database): Promise<City[]> {
  return database.executeQuery('SELECT * FROM cities ORDER BY venueCount DESC, name');
}

export async function findVenue(database: Database, venueId: string): Promise<Venue | null> {
  const [venue] = await database.executeQuery<Venue>(`${SELECT_VENUES} WHERE venues.id = ?`, [
    venueId,
  ]);
  return venue ?? null;
}

export function listCityVenues(database: Database, cityId: string): Promise<Venue[]> {
  return database.executeQuery(
    `${SELECT_VENUES} WHERE venues.cityId = ? ORDER BY scenarios.sortOrder, venues.name`,
    [cityId],
  );
}

export function listLanguageVenues(
  database: Database,
  languageCode: LanguageCode,
): Promise<Venue[]> {
  return database.executeQuery(`${SELECT_VENUES} WHERE venues.languageCode = ?`, [languageCode]);
}

/** Lists the venues in the square that contains the circle of `radiusM` around `centre`. */
export function listVenuesAround(
  database: Database,
  languageCode: LanguageCode,
  centre: Position,
  radiusM: number,
): Promise<Venue[]> {
  const { south, north, west, east } = getBoundingBox(centre, radiusM);
  return database.executeQuery(
    `${SELECT_VENUES}
     WHERE venues.languageCode = ? AND venues.lat BETWEEN ? AND ? AND venues.lon BETWEEN ? AND ?`,
    [languageCode, south, north, west, east],
  );
}

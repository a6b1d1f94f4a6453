import type { City, LanguageCode, Scenario, Venue } from '../domain/models';
import type { Database } from '../services/Database';
import { getBoundingBox, type Position } from '../utils/geometry';
import { type DetailedRow, expandDetails, parseJson } from './sql';

interface VenueRow extends DetailedRow {
  scenarioId: string;
  scenarioTitle: string;
  scenarioDetails: string | null;
}

async function queryVenues(
  database: Database,
  clauses: string,
  params: (string | number)[],
): Promise<Venue[]> {
  const rows = await database.executeQuery<VenueRow>(
    `SELECT venues.*, cities.name AS cityName, cities.countryCode,
       scenarios.title AS scenarioTitle, scenarios.details AS scenarioDetails
     FROM venues
     JOIN cities ON cities.id = venues.cityId
     JOIN scenarios ON scenarios.id = venues.scenarioId
     ${clauses}`,
    params,
  );
  return rows.map(({ scenarioId, scenarioTitle, scenarioDetails, ...row }) => {
    const { iconName, tone } = parseJson<Scenario>(scenarioDetails) ?? {};
    const scenario = { id: scenarioId, title: scenarioTitle, iconName, tone };
    return { ...expandDetails<Venue>(row), scenario };
  });
}

export async function listScenarios(
  database: Database,
  languageCode: LanguageCode,
): Promise<Scenario[]> {
  const rows = await database.executeQuery<DetailedRow & { osmTags: string }>(
    `SELECT id, languageCode, key, title, groupName AS "group", osmTags, note, phraseCount, details
     FROM scenarios WHERE languageCode = ? ORDER BY sortOrder`,
    [languageCode],
  );
  return rows.map(row => ({
    ...expandDetails<Scenario>(row),
    osmTags: JSON.parse(row.osmTags) as string[],
  }));
}

/** Lists the cities of every installed pack, those with the most venues first. */
export function listCities(database: Database): Promise<City[]> {
  return database.executeQuery('SELECT * FROM cities ORDER BY venueCount DESC, name');
}

export async function findVenue(database: Database, venueId: string): Promise<Venue | null> {
  const [venue] = await queryVenues(database, 'WHERE venues.id = ?', [venueId]);
  return venue ?? null;
}

export function listCityVenues(database: Database, cityId: string): Promise<Venue[]> {
  return queryVenues(
    database,
    'WHERE venues.cityId = ? ORDER BY scenarios.sortOrder, venues.name',
    [cityId],
  );
}

export function listLanguageVenues(
  database: Database,
  languageCode: LanguageCode,
): Promise<Venue[]> {
  return queryVenues(database, 'WHERE venues.languageCode = ?', [languageCode]);
}

/** Lists the venues in the square that contains the circle of `radiusM` around `centre`. */
export function listVenuesAround(
  database: Database,
  languageCode: LanguageCode,
  centre: Position,
  radiusM: number,
): Promise<Venue[]> {
  const { south, north, west, east } = getBoundingBox(centre, radiusM);
  return queryVenues(
    database,
    'WHERE venues.languageCode = ? AND venues.lat BETWEEN ? AND ? AND venues.lon BETWEEN ? AND ?',
    [languageCode, south, north, west, east],
  );
}

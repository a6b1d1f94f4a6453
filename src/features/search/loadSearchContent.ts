import { listCities, listLanguageVenues } from '../../database/catalogRepository';
import { listSearchableLines } from '../../database/phraseRepository';
import type { LanguageCode } from '../../domain/models';
import type { Database } from '../../services/Database';
import type { SearchContent } from './searchIndex';

export async function loadSearchContent(
  database: Database,
  code: LanguageCode,
): Promise<SearchContent> {
  const [lines, venues, cities] = await Promise.all([
    listSearchableLines(database, code),
    listLanguageVenues(database, code),
    listCities(database),
  ]);
  return { lines, venues, cities: cities.filter(city => city.languageCode === code) };
}

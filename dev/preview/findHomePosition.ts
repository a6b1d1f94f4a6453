import { listCities, listCityVenues } from '../../src/database/catalogRepository';
import { LANGUAGE_CODES, resolveLanguage } from '../../src/domain/languages';
import type { Database } from '../../src/services/Database';
import { SETTINGS_KEY, type Settings } from '../../src/store/settingsStore';
import type { Position } from '../../src/utils/geometry';
import { CAFE_DE_FLORE } from '../standIns/createFakePlaceService';

/** Returns a café in the current language's largest city: for French, Café de Flore. */
export async function findHomePosition(database: Database): Promise<Position> {
  const settings = JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}') as Partial<Settings>;
  const cities = await listCities(database);
  const code = resolveLanguage(
    settings.currentLanguage ?? null,
    LANGUAGE_CODES.filter(other => cities.some(city => city.languageCode === other)),
  );
  const city = code !== 'fr' && cities.find(({ languageCode }) => languageCode === code);
  const [venue] = city ? await listCityVenues(database, city.id) : [];
  const { lat, lon } = venue ?? CAFE_DE_FLORE;
  return { lat, lon };
}

import { sortBy } from '../utils/collections';
import { getDistanceM, type MeasuredPosition } from '../utils/geometry';
import { findCountryCode } from './findCountryCode';
import type { City, LanguageCode } from './models';

/** Bundled, so that Live can offer a language that is not installed. */
const COUNTRY_LANGUAGES: Partial<Record<string, LanguageCode[]>> = {
  AT: ['de'],
  BE: ['nl', 'fr', 'de'],
  CH: ['de', 'fr', 'it'],
  CY: ['el'],
  CZ: ['cs'],
  DE: ['de'],
  ES: ['es'],
  FR: ['fr'],
  GR: ['el'],
  IT: ['it'],
  JP: ['ja'],
  LI: ['de'],
  LU: ['fr', 'de'],
  MC: ['fr'],
  NL: ['nl'],
  PT: ['pt'],
  SM: ['it'],
  TR: ['tr'],
  VA: ['it'],
};

/** A city's `radiusKm` also covers its day trips, which are other towns. */
const MAX_CITY_NAME_DISTANCE_M = 10_000;

export interface Region {
  countryCode: string | null;
  /** The nearest installed city of that country that contains the position. */
  cityName: string | null;
  /** The languages that are certainly spoken at the position, the likeliest first. */
  languageCodes: LanguageCode[];
}

/** `cities` are those of every installed pack. */
export function findRegion(position: MeasuredPosition, cities: City[]): Region {
  const countryCode = findCountryCode(position);
  const localCities = sortBy(
    cities.filter(
      city =>
        city.countryCode === countryCode && getDistanceM(position, city) <= city.radiusKm * 1000,
    ),
    city => getDistanceM(position, city),
  );
  const namedCity = localCities.find(
    city => getDistanceM(position, city) <= MAX_CITY_NAME_DISTANCE_M,
  );
  const countryLanguages = COUNTRY_LANGUAGES[countryCode ?? ''] ?? [];
  return {
    countryCode,
    cityName: namedCity?.name ?? null,
    languageCodes: [
      ...localCities.map(city => city.languageCode),
      ...(countryLanguages.length === 1 ? countryLanguages : []),
    ],
  };
}

/** Returns the language to offer, or null if `currentCode` is spoken there or none is certain. */
export function getSuggestedLanguage(
  { languageCodes }: Region,
  currentCode: LanguageCode | null,
): LanguageCode | null {
  return languageCodes.some(code => code === currentCode) ? null : (languageCodes[0] ?? null);
}

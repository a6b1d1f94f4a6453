import type { City, LanguageCode } from '../../domain/models';
import { sortBy } from '../../utils/collections';
import { getDistanceM, type Position } from '../../utils/geometry';

/**
 * Finds the nearest installed city that contains `position`, preferring one of `currentCode`.
 * A result in another language is therefore the cue for the language banner.
 */
export function locateCity(
  position: Position,
  cities: City[],
  currentCode: LanguageCode | null,
): City | undefined {
  const containingCities = cities.filter(
    city => getDistanceM(position, city) <= city.radiusKm * 1000,
  );
  const nearestFirst = sortBy(containingCities, city => getDistanceM(position, city));
  return nearestFirst.find(city => city.languageCode === currentCode) ?? nearestFirst[0];
}

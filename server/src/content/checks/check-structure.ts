import { getDistanceM } from '../../domain/distance.js';
import { NON_LATIN_LETTER } from '../../domain/script.js';
import type { ContentProblem } from '../content-error.js';
import { LANGUAGE_RULES } from '../language-rules.js';
import { keySchema } from '../schemas/line.schema.js';
import type { LanguageSource } from '../source/load-source.js';

// Airports commonly lie well outside the city that they serve.
const CITY_MARGIN_KM = 10;
const AIRPORT_MARGIN_KM = 50;

export function checkScenarios({ code, catalog, scenarios }: LanguageSource): ContentProblem[] {
  const missingScenarios = Object.entries(catalog)
    .filter(
      ([key, { group }]) =>
        group === 'universal' && !scenarios.some(scenario => scenario.key === key),
    )
    .map(([key]) => ({
      file: `${code}/scenarios/${key}.yaml`,
      key: '',
      message: 'Missing universal scenario',
    }));
  const unknownScenarios = scenarios
    .filter(({ key }) => !(key in catalog))
    .map(({ file, key }) => ({ file, key, message: 'The key is not in scenarios.yaml' }));
  return [...missingScenarios, ...unknownScenarios];
}

export function checkCities({ code, catalog, scenarios, cities }: LanguageSource) {
  const problems: ContentProblem[] = [];
  const venueScenarioKeys = scenarios
    .map(({ key }) => key)
    .filter(key => catalog[key]?.group !== 'essentials');

  for (const { file, key: cityKey, data: city } of cities) {
    if (!keySchema.safeParse(cityKey).success || cityKey in catalog) {
      const message = 'The file name must be kebab-case ASCII and differ from every scenario key';
      problems.push({ file, key: '', message });
    }
    for (const [key, venue] of Object.entries(city.venues)) {
      const reportProblem = (message: string) => problems.push({ file, key, message });
      const distanceKm = getDistanceM(city.position, venue.position) / 1000;
      const marginKm = venue.scenario === 'airport' ? AIRPORT_MARGIN_KM : CITY_MARGIN_KM;
      if (distanceKm > city.radiusKm + marginKm) {
        reportProblem(
          `position is ${distanceKm.toFixed(1)} km from the city (radiusKm ${city.radiusKm})`,
        );
      }
      if (!venueScenarioKeys.includes(venue.scenario)) {
        reportProblem(`scenario "${venue.scenario}" is not a place scenario of ${code}`);
      }
      const phrases = Object.values(venue.phrases);
      if (phrases[0]?.isSmallTalk && !phrases.every(phrase => phrase.isSmallTalk)) {
        reportProblem('The most useful phrase must come first, before small talk');
      }
      if (NON_LATIN_LETTER.test(venue.name)) reportProblem('name must be in Latin script');
      if (LANGUAGE_RULES[code].script !== 'Latin' && !venue.localName) {
        reportProblem('localName is required');
      }
    }
  }
  return problems;
}

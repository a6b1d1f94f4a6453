import type { Pack } from '../../domain/pack.schema.js';
import type { LanguageSource } from '../source/load-source.js';

const LARGE_SITE_MIN_RADIUS_M = 300;

export function compileScenarios({ code, catalog, scenarios }: LanguageSource): Pack['scenarios'] {
  return Object.entries(catalog)
    .filter(([key]) => scenarios.some(scenario => scenario.key === key))
    .map(([key, definition], sortOrder) => ({
      id: `${code}.${key}`,
      languageCode: definition.group === 'universal' ? null : code,
      key,
      ...definition,
      // Only the server reads these, from the catalog.
      linkGroup: undefined,
      minorOsmTags: undefined,
      sortOrder,
    }));
}

export function compileCities({ code, cities }: LanguageSource): Pack['cities'] {
  return cities.map(({ key, data: { name, localName, countryCode, position, radiusKm } }) => ({
    id: `${code}.${key}`,
    languageCode: code,
    name,
    localName,
    countryCode,
    ...position,
    radiusKm,
  }));
}

function listVenues({ code, cities }: LanguageSource) {
  return cities.flatMap(({ key: cityKey, data }) =>
    Object.entries(data.venues).map(([key, venue]) => ({
      id: `${code}.${cityKey}.${key}`,
      cityId: `${code}.${cityKey}`,
      venue,
    })),
  );
}

export function compileVenues(source: LanguageSource): Pack['venues'] {
  return listVenues(source).map(({ id, cityId, venue }) => ({
    id,
    cityId,
    name: venue.name,
    localName: venue.localName,
    englishName: venue.englishName,
    kind: venue.kind,
    scenarioId: `${source.code}.${venue.scenario}`,
    ...venue.position,
    osmId: null,
    matchRadiusM: venue.matchRadiusM,
    isLargeSite: venue.matchRadiusM >= LARGE_SITE_MIN_RADIUS_M || undefined,
  }));
}

export function compileNotes(source: LanguageSource): Pack['notes'] {
  const compileNote = (
    ownerType: 'scenario' | 'venue',
    ownerId: string,
    { text, countryCodes }: { text: string; countryCodes?: string[] },
  ) => ({
    id: [ownerId, 'note', ...(countryCodes ?? [])].join(':'),
    ownerType,
    ownerId,
    languageCode: source.code,
    text,
    countryCodes,
  });
  return [
    ...source.scenarios.flatMap(({ key, data }) =>
      [{ text: data.note }, ...data.countryNotes].map(note =>
        compileNote('scenario', `${source.code}.${key}`, note),
      ),
    ),
    ...listVenues(source).map(({ id, venue }) => compileNote('venue', id, { text: venue.note })),
  ];
}

const COUNTRY_NAMES: Record<string, string> = {
  AT: 'Austria',
  BE: 'Belgium',
  CH: 'Switzerland',
  CY: 'Cyprus',
  CZ: 'Czechia',
  DE: 'Germany',
  ES: 'Spain',
  EU: 'European Union',
  FR: 'France',
  GR: 'Greece',
  IT: 'Italy',
  JP: 'Japan',
  LI: 'Liechtenstein',
  LU: 'Luxembourg',
  MC: 'Monaco',
  NL: 'Netherlands',
  PT: 'Portugal',
  SM: 'San Marino',
  TR: 'Türkiye',
  VA: 'Vatican City',
};

/** Hermes has no Intl.DisplayNames. A country that only a newer pack knows shows as its code. */
export function getCountryName(countryCode: string): string {
  return COUNTRY_NAMES[countryCode] ?? countryCode;
}

/** Whether a line or note applies in `countryCode`. Where the country is unknown, all apply. */
export function holdsInCountry(
  { countryCodes }: { countryCodes?: string[] },
  countryCode: string | null,
): boolean {
  return countryCode === null || (countryCodes?.includes(countryCode) ?? true);
}

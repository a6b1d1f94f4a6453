import type { EmergencyNumber } from '../../domain/models';
import { dedupeBy } from '../../utils/collections';

export type CountryNumber = Omit<EmergencyNumber, 'countryCodes'>;

type Entry = [number: string, label: string];

const ALL: Entry = ['112', 'All emergencies'];

/** Bundled, because the traveller's language may not be the local one. The most urgent is first. */
const NUMBERS_BY_COUNTRY: Record<string, Entry[]> = {
  AT: [ALL, ['144', 'Ambulance'], ['133', 'Police'], ['122', 'Fire'], ['140', 'Mountain rescue']],
  BE: [ALL, ['101', 'Police'], ['1733', 'Out-of-hours doctor']],
  CH: [ALL, ['144', 'Ambulance'], ['117', 'Police'], ['118', 'Fire'], ['1414', 'Air rescue']],
  CY: [ALL],
  CZ: [ALL, ['155', 'Ambulance'], ['158', 'Police'], ['150', 'Fire'], ['156', 'Municipal police']],
  DE: [
    ['112', 'Ambulance and fire'],
    ['110', 'Police'],
    ['116117', 'Out-of-hours doctor'],
  ],
  ES: [ALL, ['091', 'National Police'], ['062', 'Guardia Civil (roads and countryside)']],
  FR: [ALL, ['15', 'Ambulance'], ['17', 'Police'], ['18', 'Fire and rescue']],
  GR: [ALL, ['166', 'Ambulance'], ['100', 'Police'], ['199', 'Fire'], ['108', 'Coastguard']],
  IT: [ALL, ['118', 'Ambulance and mountain rescue'], ['1530', 'Coastguard']],
  JP: [
    ['119', 'Ambulance and fire'],
    ['110', 'Police'],
    ['118', 'Coastguard'],
  ],
  LI: [ALL, ['144', 'Ambulance'], ['117', 'Police'], ['118', 'Fire']],
  LU: [ALL, ['113', 'Police']],
  MC: [ALL, ['18', 'Ambulance and fire'], ['17', 'Police']],
  NL: [ALL, ['09008844', 'Police, not urgent']],
  PT: [ALL, ['808242424', 'SNS 24 health advice']],
  SM: [
    ['118', 'Ambulance'],
    ['112', 'Police'],
    ['115', 'Fire'],
  ],
  TR: [ALL],
  VA: [ALL],
};

export const NUMBER_COUNTRY_CODES = Object.keys(NUMBERS_BY_COUNTRY);

/** A newer pack can add a number or a country. The list is empty for an unknown country. */
export function listCountryNumbers(
  countryCode: string,
  packNumbers: EmergencyNumber[],
): CountryNumber[] {
  const bundledNumbers = (NUMBERS_BY_COUNTRY[countryCode] ?? []).map(([number, label]) => ({
    number,
    label,
  }));
  const localPackNumbers = packNumbers.filter(item => item.countryCodes.includes(countryCode));
  return dedupeBy([...bundledNumbers, ...localPackNumbers], item => item.number);
}

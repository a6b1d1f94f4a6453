// Metro inlines this import, so the 690 kB of borders load with the first position, not at launch.
import { iso1A2Code } from '@rapideditor/country-coder';
import type { Position } from '../utils/geometry';

/** These share their country's numbers and currency. Others, such as Curaçao, keep their code. */
const COUNTRIES_BY_TERRITORY: Partial<Record<string, string>> = {
  EA: 'ES',
  IC: 'ES',
  GF: 'FR',
  GP: 'FR',
  MQ: 'FR',
  RE: 'FR',
  YT: 'FR',
};

/** Returns the ISO 3166-1 code, or null on the open sea and in a disputed area. */
export function findCountryCode({ lat, lon }: Position): string | null {
  const code = iso1A2Code([lon, lat], { level: 'territory' });
  return code && (COUNTRIES_BY_TERRITORY[code] ?? code);
}

// Metro inlines this import, so the 690 kB of borders load with the first position, not at launch.
import { iso1A2Code } from '@rapideditor/country-coder';
import { getBoundingBox, type MeasuredPosition } from '../utils/geometry';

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

function findPointCountryCode(lat: number, lon: number): string | null {
  const code = iso1A2Code([lon, lat], { level: 'territory' });
  return code && (COUNTRIES_BY_TERRITORY[code] ?? code);
}

/**
 * Returns the ISO 3166-1 code. It is null on an ocean, in a disputed area, and where another
 * country lies `accuracyM` to the north, south, east or west. Enclosed seas belong to a coast.
 */
export function findCountryCode(position: MeasuredPosition): string | null {
  const { lat, lon, accuracyM } = position;
  const { north, south, east, west } = getBoundingBox(position, accuracyM);
  const code = findPointCountryCode(lat, lon);
  const edgeCodes = [
    findPointCountryCode(north, lon),
    findPointCountryCode(south, lon),
    findPointCountryCode(lat, east),
    findPointCountryCode(lat, west),
  ];
  return edgeCodes.every(edgeCode => edgeCode === null || edgeCode === code) ? code : null;
}

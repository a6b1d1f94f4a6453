import type { EmergencyNumber } from '../../domain/models';

const EUROPEAN_NUMBERS: EmergencyNumber[] = [
  { number: '112', label: 'All emergencies', countryCodes: ['EU', 'CH', 'TR'] },
];

const JAPANESE_NUMBERS: EmergencyNumber[] = [
  { number: '119', label: 'Ambulance and fire', countryCodes: ['JP'] },
  { number: '110', label: 'Police', countryCodes: ['JP'] },
];

/** The numbers that `packNumbers` lacks: a traveller's language may not be the local one. */
export function getBundledNumbers(packNumbers: EmergencyNumber[]): EmergencyNumber[] {
  const coversEurope = packNumbers.some(({ number }) => number === '112');
  const coversJapan = packNumbers.some(({ countryCodes }) => countryCodes.includes('JP'));
  return [...(coversEurope ? [] : EUROPEAN_NUMBERS), ...(coversJapan ? [] : JAPANESE_NUMBERS)];
}

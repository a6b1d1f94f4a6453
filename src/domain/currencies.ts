export interface Currency {
  /** As it is written beside a price in its own country. */
  symbol: string;
  /** The English plural. */
  name: string;
  decimalCount: number;
}

const EURO = { symbol: '€', name: 'euros', decimalCount: 2 };

/** Every other country that a pack covers uses the euro. */
const CURRENCIES: Record<string, Currency> = {
  CH: { symbol: 'CHF', name: 'Swiss francs', decimalCount: 2 },
  CZ: { symbol: 'Kč', name: 'Czech crowns', decimalCount: 2 },
  JP: { symbol: '円', name: 'yen', decimalCount: 0 },
  TR: { symbol: 'TL', name: 'Turkish lira', decimalCount: 2 },
};

export function getCurrency(countryCode: string): Currency {
  return CURRENCIES[countryCode] ?? EURO;
}

/** Lists the distinct currencies of `countryCodes`, in their order. */
export function listCurrencies(countryCodes: string[]): Currency[] {
  return [...new Set(countryCodes.map(getCurrency))];
}

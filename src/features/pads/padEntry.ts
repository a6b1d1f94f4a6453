import type { Currency } from '../../domain/currencies';

export const KEYPAD_KINDS = ['number', 'platform', 'price', 'time'] as const;
export type KeypadKind = (typeof KEYPAD_KINDS)[number];
/** `amount` is the first step of the dose pad. */
export type EntryKind = KeypadKind | 'amount';

/** What may have been typed so far. Platforms, gates and lines can have letters. */
const ENTRY_PATTERNS: Record<EntryKind, RegExp> = {
  number: /^[A-Z\d]{0,10}$/,
  platform: /^[A-Z\d]{0,4}$/,
  price: /^(0|[1-9]\d{0,6})(\.\d{0,2})?$/,
  amount: /^(0|[1-9]\d{0,2})(\.\d{0,3})?$/,
  time: /^(\d{0,4}|\d{1,2}:\d{0,2})$/,
};

/** No currency has three decimals, so the point in `1.500` is a thousands separator. */
const THOUSANDS_PATTERN = /^([1-9]\d*)\.(\d{3})$/;
const TIME_PATTERN = /^([01]?\d|2[0-4])(?::?([0-5]\d))?$/;

/** Returns `entry` unchanged when `key` cannot follow it. */
export function appendKey(kind: EntryKind, entry: string, key: string): string {
  const extendedEntry = entry === '' && key === '.' ? '0.' : entry + key;
  const newEntry =
    kind === 'price' ? extendedEntry.replace(THOUSANDS_PATTERN, '$1$2') : extendedEntry;
  return ENTRY_PATTERNS[kind].test(newEntry) ? newEntry : entry;
}

export function getSeparator(kind: EntryKind, currency?: Currency): '.' | ':' | undefined {
  if (kind === 'time') return ':';
  const hasDecimals = kind === 'amount' || (kind === 'price' && currency?.decimalCount !== 0);
  return hasDecimals ? '.' : undefined;
}

/** Reads `930`, `9:30` and `9` as hours and minutes. Null for an incomplete or impossible time. */
export function parseTime(entry: string): { hour: number; minute: number } | null {
  const [, hour, minute = '0'] = TIME_PATTERN.exec(entry) ?? [];
  return hour ? { hour: Number(hour) % 24, minute: Number(minute) } : null;
}

/** People write 3:00 for the afternoon too, so only a 24-hour time gets an am or pm. */
function describeTime(entry: string): string | null {
  const time = parseTime(entry);
  if (!time) return null;
  const period = time.hour > 12 ? ' pm' : time.hour === 0 ? ' am' : '';
  return `${time.hour % 12 || 12}:${String(time.minute).padStart(2, '0')}${period}`;
}

function describePrice(entry: string, currency?: Currency): string {
  const [whole = '', fraction] = entry.split('.');
  const groupedWhole = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  const amount = fraction ? `${groupedWhole}.${fraction.padEnd(2, '0')}` : groupedWhole;
  return currency ? `${amount} ${currency.name}` : amount;
}

/** The entry in English. Null while it means nothing yet. */
export function describeEntry(kind: KeypadKind, entry: string, currency?: Currency): string | null {
  if (entry === '') return null;
  if (kind === 'time') return describeTime(entry);
  if (kind === 'price') return describePrice(entry, currency);
  return kind === 'platform' ? `Platform ${entry}` : entry;
}

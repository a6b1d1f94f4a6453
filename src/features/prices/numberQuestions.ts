import type { Currency } from '../../domain/currencies';
import type { SlotItem } from '../../domain/models';
import { dedupeBy } from '../../utils/collections';
import type { Random } from '../listening/questions';
import { parseTime } from '../pads/padEntry';

const QUESTION_KINDS = ['price', 'price', 'time', 'price', 'platform'] as const;
const QUESTION_COUNT = 10;
const MAX_PLATFORM_NUMBER = 24;
const EARLIEST_TIME = '06:00';

/** Everyday prices by currency symbol. */
const PRICE_RANGES: Record<string, { step: number; maximum: number }> = {
  Kč: { step: 1, maximum: 900 },
  TL: { step: 5, maximum: 1500 },
  円: { step: 10, maximum: 9000 },
};
const DEFAULT_PRICE_RANGE = { step: 0.1, maximum: 99 };

export interface NumberQuestion {
  id: string;
  kind: (typeof QUESTION_KINDS)[number];
  /** What to type on the pad. */
  correctEntry: string;
  target: string;
  audioText: string;
}

/** A pack of schema 1 has no `platformLabel` and no `clockItems`, so it gives only prices. */
interface NumberContent {
  currency: Currency;
  platformLabel: string | undefined;
  clockItems: SlotItem[];
}

type NumberLine = Omit<NumberQuestion, 'id'>;

function createPrice({ symbol }: Currency, random: Random): NumberLine {
  const { step, maximum } = PRICE_RANGES[symbol] ?? DEFAULT_PRICE_RANGE;
  // Squaring makes low prices the most frequent.
  const amount = step * Math.round(10 + random() ** 2 * (maximum / step - 10));
  const correctEntry = amount.toFixed(2).replace('.00', '');
  // Every language with fractional prices here writes a decimal comma.
  const target = [correctEntry.replace('.', ','), symbol].join(symbol === '円' ? '' : ' ');
  return { kind: 'price', correctEntry, target, audioText: target };
}

function createPlatform(label: string, random: Random): NumberLine {
  const correctEntry = String(1 + Math.floor(random() * MAX_PLATFORM_NUMBER));
  const target = label.replace('{number}', correctEntry);
  return { kind: 'platform', correctEntry, target, audioText: target };
}

function createTime(clockItems: SlotItem[], random: Random): NumberLine | undefined {
  const items = clockItems.filter(({ value }) => value >= EARLIEST_TIME);
  const item = items[Math.floor(random() * items.length)];
  return (
    item && {
      kind: 'time',
      correctEntry: item.value,
      target: item.target,
      audioText: item.audioText,
    }
  );
}

export function createNumberQuestions(content: NumberContent, random: Random): NumberQuestion[] {
  const { currency, platformLabel, clockItems } = content;
  const questions = Array.from({ length: 2 * QUESTION_COUNT }, (_, index) => {
    const kind = QUESTION_KINDS[index % QUESTION_KINDS.length];
    const line =
      (kind === 'time' && createTime(clockItems, random)) ||
      (kind === 'platform' && platformLabel && createPlatform(platformLabel, random)) ||
      createPrice(currency, random);
    return { ...line, id: `${line.kind} ${line.correctEntry}` };
  });
  return dedupeBy(questions, ({ id }) => id).slice(0, QUESTION_COUNT);
}

/** A time after noon is also correct on the 12-hour clock. */
export function isCorrectEntry({ kind, correctEntry }: NumberQuestion, entry: string): boolean {
  if (kind !== 'time') return Number(entry) === Number(correctEntry);
  const [time, correctTime] = [parseTime(entry), parseTime(correctEntry)];
  if (!time || time.minute !== correctTime?.minute) return false;
  return time.hour === correctTime.hour || (time.hour > 0 && time.hour + 12 === correctTime.hour);
}

import { formatCount } from '../../utils/format';

export const DOSE_UNITS = {
  tablets: 'tablet',
  millilitres: 'millilitre',
  drops: 'drop',
  sachets: 'sachet',
  puffs: 'puff',
};

export const MEAL_TIMINGS = {
  beforeFood: 'before meals',
  withFood: 'with food',
  afterFood: 'after meals',
  withOrWithoutFood: 'with or without food',
};

export const DAILY_COUNTS = [1, 2, 3, 4, 5, 6];

/** Every part starts empty: a dose holds only what the pharmacist entered. */
export interface Dose {
  amount: string;
  unit?: keyof typeof DOSE_UNITS;
  dailyCount?: number;
  mealTiming?: keyof typeof MEAL_TIMINGS;
}

export const EMPTY_DOSE: Dose = { amount: '' };

function describeFrequency(dailyCount: number): string {
  return `${['once', 'twice'][dailyCount - 1] ?? `${dailyCount} times`} a day`;
}

/** Null until the dose says both how much and how often. */
export function describeDose({ amount, unit, dailyCount, mealTiming }: Dose): string | null {
  if (!unit || !dailyCount) return null;
  const parts = [
    `${formatCount(Number(amount), DOSE_UNITS[unit])} each time`,
    describeFrequency(dailyCount),
    mealTiming && MEAL_TIMINGS[mealTiming],
  ];
  return parts.filter(Boolean).join(', ');
}

import { DoubleTapGuard } from '../../components/ui/DoubleTapGuard';
import type { ShowLabels } from '../../domain/models';
import { DAILY_COUNTS, type Dose, DOSE_UNITS, EMPTY_DOSE, MEAL_TIMINGS } from './dose';
import { Keypad } from './Keypad';
import { PadOptions } from './PadOptions';

interface DosePadProps {
  dose: Dose;
  labels: ShowLabels;
  locale: string;
  onChange: (dose: Dose) => void;
}

const listKeys = <Key extends string>(record: Record<Key, string>) => Object.keys(record) as Key[];

export function getDosePrompt({ unit, dailyCount }: Dose, labels: ShowLabels): string {
  if (!unit) return labels.doseAmount;
  return dailyCount ? labels.doseMeal : labels.doseFrequency;
}

/** What the pharmacist has entered, for them to check. */
export function formatDose({ amount, unit, dailyCount }: Dose, labels: ShowLabels): string {
  return [amount, unit && labels[unit], dailyCount && `× ${dailyCount}`].filter(Boolean).join(' ');
}

/** Asks one question at a time: how much, how often, and whether with food. */
export function DosePad({ dose, labels, locale, onChange }: DosePadProps) {
  if (!dose.unit) {
    return (
      <>
        <Keypad
          kind="amount"
          entry={dose.amount}
          deleteLabel={labels.deleteDigit}
          onChange={amount => onChange({ amount })}
        />
        <PadOptions
          locale={locale}
          options={listKeys(DOSE_UNITS).map(unit => ({
            title: labels[unit],
            isDisabled: Number(dose.amount) === 0,
            onPress: () => onChange({ ...dose, unit }),
          }))}
        />
      </>
    );
  }
  const options = dose.dailyCount
    ? listKeys(MEAL_TIMINGS).map(mealTiming => ({
        title: labels[mealTiming],
        isSelected: mealTiming === dose.mealTiming,
        onPress: () => onChange({ ...dose, mealTiming }),
      }))
    : DAILY_COUNTS.map(dailyCount => ({
        title: `${dailyCount}×`,
        onPress: () => onChange({ ...dose, dailyCount }),
      }));
  return (
    // The key restarts the guard, so that a double tap does not answer the next question too.
    <DoubleTapGuard key={getDosePrompt(dose, labels)}>
      <PadOptions
        locale={locale}
        options={[...options, { title: labels.deleteDigit, onPress: () => onChange(EMPTY_DOSE) }]}
      />
    </DoubleTapGuard>
  );
}

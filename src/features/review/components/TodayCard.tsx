import type { LanguageCode } from '../../../domain/models';
import { useClockValue } from '../../../utils/useClockValue';
import { getDayNumber } from '../schedule';
import { summarizeToday } from '../session';
import { useDeck } from '../useDeck';
import { type TodayActions, TodayView } from './TodayCard.view';

export function TodayCard({ code, ...actions }: TodayActions & { code: LanguageCode }) {
  const { data: deck } = useDeck(code);
  const today = useClockValue(getDayNumber);
  return <TodayView summary={deck && summarizeToday(deck, today)} {...actions} />;
}

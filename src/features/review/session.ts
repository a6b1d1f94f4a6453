import { sortBy } from '../../utils/collections';
import type { DeckItem } from './deck';
import { isDue, isReviewedToday } from './schedule';

/** A session has at most four minutes of steps. */
const MAX_STEP_COUNT = 16;
const STEP_SECONDS = 15;
export const MAX_NEW_COUNT = 6;
/** A new phrase is said, and then one of its replies is heard. A due phrase takes one step. */
const NEW_ITEM_STEP_COUNT = 2;

export interface TodaySummary {
  /** The phrases left today. */
  remainingCount: number;
  minuteCount: number;
  knownCount: number;
  totalCount: number;
  /** Whether an extra session would have a phrase. */
  hasMore: boolean;
}

function countSteps(newCount: number, totalCount: number): number {
  return newCount * NEW_ITEM_STEP_COUNT + totalCount - newCount;
}

/** Selects the due phrases, most overdue first, then new ones while steps remain. */
function selectItems(
  deck: DeckItem[],
  today: number,
  maxStepCount: number,
  maxNewCount: number,
): DeckItem[] {
  const dueItems = sortBy(
    deck.filter(({ review }) => review && isDue(review, today)),
    ({ review }) => review?.dueDay ?? today,
  ).slice(0, Math.max(0, maxStepCount));
  const newCount = Math.min(maxNewCount, (maxStepCount - dueItems.length) / NEW_ITEM_STEP_COUNT);
  return [...dueItems, ...deck.filter(({ review }) => !review).slice(0, Math.max(0, newCount))];
}

function selectRemainingItems(deck: DeckItem[], today: number): DeckItem[] {
  const doneItems = deck.filter(({ review }) => review && isReviewedToday(review, today));
  const newCount = doneItems.filter(({ review }) => review?.reviewCount === 1).length;
  const maxStepCount = MAX_STEP_COUNT - countSteps(newCount, doneItems.length);
  return selectItems(deck, today, maxStepCount, MAX_NEW_COUNT - newCount);
}

/** Selects what remains of today's session, or an extra session once that is complete. */
export function selectSessionItems(deck: DeckItem[], today: number): DeckItem[] {
  const items = selectRemainingItems(deck, today);
  return items.length > 0 ? items : selectItems(deck, today, MAX_STEP_COUNT, MAX_NEW_COUNT);
}

export function summarizeToday(deck: DeckItem[], today: number): TodaySummary {
  const items = selectRemainingItems(deck, today);
  const stepCount = countSteps(items.filter(({ review }) => !review).length, items.length);
  return {
    remainingCount: items.length,
    minuteCount: Math.ceil((stepCount * STEP_SECONDS) / 60),
    knownCount: deck.filter(({ review }) => review?.isKnown).length,
    totalCount: deck.length,
    hasMore: selectSessionItems(deck, today).length > 0,
  };
}

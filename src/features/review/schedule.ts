import { fsrs, Rating } from 'ts-fsrs';
import type { Review } from '../../database/reviewRepository';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
/** Also bounds the effect of a review that was made while the clock was ahead. */
export const MAX_INTERVAL_DAYS = 30;

const scheduler = fsrs({ enable_short_term: false, maximum_interval: MAX_INTERVAL_DAYS });

/** The local calendar day of `timeMs`, counted from 1 January 1970. */
export function getDayNumber(timeMs: number): number {
  return Math.floor((timeMs - new Date(timeMs).getTimezoneOffset() * MINUTE_MS) / DAY_MS);
}

/** A flight west can put `reviewedDay` one day after `today`. */
export function isReviewedToday({ reviewedDay }: Review, today: number): boolean {
  return reviewedDay === today || reviewedDay === today + 1;
}

/** A review dated in the future was made under a wrong clock, so its `dueDay` is ignored. */
export function isDue(review: Review, today: number): boolean {
  return !isReviewedToday(review, today) && (review.dueDay <= today || review.reviewedDay > today);
}

export function scheduleReview(
  phraseId: string,
  previous: Review | undefined,
  isKnown: boolean,
  today: number,
): Review {
  const elapsedDays = Math.max(0, today - (previous?.reviewedDay ?? today));
  const rating = isKnown ? Rating.Good : Rating.Again;
  const { stability, difficulty } = scheduler.next_state(previous ?? null, elapsedDays, rating);
  return {
    phraseId,
    stability,
    difficulty,
    reviewCount: (previous?.reviewCount ?? 0) + 1,
    isKnown,
    reviewedDay: today,
    dueDay: today + (isKnown ? scheduler.next_interval(stability, elapsedDays) : 1),
  };
}

import type { Phrase, SlotValues } from '../../domain/models';
import { type Question, type Random, rotateOptions } from '../listening/questions';
import type { DeckItem } from './deck';

export interface Step {
  id: string;
  phrase: Phrase;
  slotValues: SlotValues;
  /** Present when the step is to hear a reply, and absent when it is to recall the phrase. */
  question?: Question;
  /** Set on the one step whose answer schedules the phrase. */
  gradedItem?: DeckItem;
}

/** A known phrase alternates between the two exercises. A new one gets both, its reply last. */
export function createSteps(items: DeckItem[], questions: Question[], random: Random): Step[] {
  const gradedSteps: Step[] = [];
  const replySteps: Step[] = [];
  for (const item of items) {
    const { phrase, starredValues, review } = item;
    const slotValues = starredValues[Math.floor(random() * starredValues.length)] ?? {};
    const question = questions.find(candidate => candidate.phrase.id === phrase.id);
    const isReplyDue = review?.isKnown && review.reviewCount % 2 === 0;
    const step = { id: phrase.id, phrase, slotValues };
    gradedSteps.push({ ...step, question: isReplyDue ? question : undefined, gradedItem: item });
    if (!review && question) replySteps.push({ ...step, id: question.id, question });
  }
  return [...gradedSteps, ...replySteps];
}

/** Only the first attempt is graded. */
export function prepareRepeat(step: Step): Step {
  return {
    ...step,
    question: step.question && rotateOptions(step.question),
    gradedItem: undefined,
  };
}

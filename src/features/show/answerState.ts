import type { ShowLabels } from '../../domain/models';
import { type Dose, EMPTY_DOSE } from '../pads/dose';
import type { PadOption } from '../pads/PadOptions';

/** The replies that every Show offers, by their key in ShowLabels. */
const STANDARD_REPLIES = { dontKnow: 'I don’t know.', noneOfThese: 'None of these.' };
type StandardReplyKey = keyof typeof STANDARD_REPLIES;

/** What the other person has done so far. */
export interface AnswerState {
  /** A response's id, or a key of STANDARD_REPLIES. */
  replyId: string | null;
  entry: string;
  dose: Dose;
  currencyIndex: number;
  /** True after "Other answer", which swaps a pad for the replies. */
  isPadHidden: boolean;
}

export const INITIAL_ANSWER_STATE: AnswerState = {
  replyId: null,
  entry: '',
  dose: EMPTY_DOSE,
  currencyIndex: 0,
  isPadHidden: false,
};

export function findStandardReply(replyId: string | null): string | undefined {
  return Object.entries(STANDARD_REPLIES).find(([key]) => key === replyId)?.[1];
}

export function createStandardOptions(
  labels: ShowLabels,
  replyId: string | null,
  onSelect: (replyId: string) => void,
): PadOption[] {
  return (Object.keys(STANDARD_REPLIES) as StandardReplyKey[]).map(key => ({
    title: labels[key],
    isSelected: key === replyId,
    onPress: () => onSelect(key),
  }));
}

import type { ReactNode } from 'react';
import type { ShowLabels } from '../../../domain/models';
import type { ToneName } from '../../../theme/tokens';
import { PadOptions } from '../../pads/PadOptions';
import { createStandardOptions, findStandardReply } from '../answerState';
import { AnswerResult } from './AnswerResult';
import { ReplyButton } from './ReplyButton';

interface ReplyMeaning {
  english: string;
  tone: ToneName;
  caution?: string;
  /** Drawn under the meaning. */
  footer?: ReactNode;
}

export interface Reply extends ReplyMeaning {
  id: string;
  target: string;
}

export function findReply(replies: Reply[], replyId: string | null): ReplyMeaning | undefined {
  const english = findStandardReply(replyId);
  return english ? { english, tone: 'neutral' } : replies.find(({ id }) => id === replyId);
}

export function ReplyResult({
  reply: { tone, english, caution, footer },
}: {
  reply: ReplyMeaning;
}) {
  return (
    <AnswerResult tone={tone} english={english} caution={caution}>
      {footer}
    </AnswerResult>
  );
}

interface ReplyOptionsProps {
  locale: string;
  replies: Reply[];
  replyId: string | null;
  /** Null leaves out "None of these" and "I don't know". */
  labels: ShowLabels | null;
  onSelect: (replyId: string) => void;
}

export function ReplyOptions({ locale, replies, replyId, labels, onSelect }: ReplyOptionsProps) {
  return (
    <>
      {replies.map(({ id, target }) => (
        <ReplyButton
          key={id}
          target={target}
          locale={locale}
          isSelected={id === replyId}
          onPress={() => onSelect(id)}
        />
      ))}
      {labels && (
        <PadOptions locale={locale} options={createStandardOptions(labels, replyId, onSelect)} />
      )}
    </>
  );
}

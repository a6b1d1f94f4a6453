import type { ReactNode } from 'react';
import type { InstalledPack } from '../../../domain/models';
import { LANGUAGES } from '../../../domain/languages';
import type { ToneName } from '../../../theme/tokens';
import { type PadOption, PadOptions } from '../../pads/PadOptions';
import { createStandardOptions, findStandardReply } from '../answerState';
import { AnswerPanel } from './AnswerPanel';
import { AnswerResult } from './AnswerResult';
import { ReplyButton } from './ReplyButton';

export interface Reply {
  id: string;
  target: string;
  english: string;
  /** Neutral by default, so that no reply reassures by accident. */
  tone?: ToneName;
  caution?: string;
  /** Drawn under the meaning. */
  footer?: ReactNode;
}

interface ReplyPanelProps {
  pack: InstalledPack;
  replies: Reply[];
  replyId: string | null;
  extraOptions?: PadOption[];
  maxHeight?: `${number}%`;
  onSelect: (replyId: string) => void;
}

export function ReplyPanel({
  pack: { code, answerPrompt, showLabels },
  replies,
  replyId,
  extraOptions = [],
  maxHeight = '68%',
  onSelect,
}: ReplyPanelProps) {
  const { locale } = LANGUAGES[code];
  const reply = replies.find(({ id }) => id === replyId);
  const english = reply?.english ?? findStandardReply(replyId);
  const standardOptions = showLabels
    ? createStandardOptions(['noneOfThese', 'dontKnow'], showLabels, replyId, onSelect)
    : [];
  const result = english && (
    <AnswerResult tone={reply?.tone ?? 'neutral'} english={english} caution={reply?.caution}>
      {reply?.footer}
    </AnswerResult>
  );
  return (
    <AnswerPanel prompt={answerPrompt} locale={locale} maxHeight={maxHeight} result={result}>
      {replies.map(({ id, target }) => (
        <ReplyButton
          key={id}
          target={target}
          locale={locale}
          isSelected={id === replyId}
          onPress={() => onSelect(id)}
        />
      ))}
      <PadOptions locale={locale} options={[...standardOptions, ...extraOptions]} />
    </AnswerPanel>
  );
}

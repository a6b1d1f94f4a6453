import { listCurrencies } from '../../../domain/currencies';
import { FOOD_CAUTION, UNSUITABLE_CAUTION } from '../../../domain/foodCautions';
import { LANGUAGES } from '../../../domain/languages';
import type { AnswerPath, InstalledPack } from '../../../domain/models';
import { KEYPAD_KINDS } from '../../pads/padEntry';
import { PadOptions } from '../../pads/PadOptions';
import { AnswerChips } from '../../phrases/components/AnswerChips';
import type { LineDetail } from '../../phrases/lineDetail';
import { type AnswerState, INITIAL_ANSWER_STATE } from '../answerState';
import { AnswerPanel } from './AnswerPanel';
import { DosePanel, KeypadPanel, PROMPT_KEYS } from './PadPanel';
import { findReply, type Reply, ReplyOptions, ReplyResult } from './Replies';

export interface PhrasePanelProps {
  pack: InstalledPack;
  /** Null when the traveller is not known to be in one of the pack's countries. */
  countryCode: string | null;
  state: AnswerState;
  onChange: (state: AnswerState) => void;
  onOpenAnswer: (answerPath: AnswerPath) => void;
}

/** Offers the pad that `answerInput` names, or else the replies. */
export function PhrasePanel({
  phrase,
  responses,
  answerInput,
  pack,
  countryCode,
  state,
  onChange,
  onOpenAnswer,
}: PhrasePanelProps & Pick<LineDetail, 'phrase' | 'responses' | 'answerInput'>) {
  const labels = pack.showLabels;
  const { locale } = LANGUAGES[pack.code];
  const kind = KEYPAD_KINDS.find(candidate => candidate === answerInput);
  const padProps = labels && { labels, locale, state, onChange };

  if (padProps && answerInput === 'dose') return <DosePanel {...padProps} />;
  if (padProps && kind && !state.isPadHidden) {
    const countryCodes = countryCode
      ? [countryCode]
      : (phrase.countryCodes ?? pack.emergencyNumbers.flatMap(number => number.countryCodes));
    return <KeypadPanel {...padProps} kind={kind} currencies={listCurrencies(countryCodes)} />;
  }

  const foodCaution = phrase.dietaryRestriction && FOOD_CAUTION;
  const replies = responses.map((response): Reply => ({
    ...response,
    tone: response.isUnsuitable ? 'danger' : 'neutral',
    caution: response.isUnsuitable ? UNSUITABLE_CAUTION : foodCaution,
    footer: <AnswerChips response={response} onOpen={onOpenAnswer} />,
  }));
  const reply = findReply(replies, state.replyId);
  const showPad = () => onChange(INITIAL_ANSWER_STATE);
  return (
    <AnswerPanel
      prompt={pack.answerPrompt}
      locale={locale}
      maxHeight="68%"
      result={reply && <ReplyResult reply={reply} />}
    >
      <ReplyOptions
        locale={locale}
        replies={replies}
        replyId={state.replyId}
        labels={labels}
        onSelect={replyId => onChange({ ...state, replyId })}
      />
      {labels && kind && (
        <PadOptions
          locale={locale}
          options={[{ title: labels[PROMPT_KEYS[kind]], onPress: showPad }]}
        />
      )}
    </AnswerPanel>
  );
}

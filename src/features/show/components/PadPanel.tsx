import { AccessibilityInfo } from 'react-native';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import type { Currency } from '../../../domain/currencies';
import type { ShowLabels } from '../../../domain/models';
import { joinDetails } from '../../../utils/format';
import { describeDose, type Dose } from '../../pads/dose';
import { DosePad, formatDose, getDosePrompt } from '../../pads/DosePad';
import { Keypad } from '../../pads/Keypad';
import { describeEntry, type KeypadKind } from '../../pads/padEntry';
import { PadOptions } from '../../pads/PadOptions';
import {
  type AnswerState,
  createStandardOptions,
  findStandardReply,
  INITIAL_ANSWER_STATE,
} from '../answerState';
import { AnswerPanel } from './AnswerPanel';
import { AnswerResult } from './AnswerResult';

export const PROMPT_KEYS = {
  number: 'enterNumber',
  platform: 'enterPlatform',
  price: 'enterPrice',
  time: 'enterTime',
} as const;

interface PadPanelProps {
  labels: ShowLabels;
  locale: string;
  state: AnswerState;
  onChange: (state: AnswerState) => void;
}

function PadResult(props: { text: string; english: string | null } & PadPanelProps) {
  const { text, english, locale, state } = props;
  const standardReply = findStandardReply(state.replyId);
  if (standardReply) return <AnswerResult tone="neutral" english={standardReply} />;
  return (
    <AnswerResult
      tone={english ? 'success' : 'neutral'}
      entry={{ text, locale }}
      english={english}
    />
  );
}

/** Never lists the phrase's replies, because a dose in them is only an example. */
export function DosePanel(props: PadPanelProps) {
  const { labels, locale, state, onChange } = props;
  const { dose, replyId } = state;

  function changeDose(newDose: Dose) {
    onChange({ ...INITIAL_ANSWER_STATE, dose: newDose });
    // AnswerResult announces a dose only once it has a meaning in English.
    if (describeDose(newDose) === null) {
      AccessibilityInfo.announceForAccessibility(
        joinDetails(formatDose(newDose, labels), getDosePrompt(newDose, labels)),
      );
    }
  }

  return (
    <AnswerPanel
      prompt={getDosePrompt(dose, labels)}
      locale={locale}
      maxHeight="78%"
      result={<PadResult {...props} text={formatDose(dose, labels)} english={describeDose(dose)} />}
    >
      <DosePad dose={dose} labels={labels} locale={locale} onChange={changeDose} />
      <PadOptions
        locale={locale}
        options={createStandardOptions(labels, replyId, id =>
          onChange({ ...INITIAL_ANSWER_STATE, replyId: id }),
        )}
      />
    </AnswerPanel>
  );
}

/** With several `currencies`, the traveller's country is unknown and the other person picks one. */
export function KeypadPanel(props: PadPanelProps & { kind: KeypadKind; currencies: Currency[] }) {
  const { kind, currencies, labels, locale, state, onChange } = props;
  const { entry, currencyIndex, replyId } = state;
  const currency = currencies[currencyIndex];
  const texts = {
    number: entry,
    time: entry,
    platform: entry && labels.platform.replace('{number}', entry),
    price: `${entry} ${currency?.symbol ?? ''}`,
  };
  return (
    <AnswerPanel
      prompt={labels[PROMPT_KEYS[kind]]}
      locale={locale}
      maxHeight="74%"
      result={
        <PadResult {...props} text={texts[kind]} english={describeEntry(kind, entry, currency)} />
      }
    >
      {kind === 'price' && currencies.length > 1 && (
        <SegmentedControl
          titles={currencies.map(({ symbol }) => symbol)}
          selectedIndex={currencyIndex}
          onSelect={index => onChange({ ...state, currencyIndex: index })}
        />
      )}
      <Keypad
        kind={kind}
        currency={currency}
        entry={entry}
        deleteLabel={labels.deleteDigit}
        onChange={newEntry => onChange({ ...state, entry: newEntry, replyId: null })}
      />
      <PadOptions
        locale={locale}
        options={[
          {
            title: labels.otherAnswer,
            onPress: () => onChange({ ...INITIAL_ANSWER_STATE, isPadHidden: true }),
          },
          ...createStandardOptions(labels, replyId, id =>
            onChange({ ...state, entry: '', replyId: id }),
          ),
        ]}
      />
    </AnswerPanel>
  );
}

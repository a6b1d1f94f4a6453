import type { Meta, StoryObj } from '@storybook/react';
import {
  createPadDetail,
  DARK,
  FAILED,
  greekDetail,
  LOADING,
  loadLine,
  longDetail,
  noop,
  peanutDetail,
  ticketsDetail,
} from '../../../../dev/storybook/data';
import { type AnswerState, INITIAL_ANSWER_STATE } from '../answerState';
import { ShowView } from './ShowScreen.view';

export default {
  title: 'Show',
  component: ShowView,
  args: {
    detail: loadLine(peanutDetail),
    countryCode: 'JP',
    state: INITIAL_ANSWER_STATE,
    onChange: noop,
    onOpenAnswer: noop,
    onClose: noop,
  },
} satisfies Meta<typeof ShowView>;

type Story = StoryObj<typeof ShowView>;

const createState = (changes: Partial<AnswerState>) => ({ ...INITIAL_ANSWER_STATE, ...changes });
const platform = loadLine(
  createPadDetail('platform', '京都行きは何番線ですか？', 'Which platform for Kyoto?'),
);
const price = loadLine(createPadDetail('price', 'いくらですか？', 'How much is it?'));
const time = loadLine(createPadDetail('time', '何時に閉まりますか？', 'When do you close?'));
const dose = loadLine(createPadDetail('dose', 'どう飲めばいいですか？', 'How do I take it?'));

export const Japanese: Story = {};
export const Unsuitable: Story = {
  args: { state: createState({ replyId: 'Yes, it contains them.' }) },
};
export const NarrowReassurance: Story = {
  args: { state: createState({ replyId: 'No, it doesn’t contain them.' }) },
};
export const QuestionBack: Story = {
  args: { detail: loadLine(ticketsDetail), state: createState({ replyId: 'One way?' }) },
};
export const Answer: Story = {
  args: {
    detail: loadLine(ticketsDetail, { answerPath: { responseId: 'One way?', answerIndex: 1 } }),
  },
};
export const StandardRepliesOnly: Story = {
  args: { detail: loadLine({ ...peanutDetail, responses: [] }) },
};
export const PlatformPad: Story = {
  args: { detail: platform, state: createState({ entry: '14' }) },
};
export const PricePad: Story = { args: { detail: price, state: createState({ entry: '12800' }) } };
export const UnknownCurrency: Story = { args: { detail: price, countryCode: null } };
export const TimePad: Story = { args: { detail: time, state: createState({ entry: '17:30' }) } };
export const DoseAmount: Story = { args: { detail: dose } };
export const DoseComplete: Story = {
  args: {
    detail: dose,
    state: createState({
      dose: { amount: '2', unit: 'tablets', dailyCount: 3, mealTiming: 'afterFood' },
    }),
  },
};
export const Greek: Story = { args: { detail: loadLine(greekDetail) } };
export const LongText: Story = { args: { detail: loadLine(longDetail) } };
export const Deleted: Story = { args: { detail: { data: null } } };
export const Loading: Story = { args: { detail: LOADING } };
export const Failed: Story = { args: { detail: FAILED } };
export const Dark: Story = DARK;

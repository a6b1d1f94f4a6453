import type { Meta, StoryObj } from '@storybook/react';
import { DARK, LOADING, noop, VOICE_MISSING } from '../../../../dev/storybook/data';
import { getCurrency } from '../../../domain/currencies';
import { type RoundAnswer, startRound } from '../../listening/round';
import type { NumberQuestion } from '../numberQuestions';
import { HearPricesView } from './HearPricesScreen.view';

function createRound(
  kind: NumberQuestion['kind'],
  correctEntry: string,
  target: string,
  answer: RoundAnswer | null = null,
) {
  const question = { id: kind, kind, correctEntry, target, audioText: target };
  return { data: { ...startRound([question, question]), questionCount: 10, answer } };
}

export default {
  title: 'Hear prices',
  component: HearPricesView,
  args: {
    round: createRound('price', '4.50', '4,50 €'),
    languageCode: 'fr',
    currency: getCurrency('FR'),
    onAnswer: noop,
    onNext: noop,
    onRestart: noop,
    onBack: noop,
  },
} satisfies Meta<typeof HearPricesView>;

type Story = StoryObj<typeof HearPricesView>;

export const Price: Story = {};
export const Time: Story = { args: { round: createRound('time', '20:00', 'vingt heures') } };
export const Correct: Story = {
  args: { round: createRound('platform', '7', 'Voie 7', { value: '7', isCorrect: true }) },
};
export const Incorrect: Story = {
  args: {
    round: createRound('time', '14:15', 'quatorze heures quinze', {
      value: '4:15',
      isCorrect: false,
    }),
  },
};
export const Complete: Story = {
  args: { round: { data: { ...startRound<NumberQuestion>([]), questionCount: 10 } } },
};
export const VoiceMissing: Story = VOICE_MISSING;
export const Loading: Story = { args: { round: LOADING } };
export const Dark: Story = DARK;

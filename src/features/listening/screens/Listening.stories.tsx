import type { Meta, StoryObj } from '@storybook/react';
import {
  DARK,
  noop,
  FAILED,
  LOADING,
  longDetail,
  peanutDetail,
  terraceDetail,
  VOICE_MISSING,
} from '../../../../dev/storybook/data';
import type { PhraseDetail } from '../../../domain/models';
import { startRound } from '../round';
import { ListeningView } from './ListeningScreen.view';

function createRound({ phrase, responses }: PhraseDetail) {
  const options = responses.map(response => response.english);
  return {
    ...startRound(responses.map(response => ({ id: response.id, phrase, response, options }))),
    questionCount: 10,
  };
}

export default {
  title: 'Listening',
  component: ListeningView,
  args: {
    round: { data: createRound(terraceDetail) },
    onAnswer: noop,
    onNext: noop,
    onRestart: noop,
    onBack: noop,
  },
} satisfies Meta<typeof ListeningView>;

type Story = StoryObj<typeof ListeningView>;

export const Question: Story = {};
export const Correct: Story = {
  args: {
    round: {
      data: {
        ...createRound(peanutDetail),
        answer: { value: 'Yes, it contains them.', isCorrect: true },
      },
    },
  },
};
export const Incorrect: Story = {
  args: {
    round: {
      data: {
        ...createRound(terraceDetail),
        answer: { value: terraceDetail.responses[1]?.english ?? '', isCorrect: false },
      },
    },
  },
};
export const LongText: Story = { args: { round: { data: createRound(longDetail) } } };
export const VoiceMissing: Story = VOICE_MISSING;
export const Complete: Story = {
  args: {
    round: {
      data: {
        ...createRound(terraceDetail),
        queue: [],
        missedQuestions: createRound(terraceDetail).queue,
      },
    },
  },
};
export const Empty: Story = { args: { round: { data: startRound([]) } } };
export const Loading: Story = { args: { round: LOADING } };
export const Failed: Story = { args: { round: FAILED } };
export const Dark: Story = DARK;

import type { Meta, StoryObj } from '@storybook/react';
import {
  DARK,
  FAILED,
  LOADING,
  longDetail,
  noop,
  staffDetail,
  terraceDetail,
} from '../../../../dev/storybook/data';
import type { PhraseDetail } from '../../../domain/models';
import { startRound } from '../../listening/round';
import type { Step } from '../steps';
import { ReviewView } from './ReviewScreen.view';

function createRound({ phrase }: PhraseDetail, fields?: Partial<Step>) {
  const step = { id: phrase.id, phrase, slotValues: {}, ...fields };
  return { data: { ...startRound<Step>([step, step, step]), questionCount: 12 } };
}

const { phrase, responses } = terraceDetail;
const options = responses.map(response => response.english);
const [question] = responses.map(response => ({ id: response.id, phrase, response, options }));

export default {
  title: 'Review',
  component: ReviewView,
  args: { round: createRound(terraceDetail), onAnswer: noop, onNext: noop, onBack: noop },
} satisfies Meta<typeof ReviewView>;

type Story = StoryObj<typeof ReviewView>;

export const Recall: Story = {};
export const NewPhrase: Story = {
  args: {
    round: createRound(terraceDetail, {
      gradedItem: { phrase, starredValues: [], review: undefined },
    }),
  },
};
export const StaffPhrase: Story = { args: { round: createRound(staffDetail) } };
export const LongText: Story = { args: { round: createRound(longDetail) } };
export const Reply: Story = { args: { round: createRound(terraceDetail, { question }) } };
export const Complete: Story = {
  args: { round: { data: { ...startRound<Step>([]), questionCount: 12 } } },
};
export const Empty: Story = { args: { round: { data: startRound([]) } } };
export const Loading: Story = { args: { round: LOADING } };
export const Failed: Story = { args: { round: FAILED } };
export const Dark: Story = DARK;

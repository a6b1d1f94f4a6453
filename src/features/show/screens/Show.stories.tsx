import type { Meta, StoryObj } from '@storybook/react';
import {
  DARK,
  noop,
  FAILED,
  greekDetail,
  LOADING,
  longDetail,
  peanutDetail,
} from '../../../../dev/storybook/data';
import { ShowView } from './ShowScreen.view';

export default {
  title: 'Show',
  component: ShowView,
  args: {
    detail: { data: peanutDetail },
    answerPrompt: '答えをタップしてください',
    isFeminine: false,
    isFlipped: false,
    selectedId: null,
    onFlip: noop,
    onSelect: noop,
    onClose: noop,
  },
} satisfies Meta<typeof ShowView>;

type Story = StoryObj<typeof ShowView>;

export const Japanese: Story = {};
export const Answered: Story = { args: { selectedId: 'Yes, it contains them.' } };
export const Flipped: Story = {
  args: { isFlipped: true, selectedId: 'I’ll check with the kitchen.' },
};
export const Greek: Story = {
  args: { detail: { data: greekDetail }, answerPrompt: 'Πατήστε την απάντησή σας' },
};
export const LongText: Story = {
  args: { detail: { data: longDetail }, answerPrompt: 'Tippen Sie auf Ihre Antwort' },
};
export const Deleted: Story = { args: { detail: { data: null } } };
export const Loading: Story = { args: { detail: LOADING } };
export const Failed: Story = { args: { detail: FAILED } };
export const Dark: Story = DARK;

import type { Meta, StoryObj } from '@storybook/react';
import { cityList, clockList, DARK, noop } from '../../../dev/storybook/data';
import { ChoiceSheet } from './ChoiceSheet';
import { ClockSheet } from './ClockSheet';

export default {
  title: 'Pickers',
  component: ChoiceSheet,
  args: { list: cityList, value: 'verona', recentValues: [], onSelect: noop, onClose: noop },
} satisfies Meta<typeof ChoiceSheet>;

type Story = StoryObj<typeof ChoiceSheet>;

export const Choice: Story = {};
export const RecentChoices: Story = { args: { recentValues: ['verona', { text: 'Peschiera' }] } };
export const Clock: Story = {
  args: { list: clockList, value: '20:30' },
  render: props => <ClockSheet {...props} />,
};
export const RecentTimes: Story = {
  ...Clock,
  args: { ...Clock.args, recentValues: ['19:00', '08:15'] },
};
export const Dark: Story = DARK;

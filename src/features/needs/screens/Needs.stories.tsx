import type { Meta, StoryObj } from '@storybook/react';
import { DARK, noop } from '../../../../dev/storybook/data';
import { NeedsView } from './NeedsScreen.view';

export default {
  title: 'My needs',
  component: NeedsView,
  args: { restrictions: [], onToggle: noop, onBack: noop },
} satisfies Meta<typeof NeedsView>;

type Story = StoryObj<typeof NeedsView>;

export const Empty: Story = {};
export const Chosen: Story = { args: { restrictions: ['peanuts', 'coeliac', 'halal'] } };
export const Dark: Story = DARK;

import type { Meta, StoryObj } from '@storybook/react';
import { DARK, noop } from '../../../../dev/storybook/data';
import { AboutView } from './AboutScreen.view';

export default {
  title: 'About',
  component: AboutView,
  args: { version: '1.0.0', onBack: noop },
} satisfies Meta<typeof AboutView>;

type Story = StoryObj<typeof AboutView>;

export const Light: Story = {};
export const Dark: Story = DARK;

import type { Meta, StoryObj } from '@storybook/react';
import { DARK, noop } from '../../../../dev/storybook/data';
import { PrivacyView } from './PrivacyScreen.view';

export default {
  title: 'Privacy',
  component: PrivacyView,
  args: {
    isFlagSet: true,
    isFlagCloudBacked: true,
    onClearHistory: noop,
    onOpenPolicy: noop,
    onBack: noop,
  },
} satisfies Meta<typeof PrivacyView>;

type Story = StoryObj<typeof PrivacyView>;

export const WithCloud: Story = {};
export const LocalOnly: Story = { args: { isFlagSet: false, isFlagCloudBacked: false } };
export const Dark: Story = DARK;

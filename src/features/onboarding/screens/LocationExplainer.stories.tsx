import type { Meta, StoryObj } from '@storybook/react';
import { createPacks, DARK, noop, mixedPacks, packActions } from '../../../../dev/storybook/data';
import { LocationExplainerView } from './LocationExplainerScreen.view';

export default {
  title: 'Onboarding/Location',
  component: LocationExplainerView,
  args: {
    packs: mixedPacks.filter(pack => pack.state === 'downloading'),
    packActions,
    onAllow: noop,
    onSkip: noop,
    onBack: noop,
  },
} satisfies Meta<typeof LocationExplainerView>;

type Story = StoryObj<typeof LocationExplainerView>;

export const Downloading: Story = {};
export const Ready: Story = { args: { packs: mixedPacks.filter(pack => pack.state === 'ready') } };
export const Failed: Story = {
  args: { packs: mixedPacks.filter(pack => pack.state === 'failed') },
};
export const Cancelled: Story = { args: { packs: createPacks().slice(0, 1) } };
export const Dark: Story = DARK;

import type { Meta, StoryObj } from '@storybook/react';
import { createPacks, DARK, mixedPacks, noop, packActions } from '../../../../dev/storybook/data';
import { LanguagesView } from './LanguagesScreen.view';

export default {
  title: 'Languages',
  component: LanguagesView,
  args: { packs: mixedPacks, packActions, indexFailure: null, onReloadIndex: noop, onBack: noop },
} satisfies Meta<typeof LanguagesView>;

type Story = StoryObj<typeof LanguagesView>;

export const Packs: Story = {};
export const Installing: Story = {
  args: { packs: createPacks({ fr: { state: 'downloading', progress: 1, isInstalling: true } }) },
};
export const BackOnline: Story = {
  args: { packs: createPacks({ fr: { state: 'failed', failureReason: 'wasOffline' } }) },
};
export const Offline: Story = { args: { indexFailure: 'offline' } };
export const Dark: Story = DARK;

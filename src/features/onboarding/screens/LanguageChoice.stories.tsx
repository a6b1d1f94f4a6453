import type { Meta, StoryObj } from '@storybook/react';
import { createPacks, DARK, noop, mixedPacks } from '../../../../dev/storybook/data';
import { LanguageChoiceView } from './LanguageChoiceScreen.view';

export default {
  title: 'Onboarding/Languages',
  component: LanguageChoiceView,
  args: {
    packs: createPacks(),
    selectedCodes: [],
    indexFailure: null,
    onToggle: noop,
    onReloadIndex: noop,
    onDownload: noop,
    onContinue: noop,
  },
} satisfies Meta<typeof LanguageChoiceView>;

type Story = StoryObj<typeof LanguageChoiceView>;

export const Fresh: Story = {};
export const Selected: Story = { args: { selectedCodes: ['fr', 'it'] } };
export const Offline: Story = {
  args: {
    packs: createPacks().map(pack => ({ ...pack, sizeBytes: null })),
    indexFailure: 'offline',
  },
};
export const AlreadyDownloaded: Story = { args: { packs: mixedPacks } };
export const Dark: Story = DARK;
